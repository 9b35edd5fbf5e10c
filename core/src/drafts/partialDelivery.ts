import {dec, fixed, isZero, ONE, type Decimal} from '../numbers/decimal';
import type {GoodsLine} from './draft';
import {
  inspectedUnits,
  orderedUnits,
  unitsToGo,
  type Inspected,
} from './inspection';
import {brokenPack, idsBeside} from './splitLines';

/** Units as whole packs of the line's size and the loose ones left over. */
export function inPacks(line: GoodsLine, units: Decimal) {
  const loose = units.mod(line.factor);
  return {packs: units.minus(loose).div(line.factor), loose};
}

export const isPackLine = (line: GoodsLine) => !ONE.eq(line.factor);

/** Each line cut down to some of its units. A broken pack becomes a line of its own. */
export function cutLines(
  lines: GoodsLine[],
  unitsOf: (line: GoodsLine) => Decimal,
) {
  const idBeside = idsBeside(lines);
  return lines
    .flatMap((line): GoodsLine[] => {
      const units = unitsOf(line);
      if (units.eq(orderedUnits(line))) return [line];
      if (!isPackLine(line)) return [{...line, qty: units.toString()}];

      const {packs, loose} = inPacks(line, units);
      return [
        {...line, qty: packs.toString()},
        {...brokenPack(line, loose), id: idBeside(line.id)},
      ];
    })
    .filter(line => !isZero(line.qty));
}

const withRoundedPrice = ({priceFactor, ...line}: GoodsLine): GoodsLine => ({
  ...line,
  price: priceFactor
    ? fixed(dec(line.price).div(priceFactor), 'price')
    : line.price,
  priceFactor: null,
});

/** The lines as they are posted: after a partial finish, only what was inspected. */
export function linesToPost({lines, inspection}: Inspected) {
  if (inspection?.state !== 'partial') return lines;
  const cut = cutLines(lines, line => inspectedUnits(inspection, line));
  return inspection.roundsPrices ? cut.map(withRoundedPrice) : cut;
}

/** What a partial finish leaves undelivered, for a new draft. */
export const linesLeftOver = ({lines, inspection}: Inspected) =>
  inspection?.state === 'partial'
    ? cutLines(lines, line => unitsToGo(inspection, line))
    : [];
