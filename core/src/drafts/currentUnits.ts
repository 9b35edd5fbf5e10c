import {dec} from '../numbers/decimal';
import {findUnit} from '../records/packs';
import type {Product} from '../records/schemas';
import type {Draft} from './draft';
import {orderedUnits} from './inspection';
import {brokenPack} from './splitLines';

/** A line in a pack that has since changed or gone becomes the same goods loose, at the same rate. */
export const inCurrentUnits = (
  draft: Draft,
  products: ReadonlyMap<string, Product>,
): Draft => ({
  ...draft,
  lines: draft.lines.map(line => {
    const product = products.get(line.productId);
    if (!product) return line;
    const pack = findUnit(product, line.unit);
    return pack && dec(pack.factor).eq(line.factor)
      ? line
      : brokenPack(line, orderedUnits(line));
  }),
});
