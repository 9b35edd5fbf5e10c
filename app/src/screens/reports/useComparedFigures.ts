import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import type {Figure} from '@stockslip/core/reports/columns';
import type {ReportFigures} from '@stockslip/core/reports/page';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useChangeNote} from '../../parts/reports/useChangeNote';

/** What a `FigureCard` says of a period's totals beside those of the period before. */
export function useComparedFigures(now: ReportFigures, before?: ReportFigures) {
  const {t} = useTranslation();
  const format = useFormat();
  const changeNote = useChangeNote();

  const was = (figure: Figure) =>
    before &&
    t('reports.dashboard.was', {amount: format.amount(before[figure] ?? ZERO)});

  function card(figure: Figure, wanted?: 'down') {
    const change = changeNote(before?.[figure], now[figure], wanted);
    return {
      label: t(`reports.figures.${figure}`),
      value: format.money(now[figure] ?? ZERO),
      note: change?.text,
      noteTone: change?.tone,
      footnote: was(figure),
    };
  }

  const sales = dec(now.sales ?? ZERO);
  const margin = sales.gt(ZERO) && {
    note: t('reports.dashboard.margin', {
      percent: format.percent(dec(now.grossProfit ?? ZERO).div(sales), 0),
    }),
    noteTone: undefined,
  };

  return {was, card, margin};
}
