import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {pricedShop} from '../support/pricedShop';

async function shopWithDrinks() {
  const shop = await pricedShop(server);
  const {id: groupId} = await shop.owner.createProductGroup({
    body: {name: 'Drinks'},
  });
  await shop.edit(shop.cola, {groupId});
  const drinks = await Promise.all(
    Array.from({length: 59}, (_, n) =>
      shop.addProduct(`Juice ${n + 10}`, {retailPrice: '2.27', groupId}),
    ),
  );
  await shop.edit(shop.product, {retailPrice: '4'});
  return {
    ...shop,
    drinks,
    priceOf: async product => (await shop.read(product)).retailPrice,
  };
}

test('a group of 60 is repriced and rounded within 8 taps, and undone later from Activity', async () => {
  const shop = await shopWithDrinks();
  const phone = await openPhone(shop.owner);
  await phone.app.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });

  await phone.goTo('Products');
  await phone.tap(/^Group/);
  await phone.control('radio', 'Drinks').click();
  await phone.tap('Select');
  await phone.see('All 60 shown');
  await phone.tap('Change prices');
  await phone.see('Raise by');
  await expect
    .poll(() => phone.app.locator('input:focus').getAttribute('aria-label'))
    .toBe('Raise by');
  await phone.page.keyboard.type('10%');
  await phone.tap('Ends in 9');
  await phone.see('1.20 → 1.29');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Apply to 60 products');
  await phone.see('Prices changed');
  expect(await phone.app.evaluate(() => window.taps)).toBeLessThanOrEqual(8);
  expect(
    await Promise.all(
      [shop.cola, shop.drinks[58], shop.product].map(shop.priceOf),
    ),
  ).toEqual(['1.29', '2.49', '4.00']);

  await shop.edit(shop.drinks[0], {retailPrice: '3'});
  await phone.restart();
  await phone.goTo('Activity');
  await phone.tap(/^Prices changed/);
  await phone.tap('Undo');
  await phone.see('59 products go back');
  await phone.tap('Undo');
  await phone.see('The change was undone.');
  expect(
    await Promise.all(
      [shop.cola, ...shop.drinks.slice(0, 2)].map(shop.priceOf),
    ),
  ).toEqual(['1.20', '3.00', '2.27']);
});

test('at a desk, ticks outlast a search, a colleague’s edit is told, and a lost reply changes nothing twice', async () => {
  const shop = await shopWithDrinks();
  const phone = await openPhone(shop.warehouse, {size: DESK});
  await phone.goTo('Products');
  await phone.tap('Select');
  await phone.control('checkbox', 'Cola').click();
  await phone.app.getByPlaceholder(phone.words.products.search).fill('tea');
  await phone.control('cell', 'Tea').click();
  await phone.see('2 ticked');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Change prices');
  await phone.fill('Raise by', '50');
  await phone.see('4.00 → 6.00');
  await phone.seeNo('Trade');

  await shop.edit(shop.product, {retailPrice: '5'});
  await phone.tap('Apply to 2 products');
  await phone.see('Nothing was saved, because Tea changed meanwhile');
  await phone.see('5.00 → 7.50');

  let lost = false;
  await phone.page.route('**/bulk-changes', async route => {
    if (lost) return route.continue();
    await route.fetch();
    lost = true;
    await route.abort();
  });
  await phone.tap('Apply to 2 products');
  await phone.seeNo('Nothing was saved');
  await phone.see(phone.words.errors.codes.offline);
  await phone.tap('Apply to 2 products');
  await phone.see('Prices changed');
  expect(await shop.priceOf(shop.product)).toBe('7.50');
});

test('moving a product that has no group says so', async () => {
  const shop = await pricedShop(server);
  await shop.owner.createProductGroup({body: {name: 'Drinks'}});
  const phone = await openPhone(shop.owner);
  await phone.goTo('Products');
  await phone.tap('Select');
  await phone.tap('More');
  await phone.tap('Move to a group');
  await phone.tap(/^Group/);
  await phone.control('radio', 'Drinks').click();
  await phone.see('No group → Drinks');
});

test('a keeper’s purchase and a sale below cost reach the owner, who reprices from the warning', async () => {
  const shop = await pricedShop(server);
  const {colas} = shop;
  const phone = await openPhone(shop.owner);
  await phone.tap('Warnings: 0');
  await shop.buy(colas('100', '0.66'), {}, shop.warehouse);
  const sale = await shop.sell(colas('10', '0.10'), {}, shop.sales);

  await phone.tap(/^Cola.*Sold below cost/);
  await phone.see(sale.number);
  await phone.tap('Back');
  await phone.tap('Review prices');
  await phone.see('Margin 40% → 34%');
  await phone.see('1 customer: Anchor Inn');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('New price of Cola · Retail: 1.32');
  await phone.fill('Retail', '1.35');
  await phone.tap('Done');
  await phone.tap('Change 4 prices');
  await phone.see('1.20 → 1.35');
  expect(await shop.read(shop.cola)).toMatchObject({
    retailPrice: '1.35',
    wholesalePrice: '0.88',
  });

  await phone.tap('Back');
  await phone.see('Anchor Inn · Agreed');
  await phone.seeNo('Margin 40% → 34%');
  await phone.tap('Keep prices');
  await phone.see('Keep the prices of 1 product?');
  await phone.tap('Keep prices');
  await phone.see('No price is squeezed');
});
