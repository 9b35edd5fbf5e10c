import {queryOnce} from '../database';
import {wholeReport} from '../reports';
import {millionths} from './arithmetic';
import {withoutZeros} from './model';

const YEAR = {from: '2025-01-01', to: '2025-12-31'};

async function reportedFigures(owner) {
  const [days, tax, statement] = await Promise.all(
    ['dashboard', 'tax', 'profit-and-loss'].map(name =>
      wholeReport(owner, name, YEAR),
    ),
  );
  return [
    ...[...days.rows, {...days.totals, date: 'all'}].map(day => [
      `${day.date} profit`,
      day.grossProfit,
    ]),
    ...tax.rows.flatMap(row =>
      Object.keys(tax.totals).map(name => [
        `${row.taxRateId} ${name}`,
        row[name],
      ]),
    ),
    ...Object.entries(statement.totals),
  ].map(([key, figure]) => ({key, figure}));
}

/** A story's balances as PostgreSQL holds them, and its profit and tax as the owner reads them, in the model's form. */
export async function storedBooks(databaseUrl, {owner, companyId, ids}) {
  const rows = await queryOnce(
    databaseUrl,
    `select product_id || ' ' || warehouse_id || ' qty' as key, qty as figure from stock where company_id = $1
     union all select product_id || ' ' || warehouse_id || ' value', value from stock where company_id = $1
     union all select id || ' receivable', receivable from partners where company_id = $1
     union all select id || ' payable', payable from partners where company_id = $1
     union all select id || ' points', points from member_cards where company_id = $1
     union all select id || ' money', balance from member_cards where company_id = $1
     union all select id::text, balance from accounts where company_id = $1`,
    [companyId],
  );
  const keys = Object.fromEntries(
    Object.entries(ids).map(([key, id]) => [id, key]),
  );
  return withoutZeros(
    Object.fromEntries(
      [...rows, ...(await reportedFigures(owner))].map(({key, figure}) => [
        key.replace(/\S{36}/g, id => keys[id]),
        millionths(figure),
      ]),
    ),
  );
}
