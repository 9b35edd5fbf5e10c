import type {WhoAndWhen} from '@stockslip/core/books/change';
import {anchorOf} from '@stockslip/core/books/turns';
import {planVoid} from '@stockslip/core/books/void';
import {lockBooks} from '../books/lock';
import {storeChanges} from '../books/store';
import {statement, type Transaction} from '../db/transaction';
import {readDocument} from './read';
import {idsIn, readReferences} from './references';

const markVoided = statement(`
  update documents set status = 'voided', voided_by = $3, voided_by_name = $4, voided_at = $5, void_reason = $6
  where company_id = $1 and id = $2`);

export async function voidDocument(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  id: string,
  reason: string | null,
) {
  const {company, staff, now} = whoAndWhen;
  // What to lock never changes. Its status and its returns may, so it is read again under the locks.
  const {document: seen, turn} = await readDocument(tx, company.id, id);
  const ids = idsIn([seen]);
  const [locked, {document, returns}, {config, records, readStock}] =
    await Promise.all([
      lockBooks(tx, whoAndWhen, ids),
      readDocument(tx, company.id, id),
      readReferences(tx, company.id, seen.type, ids),
    ]);
  if (document.status === 'voided') return document;

  const plan = planVoid(document, reason, {
    ...locked,
    config,
    records,
    stock: await readStock(ids.productIds, turn.date, anchorOf(turn)),
    returns,
  });
  await Promise.all([
    tx.run(markVoided, [company.id, id, staff.id, staff.name, now, reason]),
    storeChanges(tx, company.id, now, [plan.change]),
    tx.commit(),
  ]);
  return plan.document;
}
