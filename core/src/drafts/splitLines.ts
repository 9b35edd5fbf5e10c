import {atRateOf} from '../documents/rates';
import type {Decimal} from '../numbers/decimal';
import type {GoodsLine} from './draft';

/** Some loose units at a line's rate, since 5 of 24 is no exact number of cases. */
export const brokenPack = (line: GoodsLine, units: Decimal): GoodsLine => ({
  ...line,
  ...atRateOf(line, '1'),
  unit: line.baseUnit,
  factor: '1',
  qty: units.toString(),
  listPrice: null,
});

/** Makes ids for lines split off these: the same ones each time, and none that is taken. */
export function idsBeside(lines: readonly GoodsLine[]) {
  const taken = new Set(lines.map(line => line.id));
  return function idBeside(id: string): string {
    if (taken.has(id)) return idBeside(`${id}+`);
    taken.add(id);
    return id;
  };
}
