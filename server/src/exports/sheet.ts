import type {ImportWords} from '@stockslip/core/imports/words/en';
import type {
  SheetCell,
  Spreadsheet,
  SheetColumn,
} from '@stockslip/core/reports/sheet';
import type {Language} from '@stockslip/core/text/languages';
import {sql, type Expression, type JoinBuilder} from 'kysely';
import {readInBatches} from '../db/batches';
import type {Db} from '../db/database';

export interface ExportContext {
  db: Db;
  companyId: string;
  language: Language;
  words: ImportWords;
}

export type SheetContents = Omit<Spreadsheet, 'name'>;

export type ExportColumn<Row> = [
  heading: string,
  kind: SheetColumn['kind'],
  cell: (row: Row) => SheetCell,
];

export const yesOrNo = ({yes, no}: ImportWords, answer: boolean) =>
  answer ? yes : no;

type Qualified = `${string}.${string}`;

/** Joins two tables on these columns, and on the company, with which every key begins. */
export function inCompany(left: Qualified, right: Qualified) {
  const keyOf = (column: Qualified) =>
    sql`(${sql.ref(column.replace(/\..+/, '.companyId'))}, ${sql.ref(column)})`;
  return <Tables, Joined extends keyof Tables>(
    join: JoinBuilder<Tables, Joined>,
  ) => join.on(keyOf(left), '=', keyOf(right));
}

/** A query's rows under these columns, read as they are written. `split` makes several of one. */
export function contentsOf<Row>(
  db: Db,
  query: Expression<Row>,
  columns: ExportColumn<NoInfer<Row>>[],
  split: (row: NoInfer<Row>) => NoInfer<Row>[] = row => [row],
): SheetContents {
  const cellsOf = (row: Row) => columns.map(([, , cellOf]) => cellOf(row));
  async function* batches() {
    for await (const rows of readInBatches(db, query))
      yield rows.flatMap(split).map(cellsOf);
  }
  return {
    columns: columns.map(([heading, kind]) => ({heading, kind})),
    batches: batches(),
  };
}
