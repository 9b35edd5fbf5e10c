import type {ActivityMark} from '@stockslip/core/activity/marks';
import type {BookChange} from '@stockslip/core/books/change';
import type {Turn} from '@stockslip/core/books/turns';
import type {
  PostedDocument,
  UnnumberedDocument,
} from '@stockslip/core/documents/document';
import {numberStem, SEQUENCE_DIGITS} from '@stockslip/core/documents/numbering';
import {searchText} from '@stockslip/core/text/search';
import {asBill, storeBillEntries} from '../bills/entries';
import {storeChange} from '../books/store';
import {prepare, type Params} from '../db/prepare';
import {statement, type Transaction} from '../db/transaction';
import {storedDocumentColumns, storedLineColumns} from './columns';

const storeLines = prepare((_, $: Params<{companyId: string; lines: string}>) =>
  storedLineColumns.insertInto('document_lines', $.companyId, $.lines),
);

// The counter moves in the document's own transaction, so a refusal or a crash leaves no gap.
const numberAndStore = statement<{number: string}>(`
  with counted as (
    insert into document_counters (company_id, type, date, last) values ($1, $2, $3, 1)
    on conflict (company_id, type, date) do update set last = document_counters.last + 1
    returning last
  )
  insert into documents (company_id, number, ${storedDocumentColumns.names})
  select $1, $4 || to_char(last, 'FM999999${'0'.repeat(SEQUENCE_DIGITS)}'), given.*
  from counted, ${storedDocumentColumns.given('$5')}
  returning number`);

interface PlannedPost {
  document: UnnumberedDocument;
  change: BookChange;
  turn: Turn;
  fingerprint: string;
  marks: ActivityMark[];
}

/** In one round trip with the commit, since every other sale of the company waits for its account and its counter meanwhile. */
export async function storeDocument(
  tx: Transaction,
  companyId: string,
  now: Date,
  {document, change, turn: {seq, afterSeq}, fingerprint, marks}: PlannedPost,
  commits: boolean,
): Promise<PostedDocument> {
  // Object.assign, since a spread beside other fields takes several times as long.
  const lines = document.lines.map((line, lineNo) =>
    Object.assign({documentId: document.id, lineNo}, line),
  );
  const search = searchText(document.reference, document.note) || null;
  const header = Object.assign(
    {seq, afterSeq, fingerprint, marks, search},
    document,
    asBill(change.partnerEntries[0]),
    {
      lines: undefined,
    },
  );

  tx.send(storeLines, {companyId, lines: JSON.stringify(lines)});
  storeChange(tx, companyId, now, change);
  const numbering = tx.one(numberAndStore, [
    companyId,
    document.type,
    document.date,
    numberStem(document),
    JSON.stringify([header]),
  ]);
  // Behind the document's row, since a correction takes over entries.
  storeBillEntries(tx, companyId, change);
  const {number} = await (commits ? tx.commitAfter(numbering) : numbering);
  return Object.assign(document, {number});
}
