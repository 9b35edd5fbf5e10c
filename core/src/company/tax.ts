import type {Language} from '../text/languages';
import type {Company} from './company';

const PLAIN_NAME: Record<Language, string> = {
  en: 'Tax',
  es: 'Impuesto',
  zh: '税款',
};

/** What screens, slips and sheets call the tax. */
export const taxNameOf = (
  {taxName}: Pick<Company, 'taxName'>,
  language: Language,
) => taxName ?? PLAIN_NAME[language];

/** Each name with the currencies that go with it, or the time zones where a currency spans countries. */
const WHERE_USED = {
  VAT: 'GBP ZAR KES NGN PHP THB AED SAR PLN Europe/Dublin Europe/Malta',
  GST: 'AUD NZD CAD INR SGD',
  IVA: 'MXN ARS CLP COP UYU PYG BOB GTQ CRC NIO VES Europe/Madrid Europe/Lisbon Europe/Rome America/Guayaquil America/El_Salvador',
  IGIC: 'Atlantic/Canary',
  IGV: 'PEN',
  ISV: 'HNL',
  ITBIS: 'DOP',
  ITBMS: 'PAB America/Panama',
  IVU: 'America/Puerto_Rico',
  TVA: 'RON MAD XOF XAF Europe/Paris Europe/Luxembourg',
  USt: 'Europe/Berlin Europe/Vienna',
  BTW: 'Europe/Amsterdam',
  KDV: 'TRY',
  PPN: 'IDR',
  SST: 'MYR',
  НДС: 'RUB',
  ПДВ: 'UAH',
  增值税: 'CNY',
  'Sales tax': 'USD',
};

const USUAL_NAME: Record<Language, string> = {
  en: 'VAT',
  es: 'IVA',
  zh: '增值税',
};

type Place = Pick<Company, 'timeZone' | 'currency'>;

const nameUsedIn = (place: string) =>
  Object.entries(WHERE_USED).find(([, places]) =>
    places.split(' ').includes(place),
  )?.[0];

/** A first guess at the tax's name, for the owner to confirm. */
export const suggestedTaxName = (
  {timeZone, currency}: Place,
  language: Language,
) => nameUsedIn(timeZone) ?? nameUsedIn(currency) ?? USUAL_NAME[language];

const ADDED_AT_TILL = ['USD', 'CAD', 'America/Puerto_Rico'];

/** Whether shelf prices include tax by the custom of the place. A time zone that tells the country comes before the currency. */
export const shelfPricesIncludeTax = ({timeZone, currency}: Place) =>
  !ADDED_AT_TILL.includes(nameUsedIn(timeZone) ? timeZone : currency);
