import {batchKey} from '../batches/batch';
import {MOST_LINES} from '../documents/input';
import {withLines} from '../drafts/breaks';
import type {Draft, GoodsLine} from '../drafts/draft';
import {orderedUnits} from '../drafts/inspection';
import {receives, withBatch} from '../drafts/lineBatches';
import {isCount, seededLine} from '../drafts/lines';
import {withOwnFigures} from '../drafts/ownFigures';
import {isPriced, type Pricing} from '../drafts/prices';
import {addAsSold} from '../drafts/returns';
import {dec, sum} from '../numbers/decimal';
import {takesInactive} from '../records/inactive';
import type {Product} from '../records/schemas';
import {fold} from '../text/search';
import {goodsMatcher, unitCalled, type Goods} from './matching';
import type {PastedRow} from './rows';

export type RowFault =
  | NonNullable<PastedRow['fault']>
  | {cause: 'no_match' | 'several' | 'full' | 'not_a_date'}
  | {cause: 'inactive' | 'service' | 'not_returnable'; name: string}
  | {cause: 'unit'; name: string; unit: string};

/** What the rows are read against. */
interface Records {
  /** At least those that the rows may mean. */
  products: readonly Product[];
  pricing: Pricing;
  /** For a count, what its warehouse holds of each product. */
  onHand: ReadonlyMap<string, string>;
  newLineId(): string;
}

function goodsOf(
  {type}: Draft,
  row: PastedRow,
  [found, rival]: Goods[],
): Goods | RowFault {
  const {fault, nameOrUnit, written} = row;
  if (!found)
    return fault?.cause === 'lost_digits' ? fault : {cause: 'no_match'};
  if (rival) return {cause: 'several'};
  const {product} = found;
  const {name} = product;
  if (product.service && !isPriced(type)) return {cause: 'service', name};
  if (!product.active && !takesInactive(type)) return {cause: 'inactive', name};
  if (fault?.cause === 'figure' && (isPriced(type) || fault.field === 'qty'))
    return fault;

  const isName = nameOrUnit && fold(nameOrUnit).includes(fold(name));
  const unit = written.unit ?? (isName ? undefined : nameOrUnit);
  if (!unit) return found;
  const pack = unitCalled(product, unit);
  return pack ? {product, pack} : {cause: 'unit', name, unit};
}

/** Adds a line for each row that is clear, and gives back the others with their causes. */
export function addPasted(
  draft: Draft,
  rows: readonly PastedRow[],
  {products, pricing, onHand, newLineId}: Records,
) {
  const {type, sourceTally} = draft;
  const match = goodsMatcher(products);
  let lines = [...draft.lines];
  const keyOf = (line: GoodsLine) =>
    `${line.productId} ${line.unit} ${batchKey(line)}`;
  const places = new Map(lines.map((line, index) => [keyOf(line), index]));
  const books = new Map(lines.map(line => [line.productId, line.bookQty]));
  const counted = new Set<string>();

  /** The rows of one product add up, and replace what its line held. */
  function count(line: GoodsLine): RowFault | undefined {
    const key = keyOf(line);
    // A first batch takes the place of the line that stood for the whole product.
    const whole = keyOf(withBatch(line));
    const freed = counted.has(whole) ? undefined : places.get(whole);
    const place = places.get(key) ?? freed ?? lines.length;
    if (place === freed) places.delete(whole);
    if (place === MOST_LINES) return {cause: 'full'};
    const {productId} = line;
    const bookQty = books.get(productId) ?? onHand.get(productId) ?? null;
    const old = lines[place] ?? {...line, bookQty};
    const qty = dec(line.qty).plus(counted.has(key) ? old.qty : '0');
    lines[place] = {...withBatch(old, line), qty: qty.toString()};
    places.set(key, place);
    counted.add(key);
  }

  function add(row: PastedRow): RowFault | undefined {
    const goods = goodsOf(draft, row, match(row.names));
    if ('cause' in goods) return goods;
    const {product, pack} = goods;
    const {qty} = row.figures;
    const given = product.dated && !draft.ordering ? row.batch : undefined;
    if (given === 'not_a_date') return {cause: given};
    // A lot alone names no batch. A purchase goes on to ask for its date.
    const batch = given?.expiresOn || receives(draft) ? given : undefined;
    const seed = {id: newLineId(), product, unit: pack.unit, qty, batch};
    const line = withOwnFigures(
      seededLine(draft, seed, pricing),
      isPriced(type) ? row.figures : {qty},
    );
    if (isCount(type)) return count(line);
    if (!sourceTally) return void lines.push(line);

    const after = addAsSold({...draft, lines}, sourceTally, line).lines;
    const unitsIn = (all: GoodsLine[]) =>
      sum(
        all.filter(({productId}) => productId === product.id),
        orderedUnits,
      );
    if (unitsIn(after).lt(unitsIn([...lines, line])))
      return {cause: 'not_returnable', name: product.name};
    lines = after;
  }

  const leftOut = rows.flatMap(row => {
    const fault = add(row);
    return fault ? {row, fault} : [];
  });
  const added = rows.length - leftOut.length;
  return {draft: added > 0 ? withLines(draft, lines) : draft, added, leftOut};
}
