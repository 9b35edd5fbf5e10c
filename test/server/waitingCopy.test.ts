import {randomUUID} from 'node:crypto';
import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {tickBills} from '@stockslip/core/drafts/bills';
import {fromOwnPlaces} from '@stockslip/core/drafts/fromOwnPlaces';
import {requestOf} from '@stockslip/core/drafts/request';
import {deliveryDraft} from '@stockslip/core/orders/drafts';
import {slipReference} from '@stockslip/core/waiting/reference';
import {expect, test} from 'vitest';
import {editDraft} from '../../app/src/features/drafts/draftActions';
import {deleteDraft} from '../../app/src/features/drafts/deleting';
import {selectTroubled} from '../../app/src/features/waiting/selectors';
import {audit} from '../support/audit';
import {serverForFile} from '../support/serverForFile';
import {vanPhone} from '../support/vanPhone';
import {openRound} from '../support/vanRound';

const server = serverForFile();
const lost = () => Promise.reject(new Error('Lost on purpose'));

async function onTheRoad(prepare = async _shop => {}) {
  const shop = await openRound(server);
  await prepare(shop);
  const phone = await vanPhone(shop);
  phone.device.online = false;
  return {shop, phone};
}

const whilePosting = (phone, fault) =>
  (phone.device.fault = act =>
    act.name === 'POST /documents' ? fault(act) : act.perform());

test('stock, debt, bills and cash include what waits, through a restart and at every step of posting it', async () => {
  const {shop, phone} = await onTheRoad(shop =>
    shop.sell(shop.line('1', '10')),
  );
  const onCredit = await phone.sell('3');
  await phone.sell('2', {paid: 'full'});
  await phone.sell('1', {paid: '0'}, 'sale_return');
  const [, bill] = (await phone.bills()).items;
  expect(bill).toMatchObject({
    number: slipReference(onCredit.id),
    open: '24.00',
  });
  const receipt = phone.draft('receipt', {warehouse: null});
  await phone.post(tickBills(receipt, [{...bill, open: '20.00'}], '0'));

  // 10.00 + 24.00 - 8.00 - 20.00: the return settles the oldest bill, and the receipt its own.
  const expected = {
    stock: '36.000',
    owes: '6.00',
    cash: '36.00',
    bills: ['2.00', '4.00'],
  };
  expect(await phone.shows()).toEqual(expected);
  await phone.restart();
  expect(await phone.shows()).toEqual(expected);

  phone.device.online = true;
  for (const {draft} of phone.queue()) {
    expect((await phone.send(draft)).kind).toBe('posted');
    expect(await phone.shows()).toEqual(expected);
    await phone.restart();
    expect(await phone.shows()).toEqual(expected);
    await phone.pull();
    expect(await phone.shows()).toEqual(expected);
  }
  expect(await shop.holds()).toEqual(expected);
  await phone.pull();
  expect(await phone.catalogue.withCounted(async counted => counted)).toEqual(
    [],
  );
});

test.each([
  ['its reply is lost', act => act.perform().then(lost)],
  ['it never arrives', lost],
])('a sale counts once when %s and a pull follows', async (_, fault) => {
  const {phone} = await onTheRoad();
  phone.device.online = true;
  whilePosting(phone, fault);
  const sale = await phone.sell('3');
  phone.device.mend();

  const expected = {
    stock: '37.000',
    owes: '24.00',
    cash: '0.00',
    bills: ['24.00'],
  };
  expect(phone.queue()).toMatchObject([
    {draft: {waited: {balanceBefore: '0.00'}}},
  ]);
  for (const step of [
    () => {},
    phone.pull,
    phone.restart,
    phone.pull,
    () => phone.send(sale),
    phone.pull,
  ]) {
    await step();
    expect(await phone.shows()).toEqual(expected);
  }
});

test.each(['before', 'after'])(
  'a pull that the server answers %s a waiting sale is posted counts it once',
  async when => {
    const {shop, phone} = await onTheRoad();
    const sale = await phone.sell('3');
    await shop.load('10');
    phone.device.online = true;
    phone.device.fault = async act => {
      if (act.name !== 'GET /sync') return act.perform();
      phone.device.mend();
      const early = when === 'before' && (await act.perform());
      await phone.send(sale);
      return early || act.perform();
    };
    await phone.pull();
    expect(await phone.shows()).toMatchObject({stock: '47.000', owes: '24.00'});
  },
);

