import type {TaxSetup} from '../drafts/lineRates';
import type {EntryConfig} from '../records/entryConfig';
import type {LastPrices} from './lastPrices';
import type {PriceList} from './priceLists';
import type {SpecialPrices} from './specialPrices';

/** What it takes to price some products for one partner, or for a walk-in. */
export interface Pricing {
  source: EntryConfig['priceSource'];
  partnerId?: string | null;
  /** The customer's list. */
  priceList?: PriceList | null;
  /** At least the customer's, their list's, Retail's and Wholesale's. Any others are ignored. */
  specialPrices?: SpecialPrices;
  lastPrices?: LastPrices;
  /** The share by which this seller may go below the agreed or list price. Null or absent where there is no limit. */
  priceLimit?: string | null;
  /** Absent where the company has no tax rates. */
  tax?: TaxSetup;
}
