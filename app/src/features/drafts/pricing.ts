import {isPriced, type Pricing} from '@stockslip/core/drafts/prices';
import {isBuying} from '@stockslip/core/prices/lastPrices';
import type {Catalogue} from '../../sync/catalogue';
import type {PricesWanted} from '../../sync/lastPrices';

export interface PricingWanted extends PricesWanted {
  source: Pricing['source'];
}

/** A walk-in customer has no last prices, so a cash sale reads nothing. */
export const usesLastPrices = ({
  source,
  type,
  partnerId,
}: Omit<PricingWanted, 'productIds'>) =>
  source === 'last' && isPriced(type) && (isBuying(type) || Boolean(partnerId));

/** What pricing those products takes. It is read from the phone's copy alone, so it is the same with no signal. */
export const readPricing = async (
  catalogue: Catalogue,
  wanted: PricingWanted,
): Promise<Pricing> => ({
  source: wanted.source,
  lastPrices: usesLastPrices(wanted)
    ? await catalogue.lastPrices(wanted)
    : undefined,
});
