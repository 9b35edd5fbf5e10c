import {refuseProblems} from '@stockslip/core/checks/refusal';
import type {UnnumberedDocument} from '@stockslip/core/documents/document';
import {isProductLine} from '@stockslip/core/documents/lines';
import {rateAmong} from '@stockslip/core/drafts/lineRates';
import {
  limitProblems,
  linesBelowLimit,
} from '@stockslip/core/prices/priceLimit';
import type {Caller} from '../auth/caller';
import {distinctIds} from '../books/lock';
import type {Transaction} from '../db/transaction';
import * as kinds from '../records/kinds';
import {readPricing} from './readPricing';

/** Refuses a sale that goes beyond its seller's limit. One that waited has already happened, so this only says whether it does. */
export async function checkPriceLimit(
  tx: Transaction,
  caller: Caller,
  document: UnnumberedDocument,
) {
  const {partnerId, taxIncluded, memberCardDiscount: cardDiscount} = document;
  const sold = document.lines.filter(isProductLine);
  const productIds = distinctIds(sold.map(line => line.productId));
  const [products, pricing] = await Promise.all([
    tx.run(kinds.products.find, [caller.companyId, productIds]),
    readPricing(tx, caller, {partnerId, productIds}),
  ]);
  const lines = sold.map(line => ({
    ...line,
    qty: line.qty ?? '0',
    price: line.price ?? '0',
    taxRate: rateAmong(pricing.tax?.rates, line.taxRateId),
  }));
  const lowest = linesBelowLimit(
    {taxIncluded, cardDiscount, lines},
    new Map(products.map(product => [product.id, product])),
    () => pricing,
  );
  if (!document.waitedSince) refuseProblems(limitProblems(lowest));
  return lowest.size > 0;
}