test('a pull that arrives while a first post hangs is held until that is known to have landed', async () => {
  const {phone} = await onTheRoad();
  phone.device.online = true;
  let pulling;
  whilePosting(phone, async act => {
    await act.perform();
    await new Promise(answered => {
      phone.device.fault = pull => pull.perform().finally(answered);
      pulling = phone.pull();
    });
    return lost();
  });
  await phone.sell('3');
  await pulling;
  expect(await phone.shows()).toMatchObject({stock: '37.000', owes: '24.00'});
});

test('a sale that posts at the first try writes nothing to the copy', async () => {
  const {phone} = await onTheRoad();
  phone.device.online = true;
  let writes = 0;
  phone.catalogue.watch(['stock', 'partners'], () => writes++);
  await phone.sell('3');
  await phone.shows();
  expect(writes).toBe(0);
});

test('what the server would refuse is said first, and counts the sales before it', async () => {
  const {shop, phone} = await onTheRoad(({owner, customer}) =>
    owner.updatePartner({params: {id: customer.id}, body: {creditLimit: '50'}}),
  );
  await phone.sell('5');
  expect(await phone.post(phone.goods('2'))).toMatchObject({
    foreseen: true,
    error: {code: 'credit_limit', available: '10.00'},
  });
  const tooMany = phone.goods('36', {paid: 'full'});
  expect((await phone.post(tooMany)).error.products).toMatchObject([
    {available: '35.000'},
  ]);
  expect(await phone.send(tooMany, {shortOfStock: true})).toEqual({
    kind: 'offline',
  });
  await phone.sell('1', {paid: '0'}, 'sale_return');

  phone.device.online = true;
  expect(await phone.postAll()).toEqual(['posted', 'refused', 'posted']);
  await phone.restart();
  await phone.pull();
  expect(selectTroubled(phone.state())).toMatchObject([{id: tooMany.id}]);
  expect((await phone.shows()).stock).toBe('0.000');
  await shop.load('1');
  expect(await phone.postAll()).toEqual(['posted']);
});

test('changing or deleting a waiting sale takes it out of the figures, and the owner is told once', async () => {
  const {shop, phone} = await onTheRoad();
  const [changed, deleted] = [await phone.sell('3'), await phone.sell('2')];
  for (const note of ['Back', 'Back door'])
    phone.dispatch(editDraft(changed.id, draft => ({...draft, note})));
  await phone.dispatch(deleteDraft(deleted.id));
  expect(await phone.shows()).toEqual(await shop.holds());
  expect(selectTroubled(phone.state())).toMatchObject([
    {draft: {id: changed.id}},
  ]);

  const {untold} = phone.state().withdrawals;
  for (const {body} of [...untold, ...untold])
    await shop.driver.withdrawSlip({body});
  const {items} = await shop.owner.listActivity({query: {marked: 'true'}});
  expect(
    items.map(({action, subjectId, fields}) => [
      action,
      subjectId,
      ...fields.map(one => one.after),
    ]),
  ).toEqual([
    ['slip_deleted', deleted.id, 'Harbour Café', '16.00'],
    ['slip_changed', changed.id, 'Harbour Café', '24.00'],
  ]);
});

test('a waiting delivery lowers its order and what is reserved, and deleting it gives them back', async () => {
  let order;
  const {shop, phone} = await onTheRoad(async shop => {
    order = await shop.order(shop.line('15', '8'), {warehouseId: shop.van.id});
  });
  const {catalogue} = phone;
  const left = async () => {
    await phone.shows();
    const {stock} = await catalogue.product(shop.product.id);
    const [open] = await catalogue.orders();
    return [
      open?.lines[0].left,
      stock.find(one => one.warehouseId === shop.van.id).reserved,
    ];
  };
  async function deliver(units?) {
    const [shown] = await catalogue.orders();
    const products = await catalogue.products([shop.product.id]);
    const {id, owner, type, salesperson, savedAt, account} =
      phone.draft('sale');
    const draft = deliveryDraft(
      {id, owner, type, salesperson, savedAt},
      shown,
      products,
    );
    const lines = draft.lines.map(line => ({...line, qty: units ?? line.qty}));
    expect(await phone.post({...draft, account, lines})).toEqual({
      kind: 'offline',
    });
    return draft;
  }

  await deliver('10');
  expect(await left()).toEqual(['5.000', '5.000']);
  const rest = await deliver();
  expect(await left()).toEqual([undefined, '0.000']);
  await phone.dispatch(deleteDraft(rest.id));
  expect(await left()).toEqual(['5.000', '5.000']);
  phone.device.online = true;
  await phone.postAll();
  await phone.pull();
  expect(await left()).toEqual(['5.000', '5.000']);
  expect(await shop.leftOf(order)).toEqual(['5.000']);
});

