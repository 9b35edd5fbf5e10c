import type {Day} from '@stockslip/core/dates/calendar';
import type {ReportName} from '@stockslip/core/reports/definitions';
import {readCashCounts} from '../../services/cashApi';
import {readReport} from '../../services/reportsApi';
import {useAppDispatch} from '../../store/hooks';
import {dayEndSlip} from './reportSlips';
import {useReportNames} from './useReportNames';
import {useSlipPreview} from './useSlipPreview';

export function useDayEndSlip() {
  const dispatch = useAppDispatch();
  const hasTax = useReportNames().offered.includes('tax');
  const {busy, preview} = useSlipPreview();

  const open = (day: Day) =>
    preview(async voice => {
      const read = (name: ReportName) =>
        dispatch(readReport(name, {from: day, to: day}));
      const [dashboard, income, expenses, funds, counts, tax] =
        await Promise.all([
          read('dashboard'),
          read('daily-income'),
          read('daily-expenses'),
          read('daily-funds'),
          dispatch(readCashCounts(day)),
          hasTax ? read('tax') : undefined,
        ]);
      return dayEndSlip(
        voice,
        day,
        {dashboard, income, expenses, funds, counts},
        tax?.totals,
      );
    });

  return {busy, open};
}
