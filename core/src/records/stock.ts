import type {StockLevel, StockMovement} from '../api/stock';
import type {Holding} from '../books/entries';
import {averageCost} from '../books/valuation';
import {fixed} from '../numbers/decimal';
import {can, canRead} from '../roles/permissions';
import type {Roles} from '../roles/roles';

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
