import {
  BUYING_TYPES,
  SELLING_TYPES,
  typesBilling,
  typesWithCategory,
} from '@stockslip/core/documents/groups';
import {MOST_LINES} from '@stockslip/core/documents/input';
import {TAX_FIGURES} from '@stockslip/core/reports/columns';
import {sql} from 'kysely';
import {
  eachDay,
  ofType,
  within,
  type ReportQuery,
  type ReportScope,
  type Sql,
} from '../query';
import {categoryLines} from './vouchers';

const BILLED_TYPES = [
  ...SELLING_TYPES,
  ...BUYING_TYPES,
  ...typesWithCategory('expense'),
];

/** The net of every sale, purchase, expense and other income, whether or not it has a rate. */
const turnover = (scope: ReportScope) => sql`
  select date, id as document_id, case when ${ofType(SELLING_TYPES)} then 'sales' else 'purchases' end as side,
    case when ${ofType(typesBilling(-1))} then -net else net end as net
  from documents where ${within(scope, {})} and status = 'posted' and ${ofType(BILLED_TYPES)}
  union all
  select date, document_id, 'sales', amount from (${categoryLines(scope, 'income')}) earned`;

/**
 * Sums by rate and by `keys`, of the days that are `chosen`. No ledger holds the lines
 * that have no rate, so their row is the turnover less what has one.
 */
function taxSums(scope: ReportScope, keys: Sql, chosen: Sql = sql`true`) {
  const unrated = sql`
    union all select ${keys} null, side, -net, 0, null, 0 from rated
    union all select ${keys} null, side, sum(net), 0, null, 0 from (${turnover(scope)}) whole where ${chosen} group by ${keys} side`;
  return sql`
    with rated as (
      select ${keys} tax_rate_id, side, sum(net) as net, sum(tax) as tax, min(id) as first, sum(posting_sign) as standing
      from tax_entries where ${within(scope, {taxRateId: 'tax_rate_id'})} and ${chosen}
      group by ${keys} tax_rate_id, side)
    select ${keys} tax_rate_id, min(first) as first,
      coalesce(sum(net) filter (where side = 'sales'), 0) as sales_net,
      coalesce(sum(tax) filter (where side = 'sales'), 0) as sales_tax,
      coalesce(sum(net) filter (where side = 'purchases'), 0) as purchases_net,
      coalesce(sum(tax) filter (where side = 'purchases'), 0) as purchases_tax,
      sum(case side when 'sales' then tax else -tax end) as due
    from (table rated ${scope.filters.taxRateId ? sql`` : unrated}) parts
    group by ${keys} tax_rate_id having
      sum(standing) > 0 or sum(net) filter (where side = 'sales') <> 0 or sum(net) filter (where side = 'purchases') <> 0`;
}

const FIGURES = sql.join(
  TAX_FIGURES.map(figure => sql`sum(${sql.ref(figure)}) as ${sql.ref(figure)}`),
);

export const taxByRate = (scope: ReportScope): ReportQuery => ({
  rows: taxSums(scope, sql``),
});

export const taxDetail = (scope: ReportScope): ReportQuery => ({
  days: sql`select date, ${FIGURES} from (${taxSums(scope, sql`date,`)}) sums group by date`,
  rows: sql`
    select * from ${eachDay(scope)}, lateral (
      select sums.*, d.partner_id,
        d.seq * ${sql.lit(MOST_LINES)} + row_number() over (partition by document_id order by first) - 1 as place
      from (${taxSums(scope, sql`document_id,`, sql`date = day.date`)}) sums
      join documents d on (d.company_id, d.id) = (${scope.companyId}, document_id)
    ) sums`,
});
