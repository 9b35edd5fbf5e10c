import type {Company} from '../company/company';
import {usualRateId, type RateTotal} from '../documents/tax';
import type {Partner, TaxRate} from '../records/schemas';
import type {Draft, LineRate} from './draft';

export type PriceKinds = Pick<
  Company,
  'retailIncludesTax' | 'wholesaleIncludesTax'
>;

/** What filling in a line's tax takes, beside its product or category. */
export interface TaxSetup {
  company: PriceKinds;
  rates: readonly TaxRate[];
  partner?: Pick<Partner, 'taxRateId'> | null;
}

/** A line's product or category. */
type Subject = {taxRateId: string | null} | null | undefined;

export const NO_RATE = {taxRate: null, followsRate: false};

export function rateAmong(
  rates: readonly LineRate[] = [],
  taxRateId?: string | null,
): LineRate | null {
  const rate = rates.find(({id}) => id === taxRateId);
  return rate ? {id: rate.id, name: rate.name, percent: rate.percent} : null;
}

/** The rates of a posted document, as it names them. */
export const ratesAsPosted = (taxes: readonly RateTotal[] = []) =>
  taxes.map(({taxRateId, name, percent}) => ({id: taxRateId, name, percent}));

type Rated = {taxRate: LineRate | null};

/** Each rate once, in the order in which the lines first name it. */
export function ratesOn(...lists: (readonly Rated[])[]) {
  const rates = new Map<string, LineRate>();
  for (const lines of lists) {
    for (const {taxRate} of lines)
      if (taxRate && !rates.has(taxRate.id)) rates.set(taxRate.id, taxRate);
  }
  return [...rates.values()];
}

/** The rates that a line can be given. A correction may be at one that has since been deactivated. */
export const ratesOffered = (
  active: readonly LineRate[],
  {lines, moneyLines}: Draft,
) => [
  ...active,
  ...ratesOn(lines, moneyLines).filter(({id}) => !rateAmong(active, id)),
];

/** The partner's rate, or else that of the product or category. */
export const usualRate = (setup: TaxSetup | undefined, subject: Subject) =>
  rateAmong(setup?.rates, usualRateId(setup?.partner, subject));

export const chosenRate = (
  setup: TaxSetup | undefined,
  subject: Subject,
  taxRateId: string | null,
) => ({
  taxRate: rateAmong(setup?.rates, taxRateId),
  followsRate: taxRateId === usualRateId(setup?.partner, subject),
});

export const sameLineRate = (a: LineRate | null, b: LineRate | null) =>
  a?.id === b?.id && a?.percent === b?.percent && a?.name === b?.name;
