import {batchText} from '../batches/batch';
import {invalid, Refusal} from '../checks/refusal';
import type {LineInput} from '../documents/input';
import type {DocumentLine} from '../documents/lines';
import {dec, fits} from '../numbers/decimal';
import type {Holding} from './entries';
import type {Shortage} from './replay';

export type DescribeProduct = (productId: string) => {
  name: string;
  unit: string;
};

export const describeFrom =
  (products: {
    get(id: string): {name: string; unit: string} | undefined;
  }): DescribeProduct =>
  productId => {
    const {name = '', unit = ''} = products.get(productId) ?? {};
    return {name, unit};
  };

/** The words and the details of a refusal that names every offending product. */
export function aboutProducts<
  Offender extends {productId: string; name: string},
>(products: Offender[], facts: (product: Offender) => string) {
  const list = products
    .map(product => `${product.name} (${facts(product)})`)
    .join(', ');
  const productIds = [...new Set(products.map(product => product.productId))];
  return {list, details: {productIds, products}};
}

export function refuseShortage(
  shortages: readonly Shortage[],
  describe: DescribeProduct,
) {
  const products = shortages.map(shortage => ({
    ...shortage,
    ...describe(shortage.productId),
  }));
  if (products.length === 0) return;
  const {list, details} = aboutProducts(
    products,
    ({available, batch}) =>
      `${dec(available).toFixed()} available${batch ? ` in batch ${batchText(batch)}` : ''}`,
  );
  throw new Refusal('insufficient_stock', `Not enough stock: ${list}`, details);
}

/** Refuses a count whose counter was shown another quantity than the books hold at its place in time. */
export function refuseChangedBook(
  shown: readonly LineInput[],
  booked: readonly DocumentLine[],
  describe: DescribeProduct,
) {
  const books = new Map(
    booked
      .filter(line => line.bookQty)
      .map(line => [line.productId, line.bookQty]),
  );
  const moved = new Map<string, string>();
  for (const {productId, bookQty} of shown) {
    if (!productId || !bookQty) continue;
    const held = books.get(productId);
    if (held && !dec(held).eq(bookQty)) moved.set(productId, held);
  }
  if (moved.size === 0) return;
  const products = [...moved].map(([productId, bookQty]) => ({
    productId,
    ...describe(productId),
    bookQty,
  }));
  const {list, details} = aboutProducts(
    products,
    ({bookQty}) => `the books hold ${dec(bookQty).toFixed()}`,
  );
  throw new Refusal(
    'book_changed',
    `Stock has moved since it was counted: ${list}`,
    details,
  );
}

/** Only quantities are checked for size. Refusing a stock value would reveal costs to roles that may not see them. */
export function refuseOverflow(
  holdings: readonly Holding[],
  lines: readonly {productId?: string | null}[],
) {
  const overflowing = holdings.find(({qty}) => !fits(qty, 'qty'));
  if (!overflowing) return;
  const index = lines.findIndex(
    line => line.productId === overflowing.productId,
  );
  throw invalid({[`lines.${index}.qty`]: 'too_large'});
}
