import {z} from 'zod';
import * as field from '../checks/fields';
import {specialPriceKey, type SpecialPrice} from '../prices/specialPrices';
import type {Product} from '../records/schemas';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';

export const MOST_PRODUCTS = 5000;
export const MOST_STEPS = 20_000;

const fromTo = <Value extends z.ZodType>(value: Value) => ({
  before: value,
  after: value,
});

export const OWN_PRICES = ['retailPrice', 'wholesalePrice'] as const;

type Texts = Record<
  'amount' | 'price' | 'qty' | 'id' | 'unit',
  z.ZodType<string, string>
>;

/** A request's steps have their figures checked, while a reply's are only described. */
function stepsOf({amount, price, qty, id, unit}: Texts) {
  const prices = [
    z.strictObject({
      field: z.enum(OWN_PRICES),
      /** A pack with a price of its own. Left out for the product's own unit. */
      unit: unit.optional(),
      ...fromTo(amount),
    }),
    z.strictObject({
      field: z.literal('specialPrice'),
      priceListId: id.nullable(),
      partnerId: id.nullable(),
      unit,
      fromQty: qty,
      taxIncluded: z.boolean(),
      ...fromTo(price),
    }),
  ] as const;
  return {
    priceStep: z.discriminatedUnion('field', prices),
    step: z.discriminatedUnion('field', [
      ...prices,
      z.strictObject({
        field: z.enum(['groupId', 'taxRateId']),
        ...fromTo(id.nullable()),
      }),
      z.strictObject({
        field: z.enum(['active', 'dated']),
        ...fromTo(z.boolean()),
      }),
    ]),
  };
}

const text = z.string();
export const {step, priceStep} = stepsOf({
  amount: text,
  price: text,
  qty: text,
  id: text,
  unit: text,
});

/** One value of a product, from what it is to what it becomes. */
export type Step = z.output<typeof step>;
export type PriceStep = z.output<typeof priceStep>;
export type SpecialPriceStep = Extract<Step, {field: 'specialPrice'}>;

export const givenStep = z.object({
  productId: field.id,
  step: stepsOf({
    amount: field.amount,
    price: field.price,
    qty: field.qty,
    id: field.id,
    unit: field.text(field.TEXT_LIMITS.unit),
  }).step,
});
export type GivenStep = z.output<typeof givenStep>;

/** What to send, to apply just what is shown. */
export const stepsShown = (
  products: readonly {productId: string; lines: readonly {step: Step}[]}[],
) =>
  products.flatMap(({productId, lines}) =>
    lines.map(({step}) => ({productId, step})),
  );

export const STEP_KINDS = [
  'prices',
  'groupId',
  'taxRateId',
  'active',
  'dated',
] as const;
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
  if (step.field === 'dated' && product.service) return false;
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
