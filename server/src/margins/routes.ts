import {MOST_SHOWN, type ListCustomers} from '@stockslip/core/api/margins';
import {routes} from '@stockslip/core/api/routes';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import {dayIn} from '@stockslip/core/dates/calendar';
import type {SaleBelowCost} from '@stockslip/core/margins/belowCost';
import {canRead} from '@stockslip/core/roles/permissions';
import {sql} from 'kysely';
import {logChanges} from '../activity/log';
import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {run, statement, transaction} from '../db/transaction';
import * as kinds from '../records/kinds';
import {found} from '../records/store';
import {salesBelowCost} from './belowCost';
import {readSqueezes} from './squeezes';

const findRisen = statement<{id: string}>(`
  select p.id from warnings w, lateral (
    select id, sort_name from products where company_id = $1 and id = w.ref_id offset 0) p
  where w.company_id = $1 and w.kind = 'cost_rise' and not w.resolved and w.ref_id = coalesce($2, w.ref_id)
    and ($3::uuid is null or w.ref_id in (
      select product_id from document_lines where company_id = $1 and document_id = $3))
  order by p.sort_name, p.id`);

const findCustomers = statement<ListCustomers>(`
  select price_list_id as "priceListId", count(*)::int as count, (array_agg(name order by sort_name))[1:6] as names
  from partners where company_id = $1 and active and price_list_id is not null group by price_list_id`);

const GIVEN =
  'json_to_recordset($2) as given("productId" uuid, "documentId" uuid)';

const findUnknown = statement(`
  select from ${GIVEN} where not exists(
    select from document_lines where (company_id, document_id, product_id) = ($1, "documentId", "productId")) limit 1`);

const keep = statement<{id: string; name: string}>(`
  with kept as (
    insert into kept_prices as old (company_id, product_id, seq)
    select $1, "productId", max(d.seq) from ${GIVEN} join documents d on (d.company_id, d.id) = ($1, "documentId")
    group by 2 order by 2
    on conflict (company_id, product_id) do update set seq = excluded.seq where old.seq < excluded.seq
    returning product_id
  )
  select id, name from products where company_id = $1 and id in (table kept)`);

/** `refresh` works the company's warnings out again. */
export function serveMargins(
  {serve, db, pool, clock}: Context,
  refresh: (caller: Caller) => Promise<void>,
) {
  const todayOf = ({company}: Caller) => dayIn(company.timeZone, clock());

  serve(routes.listCostRises, async ({query, caller}) => {
    const {companyId} = caller;
    await refresh(caller);
    return transaction(
      pool,
      async tx => {
        const risen = await tx.run(findRisen, [
          companyId,
          query.productId,
          query.documentId,
        ]);
        const ids = risen.slice(0, MOST_SHOWN).map(({id}) => id);
        const items = await readSqueezes(tx, caller, ids, todayOf(caller));
        return {
          items,
          total: risen.length - ids.length + items.length,
          customers:
            items.length > 0 ? await tx.run(findCustomers, [companyId]) : [],
        };
      },
      'snapshot',
    );
  });

  serve(routes.keepPrices, ({body, caller}) =>
    transaction(pool, async tx => {
      const values = [caller.companyId, JSON.stringify(body.products)];
      if ((await tx.run(findUnknown, values)).length > 0)
        refuseProblems({products: 'not_found'});
      const kept = await tx.run(keep, values);
      await logChanges(
        {tx, caller, now: clock()},
        kept.map(({id, name}) => ({
          subject: 'product',
          subjectId: id,
          name,
          action: 'kept_prices',
        })),
      );
    }),
  );

  serve(routes.listSalesBelowCost, async ({params: {id}, caller}) => {
    const {name, unit} = found(
      await run(pool, kinds.products.find, [caller.companyId, [id]]),
    );
    const sales = salesBelowCost(caller, todayOf(caller), sql`${id}`);
    const {rows} = await sql<SaleBelowCost & {total: number}>`
      select date, qty, price, cost, sale, count(*) over ()::int as total
      from (${sales}) sales order by seq desc limit ${MOST_SHOWN}`.execute(db);
    const readsSales = canRead(caller.roles, 'sale');
    const items = rows.map(({total, sale, ...sold}) =>
      readsSales ? {...sold, sale} : sold,
    );
    return {name, unit, items, total: rows[0]?.total ?? 0};
  });
}
