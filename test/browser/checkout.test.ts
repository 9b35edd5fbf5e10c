import {expect, test} from 'vitest';
import {audit} from '../support/audit';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

const BARCODE = '4006381333931';

async function atCounter(options?) {
  const shop = await openShop(server);
  const {owner} = shop;
  const hamper = await shop.addProduct('Hamper', {
    barcode: BARCODE,
    retailPrice: '47.52',
  });
  await shop.buy(shop.line('50', '20', {productId: hamper.id}));
  const bank = await owner.createAccount({body: {name: 'Bank'}});
  const card = await owner.createMemberCard({
    body: {cardNo: 'M-1', holder: 'Ana Ruiz'},
  });
  const phone = await openPhone(owner, options);
  await phone.goTo('Stock');
  await phone.see('Hamper');
  await phone.goTo('Home');
  return {
    shop,
    card,
    phone,
    editor: editorOn(phone),
    change: () => phone.control('status', 'Change').innerText(),
    funds: async () => [await shop.fundsIn(), await shop.fundsIn(bank)],
    last: async () => (await owner.listDocuments()).items[0],
  };
}

test('an exact cash sale takes three taps, and one with change five', async () => {
  const {phone, editor, change, funds} = await atCounter();
  await phone.app.evaluate(() =>
    addEventListener('pointerup', () => window.taps++, true),
  );
  async function tapsFor(paying?) {
    await phone.app.evaluate('window.taps = 0');
    await editor.start('sale');
    // A handheld scanner types the code.
    await phone.control('textbox', phone.words.editor.addProduct).fill(BARCODE);
    await phone.page.keyboard.press('Enter');
    await editor.line('Hamper').waitFor();
    await paying?.();
    await editor.post();
    if (paying) expect(await change()).toMatch(/\$50\.00\s+\$2\.48/);
    await phone.tap('Print');
    return phone.app.evaluate('window.taps');
  }

  expect(await tapsFor()).toBe(3);
  await phone.restart();
  await phone.app.evaluate(() =>
    addEventListener('pointerup', () => window.taps++, true),
  );
  expect(
    await tapsFor(async () => {
      await editor.openCheckout();
      await phone.tap('50');
    }),
  ).toBe(5);
  expect(await funds()).toEqual(['95.04', '0.00']);
});

test('M1 at the counter, refunded as it was paid; then a rounded sale waits while the step changes', async () => {
  const {shop, phone, editor, change, funds, last} = await atCounter();
  await editor.start('sale');
  await editor.addProduct('Hamper');
  await editor.openCheckout();
  await phone.tap('Bank');
  await phone.fill('Paid', '50');
  await phone.tap('Done');
  await phone.see('Only cash gives change.');
  await phone.fill('Paid', '27.52');
  await phone.tap('Rest by Cash');
  await phone.tap('5');
  await phone.tap('0');
  expect(await change()).toContain('$30.00');
  await editor.done();
  const number = await editor.post();
  await phone.see(/Paid \(Bank\)\s+27\.52/);
  expect(await funds()).toEqual(['20.00', '27.52']);

  await phone.goHome();
  await phone.goTo('Documents');
  await phone.tap(new RegExp(number));
  await phone.tap('Start a return');
  await phone.see('Refunded $47.52 · Bank + Cash');
  await editor.post();
  expect(await funds()).toEqual(['0.00', '0.00']);

  await phone.goHome();
  await phone.goTo('Settings');
  await phone.tap(/^Cash rounding/);
  await phone.control('radio', 'To the nearest $1.00').click();
  await phone.control('button', /^Cash rounding.*1\.00/).waitFor();
  await phone.flip('offline');
  await phone.restart();
  await editor.start('sale');
  await editor.addProduct('Hamper');
  await phone.see('Cash rounded up by $0.48');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await shop.owner.updateCompany({body: {cashStep: '0.05'}});
  await phone.flip('offline', false);
  await editor.postWaiting();
  expect(await last()).toMatchObject({paid: '48.00', waived: '-0.48'});
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
  expect(phone.errors).toEqual([]);
});

test('a card is topped up, spent only with a signal, and paid back', async () => {
  const {phone, editor, funds} = await atCounter();
  async function openMember() {
    await phone.goHome();
    await phone.goTo('Members');
    await phone.tap(/^Ana Ruiz/);
  }
  await openMember();
  await phone.tap('Top up');
  await phone.fill('Amount', '60');
  await phone.tap('Next');
  await phone.see('Top-up of card M-1');
  await phone.flip('offline');
  await phone.tap('Post');
  await phone.see(phone.words.errors.offline.title);
  await phone.restart();
  await phone.goTo('Drafts');
  await phone.tap(/^Receipt/);
  await phone.see('Top-up of card M-1');
  await phone.flip('offline', false);
  await editor.post();
  await phone.see(/Left on card M-1\s+60\.00/);

  await phone.goHome();
  await editor.start('sale');
  await editor.addProduct('Hamper');
  await phone.tap(/^More$/);
  await phone.tap(/^Member card/);
  await editor.inSheet('Ana Ruiz');
  await editor.done();
  await editor.openCheckout();
  await phone.tap('Card M-1');
  await editor.done();
  await phone.flip('offline');
  await phone.tap('Post');
  await phone.see('only with a connection');
  await phone.flip('offline', false);
  await editor.post();
  await phone.see(/Left on card M-1\s+12\.48/);

  await openMember();
  await phone.see('12.48 left');
  await editor.fromMenu('Pay back');
  await phone.tap('Next');
  await editor.post();
  await phone.see(/Left on card M-1\s+0\.00/);
  expect(await funds()).toEqual(['47.52', '0.00']);
  expect(phone.errors).toEqual([]);
});

test('M1 at a desk, by the keys', async () => {
  const {phone, editor, change, funds} = await atCounter({size: DESK});
  await editor.start('sale');
  await editor.addProduct('Hamper');
  for (const text of ['bank', '27.52', 'rest', '50']) {
    await phone.page.keyboard.press('F4');
    await phone.page.keyboard.type(`${text}\n`);
    if (text === '27.52')
      await phone.control('button', 'Rest by Cash').waitFor();
  }
  expect(await change()).toContain('$30.00');
  await editor.post();
  expect(await funds()).toEqual(['20.00', '27.52']);
  expect(phone.errors).toEqual([]);
});
