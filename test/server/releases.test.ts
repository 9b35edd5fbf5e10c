import {hash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {EDITOR_TYPES, documentTypes} from '@stockslip/core/documents/types';
import {CARD_ACCOUNTS} from '@stockslip/core/journal/accounts';
import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import {readMigrations} from '@stockslip/server/db/migrate';
import {describe, expect, onTestFinished, test} from 'vitest';
import {audit} from '../support/audit';
import {signIn} from '../support/company';
import {createDatabase, queryOnce} from '../support/database';
import {pricingPhone} from '../support/pricingPhone';
import {draftOf} from '../support/sampleDrafts';
import {startServer} from '../support/server';
import {sampleDocuments} from '../support/tradingCompany';
import {readWholeBooks} from '../support/wholeBooks';

const releases = new URL('../fixtures/databases/', import.meta.url);

/** Each type's recorded document, with the request that posted it. */
function recordedPosts(books) {
  const of = type => books[`${documentTypes[type].prefix}202603100001`];
  const [sale, purchase] = [of('sale'), of('purchase')];
  const requests = sampleDocuments({
    sale: sale.id,
    purchase: purchase.id,
    customer: sale.partnerId,
    supplier: purchase.partnerId,
    warehouse: sale.warehouseId,
    account: sale.accountId,
    card: sale.memberCardId,
    clerk: sale.salespersonId,
    product: sale.lines[0].productId,
    shed: of('transfer').toWarehouseId,
    bank: of('fund_transfer').toAccountId,
    category: of('cash_expense').lines[0].categoryId,
  });
  return EDITOR_TYPES.filter(of).map(type => ({
    number: of(type).number,
    body: {...requests[type], id: of(type).id},
  }));
}

describe.each(readdirSync(releases))('release %s', version => {
  const read = name =>
    readFileSync(new URL(`${version}/${name}`, releases), 'utf8');
  const linesOf = name => read(name).trim().split('\n');

  test('has the migrations that it was released with, and new ones only after them', async () => {
    const released = linesOf('migrations.sha256');
    const present = (await readMigrations()).map(
      ({name, text}) => `${hash('sha256', text)}  ${name}`,
    );
    expect(
      present.slice(0, released.length),
      'Put the change in a new migration',
    ).toEqual(released);
  });

  test('left a database that opens whole and can be worked in', async () => {
    const {url, drop} = await createDatabase();
    onTestFinished(drop);
    await queryOnce(url, read('database.sql'));
    const server = await startServer(url);
    onTestFinished(server.stop);
    // The day after it was recorded, while its invites are still open.
    server.clock.set('2026-03-11T09:00:00Z');
    const [{address}] = await server.sql('select address from users');
    const owner = await signIn(server, address);

    const books = Object.fromEntries(
      linesOf('books.ndjson').map(line => JSON.parse(line)),
    );
    const found = await readWholeBooks(owner);
    // Before 1.4.0 the journal left out the money on member cards.
    found.listJournalAccounts = found.listJournalAccounts.filter(
      ({key}) =>
        !CARD_ACCOUNTS.includes(key) ||
        books.listJournalAccounts?.some(one => one.key === key),
    );
    expect(found).toMatchObject(books);
    for (const {name, cash} of found.listAccounts)
      expect(cash, name).toBe(name !== 'Savings');
    for (const {id, balance} of found.listMemberCards) {
      const {items} = await owner.listCardHistory({params: {id}});
      expect(items[0]?.balance ?? '0.00').toBe(balance);
    }

    // A phone that lost the reply before the upgrade sends its post again.
    for (const {number, body} of recordedPosts(books))
      expect(await owner.postDocument({body})).toMatchObject({number});

    const {type, date, partnerId, warehouseId, lines} = books.PO202603100001;
    const {productId} = lines[0];
    const phone = pricingPhone(owner);
    await phone.pull();
    const draft = draftOf(type, {partner: {id: partnerId}});
    expect(
      (await phone.add(draft, productId, lines[0].unit)).lines,
    ).toMatchObject([{price: lines[0].price, last: {whose: 'partner'}}]);

    const body = {
      id: crypto.randomUUID(),
      type,
      date,
      partnerId,
      warehouseId,
      lines: [{productId, qty: '1', price: '7'}],
    };
    expect(await owner.postDocument({body})).toMatchObject({
      number: 'PO202603100002',
    });
    await owner.voidDocument({params: {id: books.SR202603100001.id}});
    expect(await audit(url)).toEqual([]);
  });
});

test('the upgrade takes a customer off a deactivated list, and what they paid on it lapses', async () => {
  const {url, drop} = await createDatabase();
  onTestFinished(drop);
  await queryOnce(
    url,
    readFileSync(new URL('1.4.0/database.sql', releases), 'utf8'),
  );
  // As 1.4.0 left a customer who was activated again after their list had been deactivated.
  await queryOnce(
    url,
    `update price_lists set active = false where name = 'Trade';
     delete from special_prices where partner_id is not null;
     update partners set price_list_id = '${BASE_LIST_IDS.wholesale}' where name = 'Café Nerea'`,
  );
  const [query] = await queryOnce(
    url,
    `select c.id as "partnerId", p.id as "productId", 'tray' as unit
     from partners c, products p where c.name = 'Quay Café' and p.name = 'Yogurt'`,
  );

  const server = await startServer(url);
  onTestFinished(server.stop);
  server.clock.set('2026-03-11T09:00:00Z');
  const [{address}] = await server.sql('select address from users');
  const owner = await signIn(server, address);
  expect((await owner.listPartners()).items).toMatchObject([
    {name: 'Café Nerea', priceListId: BASE_LIST_IDS.wholesale},
    {name: 'Khorasan Spice'},
    {name: 'Quay Café', priceListId: null},
  ]);
  const offered = () => owner.getPrice({query});
  expect(await offered()).toMatchObject({source: 'retail'});

  await server.sql('delete from ended_terms');
  expect(await offered()).toMatchObject({source: 'last', price: '9.2000'});
});
