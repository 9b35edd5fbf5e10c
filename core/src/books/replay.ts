import type {BatchName} from '../batches/batch';
import type {Day} from '../dates/calendar';
import {dec, fixed, ZERO, type Decimal} from '../numbers/decimal';
import {
  isSecondLeg,
  type CostMemory,
  type Holding,
  type Movement,
  type StockEntry,
} from './entries';
import {compareTurns} from './turns';
import {
  NOTHING_HELD,
  shareOf,
  valueMovement,
  type Effect,
  type RunningHolding,
} from './valuation';

/** What a change to some products' stock needs to know of them. */
export interface StockHistory {
  /** Their holdings now, in every warehouse. */
  holdings: readonly Holding[];
  /** Their entries from the point of the change on. Those of one movement come in the order written. */
  entries: readonly StockEntry[];
}

export interface StockChange {
  stockEntries: StockEntry[];
  /** The holdings that got an entry, as they now stand. */
  holdings: Holding[];
}

/** A quantity that a change lowers to below zero. */
export interface Shortage extends Place {
  /** What it was without the change. */
  available: string;
  /** Set where it is short just before a count, which would hide that. */
  countedOn?: Day;
  /** Set where it is one batch that is short. */
  batch?: BatchName;
}

export type NewMovement = Movement & {net: string};

/** A movement, and what the ledger says of it so far. */
interface BookedMovement {
  movement: NewMovement;
  booked?: Effect & {costsBefore: CostMemory};
}

type Place = Pick<Holding, 'productId' | 'warehouseId'>;
export const placeOf = ({productId, warehouseId}: Place) =>
  productId + warehouseId;

const NO_EFFECT: Effect = {qty: ZERO, value: ZERO, correction: ZERO};

const inBookOrder = (
  {movement: a}: BookedMovement,
  {movement: b}: BookedMovement,
) =>
  compareTurns(a, b) ||
  a.lineNo - b.lineNo ||
  Number(isSecondLeg(a.kind)) - Number(isSecondLeg(b.kind));

const sameMemory = (a: CostMemory, b: CostMemory) =>
  a.idleCost === b.idleCost &&
  a.lowCost === b.lowCost &&
  a.highCost === b.highCost;

function unvoidedMovements(entries: readonly StockEntry[]) {
  const movements = new Map<string, Required<BookedMovement>>();
  for (const entry of entries) {
    const key = `${entry.seq} ${entry.lineNo} ${entry.kind}`;
    const earlier = movements.get(key);
    const {qty, value, correction} = earlier?.booked ?? NO_EFFECT;
    if (entry.postingSign === -1) movements.delete(key);
    else {
      movements.set(key, {
        movement: earlier ? {...entry, net: earlier.movement.net} : entry,
        booked: {
          qty: qty.plus(entry.qty),
          value: value.plus(entry.value),
          correction: correction.plus(entry.correction),
          costsBefore: entry,
        },
      });
    }
  }
  return [...movements.values()].sort(inBookOrder);
}

/** The holdings before the first of these movements. */
function rewind(
  holdings: readonly Holding[],
  movements: Required<BookedMovement>[],
) {
  const running = new Map<string, RunningHolding>();
  for (const holding of holdings) {
    running.set(placeOf(holding), {
      qty: dec(holding.qty),
      value: dec(holding.value),
      idleCost: holding.idleCost,
      lowCost: holding.lowCost,
      highCost: holding.highCost,
    });
  }
  for (const {movement, booked} of [...movements].reverse()) {
    const {qty, value} = running.get(placeOf(movement)) ?? NOTHING_HELD;
    const {idleCost, lowCost, highCost} = booked.costsBefore;
    running.set(placeOf(movement), {
      qty: qty.minus(booked.qty),
      value: value.minus(booked.value),
      idleCost,
      lowCost,
      highCost,
    });
  }
  return running;
}

/** What takes a movement from what was booked to what is now true. */
const difference = (booked: Effect, now: Effect): Effect => ({
  qty: now.qty.minus(booked.qty),
  value: now.value.minus(booked.value),
  correction: now.correction.minus(booked.correction),
});

function entryFor(
  movement: NewMovement,
  costsBefore: CostMemory,
  change: Effect,
  postingSign: StockEntry['postingSign'],
): StockEntry {
  // Field by field, since spreading the movement costs more than valuing it does.
  return {
    documentId: movement.documentId,
    type: movement.type,
    date: movement.date,
    staffId: movement.staffId,
    productId: movement.productId,
    warehouseId: movement.warehouseId,
    seq: movement.seq,
    afterSeq: movement.afterSeq,
    waitedSince: movement.waitedSince,
    lineNo: movement.lineNo,
    kind: movement.kind,
    givenQty: movement.givenQty,
    givenValue: movement.givenValue,
    costPrice: movement.costPrice,
    sourceId: movement.sourceId,
    partnerId: movement.partnerId,
    postingSign,
    qty: fixed(change.qty, 'qty'),
    value: fixed(change.value, 'value'),
    correction: fixed(change.correction, 'value'),
    net:
      postingSign === 1
        ? movement.net
        : fixed(dec(movement.net).times(String(postingSign)), 'amount'),
    idleCost: costsBefore.idleCost,
    lowCost: costsBefore.lowCost,
    highCost: costsBefore.highCost,
  };
}

