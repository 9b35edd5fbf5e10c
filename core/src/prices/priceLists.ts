import {z} from 'zod';
import * as field from '../checks/fields';
import type {FieldProblems} from '../checks/problems';
import {isZero} from '../numbers/decimal';
import type {EntryConfig} from '../records/entryConfig';
import {named} from '../records/lists';
import type {RecordRules} from '../records/rules';
import type {Language} from '../text/languages';

export const BASE_LISTS = ['retail', 'wholesale'] as const;
export type BaseList = (typeof BASE_LISTS)[number];

export const priceList = z.object({
  id: z.string(),
  active: z.boolean(),
  pinyin: z.string().optional(),
  name: z.string(),
  base: z.enum(BASE_LISTS),
  /** The share taken off the base list's prices. */
  discount: z.string(),
});
export type PriceList = z.output<typeof priceList>;

export const newPriceList = z.object({
  name: field.name,
  base: z.enum(BASE_LISTS),
  discount: field.discount.optional(),
});

/** Every company has Retail and Wholesale, under these ids. Their plain prices stand on the products. */
export const BASE_LIST_IDS = {
  retail: '00000000-0000-4000-8000-000000000001',
  wholesale: '00000000-0000-4000-8000-000000000002',
} as const satisfies Record<BaseList, string>;

export const isBaseList = (id: string | null | undefined) =>
  id === BASE_LIST_IDS.retail || id === BASE_LIST_IDS.wholesale;

export const BASE_LIST_NAMES: Record<Language, Record<BaseList, string>> = {
  en: {retail: 'Retail', wholesale: 'Wholesale'},
  es: {retail: 'Minorista', wholesale: 'Mayorista'},
  zh: {retail: '零售价', wholesale: '批发价'},
};

export const priceListName = (
  {id, name, base}: Pick<PriceList, 'id' | 'name' | 'base'>,
  language: Language,
) => (isBaseList(id) ? BASE_LIST_NAMES[language][base] : name);

/** The list that a sale starts from: that of the customer's list, or else the entry settings'. */
export const baseListOf = (
  list: Pick<PriceList, 'base'> | null | undefined,
  source: EntryConfig['priceSource'],
): BaseList => list?.base ?? (source === 'wholesale' ? source : 'retail');

function baseListProblems({id, name, base, discount, active}: PriceList) {
  const problems: FieldProblems = {};
  if (!isBaseList(id)) return problems;
  if (id !== BASE_LIST_IDS[base]) problems.base = 'not_allowed';
  else if (name !== BASE_LIST_NAMES.en[base]) problems.name = 'not_allowed';
  if (!isZero(discount)) problems.discount = 'not_allowed';
  if (!active) problems.active = 'not_allowed';
  return problems;
}

export const priceListRules: RecordRules<
  PriceList,
  PriceList,
  Partial<Omit<PriceList, 'id'>>
> = {
  ...named,
  blank: {active: true, name: '', base: 'retail', discount: '0.000'},
  problems: baseListProblems,
  seenBy: (_, list) => list,
};
