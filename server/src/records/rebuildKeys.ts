import type {WholeProduct} from '@stockslip/core/records/products';
import type {Revision, StoredRecord} from '@stockslip/core/records/rules';
import {barcodeKey} from '@stockslip/core/text/barcode';
import {sql} from 'kysely';
import {NIL} from 'uuid';
import {logRevisions} from '../activity/log';
import type {Transaction} from '../db/transaction';
import {priceLists} from '../prices/priceLists';
import {inBatches} from './batches';
import * as kinds from './kinds';
import {storeRecords} from './store';
import type {RecordTable} from './table';

const LAST_MOVED_FIRST = sql`
  (select max(updated_at) from stock where (company_id, product_id) = (r.company_id, r.id)) desc nulls last,
  code`;

/** Where two barcodes now have the same key, the first one seen is kept and the other dropped. */
function droppingRepeats() {
  const takenByActive = new Set<string>();
  return (product: WholeProduct) => {
    const taken = product.active ? takenByActive : new Set<string>();
    function claim<Unit extends {barcode: string | null}>(unit: Unit): Unit {
      if (!unit.barcode) return unit;
      const key = barcodeKey(unit.barcode);
      if (taken.has(key)) return {...unit, barcode: null};
      taken.add(key);
      return unit;
    }
    return {...claim(product), packs: product.packs.map(claim)};
  };
}

async function storeAgain<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  tx: Transaction,
  companyId: string,
  table: RecordTable<Whole, Seen, Changes>,
  order = sql`id`,
  mend = (record: Whole) => record,
) {
  const {rows} = await sql<{id: string}>`
    select id from ${sql.table(table.name)} r where company_id = ${companyId} order by ${order}`.execute(
    tx.db,
  );
  const caller = {companyId, staffId: NIL, name: 'Stockslip'};

  for (const ids of inBatches(rows.map(({id}) => id))) {
    const records = await tx.run(table.lock, [companyId, ids]);
    const byId = new Map(records.map(record => [record.id, record]));
    const revisions = ids
      .flatMap(id => byId.get(id) ?? [])
      .map((before): Revision<Whole> => ({before, after: mend(before)}));
    // As if they were new, so that each claims all its keys.
    await storeRecords(
      tx,
      table,
      companyId,
      revisions.map(({after}) => ({after})),
    );
    await logRevisions({tx, caller, now: new Date()}, table, revisions);
  }
}

/**
 * Works out every record's keys, search text and sort name by today's rules. Where two products
 * turn out to share a barcode, the one whose stock moved last keeps it, and Activity shows what the other had.
 */
export async function rebuildKeys(tx: Transaction) {
  const companies = await tx.db.selectFrom('companies').select('id').execute();
  for (const {id} of companies) {
    await storeAgain(
      tx,
      id,
      kinds.products,
      LAST_MOVED_FIRST,
      droppingRepeats(),
    );
    await storeAgain(tx, id, kinds.partners);
    await storeAgain(tx, id, kinds.memberCards);
    await storeAgain(tx, id, kinds.warehouses);
    await storeAgain(tx, id, kinds.accounts);
    await storeAgain(tx, id, kinds.categories);
    await storeAgain(tx, id, kinds.taxRates);
    await storeAgain(tx, id, priceLists);
    await storeAgain(tx, id, kinds.productGroups);
  }
}
