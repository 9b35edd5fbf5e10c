import type {ScreenProps} from '../../navigation/types';
import {Report} from './Report';

export const ReportScreen = ({route}: ScreenProps<'Report'>) => (
  <Report key={JSON.stringify(route.params)} {...route.params} />
);
