import type {Sorting} from '@stockslip/core/lists/sorting';
import type {Language} from '@stockslip/core/text/languages';

export type Comparison<Row> = (a: Row, b: Row) => number;

export const wordOrderIn =
  <Row>(language: Language) =>
  (wordsOf: (row: Row) => string): Comparison<Row> =>
  (a, b) =>
    wordsOf(a).localeCompare(wordsOf(b), language);

/** For a list that is all on the device, and so is sorted there. */
export function sortedRows<Row, Sort extends string>(
  rows: readonly Row[] | undefined,
  comparisons: Record<Sort, Comparison<Row>>,
  {sort, order}: Sorting<Sort>,
) {
  const way = order === 'asc' ? 1 : -1;
  return rows && [...rows].sort((a, b) => way * comparisons[sort](a, b));
}
