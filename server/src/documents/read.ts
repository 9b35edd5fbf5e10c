import type {StockEntry} from '@stockslip/core/books/entries';
import {withStockFigures} from '@stockslip/core/books/movements';
import type {ReturnSource} from '@stockslip/core/books/returns';
import type {Turn} from '@stockslip/core/books/turns';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {noSuchDocument} from '@stockslip/core/documents/visibility';
import {stockEntryColumns} from '../books/columns';
import {statement, type Transaction} from '../db/transaction';
import {documentColumns, fromRow, lineColumns} from './columns';

export interface StoredDocument extends ReturnSource {
  turn: Turn;
}

const linesOf = (document: string) => `(
  select json_agg(line) from (
    select ${lineColumns.from('l')}, null as "bookQty" from document_lines l
    where l.company_id = $1 and l.document_id = ${document}.id order by l.line_no) line)`;

const selectDocument = statement<
  PostedDocument &
    Turn & {
      entries: StockEntry[] | null;
      returns: ReturnSource['returns'] | null;
    }
>(`
  select d.number, d.seq::float8, d.after_seq::float8 as "afterSeq", ${documentColumns.from('d')}, ${linesOf('d')} as lines,
    (select json_agg(entry) from (
      select ${stockEntryColumns.from('e')} from stock_entries e
      where e.company_id = $1 and e.date = d.date and e.seq = d.seq order by e.id) entry) as entries,
    (select json_agg(json_build_object('number', r.number, 'total', r.total::text, 'waived', r.waived::text,
        'points', r.points, 'lines', ${linesOf('r')}) order by r.seq)
      from documents r where r.company_id = $1 and r.source_id = d.id and r.status = 'posted') as returns
  from documents d where d.company_id = $1 and d.id = $2`);

/** A document with its stock entries and the returns that stand against it. */
export async function findDocument(
  tx: Transaction,
  companyId: string,
  id: string,
): Promise<StoredDocument | undefined> {
  const [row] = await tx.run(selectDocument, [companyId, id]);
  if (!row) return undefined;
  const {seq, afterSeq, entries, returns, lines, ...summary} = fromRow(row);
  return {
    turn: {date: row.date, seq, afterSeq, waitedSince: row.waitedSince},
    entries: entries ?? [],
    returns: returns ?? [],
    document: {...summary, lines: withStockFigures(lines, entries ?? [])},
  };
}

export async function readDocument(
  tx: Transaction,
  companyId: string,
  id: string,
) {
  const stored = await findDocument(tx, companyId, id);
  if (!stored) throw noSuchDocument();
  return stored;
}
