import type {Filters} from '@stockslip/core/reports/columns';
import {
  reports,
  type ReportDefinition,
  type ReportName,
} from '@stockslip/core/reports/definitions';
import type {ReportRow} from '@stockslip/core/reports/page';
import {lastDays, type Period} from '@stockslip/core/reports/periods';
import {usePermissions} from '../../../hooks/usePermissions';
import {useAppNavigation} from '../../../navigation/types';

// A balance has no range of its own. This is enough to show most of the bills that make it up.
const DAYS_BEHIND_A_BALANCE = 365;

/** What a tap on a row does, if there is anything behind it that the user may open. */
export function useOpenRow(
  {opens, snapshot}: ReportDefinition,
  period: Period,
  filters: Filters,
) {
  const navigation = useAppNavigation();
  const {canRead} = usePermissions();

  function narrowedTo(name: ReportName, row: ReportRow) {
    // Walk-ins, and lines with no rate, have no record to narrow a report to.
    if (row.partnerId === null || row.taxRateId === null) return undefined;
    const known = {...filters, ...row};
    const range = snapshot
      ? lastDays(DAYS_BEHIND_A_BALANCE, period.to)
      : period;
    return () =>
      navigation.push('Report', {
        name,
        ...(row.date ? lastDays(1, row.date) : range),
        filters: Object.fromEntries(
          reports[name].filters.map(filter => [filter, known[filter]]),
        ),
      });
  }

  const record = (
    screen: 'DocumentDetail' | 'ProductDetail' | 'PartnerDetail',
    id?: string | null,
  ) => (id ? () => navigation.push(screen, {id}) : undefined);

  return (row: ReportRow) => {
    switch (opens) {
      case 'document':
        return row.type && canRead(row.type)
          ? record('DocumentDetail', row.documentId)
          : undefined;
      case 'product':
        return record('ProductDetail', row.productId);
      case 'partner':
        return record('PartnerDetail', row.partnerId);
      default:
        return narrowedTo(opens.report, row);
    }
  };
}
