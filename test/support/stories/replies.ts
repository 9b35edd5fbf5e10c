import assert from 'node:assert/strict';
import {millionths, paidOn, sumOf} from './arithmetic';

const figures = (read, {net, tax}) => ({net: read(net), tax: read(tax)});

/** The stories pay cash last. */
const changeOn = ({tendered, payments, paid}) =>
  tendered
    ? millionths(tendered) - millionths(payments?.at(-1).amount ?? paid)
    : 0n;

/** Fails unless a posted document's lines add up to each rate's figures, and those to its total. */
function checkSums({number, lines, taxes, total, ...whole}) {
  const added = some => ({
    net: sumOf(some.map(one => millionths(one.net))),
    tax: sumOf(some.map(one => millionths(one.tax))),
  });
  for (const rate of taxes)
    assert.deepEqual(
      added(lines.filter(line => line.taxRateId === rate.taxRateId)),
      figures(millionths, rate),
      `expected the lines of ${number} to add up to its tax at ${rate.percent}%`,
    );
  const {net, tax} = figures(millionths, whole);
  assert.deepEqual(
    [added(taxes).tax, millionths(total)],
    [tax, net + tax],
    `expected the total of ${number} to be its net and its rates’ tax`,
  );
}

/** Fails unless each document was answered with figures that add up, and are the model's. Both are by id. */
export function checkReplies(replies, bills, ids) {
  for (const [id, reply] of replies) {
    const bill = bills.get(id);
    checkSums(reply);
    assert.deepEqual(
      {
        id,
        total: millionths(reply.total),
        waived: millionths(reply.waived),
        paid: millionths(reply.paid),
        change: millionths(reply.change ?? '0'),
        lines: reply.lines.map(line => ({
          rate: line.taxRateId,
          ...figures(millionths, line),
        })),
      },
      {
        id,
        total: bill.total,
        waived: bill.waived,
        paid:
          bill.paid || bill.payments ? paidOn(bill) : millionths(reply.paid),
        change: changeOn(bill),
        lines: bill.lines.map(line => ({
          rate: ids[line.rate] ?? null,
          ...figures(BigInt, line),
        })),
      },
    );
  }
}
