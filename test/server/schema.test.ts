import {expect, test} from 'vitest';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();

const SHARED_BY_ALL = [
  'companies',
  'migrations',
  'sessions',
  'sign_in_codes',
  'sign_in_limits',
  'users',
];

const COMPANY_TABLES = `
  select oid, relname from pg_class
  where relkind in ('r', 'p') and relnamespace = current_schema::regnamespace and relname <> all($1)`;

test('every table of a company’s data has a key, and each key starts with company_id', async () => {
  const keys = await server.sql(
    `select relname, pg_get_indexdef(indexrelid, 1, true) as first
     from (${COMPANY_TABLES}) tables left join pg_index on indrelid = tables.oid and indisunique`,
    [SHARED_BY_ALL],
  );
  expect(keys.map(({relname}) => relname)).toContain('documents');
  expect(keys.filter(({first}) => first !== 'company_id')).toEqual([]);
});

test('no foreign key lets one company’s row point at another’s', async () => {
  const keys = await server.sql(
    `select relname || ' ' || pg_get_constraintdef(c.oid) as key
     from (${COMPANY_TABLES}) tables join pg_constraint c on conrelid = tables.oid and contype = 'f'`,
    [SHARED_BY_ALL],
  );
  expect(
    keys.filter(({key}) => !key.includes('FOREIGN KEY (company_id')),
  ).toEqual([{key: 'staff FOREIGN KEY (user_id) REFERENCES users(id)'}]);
});
