import {z} from 'zod';
import {MOST_PRODUCTS} from '../bulk/steps';
import * as field from '../checks/fields';
import {saleBelowCost} from '../margins/belowCost';
import {squeeze} from '../margins/squeeze';
import {byId} from './paging';
import {defineRoutes} from './route';

const text = z.string();

/** The most products, or sales, that one reply holds. */
export const MOST_SHOWN = 100;

const listCustomers = z.object({
  priceListId: text,
  count: z.number(),
  /** The first few. */
  names: z.array(text),
});
export type ListCustomers = z.output<typeof listCustomers>;

export const marginsRoutes = defineRoutes({
  listCostRises: {
    method: 'GET',
    path: '/cost-rises',
    summary: 'The prices and customers that a dearer purchase squeezes',
    access: 'seeProfit',
    query: z.object({
      productId: field.id.optional(),
      /** Only the products on this purchase. */
      documentId: field.id.optional(),
    }),
    reply: z.object({
      items: z.array(squeeze),
      total: z.number(),
      customers: z.array(listCustomers),
    }),
  },
  keepPrices: {
    method: 'POST',
    path: '/cost-rises/keep',
    summary:
      'Accept what these purchases cost, and leave the prices as they are',
    access: 'setPrices',
    body: z.object({
      products: z
        .array(z.object({productId: field.id, documentId: field.id}))
        .min(1)
        .max(MOST_PRODUCTS),
    }),
    status: 204,
  },
  listSalesBelowCost: {
    method: 'GET',
    path: '/products/:id/sales-below-cost',
    summary: 'The sales behind a product’s warning, latest first',
    access: 'seeCost',
    params: byId,
    reply: z.object({
      name: text,
      unit: text,
      items: z.array(saleBelowCost),
      total: z.number(),
    }),
  },
});
