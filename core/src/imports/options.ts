import {z} from 'zod';
import * as field from '../checks/fields';
import {PARTNER_KINDS} from '../records/schemas';
import {LANGUAGES} from '../text/languages';
import {ALL_FIELDS} from './fields';
import {ENCODINGS} from './limits';
import {DECISIONS} from './remarks';

export const importField = z.enum(ALL_FIELDS);
const language = z.enum(LANGUAGES).default('en');

/** The body is the file, so anything with a structure travels in the query, as JSON. */
const asJson = <Schema extends z.ZodType>(schema: Schema, meaning: string) =>
  z
    .string()
    .describe(meaning)
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.issues.push({
          code: 'custom',
          message: field.problem('invalid'),
          input: text,
        });
        return z.NEVER;
      }
    })
    .pipe(schema);

export const importOptions = z.object({
  commit: z.stringbool().default(false),
  language,
  mapping: asJson(
    z.record(z.string().regex(/^\d+$/), importField.nullable()),
    'JSON: the field of each column that was misread, by index, or null to ignore it',
  ).optional(),
  warehouses: asJson(
    z.record(z.string(), field.id.nullable()),
    'JSON: the warehouse id for a place that the file names, or null to create one',
  ).optional(),
  /** Decides figures such as 1,234 where their column does not. */
  decimalSign: z.enum(['.', ',']).optional(),
  /** Decides dates such as 01/02/2026 where their column does not. */
  dateOrder: z.enum(DECISIONS.dateOrder.answers).optional(),
  /** For rows that state no kind. */
  partnerKind: z.enum(PARTNER_KINDS).optional(),
  /** Shown in the list of imports. */
  fileName: field.text(field.TEXT_LIMITS.note).optional(),
  sheet: z.string().optional(),
  encoding: z.enum(ENCODINGS).optional(),
  /** For rows that have the code, barcode or name of an earlier row. */
  repeats: z.enum(DECISIONS.repeats.answers).optional(),
  /** For a product whose shops or lots have different prices or costs. */
  prices: z.enum(DECISIONS.prices.answers).optional(),
  /** For new records with a code, barcode or phone such as 6.9E+12. */
  lostDigits: z.enum(DECISIONS.lostDigits.answers).optional(),
  /** For rows that resemble a stored record, but have another code, barcode or address. */
  lookalikes: z.enum(DECISIONS.lookalikes.answers).optional(),
  /** For rows that have a stored record's name, but another specification or phone. */
  namesakes: z.enum(DECISIONS.namesakes.answers).optional(),
  /** For rows that call an inactive record active. */
  inactive: z.enum(DECISIONS.inactive.answers).optional(),
  totalsAndHeadings: z.enum(DECISIONS.totalsAndHeadings.answers).optional(),
});
export type ImportOptions = z.output<typeof importOptions>;
