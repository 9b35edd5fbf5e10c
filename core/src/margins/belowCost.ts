import {z} from 'zod';

/** How long after the day of its entry a sale below cost is warned of. */
export const BELOW_COST_DAYS = 7;

const text = z.string();

/** What one sale took for one product, where that was less than it cost. Figures are without tax, for the product's own unit. */
export const saleBelowCost = z.object({
  date: text,
  qty: text,
  price: text,
  cost: text,
  /** Absent for roles that cannot read sales. */
  sale: z
    .object({
      id: text,
      number: text,
      partnerName: text.nullable(),
      salespersonName: text,
    })
    .optional(),
});
export type SaleBelowCost = z.output<typeof saleBelowCost>;
