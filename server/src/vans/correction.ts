import {placeOf} from '@stockslip/core/books/replay';
import {describeFrom, refuseShortage} from '@stockslip/core/books/stockChecks';
import {invalid} from '@stockslip/core/checks/refusal';
import {LONGEST_WAIT_SECONDS} from '@stockslip/core/documents/input';
import {dec} from '@stockslip/core/numbers/decimal';
import {can} from '@stockslip/core/roles/permissions';
import type {VanSettlementInput} from '@stockslip/core/vans/input';
import {forbidden, type Caller} from '../auth/caller';
import {whoAndWhenOf} from '../books/lock';
import type {Db} from '../db/database';
import type {Transaction} from '../db/transaction';
import {readEntryConfig} from '../records/entryConfigs';
import {findSettlement} from './read';
import {voidSettlement} from './void';

const selectHoldings = (db: Db, companyId: string, productIds: string[]) =>
  db
    .selectFrom('stock as s')
    .innerJoin('products as p', join =>
      join
        .onRef('p.companyId', '=', 's.companyId')
        .onRef('p.id', '=', 's.productId'),
    )
    .select(['s.productId', 's.warehouseId', 's.qty', 'p.name', 'p.unit'])
    .where('s.companyId', '=', companyId)
    .where(({eb, fn, val}) =>
      eb('s.productId', '=', fn.any<string>(val(productIds))),
    );

/**
 * Voids the settlement that `input` replaces, and gives the input at that one's moment.
 * The goods that came back may have been sold since, so stock is checked only
 * by `checkStock`, once the new documents have brought them back again.
 */
export async function beginCorrection(
  tx: Transaction,
  caller: Caller,
  input: VanSettlementInput,
  replacesId: string,
  now: Date,
) {
  const {companyId, roles} = caller;
  if (!can(roles, 'voidDocuments')) throw forbidden();
  const replaced = await findSettlement(tx.db, companyId, replacesId);
  if (replaced?.countId !== replacesId)
    throw invalid({replacesId: 'not_found'});
  const lines = await tx.db
    .selectFrom('documents as d')
    .innerJoin('documentLines as l', join =>
      join
        .onRef('l.companyId', '=', 'd.companyId')
        .onRef('l.documentId', '=', 'd.id'),
    )
    .select(['d.date', 'd.status', 'l.productId'])
    .where('d.companyId', '=', companyId)
    .where('d.id', '=', replacesId)
    .execute();
  const {date, status} = lines[0]!;
  const waitedSeconds = (now.getTime() - replaced.settledAt.getTime()) / 1000;
  if (
    status !== 'posted' ||
    replaced.warehouseId !== input.warehouseId ||
    waitedSeconds > LONGEST_WAIT_SECONDS
  )
    throw invalid({replacesId: 'not_allowed'});

  const productIds = lines.map(line => line.productId!);
  const holdings = selectHoldings(tx.db, companyId, productIds);
  const before = await holdings.execute();
  await voidSettlement(tx, whoAndWhenOf(caller, now), replaced, null, {
    allowNegative: true,
  });

  async function checkStock() {
    const config = await readEntryConfig(tx.db, companyId, 'transfer');
    if (config.allowNegative) return;
    const was = new Map(before.map(one => [placeOf(one), one.qty]));
    const short = (await holdings.where('s.qty', '<', '0').execute())
      .map(one => ({...one, available: was.get(placeOf(one)) ?? '0'}))
      .filter(({qty, available}) => dec(qty).lt(available));
    refuseShortage(
      short.map(({qty, ...shortage}) => shortage),
      describeFrom(new Map(short.map(one => [one.productId, one]))),
    );
  }
  return {replaced, input: {...input, date, waitedSeconds}, checkStock};
}
