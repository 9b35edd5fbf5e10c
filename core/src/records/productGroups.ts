import {indexBy} from '../collections/groups';
import {named} from './lists';
import {codeKey, type RecordRules} from './rules';
import type {ProductGroup} from './schemas';

/** What tells a group from every other: "Other" may stand under both Drinks and Snacks. */
export const groupKey = (parentId: string | null, name: string) =>
  `${parentId ?? ''}/${codeKey(name)}`;

export const productGroupRules: RecordRules<
  ProductGroup,
  ProductGroup,
  Partial<Omit<ProductGroup, 'id'>>
> = {
  ...named,
  blank: {active: true, name: '', parentId: null},
  problems: ({id, parentId}): Record<string, 'too_deep'> =>
    id === parentId ? {parentId: 'too_deep'} : {},
  uniqueKeys: ({active, parentId, name}) =>
    active
      ? [{scope: 'group', field: 'name', key: groupKey(parentId, name)}]
      : [],
  seenBy: (_, group) => group,
};

/** A company's groups, deactivated ones included, arranged on their two levels. */
export function groupTree(groups: readonly ProductGroup[]) {
  const byId = new Map(groups.map(group => [group.id, group]));
  const inUse = groups.filter(({active}) => active);
  const top = inUse.filter(({parentId}) => !parentId);
  const under = indexBy(inUse, ({parentId}) => parentId);

  /** The group, after its parent if it has one. */
  function pathOf(id: string | null | undefined) {
    const group = byId.get(id ?? '');
    const parent = byId.get(group?.parentId ?? '');
    return [parent ?? [], group ?? []].flat();
  }

  return {
    /** The active groups of the first level. */
    top,
    /** A group's active sub-groups. */
    under,
    /** Every active group, each followed by its sub-groups. */
    inOrder: top.flatMap(group => [group, ...under(group.id)]),
    pathOf,
    /** Such as "Drinks › Soft". Empty for no group. */
    labelOf: (id: string | null | undefined) =>
      pathOf(id)
        .map(({name}) => name)
        .join(' › '),
  };
}
