import type {Draft} from '../drafts/draft';
import {drawsOnBatches} from '../drafts/lineBatches';
import {firstTapped} from '../drafts/stamp';

const onlyTakes = (draft: Draft) => drawsOnBatches(draft) && !draft.toWarehouse;

/** Two sales of one product come to the same in either order. Anything else that shares a product or a partner may not. */
function bearsOn(earlier: Draft, later: Draft) {
  if (earlier.partner && earlier.partner.id === later.partner?.id) return true;
  if (onlyTakes(earlier) && onlyTakes(later)) return false;
  const products = new Set(later.lines.map(line => line.productId));
  return earlier.lines.some(line => products.has(line.productId));
}

/**
 * Those of the waiting drafts, oldest first, that the server must have before
 * it can judge this one as the device showed it.
 */
export function neededBefore(draft: Draft, waiting: readonly Draft[]) {
  const needed = [draft];
  for (const other of [...waiting].reverse()) {
    const isEarlier =
      other.id !== draft.id &&
      (!draft.waitingSince || firstTapped(other) <= draft.waitingSince);
    if (isEarlier && needed.some(later => bearsOn(other, later)))
      needed.push(other);
  }
  return needed.slice(1).reverse();
}
