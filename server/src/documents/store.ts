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
import {moveAccounts, storeLedgers} from '../books/store';
import {statement, type Transaction} from '../db/transaction';
import {storedDocumentColumns, storedLineColumns} from './columns';

// The counter moves in the document's own transaction, so a refusal or a crash leaves no gap.
// Every other sale then waits for it, so it is reached only once the lines are in.
const numberAndStore = statement<{number: string}>(`
  with lines as (
    insert into document_lines (company_id, ${storedLineColumns.names})
    select $1, given.* from ${storedLineColumns.given('$6')}
    returning 1
  ), counted as (
    insert into document_counters (company_id, type, date, last)
    select $1, $2, $3, 1 from lines having count(*) >= 0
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

/** In one round trip with the commit, since every other sale of the company waits for its counter and its account meanwhile. */
export async function storeDocument(
  tx: Transaction,
  companyId: string,
  now: Date,
  {document, change, turn: {seq, afterSeq}, fingerprint, marks}: PlannedPost,
  commits: boolean,
): Promise<PostedDocument> {
  const search = searchText(document.reference, document.note) || null;
  const bill = asBill(change.partnerEntries[0]);

  storeLedgers(tx, companyId, now, change);
  const numbering = tx.one(numberAndStore, [
    companyId,
    document.type,
    document.date,
    numberStem(document),
    storedDocumentColumns.json([document], () => ({
      seq,
      afterSeq,
      fingerprint,
      marks,
      search,
      ...bill,
    })),
    storedLineColumns.json(document.lines, (_, lineNo) => ({
      documentId: document.id,
      lineNo,
    })),
  ]);
  moveAccounts(tx, companyId, change);
  // Behind the document's row, since a correction takes over entries.
  storeBillEntries(tx, companyId, change);
  const {number} = await (commits ? tx.commitAfter(numbering) : numbering);
  return Object.assign(document, {number});
}
