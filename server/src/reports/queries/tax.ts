import {sql} from 'kysely';
import {eachDay, within, type ReportQuery, type ReportScope} from '../query';

const taxEntries = (scope: ReportScope) =>
  sql`tax_entries where ${within(scope, {taxRateId: 'tax_rate_id'})}`;

const taxSums = sql`
  coalesce(sum(net) filter (where side = 'sales'), 0) as sales_net,
  coalesce(sum(tax) filter (where side = 'sales'), 0) as sales_tax,
  coalesce(sum(net) filter (where side = 'purchases'), 0) as purchases_net,
  coalesce(sum(tax) filter (where side = 'purchases'), 0) as purchases_tax,
  sum(case side when 'sales' then tax else -tax end) as due`;

export const taxByRate = (scope: ReportScope): ReportQuery => ({
  rows: sql`select tax_rate_id, ${taxSums} from ${taxEntries(scope)} group by tax_rate_id`,
});

export const taxDetail = (scope: ReportScope): ReportQuery => ({
  days: sql`select date, ${taxSums} from ${taxEntries(scope)} group by date`,
  rows: sql`
    select *, (select partner_id from documents where company_id = ${scope.companyId} and id = document_id)
    from ${eachDay(scope)}, lateral (
      select document_id, tax_rate_id, min(id) as place, ${taxSums}
      from ${taxEntries(scope)} and date = day.date
      group by document_id, tax_rate_id having sum(posting_sign) > 0
    ) sums`,
});
