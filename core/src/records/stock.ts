import {z} from 'zod';
import type {Holding} from '../books/entries';
import {averageCost} from '../books/valuation';
import {DOCUMENT_TYPES} from '../documents/types';
import {fixed} from '../numbers/decimal';
import {can, canRead} from '../roles/permissions';
import type {Roles} from '../roles/roles';

export const stockLevel = z.object({
  productId: z.string(),
  warehouseId: z.string(),
  qty: z.string(),
  avgCost: z.string().optional(),
  value: z.string().optional(),
  updatedAt: z.string(),
});
export type StockLevel = z.output<typeof stockLevel>;

export const stockMovement = z.object({
  type: z.enum([...DOCUMENT_TYPES, 'opening']),
  /** Null for opening stock, and for a document that the caller may not read. */
  documentId: z.string().nullable(),
  number: z.string().nullable(),
  date: z.string().nullable(),
  warehouseId: z.string(),
  qty: z.string(),
  value: z.string().optional(),
});
export type StockMovement = z.output<typeof stockMovement>;

export interface HeldStock extends Omit<Holding, 'lowCost' | 'highCost'> {
  costPrice: string;
  updatedAt: string;
}

export function stockSeenBy(roles: Roles, held: HeldStock): StockLevel {
  const {productId, warehouseId, qty, value, updatedAt} = held;
  if (!can(roles, 'seeCost')) return {productId, warehouseId, qty, updatedAt};
  const avgCost = fixed(averageCost(held, held.costPrice), 'price');
  return {productId, warehouseId, qty, avgCost, value, updatedAt};
}

export function movementSeenBy(
  roles: Roles,
  {
    type,
    documentId,
    number,
    date,
    warehouseId,
    qty,
    value,
  }: Required<StockMovement>,
): StockMovement {
  const opens = type === 'opening';
  const readable = !opens && canRead(roles, type);
  return {
    type,
    documentId: readable ? documentId : null,
    number: readable ? number : null,
    date: opens ? null : date,
    warehouseId,
    qty,
    ...(can(roles, 'seeCost') && {value}),
  };
}
