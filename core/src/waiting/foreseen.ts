import type {ApiError} from '../checks/refusal';
import type {Draft} from '../drafts/draft';
import {creditLeft, draftFigures} from '../drafts/figures';
import {dec, fixed, max, ZERO} from '../numbers/decimal';
import type {Partner} from '../records/schemas';
import {takesStock, unitsMoved} from './effects';

/** The refusal that a draft will meet if its warehouse holds these quantities. A product that has none is not judged. */
export function foreseenShortage(
  draft: Draft,
  held: ReadonlyMap<string, string>,
): ApiError | undefined {
  const {warehouse} = draft;
  if (!warehouse || !takesStock(draft) || draft.ordering) return undefined;
  const lines = new Map(draft.lines.map(line => [line.productId, line]));
  const products = [...unitsMoved(draft)].flatMap(([productId, units]) => {
    const available = held.get(productId);
    const {name, baseUnit: unit} = lines.get(productId)!;
    return available && units.gt(available)
      ? {productId, name, unit, warehouseId: warehouse.id, available}
      : [];
  });
  if (products.length === 0) return undefined;
  const productIds = products.map(({productId}) => productId);
  return {code: 'insufficient_stock', message: '', productIds, products};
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
