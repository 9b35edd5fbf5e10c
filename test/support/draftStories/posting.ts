import {countDifferences} from '@stockslip/core/drafts/count';
import {amountOn, draftFigures} from '@stockslip/core/drafts/figures';
import {inlineErrorsOf} from '@stockslip/core/drafts/inlineErrors';
import {requestOf} from '@stockslip/core/drafts/request';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {expect} from 'vitest';

const plain = figure => dec(figure).toString();

function asShown(draft, today) {
  const {lines, net, taxes, total, paid, waived} = draftFigures(draft);
  return {
    date: draft.date ?? today,
    salespersonId: draft.salesperson.id,
    sums: {net, taxes, total, paid, waived},
    goods: lines.map(line => [
      line.unit,
      ...[line.factor, line.qty, amountOn(draft, line)].map(plain),
    ]),
    differences: countDifferences(draft.lines),
  };
}

const asBooked = ({
  date,
  salespersonId,
  net,
  taxes,
  total,
  paid,
  waived,
  lines,
}) => ({
  date,
  salespersonId,
  sums: {net, taxes, total, paid, waived},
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
}

export async function postAsShown(shop, {phone, draft}) {
  const shown = draft();
  const outcome = await phone.post(shown);
  expectBooked(shop, shown, outcome);
  return outcome;
}
