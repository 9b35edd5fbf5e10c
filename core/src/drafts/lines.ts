import type {BatchName} from '../batches/batch';
import type {ScannedBatch} from '../batches/gs1';
import {sumByProduct} from '../documents/byProduct';
import {MOST_LINES} from '../documents/input';
import {atRateOf} from '../documents/rates';
import {documentTypes, type DocumentType} from '../documents/types';
import {dec, isZero, ONE, ZERO} from '../numbers/decimal';
import {basePack, findUnit, unitsOf} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import {withLines} from './breaks';
import {lineCount, type Draft, type GoodsLine, type MoneyLine} from './draft';
import {orderedUnits} from './inspection';
import {isOfBatch, receives, withBatch} from './lineBatches';
import {NO_RATE, usualRate} from './lineRates';
import {setTaxIncluded} from './priceKinds';
import {
  isPriced,
  withSuggestedPrice,
  type PricedFor,
  type Pricing,
} from './prices';
import {addAsSold} from './returns';

export const lineBarcodes = (product: Product): GoodsLine['barcodes'] =>
  unitsOf(product).flatMap(({barcode, factor}) =>
    barcode ? {barcode, factor} : [],
  );

export interface LineSeed {
  product: Product;
  /** Left out, it is the product's own. */
  unit?: string | null;
  qty?: string;
  batch?: Partial<BatchName>;
}

const packOf = (product: Product, unit?: string | null) =>
  findUnit(product, unit) ?? basePack(product);

export function productLine({
  id,
  product,
  unit,
  qty = '1',
  batch,
  price = '0',
}: LineSeed & {id: string; price?: string}): GoodsLine {
  const pack = packOf(product, unit);
  const line: GoodsLine = {
    id,
    productId: product.id,
    code: product.code,
    name: product.name,
    spec: product.spec,
    service: product.service,
    unit: pack.unit,
    baseUnit: product.unit,
    factor: pack.factor,
    barcodes: lineBarcodes(product),
    qty,
    price,
    priceFactor: null,
    priceTyped: false,
    listPrice: null,
    listedAs: null,
    last: null,
    discount: '0',
    discountedByHand: false,
    bookQty: null,
    sourceLine: null,
    ...NO_RATE,
  };
  return product.dated ? withBatch({...line, dated: true}, batch) : line;
}

/** A line at its usual tax rate, and at the price that the entry settings suggest. */
export const seededLine = (
  draft: PricedFor,
  seed: LineSeed & {id: string},
  pricing: Pricing,
) =>
  withSuggestedPrice(
    draft,
    {
      ...productLine(seed),
      ...(isPriced(draft.type) && {
        taxRate: usualRate(pricing.tax, seed.product),
        followsRate: true,
      }),
    },
    {product: seed.product, pack: packOf(seed.product, seed.unit)},
    pricing,
  );

const linesIn = (draft: Draft, productId: string, unit: string) =>
  draft.lines.filter(
    line => line.productId === productId && line.unit === unit,
  );

/** The line that more of those goods join. With no batch given, those being received are of the latest one. */
export function lineOf(
  draft: Draft,
  productId: string,
  unit: string,
  batch?: ScannedBatch,
) {
  const alike = linesIn(draft, productId, unit);
  if (batch) return alike.find(line => isOfBatch(line, batch));
  const latest = receives(draft) ? alike.at(-1) : undefined;
  return alike.find(line => !line.expiresOn) ?? latest;
}

export const isFull = (draft: Draft) => lineCount(draft) >= MOST_LINES;

export interface Addition {
  /** The id of the line, if one has to be made. */
  lineId: string;
  product: Product;
  pack: Pack;
  /** What the draft's warehouse holds, if that is known. A count remembers it. */
  onHand?: string;
  batch?: ScannedBatch;
}

/** One more of that product in that unit: on its line if it has one, or else on a new one. */
export function addProduct(
  draft: Draft,
  addition: Addition,
  pricing: Pricing,
): Draft {
  const {product, pack, batch} = addition;
  if (draft.sourceTally) return addLine(draft, addition, pricing);
  const existing = lineOf(draft, product.id, pack.unit, batch);
  if (existing) return stepLine(draft, existing.id, 1);

  const other =
    lineOf(draft, product.id, pack.unit) ??
    linesIn(draft, product.id, pack.unit)[0];
  if (!other) return addLine(draft, addition, pricing);
  // Goods that were entered by hand or from an order are scanned for their date, and not to add one.
  if (!other.expiresOn && (receives(draft) || isZero(other.qty)))
    return changeLine(draft, other.id, line => ({
      ...withBatch(line, batch),
      qty: isZero(line.qty) ? '1' : line.qty,
    }));

  // Another batch of the same goods is on the same terms.
  if (isFull(draft)) return draft;
  const line = {...withBatch(other, batch), id: addition.lineId, qty: '1'};
  return withLines(draft, [...draft.lines, line]);
}

