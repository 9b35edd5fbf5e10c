import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

async function askToDeactivate(phone, name) {
  await phone.tap(`Actions for ${name}`);
  await phone.tap('Deactivate');
}

async function deactivate(phone, name, ...told) {
  await askToDeactivate(phone, name);
  for (const words of told) await phone.see(words);
  await phone.tap('Deactivate');
  await phone.see(`${name} was deactivated.`);
}

test('worked example 28: an expense owed to a customer is paid and put on a statement, though they are deactivated', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.bookkeeper);
  const editor = editorOn(phone);
  await editor.start('general_expense');
  await editor.addAmount('450', 'Rent');
  await editor.choosePartner('Harbour Café');
  await editor.post();

  await phone.goHome();
  await phone.goTo('Partners');
  await deactivate(
    phone,
    'Harbour Café',
    'You owe $450.00. That can still be settled.',
  );
  await phone.goTo('Home');
  await editor.start('payment');
  await editor.choosePartner('Harbour Café');
  await editor.changeAmount('400');
  await editor.post();

  await phone.goHome();
  await phone.goTo('Partners');
  await phone.tap(/^Harbour Café.*You owe \$50\.00/);
  await phone.tap('Payment');
  await phone.see(phone.words.editor.fromBalance);
  await editor.post();
  expect((await shop.balanceOf(shop.customer)).payable).toBe('0.00');

  await phone.tap('Back');
  await phone.tap(/^Statement/);
  await phone.tap('As a supplier');
  await phone.see(/^GE\d{12}/);
  await phone.see('450.00');
});

test('a deactivated product stays in Stock, says so when scanned into a sale, and can be counted', async () => {
  const shop = await openShop(server);
  const barcode = '5012345678900';
  const params = {id: shop.product.id};
  await shop.owner.updateProduct({params, body: {barcode}});
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);
  async function scan() {
    await phone.fill(phone.words.editor.addProduct, barcode);
    await phone.page.keyboard.press('Enter');
  }
  await phone.goTo('Stock');
  await phone.control('button', /^Tea.*10/).waitFor();
  await phone.goTo('Products');
  await deactivate(phone, 'Tea', 'There is still 10 each in stock.');
  await phone.goTo('Stock');
  await phone.control('button', /^Tea.*Inactive.*10/).waitFor();
  await phone.tap(phone.words.stock.details);
  await phone.see(phone.words.products.retailPrice);
  const heading = phone.control('heading', 'Tea').locator('..');
  expect(await heading.getByText('Inactive').count()).toBe(1);
  await phone.tap('Back');

  await phone.goTo('Home');
  await editor.start('count');
  await scan();
  await editor.editLine('Tea', {qty: '9'});
  await editor.post();
  expect((await shop.stock()).qty).toBe('9.000');

  await phone.goHome();
  await editor.start('sale');
  await scan();
  await phone.see('Tea has been deactivated.');
  expect(
    await phone.control('button', phone.words.editor.createProduct).count(),
  ).toBe(0);
  await phone.tap('Reactivate');
  await editor.line('Tea').waitFor();
  expect((await shop.owner.getProduct({params})).active).toBe(true);

  // One that holds nothing shows only where it would otherwise be created again.
  const {id} = await shop.addProduct('Teapot');
  await shop.owner.updateProduct({params: {id}, body: {active: false}});
  await phone.fill(phone.words.editor.addProduct, 'pot');
  await phone.control('button', /^Teapot.*Inactive/).waitFor();
  await phone.fill(phone.words.editor.addProduct, 'tea');
  await phone.seeNo('Teapot');
});

test('the last warehouse and account stay; another is deactivated with a word on what it holds, and is then emptied', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'), {paid: '50'});
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);
  await phone.goTo('Settings');
  await phone.tap(/^Warehouses/);
  await askToDeactivate(phone, 'Main warehouse');
  await phone.see('This is the only active one.');

  const van = await shop.owner.createWarehouse({body: {name: 'Van'}});
  for (const name of ['Bank', 'Safe'])
    await shop.owner.createAccount({body: {name, openingBalance: '100'}});
  await phone.control('button', 'Actions for Van').waitFor();
  await deactivate(
    phone,
    'Main warehouse',
    'It still holds 1 product,',
    'will start with Van instead',
  );
  await phone.tap('Back');
  await phone.tap(/^Accounts/);
  await phone.control('button', 'Actions for Safe').waitFor();
  await deactivate(
    phone,
    'Cash',
    'Its balance is -$50.00',
    'Entry configuration: Sale, Purchase',
  );

  await phone.goHome();
  await editor.start('transfer');
  await editor.choose('from', 'Main warehouse');
  await editor.choose('to', 'Van');
  await editor.addProduct('Tea', {qty: '10'});
  await editor.post();
  expect((await shop.stock(van)).qty).toBe('10.000');

  await phone.goHome();
  await editor.start('fund_transfer');
  await phone.control('button', 'From: Choose').waitFor();
  await editor.choose('from', 'Bank');
  await editor.choose('to', 'Cash');
  await editor.addAmount('50');
  await editor.post();
  expect(await shop.fundsIn()).toBe('0.00');
});

test('a clerk cannot deactivate a customer who owes, and is asked before making their double inside a sale', async () => {
  const shop = await openShop(server);
  await shop.owner.updatePartner({
    params: {id: shop.customer.id},
    body: {phone: '020 7946 0018', openingReceivable: '20'},
  });
  const cafes = async () =>
    (await shop.owner.listPartners({query: {q: 'harbour'}})).items;
  const phone = await openPhone(shop.sales);
  await phone.goTo('Partners');
  await askToDeactivate(phone, 'Harbour Café');
  await phone.see('Only the owner or the bookkeeper');

  await phone.goTo('Home');
  await editorOn(phone).start('sale');
  await phone.tap(/^Customer:/);
  await phone.tap('Create a customer');
  await phone.fill('Name', 'harbour cafe');
  await phone.fill('Phone', '+44 20 7946 0018');
  await phone.tap('Save');
  await phone.see('Harbour Café already exists');
  await phone.tap('Keep editing');
  expect(await cafes()).toHaveLength(1);

  await phone.fill('Phone', '020 7946 0999');
  await phone.tap('Save');
  await phone.control('button', /^Customer: harbour cafe/).waitFor();
  expect(await cafes()).toHaveLength(2);
});

test('a second warehouse, account or category of one name is asked about, on a rename too', async () => {
  const {owner} = await openShop(server);
  const phone = await openPhone(owner);
  await phone.goTo('Settings');
  for (const [list, opener, name] of [
    ['Warehouses', 'Create a warehouse', 'Main warehouse'],
    ['Accounts', 'Create an account', 'Cash'],
    ['Categories', /^Wages/, 'Rent'],
  ]) {
    const named = async () =>
      (await owner[`list${list}`]({query: {q: name}})).items;
    await phone.tap(new RegExp(`^${list}`));
    await phone.tap(opener);
    await phone.fill('Name', name.toUpperCase());
    await phone.tap('Save');
    await phone.see(`${name} already exists`);
    expect(await named()).toHaveLength(1);
    await phone.tap('Keep both');
    await expect.poll(named).toHaveLength(2);
    await phone.tap('Back');
  }
});
