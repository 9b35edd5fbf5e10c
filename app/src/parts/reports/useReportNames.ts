import {
  canReadReport,
  REPORT_NAMES,
  reports,
  type ReportName,
} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';

/** The reports that this user is offered, and what each is called. */
export function useReportNames() {
  const {t} = useTranslation();
  const {roles} = usePermissions();
  const tax = useTax();
  // A company that has stopped charging tax may still have a return to file.
  const hasRates = tax.on || tax.inactiveRates.length > 0;
  return {
    offered: REPORT_NAMES.filter(
      name =>
        canReadReport(roles, name) &&
        (hasRates || !reports[name].subjects.includes('taxRate')),
    ),
    titleOf: (name: ReportName) => t(`reports.names.${name}`, {tax: tax.name}),
  };
}
