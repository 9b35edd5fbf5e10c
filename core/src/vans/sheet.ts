import {dec, isZero, max, ZERO} from '../numbers/decimal';
import {GOODS_FLOWS, missingOf, settledProduct} from './settlement';
import type {z} from 'zod';

/** A product while its van is being settled. With no signal, a device knows what to expect but not why. */
export const sheetProduct = settledProduct.partial({
  began: true,
  loaded: true,
  sold: true,
  returned: true,
  writtenOff: true,
  other: true,
});
export type SheetProduct = z.output<typeof sheetProduct>;
export type ListedProduct = Omit<SheetProduct, 'counted' | 'back'>;

export const MOVED_FIGURES = ['began', ...GOODS_FLOWS] as const;

/** What someone found of one product, and how much of that they leave on the van. */
export interface Found {
  counted: string;
  stays?: string;
}

export const asExpected = ({expected}: ListedProduct): Found => ({
  counted: max(dec(expected), ZERO).toFixed(),
});

/** What has sold out needs no counting. */
export function withFound(
  product: ListedProduct,
  found: Found | undefined,
  unloads: boolean,
): SheetProduct {
  const {counted = isZero(product.expected) ? '0' : null, stays = '0'} =
    found ?? {};
  const back = counted && unloads ? dec(counted).minus(stays).toFixed() : '0';
  return {...product, counted, back};
}

export const staysOf = ({counted, back}: SheetProduct) =>
  counted && dec(counted).minus(back).toFixed();

/** Nothing where it was not counted, or is as expected. */
export function differenceOf({expected, counted}: SheetProduct) {
  if (!counted) return undefined;
  const missing = missingOf(expected, counted);
  if (isZero(missing)) return undefined;
  const kind = missing.gt(ZERO) ? 'missing' : 'over';
  return {kind, qty: missing.abs().toFixed()} as const;
}

/** The figures that lead up to what is expected, without those that are nothing. */
export const movementsOf = (product: ListedProduct) =>
  MOVED_FIGURES.flatMap(figure => {
    const qty = product[figure];
    return qty && !isZero(qty) ? {figure, qty} : [];
  });
