import {shiftDay, type Day} from '../dates/calendar';
import {dec} from '../numbers/decimal';

/** A rise that nobody deals with is dropped after this long. */
const RISE_DAYS = 90;
export const risesSince = (today: Day) => shiftDay(today, -RISE_DAYS);

/** Less than this is only freight or rounding. Small rises still add up, since each is measured from when the price was set. */
const LEAST_RISE = '1.01';

/** What one of a product's own unit cost on a purchase: without tax, after discounts and free goods, with freight. */
export interface PurchaseCost {
  documentId: string;
  number: string;
  date: Day;
  /** Its place in posting order. */
  seq: number;
  cost: string;
}

export interface CostHistory {
  productId: string;
  /** The standing purchases of the last `RISE_DAYS`, latest first. */
  recent: PurchaseCost[];
  /** The cost before those: that of an earlier purchase, of opening stock, or else the cost price. */
  earlier: string | null;
  /** The place in posting order up to which the owner has chosen to keep the prices. */
  keptSeq: number;
}

/** The cost when a price was set or kept, if the latest purchase is dearer than that. */
export function costRisenFrom(
  {recent, earlier, keptSeq}: CostHistory,
  setSeq: number,
) {
  const settled = Math.max(setSeq, keptSeq);
  const then =
    recent.find(({seq}) => seq <= settled)?.cost ??
    earlier ??
    recent.at(-1)?.cost;
  const [latest] = recent;
  return latest && then && dec(then).times(LEAST_RISE).lte(latest.cost)
    ? then
    : undefined;
}

/** Whether any price could be squeezed, whenever it was set. */
export const mayHaveRisen = (history: CostHistory) =>
  [0, ...history.recent.map(({seq}) => seq)].some(seq =>
    costRisenFrom(history, seq),
  );
