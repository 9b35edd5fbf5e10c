import {
  adjustedBalance,
  requireSameAdjustment,
  type CardAdjustment,
} from '@stockslip/core/records/memberCards';
import {changeOf, logChanges} from '../activity/log';
import {memberCards} from './kinds';
import {found} from './store';
import type {Edit} from './table';

export async function adjustCard(edit: Edit, adjustment: CardAdjustment) {
  const {tx, caller, now} = edit;
  const {companyId, staffId} = caller;
  const card = found(
    await tx.run(memberCards.lock, [companyId, [adjustment.cardId]]),
  );
  const isNew = await tx.db
    .insertInto('cardAdjustments')
    .values({...adjustment, companyId, staffId, createdAt: now})
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

  if (!isNew) {
    const first = await tx.db
      .selectFrom('cardAdjustments')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('id', '=', adjustment.id)
      .executeTakeFirstOrThrow();
    requireSameAdjustment(first, adjustment);
    return card;
  }

  const balance = adjustedBalance(card.balance, adjustment.amount);
  await tx.db
    .updateTable('memberCards')
    .set({balance})
    .where('companyId', '=', companyId)
    .where('id', '=', card.id)
    .execute();
  const after = {...card, balance};
  const named = {id: card.id, name: card.holder};
  await logChanges(edit, [
    {...changeOf('card', named, card, after), note: adjustment.note},
  ]);
  return after;
}
