import {Refusal, refuseProblems} from '@stockslip/core/checks/refusal';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {idReused} from '@stockslip/core/documents/repeats';
import {mayPost} from '@stockslip/core/roles/ownPlaces';
import {
  closingOf,
  goingBack,
  settlementProblems,
  stockCountOf,
  transferBackOf,
  type VanSettlementInput,
} from '@stockslip/core/vans/input';
import {randomUUID} from 'node:crypto';
import {forbidden, type Caller} from '../auth/caller';
import {lockAllBooks, whoAndWhenOf} from '../books/lock';
import {closeDay} from '../cash/closeDay';
import type {Db} from '../db/database';
import {fingerprintOf} from '../db/fingerprint';
import type {Transaction} from '../db/transaction';
import {postDocument} from '../documents/post';
import {sendOrdersBack} from '../picking/moves';
import {beginCorrection} from './correction';
import {standingSettlements, type VanKey} from './goods';
import {findSettlement} from './read';

const secondsBefore = (moment: Date, seconds?: number | null) =>
  new Date(moment.getTime() - Math.round((seconds ?? 0) * 1000));

/** Two people who count the same goods would each bring them back, and so double them. */
async function refuseSecond(db: Db, van: VanKey, countingSince: Date) {
  const other = await standingSettlements(db, van)
    .select(['d.id', 'd.number'])
    .where('v.settledAt', '>=', countingSince)
    .executeTakeFirst();
  if (other)
    throw new Refusal(
      'already_settled',
      `The van was settled meanwhile, by ${other.number}`,
      other,
    );
}

/** Posts the two counts and the two transfers back, in one transaction. Says whether that had been done before. */
export async function settleVan(
  tx: Transaction,
  caller: Caller,
  sessionId: string,
  request: VanSettlementInput,
  now: Date,
) {
  const {companyId} = caller;
  const {id, warehouseId, replacesId} = request;
  refuseProblems(settlementProblems(request));
  if (!mayPost(caller, {type: 'count', warehouseId})) throw forbidden();
  // The cash count needs this lock, and taking it after the products' could deadlock.
  await lockAllBooks(tx, companyId);

  const {waitedSeconds, countingSeconds, ...content} = request;
  const fingerprint = fingerprintOf(content);
  const earlier = await findSettlement(tx.db, companyId, id);
  if (earlier) {
    if (earlier.fingerprint !== fingerprint) throw idReused();
    return {repeated: true};
  }

  const correction = replacesId
    ? await beginCorrection(tx, caller, request, replacesId, now)
    : undefined;
  const input = correction?.input ?? request;
  const settledAt = secondsBefore(now, input.waitedSeconds);
  if (!correction)
    await refuseSecond(
      tx.db,
      {companyId, warehouseId},
      secondsBefore(settledAt, input.countingSeconds),
    );

  const by = {companyId, sessionId};
  const post = (document: DocumentInput) =>
    postDocument(tx, by, document, now, {commits: false});
  const {document: count, repeated} = await post(stockCountOf(input));
  if (repeated) throw idReused();
  const rest = {...input, date: count.date, salespersonId: count.salespersonId};

  const transferId = goingBack(input).length > 0 ? randomUUID() : null;
  if (transferId)
    await post(
      transferBackOf(rest, {
        id: transferId,
        replacesId: correction?.replaced.transferId,
      }),
    );
  if (input.toWarehouseId)
    await sendOrdersBack(
      tx,
      whoAndWhenOf(caller, now),
      warehouseId,
      input.toWarehouseId,
      transferId,
    );
  const closing = closingOf(rest, randomUUID());
  if (closing) await closeDay(tx, by, closing, now);
  await correction?.checkStock();

  await tx.db
    .insertInto('vanSettlements')
    .values({
      companyId,
      countId: id,
      warehouseId,
      transferId,
      cashCountId: closing?.id ?? null,
      settledAt,
      fingerprint,
    })
    .execute();
  return {repeated: false};
}
