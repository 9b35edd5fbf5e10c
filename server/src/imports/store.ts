import {keyName} from '@stockslip/core/imports/claims';
import type {Destination} from '@stockslip/core/imports/places';
import type {Planner, RowPlan} from '@stockslip/core/imports/plan';
import type {StoredRecord} from '@stockslip/core/records/rules';
import pLimit from 'p-limit';
import {logRevisions} from '../activity/log';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import {inBatches} from '../records/batches';
import {warehouses} from '../records/kinds';
import {storeRecords} from '../records/store';
import type {RecordTable} from '../records/table';
import {logSteps, type ImportEdit} from './history';
import type {Target} from './targets';

/** So that one batch is prepared while the database stores another. */
const BATCHES_UNDER_WAY = 3;

export async function createWarehouses(
  edit: ImportEdit,
  destinations: Destination[],
) {
  const revisions = destinations
    .filter(({isNew}) => isNew)
    .map(({warehouse}) => ({after: warehouse}));
  await storeRecords(edit.tx, warehouses, edit.caller.companyId, revisions);
  await logRevisions(edit, warehouses, revisions, edit.importId);
}

/** The table, blind to the keys that these row plans take from records that may not have let go of them yet. */
function withoutTakeovers<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  table: RecordTable<Whole, Seen, Changes>,
  rowPlans: RowPlan<Whole, Changes>[],
) {
  const awaited = new Map(
    rowPlans.map(({after, takesOver}) => [after, takesOver]),
  );
  const uniqueKeys = (record: Whole) =>
    table.rules
      .uniqueKeys(record)
      .filter(key => !awaited.get(record)?.includes(keyName(key)));
  return {...table, rules: {...table.rules, uniqueKeys}};
}

/**
 * Stores a plan, and gives its row plans as they turned out. New records come
 * first, since nobody can be waiting for them. Stored ones, which a sale may
 * need, are locked last and in order of id, and planned again once they are.
 */
export async function storeRowPlans<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  edit: ImportEdit,
  {
    table,
    findBalances,
    analyse,
    holdsStock = () => false,
    open,
  }: Target<Whole, Seen, Changes>,
  {replan}: Planner<Whole, Seen, Changes>,
  rowPlans: RowPlan<Whole, Changes>[],
  onProgress: (done: number) => void,
) {
  const {tx, caller, now} = edit;
  const done = rowPlans.filter(({outcome}) => outcome === 'unchanged');

  async function store(batch: typeof rowPlans) {
    await storeRecords(
      tx,
      withoutTakeovers(table, batch),
      caller.companyId,
      batch,
    );
    const opened = batch.filter(({openings}) => openings.length > 0);
    if (opened.length > 0) await open(edit, opened);
    await table.afterChanges?.(edit, batch);
    await logSteps(edit, table, batch);
    done.push(...batch);
    onProgress(done.length);
  }

  const [first, ...rest] = inBatches(
    rowPlans.filter(({outcome}) => outcome === 'created'),
  );
  if (first) await store(first);
  // Planned for a small table, each row's foreign key check would scan all the rows before it.
  if (rest.length > 0) await tx.run(analyse);
  const inTurn = pLimit(BATCHES_UNDER_WAY);
  await Promise.all(rest.map(batch => inTurn(store, batch))).finally(
    inTurn.clearQueue,
  );

  const changed = rowPlans
    .filter(({outcome}) => outcome === 'changed')
    .sort((a, b) => (a.after.id < b.after.id ? -1 : 1));
  const stockLast = [
    ...changed.filter(rowPlan => !holdsStock(rowPlan)),
    ...changed.filter(holdsStock),
  ];
  for (const batch of inBatches(stockLast)) {
    const ids = batch.map(({after}) => after.id);
    const productIds = batch.filter(holdsStock).map(({after}) => after.id);
    const records = await tx.run(table.lock, [caller.companyId, ids]);
    await lockBooks(tx, whoAndWhenOf(caller, now), {productIds});
    const ledgerBalances = await tx.run(findBalances, [caller.companyId, ids]);
    await store(replan(batch, {records, ledgerBalances}));
  }

  // Stored once more, and as if new, a record claims whichever of its keys it lacks.
  const takers = done
    .filter(({takesOver}) => takesOver)
    .map(({after}) => ({after}));
  await storeRecords(tx, table, caller.companyId, takers);
  return done;
}
