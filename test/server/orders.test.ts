import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {audit} from '../support/audit';
import {openOrderShop} from '../support/orderShop';
import {readPdf} from '../support/pdf';
import {refusal} from '../support/refusal';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile();

test('O1 and O2: a part delivery leaves the rest reserved, a void reopens it and closing gives it up', async () => {
  const shop = await openOrderShop(server);
  await shop.buy(shop.line('10', '5'));
  const order = await shop.order(shop.line('15', '8'));
  expect(order).toMatchObject({status: 'open', total: '120.00'});
  expect(order.number).toMatch(/^CO\d{8}0001$/);

  const sale = await shop.deliver(order, {qty: '10'});
  expect(sale).toMatchObject({total: '80.00', orderNumber: order.number});
  expect(await shop.leftOf(order)).toEqual(['5.000']);
  expect(await shop.stock()).toMatchObject({qty: '0.000', reserved: '5.000'});

  await shop.void(sale);
  expect(await shop.stock()).toMatchObject({qty: '10.000', reserved: '15.000'});
  expect(await shop.close(order)).toMatchObject({
    status: 'closed',
    lines: [{left: '0.000'}],
    deliveries: [{number: sale.number, status: 'voided'}],
  });
  expect(await shop.stock()).toMatchObject({reserved: '0.000'});
});

const expectSound = async ({company}) =>
  expect(await audit(server.databaseUrl, company.id)).toEqual([]);

const addCans = shop =>
  shop.addProduct('Cola', {unit: 'can', packs: [{unit: 'case', factor: '24'}]});

test('O3: a supplier order is received in parts and in any unit, at its prices', async () => {
  const shop = await openOrderShop(server);
  const cola = await addCans(shop);
  const productId = cola.id;
  const order = await shop.orderIn(
    {productId, unit: 'case', qty: '20', price: '22'},
    {},
    shop.warehouse,
  );
  const stock = () => shop.stock(shop.store, cola);
  expect(await stock()).toMatchObject({qty: '0.000', incoming: '480.000'});

  await shop.deliver(order, {productId, unit: 'case', qty: '12'});
  expect(await shop.leftOf(order)).toEqual(['8.000']);
  expect(await stock()).toMatchObject({
    qty: '288.000',
    incoming: '192.000',
    reserved: '0.000',
  });

  const loose = await shop.deliver(order, {productId, qty: '5'});
  expect(loose.total).toBe('4.58');
  expect((await shop.rereadOrder(order)).lines).toMatchObject([
    {left: '7.792', leftUnits: '187.000', deliveredUnits: '293.000'},
  ]);

  // The case has shrunk since, and the order still arrives in the old one.
  await shop.owner.updateProduct({
    params: {id: productId},
    body: {packs: [{unit: 'case', factor: '20'}]},
  });
  await shop.deliver(order, [
    {productId, unit: 'case', qty: '7'},
    {productId, qty: '19'},
  ]);
  expect(await shop.rereadOrder(order)).toMatchObject({status: 'done'});
  expect(await stock()).toMatchObject({qty: '480.000', incoming: '0.000'});
  await expectSound(shop);
});

test('O4: of many devices that deliver one whole order at once, one posts', async () => {
  const shop = await openOrderShop(server);
  await shop.buy(shop.line('100', '5'));
  const order = await shop.order(shop.line('15', '8'));
  const tries = await Promise.allSettled(
    [shop.sales, shop.warehouse, shop.owner, shop.sales].map(by =>
      shop.deliver(order, {qty: '15'}, {}, by),
    ),
  );
  const refused = tries.filter(one => one.status === 'rejected');
  expect(refused.map(({reason}) => reason)).toMatchObject(
    Array(3).fill({
      status: 409,
      error: {code: 'over_delivery', products: [{left: '0.000'}]},
    }),
  );
  expect(await shop.stock()).toMatchObject({qty: '85.000', reserved: '0.000'});
});

test('more than is left is delivered once confirmed, a repeat is known, and a return reopens nothing', async () => {
  const shop = await openOrderShop(server);
  await shop.buy(shop.line('100', '5'));
  const order = await shop.order(shop.line('10', '8'));
  const id = randomUUID();
  expect(
    await refusal(shop.deliver(order, [{qty: '6'}, {qty: '6'}], {id})),
  ).toMatchObject({
    code: 'over_delivery',
    productIds: [shop.product.id],
  });
  const sale = await shop.deliver(order, {qty: '12'}, {id, exceedOrder: true});
  expect(await shop.deliver(order, {qty: '12'}, {id})).toMatchObject({
    number: sale.number,
  });
  await shop.takeBack(shop.line('5', '8'), {sourceId: sale.id});
  expect(await shop.edit(order, {note: 'Two extra'})).toMatchObject({
    status: 'done',
    lines: [{left: '0.000', deliveredUnits: '12.000'}],
  });
  await expectSound(shop);
});

