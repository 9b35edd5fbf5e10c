import {z} from 'zod';
import * as field from '../checks/fields';
import {LABEL_PRICES, MOST_LABELS} from '../productLabels/label';
import {LABEL_SHEET_NAMES} from '../productLabels/sheets';
import {product} from '../records/schemas';
import {pdfOptions} from './printouts';
import {defineRoutes} from './route';

const productUnit = z.object({
  productId: field.id,
  unit: field
    .text(field.TEXT_LIMITS.unit)
    .nullish()
    .describe('Left out, it is the product’s own'),
});
export type ProductUnit = z.output<typeof productUnit>;

const labelsWanted = pdfOptions.omit({paper: true}).extend({
  items: z
    .array(productUnit.extend({copies: z.int().min(1).default(1)}))
    .min(1)
    .max(MOST_LABELS),
  price: z.enum(LABEL_PRICES).default('retail'),
  sheet: z
    .enum(LABEL_SHEET_NAMES)
    .optional()
    .describe('Left out, it is the usual one for the company’s paper'),
  start: z
    .int()
    .min(1)
    .default(1)
    .describe('The first unused label of the first sheet, along each row'),
});
export type LabelsWanted = z.output<typeof labelsWanted>;

export const labelsRoutes = defineRoutes({
  makeLabelsPdf: {
    method: 'POST',
    path: '/labels/pdf',
    summary: 'Product labels, as a PDF for sheets of sticky labels',
    access: 'staff',
    body: labelsWanted,
    download: true,
    changesNothing: true,
  },
  giveBarcodes: {
    method: 'POST',
    path: '/products/barcodes',
    summary: 'Give an in-store barcode to each product or pack that has none',
    access: 'editProducts',
    slow: true,
    body: z.object({items: z.array(productUnit).min(1).max(MOST_LABELS)}),
    reply: z.object({given: z.int(), products: z.array(product)}),
  },
});
