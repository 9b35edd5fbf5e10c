import {groupBy} from '../collections/groups';
import {sum} from '../numbers/decimal';
import {eachAmended} from './amended';
import type {Draft, GoodsLine} from './draft';
import {orderedUnits} from './inspection';
import {atBreakFor} from './offeredPrices';

const hasBreaks = ({offered}: GoodsLine) => (offered?.steps.length ?? 0) > 1;

const reachAlike = (was: GoodsLine, is: GoodsLine) =>
  was === is ||
  (was.qty === is.qty &&
    was.factor === is.factor &&
    was.offered === is.offered);

/**
 * The draft with these lines. A product's cases, loose units and batches reach a
 * quantity break together, so a change to one of its lines may reprice the others.
 * Other products are left alone, which lets the rest of a short delivery keep its break.
 */
export function withLines(draft: Draft, lines: GoodsLine[]): Draft {
  if (lines === draft.lines) return draft;
  const priced = new Set(lines.filter(hasBreaks).map(line => line.productId));
  if (priced.size === 0) return {...draft, lines};

  const byProduct = (all: GoodsLine[]) =>
    groupBy(
      all.filter(line => priced.has(line.productId)),
      line => line.productId,
    );
  const before = byProduct(draft.lines);
  const changed = new Map(
    [...byProduct(lines)].flatMap(([productId, own]) => {
      const was = before.get(productId);
      const same =
        was?.length === own.length &&
        was.every((line, at) => reachAlike(line, own[at]!));
      return same ? [] : [[productId, sum(own, orderedUnits)]];
    }),
  );
  return {
    ...draft,
    lines: eachAmended(lines, line => {
      const units = changed.get(line.productId);
      return units ? atBreakFor(line, units, draft.memberCard) : line;
    }),
  };
}

/** The draft's lines with this one in place of the one with its id, or after them if it is new. */
export const linesWith = ({lines}: Draft, line: GoodsLine) =>
  lines.some(({id}) => id === line.id)
    ? lines.map(old => (old.id === line.id ? line : old))
    : [...lines, line];
