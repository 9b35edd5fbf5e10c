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

/** Reads the prices of a sale's products, and gives what finds those of some lines that are beyond its seller's limit. */
async function readLimit(
  tx: Transaction,
  caller: Caller,
  {partnerId, lines}: Sale,
) {
  const productIds = distinctIds(lines.map(line => line.productId));
  const [products, pricing] = await Promise.all([
    tx.run(kinds.products.find, [caller.companyId, productIds]),
    readPricing(tx, caller, {partnerId, productIds}),
  ]);
  const byId = new Map(products.map(product => [product.id, product]));

  return (sale: Sale, agreed?: OrderRecord) => {
    const {taxIncluded, memberCardDiscount: cardDiscount} = sale;
    const agreedLine = agreed && orderedAt(agreed, sale);
    const lines = sale.lines
      .filter(line => line.price !== null)
      .map(line => ({
        ...line,
        ordered: agreedLine?.(line),
        taxRate: rateAmong(pricing.tax?.rates, line.taxRateId),
      }));
    return linesBelowLimit(
      {taxIncluded, cardDiscount, lines},
      byId,
      () => pricing,
    );
  };
}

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
  const lowest = (await readLimit(tx, caller, document))(document, agreed);
  if (!waitedSeconds) refuseProblems(limitProblems(lowest));
  return lowest.size > 0;
}

/**
 * Whether an order, cut down to `rest`, has a price that only its former quantity kept within the limit.
 * One that was beyond the limit already was agreed by someone who has none.
 */
export async function fallsShortOfBreak(
  tx: Transaction,
  caller: Caller,
  order: OrderRecord,
  rest: Pick<OrderRecord, 'taxIncluded' | 'lines'>,
) {
  const belowLimit = await readLimit(tx, caller, order);
  const productsBelow = ({taxIncluded, lines}: typeof rest) =>
    [...belowLimit({...order, taxIncluded, lines}).keys()].map(
      at => lines[at]!.productId,
    );
  const already = new Set(productsBelow(order));
  return productsBelow(rest).some(productId => !already.has(productId));
}
