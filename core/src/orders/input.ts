import {z} from 'zod';
import * as field from '../checks/fields';
import {documentInput, MOST_LINES} from '../documents/input';
import {ORDER_KINDS} from './kinds';

const line = documentInput.shape.lines.element.pick({
  productId: true,
  unit: true,
  factor: true,
  qty: true,
  price: true,
  priceFactor: true,
  discount: true,
  taxRateId: true,
});

const contents = z.object({
  warehouseId: field.id,
  dueDate: field.day.nullish(),
  driverId: field.id.nullish(),
  salespersonId: field.id.optional(),
  taxIncluded: z.boolean().optional(),
  reference: documentInput.shape.reference,
  note: field.note,
  lines: z.array(line).min(1).max(MOST_LINES),
});

export const newOrder = contents.extend({
  id: field.id.optional().describe('Give one, and a repeat makes no second'),
  kind: z.enum(ORDER_KINDS),
  partnerId: field.id,
});
export type NewOrder = z.output<typeof newOrder>;

export const orderChanges = contents.partial().extend({
  revision: z
    .int()
    .optional()
    .describe(
      'The one that was edited. If it is not the latest, this is refused',
    ),
});
export type OrderChanges = z.output<typeof orderChanges>;
