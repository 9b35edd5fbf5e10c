import {unitOfLine} from '../records/packs';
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
    return !product || unitOfLine(product, line)
      ? line
      : brokenPack(line, orderedUnits(line));
  }),
});
