import {batchKey} from '../batches/batch';
import {exactQty} from '../documents/amounts';
import {atRateOf} from '../documents/rates';
import {dec, isZero, ONE, round, type Decimal} from '../numbers/decimal';
import {basePack, unitsOf} from '../records/packs';
import type {Product} from '../records/schemas';
import {hasRoom, qtyLeft, SoldLines} from '../returns/shares';
import type {SoldLine, Tally} from '../returns/tally';
import type {Draft, GoodsLine, Named} from './draft';
import {rateAmong, ratesAsPosted} from './lineRates';
import {asReturnLine} from './returnFigures';
import {brokenPack, idsBeside} from './splitLines';

/** A line that takes back that sold line, on its terms. No partner or card changes them. */
export const asSold = (
  line: GoodsLine,
  sold: SoldLine,
  tally: Tally | null,
): GoodsLine => ({
  ...line,
  ...atRateOf(sold, line.factor),
  sourceLine: sold.sourceLine,
  // Only inspection reads barcodes. Dropping them leaves room in the stored draft for the source's figures.
  barcodes: [],
  priceTyped: false,
  listPrice: null,
  offered: undefined,
  discount: sold.discount,
  discountedByHand: true,
  taxRate: rateAmong(ratesAsPosted(tally?.taxes), sold.taxRateId),
  followsRate: false,
});

/** The units that a line can be entered in. On a linked return a case is the case that was sold. */
export function unitsFor(
  {sourceTally}: Draft,
  line: GoodsLine,
  product: Product,
) {
  const units = unitsOf(product);
  const sold = sourceTally?.lines.find(
    each => each.sourceLine === line.sourceLine,
  );
  if (!sold || sold.unit === product.unit) return units;
  const {unit, factor} = sold;
  return [
    ...units.filter(pack => pack.unit !== unit),
    {...basePack({unit}), factor},
  ];
}

const cutTo = (line: GoodsLine, units: Decimal) =>
  isZero(units.mod(line.factor))
    ? {...line, qty: units.div(line.factor).toString()}
    : brokenPack(line, round(units, 'qty'));

/**
 * Takes a line's goods from what is left of the source, and first from its
 * lines in the same unit. The last of those takes any excess, or it is dropped.
 */
function spread(
  entered: GoodsLine,
  tally: Tally | null,
  soldLines: SoldLines,
  excess: 'keep' | 'drop',
) {
  const otherUnit = ({unit}: SoldLine) => Number(unit !== entered.unit);
  // A weighed packet is known by its weight.
  const weighed = !isZero(dec(entered.qty).mod(ONE));
  const otherPacket = ({qty}: SoldLine) =>
    Number(weighed && !dec(qty).eq(entered.qty));
  const open = soldLines
    .open(entered.productId)
    .sort(
      (a, b) =>
        otherUnit(a) - otherUnit(b) ||
        otherPacket(a) - otherPacket(b) ||
        a.sourceLine - b.sourceLine,
    );
  const {factor} = open.find(sold => !otherUnit(sold)) ?? entered;
  const line = {...entered, factor};

  const pieces: GoodsLine[] = [];
  let wanted = exactQty(line.qty, factor);
  for (const sold of open) {
    const takesAll =
      hasRoom(sold, wanted) ||
      (excess === 'keep' && sold === open[open.length - 1]);
    const units = takesAll ? wanted : qtyLeft(sold);
    const whole = takesAll && pieces.length === 0;
    const piece = asSold(whole ? line : cutTo(line, units), sold, tally);
    pieces.push(piece);
    soldLines.take({...piece, price: null});
    if (takesAll) break;
    wanted = wanted.minus(units);
  }
  return pieces;
}

/** Adds scanned or chosen goods to a linked return as they were sold, as far as any are left to return. */
export function addAsSold(draft: Draft, tally: Tally, added: GoodsLine): Draft {
  const isIt = ({productId}: {productId: string}) =>
    productId === added.productId;
  const soldLines = new SoldLines(tally.lines.filter(isIt));
  for (const line of draft.lines.filter(isIt))
    soldLines.take(asReturnLine(line, soldLines));

  const pieces = spread(added, tally, soldLines, 'drop');
  if (pieces.length === 0) return draft;
  const lines = [...draft.lines];
  const idBeside = idsBeside(lines);
  for (const piece of pieces) {
    const twin = lines.find(
      line =>
        line.sourceLine === piece.sourceLine &&
        line.unit === piece.unit &&
        dec(line.factor).eq(piece.factor) &&
        batchKey(line) === batchKey(piece),
    );
    if (!twin) lines.push({...piece, id: idBeside(piece.id)});
    else {
      const qty = dec(twin.qty).plus(piece.qty).toString();
      lines[lines.indexOf(twin)] = {...twin, qty};
    }
  }
  return {...draft, lines};
}

const unlinked = (line: GoodsLine): GoodsLine => ({...line, sourceLine: null});

function relinked(lines: GoodsLine[], tally: Tally | null) {
  const soldLines = new SoldLines(tally?.lines ?? []);
  const idBeside = idsBeside(lines);
  return lines.flatMap(line => {
    const [first = unlinked(line), ...more] = spread(
      line,
      tally,
      soldLines,
      'keep',
    );
    return [first, ...more.map(piece => ({...piece, id: idBeside(piece.id)}))];
  });
}

/** Links a return that is under way to the source of `whole`. Goods already entered stay, at the price as sold. */
export const linkReturn = (draft: Draft, whole: Draft): Draft => ({
  ...draft,
  date: whole.date ?? draft.date,
  source: whole.source,
  sourceTally: whole.sourceTally,
  taxIncluded: whole.taxIncluded,
  partner: whole.partner,
  memberCard: whole.memberCard,
  warehouse: whole.warehouse,
  account: whole.account,
  paid: draft.paid ?? whole.paid,
  otherPayments: draft.paid === null ? whole.otherPayments : undefined,
  salesperson: whole.salesperson,
  lines:
    draft.lines.length > 0
      ? relinked(draft.lines, whole.sourceTally)
      : whole.lines,
});

/** Without its link a return is no longer the source's salesperson's, but the user's own. */
export const unlinkReturn = (draft: Draft, user: Named): Draft => ({
  ...draft,
  source: null,
  sourceTally: null,
  otherPayments: undefined,
  salesperson: user,
  lines: draft.lines.map(unlinked),
});

/** Brings a linked return up to date with the returns posted or voided since it was started. */
export const withTally = (
  draft: Draft,
  sourceId: string,
  tally: Tally,
): Draft =>
  draft.source?.id !== sourceId ||
  JSON.stringify(draft.sourceTally) === JSON.stringify(tally)
    ? draft
    : {...draft, sourceTally: tally};
