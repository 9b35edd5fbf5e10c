import {dec, isZero} from '../numbers/decimal';
import type {Language} from '../text/languages';
import type {Faults} from './faults';
import type {Outcome, PreviewRow} from './preview';
import type {PlannedPrice, PriceRow} from './priceRows';
import {remarksOn, tally} from './summary';

export function outcomeOf({before, after}: PlannedPrice): Outcome {
  if (!before) return 'created';
  return dec(before.price).eq(after.price) &&
    before.taxIncluded === after.taxIncluded
    ? 'unchanged'
    : 'changed';
}

function shown(
  price: PlannedPrice & Pick<PreviewRow, 'row' | 'outcome'>,
): PreviewRow {
  const {row, outcome, holderName, productName, before, after} = price;
  const from = isZero(after.fromQty) ? [] : [`≥ ${dec(after.fromQty)}`];
  const changes: PreviewRow['changes'] = [];
  if (!before || !dec(before.price).eq(after.price))
    changes.push({
      field: 'price',
      from: before?.price ?? null,
      to: after.price,
    });
  if (before && before.taxIncluded !== after.taxIncluded)
    changes.push({
      field: 'taxIncluded',
      from: String(before.taxIncluded),
      to: String(after.taxIncluded),
    });
  const name = [holderName, productName, after.unit, ...from].join(' · ');
  return {row, outcome, name, changes};
}

/** What a file of prices comes to, as a preview tells it. It counts prices, of which a row may have several. */
export function summarisePrices(
  rows: PriceRow[],
  faults: Faults,
  language: Language,
) {
  const prices = rows.flatMap(({row, prices}) =>
    prices.map(price => ({...price, row, outcome: outcomeOf(price)})),
  );
  const {first, ...counts} = tally(prices);
  return {
    warehouses: [],
    rows: first.map(shown),
    identityChanges: [],
    ...counts,
    totals: {records: counts.created + counts.changed},
    ...remarksOn(rows, faults, language),
  };
}
