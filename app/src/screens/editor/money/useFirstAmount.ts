import {documentTypes} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import {putMoneyLine} from '@stockslip/core/drafts/lines';
import {nextMoneyLine} from '@stockslip/core/drafts/settling';
import type {Partner} from '@stockslip/core/records/schemas';
import {useEffectEvent, useLayoutEffect, useState} from 'react';
import {refreshDraft} from '../../../features/drafts/draftActions';
import {newLineId} from '../../../features/drafts/newLineId';
import {useAppDispatch} from '../../../store/hooks';
import {purposeOf} from './purpose';

/** An expense needs nothing before its amount, and a transfer only its two accounts. */
function awaitsAmount(draft: Draft) {
  const {account, toAccount} = draft;
  if (purposeOf(draft) === 'transfer')
    return Boolean(account && toAccount && account.id !== toAccount.id);
  return documentTypes[draft.type].line === 'spent';
}

/**
 * Spares the tap for a document's first amount. A receipt or payment is filled in with its partner's
 * balance. For any other it gives, once, the `line` whose keypad is to open by itself.
 */
export function useFirstAmount(draft: Draft, partner?: Partner | null) {
  const dispatch = useAppDispatch();
  const [line, setLine] = useState(() =>
    draft.moneyLines.length === 0
      ? nextMoneyLine(draft, newLineId(), null)
      : undefined,
  );

  // A new copy of the same partner must not bring back a line that was removed.
  const fillIn = useEffectEvent(() =>
    dispatch(
      refreshDraft(draft.id, current => {
        if (current.moneyLines.length > 0) return current;
        const whole = nextMoneyLine(current, newLineId(), partner);
        return whole.filledIn ? putMoneyLine(current, whole) : current;
      }),
    ),
  );
  const partnerId = partner?.id === draft.partner?.id ? partner?.id : undefined;
  const namesBills = Boolean(draft.bills);
  useLayoutEffect(() => {
    if (partnerId && !namesBills) fillIn();
  }, [partnerId, namesBills]);

  return {
    line: awaitsAmount(draft) ? line : undefined,
    dismiss: () => setLine(undefined),
  };
}
