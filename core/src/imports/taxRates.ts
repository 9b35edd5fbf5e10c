import {dec, isZero} from '../numbers/decimal';
import type {TaxRate} from '../records/schemas';
import {fold} from '../text/search';
import {readFigure} from './figures';

/** How an export names each rate, so that an import tells them all apart: "Standard (20%)". */
export const rateLabels = (rates: readonly TaxRate[]) =>
  new Map(
    rates.map(({id, name, percent}) => {
      const twins = rates.filter(
        other =>
          other.id < id &&
          other.percent === percent &&
          fold(other.name) === fold(name),
      );
      return [
        id,
        `${name} (${percent}%)${twins.length > 0 ? ` ${twins.length + 1}` : ''}`,
      ];
    }),
  );

const NO_RATE =
  /^(-+|n|no|none|false|exempt|no (tax|vat|gst)|ningun[oa]|exent[oa]|sin (iva|impuestos?)|无|否|免税|不计税)$/;
/** A figure alone, or one with a percent sign among words, as in "IVA 21%". */
const PERCENT = /^[\d.,]+$|[\d.,]+(?=\s?%)/;
const LONGEST_RATE = 250;

/** The ids of the rates that a cell may mean, by name or else by percent. Null stands for no rate. */
export function rateMatcher(rates: readonly TaxRate[]) {
  const labels = rateLabels(rates);
  const known = rates.map(({id, name, percent}) => ({
    id,
    percent,
    names: [fold(name), fold(labels.get(id) ?? name)],
  }));

  return (text: string): (string | null)[] => {
    const words = fold(text.slice(0, LONGEST_RATE));
    const figures = readFigure(PERCENT.exec(words)?.[0] ?? '');
    const withPercent = (scale: string) =>
      known.filter(({percent}) =>
        figures.some(figure => dec(figure).times(scale).eq(percent)),
      );
    const matches = [
      known.filter(({names}) => names.includes(words)),
      withPercent('1'),
      // Some programs write 13% as 0.13.
      words.includes('%') ? [] : withPercent('100'),
    ].find(found => found.length > 0);
    if (matches) return matches.map(({id}) => id);
    return NO_RATE.test(words) || figures.some(isZero) ? [null] : [];
  };
}
export type RateMatcher = ReturnType<typeof rateMatcher>;
