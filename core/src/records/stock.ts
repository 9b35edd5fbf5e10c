import {z} from 'zod';
import {batch, type Batch} from '../batches/batch';
import type {Holding} from '../books/entries';
import {averageCost} from '../books/valuation';
import {fixed, isZero} from '../numbers/decimal';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';

export const stockLevel = z.object({
  productId: z.string(),
  warehouseId: z.string(),
  qty: z.string(),
  /** What is left on open customer orders, and on open supplier orders. A pull leaves out either where it is 0. */
  reserved: z.string().optional(),
  incoming: z.string().optional(),
  /** A dated product's batches, soonest first. The rest of `qty` has no date. */
  batches: z.array(batch).optional(),
  avgCost: z.string().optional(),
  value: z.string().optional(),
  updatedAt: z.string(),
});
export type StockLevel = z.output<typeof stockLevel>;

export interface HeldStock extends Omit<Holding, 'lowCost' | 'highCost'> {
  costPrice: string;
  batches?: Batch[] | null;
  reserved?: string;
  incoming?: string;
  updatedAt: string;
}

export function stockSeenBy(roles: Roles, held: HeldStock): StockLevel {
  const {productId, warehouseId, qty, value, updatedAt} = held;
  const level: StockLevel = {productId, warehouseId, qty, updatedAt};
  for (const name of ['reserved', 'incoming'] as const)
    if (held[name] && !isZero(held[name])) level[name] = held[name];
  if (held.batches) level.batches = held.batches;
  if (!can(roles, 'seeCost')) return level;
  const avgCost = fixed(averageCost(held, held.costPrice), 'price');
  return {...level, avgCost, value};
}

/** A level as `GET /stock` lists it, with every figure stated. */
export const listedStock = (roles: Roles, held: HeldStock): StockLevel => ({
  reserved: '0.000',
  incoming: '0.000',
  ...stockSeenBy(roles, held),
});
