// What linked returns come to. Like the model, it shares no code with the product.
import {
  amountOf,
  CENT,
  divide,
  least,
  millionths,
  sumOf,
  UNIT,
} from './arithmetic';
import {billOf, withTax} from './bills';
import {unitsOf} from './records';

const between = (low, figure, high) =>
  figure < low ? low : figure > high ? high : figure;

export const sourceLineOf = ({sourceLine, productId}, source) =>
  sourceLine ?? source.lines.findIndex(sold => sold.productId === productId);

/** A piece's part of one figure of the whole, by another: the share of all so far, rounded, less what has gone. */
function shareOf(figure, by, {whole, earlier, piece}, step = CENT) {
  if (whole[by] === 0n) return 0n;
  const back = sumOf([...earlier, piece], by);
  const soFar = divide(whole[figure] * back, whole[by] * step) * step;
  const gone = sumOf(earlier, figure);
  // Cash that was rounded up is below zero.
  const way = whole[figure] < 0n ? -1n : 1n;
  return way * between(way * gone, way * soFar, way * whole[figure]) - gone;
}

function linesReturned({lines}, source, returns) {
  const done = returns.flatMap(one => one.lines);
  for (const line of lines) {
    const at = sourceLineOf(line, source);
    const whole = {...source.lines[at], units: unitsOf(source.lines[at])};
    const earlier = done.filter(other => other.at === at);
    const piece = {...line, at, units: unitsOf(line), rate: whole.rate};
    piece.worth = line.price
      ? between(0n, amountOf(line), whole.worth - sumOf(earlier, 'worth'))
      : shareOf('worth', 'units', {whole, earlier, piece});
    done.push(piece);
  }
  return done.slice(-lines.length);
}

function returnOf(post, source, returns) {
  const lines = linesReturned(post, source, returns);
  const bill = withTax(lines, source.taxIncluded, (rate, worth) => {
    const tax = shareOf('tax', 'worth', {
      whole: source.taxes[rate],
      earlier: returns.flatMap(({taxes}) => taxes[rate] ?? []),
      piece: {worth},
    });
    return source.taxIncluded ? between(0n, tax, worth) : tax;
  });
  const among = {whole: source, earlier: returns, piece: bill};
  const roundedOff = between(
    0n,
    shareOf('roundedOff', 'total', among),
    bill.total,
  );
  const rounding = least(
    shareOf('rounding', 'total', among),
    bill.total - roundedOff,
  );
  return {
    ...bill,
    warehouseId: post.warehouseId ?? source.warehouseId,
    memberCardId: source.memberCardId,
    points: shareOf('points', 'total', among, UNIT),
    roundedOff,
    rounding,
    waived: roundedOff + rounding,
  };
}

/** A post with all its figures. A linked return takes them from among the bills that stand when it is posted. */
export function withFigures(post, standing, taxed) {
  if (post.sourceId) {
    const source = standing.find(({id}) => id === post.sourceId);
    const returns = standing.filter(({sourceId}) => sourceId === source.id);
    return {...post, ...returnOf(post, source, returns)};
  }
  const bill = billOf(post, taxed);
  const points = post.memberCardId ? (bill.total / UNIT) * UNIT : 0n;
  const [waived, rounding] = [post.waived, post.rounding].map(text =>
    millionths(text),
  );
  const roundedOff = waived - rounding;
  return {...post, ...bill, points, waived, rounding, roundedOff};
}
