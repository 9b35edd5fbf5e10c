import {TEXT_LIMITS} from '../checks/fields';
import {unitCalled} from '../pasting/matching';
import type {ProductChanges, WholeProduct} from '../records/products';
import {USUAL_UNITS} from '../records/usualUnits';
import type {Cells} from './cells';
import {groupOfHeading} from './groupPaths';
import type {MentionFinder, Mentions} from './mentions';
import type {Finding} from './remarks';

export function mentionsIn(cells: Cells, heading: string): Mentions {
  const group = cells.label('groupId');
  const subGroup = cells.label('subGroup');
  const section = heading && groupOfHeading(heading);
  return {
    group,
    subGroup:
      cells.columns('subGroup').length > 0 ? (subGroup ?? null) : undefined,
    section: section.length <= TEXT_LIMITS.name ? section : undefined,
    supplier: cells.label('supplierId'),
    saleUnit: cells.label('saleUnit'),
    purchaseUnit: cells.label('purchaseUnit'),
  };
}

/** The changes that a row's mentions come to, for a product that has had the row's other changes. */
export function resolveMentions(
  mentions: Mentions,
  product: WholeProduct,
  find: MentionFinder,
  notes: Finding[],
) {
  const {group, section, supplier} = mentions;
  // Another firm's list has its own sections, which must not undo the shop's grouping.
  const placing =
    group || product.groupId ? mentions : {...mentions, group: section};
  const changes: ProductChanges = {
    groupId: find.groupId(placing, product.groupId, notes),
    supplierId:
      supplier && find.supplierId(supplier, product.supplierId, notes),
  };
  for (const field of USUAL_UNITS) {
    const name = mentions[field];
    if (!name) continue;
    changes[field] = unitCalled(product, name)?.unit;
    if (!changes[field]) notes.push({code: 'not_its_unit', value: name});
  }
  return changes;
}
