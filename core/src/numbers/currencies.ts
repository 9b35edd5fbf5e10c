import {currencies} from 'countries-list/currencies';

// ISO 4217 also gives codes to metals, bond units, tests and "no currency".
const isMoney = ({numeric}: {numeric: string}) =>
  numeric !== '999' && (numeric < '955' || numeric > '965');

/** The currencies in use, by their ISO 4217 codes. */
export const CURRENCIES = new Map(
  Object.entries(currencies).filter(
    ([, currency]) => isMoney(currency) && !currency.withdrawn,
  ),
);

export const isCurrency = (code: string) => CURRENCIES.has(code);

/** Such as the yen, which has no smaller unit. */
export const hasNoCents = (code: string) =>
  CURRENCIES.get(code)?.decimals === 0;
