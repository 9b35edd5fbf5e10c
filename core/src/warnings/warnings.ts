import {z} from 'zod';
import {daysBetween, type Day} from '../dates/calendar';
import {dec, fixed, type DecimalSource} from '../numbers/decimal';
import type {Product} from '../records/schemas';
import {can, type Permission} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import {dueBefore, overdueOf, type Debt} from './ageing';

export const WARNING_KINDS = [
  'low_stock',
  'over_stock',
  'overdue',
  'cost_rise',
  'below_cost',
  'expiring',
] as const;
export const warningKind = z.enum(WARNING_KINDS);

export const warning = z.object({
  id: z.string(),
  kind: warningKind,
  refId: z.string(),
  message: z.string(),
  createdAt: z.string(),
  /** The product's or partner's name. With the next three, it lets the app word the warning. */
  name: z.string(),
  /** The quantity in stock or expiring, the amount overdue, the risen cost, or the price of the latest sale below cost. */
  figure: z.string(),
  /** The minimum, the maximum, or the days that the longest overdue bill was given. For expiry, the days ahead. For a margin, the cost before the rise, or that of the sale. */
  limit: z.string(),
  unit: z.string().nullable(),
  /** The product's, which may be all that tells it from another. */
  spec: z.string().nullish(),
  /** Only for `expiring`: the soonest date, and for those who may see cost what the goods are worth. */
  expiresOn: z.string().optional(),
  value: z.string().optional(),
});
export type Warning = z.output<typeof warning>;

export type WarningKind = Warning['kind'];

/** Those about margins and expiry are left out while there are none. */
export const warningCounts = z.object({
  low_stock: z.number(),
  over_stock: z.number(),
  overdue: z.number(),
  cost_rise: z.number().optional(),
  below_cost: z.number().optional(),
  expiring: z.number().optional(),
});
export type WarningCounts = z.output<typeof warningCounts>;

export const NO_WARNINGS = {low_stock: 0, over_stock: 0, overdue: 0};

/** A limit that a product or partner is past. */
export type WarningCause = Pick<Warning, 'kind' | 'refId' | 'figure' | 'limit'>;

/** `qty` is the total across warehouses. A product that is no longer traded raises no warning. */
export function stockWarning(
  {
    id,
    active,
    minStock,
    maxStock,
  }: Pick<Product, 'id' | 'active' | 'minStock' | 'maxStock'>,
  qty: DecimalSource,
): WarningCause | undefined {
  if (!active) return undefined;
  const held = dec(qty);
  const about = {refId: id, figure: fixed(held, 'qty')};
  if (minStock !== null && held.lt(minStock))
    return {...about, kind: 'low_stock', limit: minStock};
  if (maxStock !== null && held.gt(maxStock))
    return {...about, kind: 'over_stock', limit: maxStock};
  return undefined;
}

/** `bills` are the partner's receivable. Deactivating a customer does not settle them. */
export function overdueWarning(
  {id, bills}: {id: string} & Pick<Debt, 'bills'>,
  today: Day,
): WarningCause | undefined {
  const late = dueBefore(bills, today);
  if (late.length === 0) return undefined;
  const first = late.reduce((a, b) => (b.payBy < a.payBy ? b : a));
  return {
    kind: 'overdue',
    refId: id,
    figure: fixed(overdueOf(late, today), 'amount'),
    limit: String(daysBetween(first.date, first.payBy)),
  };
}

const SEEN_WITH: Partial<Record<WarningKind, Permission>> = {
  overdue: 'seeReceivables',
  cost_rise: 'seeProfit',
  below_cost: 'seeCost',
};

export const visibleWarningKinds = (roles: Roles) =>
  WARNING_KINDS.filter(kind => !SEEN_WITH[kind] || can(roles, SEEN_WITH[kind]));

/** The wording for programs that read the API. The app words its own, in the user's language. */
export function warningMessage({
  kind,
  name,
  figure,
  limit,
  unit,
  expiresOn,
}: WarningCause & Pick<Warning, 'name' | 'unit' | 'expiresOn'>) {
  if (kind === 'expiring')
    return `${name}: ${dec(figure).toString()} ${unit} expired or expiring within ${limit} days, the first on ${expiresOn}`;
  if (kind === 'overdue')
    return `${name}: ${figure} is still owed after ${limit} days`;
  if (kind === 'cost_rise')
    return `${name}: the cost has risen from ${limit} to ${figure} per ${unit}`;
  if (kind === 'below_cost')
    return `${name}: sold at ${figure} per ${unit}, below its cost of ${limit}`;
  const bound =
    kind === 'low_stock' ? 'below the minimum' : 'above the maximum';
  return `${name}: ${dec(figure).toString()} ${unit} in stock, ${bound} of ${dec(limit).toString()}`;
}
