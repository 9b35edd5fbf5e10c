import {z} from 'zod';

const text = z.string();

/** One change to what a member card holds. */
export const cardChange = z.object({
  id: text,
  type: z.enum([
    'receipt',
    'payment',
    'sale',
    'sale_return',
    'adjustment',
    'opening',
  ]),
  createdAt: text,
  /** Below zero where money left the card. */
  amount: text,
  /** What the card held afterwards. */
  balance: text,
  documentId: text.nullable(),
  number: text.nullable(),
  /** It undoes its document, which was voided. */
  reversal: z.boolean(),
  /** The owner's reason for an adjustment. Absent for roles that do not see Activity. */
  note: text.nullish(),
});
export type CardChange = z.output<typeof cardChange>;
