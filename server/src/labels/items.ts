import type {ProductUnit} from '@stockslip/core/api/labels';
import {invalid, Refusal} from '@stockslip/core/checks/refusal';
import {findUnit} from '@stockslip/core/records/packs';
import type {WholeProduct} from '@stockslip/core/records/products';

export const productIdsOf = (items: readonly ProductUnit[]) => [
  ...new Set(items.map(({productId}) => productId)),
];

/** Each item with the product and the unit that it names, or else a refusal. */
export function withProducts<Item extends ProductUnit>(
  items: readonly Item[],
  products: readonly WholeProduct[],
) {
  const byId = new Map(products.map(product => [product.id, product]));
  return items.map((item, index) => {
    const product = byId.get(item.productId);
    if (!product)
      throw new Refusal('not_found', 'No such product.', {
        fields: {[`items.${index}.productId`]: 'not_found'},
      });
    const pack = findUnit(product, item.unit);
    if (!pack) throw invalid({[`items.${index}.unit`]: 'invalid'});
    return {...item, product, pack};
  });
}
