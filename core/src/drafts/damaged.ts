import {dec} from '../numbers/decimal';
import type {Draft, GoodsLine} from './draft';
import {idsBeside} from './splitLines';

/**
 * Marks what is damaged on a return. `damaged` has a quantity in its line's unit
 * by line id, and any other line is sound. A line that is partly damaged becomes two.
 */
export function markDamaged(
  draft: Draft,
  damaged: ReadonlyMap<string, string>,
): Draft {
  const idBeside = idsBeside(draft.lines);
  const lines = draft.lines.flatMap((line): GoodsLine[] => {
    const qty = damaged.get(line.id);
    const sound = {...line, damaged: undefined};
    if (!qty || line.service) return [sound];
    if (dec(qty).gte(line.qty)) return [{...line, damaged: true}];
    return [
      {...sound, qty: dec(line.qty).minus(qty).toString()},
      {...line, id: idBeside(line.id), qty, damaged: true},
    ];
  });
  return {...draft, lines};
}
