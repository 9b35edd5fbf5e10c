// What linked returns come to. Like the model, it shares no code with the product.
import {amountOf, divide, millionths, total, UNIT} from './arithmetic';
import {cast} from './records';

const CENT = UNIT / 100n;

const written = figure =>
  `${figure / UNIT}.${String(figure % UNIT).padStart(6, '0')}`;

const between = (low, figure, high) =>
  figure < low ? low : figure > high ? high : figure;

const unitsOf = ({productId, unit, qty}) =>
  millionths(qty) * BigInt(unit ? cast.products[productId].packs[0].factor : 1);

/** Hands out `whole` in step with `size`: the share of all so far, rounded, less what has gone. */
function sharer(whole, size) {
  let [back, given] = [0n, 0n];
  return (part, stated?) => {
    back += part;
    const share = size ? divide(whole * back, size * CENT) * CENT - given : 0n;
    const amount = between(0n, stated ?? share, whole - given);
    given += amount;
    return amount;
  };
}

/** Documents in posting order, with each linked return's amounts, round-off and warehouse filled in. */
export function withShares(documents) {
  const byId = new Map(documents.map(one => [one.id, one]));
  const sharers = {};
  return documents.map(document => {
    if (!document.sourceId) return document;
    const source = byId.get(document.sourceId);
    const {ofLine, ofWaived} = (sharers[source.id] ??= {
      ofLine: source.lines.map(line => sharer(amountOf(line), unitsOf(line))),
      ofWaived: sharer(millionths(source.waived), total(source.lines)),
    });
    const lines = document.lines.map(line => {
      const at =
        line.sourceLine ??
        source.lines.findIndex(sold => sold.productId === line.productId);
      const stated = line.price ? amountOf(line) : undefined;
      return {...line, amount: written(ofLine[at](unitsOf(line), stated))};
    });
    return {
      ...document,
      warehouseId: document.warehouseId ?? source.warehouseId,
      waived: written(ofWaived(total(lines))),
      lines,
    };
  });
}

/** What the last of these documents, a linked return, gives back. */
export function refundDue(documents) {
  const {lines, waived} = withShares(documents).at(-1);
  return written(total(lines) - millionths(waived));
}
