import {Refusal} from '@stockslip/core/checks/refusal';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {requireReadable} from '@stockslip/core/documents/visibility';
import {fixed, ZERO} from '@stockslip/core/numbers/decimal';
import {mayRead} from '@stockslip/core/roles/ownPlaces';
import type {VanSettlement} from '@stockslip/core/vans/settlement';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import type {Transaction} from '../db/transaction';
import {readDocument} from '../documents/read';
import {readExpectedGoods} from './goods';

/** By any of its documents. */
export const findSettlement = (db: Db, companyId: string, id: string) =>
  db
    .selectFrom('vanSettlements as v')
    .leftJoin('dayClosings as c', join =>
      join
        .onRef('c.companyId', '=', 'v.companyId')
        .onRef('c.countId', '=', 'v.cashCountId'),
    )
    .selectAll('v')
    .select('c.transferId as handedInId')
    .where('v.companyId', '=', companyId)
    .where(({or, eb}) =>
      or(
        (
          [
            'v.countId',
            'v.transferId',
            'v.cashCountId',
            'c.transferId',
          ] as const
        ).map(part => eb(part, '=', id)),
      ),
    )
    .executeTakeFirst();

export type StoredSettlement = NonNullable<
  Awaited<ReturnType<typeof findSettlement>>
>;

export async function requireSettlement(db: Db, companyId: string, id: string) {
  const stored = await findSettlement(db, companyId, id);
  if (!stored) throw new Refusal('not_found', 'There is no such settlement');
  return stored;
}

const linesOf = (document?: PostedDocument) =>
  new Map(document?.lines.map(line => [line.productId, line]));

export async function readSettlement(
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<VanSettlement> {
  const {companyId} = caller;
  const stored = await requireSettlement(tx.db, companyId, id);
  const {warehouseId, settledAt} = stored;
  const {document: count, turn} = await readDocument(
    tx,
    companyId,
    stored.countId,
  );
  requireReadable(caller, count);
  async function readPart(partId: string | null) {
    const part = partId
      ? (await readDocument(tx, companyId, partId)).document
      : undefined;
    return count.status === 'voided' || part?.status === 'posted'
      ? part
      : undefined;
  }
  const transfer = await readPart(stored.transferId);
  const cash = await readPart(stored.cashCountId);
  const [counted, back] = [linesOf(count), linesOf(transfer)];
  const {previous, products} = await readExpectedGoods(
    tx.db,
    {companyId, warehouseId},
    turn,
    {counted: count.lines.map(line => line.productId!), settledAt},
  );

  return {
    id: count.id,
    number: count.number,
    date: count.date,
    status: count.status,
    salespersonId: count.salespersonId,
    salespersonName: count.salespersonName,
    note: count.note,
    replacesNumber: count.replacesNumber,
    createdBy: count.createdBy,
    createdAt: count.createdAt,
    warehouseId,
    warehouseName: count.warehouseName!,
    previous,
    products: products.map(product => {
      const line = counted.get(product.productId);
      return {
        ...product,
        name: line?.name ?? product.name,
        counted: line?.countedQty ?? null,
        back: back.get(product.productId)?.qty ?? fixed(ZERO, 'qty'),
      };
    }),
    transfer: transfer
      ? {
          id: transfer.id,
          number: transfer.number,
          warehouseId: transfer.toWarehouseId!,
          warehouseName: transfer.toWarehouseName!,
        }
      : null,
    cash:
      cash && mayRead(caller, cash)
        ? {
            ...cash.cashCount!,
            id: cash.id,
            number: cash.number,
            accountId: cash.accountId!,
            accountName: cash.accountName!,
            counted: cash.total,
          }
        : undefined,
  };
}
