import {documentTypes} from '../documents/types';
import type {Category} from '../records/schemas';
import type {Draft, MoneyLine} from './draft';
import {usualRate, type TaxSetup} from './lineRates';

/** The categories that a line of that draft may have. */
export const categoriesFor = (
  {type, refund}: Draft,
  categories: readonly Category[],
) =>
  categories.filter(
    ({kind, active}) =>
      active && kind === documentTypes[type].category && !refund,
  );

export type Rated = Pick<MoneyLine, 'taxRate' | 'followsRate'>;

/** A line's rate once it has that category. One chosen by hand stays, but a line with no category bears no tax. */
export const rateForCategory = (
  {taxRate, followsRate}: Rated,
  category: Category | null | undefined,
  tax: TaxSetup | undefined,
): Rated =>
  category && !followsRate
    ? {taxRate, followsRate}
    : {taxRate: category ? usualRate(tax, category) : null, followsRate: true};
