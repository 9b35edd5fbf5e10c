import type {StockEntry} from '../books/entries';
import {placeOf} from '../books/replay';
import {compareTurns} from '../books/turns';
import {groupBy} from '../collections/groups';
import {dec, sum} from '../numbers/decimal';
import type {BatchFacts} from './entries';
import {BatchLedger, type Place} from './ledger';
import {moveBatches} from './move/run';
import type {Occasion} from './move/state';

/** Entries in the order written, parted into the posts, voids and openings that wrote them. */
function changesIn(entries: readonly StockEntry[]) {
  const changes: [StockEntry, ...StockEntry[]][] = [];
  for (const entry of entries) {
    const last = changes.at(-1);
    const {seq, postingSign} = entry;
    const belongs =
      postingSign === 0 ||
      (seq === last?.[0].seq && postingSign === last[0].postingSign);
    if (last && belongs) last.push(entry);
    else changes.push([entry]);
  }
  return changes;
}

/**
 * Brings the batches of a product that is dated again up to the present, as if
 * it had been dated all along. `missed` is its stock entries since it last was.
 */
export function catchUp(
  facts: Omit<BatchFacts, 'productIds'>,
  holdings: readonly (Place & {qty: string})[],
  missed: readonly StockEntry[],
  documents: ReadonlyMap<string | null, Occasion>,
) {
  const byPlace = groupBy(missed, placeOf);
  const asThen = holdings.map(holding => {
    const since = sum(byPlace.get(placeOf(holding)) ?? [], one => one.qty);
    return {...holding, qty: dec(holding.qty).minus(since).toFixed()};
  });
  const ledger = new BatchLedger(facts, asThen);
  const posted: StockEntry[] = [];
  for (const entries of changesIn(missed)) {
    const [first] = entries;
    const later =
      first.kind === 'count'
        ? posted.filter(other => compareTurns(other, first) > 0)
        : [];
    moveBatches(ledger, entries, {
      ...documents.get(first.documentId),
      laterIds: later.flatMap(({documentId}) => documentId ?? []),
    });
    if (first.postingSign === 1) posted.push(first);
  }
  return ledger.change();
}
