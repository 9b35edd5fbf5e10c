import type {ActivityMark} from '@stockslip/core/activity/marks';
import {dayIn} from '@stockslip/core/dates/calendar';
import {Refusal, refuseProblems} from '@stockslip/core/checks/refusal';
import {orderFieldChanges} from '@stockslip/core/orders/changes';
import {
  asDocumentInput,
  belowDeliveredProblems,
  composeOrder,
  withChanges,
  type OrderInput,
} from '@stockslip/core/orders/compose';
import type {NewOrder, OrderChanges} from '@stockslip/core/orders/input';
import {
  deliversOrders,
  orderKinds,
  writesOrders,
  type OrderKind,
} from '@stockslip/core/orders/kinds';
import type {OrderRecord} from '@stockslip/core/orders/order';
import {
  afterDelivering,
  deliveredAsOrdered,
  withProgress,
} from '@stockslip/core/orders/progress';
import {priceLimitOf} from '@stockslip/core/prices/priceLimit';
import {randomUUID} from 'node:crypto';
import {changeOf, logChanges, type Change} from '../activity/log';
import {distinctIds, lockBooks, whoAndWhenOf} from '../books/lock';
import {fingerprintOf} from '../db/fingerprint';
import {idsIn, readReferences} from '../documents/references';
import {weigh} from '../heavy/weigh';
import {checkPriceLimit, fallsShortOfBreak} from '../prices/limit';
import type {Edit} from '../records/table';
import {requireDriver} from './drivers';
import {findOrder, readOrder} from './read';
import {nextNumber, orderInActivity, readDelivered, storeOrder} from './store';

const lock = (
  {tx, caller, now}: Edit,
  subjects: Parameters<typeof lockBooks>[2],
) => lockBooks(tx, whoAndWhenOf(caller, now), subjects);

/** Makes the writers of one order take turns. Deliveries wait at its partner, which is locked next. */
async function lockOrder(edit: Edit, id: string) {
  await lock(edit, {documentId: id});
  const stored = await edit.tx.db
    .selectFrom('orders')
    .select('fingerprints')
    .where('companyId', '=', edit.caller.companyId)
    .where('id', '=', id)
    .executeTakeFirst();
  return stored?.fingerprints;
}

const lockContents = (
  edit: Edit,
  {partnerId, lines}: Pick<OrderInput, 'partnerId' | 'lines'>,
  formerLines: OrderRecord['lines'] = [],
) =>
  lock(edit, {
    productIds: distinctIds(
      [...lines, ...formerLines].map(line => line.productId),
    ),
    partnerIds: [partnerId],
  });

async function compose(
  {tx, caller}: Edit,
  written: OrderInput,
  before?: OrderRecord,
) {
  const {companyId, company, roles} = caller;
  const {type} = orderKinds[written.kind];
  const {records} = await readReferences(tx, companyId, type, {
    ...idsIn(asDocumentInput(written)),
    staffIds: distinctIds([written.salespersonId, written.driverId]),
  });
  const order = composeOrder(written, records, before);
  if (order.driverId && order.driverId !== before?.driverId)
    await requireDriver(tx.db, companyId, order.driverId);
  // Its deliveries keep its prices, so this is where the limit holds.
  if (priceLimitOf(company, roles, type))
    await checkPriceLimit(tx, caller, order, before);
  return order;
}

/** A customer may take less than they ordered, so a seller who cuts an order is not refused. The owner is told. */
async function marksOfCut(
  {tx, caller}: Edit,
  order: OrderRecord,
  rest: OrderRecord,
): Promise<ActivityMark[]> {
  const {type} = orderKinds[order.kind];
  return priceLimitOf(caller.company, caller.roles, type) &&
    (await fallsShortOfBreak(tx, caller, order, rest))
    ? ['short_price']
    : [];
}

const log = (
  edit: Edit,
  order: OrderRecord,
  change: Pick<Change, 'action' | 'fields' | 'note' | 'marks'>,
) => logChanges(edit, [{...orderInActivity(order), ...change}]);

const notTheirs = (kind: OrderKind) =>
  new Refusal('forbidden', `Your roles do not write ${kind} orders`);

async function turnOrdersOn(edit: Edit) {
  const turned = await edit.tx.db
    .updateTable('companies')
    .set({usesOrders: true})
    .where('id', '=', edit.caller.companyId)
    .where('usesOrders', '=', false)
    .returning(['id', 'name'])
    .execute();
  await logChanges(
    edit,
    turned.map(company =>
      changeOf('company', company, {usesOrders: false}, {usesOrders: true}),
    ),
  );
}

