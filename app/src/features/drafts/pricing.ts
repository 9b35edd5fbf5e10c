import type {PriceKinds, TaxSetup} from '@stockslip/core/drafts/lineRates';
import {isPriced, type Pricing} from '@stockslip/core/drafts/prices';
import {isBuying} from '@stockslip/core/prices/lastPrices';
import type {Catalogue} from '../../sync/catalogue';
import type {PricesWanted} from '../../sync/lastPrices';

interface PricingWanted extends PricesWanted {
  source: Pricing['source'];
  company: PriceKinds;
}

/** A walk-in customer has no last prices, so a cash sale reads nothing. */
export const usesLastPrices = ({
  source,
  type,
  partnerId,
}: Pick<PricingWanted, 'source' | 'type' | 'partnerId'>) =>
  source === 'last' && isPriced(type) && (isBuying(type) || Boolean(partnerId));

async function readTaxSetup(
  catalogue: Catalogue,
  {company, partnerId}: PricingWanted,
): Promise<TaxSetup | undefined> {
  const rates = catalogue.lists().taxRates;
  if (rates.length === 0) return undefined;
  const partner = partnerId ? await catalogue.partner(partnerId) : null;
  return {company, rates, partner};
}

/** What pricing those products takes. It is read from the phone's copy alone, so it is the same with no signal. */
export async function readPricing(
  catalogue: Catalogue,
  wanted: PricingWanted,
): Promise<Pricing> {
  const [lastPrices, tax] = await Promise.all([
    usesLastPrices(wanted) ? catalogue.lastPrices(wanted) : undefined,
    readTaxSetup(catalogue, wanted),
  ]);
  return {source: wanted.source, lastPrices, tax};
}
