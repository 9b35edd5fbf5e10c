import {withStockFigures} from '@stockslip/core/books/movements';
import type {ReturnSource} from '@stockslip/core/books/returns';
import type {Turn} from '@stockslip/core/books/turns';
import type {DocumentLine} from '@stockslip/core/documents/lines';
import {countsCash} from '@stockslip/core/documents/types';
import {
  noSuchDocument,
  visibleDocument,
} from '@stockslip/core/documents/visibility';
import {sql} from 'kysely';
import {jsonArrayFrom} from 'kysely/helpers/postgres';
import type pg from 'pg';
import type {Caller} from '../auth/caller';
import {withRecountedBatches} from '../batches/facts';
import {stockEntryColumns} from '../books/columns';
import {readCashCount} from '../cash/read';
import {prepare, type Params} from '../db/prepare';
import {statement, transaction, type Transaction} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {documentColumns, fromRow, lineColumns, lineFromRow} from './columns';

export interface StoredDocument extends ReturnSource {
  turn: Turn;
}

const selectDocument = prepare(
  (db, $: Params<{companyId: string; id: string}>) => {
    const linesOf = (document: 'd' | 'r') =>
      jsonArrayFrom(
        db
          .selectFrom('documentLines as l')
          .select(lineColumns.of('l'))
          .select(sql.lit(null).as('bookQty'))
          .where('l.companyId', '=', $.companyId)
          .where('l.documentId', '=', sql.ref<string>(`${document}.id`))
          .orderBy('l.lineNo')
          // One table holds the lines of every kind.
          .$castTo<DocumentLine>(),
      ).as('lines');

    return db
      .selectFrom('documents as d')
      .select(documentColumns.of('d'))
      .select(eb => [
        'd.number',
        eb.cast<number>('d.seq', 'float8').as('seq'),
        eb.cast<number | null>('d.afterSeq', 'float8').as('afterSeq'),
        linesOf('d'),
        jsonArrayFrom(
          eb
            .selectFrom('stockEntries as e')
            .select(stockEntryColumns.of('e'))
            .where('e.companyId', '=', $.companyId)
            .whereRef('e.date', '=', 'd.date')
            .whereRef('e.seq', '=', 'd.seq')
            .orderBy('e.id'),
        ).as('entries'),
        jsonArrayFrom(
          eb
            .selectFrom('documents as r')
            .select(documentColumns.of('r'))
            .select(['r.number', linesOf('r')])
            .where('r.companyId', '=', $.companyId)
            .whereRef('r.sourceId', '=', 'd.id')
            .where('r.status', '=', sql.lit('posted' as const))
            .orderBy('r.seq'),
        ).as('returns'),
      ])
      .where('d.companyId', '=', $.companyId)
      .where('d.id', '=', $.id);
  },
);

const countLines = statement<{count: number}>(
  'select count(*)::integer from document_lines where company_id = $1 and document_id = $2',
);

/** Weighs a stored document by its lines, before they are read. */
export async function weighDocument(
  tx: Transaction,
  companyId: string,
  id: string,
  perLine = 1,
) {
  const {count} = await tx.one(countLines, [companyId, id]);
  weigh(tx, count * perLine);
}

/** A document with its stock entries and its linked returns that are not voided. */
export async function findDocument(
  tx: Transaction,
  companyId: string,
  id: string,
): Promise<StoredDocument | undefined> {
  const [row] = await tx.run(selectDocument, {companyId, id});
  if (!row) return undefined;
  const {seq, afterSeq, entries, returns, lines, ...summary} = fromRow(row);
  return {
    turn: {date: row.date, seq, afterSeq, waitedSince: row.waitedSince},
    entries,
    returns,
    document: {
      ...summary,
      lines: withStockFigures(lines.map(lineFromRow), entries),
    },
  };
}

export async function readDocument(
  tx: Transaction,
  companyId: string,
  id: string,
) {
  const stored = await findDocument(tx, companyId, id);
  if (!stored) throw noSuchDocument();
  const {document, turn} = stored;
  if (countsCash(document.type))
    document.cashCount = await readCashCount(tx.db, companyId, document, turn);
  if (document.type === 'count')
    document.lines = await withRecountedBatches(tx, companyId, document);
  return stored;
}

/** A document as it now stands, without what the caller may not see. */
export async function showDocument(pool: pg.Pool, caller: Caller, id: string) {
  const {document} = await transaction(
    pool,
    tx => readDocument(tx, caller.companyId, id),
    'snapshot',
  );
  return visibleDocument(document, caller);
}
