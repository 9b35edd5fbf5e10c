import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {readPdf} from '../support/pdf';
import {openTill} from '../support/till';

/** Tea is 10.03 with 20% tax, cash goes to the nearest 0.05, and a card holds 30.00. */
async function taxedTill() {
  const shop = await openTill(server, '0');
  const {owner, till, bank} = shop;
  const rate = await owner.createTaxRate({
    body: {name: 'Standard', percent: '20'},
  });
  await owner.updateProduct({
    params: {id: shop.product.id},
    body: {taxRateId: rate.id, retailPrice: '10.03'},
  });
  await owner.updateCompany({body: {cashStep: '0.05'}});
  const card = await owner.createMemberCard({
    body: {cardNo: 'M-1', holder: 'Ana Ruiz'},
  });
  await shop.post('receipt', [{amount: '30', memberCardId: card.id}], {
    accountId: bank.id,
  });
  return {
    ...shop,
    card,
    // 30.09 and 6.02 of tax. The 16.11 left for cash is rounded to 16.10.
    splitSale: () =>
      shop.sell(shop.line('3', '10.03'), {
        memberCardId: card.id,
        payments: [
          {amount: '12', memberCardId: card.id},
          {amount: '8', accountId: bank.id},
          {amount: '16.10', accountId: till.id},
        ],
        waived: '0.01',
        rounding: '0.01',
        tendered: '20',
      }),
    last: async () => (await owner.listDocuments()).items[0],
    onCard: async () =>
      (await owner.getMemberCard({params: {id: card.id}})).balance,
  };
}

const ways = ({payments}) =>
  payments.map(({name, amount}) => `${name} ${amount}`).sort();

test('a taxed and rounded sale by card, bank and cash is corrected and copied as it was paid', async () => {
  const shop = await taxedTill();
  const sale = await shop.splitSale();
  const pdf = await shop.owner.getDocumentPdf({params: {id: sale.id}});
  expect((await readPdf(pdf)).text).toMatch(/36\.11.*12\.00.*8\.00.*16\.10/s);
  await shop.void(sale);
  const phone = await openPhone(shop.owner, {inBrowser: true});
  const editor = editorOn(phone);
  async function copy(id) {
    await phone.openAt(`documents/${id}`);
    await phone.tap(phone.words.documents.copy);
    await editor.line('Tea').waitFor();
  }
  const asPaid = {total: '36.11', tax: '6.02', paid: '36.10', rounding: '0.01'};

  await copy(sale.id);
  await editor.post();
  const correction = await shop.last();
  expect(correction).toMatchObject({
    ...asPaid,
    replacesId: sale.id,
    change: '3.90',
  });
  expect(ways(correction)).toEqual(ways(sale));

  await copy(correction.id);
  await editor.post();
  expect(await shop.last()).toMatchObject({...asPaid, tendered: null});
  expect([await shop.onCard(), await shop.fundsIn()]).toEqual([
    '6.00',
    '32.20',
  ]);

  await copy(correction.id);
  await phone.tap('Post');
  await phone.see(/holds.*6\.00/);
});

test('after a partial inspection the change is worked out again, and a part that is too large is caught', async () => {
  const shop = await taxedTill();
  const phone = await openPhone(shop.owner);
  const editor = editorOn(phone);
  async function sellOneOfThree(byBank) {
    await phone.goHome();
    await editor.start('sale');
    await editor.addProduct('Tea', {qty: '3'});
    await editor.openCheckout();
    await phone.tap('Bank');
    await phone.fill('Paid', byBank);
    await phone.tap('Rest by Cash');
    await phone.tap('5');
    await phone.tap('0');
    await editor.done();
    await editor.fromMenu(phone.words.editor.inspect);
    await phone.tap(/^Add one: Tea/);
    await phone.app.getByText('Partial', {exact: true}).click();
    await phone.tap('Finish');
  }

  await sellOneOfThree('4');
  await editor.post();
  const sale = await shop.last();
  expect(sale).toMatchObject({
    total: '10.03',
    tax: '1.67',
    rounding: '-0.02',
    change: '43.95',
  });
  expect(ways(sale)).toEqual(['Bank 4.00', 'Cash 6.05']);

  await sellOneOfThree('20');
  await phone.see('Lower the payment before posting.');
  await phone.tap('Post');
  await phone.page.waitForTimeout(600);
  await phone.see('Paid: This is more than the total.');
  expect((await shop.last()).id).toBe(sale.id);
});

test('at a desk, a supplier’s bill is paid from its page with another ticked by keyboard, and an account starts to hold cash', async () => {
  const shop = await openTill(server, '500');
  const first = await shop.buy(shop.line('1', '40'));
  const second = await shop.buy(shop.line('1', '25'));
  const desk = await openPhone(shop.owner, {size: DESK});
  await desk.openAt(`documents/${first.id}`);
  await desk.tap('Pay');
  await desk.control('checkbox', new RegExp(first.number)).focus();
  await desk.page.keyboard.press('Tab');
  await desk.page.keyboard.press('Space');
  await desk.see('$65.00 for 2 bills');
  await editorOn(desk).post();
  expect([(await shop.reread(second)).open, await shop.fundsIn()]).toEqual([
    '0.00',
    '435.00',
  ]);

  await desk.openAt('settings/accounts');
  await desk.tap(/^Bank/);
  await desk.control('switch', 'Holds cash').click();
  await desk.tap('Save');
  await expect
    .poll(() => shop.owner.getAccount({params: {id: shop.bank.id}}))
    .toMatchObject({cash: true, balance: '7654.00'});
});

test('a closing that waits is discarded, unless the server turns out to have it', async () => {
  const shop = await openTill(server);
  const phone = await openPhone(shop.owner);
  async function close(counted) {
    await phone.fill('Counted', counted);
    await phone.tap('Close the day');
  }
  async function discard() {
    await phone.see(/^Saved on this device/);
    await phone.tap('Discard');
    await phone.see('Discard this closing?');
    await phone.tap('Discard');
  }
  await phone.tap('Close the day');
  await phone.see('Should be there');
  await phone.flip('offline');
  await close('5');
  await discard();
  await phone.control('textbox', 'Counted').waitFor();

  await phone.flip('offline', false);
  await phone.see('Should be there');
  await phone.page.route(
    '**/day-closings',
    route => route.fetch().then(() => route.abort()),
    {times: 1},
  );
  await close('100');
  await discard();
  await phone.see(/CC\d{8}0001/);
  expect(await shop.fundsIn()).toBe('100.00');
});

test.each([undefined, DESK])(
  'a card is topped up from a receipt (%j)',
  async size => {
    const shop = await taxedTill();
    const phone = await openPhone(shop.sales, {size});
    const editor = editorOn(phone);
    await editor.start('receipt');
    await phone.tap('Top up a member card');
    await editor.inSheet('Ana Ruiz');
    await phone.app
      .getByRole('dialog')
      .getByRole('textbox', {name: 'Amount'})
      .fill('25');
    await editor.done();
    await editor.post();
    expect([await shop.onCard(), await shop.fundsIn()]).toEqual([
      '55.00',
      '25.00',
    ]);
  },
);
