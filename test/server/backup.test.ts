import {execFileSync, spawnSync} from 'node:child_process';
import {expect, onTestFinished, test} from 'vitest';
import {audit} from '../support/audit';
import {createDatabase} from '../support/database';
import {startServer} from '../support/server';
import {sampleDocuments, tradingCompany} from '../support/tradingCompany';
import {readWholeBooks} from '../support/wholeBooks';

async function emptyDatabase() {
  const {url, drop} = await createDatabase();
  onTestFinished(drop);
  return url;
}

async function serverOn(url) {
  const server = await startServer(url);
  onTestFinished(server.stop);
  return server;
}

/** What a phone keeps of the catalogue, pulled as the app pulls it. */
function phoneCopy(client) {
  const rows = new Map();
  let cursor;
  return async () => {
    for (let remaining = 1; remaining > 0;) {
      const page = await client.pullChanges({query: {cursor}});
      if (page.reset) rows.clear();
      for (const row of Object.values(page).filter(Array.isArray).flat())
        rows.set(row.id ?? row.type ?? row.productId + row.warehouseId, row);
      ({cursor, remaining} = page);
    }
    return new Map(rows);
  };
}

test('a restored backup has the same books, and a phone that was ahead of it recovers', async ({
  skip,
}) => {
  skip(
    Boolean(spawnSync('pg_dump', ['--version']).error),
    'pg_dump is not on PATH',
  );
  const original = await serverOn(await emptyDatabase());
  const {owner, sales, ids} = await tradingCompany(original);
  const pull = phoneCopy(sales);
  const books = await readWholeBooks(owner);
  const catalogue = await pull();
  const dump = execFileSync('pg_dump', [
    '--format=custom',
    original.databaseUrl,
  ]);

  const {sale} = sampleDocuments(ids);
  const lost = await sales.postDocument({body: sale});
  await owner.createProduct({body: {code: 'LATE', name: 'Late', unit: 'tin'}});
  for (let times = 0; times < 2; times++)
    sales.tokens = await sales.refresh({
      body: {refreshToken: sales.tokens.refreshToken},
    });
  expect(await pull()).not.toEqual(catalogue);

  const url = await emptyDatabase();
  execFileSync(
    'pg_restore',
    ['--no-owner', '--single-transaction', `--dbname=${url}`],
    {input: dump},
  );
  owner.url = sales.url = (await serverOn(url)).url;
  expect(await readWholeBooks(owner)).toEqual(books);
  expect(await pull()).toEqual(catalogue);

  expect(
    await sales.postDocument({body: {...sale, date: lost.date}}),
  ).toMatchObject({number: lost.number, balanceAfter: lost.balanceAfter});
  expect(await pull()).toEqual(await phoneCopy(sales)());
  expect(await audit(url)).toEqual([]);
});
