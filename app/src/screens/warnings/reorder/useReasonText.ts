import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {present} from '@stockslip/core/printouts/printout';
import type {ReorderReason} from '@stockslip/core/warnings/reorders';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useStockText} from '../../../parts/stock/useStockText';

/** Says why a product is to be ordered: what there is, and what that falls short of. */
export function useReasonText(days: number) {
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();

  /** What sells slowly is easier to picture by the week. */
  function pace(perDay: string) {
    const daily = dec(perDay).gte('1');
    const qty = dec(perDay).times(daily ? '1' : '7');
    return t(daily ? 'reorder.why.aDay' : 'reorder.why.aWeek', {
      qty: format.qty(qty.round(qty.gte('10') ? 0 : 1).toString()),
    });
  }

  return (reason: ReorderReason, unit: string) => {
    const {cause, onHand, reserved, incoming, perDay, fillsTo} = reason;
    const part = (name: 'reserved' | 'incoming', qty: string) =>
      !isZero(qty) && t(`reorder.why.${name}`, {qty: format.qty(qty)});
    const stock = present(
      t('reorder.why.onHand', {qty: withUnit(onHand, unit)}),
      part('reserved', reserved),
      part('incoming', incoming),
    ).join(t('reorder.why.comma'));
    const isCapped = fillsTo !== null && dec(reason.wanted).eq(fillsTo);
    return present(
      t('reorder.why.sentence', {text: stock}),
      !isZero(perDay) && pace(perDay),
      !(cause === 'sales' && isCapped) &&
        t(`reorder.why.${cause}`, {days, qty: format.qty(reason.wanted)}),
      fillsTo && t('reorder.why.fillsTo', {qty: format.qty(fillsTo)}),
    ).join(' ');
  };
}
