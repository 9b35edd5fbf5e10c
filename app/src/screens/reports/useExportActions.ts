import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportSelection} from '@stockslip/core/reports/page';
import type {Period} from '@stockslip/core/reports/periods';
import {reportFileName} from '@stockslip/core/reports/reportSheet';
import {useSession} from '../../hooks/useSession';
import {useSheetActions} from '../../parts/reports/useSheetActions';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';

/** The menu's ways to hand the whole report to the share sheet. */
export function useExportActions(
  name: ReportName,
  selection: ReportSelection & Period,
) {
  const dispatch = useAppDispatch();
  const {company} = useSession();
  return useSheetActions(
    options =>
      dispatch(
        request('exportReport', {
          params: {name},
          query: {...selection, ...options},
        }),
      ),
    ({language, format}) =>
      reportFileName({...selection, name, company}, language, format),
  );
}
