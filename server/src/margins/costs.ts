import {OPENING_DAY} from '@stockslip/core/books/entries';
import type {Day} from '@stockslip/core/dates/calendar';
import type {CostHistory} from '@stockslip/core/margins/costs';
import {anchorIn} from '../books/turns';
import {statement, type Transaction} from '../db/transaction';

const OF_PRODUCT = 'company_id = $1 and product_id = wanted.id';
const BOUGHT = `${OF_PRODUCT} and kind = 'buy' and posting_sign = 1`;

const asCost = (figure: string) => `nullif(round(${figure}, 4), 0)`;

/** The standing purchases of the product called `wanted`, latest first. Its lines on one purchase count together. */
const purchases = (dated = 'true') => `
  select d.id as "documentId", d.number, e.date, e.seq, e.cost::text
  from (
    select date, seq, min(document_id::text)::uuid as document_id, ${asCost('sum(given_value) / sum(given_qty)')} as cost
    from stock_entries where ${BOUGHT} and ${dated}
    group by date, seq having sum(net) > 0 and sum(given_qty) > 0
    order by date desc, seq desc
  ) e, lateral (
    select * from documents where company_id = $1 and id = e.document_id and status = 'posted' offset 0
  ) d
  where e.cost is not null
  order by e.date desc, ${anchorIn('d')} desc, d.waited_since desc nulls last, e.seq desc`;

const lastCost = (dated?: string) =>
  `(select cost from (${purchases(dated)} limit 1) last)`;

const findCosts = statement<{id: string; cost: string | null}>(`
  select wanted.id, coalesce(
    ${lastCost()},
    (select ${asCost('sum(value) / sum(qty)')}::text from stock where ${OF_PRODUCT} and qty > 0),
    (select ${asCost('max(idle_cost)')}::text from stock where ${OF_PRODUCT}),
    (select ${asCost('cost_price')}::text from products where company_id = $1 and id = wanted.id)
  ) as cost
  from unnest($2::uuid[]) wanted (id)`);

/** What each product costs to buy again: its last purchase, or else its stock's average, or else its cost price. */
export async function readCosts(
  tx: Transaction,
  companyId: string,
  productIds: readonly string[],
) {
  const rows = await tx.run(findCosts, [companyId, productIds]);
  return new Map(rows.map(({id, cost}) => [id, cost]));
}

const findHistories = statement<CostHistory>(`
  select wanted.id as "productId", recent,
    coalesce(
      ${lastCost('date < $3')},
      (select ${asCost('given_value / nullif(given_qty, 0)')}::text from stock_entries
        where ${OF_PRODUCT} and date = '${OPENING_DAY}' order by seq desc, id desc limit 1),
      (select ${asCost('cost_price')}::text from stock_entries where ${BOUGHT} order by date, seq limit 1)
    ) as earlier,
    coalesce((select seq from kept_prices where ${OF_PRODUCT}), 0)::float8 as "keptSeq"
  from unnest($2::uuid[]) wanted (id), lateral (
    select json_agg(bought) as recent from (${purchases('date >= $3')}) bought
  ) lately
  where recent is not null`);

/** Of those products, the ones that were bought since that day. */
export const readCostHistories = (
  tx: Transaction,
  companyId: string,
  productIds: readonly string[],
  since: Day,
) => tx.run(findHistories, [companyId, productIds, since]);
