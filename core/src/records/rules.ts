import type {FieldProblems} from '../checks/problems';
import {Refusal, refuseProblems} from '../checks/refusal';
import type {OwnPlaces} from '../roles/ownPlaces';
import type {Roles} from '../roles/roles';
import {ungrouped} from '../text/digits';
import {searchedPinyin, sortedPinyin} from '../text/pinyin';
import {fold, searchWords} from '../text/search';

export interface StoredRecord {
  id: string;
  active: boolean;
  /** Never stored. The server adds it to a record with a Chinese name, as it sends it. */
  pinyin?: string;
}

/** A record with every field that is stored. */
export type WholeOf<Seen> = Required<Omit<Seen, 'pinyin'>>;

/** A value that only one record of a kind may hold. */
export interface UniqueKey {
  /** Keys clash within one scope: a pack's barcode with another product's own. */
  scope: string;
  field: string;
  key: string;
}

/**
 * All that differs between the kinds of record. `Whole` is a record with every
 * field, as only the owner sees it, and `Changes` is what a request may say.
 */
export interface RecordRules<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
> {
  /** What a new record holds until its request says otherwise. */
  blank: Omit<Whole, 'id'>;
  apply(record: Whole, changes: Changes): Whole;
  /** A further check of roles, where the right to edit depends on the record or the fields changed. */
  mayEdit?(roles: Roles, changes: Changes, before?: Whole): boolean;
  problems?(record: Whole): FieldProblems;
  uniqueKeys(record: Whole): UniqueKey[];
  nameOf(record: Seen): string;
  searchText(record: Seen): string;
  /** A record matches when its search text holds every word of any one form. */
  queryForms(query: string): string[][];
  /** The record without what these roles may not see. */
  seenBy(roles: Roles, record: Whole, own?: OwnPlaces): Seen;
}

/** The record with each field that `changes` gives. Null clears a field, and undefined leaves it. */
export function withChanges<Fields extends object>(
  record: Fields,
  changes: NoInfer<Partial<Fields>>,
): Fields {
  const given = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  return {...record, ...Object.fromEntries(given)};
}

/** The form in which codes, card numbers and names are compared. */
export const codeKey = (code: string) =>
  code.trim().normalize('NFC').toLowerCase();

/** The keys that a scanned or typed code may be stored under, the likelier first. */
export const typedCodeKeys = (code: string) =>
  [codeKey(code), ungrouped(codeKey(code))] as const;

/** The one with that code: as it was scanned or typed, or else whatever its digits' script and grouping. */
export const findByCode = <Item>(
  items: readonly Item[],
  codeOf: (item: Item) => string,
  code: string,
) => {
  const [exact, plain] = typedCodeKeys(code);
  return (
    items.find(item => codeKey(codeOf(item)) === exact) ??
    items.find(item => ungrouped(codeKey(codeOf(item))) === plain)
  );
};

export const uniqueKey = (field: string, value: string): UniqueKey => ({
  scope: field,
  field,
  key: codeKey(value),
});

export const plainQueryForms = (query: string) => [searchWords(query)];

export const duplicate = (field: string, holder: {id: string; name: string}) =>
  new Refusal('duplicate', `${field}: “${holder.name}” already has it`, {
    field,
    id: holder.id,
    name: holder.name,
  });

export const noSuchRecord = () => new Refusal('not_found', 'No such record.');

const SORTED_LETTERS = 100;

/** What lists are ordered by. It is cut short to fit an index and a cursor. */
export function sortName(name: string, pinyin?: string) {
  const whole = pinyin ? sortedPinyin(name, pinyin) : fold(name);
  return whole.length > SORTED_LETTERS
    ? [...whole].slice(0, SORTED_LETTERS).join('')
    : whole;
}

/** What a record is ordered and found by, the same on the server and on a phone. */
export function listingKeys<Seen extends Pick<StoredRecord, 'pinyin'>>(
  rules: {nameOf(record: Seen): string; searchText(record: Seen): string},
  record: Seen,
  pinyin = record.pinyin,
) {
  const name = rules.nameOf(record);
  const text = rules.searchText(record);
  return {
    sortName: sortName(name, pinyin),
    search: pinyin ? `${text} ${searchedPinyin(name, pinyin)}` : text,
  };
}

/** A record before and after a request. A new one has no `before`. */
export interface Revision<Whole> {
  before?: Whole;
  after: Whole;
}

/** Applies a request to a stored record, or to a new one with that id, or else refuses it. */
export function revise<Whole extends Seen, Seen extends StoredRecord, Changes>(
  rules: RecordRules<Whole, Seen, Changes>,
  roles: Roles,
  subject: Whole | string,
  changes: Changes,
): Revision<Whole> {
  const before = typeof subject === 'string' ? undefined : subject;
  if (rules.mayEdit && !rules.mayEdit(roles, changes, before))
    throw new Refusal('forbidden', 'Your roles do not allow this change.');
  const after = rules.apply(
    before ?? ({...rules.blank, id: subject} as Whole),
    changes,
  );
  refuseProblems(rules.problems?.(after) ?? {});
  return {before, after};
}
