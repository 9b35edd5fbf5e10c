import {negated, type Batch} from '../batches/batch';
import type {OpenBill} from '../bills/bill';
import type {ClosingInput} from '../cash/closing';
import {debtSign, documentTypes, sideOf, type Side} from '../documents/types';
import {namedBillsOf} from '../drafts/bills';
import type {Draft} from '../drafts/draft';
import {priceDraft} from '../drafts/figures';
import {drawsOnBatches} from '../drafts/lineBatches';
import {
  dec,
  fixed,
  isZero,
  max,
  sum,
  ZERO,
  type DecimalSource,
} from '../numbers/decimal';
import {deliveredBy} from '../orders/drafts';
import {orderKinds} from '../orders/kinds';
import type {Order} from '../orders/order';
import {
  afterDelivering,
  promiseChanges,
  type Delivered,
} from '../orders/progress';
import type {VanSettlementInput} from '../vans/input';
import type {StockLevel} from '../records/stock';
import {batchesWithin, leavingsOf, partsMoved, type Held} from './batches';
import {slipReference} from './reference';

/** The figures of a device's records that a waiting document moves. */
const FIGURES = {
  qty: 'qty',
  reserved: 'qty',
  incoming: 'qty',
  receivable: 'amount',
  payable: 'amount',
  balance: 'amount',
} as const;
type Figure = keyof typeof FIGURES;

interface FigureEffect {
  on: 'stock' | 'partners' | 'accounts';
  id: string;
  figure: Figure;
  by: string;
  /** The figure becomes `by`, whatever it was. */
  fixes?: true;
  /** What that adds to each batch of a dated product, or takes from it. */
  batches?: Batch[];
}

interface OrderEffect {
  on: 'orders';
  id: string;
  delivered: Delivered[];
}

/** Its id is the partner's. */
export type BillEffect = {on: 'bills'; id: string; side: Side} & (
  {added: OpenBill} | {documentId: string | null; settled: string}
);

/** One thing that a document will do to one record, once the server has it. */
export type Effect = FigureEffect | OrderEffect | BillEffect;

export const stockId = (productId: string, warehouseId: string) =>
  `${productId} ${warehouseId}`;

const moves = (
  on: FigureEffect['on'],
  id: string,
  figure: Figure,
  by: DecimalSource,
): FigureEffect => ({on, id, figure, by: dec(by).toFixed()});

function stockEffects(draft: Draft, held: Held): Effect[] {
  const {type, warehouse, toWarehouse, lines, date} = draft;
  if (!warehouse) return [];
  const books = new Map(lines.map(line => [line.productId, line.bookQty]));
  return [...partsMoved(draft)].flatMap(([productId, parts]): Effect[] => {
    const units = sum(parts, part => part.qty);
    const level = held.get(productId) ?? {qty: '0'};
    const inPlace = (placeId: string, by: DecimalSource, batches: Batch[]) => {
      const dated = batches.filter(one => one.expiresOn);
      return {
        ...moves('stock', stockId(productId, placeId), 'qty', by),
        ...(dated.length > 0 && {batches: dated}),
      };
    };

    if (documentTypes[type].stock === 'count') {
      const before = (level.batches ?? []).map(negated);
      const batches = parts.some(part => part.expiresOn)
        ? [...before, ...parts]
        : [];
      // Its difference stays true whatever others sell afterwards.
      const book = books.get(productId);
      return book
        ? [inPlace(warehouse.id, units.minus(book), batches)]
        : [{...inPlace(warehouse.id, units, batches), fixes: true}];
    }
    if (!drawsOnBatches(draft)) return [inPlace(warehouse.id, units, parts)];

    const taken = leavingsOf(draft, parts, level, date ?? undefined).flatMap(
      ({batches}) => batches,
    );
    return [
      inPlace(warehouse.id, units.neg(), taken.map(negated)),
      ...(toWarehouse ? [inPlace(toWarehouse.id, units, taken)] : []),
    ];
  });
}

function orderEffects(draft: Draft, order: Order): Effect[] {
  const delivered = deliveredBy(draft);
  const figure = orderKinds[order.kind].holds;
  return [
    {on: 'orders', id: order.id, delivered},
    ...promiseChanges(order, afterDelivering(order, delivered)).map(change => {
      const id = stockId(change.productId, change.warehouseId);
      return moves('stock', id, figure, change[figure]);
    }),
  ];
}

/** What a draft adds to its partner's debt, or below zero takes off it. */
export const debtAdded = (draft: Draft) => {
  const {owed} = priceDraft(draft).debt;
  return debtSign(draft) < 0 ? owed.neg() : owed;
};

