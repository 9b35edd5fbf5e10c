import {dayIn, type Day} from '@stockslip/core/dates/calendar';
import {
  debtBreach,
  stockBreach,
  type Breach,
} from '@stockslip/core/warnings/warnings';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';
import {inBatches} from '../records/batches';
import {changedBetween, leadsTo, markNow} from '../sync/marks';
import {billsOfPartner} from './bills';

/** The total in stock of the product called `p`. */
export const totalHeld = sql<string>`(
  select coalesce(sum(qty), 0) from stock where company_id = p.company_id and product_id = p.id
)`;

async function findTouched(
  db: Db,
  companyId: string,
  changed: RawBuilder<boolean>,
  dayTurned: boolean,
) {
  const ids = async (query: RawBuilder<{id: string}>) =>
    (await query.execute(db)).rows.map(({id}) => id);
  return Promise.all([
    ids(sql`
      select id from products where company_id = ${companyId} and ${changed}
      union select product_id from stock where company_id = ${companyId} and ${changed}`),
    ids(sql`
      select id from partners
      where company_id = ${companyId} and (${changed} or ${dayTurned} and receivable > 0)
      union select ref_id from warnings
      where ${dayTurned} and company_id = ${companyId} and kind = 'overdue' and not resolved`),
  ]);
}

async function stockBreaches(db: Db, companyId: string, ids: string[]) {
  const products = await db
    .selectFrom('products as p')
    .select(['id', 'active', 'minStock', 'maxStock', totalHeld.as('qty')])
    .where('companyId', '=', companyId)
    .where(
      sql<boolean>`id = any(${ids}) and coalesce(min_stock, max_stock) is not null`,
    )
    // Warnings are listed newest first, so those raised together then read from A to Z.
    .orderBy('sortName', 'desc')
    .execute();
  return products.flatMap(product => stockBreach(product, product.qty) ?? []);
}

async function debtBreaches(
  db: Db,
  companyId: string,
  ids: string[],
  today: Day,
) {
  // A document may be dated tomorrow, and then is not yet part of the debt.
  const balance = sql<string>`receivable - (
    select coalesce(sum(billed - paid - waived), 0) from partner_entries
    where company_id = p.company_id and partner_id = p.id and side = 'receivable' and date > ${today}
  )`;
  const bills = billsOfPartner({side: 'receivable', at: today, days: 0});
  const debtors = await db
    .selectFrom('partners as p')
    .select(['id', 'creditDays', balance.as('balance'), bills.as('bills')])
    .where('companyId', '=', companyId)
    .where(sql<boolean>`id = any(${ids}) and credit_days is not null`)
    .orderBy('sortName', 'desc')
    .execute();
  return debtors.flatMap(debtor => debtBreach(debtor, debtor, today) ?? []);
}

/** Makes `breaches` the only open warnings about these products or partners. */
const storeBreaches = (
  db: Db,
  companyId: string,
  ids: string[],
  breaches: Breach[],
  now: Date,
) =>
  sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(breaches)})
        as given("refId" uuid, kind text, figure numeric, "limit" numeric)
    ), ended as (
      update warnings set resolved = true
      where company_id = ${companyId} and ref_id = any(${ids}) and not resolved
        and (ref_id, kind) not in (select "refId", kind from given)
    )
    insert into warnings as old (company_id, created_at, ref_id, kind, figure, "limit")
    select ${companyId}, ${now}, given.* from given
    on conflict (company_id, ref_id, kind) where not resolved
    do update set figure = excluded.figure, "limit" = excluded."limit"
    where (old.figure, old."limit") <> (excluded.figure, excluded."limit")`.execute(
    db,
  );

/**
 * Works a company's warnings out again for what has changed since the last
 * time. Doing it when they are read costs posting and imports nothing.
 */
export async function refreshWarnings(
  db: Db,
  {companyId, company}: Caller,
  now: Date,
) {
  await sql`select pg_advisory_xact_lock(hashtext('warnings'), hashtext(${companyId}))`.execute(
    db,
  );
  const [mark, last] = await Promise.all([
    markNow(db),
    db
      .selectFrom('warningChecks')
      .select(['mark', 'day'])
      .where('companyId', '=', companyId)
      .executeTakeFirst(),
  ]);
  const day = dayIn(company.timeZone, now);
  const since = last && leadsTo(last.mark, mark) ? last.mark : null;
  const [productIds, partnerIds] = await findTouched(
    db,
    companyId,
    changedBetween(since, mark),
    day !== last?.day,
  );
  if (productIds.length + partnerIds.length === 0) return;

  for (const ids of inBatches(productIds))
    await storeBreaches(
      db,
      companyId,
      ids,
      await stockBreaches(db, companyId, ids),
      now,
    );
  for (const ids of inBatches(partnerIds))
    await storeBreaches(
      db,
      companyId,
      ids,
      await debtBreaches(db, companyId, ids, day),
      now,
    );
  await db
    .insertInto('warningChecks')
    .values({companyId, mark, day})
    .onConflict(conflict =>
      conflict.column('companyId').doUpdateSet({mark, day}),
    )
    .execute();
}