test('batches follow a waiting sale and transfer as the server will move them, and expired goods are not sold', async () => {
  const inDays = days => shiftDay(dayIn('UTC', new Date()), days);
  let milk;
  const {shop, phone} = await onTheRoad(async shop => {
    milk = await shop.addProduct('Milk', {dated: true});
    const of = (qty, days) =>
      shop.line(qty, '1', {productId: milk.id, expiresOn: inDays(days)});
    await shop.buy([of('5', 40), of('2', 10), of('3', -1)], {
      warehouseId: shop.van.id,
    });
  });
  const batches = async () => {
    await phone.shows();
    const {stock} = await phone.catalogue.product(milk.id);
    return [shop.van, shop.store].map(({id}) =>
      stock
        .find(one => one.warehouseId === id)
        .batches.map(one => [one.expiresOn, one.qty]),
    );
  };
  await phone.post(phone.goods('4', {}, 'sale', milk));
  expect(
    (await phone.post(phone.goods('4', {}, 'sale', milk))).error,
  ).toMatchObject({
    code: 'expired_stock',
    products: [{available: '3.000', expired: '1.000'}],
  });
  const back = {partner: null, account: null, toWarehouse: shop.store};
  expect(await phone.post(phone.goods('4', back, 'transfer', milk))).toEqual({
    kind: 'offline',
  });

  const expected = [
    [[inDays(40), '2.000']],
    [
      [inDays(-1), '3.000'],
      [inDays(40), '1.000'],
    ],
  ];
  expect(await batches()).toEqual(expected);
  phone.device.online = true;
  expect(await phone.postAll()).toEqual(['posted', 'posted']);
  await phone.pull();
  expect(await batches()).toEqual(expected);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('search finds a document by its slip’s reference, however that is typed, and only for those who may read it', async () => {
  const shop = await openRound(server);
  const id = `0a1bc9d2${randomUUID().slice(8)}`;
  await shop.sell(shop.line('1', '8'), {id});
  const found = async (q, by = shop.sales) =>
    (await by.listDocuments({query: {q, totals: 'true'}})).items.map(
      one => one.id,
    );
  for (const typed of [slipReference(id), '0a1bc9d2', 'OAlB C9D2'])
    expect(await found(typed)).toEqual([id]);
  expect(await found('0A1B-C9D3')).toEqual([]);
  expect(await found(slipReference(id), shop.warehouse)).toEqual([]);
  const other = await openRound(server);
  expect(await found(slipReference(id), other.owner)).toEqual([]);
});

test('a driver’s return of a counter sale goes into the van and out of its cash, but a refund by bank stays so', async () => {
  const {shop, phone} = await onTheRoad();
  const bank = await shop.owner.createAccount({
    body: {name: 'Bank', cash: false},
  });
  phone.device.online = true;
  await phone.pull();
  const {staff} = await shop.driver.me();
  const placesOf = fields => {
    const draft = phone.goods(
      '1',
      {warehouse: shop.store, ...fields},
      'sale_return',
    );
    const {warehouseId, accountId} = requestOf(
      fromOwnPlaces(draft, staff, phone.catalogue.lists()),
    );
    return [warehouseId, accountId];
  };
  expect(placesOf({account: shop.till})).toEqual([shop.van.id, shop.purse.id]);
  expect(placesOf({account: bank})).toEqual([shop.van.id, bank.id]);
  const replaces = {id: randomUUID(), number: 'SR1', date: '2027-01-01'};
  expect(placesOf({account: shop.till, replaces})).toEqual([
    shop.store.id,
    shop.till.id,
  ]);
});
