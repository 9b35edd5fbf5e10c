import type {ReturnableLine} from '../api/documents';
import {Refusal, type FieldProblems} from '../api/errors';
import type {Day} from '../dates/calendar';
import {baseQty} from '../documents/amounts';
import type {DocumentLine, PostedDocument} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import {documentTypes} from '../documents/types';
import {
  dec,
  fixed,
  max,
  min,
  ONE,
  PLACES,
  sum,
  ZERO,
  type Decimal,
} from '../numbers/decimal';
import type {StockEntry} from './entries';
import {aboutProducts, type DescribeProduct} from './stockChecks';

/** The document that a return is linked to. */
export interface Source {
  document: PostedDocument;
  entries: readonly StockEntry[];
  /** The linked returns that stand. */
  returns: readonly Pick<PostedDocument, 'number' | 'lines'>[];
}

const isPriced = (line: DocumentLine): line is DocumentLine & ReturnableLine =>
  line.price !== null;

/** A priced line in the product's own unit. */
interface Lot {
  line: ReturnableLine;
  qty: Decimal;
  netPrice: Decimal;
}

function lotsByProduct(lines: readonly DocumentLine[]) {
  const products = new Map<string, Lot[]>();
  for (const line of lines.filter(isPriced)) {
    const lots = products.get(line.productId) ?? [];
    lots.push({
      line,
      qty: baseQty(line.qty, line.factor),
      netPrice: dec(line.price)
        .times(ONE.minus(line.discount))
        .div(line.factor),
    });
    products.set(line.productId, lots);
  }
  return products;
}

/**
 * Takes each returned lot from the cheapest sold lots that cost at least as
 * much, so that a free item cannot come back at the price of a paid one.
 * Says whether everything found a place.
 */
function takeFrom(sold: Lot[], returned: readonly Lot[] = []) {
  const cheapestFirst = [...sold].sort((a, b) => a.netPrice.cmp(b.netPrice));
  return returned.every(({qty, netPrice}) => {
    let wanted = qty;
    for (const lot of cheapestFirst) {
      if (lot.qty.eq(ZERO) || lot.netPrice.lt(netPrice)) continue;
      const taken = min(wanted, lot.qty);
      lot.qty = lot.qty.minus(taken);
      wanted = wanted.minus(taken);
      if (wanted.eq(ZERO)) return true;
    }
    return false;
  });
}

function lotsLeft({document, returns}: Omit<Source, 'entries'>) {
  const sold = lotsByProduct(document.lines);
  const returned = lotsByProduct(returns.flatMap(({lines}) => lines));
  for (const [productId, lots] of sold) {
    takeFrom(lots, returned.get(productId));
    sold.set(
      productId,
      lots.filter(lot => lot.qty.gt(ZERO)),
    );
  }
  return sold;
}

const priceAtMost = (price: Decimal) => price.toFixed(PLACES.price, 0);

/** The lines of a return of everything that is left. A broken pack is offered in single units. */
export function returnableLines(
  source: Omit<Source, 'entries'>,
  describe: DescribeProduct,
): ReturnableLine[] {
  return [...lotsLeft(source).values()].flat().map(({line, qty}) => {
    const {productId, code, name, discount, unit, factor, price} = line;
    const packs = qty.div(factor);
    const measure =
      dec(factor).eq(ONE) || packs.eq(line.qty) || packs.eq(packs.round())
        ? {unit, factor, price, qty: fixed(packs, 'qty')}
        : {
            unit: describe(productId).unit,
            factor: fixed(ONE, 'qty'),
            price: priceAtMost(dec(price).div(factor)),
            qty: fixed(qty, 'qty'),
          };
    return {productId, code, name, discount, ...measure};
  });
}

export function refuseOverReturn(
  lines: readonly DocumentLine[],
  source: Source,
  describe: DescribeProduct,
) {
  const left = lotsLeft(source);
  const products = [...lotsByProduct(lines)].flatMap(
    ([productId, returned]) => {
      const lots = left.get(productId) ?? [];
      const returnable = fixed(
        sum(lots, lot => lot.qty),
        'qty',
      );
      const highestPrice = priceAtMost(
        lots.reduce((highest, lot) => max(highest, lot.netPrice), ZERO),
      );
      return takeFrom(lots, returned)
        ? []
        : [{productId, ...describe(productId), returnable, highestPrice}];
    },
  );
  if (products.length === 0) return;
  const {list, details} = aboutProducts(
    products,
    ({returnable, highestPrice}) =>
      `${dec(returnable).toFixed()} left, at up to ${highestPrice}`,
  );
  throw new Refusal(
    'over_return',
    `More than ${source.document.number} has left to return: ${list}`,
    details,
  );
}

/** A linked return takes its partner and member card from its source. */
export const withSourceDefaults = (
  input: DocumentInput,
  source?: Source,
): DocumentInput =>
  source && source.document.type === documentTypes[input.type].returns
    ? {
        ...input,
        partnerId: input.partnerId ?? source.document.partnerId,
        memberCardId: input.memberCardId ?? source.document.memberCardId,
      }
    : input;

export function sourceProblems(
  input: DocumentInput,
  date: Day,
  source?: Source,
): FieldProblems {
  if (!input.sourceId) return {};
  if (!source) return {sourceId: 'not_found'};
  const {document} = source;
  if (document.type !== documentTypes[input.type].returns)
    return {sourceId: 'wrong_kind'};
  if (document.status !== 'posted') return {sourceId: 'inactive'};
  if (input.partnerId !== document.partnerId)
    return {partnerId: 'differs_from_source'};
  if (input.memberCardId !== document.memberCardId)
    return {memberCardId: 'differs_from_source'};
  return date < document.date ? {date: 'before_source'} : {};
}
