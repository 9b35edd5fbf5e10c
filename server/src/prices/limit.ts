import {refuseProblems} from '@stockslip/core/checks/refusal';
import type {UnnumberedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import type {DocumentLine} from '@stockslip/core/documents/lines';
import {rateAmong} from '@stockslip/core/drafts/lineRates';
import {orderedAt} from '@stockslip/core/orders/delivery';
import type {OrderLine, OrderRecord} from '@stockslip/core/orders/order';
import {
  limitProblems,
  linesBelowLimit,
} from '@stockslip/core/prices/priceLimit';
import type {Caller} from '../auth/caller';
import {distinctIds} from '../books/lock';
import type {Transaction} from '../db/transaction';
import * as kinds from '../records/kinds';
import {readPricing} from './readPricing';

type Sale = Pick<UnnumberedDocument, 'partnerId' | 'taxIncluded'> &
  Partial<Pick<UnnumberedDocument, 'memberCardDiscount'>> & {
    lines: readonly (DocumentLine | OrderLine)[];
  };

/**
 * Refuses a sale or order that goes beyond its seller's limit, but for the prices that `agreed` has already.
 * One that waited has already happened, so of that this only says whether it does.
 */
export async function checkPriceLimit(
  tx: Transaction,
  caller: Caller,
  document: Sale,
  agreed?: OrderRecord,
  {waitedSeconds}: Pick<DocumentInput, 'waitedSeconds'> = {},
) {
  const {partnerId, taxIncluded, memberCardDiscount: cardDiscount} = document;
  const sold = document.lines.filter(line => line.price !== null);
  const productIds = distinctIds(sold.map(line => line.productId));
  const [products, pricing] = await Promise.all([
    tx.run(kinds.products.find, [caller.companyId, productIds]),
    readPricing(tx, caller, {partnerId, productIds}),
  ]);
  const agreedLine = agreed && orderedAt(agreed, document);
  const lines = sold.map(line => ({
    ...line,
    ordered: agreedLine?.(line),
    taxRate: rateAmong(pricing.tax?.rates, line.taxRateId),
  }));
  const sale = {taxIncluded, cardDiscount, lines};
  const byId = new Map(products.map(product => [product.id, product]));
  const lowest = linesBelowLimit(sale, byId, () => pricing);
  if (!waitedSeconds) refuseProblems(limitProblems(lowest));
  return lowest.size > 0;
}
