import type {Pricing} from '../prices/pricing';
import {saleIncludesTax} from '../prices/salePrice';
import {unitOfLine} from '../records/packs';
import {amended, eachAmended} from './amended';
import {withLines} from './breaks';
import type {Draft} from './draft';
import {setTaxIncluded} from './priceKinds';
import {isSelling, reprice, withSuggestedPrice} from './prices';
import {withUsualRates, type RatedRecords} from './usualRates';

/** Prices include tax as the customer's list does. With no list they go back to the usual, unless the user chose. */
export function withTaxOfList(draft: Draft, pricing: Pricing): Draft {
  const {tax, priceList} = pricing;
  if (!tax || draft.source || draft.replaces) return draft;
  if (!priceList && !draft.taxByList) return draft;
  return amended(setTaxIncluded(draft, saleIncludesTax(pricing, tax.company)), {
    taxByList: priceList ? true : undefined,
  });
}

/** Gives the lines the tax rates and the prices that go with the draft's partner. */
export function pricedForPartner(draft: Draft, records: RatedRecords): Draft {
  const {products, pricing} = records;
  const rated = withUsualRates(draft, records);
  if (!isSelling(draft.type)) return reprice(rated, pricing.lastPrices);
  const sale = withTaxOfList(rated, pricing);
  return withLines(
    sale,
    eachAmended(sale.lines, line => {
      const product = products.get(line.productId);
      const pack = product && unitOfLine(product, line);
      return line.listPrice !== null && pack
        ? withSuggestedPrice(sale, line, {product, pack}, pricing)
        : line;
    }),
  );
}
