import type {WhoAndWhen} from '@stockslip/core/books/change';
import {anchorOf} from '@stockslip/core/books/turns';
import {planVoid} from '@stockslip/core/books/void';
import {readBatchesToVoid} from '../batches/facts';
import {readOwnEntries, storeBillEntries} from '../bills/entries';
import {lockAllBooks, lockBooks} from '../books/lock';
import {storeChange} from '../books/store';
import {addRecounts} from '../cash/recount';
import type {Transaction} from '../db/transaction';
import {followDeliveries} from '../orders/store';
import {unloadOrders} from '../picking/moves';
import {readDocument, weighDocument} from './read';
import {idsIn, readReferences} from './references';

export async function voidDocument(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  id: string,
  reason: string | null,
  {allowNegative = false} = {},
) {
  const {company, staff, now} = whoAndWhen;
  await weighDocument(tx, company.id, id);
  // What to lock never changes. Its status and its returns may, so it is read again under the locks.
  const {document: seen, turn} = await readDocument(tx, company.id, id);
  const ids = idsIn(seen);
  if (seen.cashCount) await lockAllBooks(tx, company.id);
  if (seen.type === 'transfer') await unloadOrders(tx, whoAndWhen, seen);
  const locked = await lockBooks(tx, whoAndWhen, ids);
  const {document, returns} = await readDocument(tx, company.id, id);
  if (document.status === 'voided') return document;

  const {config, records, readStock} = await readReferences(
    tx,
    company.id,
    seen.type,
    ids,
  );
  const stock = await readStock(ids.productIds, turn.date, anchorOf(turn));
  const plan = planVoid(document, reason, {
    ...locked,
    config: allowNegative ? {...config, allowNegative} : config,
    records,
    stock,
    batches: await readBatchesToVoid(tx, company.id, document, {
      records,
      stock,
    }),
    returns,
    billEntries: await readOwnEntries(tx.db, company.id, document),
  });
  await addRecounts(tx, company.id, turn, plan.change);
  await tx.db
    .updateTable('documents')
    .set({
      status: 'voided',
      voidedBy: staff.id,
      voidedByName: staff.name,
      voidedAt: now,
      voidReason: reason,
    })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .execute();
  storeBillEntries(tx, company.id, plan.change);
  storeChange(tx, company.id, now, plan.change);
  if (document.orderId)
    await followDeliveries(tx, company.id, document.orderId, now);
  return plan.document;
}
