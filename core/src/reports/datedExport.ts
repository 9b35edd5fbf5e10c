import {refuseProblems} from '../checks/refusal';
import type {Day} from '../dates/calendar';
import type {Period} from './periods';
import type {SheetFormat} from './sheet';

const FIRST_DAY: Day = '1900-01-01';
const LAST_DAY: Day = '9999-12-31';

/** An export with no dates holds everything. */
export function periodOfExport({
  from = FIRST_DAY,
  to = LAST_DAY,
}: Partial<Period>): Period {
  refuseProblems(from > to ? {to: 'reversed_range'} : {});
  return {from, to};
}

export const datedFileName = (
  title: string,
  {from, to, format}: Partial<Period> & {format: SheetFormat},
  today: Day,
) =>
  `${title} ${from && from !== to ? `${from} ` : ''}${to ?? today}.${format}`;
