import {invalid, Refusal} from '../api/errors';
import type {DocumentInput} from '../documents/input';
import {dec, fits, fixed, ZERO} from '../numbers/decimal';
import type {Holding} from './entries';
import {placeOf} from './replay';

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

function quantities(holdings: readonly Holding[]) {
  const held = new Map(
    holdings.map(holding => [placeOf(holding), holding.qty]),
  );
  return (place: Pick<Holding, 'productId' | 'warehouseId'>) =>
    fixed(held.get(placeOf(place)) ?? ZERO, 'qty');
}

/** Refuses a change that lowers a quantity to below zero. Stock may always come in. */
export function refuseShortage(
  before: readonly Holding[],
  after: readonly Holding[],
  describe: DescribeProduct,
) {
  const heldBefore = quantities(before);
  const products = after
    .filter(
      holding =>
        dec(holding.qty).lt(ZERO) && dec(holding.qty).lt(heldBefore(holding)),
    )
    .map(({productId, warehouseId}) => ({
      productId,
      ...describe(productId),
      warehouseId,
      available: heldBefore({productId, warehouseId}),
    }));
  if (products.length === 0) return;
  const {list, details} = aboutProducts(
    products,
    ({available}) => `${dec(available).toFixed()} available`,
  );
  throw new Refusal('insufficient_stock', `Not enough stock: ${list}`, details);
}

/** Refuses a count whose counter was shown a quantity that has moved since. */
export function refuseChangedBook(
  {warehouseId, lines}: DocumentInput,
  holdings: readonly Holding[],
  describe: DescribeProduct,
) {
  const heldNow = quantities(holdings);
  const moved = new Map<string, string>();
  for (const {productId, bookQty} of lines) {
    if (!productId || !warehouseId || !bookQty) continue;
    const held = heldNow({productId, warehouseId});
    if (!dec(held).eq(bookQty)) moved.set(productId, held);
  }
  if (moved.size === 0) return;
  const products = [...moved].map(([productId, bookQty]) => ({
    productId,
    ...describe(productId),
    bookQty,
  }));
  const {list, details} = aboutProducts(
    products,
    ({bookQty}) => `now ${dec(bookQty).toFixed()}`,
  );
  throw new Refusal(
    'book_changed',
    `Stock has moved since it was counted: ${list}`,
    details,
  );
}

/** Only a quantity can be too large. Refusing a value would give its cost away. */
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
