import {amountAtRate, taxOn, type RateTotal} from '../documents/tax';
import {fixed, isZero} from '../numbers/decimal';
import type {Draft} from './draft';

type Stated = Draft['statedTaxes'];

/** No way of rounding gives any tax at 0%. */
export const correctable = (taxes: readonly RateTotal[]) =>
  taxes.filter(({percent}) => !isZero(percent));

/** Those of the rates whose tax is not what would be worked out, each with the sum that it was stated for. */
export const statedAmong = (
  taxes: readonly RateTotal[],
  taxIncluded: boolean,
  taxOf = (rate: RateTotal) => rate.tax,
): Stated =>
  taxes.flatMap(rate => {
    const amount = amountAtRate(rate, taxIncluded);
    const tax = fixed(taxOf(rate), 'amount');
    return taxOn(amount, rate.percent, taxIncluded).eq(tax)
      ? []
      : {
          taxRateId: rate.taxRateId,
          tax,
          amount: fixed(amount, 'amount'),
          taxIncluded,
        };
  });

/** A supplier's figure holds only while its lines come to what they did when it was entered. */
export const stillStated = (
  {statedTaxes, taxIncluded}: Draft,
  taxes: readonly RateTotal[],
): Stated =>
  statedTaxes.filter(
    stated =>
      stated.taxIncluded === taxIncluded &&
      taxes.some(
        rate =>
          rate.taxRateId === stated.taxRateId &&
          amountAtRate(rate, taxIncluded).eq(stated.amount),
      ),
  );
