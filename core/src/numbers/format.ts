import {hasNoCents} from './currencies';
import {withBareSign} from './currencySigns';
import {dec, PLACES, type DecimalSource} from './decimal';

/**
 * Intl on Hermes takes only floats, which lose digits. So it is asked just for
 * the signs and the currency's place, and the digits are written from the decimal.
 */
export function numberFormats(locale: string, currency: string) {
  const sample = (value: number, options: Intl.NumberFormatOptions = {}) =>
    new Intl.NumberFormat(locale, {
      numberingSystem: 'latn',
      minimumFractionDigits: 0,
      ...options,
    }).format(value);

  const [groupSign = ',', decimalSign = '.'] =
    sample(12345.6).match(/\D/g) ?? [];
  const onePercent = sample(0.01, {style: 'percent'});
  const oneCoin = withBareSign(
    sample(1, {style: 'currency', currency}),
    currency,
  );

  const noCents = hasNoCents(currency);

  function digits(
    source: DecimalSource,
    fewestPlaces: number,
    mostPlaces: number,
  ) {
    const [whole = '', places = ''] = dec(source)
      .round(mostPlaces)
      .toFixed()
      .split('.');
    // A share of a yen, as tax or a discount can leave, is still shown.
    const fraction = noCents && !places ? '' : places.padEnd(fewestPlaces, '0');
    return (
      whole.replace(/\B(?=(\d{3})+$)/g, groupSign) +
      (fraction && decimalSign + fraction)
    );
  }

  const within = (pattern: string, figure: string) =>
    (figure.startsWith('-') ? '-' : '') +
    pattern.replace('1', figure.replace('-', ''));

  const amount = (value: DecimalSource) =>
    digits(value, PLACES.amount, PLACES.amount);

  return {
    decimalSign,
    /** $, or CHF */
    currencySign: oneCoin.replace('1', '').trim(),
    noCents,
    /** 1,250.50 */
    amount,
    /** $1,250.50 */
    money: (value: DecimalSource) => within(oneCoin, amount(value)),
    /** 8.00, or 3.3333 where the places are used. */
    price: (value: DecimalSource) => digits(value, PLACES.amount, PLACES.price),
    /** 4, or 2.5 */
    qty: (value: DecimalSource) => digits(value, 0, PLACES.qty),
    /** A share: 0.125 is 12.5%. */
    percent: (share: DecimalSource, places = 1) =>
      within(onePercent, digits(dec(share).times('100'), 0, places)),
  };
}
