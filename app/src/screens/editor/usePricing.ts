import type {LastPrice} from '@stockslip/core/api/documents';
import type {Draft} from '@stockslip/core/drafts/draft';
import {
  indexLastPrices,
  isPriced,
  reprice,
  type LastPrices,
  type Pricing,
} from '@stockslip/core/drafts/prices';
import {useEffect, useMemo, useRef, useState} from 'react';
import type {DraftEdit} from '../../features/drafts/draftActions';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';

/** Where new lines take their price from. A partner's last prices are kept on the phone for use offline. */
export function usePricing(
  {type, partner, lines}: Draft,
  source: Pricing['source'],
  edit: (change: DraftEdit) => void,
): Pricing {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const [known, setKnown] = useState<{partnerId: string; prices: LastPrices}>();
  const partnerId =
    source === 'last' && isPriced(type) ? partner?.id : undefined;

  // Prices on a reopened draft may have been quoted, so they stay until its partner changes.
  const quotedTo = useRef(lines.length > 0 ? partner?.id : undefined);

  useEffect(() => {
    if (quotedTo.current !== partnerId) quotedTo.current = undefined;
    if (!partnerId) return;
    const memo = `last prices ${type} ${partnerId}`;
    let wanted = true;

    const take = (items?: LastPrice[] | null) => {
      if (!wanted || !items) return;
      const prices = indexLastPrices(items);
      setKnown({partnerId, prices});
      if (quotedTo.current) return;
      edit(draft =>
        draft.sendState === 'unsent' ? reprice(draft, prices) : draft,
      );
    };

    const load = async () => {
      take(await catalogue.recall<LastPrice[]>(memo));
      const {items} = await dispatch(
        request('listLastPrices', {params: {id: partnerId}, query: {type}}),
      );
      take(items);
      await catalogue.remember(memo, items);
    };
    // Without an answer the kept prices serve, or else the list's.
    load().catch(() => undefined);

    return () => {
      wanted = false;
    };
  }, [dispatch, catalogue, edit, type, partnerId]);

  const lastPrices = known?.partnerId === partnerId ? known?.prices : undefined;
  return useMemo(() => ({source, lastPrices}), [source, lastPrices]);
}
