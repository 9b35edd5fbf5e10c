import type {Day} from '@stockslip/core/dates/calendar';
import {knownZone} from '@stockslip/core/dates/timeZones';
import {numberFormats} from '@stockslip/core/numbers/format';
import type {Language} from '@stockslip/core/text/languages';
import {formatDistance} from 'date-fns/formatDistance';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {zhCN} from 'date-fns/locale/zh-CN';
import type {Clock} from '../devices/devices';

const dateLocales = {en: enUS, zh: zhCN, es};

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
