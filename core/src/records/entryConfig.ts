import type {FieldProblems} from '../api/errors';
import {REQUIRABLE_FIELDS, type EntryConfig} from '../api/records';
import {hasField, type DocumentType} from '../documents/types';
import type {StoredRecord} from './rules';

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
