import {z} from 'zod';
import * as field from '../checks/fields';
import type {FieldProblems} from '../checks/problems';
import {documentInput} from '../documents/input';
import {dec, isZero, sum} from '../numbers/decimal';
import type {Pieces} from './cashCount';

const MOST_KINDS = 40;

export const MOST_PIECES = 999_999;

/** A cash count, and what is taken out of the account straight after it. */
export const closingInput = documentInput
  .pick({
    id: true,
    date: true,
    waitedSeconds: true,
    replacesId: true,
    salespersonId: true,
    note: true,
  })
  .extend({
    accountId: field.id,
    counted: field.amount,
    pieces: z
      .array(
        z.object({
          value: field.positiveAmount,
          count: z.int().min(1).max(MOST_PIECES),
        }),
      )
      .max(MOST_KINDS)
      .default([]),
    banked: field.amount.default('0.00'),
    toAccountId: field.id.nullish(),
  });
export type ClosingInput = z.output<typeof closingInput>;

export const worthOf = (pieces: readonly Pieces[]) =>
  sum(pieces, ({value, count}) => dec(value).times(String(count)));

/** The device checks these before it keeps a closing, and the server on arrival. */
export function closingProblems(input: Omit<ClosingInput, 'note'>) {
  const {accountId, counted, pieces, banked, toAccountId, replacesId} = input;
  const problems: FieldProblems = {};
  if (pieces.length > 0 && !worthOf(pieces).eq(counted))
    problems.pieces = 'invalid';
  if (isZero(banked)) return problems;
  // What was banked is a document of its own, which a voided count leaves standing.
  if (replacesId) problems.banked = 'not_allowed';
  else if (dec(banked).gt(counted)) problems.banked = 'exceeds_total';
  if (!toAccountId) problems.toAccountId = 'required';
  else if (toAccountId === accountId) problems.toAccountId = 'must_differ';
  return problems;
}

export const countOf = ({
  counted,
  pieces,
  banked,
  toAccountId,
  ...header
}: ClosingInput) =>
  documentInput.parse({
    ...header,
    type: 'cash_count',
    lines: [{amount: counted}],
  });

/** A millisecond later than a count, so that a correction of that still goes before. */
export const justAfter = (waitedSeconds?: number | null) =>
  waitedSeconds && Math.max(waitedSeconds - 0.001, 0);

export const bankingOf = (
  {accountId, toAccountId, salespersonId, banked, waitedSeconds}: ClosingInput,
  id: string,
  count: {date: string},
) =>
  documentInput.parse({
    id,
    type: 'fund_transfer',
    date: count.date,
    waitedSeconds: justAfter(waitedSeconds),
    accountId,
    toAccountId,
    salespersonId,
    lines: [{amount: banked}],
  });
