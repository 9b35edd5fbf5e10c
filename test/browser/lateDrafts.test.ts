import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, onTestFinished, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openDocument, voidOpenDocument} from '../support/documentScreens';
import {editorOn, goOffline} from '../support/editor';
import {showQrImage} from '../support/scanner';
import {openShop} from '../support/shop';

const ago = days => shiftDay(dayIn('UTC', new Date()), -days);

async function copy(phone, document) {
  await phone.goHome();
  await openDocument(phone, document);
  await phone.tap('Copy to draft');
}

async function post(shop, phone) {
  const number = await editorOn(phone).post();
  return (await shop.owner.listDocuments({query: {number}})).items[0];
}

async function handOver(from, to) {
  await editorOn(from).fromMenu('Hand over');
  const code = await from.picture(from.control('img', 'Hand-over code'));
  await to.goTo('Drafts');
  await to.tap('Receive a draft');
  await showQrImage(to.page, code);
}

async function detailsOf(phone, document) {
  await phone.goHome();
  await openDocument(phone, document);
  return phone.app.locator('body').innerText();
}

test('a sale that waited 20 days names what had already been deactivated, and the owner posts it on its day', async () => {
  server.clock.advance(-20 * 86_400_000);
  onTestFinished(server.clock.reset);
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '1'));
  const setActive = async active => {
    const change = ({id}) => ({params: {id}, body: {active}});
    await shop.owner.updatePartner(change(shop.customer));
    await shop.owner.updateProduct(change(shop.product));
  };
  const clerk = await openPhone(shop.sales);
  const editor = editorOn(clerk);
  await goOffline(clerk);
  await setActive(false);
  server.clock.advance(60_000);
  await clerk.page.clock.setSystemTime(server.clock.now());
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '3', price: '2'});
  await clerk.tap('Post');
  await clerk.see('Offline — saved as draft');

  server.clock.reset();
  await clerk.page.clock.setSystemTime(server.clock.now());
  await clerk.flip('offline', false);
  await clerk.restart();
  await clerk.goTo('Drafts');
  await editor.openDraft('Harbour Café');
  await clerk.see('past the 14-day limit on back-dating. To keep it, hand');
  await clerk.tap('Back');
  await clerk.tap('Post all (1 waiting)');
  await editor.inSheet('Deactivated: Harbour Café, Tea.');

  await setActive(true);
  const owner = await openPhone(shop.owner);
  await handOver(clerk, owner);
  const sale = await post(shop, owner);
  expect(sale).toMatchObject({
    date: ago(20),
    total: '6.00',
    salespersonName: 'Sam',
  });
  expect(await detailsOf(owner, sale)).toContain('Waited since');
});

test('a correction that is too old for a clerk, or in closed books, says what to do', async () => {
  const shop = await openShop(server);
  const bought = await shop.buy(shop.line('20', '1'), {date: ago(30)});
  const sale = await shop.sell(shop.line('3', '2'), {
    date: ago(20),
    salespersonId: shop.sales.staffId,
  });
  await shop.count({countedQty: '17'}, {date: ago(20)});
  await shop.void(sale);
  const closeThrough = closedThrough =>
    shop.owner.closeBooks({body: {closedThrough}});
  const clerk = await openPhone(shop.sales);
  const owner = await openPhone(shop.owner);

  await copy(clerk, sale);
  await clerk.see('Hand the correction over to the owner');
  await closeThrough(ago(10));
  await handOver(clerk, owner);
  await owner.see('have the owner reopen them');
  await closeThrough(null);
  await owner.seeNo('have the owner reopen them');
  const correction = await post(shop, owner);
  expect(correction).toMatchObject({date: ago(20), salespersonName: 'Sam'});
  expect((await shop.stock()).qty).toBe('17.000');
  expect(await detailsOf(owner, correction)).toMatch(
    new RegExp(`Corrects\\s+${sale.number}`),
  );

  await owner.goHome();
  await openDocument(owner, bought);
  await voidOpenDocument(owner);
  await owner.see('post what came in with a date before that count');
  await owner.see('17 each left before the count of');
});

test('a linked return keeps to its sale when it is made new, waits behind another, or the sale is of tomorrow', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('20', '1'), {date: ago(2)});
  const cash = paid => ({partnerId: null, paid, date: ago(2)});
  const sale = await shop.sell(
    shop.line('2', '1.99', {discount: '0.5'}),
    cash('1.99'),
    shop.sales,
  );
  const takeOneBack = () =>
    shop.takeBack(shop.line('1', undefined, {sourceLine: 0}), {
      ...cash('1'),
      sourceId: sale.id,
    });
  const voided = await takeOneBack();
  await shop.void(voided);
  const phone = await openPhone(shop.owner);

  await copy(phone, voided);
  await phone.tap(/^Make it a new document/);
  const renewed = await post(shop, phone);
  expect(renewed).toMatchObject({
    date: ago(0),
    replacesId: null,
    salespersonName: 'Sam',
  });

  await shop.void(renewed);
  await phone.restart();
  await copy(phone, renewed);
  await phone.see('Refunded $1.00');
  await phone.flip('offline');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await takeOneBack();
  await phone.flip('offline', false);
  const number = await editorOn(phone).postWaiting();
  const {items} = await shop.owner.listDocuments({query: {number}});
  expect(items).toMatchObject([{paid: '0.99'}]);
  expect(await phone.app.getByText('saved as draft').count()).toBe(0);
  expect(await shop.fundsIn()).toBe('0.00');

  const ahead = await shop.sell(shop.line('1', '2'), {date: ago(-1)});
  await phone.goHome();
  await openDocument(phone, ahead);
  await phone.tap('Start a return');
  expect(await post(shop, phone)).toMatchObject({date: ago(-1), total: '2.00'});
});

test('a copy or return starts from the defaults where its places are deactivated, and a correction keeps and names them', async () => {
  const shop = await openShop(server);
  const {owner} = shop;
  const van = await owner.createWarehouse({body: {name: 'Van'}});
  const bank = await owner.createAccount({body: {name: 'Old bank'}});
  await shop.buy(shop.line('5', '1'));
  await shop.buy(shop.line('5', '1'), {warehouseId: van.id});
  const sell = () =>
    shop.sell(shop.line('1', '2'), {
      warehouseId: van.id,
      accountId: bank.id,
      paid: '2',
    });
  const [sale, voided] = [await sell(), await sell()];
  await shop.void(voided);
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.addProduct('Tea', {price: '2'});
  await editor.openCheckout();
  await editor.inSheet('Old bank');
  await editor.inSheet('On credit');
  await editor.done();
  await editor.choosePartner('Harbour Café');

  await owner.updateWarehouse({params: {id: van.id}, body: {active: false}});
  await owner.updateAccount({params: {id: bank.id}, body: {active: false}});
  const defaults = {warehouseId: shop.store.id, accountId: shop.till.id};

  // The sale under way is on credit, so its account is no obstacle.
  expect(await post(shop, phone)).toMatchObject({total: '2.00', paid: '0.00'});

  await copy(phone, sale);
  expect(await post(shop, phone)).toMatchObject(defaults);

  await phone.goHome();
  await openDocument(phone, sale);
  await phone.tap('Start a return');
  await phone.control('group', /^Customer: Harbour Café/).waitFor();
  expect(await post(shop, phone)).toMatchObject(defaults);

  await copy(phone, voided);
  await phone.tap('Post');
  await phone.see('Deactivated: Van, Old bank.');
});
