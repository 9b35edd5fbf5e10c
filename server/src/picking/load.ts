import type {Loading} from '@stockslip/core/api/picking';
import {Refusal, refuseProblems} from '@stockslip/core/checks/refusal';
import {requirePoster} from '@stockslip/core/documents/visibility';
import {deliversOrders} from '@stockslip/core/orders/kinds';
import type {OrderRecord} from '@stockslip/core/orders/order';
import {forbidden} from '../auth/caller';
import {distinctIds, whoAndWhenOf} from '../books/lock';
import {postDocument} from '../documents/post';
import {mayDrive} from '../orders/drivers';
import type {Edit} from '../records/table';
import {soleHolderOf} from '../staff/ownPlaces';
import {lockWithOrders, moveOrders, recordLoad} from './moves';

/** A loading that waited has happened, so an order that was finished meanwhile only stays behind. */
function refuseLoaded(
  orders: readonly OrderRecord[],
  {warehouseId, waitedSeconds}: Loading['transfer'],
) {
  const numbers = orders
    .filter(
      order =>
        order.warehouseId !== warehouseId ||
        (order.status !== 'open' && !waitedSeconds),
    )
    .map(order => order.number);
  if (numbers.length > 0)
    throw new Refusal(
      'already_loaded',
      `Already loaded, delivered or closed: ${numbers.join(', ')}`,
      {numbers},
    );
}

/** Goods and orders move in one transaction, so what is reserved is always where its goods are. */
export async function loadOrders(
  edit: Edit,
  sessionId: string,
  {transfer, ...given}: Loading,
) {
  const {tx, caller, now} = edit;
  const {companyId} = caller;
  if (transfer.type !== 'transfer')
    refuseProblems({'transfer.type': 'wrong_kind'});
  requirePoster(caller, transfer);
  if (!deliversOrders(caller.roles, 'customer')) throw forbidden();

  const whoAndWhen = whoAndWhenOf(caller, now);
  const orderIds = distinctIds(given.orderIds);
  const orders = await lockWithOrders(tx, whoAndWhen, transfer, orderIds);
  if (orders.length < orderIds.length) refuseProblems({orderIds: 'not_found'});

  const posted = await postDocument(tx, {companyId, sessionId}, transfer, now, {
    commits: false,
  }).catch((error: unknown) => {
    // An earlier loading is then the likely reason, and the one to tell.
    if (error instanceof Refusal && error.code === 'insufficient_stock')
      refuseLoaded(orders, transfer);
    throw error;
  });
  if (posted.repeated) return posted;
  refuseLoaded(orders, transfer);
  const open = orders.filter(({status}) => status === 'open');
  if (open.length === 0) return posted;

  const {id, number, toWarehouseId, toWarehouseName} = posted.document;
  const van = {id: toWarehouseId!, name: toWarehouseName!};
  const holder = await soleHolderOf(tx.db, companyId, 'ownWarehouseId', van.id);
  await moveOrders(tx, whoAndWhen, open, van, {
    note: number,
    driver: holder && mayDrive(holder) ? holder : undefined,
  });
  await recordLoad(tx, companyId, id, open);
  return posted;
}
