import {documentTypes} from '../documents/types';
import {dec} from '../numbers/decimal';
import {shelfPriceField, type Weighed} from '../scales/labels';
import type {Draft, GoodsLine} from './draft';
import {usualRate} from './lineRates';
import {addLine, changeLine, lineOf, type Addition} from './lines';
import {listPriceOn} from './priceKinds';
import {NOT_OFFERED, type Pricing} from './prices';

/**
 * Adds what a scale's label holds. A customer pays what a price label says, so it takes
 * a line of its own, which no other price replaces. Anywhere else only the weight counts.
 */
export function addWeighed(
  draft: Draft,
  addition: Addition,
  {qty, price}: Weighed,
  pricing: Pricing,
): Draft {
  const withNewLine = (figures: Partial<GoodsLine>) =>
    addLine(draft, addition, pricing, figures);
  if (price && documentTypes[draft.type].side === 'receivable') {
    const {product, pack} = addition;
    const taxRate = usualRate(pricing.tax, product);
    const label = {product, field: shelfPriceField(product, pack), price};
    return withNewLine({
      qty,
      price: listPriceOn(draft, {taxRate}, label, pricing.tax),
      discount: draft.memberCard?.discount ?? '0',
      listPrice: null,
      last: null,
      ...NOT_OFFERED,
    });
  }

  const existing = lineOf(draft, addition.product.id, addition.pack.unit);
  if (!existing || draft.sourceTally) return withNewLine({qty});
  return changeLine(draft, existing.id, line => ({
    ...line,
    qty: dec(line.qty).plus(qty).toString(),
  }));
}
