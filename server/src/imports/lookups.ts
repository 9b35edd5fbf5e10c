import type {ReadRow, Identity} from '@stockslip/core/imports/importer';
import type {Stored} from '@stockslip/core/imports/plan';
import {mayBeRetyped, withoutZeros} from '@stockslip/core/imports/retyping';
import type {StoredRecord} from '@stockslip/core/records/rules';
import type {Warehouse} from '@stockslip/core/records/schemas';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {statement} from '../db/transaction';
import {inBatches} from '../records/batches';
import {findHolders} from '../records/keys';
import {sortNameOf} from '../records/pinyin';
import type {Edit} from '../records/table';
import type {Target} from './targets';

const findLastCode = statement<{last: number}>(`
  select coalesce(max(substr(key, 2)::integer), 0) as last from record_keys
  where company_id = $1 and scope = $2 and key ~ ('^' || lower($3) || '[0-9]{5,9}$')`);

const findZeroPadded = statement<{id: string}>(`
  select record_id as id from record_keys
  where company_id = $1 and scope = $2 and key like '0%' and ltrim(key, '0') in (select unnest($3::text[]))`);

/** The company's warehouses. First comes the one that sales start from, or else the oldest. */
export async function readWarehouses(db: Db, companyId: string) {
  const {rows} = await sql<Warehouse>`
    select w.id, w.name, w.active from warehouses w
    left join entry_configs c on (c.company_id, c.type, c.default_warehouse_id) = (w.company_id, 'sale', w.id)
    where w.company_id = ${companyId}
    order by w.active desc, c.type nulls last, w.changed, w.sort_name`.execute(
    db,
  );
  return rows;
}

/** The number in the highest code that looks made up. */
export async function lastGeneratedCode(
  {tx, caller}: Edit,
  codes?: {field: string; prefix: string},
) {
  if (!codes) return 0;
  const [found] = await tx.run(findLastCode, [
    caller.companyId,
    codes.field,
    codes.prefix,
  ]);
  return found?.last ?? 0;
}

/** The ids of the records that share a code, a barcode or a name with these entries. */
async function findRelated<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  {tx, caller: {companyId}}: Edit,
  {importer: {keys}, table}: Target<Whole, Seen, Changes>,
  entries: ReadRow<Changes>[],
) {
  const ids = new Set<string>();
  for (const [scope, keysOf] of Object.entries(keys)) {
    const wanted = entries.flatMap(({changes}) => keysOf(changes));
    for (const batch of inBatches(wanted))
      for (const id of (
        await findHolders(tx, companyId, scope, batch)
      ).values())
        ids.add(id);
    // A spreadsheet drops the zeros that a code begins with.
    const numbers = wanted.filter(key => key === withoutZeros(key));
    if (numbers.length > 0)
      for (const {id} of await tx.run(findZeroPadded, [
        companyId,
        scope,
        numbers,
      ]))
        ids.add(id);
  }

  const rows = entries.map(({identity}) => identity);
  const named = (some: Identity[]) => {
    const names = new Set(some.map(({name = ''}) => name));
    return sql`sort_name = any(${[...names].map(sortNameOf)})`;
  };
  // A namesake with another barcode is another product, unless a spreadsheet has retyped the row.
  const isBarcoded = ({code = '', barcode}: Identity) =>
    Boolean(barcode) && !mayBeRetyped(code);
  const conditions = [
    named(rows.filter(row => !isBarcoded(row))),
    rows.some(isBarcoded) &&
      sql`barcode is null and ${named(rows.filter(isBarcoded))}`,
    // An inactive product holds no key for its barcode.
    rows.some(({barcode}) => barcode) &&
      sql`not active and barcode is not null`,
  ];
  for (const condition of conditions.filter(Boolean)) {
    const found = await sql<{id: string}>`
      select id from ${sql.table(table.name)} where company_id = ${companyId} and ${condition}`.execute(
      tx.db,
    );
    for (const {id} of found.rows) ids.add(id);
  }
  return [...ids];
}

/** The stored records that these entries may match or clash with. It locks nothing. */
export async function readStored<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  edit: Edit,
  target: Target<Whole, Seen, Changes>,
  entries: ReadRow<Changes>[],
) {
  const stored: Stored<Whole> = {records: [], ledgerBalances: []};
  for (const ids of inBatches(await findRelated(edit, target, entries))) {
    const [records, ledgerBalances] = await Promise.all([
      edit.tx.run(target.table.find, [edit.caller.companyId, ids]),
      edit.tx.run(target.findBalances, [edit.caller.companyId, ids]),
    ]);
    stored.records = stored.records.concat(records);
    stored.ledgerBalances = stored.ledgerBalances.concat(ledgerBalances);
  }
  return stored;
}
