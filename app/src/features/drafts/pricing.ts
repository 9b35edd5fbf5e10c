import type {PriceKinds} from '@stockslip/core/drafts/lineRates';
import {isPriced, isSelling, type Pricing} from '@stockslip/core/drafts/prices';
import {isBuying} from '@stockslip/core/prices/lastPrices';
import type {Catalogue} from '../../sync/catalogue';
import type {PricesWanted} from '../../sync/lastPrices';

interface PricingWanted extends PricesWanted {
  source: Pricing['source'];
  company: PriceKinds;
  priceLimit?: Pricing['priceLimit'];
}

/** A walk-in has none. A customer's are shown beside any other price, so a sale reads them whatever its source. */
const usesLastPrices = ({
  source,
  type,
  partnerId,
}: Pick<PricingWanted, 'source' | 'type' | 'partnerId'>) =>
  (source === 'last' || type === 'sale') &&
  isPriced(type) &&
  (isBuying(type) || Boolean(partnerId));

/** What pricing those products takes. It is read from the phone's copy alone, so it is the same with no signal. */
export async function readPricing(
  catalogue: Catalogue,
  wanted: PricingWanted,
): Promise<Pricing> {
  const {type, source, company, partnerId, priceLimit} = wanted;
  const {taxRates: rates, priceLists} = catalogue.lists();
  const selling = isSelling(type);
  const usesPartner = rates.length > 0 || (selling && priceLists.length > 0);
  const [partner, lastPrices, specialPrices] = await Promise.all([
    partnerId && usesPartner ? catalogue.partner(partnerId) : null,
    usesLastPrices(wanted) ? catalogue.lastPrices(wanted) : undefined,
    selling ? catalogue.specialPrices(wanted) : undefined,
  ]);
  return {
    source,
    partnerId,
    priceList: selling
      ? priceLists.find(({id}) => id === partner?.priceListId)
      : undefined,
    specialPrices,
    lastPrices,
    priceLimit,
    tax: rates.length > 0 ? {company, rates, partner} : undefined,
  };
}
