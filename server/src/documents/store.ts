import type {Mark} from '@stockslip/core/activity/marks';
import type {BookChange} from '@stockslip/core/books/change';
import type {Turn} from '@stockslip/core/books/turns';
import type {
  PostedDocument,
  UnnumberedDocument,
} from '@stockslip/core/documents/document';
import {numberStem, SEQUENCE_DIGITS} from '@stockslip/core/documents/numbering';
import {appendTo, storeChanges} from '../books/store';
import {statement, type Transaction} from '../db/transaction';
import {storedDocumentColumns, storedLineColumns} from './columns';

const appendLines = appendTo('document_lines', storedLineColumns);

// The counter moves in the documents' own transaction, so a refusal or a crash leaves no gap.
const numberAndStore = statement<{id: string; number: string}>(`
  with counted as (
    insert into document_counters (company_id, type, date, last) values ($1, $2, $3, $4)
    on conflict (company_id, type, date) do update set last = document_counters.last + $4
    returning last - $4 as before
  )
  insert into documents (company_id, number, ${storedDocumentColumns.names})
  select $1, $5 || to_char(before + row_number() over (), 'FM999999${'0'.repeat(SEQUENCE_DIGITS)}'), given.*
  from counted, ${storedDocumentColumns.given('$6')}
  returning id, number`);

interface PlannedPost {
  document: UnnumberedDocument;
  change: BookChange;
  turn: Turn;
  fingerprint: string;
  marks: Mark[];
}

/** Writes and numbers documents of one type and date, in one round trip. Gives them in the same order. */
export async function storeDocuments(
  tx: Transaction,
  companyId: string,
  now: Date,
  posts: PlannedPost[],
): Promise<PostedDocument[]> {
  const first = posts[0]?.document;
  if (!first) return [];
  // Object.assign, since a spread beside other fields takes several times as long.
  const lines = posts.flatMap(({document}) =>
    document.lines.map((line, lineNo) =>
      Object.assign({documentId: document.id, lineNo}, line),
    ),
  );
  const [, stored] = await Promise.all([
    storeChanges(
      tx,
      companyId,
      now,
      posts.map(post => post.change),
      appendLines(lines),
    ),
    tx.run(numberAndStore, [
      companyId,
      first.type,
      first.date,
      posts.length,
      numberStem(first),
      JSON.stringify(
        posts.map(({document, turn: {seq, afterSeq}, fingerprint, marks}) =>
          Object.assign({seq, afterSeq, fingerprint, marks}, document, {
            lines: undefined,
          }),
        ),
      ),
    ]),
  ]);
  const numbers = new Map(stored.map(({id, number}) => [id, number]));
  return posts.map(({document}) =>
    Object.assign(document, {number: numbers.get(document.id)!}),
  );
}
