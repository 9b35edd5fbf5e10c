import {
  duplicate,
  listingKeys,
  noSuchRecord,
  type Revision,
  type StoredRecord,
  type UniqueKey,
} from '@stockslip/core/records/rules';
import type {Transaction} from '../db/transaction';
import {inBatches} from './batches';
import {claimKeys, releaseKeys, type HeldKey} from './keys';
import {pinyinOf} from './pinyin';
import {fitToIndex} from './search';
import type {RecordTable} from './table';

/** The one record that was asked for by id. */
export function found<Row>([record]: Row[]) {
  if (!record) throw noSuchRecord();
  return record;
}

const nameOfKey = ({scope, key}: UniqueKey) => `${scope} ${key}`;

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
  {rules, upsert, json, find}: RecordTable<Whole, Seen, Changes>,
  companyId: string,
  revisions: readonly Revision<Whole>[],
) {
  function keysOnlyOf(record?: Whole, other?: Whole): HeldKey[] {
    if (!record) return [];
    const shared = other ? rules.uniqueKeys(other).map(nameOfKey) : [];
    return rules
      .uniqueKeys(record)
      .filter(own => !shared.includes(nameOfKey(own)))
      .map(own => ({recordId: record.id, ...own}));
  }

  // A key is let go early only for another of these records. The rest go last,
  // so that two requests after each other's keys are refused, not deadlocked.
  const dropped = new Map(
    revisions
      .flatMap(({before, after}) => keysOnlyOf(before, after))
      .map(key => [nameOfKey(key), key]),
  );

  for (const batch of inBatches(revisions)) {
    const rows = batch.map(({after}) => {
      const pinyin = pinyinOf(rules.nameOf(after));
      const {sortName, search} = listingKeys<Seen>(rules, after, pinyin);
      return {sortName, search: fitToIndex(search), ...after};
    });
    const added = batch.flatMap(({before, after}) => keysOnlyOf(after, before));
    const passedOn = added.filter(key => dropped.delete(nameOfKey(key)));
    await releaseKeys(tx, companyId, passedOn);
    const [, clash] = await Promise.all([
      tx.run(upsert, [companyId, json(rows)]),
      claimKeys(tx, companyId, added),
    ]);
    if (clash) {
      const holder = found(await tx.run(find, [companyId, [clash.holderId]]));
      throw duplicate(clash.field, {id: holder.id, name: rules.nameOf(holder)});
    }
  }
  await releaseKeys(tx, companyId, [...dropped.values()]);
}
