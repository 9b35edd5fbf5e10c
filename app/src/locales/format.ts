import type {Day} from '@stockslip/core/dates/calendar';
import {knownZone} from '@stockslip/core/dates/timeZones';
import {dec, PLACES, type DecimalSource} from '@stockslip/core/numbers/decimal';
import type {Language} from '@stockslip/core/text/languages';
import {formatDistance} from 'date-fns/formatDistance';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {zhCN} from 'date-fns/locale/zh-CN';
import type {Clock} from '../devices/devices';
import {withBareSign} from './currencySigns';

const dateLocales = {en: enUS, zh: zhCN, es};

/**
 * Intl on Hermes takes only floats, which lose digits. So it is asked just for
 * the signs and the currency's place, and the digits are written from the decimal.
 */
function numberFormats(locale: string, currency: string) {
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

  function digits(
    source: DecimalSource,
    fewestPlaces: number,
    mostPlaces: number,
  ) {
    const [whole = '', places = ''] = dec(source)
      .round(mostPlaces)
      .toFixed()
      .split('.');
    const fraction = places.padEnd(fewestPlaces, '0');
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

function dateFormats(
  language: Language,
  locale: string,
  clock: Clock,
  timeZone?: string,
) {
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, {timeZone, ...options});
    return (moment: string) => format.format(new Date(moment));
  };
  // A bare date is read as midnight in UTC, so there it is still that day.
  const dayFormatter = (
    options: Intl.DateTimeFormatOptions,
  ): ((day: Day) => string) => formatter({...options, timeZone: 'UTC'});

  const date = {year: 'numeric', month: 'short', day: 'numeric'} as const;
  const time = {hour: 'numeric', minute: '2-digit'} as const;

  return {
    date: dayFormatter(date),
    monthDay: dayFormatter({month: 'short', day: 'numeric'}),
    month: dayFormatter({month: 'short'}),
    monthYear: dayFormatter({month: 'short', year: 'numeric'}),
    weekday: dayFormatter({weekday: 'short'}),
    dateTime: formatter({...date, ...time}),
    time: formatter(time),
    ago(moment: string) {
      const now = clock.now().getTime();
      // A slow clock would otherwise put the server's times in the future.
      return formatDistance(Math.min(Date.parse(moment), now), now, {
        addSuffix: true,
        locale: dateLocales[language],
      });
    },
  };
}

/** ISO 4217's code for no currency, which is what there is before a company is chosen. */
const NO_CURRENCY = 'XXX';

export const createFormat = (
  language: Language,
  locale: string,
  clock: Clock,
  currency = NO_CURRENCY,
  timeZone?: string,
) => ({
  ...numberFormats(locale, currency),
  ...dateFormats(language, locale, clock, knownZone(timeZone)),
});

export type Format = ReturnType<typeof createFormat>;
