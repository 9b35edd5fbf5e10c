import {shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {byLot} from '../support/datedShop';
import {editorOn, goOffline} from '../support/editor';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const GTIN = '09506000134352';
const inDays = days => shiftDay(new Date().toISOString().slice(0, 10), days);
const parts = days => inDays(days).slice(2).split('-');
/** The test phone is American. */
const typed = days => [1, 2, 0].map(at => parts(days)[at]).join('');
const gs1 = (days, lot) => `01${GTIN}17${parts(days).join('')}10${lot}`;

async function shopWithYoghurt(dated = true) {
  const shop = await openShop(server);
  const {id: productId} = await shop.addProduct('Yoghurt', {
    barcode: GTIN.slice(1),
    unit: 'pot',
    costPrice: '4',
    retailPrice: '6',
    dated,
  });
  await shop.owner.updatePartner({
    params: {id: shop.customer.id},
    body: {phone: '+44 20 7946 0123'},
  });
  return {
    ...shop,
    productId,
    pots: (qty, days?, lot?, price = '4') => ({
      productId,
      qty,
      price,
      ...(lot && {expiresOn: inDays(days), lot}),
    }),
    held: async () =>
      byLot((await shop.owner.listBatches({query: {productId}})).items),
  };
}

test('a product is dated from Settings, received in batches and sold by the soonest', async () => {
  const shop = await shopWithYoghurt(false);
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);
  await phone.goTo('Settings');
  await phone.tap(/^Expiry dates and lots/);
  await phone.tap('Make a product dated');
  await editor.inSheet('Yoghurt');
  await phone.see('Yoghurt now has expiry dates.');
  await phone.goHome();

  await editor.start('purchase');
  await editor.choosePartner('Hill Estate');
  await phone.fill('Add a product', 'Yog');
  await phone.tap(/^Yoghurt /);
  await phone.fill('Expiry date', '0231');
  await phone.see('Feb 28, 2031');
  await phone.fill('Expiry date', '023127');
  await phone.tap('Done');
  await phone
    .control('textbox', 'Expiry date')
    .and(phone.app.locator('[aria-invalid=true]'))
    .waitFor();
  await phone.fill('Expiry date', typed(40));
  await phone.fill('Quantity', '5');
  await phone.fill('Lot (optional)', 'B');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Another batch');
  await phone.seeNo('40 days left');
  // A handheld scanner types into the field that has the focus.
  await phone.page.keyboard.type(`${gs1(-1, 'X')}\n`);
  await phone.see(/· Expired$/);
  await phone.fill('Quantity', '3');
  await phone.tap('Done');
  await phone.tap('Receive anyway');
  await phone.app.getByRole('dialog').waitFor({state: 'detached'});
  await phone.tap('Scan');
  await scan(phone.page, gs1(10, 'A'));
  await scan(phone.page, gs1(10, 'A'));
  await phone.see('Yoghurt · 2 pots');
  await editor.post();
  expect(await shop.held()).toEqual({X: 3, A: 2, B: 5});

  await phone.goHome();
  await editor.start('sale');
  await scan(phone.page, gs1(-1, 'X'));
  await phone.see('This Yoghurt expired on');
  await editor.addProduct('Yoghurt', {qty: '8'});
  await phone.see('Only expired stock could cover 1 pot of this');
  await phone.tap('Post');
  await phone.see('Only 7 pots in date.');
  await editor.editLine('Yoghurt', {qty: '4'});
  await phone.see(/2 · .* · Lot A · 10 days left\s+2 · .* · Lot B/);
  await editor.post();
  await phone.see(`2 pot: Exp ${inDays(10)} Lot A`);
  expect(await shop.held()).toEqual({X: 3, B: 3});

  await phone.restart();
  await editor.start('count');
  await editor.addProduct('Yoghurt');
  await editor.line('Yoghurt').click({position: {x: 20, y: 20}});
  await phone.tap('Count batch by batch');
  await phone.see(/Lot X · books 3/);
  await editor.editLine('Yoghurt', {qty: '1'});
  await editor.post();
  expect(await shop.held()).toEqual({X: 1, B: 3});

  await phone.goHome();
  await phone.goTo('Stock');
  await phone.see('Some expired');
  await phone.flip('offline');
  await phone.restart();
  await phone.goTo('Stock');
  await phone.tap(/^Yoghurt/);
  await phone.see('Lot B');
});

