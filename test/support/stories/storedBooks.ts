import {queryOnce} from '../database';
import {wholeReport} from '../reports';
import {millionths} from './arithmetic';
import {withoutZeros} from './model';

async function reportedProfits(owner) {
  const {rows, totals} = await wholeReport(owner, 'dashboard', {
    from: '2025-01-01',
    to: '2025-12-31',
  });
  return [...rows, {...totals, date: 'all'}].map(({date, grossProfit}) => ({
    key: `${date} profit`,
    figure: grossProfit,
  }));
}

/** A story's balances as PostgreSQL holds them, and its profit as the owner reads it, in the model's form. */
export async function storedBooks(databaseUrl, {owner, companyId, ids}) {
  const rows = await queryOnce(
    databaseUrl,
    `select product_id || ' ' || warehouse_id || ' qty' as key, qty as figure from stock where company_id = $1
     union all select product_id || ' ' || warehouse_id || ' value', value from stock where company_id = $1
     union all select id || ' receivable', receivable from partners where company_id = $1
     union all select id || ' payable', payable from partners where company_id = $1
     union all select id || ' points', points from member_cards where company_id = $1
     union all select id::text, balance from accounts where company_id = $1`,
    [companyId],
  );
  const keys = Object.fromEntries(
    Object.entries(ids).map(([key, id]) => [id, key]),
  );
  return withoutZeros(
    Object.fromEntries(
      [...rows, ...(await reportedProfits(owner))].map(({key, figure}) => [
        key.replace(/\S{36}/g, id => keys[id]),
        millionths(figure),
      ]),
    ),
  );
}
