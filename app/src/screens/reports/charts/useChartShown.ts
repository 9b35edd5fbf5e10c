import {useWindowDimensions} from 'react-native';
import {chartsChosen} from '../../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';

/** In a lower window, a chart above the table would leave it only a few rows. */
const HEIGHT_FOR_A_CHART = 900;

/** Whether reports show their charts: as the user last chose, or else where there is room. */
export function useChartShown(besideTable = false) {
  const dispatch = useAppDispatch();
  const {height, fontScale} = useWindowDimensions();
  const chosen = useAppSelector(state => state.preferences.showsCharts);
  const shown =
    chosen ?? (besideTable || height / fontScale >= HEIGHT_FOR_A_CHART);
  return {shown, onToggle: () => dispatch(chartsChosen(!shown))};
}
