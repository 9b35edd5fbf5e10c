import {z} from 'zod';
import * as field from '../checks/fields';
import {SHEET_FORMATS} from '../reports/sheet';
import {LANGUAGES} from '../text/languages';

/** How a spreadsheet is to be written. */
export const sheetQuery = z.object({
  format: z.enum(SHEET_FORMATS).default('xlsx'),
  language: z.enum(LANGUAGES).default('en'),
  decimalSign: z
    .enum(['.', ','])
    .default('.')
    .describe('For CSV. With a decimal comma, semicolons part the cells'),
});
export type SheetOptions = z.output<typeof sheetQuery>;

export const datedSheetQuery = sheetQuery.extend({
  from: field.day.optional(),
  to: field.day.optional(),
});
