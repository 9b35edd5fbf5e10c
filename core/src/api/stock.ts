import {z} from 'zod';
import {batch} from '../batches/batch';
import * as field from '../checks/fields';
import {movementFilters, stockMovement} from '../losses/stockCard';
import {stockLevel} from '../records/stock';
import {byId, listQuery, pageOf} from './paging';
import {defineRoutes} from './route';
import {sheetQuery} from './sheetQuery';

/** Product ids are sent in the URL, which proxies keep to 8 KB. */
export const MOST_PRODUCTS_ASKED = 100;

const MOST_OPENING_BATCHES = 1000;

const earlierStockQuery = z.object({
  warehouseId: field.id,
  date: field.day,
  /** A voided count of that date. The answer is then the stock just before that count. */
  replacesId: field.id.optional(),
  /** Only the products of this group and of its sub-groups. */
  groupId: field.id.optional(),
  /** Separated by commas. Without it all products are listed, up to one more than a count can hold. */
  productIds: z
    .string()
    .transform(ids => ids.split(','))
    .pipe(z.array(field.id).max(MOST_PRODUCTS_ASKED))
    .optional(),
});
export type EarlierStockQuery = z.output<typeof earlierStockQuery>;

const openingStock = z.object({
  warehouseId: z.string(),
  qty: z.string(),
  unitCost: z.string(),
  /** The part of it that has dates, if any has. */
  batches: z.array(batch).optional(),
});
export type OpeningStockRow = z.output<typeof openingStock>;

export const stockRoutes = defineRoutes({
  listStock: {
    method: 'GET',
    path: '/stock',
    summary: 'Stock of each product in each warehouse',
    access: 'staff',
    query: listQuery.extend({
      productId: field.id.optional(),
      warehouseId: field.id.optional(),
    }),
    reply: pageOf(stockLevel),
  },
  listEarlierStock: {
    method: 'GET',
    path: '/stock/earlier',
    summary:
      'The quantities other than 0 that a warehouse held at the end of a day',
    access: 'staff',
    query: earlierStockQuery,
    reply: z.object({
      items: z.array(stockLevel.pick({productId: true, qty: true})),
    }),
  },
  listOpeningStock: {
    method: 'GET',
    path: '/products/:id/opening-stock',
    summary: 'What a product began with in each warehouse',
    access: 'seeOpeningStock',
    params: byId,
    reply: z.object({items: z.array(openingStock)}),
  },
  setOpeningStock: {
    method: 'PUT',
    path: '/products/:id/opening-stock',
    summary:
      'Correct what a product began with in one warehouse, and value what has moved since again',
    access: 'setTerms',
    params: byId,
    body: z.object({
      warehouseId: field.id,
      qty: field.signedQty,
      unitCost: field.price,
      /** For a dated product. Left out, the dates stay as far as the quantity allows. */
      batches: z
        .array(
          z.object({
            expiresOn: field.day,
            lot: field
              .optionalText(field.TEXT_LIMITS.code)
              .transform(lot => lot ?? null),
            qty: field.positiveQty,
          }),
        )
        .max(MOST_OPENING_BATCHES)
        .optional(),
    }),
    reply: openingStock,
  },
  listMovements: {
    method: 'GET',
    path: '/products/:id/movements',
    summary: 'A product’s movements with a running balance, newest first',
    access: 'staff',
    params: byId,
    query: listQuery.omit({q: true}).extend(movementFilters.shape),
    reply: pageOf(stockMovement),
  },
  exportMovements: {
    method: 'GET',
    path: '/products/:id/movements/export',
    summary: 'A product’s stock card as a spreadsheet, oldest first',
    access: 'staff',
    params: byId,
    query: sheetQuery.extend(movementFilters.shape),
    download: true,
  },
});