test('a correction delivers the order of the document that it replaces', async () => {
  const shop = await openOrderShop(server);
  await shop.buy(shop.line('100', '5'));
  const order = await shop.order(shop.line('10', '8'));
  const wrong = await shop.void(await shop.deliver(order, {qty: '10'}));
  const right = await shop.sell(shop.line('7', '8'), {replacesId: wrong.id});
  expect(right.orderId).toBe(order.id);
  expect(await shop.leftOf(order)).toEqual(['3.000']);

  await shop.void(right);
  await shop.sell(shop.line('7', '8'), {replacesId: right.id, orderId: null});
  expect(await shop.leftOf(order)).toEqual(['10.000']);
  await expectSound(shop);
});

test('a delivery that waited is never refused for its order, and is marked', async () => {
  const shop = await openOrderShop(server);
  await shop.buy(shop.line('100', '5'));
  const order = await shop.order(shop.line('10', '8'));
  await shop.edit(order, {lines: [shop.line('10', '9')]});
  await shop.close(order);
  const late = {qty: '10', price: '8'};
  expect(await refusal(shop.deliver(order, {qty: '10'}))).toMatchObject({
    code: 'over_delivery',
  });
  const sale = await shop.deliver(
    order,
    late,
    {waitedSeconds: 1},
    shop.warehouse,
  );

  expect(sale.total).toBe('80.00');
  expect(await shop.rereadOrder(order)).toMatchObject({
    status: 'closed',
    lines: [{deliveredUnits: '10.000'}],
  });
  const {items} = await shop.owner.listActivity({query: {marked: 'true'}});
  expect(items.find(({name}) => name === sale.number).marks).toEqual(
    expect.arrayContaining(['over_order', 'off_order']),
  );
  await expectSound(shop);
});

test('of two edits at once the second is told, a repeat is harmless, and giving it to a driver disturbs neither', async () => {
  const shop = await openOrderShop(server);
  const id = randomUUID();
  const order = await shop.order(shop.line('10', '8'), {id});
  const edits = ['11', '12'].map(qty => ({
    revision: 1,
    lines: [shop.line(qty, '8')],
  }));
  await shop.edit(order, {driverId: shop.sales.staffId}, shop.warehouse);

  const tries = await Promise.allSettled(
    edits.map(body => shop.edit(order, body)),
  );
  const won = tries.findIndex(({status}) => status === 'fulfilled');
  expect(tries[1 - won].reason).toMatchObject({
    status: 409,
    error: {code: 'order_changed', revision: 2},
  });

  await shop.edit(order, {revision: 2, dueDate: '2030-01-01'});
  const latest = {
    revision: 3,
    dueDate: '2030-01-01',
    driverId: shop.sales.staffId,
  };
  expect(await shop.edit(order, edits[won])).toMatchObject(latest);
  expect(await shop.order(shop.line('10', '8'), {id})).toMatchObject(latest);
  expect(await refusal(shop.order(shop.line('9', '8'), {id}))).toMatchObject({
    code: 'id_reused',
  });
  expect((await shop.stock()).reserved).toBe(['11.000', '12.000'][won]);

  await shop.close(order);
  expect(await refusal(shop.edit(order, {note: 'Late'}))).toMatchObject({
    code: 'order_closed',
  });
  const {items} = await shop.owner.listActivity({query: {subjectId: id}});
  expect(items.map(({action}) => action)).toEqual([
    'closed',
    'changed',
    'changed',
    'changed',
    'created',
  ]);
  expect(items[2].fields).toContainEqual({
    field: 'orderedQty',
    of: 'Tea (each)',
    before: '10.000',
    after: ['11.000', '12.000'][won],
  });
});

test('an edit cannot go below what was delivered, and moves what is reserved with it', async () => {
  const shop = await openOrderShop(server);
  const cola = await addCans(shop);
  const shed = await shop.owner.createWarehouse({body: {name: 'Shed'}});
  await shop.buy(shop.line('100', '5'));
  const order = await shop.order(shop.line('10', '8'));
  await shop.deliver(order, {qty: '6'});
  const cans = {productId: cola.id, qty: '2', unit: 'case', price: '20'};

  expect(
    (await refusal(shop.edit(order, {lines: [cans, shop.line('5', '8')]})))
      .fields,
  ).toEqual({
    'lines.1.qty': 'below_delivered',
  });
  expect((await refusal(shop.edit(order, {lines: [cans]}))).fields).toEqual({
    lines: 'below_delivered',
  });

  await shop.owner.updateProduct({
    params: {id: shop.product.id},
    body: {active: false},
  });
  await shop.edit(order, {
    warehouseId: shed.id,
    lines: [cans, shop.line('7', '8')],
  });
  expect((await shop.stock()).reserved).toBe('0.000');
  expect((await shop.stock(shed)).reserved).toBe('1.000');
  expect((await shop.stock(shed, cola)).reserved).toBe('48.000');
  await expectSound(shop);
});

