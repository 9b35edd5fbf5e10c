import {z} from 'zod';
import * as field from '../checks/fields';
import type {FieldProblems} from '../checks/problems';
import {DOCUMENT_TYPES, hasField, type DocumentType} from '../documents/types';
import type {StoredRecord} from './rules';

export const PRICE_SOURCES = ['last', 'retail', 'wholesale'] as const;
const REQUIRABLE_FIELDS = [
  'partnerId',
  'accountId',
  'memberCardId',
  'sourceId',
  'note',
] as const;

export const entryConfig = z.object({
  type: z.enum(DOCUMENT_TYPES),
  defaultWarehouseId: field.id.nullable(),
  defaultAccountId: field.id.nullable(),
  priceSource: z.enum(PRICE_SOURCES),
  allowNegative: z.boolean(),
  requiredFields: z
    .array(z.enum(REQUIRABLE_FIELDS))
    .max(REQUIRABLE_FIELDS.length),
});
export type EntryConfig = z.output<typeof entryConfig>;

export const defaultEntryConfig = (type: DocumentType): EntryConfig => ({
  type,
  defaultWarehouseId: null,
  defaultAccountId: null,
  priceSource: 'last',
  allowNegative: false,
  requiredFields: [],
});

/** The optional fields of a type that the owner may insist on. */
export const requirableFields = (type: DocumentType) =>
  REQUIRABLE_FIELDS.filter(field => field === 'note' || hasField(type, field));

/** The warehouse or account that a default gives. One that was deactivated passes to the only one left, and is never guessed among several. */
export function defaultAmong<Place extends StoredRecord>(
  places: readonly Place[],
  defaultId: string | null,
) {
  const active = places.filter(place => place.active);
  return defaultId && active.length === 1
    ? active[0]
    : active.find(({id}) => id === defaultId);
}

export type DefaultField = 'defaultWarehouseId' | 'defaultAccountId';

/** `named` holds the records that the changed defaults point at, where they exist. */
export function entryConfigProblems(
  changes: Partial<Pick<EntryConfig, DefaultField>>,
  named: Record<DefaultField, {active: boolean} | undefined>,
) {
  const problems: FieldProblems = {};
  for (const field of ['defaultWarehouseId', 'defaultAccountId'] as const) {
    if (changes[field] && !named[field]?.active)
      problems[field] = named[field] ? 'inactive' : 'not_found';
  }
  return problems;
}
