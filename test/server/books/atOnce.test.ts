import {REFUSAL_STATUS} from '@stockslip/core/api/statuses';
import {documentInput} from '@stockslip/core/documents/input';
import {openPool} from '@stockslip/server/db/database';
import {transaction} from '@stockslip/server/db/transaction';
import {postDocument} from '@stockslip/server/documents/post';
import {decodeJwt} from 'jose';
import {expect, onTestFinished, test} from 'vitest';
import {audit} from '../../support/audit';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

/** Eight products with 10 of each, and a way to post cash sales of them at once. */
async function busyShop() {
  const shop = await openShop(server);
  const products = await Promise.all(
    [...'abcdefgh'].map(name => shop.addProduct(name)),
  );
  await shop.buy(
    products.map(({id}) => ({productId: id, qty: '10', price: '5'})),
    {date: '2026-03-01'},
  );
  const pool = openPool(server.databaseUrl);
  onTestFinished(() => pool.end());
  const post = ({request, ...who}) =>
    transaction(pool, tx =>
      postDocument(tx, who, request, new Date('2026-03-10T12:00Z')),
    );

  const sale = (
    at,
    {qty = '1', price = '8', by = shop.owner, ...header} = {},
  ) => ({
    companyId: shop.company.id,
    sessionId: decodeJwt(by.tokens.accessToken).sid,
    request: documentInput.parse(
      shop.request('sale', [{productId: products[at].id, qty, price}], {
        date: '2026-03-02',
        warehouseId: shop.store.id,
        accountId: shop.till.id,
        paid: String(qty * price),
        ...header,
      }),
    ),
  });
  /** Each gives its document or its error. */
  const together = sales => sales.map(one => post(one).catch(error => error));
  return {...shop, products, pool, post, sale, together};
}

test('sales posted at once each have their own number, refusal and view', async () => {
  const {sale, together, post, sales, warehouse, company, fundsIn} =
    await busyShop();
  const earlier = sale(0);
  const first = await post(earlier);

  const [repeat, byOwner, short, byClerk, byKeeper] = await Promise.all(
    together([
      earlier,
      sale(1, {qty: '2'}),
      sale(2, {qty: '11'}),
      sale(3, {qty: '3', by: sales}),
      sale(4, {by: warehouse}),
    ]),
  );

  expect(repeat).toEqual({document: first.document, repeated: true});
  expect(short.body.error).toMatchObject({code: 'insufficient_stock'});
  expect(REFUSAL_STATUS[byKeeper.code]).toBe(403);
  expect(byOwner.document).toMatchObject({
    createdByName: 'Olivia',
    lines: [{name: 'b', cost: '5.0000'}],
  });
  expect(byClerk.document.createdByName).toBe('Sam');
  const sent = JSON.parse(JSON.stringify(byClerk.document));
  expect(sent.lines[0]).not.toHaveProperty('cost');

  const stored = await server.sql(
    'select id, number from documents where company_id = $1 and total in (16, 24) order by number',
    [company.id],
  );
  for (const {id, number} of [byOwner.document, byClerk.document])
    expect(stored).toContainEqual({id, number});
  expect(stored[1].number.slice(-4) - stored[0].number.slice(-4)).toBe(1);
  expect(await fundsIn()).toBe('48.00');
  expect(await audit(server.databaseUrl, company.id)).toEqual([]);
});

test('back-dated sales posted at once each value their own later movements again', async () => {
  const {sale, together, buy, sell, reread, products} = await busyShop();
  const lines = (qty, price) =>
    products.slice(0, 2).map(({id}) => ({productId: id, qty, price}));
  await buy(lines('10', '8'), {date: '2026-03-03'});
  const later = await sell(lines('1', '9'), {date: '2026-03-04'});

  await Promise.all(together([sale(0, {qty: '10'}), sale(1, {qty: '5'})]));

  expect((await reread(later)).lines).toMatchObject([
    {cost: '8.0000'},
    {cost: '7.0000'},
  ]);
});

test('a sale that the database refuses takes no other with it', async () => {
  const {sale, together, owner, till, fundsIn} = await busyShop();
  await owner.updateAccount({
    params: {id: till.id},
    body: {openingBalance: '999999999900'},
  });
  const [before, tooLarge, after] = await Promise.all(
    together([sale(0), sale(1, {price: '500'}), sale(2)]),
  );
  expect([before, after]).toMatchObject([{repeated: false}, {repeated: false}]);
  expect(tooLarge.message).toContain('overflow');
  expect(await fundsIn()).toBe('999999999916.00');
});

test('a sale that must wait for a lock keeps no other waiting', async () => {
  const {sale, together, pool, products} = await busyShop();
  const other = await pool.connect();
  await other.query('begin');
  await other.query(
    'select from product_locks where product_id = $1 for update',
    [products[0].id],
  );

  const [held, free] = together([sale(0), sale(1)]);
  expect(await free).toMatchObject({repeated: false});
  await other.query('rollback');
  other.release();
  expect(await held).toMatchObject({repeated: false});
});

test('a change of role, or a deactivation, applies to the very next post', async () => {
  const {owner, sales, buy, sell, line} = await openShop(server);
  const change = body => owner.updateStaff({params: {id: sales.staffId}, body});
  await buy(line('10', '5'));
  await sell(line('1', '8'), {}, sales);

  await change({roles: ['warehouse']});
  expect(await refusal(sell(line('1', '8'), {}, sales))).toMatchObject({
    status: 403,
  });
  expect(await buy(line('1', '5'), {}, sales)).toMatchObject({total: '5.00'});

  await change({active: false});
  expect(await refusal(buy(line('1', '5'), {}, sales))).toMatchObject({
    status: 401,
  });
});