const sameEffect = (a: Effect, b: Effect) =>
  a.qty.eq(b.qty) && a.value.eq(b.value) && a.correction.eq(b.correction);

/** A change that raises the quantity is never a shortage, even if it stays below zero. */
const shortageOf = (
  {productId, warehouseId}: Place,
  was: Decimal,
  is: Decimal,
  countedOn?: Day,
): Shortage[] =>
  is.lt(ZERO) && is.lt(was)
    ? [{productId, warehouseId, available: fixed(was, 'qty'), countedOn}]
    : [];

/** Carries cost from one movement to another: between a line's two, and from a sale to its returns. */
class CostLinks {
  private firstLeg = ZERO;
  private readonly sold = new Map<string, {qty: Decimal; value: Decimal}>();
  private readonly returnedFrom: Set<string | null>;

  constructor(movements: BookedMovement[]) {
    this.returnedFrom = new Set(movements.map(each => each.movement.sourceId));
  }

  note({kind, documentId, productId}: Movement, effect: Effect) {
    if (kind === 'move_out') this.firstLeg = effect.value.neg();
    if (kind === 'damaged_in') this.firstLeg = effect.value;
    if (kind !== 'sell' || !this.returnedFrom.has(documentId)) return;
    const {qty, value} = this.sold.get(documentId + productId) ?? NO_EFFECT;
    this.sold.set(documentId + productId, {
      qty: qty.plus(effect.qty),
      value: value.plus(effect.value),
    });
  }

  priced(movement: NewMovement): NewMovement {
    const {kind, sourceId, productId, givenQty} = movement;
    if (isSecondLeg(kind))
      return {...movement, givenValue: fixed(this.firstLeg, 'value')};
    // A sale from before the replay has not changed, so the return's stored cost holds.
    const sale = sourceId && this.sold.get(sourceId + productId);
    if (!sale) return movement;
    return {
      ...movement,
      givenValue: fixed(shareOf(sale.value, dec(givenQty), sale.qty), 'value'),
    };
  }
}

/**
 * Adds movements to a history or takes a document's out, values everything
 * after that point again, and gives the entries that book the differences.
 * Posting, back-dating, voiding and opening stock all go through here.
 */
export function replay(
  history: StockHistory,
  {added = [], voidedId}: {added?: readonly NewMovement[]; voidedId?: string},
): StockChange & {shortages: Shortage[]} {
  const unvoided = unvoidedMovements(history.entries);
  const running = rewind(history.holdings, unvoided);
  const movements = [
    ...added.map((movement): BookedMovement => ({movement})),
    ...unvoided,
  ].sort(inBookOrder);
  const links = new CostLinks(movements);
  const stockEntries: StockEntry[] = [];
  const shortages: Shortage[] = [];

  for (const each of movements) {
    const {booked} = each;
    if (booked && each.movement.documentId === voidedId) {
      stockEntries.push(
        entryFor(
          each.movement,
          booked.costsBefore,
          difference(booked, NO_EFFECT),
          -1,
        ),
      );
      continue;
    }
    const movement = links.priced(each.movement);
    const held = running.get(placeOf(movement)) ?? NOTHING_HELD;
    const {effect, after} = valueMovement(held, movement);
    running.set(placeOf(movement), after);
    links.note(movement, effect);
    if (booked && movement.kind === 'count') {
      const was = dec(movement.givenQty).minus(booked.qty);
      shortages.push(...shortageOf(movement, was, held.qty, movement.date));
    }
    if (!booked) stockEntries.push(entryFor(movement, held, effect, 1));
    else if (
      !sameEffect(booked, effect) ||
      !sameMemory(booked.costsBefore, held)
    ) {
      stockEntries.push(
        entryFor(movement, held, difference(booked, effect), 0),
      );
    }
  }

  const touched = new Map(stockEntries.map(entry => [placeOf(entry), entry]));
  const holdings = [...touched].map(([place, {productId, warehouseId}]) => {
    const {qty, value, idleCost, lowCost, highCost} =
      running.get(place) ?? NOTHING_HELD;
    return {
      productId,
      warehouseId,
      qty: fixed(qty, 'qty'),
      value: fixed(value, 'value'),
      idleCost,
      lowCost,
      highCost,
    };
  });
  const before = new Map(history.holdings.map(one => [placeOf(one), one.qty]));
  for (const holding of holdings) {
    const was = dec(before.get(placeOf(holding)) ?? ZERO);
    shortages.push(...shortageOf(holding, was, dec(holding.qty)));
  }
  return {stockEntries, holdings, shortages};
}
