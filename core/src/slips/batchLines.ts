import type {BatchName} from '../batches/batch';
import type {Day} from '../dates/calendar';
import {dec, isZero, ONE} from '../numbers/decimal';
import type {SlipLine, Wording} from './content';
import {slipLabels} from './labels';

/** Batches are kept in the product's own unit, which a line of packs does not name. */
function shareText(qty: string, {unit, factor}: SlipLine, wording: Wording) {
  const size = factor ?? ONE;
  return isZero(dec(qty).mod(size)) || ONE.eq(size)
    ? `${wording.format.qty(dec(qty).div(size).toString())} ${unit}`
    : slipLabels[wording.language].singles(wording.format.qty(qty));
}

/**
 * The batches to tell of under a line, with how much of each where there are several.
 * A draft may know only the one that it names, and a count tells of the one that was counted.
 */
export function batchesOn(
  line: SlipLine,
  wording: Wording,
): (BatchName & {share: string})[] {
  const {expiresOn, lot = null, batches, countedQty} = line;
  if (!batches || countedQty)
    return expiresOn ? [{expiresOn, lot, share: ''}] : [];
  if (!batches.some(one => one.expiresOn)) return [];
  return batches.map(({qty, ...name}) => ({
    ...name,
    share: batches.length > 1 ? shareText(qty, line, wording) : '',
  }));
}

/** "Exp 2027-03-15 Lot A7". */
export function printedBatch(
  {expiresOn, lot}: BatchName,
  {language}: Pick<Wording, 'language'>,
  dateText = (day: Day) => day,
) {
  const labels = slipLabels[language];
  if (!expiresOn) return labels.noDate;
  const date = labels.expires(dateText(expiresOn));
  return lot ? `${date} ${labels.lot(lot)}` : date;
}
