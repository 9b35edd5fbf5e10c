import type {FieldChange} from '@stockslip/core/activity/changes';
import type {ActivitySubject} from '@stockslip/core/activity/events';
import type {PastImport, UndoState} from '@stockslip/core/api/imports';
import {OPENING_DAY} from '@stockslip/core/books/entries';
import {requireOpenPeriod} from '@stockslip/core/books/periods';
import {indexBy} from '@stockslip/core/collections/groups';
import type {StoredRecord} from '@stockslip/core/records/rules';
import {logChanges} from '../activity/log';
import {lockBooks, whoAndWhenOf} from '../books/lock';
import {statement} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {inBatches} from '../records/batches';
import {findHolders} from '../records/keys';
import {storeRecords} from '../records/store';
import type {Edit} from '../records/table';
import {logUndoing, MOST_KEPT_SHOWN, type Undo} from './history';
import {removeMentioned} from './mentions';
import type {Target} from './targets';

/** A record that an import made or changed, and why, if at all, that can no longer be undone. */
interface Touched<Whole> {
  id: string;
  subject: ActivitySubject;
  name: string;
  /** Both null for a record that it made. */
  undo: Undo<Whole> | null;
  fields: FieldChange[] | null;
  obstacle: 'undone' | UndoState['keptRecords'][number]['reason'] | null;
}

const isUndone = (change: string) => `exists(
  select from changes u where (u.company_id, u.subject_id) = ($1, c.subject_id)
    and u.action = 'undone' and u.import_id is not distinct from ${change}.import_id offset 0)`;

/** Whether putting the record back would make a field name a record that it may not. */
const hadOneNotAmong = (field: string, table: string, usable: string) => `(
  undo #>> '{fields,${field}}' is not null and not exists(
    select from ${table} where company_id = $1 and id = (undo #>> '{fields,${field}}')::uuid and ${usable} offset 0))`;

// A later import that was itself undone is no change. "offset 0" keeps each as one look-up a record.
const findTouched = statement<Touched<never>>(`
  with since as (
    select id, partner_id, member_card_id, warehouse_id, to_warehouse_id
    from documents where company_id = $1 and created_at >= $3
  ), used as materialized (
    select unnest(array[partner_id, member_card_id, warehouse_id, to_warehouse_id]) as id from since
    union select card_id from card_entries where company_id = $1 and document_id in (select id from since)
    union select l.product_id from since join document_lines l on (l.company_id, l.document_id) = ($1, since.id)
    union select unnest(array[partner_id, warehouse_id, (line ->> 'productId')::uuid])
      from orders, jsonb_array_elements(lines) line where company_id = $1 and updated_at >= $3
  )
  select subject_id as id, subject, name, undo, case when undo is not null then fields end as fields, case
    when ${isUndone('c')} then 'undone'
    when subject_id in (select id from used) then 'used'
    when exists(
      select from changes later where (later.company_id, later.subject_id) = ($1, c.subject_id)
        and later.id > c.id and not ${isUndone('later')} offset 0) then 'changed'
    when undo #>> '{fields,taxRateId}' in (
      select id::text from tax_rates where company_id = $1 and not active) then 'inactive_rate'
    when undo is null and $4 = 'partners' and exists(
      select from products where company_id = $1 and supplier_id = c.subject_id offset 0) then 'named'
    when undo is null and subject = 'product' and exists(
      select from special_prices where company_id = $1 and product_id = c.subject_id and price is not null offset 0) then 'named'
    when ${hadOneNotAmong('groupId', 'product_groups', 'active')}
      or ${hadOneNotAmong('priceListId', 'price_lists', 'active')}
      or ${hadOneNotAmong('supplierId', 'partners', `kind <> 'customer'`)} then 'gone'
    end as obstacle
  from changes c where company_id = $1 and import_id = $2 and action <> 'undone' order by subject_id`);

const removeWarehouses = statement<{id: string}>(`
  with empty as (
    select id from warehouses w where company_id = $1 and id = any($2)
      and not exists(select from stock where company_id = $1 and warehouse_id = w.id and qty <> 0)
      and not exists(select from entry_configs where company_id = $1 and default_warehouse_id = w.id)
      and not exists(select from staff where company_id = $1 and own_warehouse_id = w.id)
      and exists(select from warehouses where company_id = $1 and active and id <> all($2))
  ), cleared as (
    delete from stock where company_id = $1 and warehouse_id in (table empty)
  )
  delete from warehouses where company_id = $1 and id in (table empty) returning id`);

const forget = statement(`
  with released as (
    delete from record_keys where company_id = $1 and record_id in (select unnest($2::uuid[]))
  )
  delete from warnings where company_id = $1 and ref_id in (select unnest($2::uuid[]))`);

function readTouched({tx, caller}: Edit, past: PastImport) {
  const {id, createdAt, kind, created, changed} = past;
  weigh(tx, created + changed);
  return tx.run(findTouched, [caller.companyId, id, createdAt, kind]);
}

