import {skipToken} from '@reduxjs/toolkit/query/react';
import {documentTypes} from '@stockslip/core/documents/types';
import {
  byCard,
  firstPart,
  leftToPay,
  offersChange,
  restBy,
  restByCard,
  withoutPart,
} from '@stockslip/core/drafts/checkout';
import type {Draft} from '@stockslip/core/drafts/draft';
import {otherPaymentsOf} from '@stockslip/core/drafts/payment';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {likelyNotes} from '@stockslip/core/payments/notes';
import {MOST_PAYMENTS} from '@stockslip/core/payments/payments';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {DraftEdit} from '../../../features/drafts/draftActions';
import {useFormat} from '../../../hooks/useFormat';
import {useOnline} from '../../../hooks/useOnline';
import {useSession} from '../../../hooks/useSession';
import {useGetMemberCardQuery} from '../../../services/membersApi';
import {useAccounts} from '../../../sync/useLists';
import {useEditor} from '../editorContext';

/** The draft's member card, if it holds money that can be used now, and what to say of it. */
function useCardMoney({type, memberCard}: Draft) {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const outdated = useEditor().inlineErrors.whole?.code === 'card_balance';
  const {currentData, refetch} = useGetMemberCardQuery(
    memberCard && online ? {params: {id: memberCard.id}} : skipToken,
    {refetchOnMountOrArgChange: true},
  );
  const asks = Boolean(memberCard) && online;
  useEffect(() => {
    if (outdated && asks) void refetch();
  }, [outdated, asks, refetch]);

  if (memberCard && !online && documentTypes[type].bills === 1)
    return {note: t('checkout.cardOffline')};
  if (!currentData || isZero(currentData.balance)) return {};
  const {id, cardNo, balance} = currentData;
  return {
    card: {id, name: cardNo, balance},
    note: t('checkout.cardHolds', {cardNo, amount: format.money(balance)}),
  };
}

/** What Checkout and the grid offer for a draft, beyond its own account. */
export function useWaysToPay(draft: Draft) {
  const {t} = useTranslation();
  const {currency} = useSession().company;
  const accounts = useAccounts();
  const {card, note: cardNote} = useCardMoney(draft);
  const parts = otherPaymentsOf(draft);
  const isFree = (id: string) => parts.every(part => part.id !== id);
  const others = accounts.filter(
    ({id, active}) => active && id !== draft.account?.id && isFree(id),
  );
  const label = card && t('checkout.card', {cardNo: card.name});

  const rest: {label: string; edit: DraftEdit}[] = [];
  if (firstPart(draft) && parts.length < MOST_PAYMENTS - 1) {
    for (const account of others)
      rest.push({label: account.name, edit: old => restBy(old, account)});
    if (card && isFree(card.id))
      rest.push({label: label!, edit: old => restByCard(old, card)});
  }

  // A part that the card can no longer cover is put right by choosing the card again.
  const selected = parts.some(
    ({id, amount}) =>
      id === card?.id &&
      (documentTypes[draft.type].bills !== 1 || dec(amount).lte(card.balance)),
  );
  const due = offersChange(draft, accounts) && leftToPay(draft);

  return {
    notes: due && !isZero(due) ? likelyNotes(due, currency) : [],
    card: card && {
      label: label!,
      selected,
      edit: (old: Draft) =>
        selected ? withoutPart(old, card.id) : byCard(old, card),
    },
    cardNote,
    /** The ways to pay what a typed figure leaves. */
    rest,
    canSplit: others.length > 0,
  };
}