test('goods go to the line of their own price, and services are not reserved', async () => {
  const shop = await openOrderShop(server);
  const trip = await shop.addProduct('Trip', {service: true});
  await shop.buy(shop.line('100', '5'));
  const order = await shop.order([
    shop.line('10', '8', {discount: '0.1'}),
    shop.line('2', '0'),
    {productId: trip.id, qty: '1', price: '5'},
  ]);
  await shop.deliver(order, {qty: '2', price: '0'});
  expect(await shop.deliver(order, {qty: '5', price: '8'})).toMatchObject({
    total: '36.00',
  });
  expect(await shop.leftOf(order)).toEqual(['5.000', '0.000', '1.000']);
  expect(await shop.stock(shop.store, trip)).toBeUndefined();
  await expectSound(shop);
});

test('an order bears tax as a sale does, and is delivered at the rate of the day', async () => {
  const shop = await openOrderShop(server);
  const {owner, product} = shop;
  const rate = percent =>
    owner.createTaxRate({body: {name: `R${percent}`, percent}});
  const [old, raised] = [await rate('20'), await rate('25')];
  await shop.buy(shop.line('100', '5'));
  await owner.updateProduct({
    params: {id: product.id},
    body: {taxRateId: old.id},
  });
  const order = await shop.order(shop.line('10', '6'), {taxIncluded: true});
  expect(order).toMatchObject({net: '50.00', tax: '10.00', total: '60.00'});

  expect(
    await shop.deliver(order, {qty: '5'}, {}, shop.warehouse),
  ).toMatchObject({tax: '5.00', total: '30.00'});
  await owner.moveTaxRate({params: {id: old.id}, body: {toRateId: raised.id}});
  expect(
    await shop.deliver(order, {qty: '5'}, {}, shop.warehouse),
  ).toMatchObject({tax: '6.00', total: '30.00'});
});

test('the limit on prices holds when an order is written, and not again when it is delivered', async () => {
  const shop = await openOrderShop(server);
  const {owner, sales} = shop;
  await shop.buy(shop.line('100', '5'));
  await owner.updateProduct({
    params: {id: shop.product.id},
    body: {retailPrice: '10', wholesalePrice: '10'},
  });
  await owner.updateCompany({body: {priceLimit: '0.1'}});
  const tooLow = {'lines.0.price': 'below_price_limit'};
  expect(
    (await refusal(shop.order(shop.line('10', '7'), {}, sales))).fields,
  ).toEqual(tooLow);

  const order = await shop.order(shop.line('10', '7'));
  await shop.edit(order, {lines: [shop.line('12', '7')]}, sales);
  expect(
    (await refusal(shop.deliver(order, {qty: '1', price: '6'}, {}, sales)))
      .fields,
  ).toEqual(tooLow);
  expect(await shop.deliver(order, {qty: '12'}, {}, sales)).toMatchObject({
    total: '84.00',
  });
});

test('a keeper delivers at the order’s prices and nothing else, and learns nothing of the debt', async () => {
  const shop = await openOrderShop(server);
  const {warehouse: keeper, customer, supplier} = shop;
  const cola = await addCans(shop);
  await shop.buy([
    shop.line('100', '5'),
    {productId: cola.id, qty: '9', price: '1'},
  ]);
  const plain = await shop.sell(shop.line('1', '8'));
  const order = await shop.order(shop.line('10', '8'), {}, shop.sales);
  const refused = (line, header?) =>
    refusal(shop.deliver(order, line, header, keeper));
  const other = {'lines.0.price': 'differs_from_order'};

  expect((await refused({qty: '1', price: '7'})).fields).toEqual(other);
  expect((await refused({qty: '1', discount: '0.5'})).fields).toEqual(other);
  expect(
    (
      await refused(
        {productId: cola.id, qty: '1', price: '1'},
        {exceedOrder: true},
      )
    ).fields,
  ).toEqual(other);
  expect((await refused({qty: '1'}, {partnerId: supplier.id})).fields).toEqual({
    partnerId: 'differs_from_order',
  });
  const bought = await shop.orderIn(shop.line('1', '5'));
  expect((await refused({qty: '1'}, {orderId: bought.id})).fields).toEqual({
    orderId: 'wrong_kind',
  });
  expect(
    (await refusal(shop.sell(shop.line('1', '8'), {}, keeper))).status,
  ).toBe(403);

  const sale = await shop.deliver(order, {qty: '4'}, {}, keeper);
  expect(sale).toMatchObject({
    total: '32.00',
    salespersonId: shop.sales.staffId,
  });
  expect(sale).not.toHaveProperty('balanceAfter');
  const {items} = await keeper.listDocuments({query: {partnerId: customer.id}});
  expect(items.map(({id}) => id)).toEqual([sale.id]);
  expect(
    (await refusal(keeper.getDocument({params: {id: plain.id}}))).status,
  ).toBe(403);

  await shop.owner.updatePartner({
    params: {id: customer.id},
    body: {creditLimit: '41'},
  });
  expect(await refused({qty: '6'})).toEqual({
    status: 409,
    code: 'credit_limit',
    message: expect.not.stringMatching(/\d/),
  });
});

