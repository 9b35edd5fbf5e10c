import {dayIn, type Day} from '@stockslip/core/dates/calendar';
import type {Product} from '@stockslip/core/records/schemas';
import type {Debt} from '@stockslip/core/warnings/ageing';
import {
  overdueWarning,
  stockWarning,
  type WarningCause,
  type WarningKind,
} from '@stockslip/core/warnings/warnings';
import {sql, type RawBuilder} from 'kysely';
import type {Caller} from '../auth/caller';
import {touchedExpiries} from '../batches/warnings';
import {lateBillsOf} from '../bills/open';
import {readInBatches} from '../db/batches';
import type {Db} from '../db/database';
import type {Transaction} from '../db/transaction';
import {readSqueezes} from '../margins/squeezes';
import {touchedCosts, touchedLosses} from '../margins/warnings';
import {changedBetween, leadsTo, markNow} from '../sync/marks';

/** The total in stock of the product called `p`. */
export const totalHeld = sql<string>`(
  select coalesce(sum(qty), 0) from stock where company_id = p.company_id and product_id = p.id
)`;

const SUBJECTS_AT_ONCE = 2000;

type StockedProduct = Pick<
  Product,
  'id' | 'active' | 'minStock' | 'maxStock'
> & {qty: string};
type Debtor = {id: string} & Pick<Debt, 'bills'>;

// Warnings are listed newest first, so those raised together then read from A to Z.
const inOrderOfRaising = sql`order by sort_name desc`;

// "offset 0" keeps it as one look-up a product, however many the planner expects.
const touchedProducts = (
  companyId: string,
  changed: RawBuilder<boolean>,
) => sql<StockedProduct>`
  select p.id, active, min_stock, max_stock, ${totalHeld} as qty
  from (
    select id from products where company_id = ${companyId} and ${changed}
    union select product_id from stock where company_id = ${companyId} and ${changed}
    order by id
  ) touched, lateral (
    select * from products where company_id = ${companyId} and id = touched.id offset 0
  ) p
  ${inOrderOfRaising}`;

function touchedDebtors(
  companyId: string,
  changed: RawBuilder<boolean>,
  today: Day,
) {
  return sql<Debtor>`
    select id, ${lateBillsOf('receivable', today)} as bills
    from partners p
    where company_id = ${companyId} and ${changed}
    ${inOrderOfRaising}`;
}

/** Makes `causes` the only open warnings of those kinds about these products or partners. */
const storeWarnings = (
  db: Db,
  companyId: string,
  ids: string[],
  kinds: WarningKind[],
  causes: WarningCause[],
  now: Date,
) =>
  sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(causes)})
        as given("refId" uuid, kind text, figure numeric, "limit" numeric)
    ), ended as (
      update warnings set resolved = true
      where company_id = ${companyId} and ref_id = any(${ids}) and kind = any(${kinds}) and not resolved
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
  tx: Transaction,
  caller: Caller,
  now: Date,
) {
  const {db} = tx;
  const {companyId, company} = caller;
  await sql`select pg_advisory_xact_lock(hashtext('warnings'), hashtext(${companyId}))`.execute(
    db,
  );
  const [mark, last] = await Promise.all([
    markNow(db, companyId),
    db
      .selectFrom('warningChecks')
      .select(['mark', 'day'])
      .where('companyId', '=', companyId)
      .executeTakeFirst(),
  ]);
  const day = dayIn(company.timeZone, now);
  const since = last && leadsTo(last.mark, mark) ? last.mark : null;
  const changed = changedBetween(since, mark);
  const lately = {
    today: day,
    changed,
    afresh: !since,
    newDay: day !== last?.day,
  };
  // On a new day, any debt may have fallen due.
  const aged = lately.newDay ? sql<boolean>`true` : changed;

  let examinedAny = false;
  async function examine<Subject extends {id: string}>(
    kinds: WarningKind[],
    subjects: RawBuilder<Subject>,
    causesIn: (batch: Subject[]) => WarningCause[] | Promise<WarningCause[]>,
  ) {
    for await (const batch of readInBatches(db, subjects, SUBJECTS_AT_ONCE)) {
      const ids = batch.map(({id}) => id);
      await storeWarnings(
        db,
        companyId,
        ids,
        kinds,
        await causesIn(batch),
        now,
      );
      examinedAny = true;
    }
  }
  await examine(
    ['low_stock', 'over_stock'],
    touchedProducts(companyId, changed),
    products =>
      products.flatMap(product => stockWarning(product, product.qty) ?? []),
  );
  await examine(['overdue'], touchedDebtors(companyId, aged, day), debtors =>
    debtors.flatMap(debtor => overdueWarning(debtor, day) ?? []),
  );
  await examine(['cost_rise'], touchedCosts(caller, lately), async products => {
    const ids = products.map(({id}) => id);
    return (await readSqueezes(tx, caller, ids, day)).map(
      ({productId, cost, costBefore}) => ({
        kind: 'cost_rise',
        refId: productId,
        figure: cost,
        limit: costBefore,
      }),
    );
  });
  await examine(['below_cost'], touchedLosses(caller, lately), products =>
    products.flatMap(({id, price, cost}) =>
      price && cost
        ? {kind: 'below_cost', refId: id, figure: price, limit: cost}
        : [],
    ),
  );
  await examine(['expiring'], touchedExpiries(caller, day), products =>
    products.flatMap(({id, qty}) =>
      qty
        ? {
            kind: 'expiring',
            refId: id,
            figure: qty,
            limit: String(company.expiryDays),
          }
        : [],
    ),
  );
  if (!examinedAny) return;

  await db
    .insertInto('warningChecks')
    .values({companyId, mark, day})
    .onConflict(conflict =>
      conflict.column('companyId').doUpdateSet({mark, day}),
    )
    .execute();
}
