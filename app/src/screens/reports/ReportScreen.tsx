import type {ScreenProps} from '../../navigation/types';
import {useView} from '../../parts/lists/useView';
import {Report} from './Report';

export function ReportScreen({route: {params}}: ScreenProps<'Report'>) {
  const [view, change] = useView(params);
  return (
    <Report
      key={params.name}
      name={params.name}
      view={view}
      onChange={change}
    />
  );
}
