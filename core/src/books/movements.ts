import {baseQty} from '../documents/amounts';
import type {UnnumberedDocument} from '../documents/document';
import {
  enteredQty,
  isCountedLine,
  isProductLine,
  withFields,
  type DocumentLine,
} from '../documents/lines';
import type {PricedDocument} from '../documents/pricing';
import {documentTypes, type StockEffect} from '../documents/types';
import {
  dec,
  fixed,
  isZero,
  quotient,
  ZERO,
  type Decimal,
} from '../numbers/decimal';
import {isSecondLeg, type StockEntry} from './entries';
import type {RecordLookup} from './references';
import type {NewMovement} from './replay';
import type {Turn} from './turns';
import {shareOf} from './valuation';

interface Booked {
  qty: Decimal;
  worth: Decimal;
  net: Decimal;
  givenQty: string;
}

/** One document's entries summed by line or by product, as they last stood if it is voided. */
function bookedBy<Key extends 'lineNo' | 'productId'>(
  key: Key,
  entries: readonly StockEntry[],
) {
  const sums = new Map<StockEntry[Key], Booked>();
  for (const entry of entries) {
    if (entry.postingSign === -1 || isSecondLeg(entry.kind)) continue;
    const {qty = ZERO, worth = ZERO, net = ZERO} = sums.get(entry[key]) ?? {};
    sums.set(entry[key], {
      qty: qty.plus(entry.qty),
      worth: worth.plus(entry.value).plus(entry.correction),
      net: net.plus(entry.net),
      givenQty: entry.givenQty,
    });
  }
  return sums;
}

/** A product counted on several lines, say in cases and loose, is one count of their sum. */
function oneCountEach(movements: NewMovement[]) {
  const counts = new Map<string, NewMovement>();
  for (const movement of movements) {
    const first = counts.get(movement.productId);
    if (first)
      first.givenQty = fixed(
        dec(first.givenQty).plus(movement.givenQty),
        'qty',
      );
    else counts.set(movement.productId, movement);
  }
  return [...counts.values()];
}

/** What a line's goods are worth, unless stock decides that. `source` is the same product on what a linked return undoes. */
function worthOf(
  stock: StockEffect,
  qty: Decimal,
  stockCost: Decimal,
  source?: Booked,
) {
  if (stock === 'buy') return stockCost;
  const hasMoved = source && !isZero(source.qty);
  if (stock !== 'send_back')
    return hasMoved ? shareOf(source.worth, qty, source.qty) : null;
  // Or else the freight that these goods bore would stay behind on others.
  const freight = hasMoved
    ? shareOf(source.worth.minus(source.net), qty, source.qty)
    : ZERO;
  return stockCost.plus(freight);
}

/** The return undoes the sale and its cost as any does, and that cost then becomes a loss. */
const writtenOffOnReturn = (returned: NewMovement): NewMovement[] => [
  {...returned, kind: 'damaged_in'},
  {...returned, kind: 'damaged_out', type: 'write_off', net: '0.00'},
];

/** The stock movements that a document's lines ask for. */
export function movementsOf(
  document: UnnumberedDocument,
  pricing: PricedDocument,
  {seq, afterSeq, waitedSince}: Turn,
  products: RecordLookup['products'],
  sourceEntries: readonly StockEntry[] = [],
): NewMovement[] {
  const {
    id,
    type,
    date,
    warehouseId,
    toWarehouseId,
    sourceId,
    partnerId,
    salespersonId,
  } = document;
  const {stock, bills = 0} = documentTypes[type];
  if (!stock || !warehouseId) return [];
  const kind = stock === 'move' ? 'move_out' : stock;
  const ofSource = bookedBy('productId', sourceEntries);

  const movements = document.lines.flatMap((line, lineNo): NewMovement[] => {
    const product = isProductLine(line) && products.get(line.productId);
    if (!product)
      throw new Error('A goods line reached the books without its product');
    const {productId} = line;
    const {net, stockCost} = pricing.lines[lineNo]!;
    const qty = dec(line.baseQty ?? baseQty(enteredQty(line), line.factor));
    const worth = worthOf(stock, qty, stockCost, ofSource.get(productId));
    const movement: NewMovement = {
      documentId: id,
      type,
      date,
      staffId: salespersonId,
      productId,
      warehouseId,
      seq,
      afterSeq,
      waitedSince,
      lineNo,
      kind: line.service ? 'service' : kind,
      givenQty: fixed(qty, 'qty'),
      givenValue: worth && fixed(worth, 'value'),
      costPrice: product.costPrice,
      sourceId,
      partnerId,
      net: fixed(net.times(String(bills)), 'amount'),
    };
    if (line.damaged) return writtenOffOnReturn(movement);
    return toWarehouseId
      ? [movement, {...movement, kind: 'move_in', warehouseId: toWarehouseId}]
      : [movement];
  });
  return stock === 'count' ? oneCountEach(movements) : movements;
}

/** Adds the figures that only the ledger knows, since a replay can change them: cost, and a count's difference. */
export function withStockFigures(
  lines: readonly DocumentLine[],
  entries: readonly StockEntry[],
): DocumentLine[] {
  const byLine = bookedBy('lineNo', entries);
  return lines.map((line, lineNo) => {
    const booked = byLine.get(lineNo);
    if (!booked || !isProductLine(line)) return line;
    const {qty, worth, givenQty} = booked;
    const cost = fixed(
      isZero(qty) ? ZERO : quotient(worth.times(line.factor), qty, 'price'),
      'price',
    );
    if (!isCountedLine(line)) return withFields(line, {cost});
    return {
      ...line,
      cost,
      qty: fixed(qty, 'qty'),
      bookQty: fixed(dec(givenQty).minus(qty), 'qty'),
    };
  });
}
