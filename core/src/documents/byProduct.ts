import {groupBy} from '../collections/groups';
import {sum, type Decimal} from '../numbers/decimal';

/** Each product's lines together, in their order, by the product's id. */
export const byProduct = <Line extends {productId?: string | null}>(
  lines: readonly Line[],
) => groupBy(lines, (line): Line['productId'] => line.productId);

/** Each product's sum of some figure of its lines. */
export const sumByProduct = <Line extends {productId: string}>(
  lines: readonly Line[],
  figure: (line: Line) => Decimal | string,
) =>
  new Map(
    [...groupBy(lines, line => line.productId)].map(([productId, own]) => [
      productId,
      sum(own, figure),
    ]),
  );
