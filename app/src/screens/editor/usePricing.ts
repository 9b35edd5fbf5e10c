import type {Draft} from '@stockslip/core/drafts/draft';
import {reprice, type Pricing} from '@stockslip/core/drafts/prices';
import {useEffect, useMemo, useRef} from 'react';
import type {DraftEdit} from '../../features/drafts/draftActions';
import {readPricing, usesLastPrices} from '../../features/drafts/pricing';
import {useAttempt} from '../../hooks/useAttempt';
import {useStableHandler} from '../../hooks/useStableHandler';
import type {Catalogue} from '../../sync/catalogue';
import {useCatalogue} from '../../sync/useCatalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import {useCopyIsWhole} from '../../sync/useSync';
import type {CatalogueTable} from '../../sync/writes';
import {useEditor} from './editorContext';

const PRICES: CatalogueTable[] = ['lastPrices', 'repricings'];

const NONE = [] as const;
const readNothing = async () => undefined;

/** Gives the function that finds a product's last prices for the open draft. It gives undefined while they are being read. */
export function useLastPrices(productIds: readonly string[]) {
  const {draft, type, config} = useEditor();
  const partnerId = draft.partner?.id;
  const wanted = usesLastPrices({source: config.priceSource, type, partnerId});
  const ids = wanted ? productIds.join() : '';
  const read = useMemo(
    () =>
      ids
        ? (catalogue: Catalogue) =>
            catalogue.lastPrices({type, partnerId, productIds: ids.split(',')})
        : readNothing,
    [type, partnerId, ids],
  );
  const {data} = useLiveRead<Pricing['lastPrices']>(PRICES, read);
  return (productId: string) => (wanted ? data?.[productId] : NONE);
}

/**
 * Prices the lines again when the partner changes, or a long pull has brought
 * the last prices. Those of a reopened draft may have been quoted, so they stay with its partner.
 */
export function useRepricing(
  {type, partner, lines}: Draft,
  source: Pricing['source'],
  edit: (change: DraftEdit) => void,
) {
  const catalogue = useCatalogue();
  const attempt = useAttempt();
  const whole = useCopyIsWhole();
  const partnerId = partner?.id;
  const priced = useRef({partnerId, whole, quoted: lines.length > 0});

  const priceAgain = useStableHandler(() =>
    attempt(async () => {
      const productIds = lines.map(line => line.productId);
      const wanted = {source, type, partnerId, productIds};
      const {lastPrices} = await readPricing(catalogue, wanted);
      edit(draft =>
        draft.partner?.id === partnerId && draft.sendState === 'unsent'
          ? reprice(draft, lastPrices)
          : draft,
      );
    }),
  );

  useEffect(() => {
    const before = priced.current;
    const samePartner = before.partnerId === partnerId;
    const quoted = before.quoted && samePartner;
    priced.current = {partnerId, whole, quoted};
    if (!samePartner || (whole && !before.whole && !quoted)) void priceAgain();
  }, [partnerId, whole, priceAgain]);
}