/** A new line of one, at the suggested price, except as `given`. */
export function addLine(
  draft: Draft,
  {lineId, product, pack, onHand, batch}: Addition,
  pricing: Pricing,
  given?: Partial<GoodsLine>,
): Draft {
  if (isFull(draft)) return draft;

  const sibling = draft.lines.find(line => line.productId === product.id);
  const seed = {id: lineId, product, unit: pack.unit, qty: given?.qty, batch};
  const line: GoodsLine = {
    ...seededLine(draft, seed, pricing),
    bookQty: isCount(draft.type) ? (sibling?.bookQty ?? onHand ?? null) : null,
    ...given,
  };
  return draft.sourceTally
    ? addAsSold(draft, draft.sourceTally, line)
    : withLines(draft, [...draft.lines, line]);
}

export const changeLine = (
  draft: Draft,
  id: string,
  change: (line: GoodsLine) => GoodsLine,
): Draft =>
  withLines(
    draft,
    draft.lines.map(line => (line.id === id ? change(line) : line)),
  );

export type LineFigures = Pick<GoodsLine, 'qty' | 'price' | 'discount'>;

/**
 * A price or discount that was typed over no longer follows the partner or the
 * card. Nor does a last price's discount, once a price was typed beside it.
 */
export function withFigures(line: GoodsLine, figures: LineFigures): GoodsLine {
  const discountedByHand =
    line.discountedByHand || !dec(figures.discount).eq(line.discount);
  if (dec(figures.price).eq(line.price))
    return {...line, ...figures, discountedByHand};
  const lastDiscount = dec(line.last?.discount ?? ZERO);
  return {
    ...line,
    ...figures,
    priceTyped: true,
    listPrice: null,
    last: null,
    discountedByHand:
      discountedByHand ||
      (lastDiscount.gt(ZERO) && lastDiscount.eq(line.discount)),
  };
}

/** The line in another of its product's units. A price set by hand keeps its rate. */
export function withUnit(
  draft: PricedFor,
  line: GoodsLine,
  goods: Pick<Addition, 'product' | 'pack'>,
  pricing: Pricing,
): GoodsLine {
  const {unit, factor} = goods.pack;
  return line.listPrice === null
    ? {...line, unit, factor, ...atRateOf(line, factor)}
    : withSuggestedPrice(draft, {...line, unit, factor}, goods, pricing);
}

export const isCount = (type: DocumentType) =>
  documentTypes[type].line === 'counted';

/** A count of 0 is valid; any other line needs some quantity. */
export const canStepDown = (type: DocumentType, {qty}: GoodsLine) =>
  isCount(type) ? ONE.lte(qty) : ONE.lt(qty);

export const stepLine = (draft: Draft, id: string, step: 1 | -1) =>
  changeLine(draft, id, line =>
    step === 1 || canStepDown(draft.type, line)
      ? {...line, qty: dec(line.qty).plus(String(step)).toString()}
      : line,
  );

/** Replaces the line with that id, or adds it. */
export function putMoneyLine(draft: Draft, line: MoneyLine): Draft {
  const known = draft.moneyLines.some(({id}) => id === line.id);
  return {
    ...draft,
    moneyLines: known
      ? draft.moneyLines.map(old => (old.id === line.id ? line : old))
      : [...draft.moneyLines, line],
  };
}

export const removeLine = (draft: Draft, id: string): Draft => ({
  ...withLines(
    draft,
    draft.lines.filter(line => line.id !== id),
  ),
  moneyLines: draft.moneyLines.filter(line => line.id !== id),
});

function putBack<Line extends {id: string}>(
  now: Line[],
  before: Line[],
  id: string,
) {
  const index = before.findIndex(line => line.id === id);
  const removed = before[index];
  if (!removed || now.some(line => line.id === id)) return now;
  return [...now.slice(0, index), removed, ...now.slice(index)];
}

/** Undoes `removeLine`, and keeps whatever else was changed since. */
export const restoreLine = (
  draft: Draft,
  before: Draft,
  id: string,
): Draft => ({
  ...withLines(
    draft,
    putBack(draft.lines, setTaxIncluded(before, draft.taxIncluded).lines, id),
  ),
  moneyLines: putBack(draft.moneyLines, before.moneyLines, id),
});

/** Each product's quantity over all its lines, in its own unit. */
export const unitsByProduct = (lines: readonly GoodsLine[]) =>
  sumByProduct(lines, orderedUnits);
