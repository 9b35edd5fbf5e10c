import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {printSettingsChanged, type PrintSettings} from './printSettingsReducer';

export function usePrintSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.printSettings);
  const change = (changes: Partial<PrintSettings>) =>
    void dispatch(printSettingsChanged(changes));
  return [settings, change] as const;
}
