import pg from 'pg';
import {onTestFinished} from 'vitest';

/** Gives a function that digests every stored row of some companies, table by table. */
export async function watchRows(databaseUrl: string, companyIds: string[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  const {rows: tables} = await client.query(`
    select table_name as name, column_name as key from information_schema.columns
    where table_schema = current_schema
      and (column_name = 'company_id' or (table_name, column_name) = ('companies', 'id'))`);
  const text = tables
    .map(
      ({name, key}) =>
        `select '${name}' as name, md5(string_agg(t::text, '' order by t::text)) from ${name} t where ${key} = any($1)`,
    )
    .join(' union all ');
  return async () => {
    const {rows} = await client.query({
      name: 'digest',
      text,
      values: [companyIds],
    });
    return Object.fromEntries(rows.map(({name, md5}) => [name, md5]));
  };
}
