import {indexBy} from '../collections/groups';
import {priceListName, type PriceList} from '../prices/priceLists';
import {partnerRules, type WholePartner} from '../records/partners';
import {groupKey, groupTree} from '../records/productGroups';
import type {ProductGroup} from '../records/schemas';
import type {Language} from '../text/languages';
import {levelsIn} from './groupPaths';
import {LIMITS} from './limits';
import {wordsKey} from './wordsKey';
import {listMatcher, type NamedPartner} from './priceHolders';
import type {Finding} from './remarks';

/** What a row calls by name, and only the stored records can tell the meaning of. */
export interface Mentions {
  group?: string;
  /** Null where the file has such a column and the cell is empty. */
  subGroup?: string | null;
  /** The heading of the row's section, which places only a product that is in no group. */
  section?: string;
  supplier?: string;
  saleUnit?: string;
  purchaseUnit?: string;
  priceList?: string;
}

export interface Mentionable {
  groups: ProductGroup[];
  partners: NamedPartner[];
  lists: PriceList[];
}

const sameName = (a: string, b = '') => wordsKey(a) === wordsKey(b);

function groupFinder(stored: ProductGroup[], newId: () => string) {
  const tree = groupTree(stored);
  const keyOf = (parentId: string | null, name: string) =>
    groupKey(parentId, wordsKey(name));
  const known = new Map(
    tree.inOrder.map(group => [keyOf(group.parentId, group.name), group]),
  );
  const called = indexBy(tree.inOrder, ({name}) => wordsKey(name));
  const made: ProductGroup[] = [];

  function foundOrMade(parentId: string | null, name: string) {
    const key = keyOf(parentId, name);
    if (!known.has(key) && made.length < LIMITS.newlyNamed) {
      const group = {id: newId(), active: true, name, parentId};
      made.push(group);
      known.set(key, group);
    }
    return known.get(key)?.id;
  }

  function pathIn({group = '', subGroup}: Mentions) {
    if (subGroup !== undefined) return [group, subGroup ?? ''].filter(Boolean);
    return called(wordsKey(group)).length > 0 ? [group] : levelsIn(group);
  }

  /** Undefined is no change. */
  function find(mentions: Mentions, current: string | null, notes: Finding[]) {
    const path = pathIn(mentions);
    const [first, second, third] = path;
    if (!first) return undefined;
    const value = path.join(' > ');
    if (third)
      notes.push({code: 'two_levels', value, other: `${first} > ${second}`});

    const [top, sub] = tree.pathOf(current);
    const isThere = second
      ? sameName(first, top?.name) && sameName(second, sub?.name)
      : sameName(first, top?.name) ||
        (mentions.subGroup === undefined && sameName(first, sub?.name));
    if (isThere) return undefined;

    // A file with one column may know only the sub-group.
    const [only, rival] = called(wordsKey(first));
    if (only && !rival && !second && mentions.subGroup !== null) return only.id;
    const parentId = foundOrMade(null, first);
    const id = parentId && second ? foundOrMade(parentId, second) : parentId;
    if (!id)
      notes.push({
        code: 'too_many_new',
        value,
        other: String(LIMITS.newlyNamed),
      });
    return id;
  }
  return {find, made};
}

function supplierFinder(stored: NamedPartner[], newId: () => string) {
  const called = indexBy(stored, ({name}) => wordsKey(name));
  const made = new Map<string, WholePartner>();

  /** Undefined is no change. */
  function find(name: string, current: string | null, notes: Finding[]) {
    const key = wordsKey(name);
    const namesakes = called(key);
    if (namesakes.some(({id}) => id === current)) return undefined;
    if (namesakes.length > 0) {
      const [only, rival] = namesakes.filter(
        ({kind, active}) => active && kind !== 'customer',
      );
      if (only && !rival) return only.id;
      notes.push({code: 'unclear_supplier', value: name});
      return undefined;
    }
    if (!made.has(key) && made.size < LIMITS.newlyNamed)
      made.set(key, {
        ...partnerRules.blank,
        id: newId(),
        name,
        kind: 'supplier',
      });
    if (!made.has(key))
      notes.push({
        code: 'too_many_new',
        value: name,
        other: String(LIMITS.newlyNamed),
      });
    return made.get(key)?.id;
  }
  return {find, made};
}

export type MentionFinder = ReturnType<typeof mentionFinder>;

/** Finds the records that rows mention. For a group or supplier that is not there yet, it plans one. */
export function mentionFinder(stored: Mentionable, newId: () => string) {
  const groups = groupFinder(stored.groups, newId);
  const suppliers = supplierFinder(stored.partners, newId);

  const listsCalled = listMatcher(stored.lists);

  return {
    priceListId(name: string, current: string | null, notes: Finding[]) {
      const namesakes = listsCalled(name);
      if (namesakes.some(({id}) => id === current)) return undefined;
      const [only, rival] = namesakes.filter(({active}) => active);
      if (only && !rival) return only.id;
      notes.push({code: 'list_not_set', value: name});
      return undefined;
    },
    groupId: groups.find,
    supplierId: suppliers.find,

    /** The planned records that these need, each group before its sub-groups. A row that was left out needs none. */
    neededBy(records: readonly object[]) {
      const named = new Set<unknown>();
      if (groups.made.length + suppliers.made.size > 0)
        for (const record of records as Partial<Record<string, unknown>>[])
          named.add(record.groupId).add(record.supplierId);
      for (const {id, parentId} of groups.made)
        if (named.has(id)) named.add(parentId);
      const isNamed = ({id}: {id: string}) => named.has(id);
      return {
        groups: groups.made.filter(isNamed),
        suppliers: [...suppliers.made.values()].filter(isNamed),
      };
    },

    /** What each of those records is called, by its id. */
    names(language: Language) {
      const all = [...stored.groups, ...groups.made];
      const {labelOf} = groupTree(all);
      return new Map(
        [
          ...all.map(({id}) => ({id, name: labelOf(id)})),
          ...stored.partners,
          ...stored.lists.map(list => ({
            id: list.id,
            name: priceListName(list, language),
          })),
          ...suppliers.made.values(),
        ].map(({id, name}) => [id, name]),
      );
    },
  };
}
