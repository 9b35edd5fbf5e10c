import type {Company} from '../company/company';
import {taxNameOf} from '../company/tax';
import type {Day} from '../dates/calendar';
import {numberFormats} from '../numbers/format';
import {reportWords} from '../reports/reportSheet';
import {slipLabels} from '../slips/labels';
import type {Language} from '../text/languages';
import {present, type Party} from './printout';
import {en, type PrintoutWords} from './words/en';
import {es} from './words/es';
import {zh} from './words/zh';

export const printoutWords: Record<Language, PrintoutWords> = {en, zh, es};

/** How one company's PDF words things in one language. `locale` decides how figures and dates are written. */
export function printoutWording(
  company: Company,
  language: Language,
  locale: string = language,
) {
  // A bare date is read as midnight in UTC, so there it is still that day.
  const days = new Intl.DateTimeFormat(locale, {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  return {
    company,
    language,
    currency: company.currency,
    taxName: taxNameOf(company, language),
    words: printoutWords[language],
    slip: slipLabels[language],
    report: reportWords[language],
    format: {
      ...numberFormats(locale, company.currency),
      date: (day: Day) => days.format(new Date(day)),
    },
  };
}

export type PrintoutWording = ReturnType<typeof printoutWording>;

export type PartyDetails = {name: string} & Partial<
  Pick<Company, 'address' | 'phone' | 'email' | 'taxNumber'>
>;

export function partyOf(
  {name, address, phone, email, taxNumber}: PartyDetails,
  {company: {taxName}, words}: PrintoutWording,
): Party {
  const label = taxName ? words.numberForTax(taxName) : words.taxNumber;
  return {
    name,
    details: present(
      address,
      present(phone, email).join(' · '),
      taxNumber && `${label} ${taxNumber}`,
    ),
  };
}