/** What undoing an import would do now. */
export async function undoStateOf<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  edit: Edit,
  target: Target<Whole, Seen, Changes>,
  past: PastImport,
): Promise<UndoState> {
  const records = (await readTouched(edit, past)).filter(
    ({subject}) => subject === target.table.subject,
  );
  const free = records.filter(({obstacle}) => !obstacle);
  const revisions = await planRestoring(edit, target, free);
  const restorable = new Set(revisions.map(({after}) => after.id));
  const kept = records.flatMap(({id, name, undo, obstacle}) => {
    const reason = obstacle ?? (undo && !restorable.has(id) ? 'taken' : null);
    return reason && reason !== 'undone' ? ({name, reason} as const) : [];
  });
  return {
    ...past,
    toRemove: free.filter(({undo}) => !undo).length,
    toRestore: restorable.size,
    kept: kept.length,
    keptRecords: kept.slice(0, MOST_KEPT_SHOWN),
  };
}

/** The changed records as they were, without those whose old code or barcode now belongs to a record that stays. */
async function planRestoring<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  {tx, caller: {companyId}}: Edit,
  {table, importer}: Target<Whole, Seen, Changes>,
  records: Touched<Whole>[],
) {
  const undoOf = new Map(records.map(({id, undo}) => [id, undo]));
  const revisions = [];
  const wants: {id: string; holderId: string}[] = [];
  for (const batch of inBatches(records.filter(({undo}) => undo))) {
    const ids = batch.map(({id}) => id);
    const wanted = [];
    for (const before of await tx.run(table.find, [companyId, ids])) {
      const {fields, openings = []} = undoOf.get(before.id) ?? {};
      const after = {...before, ...fields};
      revisions.push({before, after, openings});
      for (const key of table.rules.uniqueKeys(after))
        wanted.push({...key, id: before.id});
    }
    for (const scope of Object.keys(importer.keys)) {
      const keys = wanted.filter(key => key.scope === scope);
      const holders = await findHolders(
        tx,
        companyId,
        scope,
        keys.map(({key}) => key),
      );
      for (const {id, key} of keys)
        wants.push({id, holderId: holders.get(key) ?? id});
    }
  }

  const waitingFor = indexBy(wants, ({holderId}) => holderId);
  const staying = new Set(
    wants.map(({holderId}) => holderId).filter(id => !undoOf.has(id)),
  );
  for (const id of staying)
    for (const next of waitingFor(id)) staying.add(next.id);
  return revisions.filter(({after}) => !staying.has(after.id));
}

/** Removes the records that an import made, and puts back those that it changed, unless they were used or changed since. */
export async function undoImport<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(edit: Edit, target: Target<Whole, Seen, Changes>, past: PastImport) {
  const {tx, caller, now} = edit;
  const {companyId} = caller;
  const {table, open, remove} = target;
  const idsOf = (some: {id: string}[]) => some.map(({id}) => id);
  const readFree = async () =>
    (await readTouched(edit, past)).filter(({obstacle}) => !obstacle);

  const whoAndWhen = await lockBooks(tx, whoAndWhenOf(caller, now), {});
  requireOpenPeriod(whoAndWhen, OPENING_DAY);
  for (const ids of inBatches(idsOf(await readFree()))) {
    await tx.run(table.lock, [companyId, ids]);
    await lockBooks(tx, whoAndWhen, {productIds: ids});
  }
  // Read again, since a sale may have come before the locks.
  const free = await readFree();
  const records = free.filter(({subject}) => subject === table.subject);

  const revisions = await planRestoring(edit, target, records);
  const removed = idsOf(records.filter(({undo}) => !undo));
  for (const ids of inBatches(removed)) await tx.run(remove, [companyId, ids]);
  await tx.run(forget, [companyId, removed]);
  await storeRecords(tx, table, companyId, revisions);
  for (const batch of inBatches(
    revisions.filter(({openings}) => openings.length > 0),
  ))
    await open(edit, batch);
  await table.afterChanges?.(edit, revisions);
  const warehouses = await tx.run(removeWarehouses, [
    companyId,
    idsOf(free.filter(({subject}) => subject === 'warehouse')),
  ]);

  const mentioned = await removeMentioned(
    edit,
    idsOf(free.filter(({subject}) => subject !== table.subject)),
  );
  await tx.run(forget, [companyId, mentioned]);

  const done = new Set([
    ...removed,
    ...idsOf(warehouses),
    ...mentioned,
    ...revisions.map(({after}) => after.id),
  ]);
  if (done.size === 0) return;
  for (const batch of inBatches(free.filter(({id}) => done.has(id))))
    await logChanges(
      edit,
      batch.map(({id, subject, name, fields}) => ({
        subject,
        subjectId: id,
        name,
        action: 'undone',
        importId: past.id,
        fields: fields?.map(field => ({
          ...field,
          before: field.after,
          after: field.before,
        })),
      })),
    );
  await logUndoing(edit, past, {
    created: removed.length,
    changed: revisions.length,
  });
}
