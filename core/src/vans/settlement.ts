import {z} from 'zod';
import type {MovementKind} from '../books/entries';
import {cashCount} from '../cash/cashCount';
import {DOCUMENT_STATUSES, documentSummary} from '../documents/document';
import {dec, fixed, sum, type Decimal} from '../numbers/decimal';

const text = z.string();

/** The reasons for which goods come onto a van or leave it, in the order in which they are shown. */
export const GOODS_FLOWS = [
  'loaded',
  'sold',
  'returned',
  'writtenOff',
  'other',
] as const;
export type GoodsFlow = (typeof GOODS_FLOWS)[number];

const FLOW_OF: Partial<Record<MovementKind, GoodsFlow>> = {
  move_in: 'loaded',
  buy: 'loaded',
  sell: 'sold',
  take_back: 'returned',
  damaged_in: 'returned',
  discard: 'writtenOff',
  damaged_out: 'writtenOff',
};

const OUTWARD: readonly GoodsFlow[] = ['sold', 'writtenOff'];

/** In the product's own unit: began + loaded − sold + returned − writtenOff + other = expected. */
const vanProduct = z.object({
  productId: text,
  code: text,
  name: text,
  spec: text.nullable(),
  unit: text,
  packs: z.array(z.object({unit: text, factor: text})),
  began: text,
  loaded: text,
  sold: text,
  returned: text,
  writtenOff: text,
  /** Transfers out, returns to suppliers and other counts' differences. Below zero where goods left. */
  other: text,
  expected: text,
});
export type VanProduct = z.output<typeof vanProduct>;

/** What a van should hold at one moment, and why. */
export const expectedGoods = z.object({
  /** The settlement that the figures run from. With none, they run from the start of the day. */
  previous: z.object({id: text, number: text, settledAt: text}).nullable(),
  products: z.array(vanProduct),
});
export type ExpectedGoods = z.output<typeof expectedGoods>;

/** Explains a quantity by the movements that led up to it. */
export function explainGoods(
  expected: Decimal,
  moved: Partial<Record<MovementKind, string>>,
) {
  const movements = Object.entries(moved) as [MovementKind, string][];
  const flows = GOODS_FLOWS.map(flow => {
    const qty = sum(
      movements.filter(([kind]) => (FLOW_OF[kind] ?? 'other') === flow),
      ([, each]) => each,
    );
    return [flow, fixed(OUTWARD.includes(flow) ? qty.neg() : qty, 'qty')];
  });
  return {
    began: fixed(expected.minus(sum(movements, ([, qty]) => qty)), 'qty'),
    ...(Object.fromEntries(flows) as Record<GoodsFlow, string>),
    expected: fixed(expected, 'qty'),
  };
}

export const settledProduct = vanProduct.extend({
  /** Null where it was not counted. */
  counted: text.nullable(),
  /** What was transferred off the van. */
  back: text,
});

/** Below zero where more was found than expected. */
export const missingOf = (expected: string, counted: string) =>
  dec(expected).minus(counted);

/** A settlement as the books now stand. Its id, number and status are those of its stock count. */
export const vanSettlement = documentSummary
  .pick({
    id: true,
    number: true,
    date: true,
    salespersonId: true,
    salespersonName: true,
    note: true,
    replacesNumber: true,
    createdBy: true,
    createdAt: true,
  })
  .extend({
    status: z.enum(DOCUMENT_STATUSES),
    warehouseId: text,
    warehouseName: text,
    previous: expectedGoods.shape.previous,
    products: z.array(settledProduct),
    /** The transfer back, unless that alone is voided. */
    transfer: z
      .object({id: text, number: text, warehouseId: text, warehouseName: text})
      .nullable(),
    /** Absent where no cash was counted, and for those who may not see the account. */
    cash: cashCount
      .extend({
        id: text,
        number: text,
        accountId: text,
        accountName: text,
        counted: text,
      })
      .optional(),
  });
export type VanSettlement = z.output<typeof vanSettlement>;
