// What linked returns come to. Like the model, it shares no code with the product.
import {
  amountOf,
  CENT,
  divide,
  millionths,
  total,
  UNIT,
  written,
} from './arithmetic';
import {unitsOf} from './records';

const between = (low, figure, high) =>
  figure < low ? low : figure > high ? high : figure;

const pointsOf = ({memberCardId, lines}) =>
  memberCardId ? (total(lines) / UNIT) * UNIT : 0n;

export const sourceLineOf = ({sourceLine, productId}, source) =>
  sourceLine ?? source.lines.findIndex(sold => sold.productId === productId);

/** Hands out `whole` in step with `size`: the share of all so far, rounded, less what has gone. */
function sharer(whole, size, step = CENT) {
  let [back, given] = [0n, 0n];
  return (part, stated?) => {
    back += part;
    const share = size ? divide(whole * back, size * step) * step - given : 0n;
    const amount = between(0n, stated ?? share, whole - given);
    given += amount;
    return amount;
  };
}

/** Documents in posting order, with their points, and all that a linked return takes from its source. */
export function withShares(documents) {
  const byId = new Map(documents.map(one => [one.id, one]));
  const sharers = {};
  return documents.map(document => {
    if (!document.sourceId) return {...document, points: pointsOf(document)};
    const source = byId.get(document.sourceId);
    const {ofLine, ofWaived, ofPoints} = (sharers[source.id] ??= {
      ofLine: source.lines.map(line => sharer(amountOf(line), unitsOf(line))),
      ofWaived: sharer(millionths(source.waived), total(source.lines)),
      ofPoints: sharer(pointsOf(source), total(source.lines), UNIT),
    });
    const lines = document.lines.map(line => {
      const at = sourceLineOf(line, source);
      const stated = line.price ? amountOf(line) : undefined;
      return {...line, amount: written(ofLine[at](unitsOf(line), stated))};
    });
    return {
      ...document,
      warehouseId: document.warehouseId ?? source.warehouseId,
      memberCardId: source.memberCardId,
      points: ofPoints(total(lines)),
      waived: written(ofWaived(total(lines))),
      lines,
    };
  });
}

/** What the last of these documents, a linked return, gives back. */
export function refundDue(documents) {
  const {lines, waived} = withShares(documents).at(-1);
  return total(lines) - millionths(waived);
}
