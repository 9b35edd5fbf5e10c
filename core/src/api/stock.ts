import {z} from 'zod';
import {DOCUMENT_TYPES} from '../documents/types';
import * as field from './fields';
import {defineRoutes} from './route';

export const stockLevel = z.object({
  productId: z.string(),
  warehouseId: z.string(),
  qty: z.string(),
  avgCost: z.string().optional(),
  value: z.string().optional(),
  updatedAt: z.string(),
});
export type StockLevel = z.output<typeof stockLevel>;

const stockMovement = z.object({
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

export const stockRoutes = defineRoutes({
  listStock: {
    method: 'GET',
    path: '/stock',
    summary: 'Stock of each product in each warehouse',
    access: 'staff',
    query: field.listQuery.extend({
      productId: field.id.optional(),
      warehouseId: field.id.optional(),
    }),
    reply: field.pageOf(stockLevel),
  },
  listMovements: {
    method: 'GET',
    path: '/products/:id/movements',
    summary: 'A product’s movements, newest first',
    access: 'staff',
    params: field.byId,
    query: field.listQuery.omit({q: true}),
    reply: field.pageOf(stockMovement),
  },
});
