import {queryOnce} from '../database';
import {millionths} from './arithmetic';
import {withoutZeros} from './model';

/** A story's balances as PostgreSQL holds them, in the model's form. */
export async function storedBooks(databaseUrl, companyId, ids) {
  const rows = await queryOnce(
    databaseUrl,
    `select product_id || ' ' || warehouse_id || ' qty' as key, qty as figure from stock where company_id = $1
     union all select product_id || ' ' || warehouse_id || ' value', value from stock where company_id = $1
     union all select id || ' receivable', receivable from partners where company_id = $1
     union all select id || ' payable', payable from partners where company_id = $1
     union all select id::text, balance from accounts where company_id = $1`,
    [companyId],
  );
  const keys = Object.fromEntries(
    Object.entries(ids).map(([key, id]) => [id, key]),
  );
  return withoutZeros(
    Object.fromEntries(
      rows.map(({key, figure}) => [
        key.replace(/\S{36}/g, id => keys[id]),
        millionths(figure),
      ]),
    ),
  );
}