function debtEffects(draft: Draft): Effect[] {
  const {id, type, partner, source, date, reference} = draft;
  const side = sideOf(draft);
  const owed = debtAdded(draft);
  if (!side || !partner || isZero(owed)) return [];
  const onBills = {on: 'bills', id: partner.id, side} as const;
  const effects: Effect[] = [moves('partners', partner.id, side, owed)];

  if (owed.gt(ZERO) && date) {
    const added = {
      documentId: id,
      type,
      number: slipReference(id),
      reference: reference.trim() || null,
      date,
      payBy: null,
      total: fixed(priceDraft(draft).total, 'amount'),
      open: fixed(owed, 'amount'),
    };
    effects.push({...onBills, added});
  }
  if (source) {
    const settled = owed.neg().toFixed();
    effects.push({...onBills, documentId: source.id, settled});
  }
  for (const {documentId, amount} of namedBillsOf(draft))
    effects.push({...onBills, documentId, settled: amount});
  return effects;
}

/** `held` and the `order` that it delivers are as the device shows them before it. */
export function effectsOf(draft: Draft, held: Held, order?: Order): Effect[] {
  if (draft.ordering) return [];
  return [
    ...stockEffects(draft, held),
    ...(order ? orderEffects(draft, order) : []),
    ...debtEffects(draft),
    ...priceDraft(draft).payments.flatMap(({accountId, amount}) =>
      accountId ? moves('accounts', accountId, 'balance', amount) : [],
    ),
  ];
}

export function closingEffects(
  closing: Pick<
    ClosingInput,
    'accountId' | 'toAccountId' | 'counted' | 'banked'
  >,
): Effect[] {
  const {accountId, toAccountId, counted, banked} = closing;
  const left = dec(counted).minus(banked);
  return [
    {...moves('accounts', accountId, 'balance', left), fixes: true},
    ...(toAccountId ? [moves('accounts', toAccountId, 'balance', banked)] : []),
  ];
}

export function settlementEffects(settlement: VanSettlementInput): Effect[] {
  const {warehouseId, toWarehouseId, lines, cash} = settlement;
  return [
    ...lines.flatMap(({productId, countedQty, backQty}): Effect[] => [
      {
        ...moves(
          'stock',
          stockId(productId, warehouseId),
          'qty',
          dec(countedQty).minus(backQty),
        ),
        fixes: true,
      },
      ...(toWarehouseId
        ? [moves('stock', stockId(productId, toWarehouseId), 'qty', backQty)]
        : []),
    ]),
    ...(cash ? closingEffects(cash) : []),
  ];
}

/** While waiting documents change a record, it keeps the fields that they replaced. */
export interface Pulled {
  asPulled?: object;
}

function changedBy(record: object, effect: Effect): object {
  if (effect.on === 'bills') return {};
  if (effect.on === 'orders') {
    const {lines, status} = afterDelivering(record as Order, effect.delivered);
    return {lines, status};
  }
  const {figure, by, fixes} = effect;
  const before = (record as Partial<Record<Figure, string>>)[figure];
  // A figure that the user may not see stays unknown.
  if (before === undefined) return {};
  const after = fixes ? dec(by) : dec(before).plus(by);
  const isPromised = figure === 'reserved' || figure === 'incoming';
  const text = fixed(isPromised ? max(after, ZERO) : after, FIGURES[figure]);
  const batches = [
    ...((figure === 'qty' && (record as StockLevel).batches) || []),
    ...(effect.batches ?? []),
  ];
  return {
    [figure]: text,
    ...(batches.length > 0 && {batches: batchesWithin(text, batches)}),
  };
}

/** The record with just these effects on it, in their order, whichever it had before. */
export function withEffects<Item extends object>(
  {asPulled, ...shown}: Item & Pulled,
  effects: readonly Effect[],
): Item & Pulled {
  const pulled = shown as Item;
  // JSON has no undefined, so null stands for a field that the record lacked.
  for (const [name, value] of Object.entries(asPulled ?? {})) {
    if (value === null) Reflect.deleteProperty(pulled, name);
    else Reflect.set(pulled, name, value);
  }
  const changes = {};
  for (const effect of effects)
    Object.assign(changes, changedBy({...pulled, ...changes}, effect));
  const replaced = Object.keys(changes) as (keyof Item)[];
  if (replaced.length === 0) return pulled;
  return {
    ...pulled,
    ...changes,
    asPulled: Object.fromEntries(
      replaced.map(name => [name, pulled[name] ?? null]),
    ),
  };
}