test('a warning leads to a write-off and a return, and a lot to its customers', async () => {
  const shop = await shopWithYoghurt();
  const {pots} = shop;
  await shop.buy([
    pots('3', -1, 'X'),
    pots('6', 10, 'A', '5'),
    pots('5', 90, 'B'),
  ]);
  const sale = await shop.sell(pots('2', 10, 'A', '6'));
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);

  await phone.tap(/^Warnings/);
  await phone.see('$31.00 at risk');
  await phone.tap('Write off');
  await editor.post();
  expect(await shop.held()).toEqual({A: 4, B: 5});

  await phone.goHome();
  await phone.tap(/^Warnings/);
  await phone.tap(/Lot A/);
  await phone.see('Hill Estate');
  await phone.see('+44 20 7946 0123');
  await phone.control('button', 'Call').waitFor();
  await phone.see(sale.number);
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Return to supplier');
  await expect.poll(editor.total).toContain('20.00');
  await editor.post();
  expect(await shop.held()).toEqual({B: 5});

  await phone.goHome();
  await phone.goTo('Stock');
  await editor.fromMenu('Trace a lot');
  await phone.see('Which lot?');
  await phone.page.keyboard.type(`${gs1(90, 'B')}\n`);
  await phone.see('None has been sold.');
  await phone.app.getByPlaceholder('Lot number or expiry date').fill(typed(10));
  await phone.see('None is left.');
  await editor.fromMenu(phone.words.reports.export.csv);
  await phone
    .panel('Sent from the phone')
    .getByText(/Lot \d+\.csv/)
    .first()
    .waitFor();
});

test('at a desk, Enter goes from a dated line’s quantity to its date, and a batch is chosen for a transfer', async () => {
  const shop = await shopWithYoghurt();
  await shop.owner.createWarehouse({body: {name: 'Van'}});
  const phone = await openPhone(shop.warehouse, {size: DESK});
  const editor = editorOn(phone);
  await phone.goTo('Stock');
  await phone.see('Yoghurt');
  await phone.goTo('Home');
  await editor.start('purchase');
  await phone.control('textbox', 'Add a product').click();
  const {keyboard} = phone.page;
  await keyboard.type(`yog\n5\n${typed(40)}`);
  await keyboard.press('Tab');
  await keyboard.type(`B\ntea\n2\n${gs1(-1, 'X')}`);
  // The separator, and then a serial number.
  await keyboard.press('Control+]');
  await keyboard.type('21000417\n3\n');
  await phone.control('button', /^Lot: X/).waitFor();
  expect(await phone.accessProblems()).toEqual([]);
  await editor.choosePartner('Hill Estate');
  await phone.tap('Post');
  await phone.tap('Receive anyway');
  await phone.control('heading', 'Print').waitFor();
  expect(await shop.held()).toEqual({X: 3, B: 5});

  await phone.goTo('Home');
  await editor.start('transfer');
  await editor.choose('to', 'Van');
  await editor.addProduct('Yoghurt');
  await phone.see(/Lot X · Expired/);
  await phone.tap(/Yoghurt$/);
  await phone.tap(/ · B · ×5$/);
  await editor.done();
  await editor.post();
  await phone.see(`Exp ${inDays(40)} Lot B`);
});

test('a van’s slips with no signal name the lots that the books then record', async () => {
  const shop = await shopWithYoghurt();
  const {owner, sales, pots} = shop;
  const van = await owner.createWarehouse({body: {name: 'Van'}});
  await owner.updateStaff({
    params: {id: sales.staffId},
    body: {ownWarehouseId: van.id},
  });
  await shop.buy([pots('3', 10, 'A'), pots('5', 40, 'B')], {
    warehouseId: van.id,
  });
  const phone = await openPhone(sales);
  const editor = editorOn(phone);
  await goOffline(phone);
  for (const [qty, told] of [
    ['2', /12.00\s*Exp \S+ Lot A\s*-/],
    ['4', /1 pot: Exp \S+ Lot A\s*3 pot: Exp \S+ Lot B/],
  ]) {
    await editor.start('sale');
    await editor.addProduct('Yoghurt', {qty});
    await phone.tap('Post');
    await phone.see('Offline — saved as draft');
    await phone.see(told);
    await phone.restart();
  }
  await phone.flip('offline', false);
  await phone.tap('Post now');
  await phone.see('2 of 2 posted');
  expect(await shop.held()).toEqual({B: 2});
});
