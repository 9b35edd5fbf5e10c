import type {Draft} from '@stockslip/core/drafts/draft';
import type {Pricing} from '@stockslip/core/drafts/prices';
import {useEffect, useMemo, useRef} from 'react';
import {followRates, priceForPartner} from '../../features/drafts/repricing';
import {useAttempt} from '../../hooks/useAttempt';
import {useSession} from '../../hooks/useSession';
import {useStableHandler} from '../../hooks/useStableHandler';
import {useAppDispatch} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {useLists} from '../../sync/useLists';
import {usePartner} from '../../sync/useRecords';
import {useCopyIsWhole} from '../../sync/useSync';
import type {CatalogueTable} from '../../sync/writes';
import {useEditor} from './editorContext';

const RATED: CatalogueTable[] = ['products', 'categories', 'taxRates'];

function usePartnerRateId(partner: Draft['partner']) {
  const taxed = useLists().taxRates.length > 0;
  return usePartner(taxed ? partner?.id : null).data?.taxRateId ?? null;
}

/** What the open draft's lines take their tax from. Undefined where the company has no rates. */
export function useTaxSetup(): Pricing['tax'] {
  const {company} = useSession();
  const {taxRates: rates} = useLists();
  const taxRateId = usePartnerRateId(useEditor().draft.partner);
  return useMemo(
    () =>
      rates.length > 0 ? {company, rates, partner: {taxRateId}} : undefined,
    [company, rates, taxRateId],
  );
}

export function useFollowRates(draftId: string) {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const attempt = useAttempt();
  return useStableHandler(
    () => void attempt(() => dispatch(followRates(draftId, catalogue))),
  );
}

/** Gives the lines their rates again on opening, and when a record that names one changes. */
export function useUsualRates({id, partner}: Draft) {
  const catalogue = useCatalogue();
  const taxed = useLists().taxRates.length > 0;
  const partnerRateId = usePartnerRateId(partner);
  const follow = useFollowRates(id);

  useEffect(() => {
    if (!taxed) return undefined;
    follow();
    return catalogue.watch(RATED, follow);
  }, [taxed, partnerRateId, catalogue, follow]);
}

/**
 * Prices the lines again when the partner changes, or a long pull has brought
 * their prices. Those of a reopened draft may have been quoted, so they stay with its partner.
 */
export function useRepricing({id, partner, lines}: Draft) {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const attempt = useAttempt();
  const whole = useCopyIsWhole();
  const partnerId = partner?.id;
  const priced = useRef({partnerId, whole, quoted: lines.length > 0});

  const priceAgain = useStableHandler(() =>
    attempt(() => dispatch(priceForPartner(id, catalogue))),
  );

  useEffect(() => {
    const before = priced.current;
    const samePartner = before.partnerId === partnerId;
    const quoted = before.quoted && samePartner;
    priced.current = {partnerId, whole, quoted};
    if (!samePartner || (whole && !before.whole && !quoted)) void priceAgain();
  }, [partnerId, whole, priceAgain]);
}
