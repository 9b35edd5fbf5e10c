import {expect, test} from 'vitest';
import {causes, commit, preview} from '../support/importing';
import {openOrderShop} from '../support/orderShop';
import {pricedShop} from '../support/pricedShop';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';
import {openTill} from '../support/till';

const server = serverForFile();

const undoImport = (owner, {importId: id}) => owner.undoImport({params: {id}});

test('undoing an import keeps a warehouse that has become someone’s own', async () => {
  const {owner, sales, give} = await openTill(server, '0');
  const imported = await commit(owner, 'products', [
    'Code,Name,Stock [Main warehouse],Stock [Van]',
    'N,New,1,5',
  ]);
  const findVan = async () =>
    (await owner.listWarehouses()).items.find(({name}) => name === 'Van');
  await give(sales, {ownWarehouseId: (await findVan()).id});

  expect(await undoImport(owner, imported)).toMatchObject({undone: true});
  expect(await findVan()).toBeDefined();
});

test('a change to many products is undone but for those whose old group went with its import', async () => {
  const shop = await pricedShop(server);
  const {owner, cola} = shop;
  const imported = await commit(owner, 'products', [
    'Code,Name,Group',
    'G,Gum,Sweets',
  ]);
  const [gum] = (await owner.listProducts({query: {q: 'Gum'}})).items;
  const {id: to} = await owner.createProductGroup({body: {name: 'Other'}});
  const change = await shop.apply(
    (await shop.preview({kind: 'groupId', to}, [gum, cola])).products,
  );
  await undoImport(owner, imported);

  expect(await shop.undo(change)).toEqual({changed: 1});
  expect(await shop.read(cola)).toMatchObject({groupId: null});
  const {products} = await owner.getBulkChange({params: {id: change.id}});
  expect(products.map(({state}) => state)).toEqual(['blocked', 'undone']);
});

test('a product keeps its unit while an order waits for some of it', async () => {
  const {owner, product, orderIn, close, line} = await openOrderShop(server);
  const order = await orderIn(line('20', '12'));
  const toCans = () =>
    owner.updateProduct({params: {id: product.id}, body: {unit: 'can'}});

  expect(await refusal(toCans())).toMatchObject({fields: {unit: 'in_use'}});
  const {problems} = await preview(owner, 'products', [
    'Code,Name,Unit',
    `${product.code},Tea,can`,
  ]);
  expect(causes(problems)).toEqual(['2 unit_in_use']);

  await close(order);
  expect(await toCans()).toMatchObject({unit: 'can'});
});

test('a warehouse with more products than a count can hold is not listed as a van', async () => {
  const {owner, store} = await openTill(server, '0');
  await commit(owner, 'products', [
    'Code,Name,Stock',
    ...Array.from({length: 5001}, (_, at) => `C${at},Item ${at},1`),
  ]);
  expect(
    await refusal(owner.getExpectedGoods({params: {id: store.id}})),
  ).toMatchObject({fields: {lines: 'too_many'}});
});

test('a keeper is not told what is left on the card that paid for a delivery', async () => {
  const shop = await openOrderShop(server);
  const {owner, warehouse: keeper, till, line} = shop;
  const {id: memberCardId} = await owner.createMemberCard({
    body: {cardNo: 'M-1', holder: 'Ana'},
  });
  await shop.post('receipt', [{amount: '50', memberCardId}], {
    accountId: till.id,
  });
  await shop.buy(line('1', '5'));
  const sale = await shop.deliver(
    await shop.order(line('1', '8')),
    {qty: '1'},
    {payments: [{amount: '8', memberCardId}]},
  );

  expect(sale.cards).toMatchObject([{balance: '42.00'}]);
  const {items} = await keeper.listDocuments({query: {number: sale.number}});
  const read = await keeper.getDocument({params: {id: sale.id}});
  expect([items[0].cards, read.cards]).toEqual([[], []]);
});

test('a keeper’s device is not sent the discounts of price lists', async () => {
  const {sales, warehouse: keeper, trade} = await pricedShop(server);
  const listsOf = async user =>
    (await user.pullChanges({query: {}})).priceLists.map(({id}) => id);

  expect(await listsOf(sales)).toContain(trade.id);
  expect(await listsOf(keeper)).toEqual([]);
});
