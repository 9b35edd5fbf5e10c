import {summedByBatch, type Batch, type BatchName} from '../batches/batch';
import {readExpiry} from '../batches/typedExpiry';
import type {Day} from '../dates/calendar';
import {dec} from '../numbers/decimal';
import type {Cells} from './cells';
import type {LedgerBalance, Opening} from './importer';
import {MONTH_AND_YEAR, NO_EXPIRY} from './values';

const FAR_FUTURE = '9999-12-31';

function expiryIn(cells: Cells, today: Day) {
  const text = cells.shown('expiresOn');
  if (NO_EXPIRY.test(text)) return undefined;
  const endOfMonth =
    MONTH_AND_YEAR.test(text) && readExpiry(text, 'dmy', today);
  return endOfMonth || cells.day('expiresOn', FAR_FUTURE);
}

/** The batch in which a row's stock stands, if it names one. */
export function batchIn(cells: Cells, today: Day): BatchName | undefined {
  const expiresOn = expiryIn(cells, today);
  const [column] = cells.columns('lot');
  const lot =
    cells.label('lot', 'code') && cells.minor(() => cells.code('lot'));
  if (expiresOn) return {expiresOn, lot: lot || null};
  if (lot && column)
    cells.notes.push(cells.finding('lot_without_date', column));
  return undefined;
}

/** A row's stock, as that batch. */
export function inBatch(cells: Cells, opening: Opening, name: BatchName) {
  const column = cells
    .columns('stock')
    .find(({place}) => !place || place === opening.place);
  if (column && dec(opening.figure).lt('0')) cells.fault('negative', column);
  return {...opening, batches: [{...name, qty: opening.figure}]};
}

const isSame = (some: readonly Batch[], others: readonly Batch[]) =>
  JSON.stringify(summedByBatch(some)) === JSON.stringify(summedByBatch(others));

/** Whether an opening gives other dates than the warehouse's stock has. */
export const hasOtherDates = (
  {warehouseId, batches}: Opening,
  ledgerBalances: readonly LedgerBalance[],
) =>
  batches !== undefined &&
  !isSame(
    batches,
    ledgerBalances.find(({of}) => of === warehouseId)?.batches ?? [],
  );

/** Opening stock that has not moved takes a file's dates, where the file agrees on its quantity. */
export function withDates(
  revalued: readonly Opening[],
  given: readonly Opening[],
  ledgerBalances: readonly LedgerBalance[],
) {
  return ledgerBalances.flatMap((booked): Opening | [] => {
    const {of: warehouseId, opening: figure, openingValue: value} = booked;
    const same = revalued.find(one => one.warehouseId === warehouseId);
    const stated = given.find(
      one => one.warehouseId === warehouseId && dec(one.figure).eq(figure),
    );
    if (!stated || !hasOtherDates(stated, ledgerBalances)) return same ?? [];
    return {
      ...(same ?? {
        field: 'stock',
        warehouseId,
        figure,
        value,
        valueBefore: value,
      }),
      batches: stated.batches,
      batchesBefore: booked.batches ?? [],
    };
  });
}
