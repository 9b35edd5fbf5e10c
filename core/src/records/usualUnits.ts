import type {FieldProblems} from '../checks/problems';
import {dec} from '../numbers/decimal';
import {basePack, findUnit, unitsOf} from './packs';
import {codeKey} from './rules';
import type {Product} from './schemas';

export const USUAL_UNITS = ['saleUnit', 'purchaseUnit'] as const;
export type UsualUnitField = (typeof USUAL_UNITS)[number];

type Packed = Pick<Product, 'unit' | 'packs'>;
type WithUsualUnits = Packed & Partial<Pick<Product, UsualUnitField>>;

const FIELD_OF_TYPE: Partial<Record<string, UsualUnitField>> = {
  sale: 'saleUnit',
  sale_return: 'saleUnit',
  purchase: 'purchaseUnit',
  purchase_return: 'purchaseUnit',
};

/** The unit in which a line of that type of document starts, unless a barcode says otherwise. */
export function usualUnit(product: WithUsualUnits, type: string) {
  const field = FIELD_OF_TYPE[type];
  return (field && findUnit(product, product[field])) ?? basePack(product);
}

const unitCalled = (product: Packed, name: string) =>
  unitsOf(product).find(({unit}) => codeKey(unit) === codeKey(name));

/** What a pack has become: the unit of its name, or else a newly named one of its size. */
function successorOf(name: string, before: Packed, after: Packed) {
  const was = findUnit(before, name);
  return (
    unitCalled(after, name) ??
    after.packs.find(
      ({unit, factor}) =>
        was && !unitCalled(before, unit) && dec(factor).eq(was.factor),
    )
  );
}

/**
 * The usual units of an edited product, as they are stored: a pack's own name,
 * or null for the product's unit. One that the edit leaves alone follows its
 * pack through a renaming, and goes when the pack does.
 */
export function settleUsualUnits(
  before: WithUsualUnits,
  after: WithUsualUnits,
) {
  function settled(field: UsualUnitField) {
    const name = after[field];
    if (!name) return null;
    const unit =
      name === before[field]
        ? (successorOf(name, before, after)?.unit ?? null)
        : (unitCalled(after, name)?.unit ?? name);
    return unit === after.unit ? null : unit;
  }
  return {saleUnit: settled('saleUnit'), purchaseUnit: settled('purchaseUnit')};
}

export function usualUnitProblems(product: WithUsualUnits) {
  const problems: FieldProblems = {};
  for (const field of USUAL_UNITS) {
    const name = product[field];
    if (name && !unitCalled(product, name)) problems[field] = 'not_a_unit';
  }
  return problems;
}
