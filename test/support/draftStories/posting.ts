import {shiftDay} from '@stockslip/core/dates/calendar';
import {countDifferences} from '@stockslip/core/drafts/count';
import {amountOn, draftFigures} from '@stockslip/core/drafts/figures';
import {inlineErrorsOf} from '@stockslip/core/drafts/inlineErrors';
import {lacksDate, withBatch} from '@stockslip/core/drafts/lineBatches';
import {requestOf} from '@stockslip/core/drafts/request';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {expect} from 'vitest';

const plain = figure => dec(figure).toString();

const sumsOf = ({net, taxes, total, paid, waived, change, payments}) => ({
  net,
  taxes,
  total,
  paid,
  waived,
  change,
  payments: payments.map(({name, ...payment}) => payment),
});

function asShown(draft, today) {
  const {lines, ...figures} = draftFigures(draft);
  return {
    date: draft.date ?? today,
    salespersonId: draft.salesperson.id,
    sums: sumsOf(figures),
    goods: lines.map(line => [
      line.unit,
      ...[line.factor, line.qty, amountOn(draft, line)].map(plain),
    ]),
    differences: countDifferences(draft.lines),
  };
}

const asBooked = ({date, salespersonId, lines, ...figures}) => ({
  date,
  salespersonId,
  sums: sumsOf(figures),
  goods: lines
    .filter(line => line.productId)
    .map(line => [
      line.unit,
      ...[line.factor, line.countedQty ?? line.qty, line.amount].map(plain),
    ]),
  differences: new Map(
    lines
      .filter(line => line.bookQty && !isZero(line.qty))
      .map(line => [line.productId, plain(line.qty)]),
  ),
});

/** A post must be accepted, and booked as the editor showed it. */
export function expectBooked(shop, draft, outcome) {
  const sent = JSON.stringify(requestOf(draft));
  expect(outcome.error?.message ?? outcome.kind, sent).toBe('posted');
  expect([...inlineErrorsOf(draft).lines.values()], sent).toEqual([]);
  expect(asBooked(outcome.document), sent).toEqual(
    asShown(draft, shop.today()),
  );
  shop.standing.set(draft.id, outcome.document);
  const {payments, change, rounding} = outcome.document;
  if (payments.length > 1) shop.note('split');
  if (change) shop.note('change given');
  if (!isZero(rounding)) shop.note('cash rounded');
}

/** Answers the question that Post asks about dated goods that are bought. */
export const giveDates = ({dice, today}, {edit}) =>
  edit(draft => {
    if (!draft.lines.some(line => lacksDate(draft, line))) return draft;
    const expiresOn = shiftDay(today(), 30 + dice.below(3));
    const dated = line =>
      lacksDate(draft, line) ? withBatch(line, {expiresOn}) : line;
    return {...draft, lines: draft.lines.map(dated)};
  });

export async function postAsShown(shop, editor) {
  const {phone, draft} = editor;
  giveDates(shop, editor);
  const shown = draft();
  const outcome = await phone.post(shown);
  expectBooked(shop, shown, outcome);
  return outcome;
}
