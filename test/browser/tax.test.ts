import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openDocument} from '../support/documentScreens';
import {editorOn, goOffline} from '../support/editor';
import {openTaxedShop} from '../support/taxedShop';

const latest = async ({owner}) => (await owner.listDocuments()).items[0];

test('T1 to T3 on screen, of which T3 waits with no signal while the law changes', async () => {
  const shop = await openTaxedShop(server);
  const [high, low, exempt] = await Promise.all(
    ['21', '4', '0'].map(percent => shop.addRate(percent)),
  );
  const products = await Promise.all(
    [
      ...['Pen', 'Ink', 'Pad'].map(name => [
        name,
        {wholesalePrice: '10.03'},
        shop.standard,
      ]),
      ['Cola', {retailPrice: '1.99'}, high],
      ['Bread', {retailPrice: '0.85'}, low],
    ].map(([name, price, {id}]) =>
      shop.addProduct(name, {...price, taxRateId: id}),
    ),
  );
  await shop.buy(
    products.map(({id}) => shop.line('9', '0.5', {productId: id})),
  );
  await shop.owner.createPartner({
    body: {name: 'Embassy', kind: 'customer', taxRateId: exempt.id},
  });
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);

  await editor.start('sale');
  for (const name of ['Pen', 'Ink', 'Pad']) await editor.addProduct(name);
  await phone.tap('Includes Tax 6.02');
  await phone.control('switch', 'Prices include Tax').click();
  await phone.see('Tax 20% on 30.09');
  await editor.done();
  await editor.choosePartner('Embassy');
  await phone.see('30.09 + Tax 0.00');
  await editor.choosePartner('Harbour Café');
  await phone.see('10.03 / each · Tax 20%');
  expect(await editor.total()).toContain('36.11');
  await editor.post();
  const sale = await latest(shop);
  expect(sale).toMatchObject({net: '30.09', tax: '6.02', total: '36.11'});

  const left = ['Pen', 'Ink', 'Pad'];
  for (const total of ['12.04', '12.03', '12.04']) {
    await phone.goHome();
    await openDocument(phone, sale);
    await phone.tap('Start a return');
    left.pop();
    for (const name of left) {
      await phone.tap(`${name}: 1`);
      await phone.tap('Remove');
    }
    await expect.poll(editor.total).toContain(total);
    await editor.post();
    expect((await latest(shop)).total).toBe(total);
  }

  await phone.goHome();
  await goOffline(phone);
  await editor.start('sale');
  await editor.addProduct('Cola', {qty: '2'});
  await editor.addProduct('Bread');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  for (const row of [
    /Net +4.11/,
    /Tax 21% on 3.29 +0.69/,
    /Tax 4% on 0.82 +0.03/,
    /TOTAL USD +4.83/,
  ])
    await phone.see(row);

  const params = {id: high.id};
  await shop.owner.moveTaxRate({params, body: {toRateId: shop.standard.id}});
  await shop.owner.updateTaxRate({params, body: {active: false}});
  await phone.flip('offline', false);
  await phone.restart();
  await phone.goTo('Drafts');
  await phone.tap('Post all (1 waiting)');
  await expect
    .poll(() => latest(shop), {timeout: 10_000})
    .toMatchObject({net: '4.11', tax: '0.72', paid: '4.83'});
});

test('a supplier’s invoice with freight, its own tax and a number that is entered twice', async () => {
  const shop = await openTaxedShop(server);
  await shop.addProduct('Freight', {service: true});
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);
  async function fromTheSupplier() {
    await editor.choosePartner('Hill Estate');
    await phone.tap('More');
    await phone.fill('Reference', 'INV-7');
    await editor.done();
  }
  async function stateTax(shown, tax) {
    await phone.tap(shown);
    await phone.tap('Correct to the invoice');
    await phone.fill('Standard 20%', tax);
    await phone.tap('Done');
    await phone.seeNo('Tax on the invoice');
    await phone.see('Tax is as on the supplier’s invoice.');
    await editor.done();
  }

  await editor.start('purchase');
  await fromTheSupplier();
  await editor.addProduct('Freight', {price: '8'});
  await phone.tap('Post');
  await phone.see(/Enter it as an expense instead/);
  await editor.addProduct('Tea', {qty: '9', price: '5'});
  await stateTax('53.00 + Tax 9.00', '9.01');
  await editor.editLine('Tea', {qty: '10'});
  await phone.see(/^The lines changed/);
  await phone.tap('Freight: 1');
  await editor.inSheet('Standard 20%');
  await phone.see('Amount excl. Tax');
  await editor.done();
  await stateTax('58.00 + Tax 11.60', '11.61');
  const number = await editor.post();
  expect(await latest(shop)).toMatchObject({tax: '11.61', total: '69.61'});
  expect(Number((await shop.stock()).value)).toBe(58);

  await phone.goHome();
  await editor.start('general_expense');
  await editor.addAmount('12', 'Rent', 'Standard 20%');
  await fromTheSupplier();
  await phone.tap('Post');
  await phone.see(new RegExp(`already entered as ${number}`));
  await phone.tap('Post anyway');
  await phone.see(/Reference +INV-7/);
  expect(await latest(shop)).toMatchObject({net: '10.00', total: '12.00'});

  const other = await shop.buy(shop.line('1', '5'));
  await phone.goHome();
  await phone.goTo('Documents');
  await phone.see(other.number);
  await phone.fill(phone.words.documents.search, 'inv-7');
  await phone.see(`Purchase ${number} INV-7`);
  await phone.seeNo(other.number);

  await phone.goTo('Home');
  await editor.start('count');
  await phone.fill('Add a product', 'Freight');
  await phone.see('No product matches “Freight”.');
  await phone.control('textbox', 'Add a product').press('Enter');
  await phone.see('Freight is a service, and has no stock.');
});