export async function createOrder(edit: Edit, request: NewOrder) {
  const {tx, caller, now} = edit;
  const {companyId, company} = caller;
  const {id = randomUUID(), kind, salespersonId = caller.staffId} = request;
  if (!writesOrders(caller.roles, kind)) throw notTheirs(kind);
  // Before the books' locks, as when the owner changes a setting.
  if (!company.usesOrders) await turnOrdersOn(edit);

  const fingerprint = fingerprintOf(request);
  const [first] = (await lockOrder(edit, id)) ?? [];
  if (first && first !== fingerprint)
    throw new Refusal('id_reused', 'A different order already has this id');
  if (first) return {order: await readOrder(tx, caller, id), repeated: true};

  await lockContents(edit, request);
  const composed = await compose(edit, {...request, id, salespersonId});
  const date = dayIn(company.timeZone, now);
  const order: OrderRecord = {
    ...composed,
    number: await nextNumber(tx, companyId, kind, date),
    date,
    status: 'open',
    revision: 1,
    createdByName: caller.name,
    createdAt: now.toISOString(),
  };
  storeOrder(tx, companyId, now, {after: order, fingerprint});
  await log(edit, order, {
    action: 'created',
    fields: orderFieldChanges(undefined, order),
  });
  return {order: {...order, deliveries: []}, repeated: false};
}

/** Whoever delivers an order may say who takes it, and from where. */
const onlyDispatches = (changes: OrderChanges) =>
  Object.keys(changes).every(name =>
    ['driverId', 'warehouseId', 'revision'].includes(name),
  );

export async function updateOrder(
  edit: Edit,
  id: string,
  changes: OrderChanges,
) {
  const {tx, caller, now} = edit;
  const {companyId, roles} = caller;
  const fingerprints = await lockOrder(edit, id);
  const seen = await readOrder(tx, caller, id);
  weigh(tx, seen.lines.length);
  const {kind, number, revision} = seen;
  const may = onlyDispatches(changes) ? deliversOrders : writesOrders;
  if (!may(roles, kind)) throw notTheirs(kind);

  const fingerprint =
    changes.revision === undefined ? undefined : fingerprintOf(changes);
  if (fingerprint && fingerprints?.includes(fingerprint)) return seen;
  if (seen.status === 'closed')
    throw new Refusal('order_closed', `${number} is closed`, {number});
  if (fingerprint && changes.revision !== revision)
    throw new Refusal('order_changed', `${number} was changed meanwhile`, {
      number,
      revision,
    });

  const written = withChanges(seen, changes);
  await lockContents(edit, written, seen.lines);
  // Read again, since a delivery may have come before the locks.
  const [before = seen, delivered] = await Promise.all([
    findOrder(tx, companyId, id),
    readDelivered(tx, companyId, id),
  ]);
  const composed = await compose(edit, written, before);
  refuseProblems(belowDeliveredProblems(before, composed.lines, delivered));

  // Giving it to a driver must not refuse an edit that someone is making.
  const keepsRevision = Object.keys(changes).every(name => name === 'driverId');
  const after = withProgress(
    {...before, ...composed, revision: keepsRevision ? revision : revision + 1},
    delivered,
  );
  storeOrder(tx, companyId, now, {before, after, fingerprint});
  await log(edit, after, {
    action: 'changed',
    fields: orderFieldChanges(before, after),
    marks: changes.lines && (await marksOfCut(edit, before, after)),
  });
  return {...after, deliveries: before.deliveries};
}

export async function closeOrder(edit: Edit, id: string, reason?: string) {
  const {tx, caller, now} = edit;
  await lockOrder(edit, id);
  const seen = await readOrder(tx, caller, id);
  weigh(tx, seen.lines.length);
  if (!writesOrders(caller.roles, seen.kind)) throw notTheirs(seen.kind);
  if (seen.status === 'closed') return seen;

  await lockContents(edit, seen);
  const before = await readOrder(tx, caller, id);
  const after = afterDelivering({...before, status: 'closed' as const}, []);
  storeOrder(tx, caller.companyId, now, {before, after});
  const delivered = await readDelivered(tx, caller.companyId, id);
  await log(edit, after, {
    action: 'closed',
    note: reason,
    marks: await marksOfCut(edit, before, deliveredAsOrdered(after, delivered)),
  });
  return after;
}