test('a device is sent the open orders that its user reads, in pages, and what is coming without its price', async () => {
  const shop = await openOrderShop(server);
  const {sales} = shop;
  await shop.orderIn(shop.line('7', '6.1379'));
  await shop.close(await shop.order(shop.line('1', '8')));
  const open = [];
  for (let n = 0; n < 70; n++) open.push(await shop.order(shop.line('1', '8')));

  const first = await sales.pullChanges({query: {}});
  const second = await sales.pullChanges({query: {cursor: first.cursor}});
  expect([first.remaining > 0, second.remaining]).toEqual([true, 0]);
  expect([...first.orders, ...second.orders].map(({id}) => id)).toEqual(
    open.map(({id}) => id).sort(),
  );
  expect(first.stock).toMatchObject([{reserved: '70.000', incoming: '7.000'}]);
  expect(JSON.stringify(first)).not.toContain('6.1379');

  await shop.close(open[0]);
  expect(
    await sales.pullChanges({query: {cursor: second.cursor}}),
  ).toMatchObject({
    orders: [{id: open[0].id, status: 'closed'}],
    stock: [{reserved: '69.000'}],
  });
});

test('the first order turns orders on, which Activity shows once', async () => {
  const shop = await openOrderShop(server);
  await Promise.all([1, 2].map(() => shop.order(shop.line('1', '8'))));
  const {company} = await shop.owner.me();
  const query = {subjectId: company.id};
  const {items} = await shop.owner.listActivity({query});
  expect(
    items.filter(({fields}) => fields?.some(one => one.field === 'usesOrders')),
  ).toMatchObject([{subject: 'company', action: 'changed'}]);
});

test('an order is searched, made a PDF and exported, and keeps what an import made', async () => {
  const shop = await openOrderShop(server);
  const {owner} = shop;
  const {importId} = await owner.importProducts({
    query: {commit: 'true'},
    body: Buffer.from('Code,Name\nC-1,Cumin\nC-2,Caraway'),
  });
  const [cumin] = (await owner.listProducts({query: {q: 'Cumin'}})).items;
  const order = await shop.orderIn(
    {productId: cumin.id, qty: '8', price: '2.5'},
    {dueDate: '2030-03-14', reference: 'Q-77'},
  );
  await shop.order(shop.line('1', '8'));
  expect((await owner.me()).company.usesOrders).toBe(true);

  for (const query of [
    {q: 'hill'},
    {q: 'q-77'},
    {kind: 'supplier'},
    {dueBy: '2030-03-14'},
  ])
    expect((await owner.listOrders({query})).items).toEqual([order]);
  const {text} = await readPdf(
    await owner.getOrderPdf({params: {id: order.id}, query: {}}),
  );
  for (const words of [
    'Purchase order',
    order.number,
    'Hill Estate',
    'Mar 14, 2030',
    'Cumin',
    '20.00',
  ])
    expect(text.toLowerCase()).toContain(words.toLowerCase());

  await owner.undoImport({params: {id: importId}});
  expect(
    (await owner.listProducts({query: {q: 'C-'}})).items.map(({name}) => name),
  ).toEqual(['Cumin']);

  await shop.deliver(order, {productId: cumin.id, qty: '3'});
  const csv = Buffer.from(
    await owner.exportOrders({query: {format: 'csv'}}),
  ).toString();
  expect(csv).toMatch(
    /Supplier order,Open,Hill Estate,2030-03-14,C-1,Cumin,8[.0]*,3[.0]*,5[.0]*,/,
  );
});
