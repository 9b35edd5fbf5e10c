import {requireOpenPeriod, todayOf} from '@stockslip/core/books/periods';
import {
  adjustedBalance,
  requireSameAdjustment,
  type CardAdjustment,
} from '@stockslip/core/records/memberCards';
import {changeOf, logChanges} from '../activity/log';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import {memberCards} from './kinds';
import {found} from './store';
import type {Edit} from './table';

export async function adjustCard(edit: Edit, adjustment: CardAdjustment) {
  const {tx, caller, now} = edit;
  const {companyId, staffId} = caller;
  const whoAndWhen = await lockBooks(tx, whoAndWhenOf(caller, now), {});
  const date = todayOf(whoAndWhen);
  const card = found(
    await tx.run(memberCards.lock, [companyId, [adjustment.cardId]]),
  );
  const isNew = await tx.db
    .insertInto('cardEntries')
    .values({
      ...adjustment,
      companyId,
      staffId,
      type: 'adjustment',
      date,
      postingSign: 1,
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

  if (!isNew) {
    const first = await tx.db
      .selectFrom('cardEntries')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('id', '=', adjustment.id)
      .executeTakeFirstOrThrow();
    requireSameAdjustment(first, adjustment);
    return card;
  }

  requireOpenPeriod(whoAndWhen, date);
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
