import {
  productsToBound,
  withinBought,
} from '@stockslip/core/drafts/boughtPrices';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {Bought} from '@stockslip/core/returns/unlinked';
import {useEffect, useMemo} from 'react';
import type {DraftEdit} from '../../features/drafts/draftActions';
import {useOnline} from '../../hooks/useOnline';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';

/** On a sales return with no link, asks what the customer paid for each product, and suggests no more. */
export function useBoughtPrices(
  draft: Draft,
  edit: (change: DraftEdit) => void,
) {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const partnerId = draft.partner?.id;
  const customer = useMemo(
    () => ({
      partnerId,
      asked: new Set<string>(),
      bought: new Map<string, Bought>(),
    }),
    [partnerId],
  );

  useEffect(() => {
    const productIds = productsToBound(draft);
    if (productIds.length === 0) return;
    // Once a Post has waited the money has been handed over, and only the user may change the figure.
    const lower = () =>
      edit(current =>
        current.partner?.id === customer.partnerId && !current.waitingSince
          ? withinBought(current, customer.bought)
          : current,
      );

    async function ask(productId: string) {
      customer.asked.add(productId);
      const query = {productId, partnerId: customer.partnerId};
      const {bought} = await dispatch(request('getBought', {query}));
      if (bought) customer.bought.set(productId, bought);
      lower();
    }

    lower();
    for (const id of productIds) {
      if (online && !customer.asked.has(id))
        ask(id).catch(() => customer.asked.delete(id));
    }
  }, [dispatch, edit, draft, customer, online]);
}
