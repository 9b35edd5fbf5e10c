import {routes} from '@stockslip/core/api/routes';
import {
  adjustedBalance,
  requireSameAdjustment,
} from '@stockslip/core/records/memberCards';
import type {MemoryContext} from '../context';

export function serveCardAdjustments({serve, companyOf}: MemoryContext) {
  serve(routes.adjustMemberCard, async ({params, body, caller}) => {
    const {records, cardAdjustments} = companyOf(caller);
    const card = records.memberCards.find(params.id);
    const adjustment = {...body, cardId: card.id};
    const first = cardAdjustments.get(body.id);
    if (first) requireSameAdjustment(first, adjustment);
    else card.balance = adjustedBalance(card.balance, body.amount);
    cardAdjustments.set(body.id, adjustment);
    return card;
  });
}
