import {batchInCode, type ScannedBatch} from '../batches/gs1';
import {readExpiry, type WrittenOrder} from '../batches/typedExpiry';
import type {Day} from '../dates/calendar';
import {textOf, type Line} from '../imports/table';
import type {BatchField, PastedField} from './columns';

export interface DateHabits {
  order: WrittenOrder;
  today: Day;
}

export type PastedBatch = ScannedBatch | 'not_a_date';

/** Gives the function that reads a row's date and lot, from their columns or else from a GS1 code among its `names`. */
export function batchReader(
  fields: (PastedField | undefined)[],
  lines: readonly Line[],
  {order: usual, today}: DateHabits,
) {
  const cellOf = ({cells}: Line, field: BatchField) =>
    textOf(cells[fields.indexOf(field)]) || undefined;
  const dates = [
    ...new Set(lines.flatMap(line => cellOf(line, 'expiresOn') ?? [])),
  ];
  // A supplier's sheet may be in another order than the user's, which shows if only that one reads it all.
  const order =
    ([usual, 'dmy', 'mdy'] as const).find(one =>
      dates.every(text => readExpiry(text, one, today)),
    ) ?? usual;

  return (line: Line, names: readonly string[]) => {
    const [date, lot] = [cellOf(line, 'expiresOn'), cellOf(line, 'lot')];
    const expiresOn = date && readExpiry(date, order, today);
    const inCode = names.map(name => batchInCode(name, today)).find(Boolean);
    const batch: PastedBatch | undefined =
      date && !expiresOn
        ? 'not_a_date'
        : date || lot
          ? {expiresOn, lot}
          : inCode;
    return {
      written: {...(date && {expiresOn: date}), ...(lot && {lot})},
      batch,
    };
  };
}
