import {
  duplicate,
  noSuchRecord,
  sortName,
  type Revision,
  type StoredRecord,
} from '@stockslip/core/records/rules';
import type {Transaction} from '../db/transaction';
import {inBatches} from './batches';
import {claimKeys, releaseKeys, type HeldKey} from './keys';
import type {RecordTable} from './table';

/** The one record that was asked for by id. */
export function found<Row>([record]: Row[]) {
  if (!record) throw noSuchRecord();
  return record;
}

/**
 * Stores any number of new and changed records, or refuses with `duplicate`.
 * Each `before` must have been read with the table's `lock`.
 */
export async function storeRecords<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  tx: Transaction,
  {rules, upsert, find}: RecordTable<Whole, Seen, Changes>,
  companyId: string,
  revisions: readonly Revision<Whole>[],
) {
  function keysOnlyOf(record?: Whole, other?: Whole): HeldKey[] {
    if (!record) return [];
    const shared = other ? rules.uniqueKeys(other) : [];
    return rules
      .uniqueKeys(record)
      .filter(
        own =>
          !shared.some(
            ({scope, key}) => scope === own.scope && key === own.key,
          ),
      )
      .map(own => ({...own, recordId: record.id}));
  }

  // All are let go first, so that two records can trade barcodes.
  for (const batch of inBatches(revisions)) {
    const dropped = batch.flatMap(({before, after}) =>
      keysOnlyOf(before, after),
    );
    await releaseKeys(tx, companyId, dropped);
  }

  for (const batch of inBatches(revisions)) {
    const rows = batch.map(({after}) => ({
      ...after,
      sortName: sortName(rules.nameOf(after)),
      search: rules.searchText(after),
    }));
    const added = batch.flatMap(({before, after}) => keysOnlyOf(after, before));
    const [, clash] = await Promise.all([
      tx.run(upsert, [companyId, JSON.stringify(rows)]),
      claimKeys(tx, companyId, added),
    ]);
    if (clash) {
      const holder = found(await tx.run(find, [companyId, [clash.holderId]]));
      throw duplicate(clash.field, {id: holder.id, name: rules.nameOf(holder)});
    }
  }
}
