import {z} from 'zod';
import {priceRule} from '../bulk/repricing';
import {shownStep} from '../bulk/sellingPrices';
import {givenStep, MOST_PRODUCTS, MOST_STEPS, STEP_KINDS} from '../bulk/steps';
import * as field from '../checks/fields';
import {byId} from './paging';
import {defineRoutes} from './route';

const text = z.string();

const wanted = z.discriminatedUnion('kind', [
  z.strictObject({kind: z.literal('prices'), rule: priceRule}),
  z.strictObject({
    kind: z.enum(['groupId', 'taxRateId']),
    to: field.id.nullable(),
  }),
  z.strictObject({kind: z.enum(['active', 'dated']), to: z.boolean()}),
]);
export type WantedChange = z.output<typeof wanted>;

const shownProduct = z.object({
  productId: text,
  name: text,
  unit: text,
  /** Without tax, for one of its own unit. Only a preview of prices has it. */
  cost: text.nullable().optional(),
  lines: z.array(shownStep),
});
export type ShownProduct = z.output<typeof shownProduct>;

const preview = z.object({
  /** Only those that would change. */
  products: z.array(shownProduct),
  /** The names of the products that cannot be repriced. */
  noCost: z.array(text),
  noPrice: z.array(text),
  /** How many new prices are below cost. */
  underCost: z.number(),
});
export type BulkPreview = z.output<typeof preview>;

const pastProduct = shownProduct.extend({
  /** `changed`: every value has been changed since. `blocked`: its old group, rate or barcode can no longer be had. */
  state: z.enum(['applied', 'undone', 'changed', 'blocked']),
});
export type PastProduct = z.output<typeof pastProduct>;

const pastChange = z.object({
  id: text,
  kind: z.enum(STEP_KINDS),
  staffName: text,
  createdAt: text,
  products: z.array(pastProduct),
});
export type PastBulkChange = z.output<typeof pastChange>;

/** How many products were changed. */
const changed = z.object({changed: z.number()});

export const bulkRoutes = defineRoutes({
  previewBulkChange: {
    method: 'POST',
    path: '/bulk-changes/preview',
    summary: 'What a change to many products would come to',
    access: 'editProducts',
    changesNothing: true,
    body: z.object({
      productIds: z.array(field.id).min(1).max(MOST_PRODUCTS),
      change: wanted,
    }),
    reply: preview,
  },
  applyBulkChange: {
    method: 'POST',
    path: '/bulk-changes',
    summary:
      'Take exactly these steps, or none if a value is no longer their `before`',
    access: 'seeCost',
    bodyLimit: 6 * 1024 * 1024,
    slow: true,
    body: z.object({
      id: field.id,
      steps: z.array(givenStep).min(1).max(MOST_STEPS),
    }),
    reply: changed,
  },
  getBulkChange: {
    method: 'GET',
    path: '/bulk-changes/:id',
    summary: 'A change to many products, and what of it can still be undone',
    access: 'seeCost',
    params: byId,
    reply: pastChange,
  },
  undoBulkChange: {
    method: 'POST',
    path: '/bulk-changes/:id/undo',
    summary: 'Put back each value that has not been changed since',
    access: 'seeCost',
    slow: true,
    params: byId,
    reply: changed,
  },
});
