import type {DocumentInput} from '../documents/input';
import type {Pack} from '../records/schemas';
import {factorOf, type RecordLookup} from './references';

/** A size that a pack had before it was changed or removed. */
export type FormerPack = Pick<Pack, 'unit' | 'factor'> & {productId: string};

/**
 * The products whose former packs a post may need. A document that waited, or a
 * correction, records goods that moved earlier, in the packs of that time.
 */
export function productsInFormerPacks(
  {waitedSeconds, replacesId, lines}: DocumentInput,
  {products}: RecordLookup,
) {
  if (!waitedSeconds && !replacesId) return [];
  return lines.flatMap(line => {
    const product = products.get(line.productId ?? '');
    return product && line.factor && !factorOf(product, line)
      ? [line.productId]
      : [];
  });
}

export function withFormerPacks(
  records: RecordLookup,
  former: readonly FormerPack[] = [],
): RecordLookup {
  if (former.length === 0) return records;
  function get(id: string) {
    const product = records.products.get(id);
    const had = former.filter(pack => pack.productId === id);
    return product && {...product, packs: [...product.packs, ...had]};
  }
  return {...records, products: {get}};
}
