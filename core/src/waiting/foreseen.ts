import {isExpired, type Batch} from '../batches/batch';
import type {BookRefusals} from '../books/refusals';
import type {ApiError} from '../checks/refusal';
import type {Day} from '../dates/calendar';
import type {Draft} from '../drafts/draft';
import {creditLeft, draftFigures} from '../drafts/figures';
import {drawsOnBatches} from '../drafts/lineBatches';
import {linesToPost} from '../drafts/partialDelivery';
import {takesEarlierPlace} from '../drafts/stockOutlook';
import {dec, fixed, isZero, max, sum, ZERO} from '../numbers/decimal';
import type {Partner} from '../records/schemas';
import {leavingsOf, partsMoved, type Held} from './batches';

/** The refusal that a draft will meet for want of goods, or of goods that are in date. A product that is not in `held` is not judged. */
export function foreseenShortage(
  draft: Draft,
  held: Held,
  {today, allowNegative}: {today: Day; allowNegative: boolean},
): ApiError | undefined {
  const {warehouse} = draft;
  if (!warehouse || !drawsOnBatches(draft) || takesEarlierPlace(draft))
    return undefined;
  const date = draft.date ?? today;
  const lines = new Map(draft.lines.map(line => [line.productId, line]));
  const short: BookRefusals['insufficient_stock']['products'] = [];
  const stale: BookRefusals['expired_stock']['products'] = [];

  for (const [productId, parts] of partsMoved(draft)) {
    const level = held.get(productId);
    if (!level) continue;
    const {name, baseUnit: unit} = lines.get(productId)!;
    const product = {productId, name, unit, warehouseId: warehouse.id};
    const units = sum(parts, part => part.qty);
    const leavings = leavingsOf(draft, parts, level, date);
    const expired = sum(
      leavings.flatMap(one => (one.expired ? one.batches : [])),
      one => (isExpired(one, date) ? one.qty : ZERO),
    );
    const lacking = parts.findIndex(
      (part, at) => part.expiresOn && !isZero(leavings[at]!.missing),
    );

    if (!isZero(expired)) {
      const available = fixed(units.minus(expired), 'qty');
      stale.push({...product, available, expired: fixed(expired, 'qty')});
    } else if (!allowNegative && units.gt(level.qty)) {
      short.push({...product, available: level.qty});
    } else if (lacking >= 0) {
      const {qty, ...batch} = parts[lacking]!;
      const available = fixed(
        dec(qty).minus(leavings[lacking]!.missing),
        'qty',
      );
      short.push({...product, available, batch});
    }
  }

  const about = <Product extends {productId: string}>(products: Product[]) => ({
    message: '',
    productIds: products.map(({productId}) => productId),
    products,
  });
  if (stale.length > 0) return {code: 'expired_stock', ...about(stale)};
  return short.length > 0
    ? {code: 'insufficient_stock', ...about(short)}
    : undefined;
}

/** They are stored with the draft, and the longest has no room for them in what Android reads back. */
const MOST_LINES_WITH_BATCHES = 1000;

/** The batches by which each dated line will leave, by line id. A linked return or a correction follows another document instead. */
export function foreseenBatches(draft: Draft, held: Held, today: Day) {
  if (!drawsOnBatches(draft) || draft.source || draft.replaces)
    return undefined;
  const lines = linesToPost(draft);
  if (lines.length > MOST_LINES_WITH_BATCHES) return undefined;
  const byLine: Record<string, Batch[]> = {};
  for (const [productId, parts] of partsMoved(draft)) {
    const level = held.get(productId);
    if (!level?.batches?.length) continue;
    const leavings = leavingsOf(draft, parts, level, draft.date ?? today);
    lines
      .filter(line => line.productId === productId)
      .forEach(({id}, at) => {
        const {batches, missing} = leavings[at]!;
        if (isZero(missing)) byLine[id] = batches;
      });
  }
  return byLine;
}

/** The refusal that a sale will meet for taking its customer past their limit. */
export function foreseenOverLimit(
  draft: Draft,
  partner: Partner,
): ApiError | undefined {
  const figures = draftFigures(draft);
  const left = creditLeft(draft, figures, partner);
  if (draft.ordering || !left?.lt(ZERO) || ZERO.gte(figures.owed))
    return undefined;
  return {
    code: 'credit_limit',
    message: '',
    limit: partner.creditLimit!,
    available: fixed(max(ZERO, dec(figures.owed).plus(left)), 'amount'),
  };
}
