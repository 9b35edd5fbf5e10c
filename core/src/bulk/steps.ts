import {z} from 'zod';
import * as field from '../checks/fields';
import {specialPriceKey, type SpecialPrice} from '../prices/specialPrices';
import type {Product} from '../records/schemas';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';

export const MOST_PRODUCTS = 5000;
export const MOST_STEPS = 20_000;

const unit = field.text(field.TEXT_LIMITS.unit);
const fromTo = <Value extends z.ZodType>(value: Value) => ({
  before: value,
  after: value,
});

export const OWN_PRICES = ['retailPrice', 'wholesalePrice'] as const;

const ownPriceStep = z.strictObject({
  field: z.enum(OWN_PRICES),
  /** A pack with a price of its own. Left out for the product's own unit. */
  unit: unit.optional(),
  ...fromTo(field.amount),
});

const specialPriceStep = z.strictObject({
  field: z.literal('specialPrice'),
  priceListId: field.id.nullable(),
  partnerId: field.id.nullable(),
  unit,
  fromQty: field.qty,
  taxIncluded: z.boolean(),
  ...fromTo(field.price),
});

export const priceStep = z.discriminatedUnion('field', [
  ownPriceStep,
  specialPriceStep,
]);
export type PriceStep = z.output<typeof priceStep>;
export type SpecialPriceStep = z.output<typeof specialPriceStep>;

/** One value of a product, from what it is to what it becomes. */
export const step = z.discriminatedUnion('field', [
  ownPriceStep,
  specialPriceStep,
  z.strictObject({
    field: z.enum(['groupId', 'taxRateId']),
    ...fromTo(field.id.nullable()),
  }),
  z.strictObject({field: z.literal('active'), ...fromTo(z.boolean())}),
]);
export type Step = z.output<typeof step>;

export const productSteps = z.object({
  productId: field.id,
  steps: z.array(step).min(1).max(MOST_STEPS),
});
export type ProductSteps = z.output<typeof productSteps>;

export const STEP_KINDS = ['prices', 'groupId', 'taxRateId', 'active'] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const kindOf = ({field}: Step): StepKind =>
  STEP_KINDS.find(kind => kind === field) ?? 'prices';

export const isSpecial = (step: Step) => step.field === 'specialPrice';

export const mayTake = (roles: Roles, step: Step) =>
  can(roles, isSpecial(step) ? 'setPrices' : 'editProducts');

export const reversed = <Any extends Step>(step: Any): Any => ({
  ...step,
  before: step.after,
  after: step.before,
});

/** What tells apart the values that steps change. */
export const stepKey = (productId: string, step: Step) =>
  isSpecial(step)
    ? specialPriceKey({...step, productId})
    : [productId, step.field, 'unit' in step ? step.unit : ''].join();

/** A product's prices in lists and agreements, by `specialPriceKey`. */
export type SpecialsByKey = ReadonlyMap<string, SpecialPrice>;

/** Whether the value is still the one that the step starts from. */
export function startsFrom(
  step: Step,
  product: Product,
  specials: SpecialsByKey,
) {
  if (isSpecial(step)) {
    const held = specials.get(stepKey(product.id, step));
    return held?.price === step.before && held.taxIncluded === step.taxIncluded;
  }
  if (!('unit' in step) || step.unit === undefined)
    return product[step.field] === step.before;
  const pack = product.packs.find(({unit}) => unit === step.unit);
  return pack?.[step.field] === step.before;
}

/** The product after those steps. Special prices are no part of it. */
export const afterSteps = <Whole extends Product>(
  product: Whole,
  steps: readonly Step[],
) =>
  steps.reduce((now: Whole, step): Whole => {
    if (isSpecial(step)) return now;
    const change = {[step.field]: step.after};
    if (!('unit' in step) || step.unit === undefined)
      return {...now, ...change};
    const packs = now.packs.map(pack =>
      pack.unit === step.unit ? {...pack, ...change} : pack,
    );
    return {...now, packs};
  }, product);

export const specialAfter = (
  productId: string,
  {field, before, after, ...where}: SpecialPriceStep,
): SpecialPrice => ({...where, productId, price: after});
