import {z} from 'zod';
import {closingInput, closingProblems, justAfter} from '../cash/closing';
import * as field from '../checks/fields';
import type {FieldProblems} from '../checks/problems';
import {
  documentInput,
  LONGEST_WAIT_SECONDS,
  MOST_LINES,
} from '../documents/input';
import {dec, isZero} from '../numbers/decimal';

/** A count of a van's goods and cash, and what is taken off it straight afterwards. */
export const vanSettlementInput = documentInput
  .pick({
    id: true,
    date: true,
    waitedSeconds: true,
    salespersonId: true,
    note: true,
  })
  .extend({
    warehouseId: field.id,
    toWarehouseId: field.id.nullish(),
    /** How long the counting took. If someone else has settled the van since it began, this is refused. */
    countingSeconds: z.number().min(0).max(LONGEST_WAIT_SECONDS).default(0),
    /** A settlement that stands. It is voided, and this one takes its place in time. */
    replacesId: field.id.nullish(),
    /** One for each product, in its own unit. */
    lines: z
      .array(
        z.object({
          productId: field.id,
          countedQty: field.qty,
          backQty: field.qty.default('0.000'),
        }),
      )
      .min(1)
      .max(MOST_LINES),
    cash: closingInput
      .pick({
        accountId: true,
        counted: true,
        pieces: true,
        banked: true,
        toAccountId: true,
      })
      .nullish(),
  });
export type VanSettlementInput = z.output<typeof vanSettlementInput>;

export const goingBack = ({lines}: VanSettlementInput) =>
  lines.filter(({backQty}) => !isZero(backQty));

export function settlementProblems(input: VanSettlementInput) {
  const {id, lines, cash, warehouseId, toWarehouseId} = input;
  const problems: FieldProblems = {};
  const seen = new Set<string>();
  lines.forEach(({productId, countedQty, backQty}, at) => {
    if (seen.has(productId)) problems[`lines.${at}.productId`] = 'must_differ';
    if (dec(backQty).gt(countedQty))
      problems[`lines.${at}.backQty`] = 'exceeds_total';
    seen.add(productId);
  });
  if (!toWarehouseId && goingBack(input).length > 0)
    problems.toWarehouseId = 'required';
  if (toWarehouseId === warehouseId) problems.toWarehouseId = 'must_differ';
  if (cash)
    for (const [path, problem] of Object.entries(
      closingProblems({id, ...cash}),
    ))
      problems[`cash.${path}`] = problem;
  return problems;
}

const headerOf = (input: VanSettlementInput) => {
  const {date, waitedSeconds, salespersonId, note} = input;
  return {date, waitedSeconds, salespersonId, note};
};

export const stockCountOf = (input: VanSettlementInput) =>
  documentInput.parse({
    ...headerOf(input),
    id: input.id,
    type: 'count',
    replacesId: input.replacesId,
    warehouseId: input.warehouseId,
    lines: input.lines.map(({productId, countedQty}) => ({
      productId,
      countedQty,
    })),
  });

export const transferBackOf = (
  input: VanSettlementInput,
  ids: {id: string; replacesId?: string | null},
) =>
  documentInput.parse({
    ...headerOf(input),
    ...ids,
    type: 'transfer',
    waitedSeconds: justAfter(input.waitedSeconds),
    warehouseId: input.warehouseId,
    toWarehouseId: input.toWarehouseId,
    lines: goingBack(input).map(({productId, backQty: qty}) => ({
      productId,
      qty,
    })),
  });

export const closingOf = (input: VanSettlementInput, id: string) =>
  input.cash && {...headerOf(input), ...input.cash, id};
