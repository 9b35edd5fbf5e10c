import {hash} from 'node:crypto';
import type {Occasion} from '@stockslip/core/books/change';
import {todayOf} from '@stockslip/core/books/periods';
import {planPost} from '@stockslip/core/books/post';
import {withSourceDefaults} from '@stockslip/core/books/returns';
import {shiftDay} from '@stockslip/core/dates/calendar';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {numberStem, SEQUENCE_DIGITS} from '@stockslip/core/documents/numbering';
import {contentOf, idReused} from '@stockslip/core/documents/repeats';
import {lockBooks} from '../books/lock';
import {openStockHistory} from '../books/stockHistory';
import {storeChange} from '../books/store';
import {statement, type Transaction} from '../db/transaction';
import {documentColumns, lineColumns} from './columns';
import {findDocument, readDocument} from './read';
import {readReferences, subjectsOf} from './references';

const storeLines = statement(`
  insert into document_lines (company_id, document_id, line_no, ${lineColumns.names})
  select $1, $2, row_number() over () - 1, given.* from ${lineColumns.given('$3')}`);

// The counter moves in the document's own transaction, so a refusal or a crash leaves no gap.
const numberAndStore = statement<{number: string}>(`
  with given as (select * from ${documentColumns.given('$2')}),
  counted as (
    insert into document_counters (company_id, type, date, last) select $1, type, date, 1 from given
    on conflict (company_id, type, date) do update set last = document_counters.last + 1
    returning last::text
  )
  insert into documents (company_id, number, seq, fingerprint, ${documentColumns.names})
  select $1, $3 || lpad(last, greatest(length(last), ${SEQUENCE_DIGITS}), '0'), $4, $5, given.*
  from counted, given returning number`);

/**
 * Posts in two round trips, however many lines: lock and read, then write and
 * commit. A link to a source and later movements each add one.
 */
export async function postDocument(
  tx: Transaction,
  occasion: Occasion,
  request: DocumentInput,
) {
  const companyId = occasion.company.id;
  const {id, sourceId} = request;
  const findSource = () =>
    sourceId ? findDocument(tx, companyId, sourceId) : undefined;
  // A linked return needs a first look at its source to know whose balance to lock.
  const input = sourceId
    ? withSourceDefaults(request, await findSource())
    : request;
  const subjects = subjectsOf(input);

  const [locked, references, readStock, source] = await Promise.all([
    lockBooks(tx, occasion, subjects),
    readReferences(tx, companyId, input),
    openStockHistory(
      tx,
      companyId,
      subjects.productIds,
      shiftDay(input.date ?? todayOf(occasion), 1),
    ),
    findSource(),
  ]);

  const fingerprint = hash('sha256', contentOf(request), 'base64url');
  if (references.fingerprint) {
    if (references.fingerprint !== fingerprint) throw idReused();
    const {document} = await readDocument(tx, companyId, id);
    return {document, repeated: true};
  }

  const {document, change} = planPost(input, {
    ...locked,
    ...references,
    stock: await readStock(),
    source,
  });
  const [, , [stored]] = await Promise.all([
    tx.run(storeLines, [companyId, id, JSON.stringify(document.lines)]),
    storeChange(tx, locked, change),
    tx.run(numberAndStore, [
      companyId,
      JSON.stringify([{...document, lines: undefined}]),
      numberStem(document),
      locked.seq,
      fingerprint,
    ]),
    tx.commit(),
  ]);
  if (!stored) throw new Error('The document was given no number');
  return {document: Object.assign(document, stored), repeated: false};
}
