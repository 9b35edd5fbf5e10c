import {groupBy} from '../collections/groups';

/** Each product's lines together, in their order, by the product's id. */
export const byProduct = <Line extends {productId?: string | null}>(
  lines: readonly Line[],
) => groupBy(lines, (line): Line['productId'] => line.productId);
