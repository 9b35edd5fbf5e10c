import {z} from 'zod';
import * as field from '../checks/fields';
import {newPriceList, priceList} from '../prices/priceLists';
import {PRICE_ORIGINS} from '../prices/origins';
import {
  givenPrice,
  MOST_PRICES_AT_ONCE,
  specialPrice,
} from '../prices/specialPrices';
import {byId, listQuery, pageOf} from './paging';
import {recordRoutes} from './records';
import {defineRoutes} from './route';

export const priceListRoutes = recordRoutes({
  path: '/price-lists',
  noun: 'price list',
  reply: priceList,
  fresh: newPriceList,
  read: 'seeCustomerPrices',
  update: 'setPrices',
});

const namedPrice = specialPrice.extend({
  productCode: z.string(),
  productName: z.string(),
  /** The name of the list or of the customer. */
  holderName: z.string(),
});
export type NamedPrice = z.output<typeof namedPrice>;

const reading = {
  method: 'GET',
  access: 'seeCustomerPrices',
  params: byId,
  query: listQuery,
  reply: pageOf(namedPrice),
} as const;

const setting = {
  method: 'POST',
  access: 'setPrices',
  params: byId,
  body: z.object({prices: z.array(givenPrice).min(1).max(MOST_PRICES_AT_ONCE)}),
  /** How many were added, changed or removed. */
  reply: z.object({changed: z.number()}),
} as const;

export const pricesRoutes = defineRoutes({
  listPriceLists: priceListRoutes.list,
  getPriceList: priceListRoutes.get,
  createPriceList: priceListRoutes.create,
  updatePriceList: priceListRoutes.update,
  listListPrices: {
    ...reading,
    path: '/price-lists/:id/prices',
    summary: 'A list’s own prices and quantity breaks, by product name',
  },
  setListPrices: {
    ...setting,
    path: '/price-lists/:id/prices',
    summary: 'Set some of a list’s own prices. A null price removes one',
  },
  listAgreedPrices: {
    ...reading,
    path: '/partners/:id/prices',
    summary: 'The prices agreed with a customer, by product name',
  },
  setAgreedPrices: {
    ...setting,
    path: '/partners/:id/prices',
    summary: 'Agree some prices with a customer. A null price removes one',
  },
  listProductPrices: {
    ...reading,
    path: '/products/:id/prices',
    summary: 'A product’s prices in lists and agreements, the lists’ first',
  },
  getPrice: {
    method: 'GET',
    path: '/prices',
    summary: 'The price that the editor would fill in on a sale',
    access: 'seeCustomerPrices',
    query: z.object({
      productId: field.id,
      partnerId: field.id.optional(),
      unit: field.text(field.TEXT_LIMITS.unit).optional(),
      qty: field.positiveQty.optional(),
    }),
    reply: z.object({
      price: z.string(),
      discount: z.string(),
      source: z.enum(PRICE_ORIGINS),
      taxIncluded: z.boolean(),
    }),
  },
});
