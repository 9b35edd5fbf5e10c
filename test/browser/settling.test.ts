import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

test('example 29: a filled-in debt follows its partner and its round-off, leaves other income out, and is accepted', async () => {
  const shop = await openShop(server);
  const {owner, line, balanceOf, fundsIn} = shop;
  const deli = await owner.createPartner({
    body: {name: 'Quay Deli', kind: 'customer'},
  });
  await owner.createCategory({body: {name: 'Scrap', kind: 'income'}});
  await shop.buy(line('10', '5.03'));
  await shop.sell(line('1', '97.60'));
  await shop.sell(line('1', '7.25'), {partnerId: deli.id});
  const phone = await openPhone(owner);
  const editor = editorOn(phone);
  const totalIs = total => expect.poll(editor.total).toContain(`$${total}`);
  async function roundOff(amount) {
    await editor.openCheckout();
    await phone.fill('Round off', amount);
    await editor.done();
  }
  async function roundOffAndPost(odd, total) {
    await editor.openCheckout();
    await editor.inSheet(`Round off ${odd}`);
    await phone.see(`Total $${total}`);
    await editor.done();
    await editor.post();
    await phone.tap('Back');
  }

  await editor.start('receipt');
  await editor.choosePartner('Quay Deli');
  await totalIs('7.25');
  await phone.tap(/In full/);
  await editor.inSheet('Scrap');
  await expect
    .poll(() => phone.control('textbox', 'Amount').inputValue())
    .toBe('');
  await phone.fill('Amount', '5');
  await editor.done();
  await phone.tap('Add an amount');
  await editor.done();
  await totalIs('12.25');
  await editor.choosePartner('Harbour Café');
  await totalIs('102.60');
  await roundOff('0.10');
  await totalIs('102.50');
  await roundOff('');
  await totalIs('102.60');
  await roundOffAndPost('0.60', '102.00');
  expect((await balanceOf(shop.customer)).receivable).toBe('0.00');
  expect(await fundsIn()).toBe('102.00');

  await editor.start('payment');
  await editor.choosePartner('Hill Estate');
  await totalIs('50.30');
  await roundOffAndPost('0.30', '50.00');
  expect((await balanceOf(shop.supplier)).payable).toBe('0.00');

  await shop.post('receipt', [{amount: '10'}], {
    partnerId: deli.id,
    accountId: shop.till.id,
  });
  await editor.start('payment');
  await phone.tap(phone.words.editor.refund);
  await editor.choosePartner('Quay Deli');
  await totalIs('2.75');
  await roundOffAndPost('0.75', '2.00');
  expect((await balanceOf(deli)).receivable).toBe('0.00');
  expect(await fundsIn()).toBe('60.00');

  const bill = await shop.sell(line('1', '4'), {partnerId: deli.id});
  await shop.sell(line('1', '5'), {partnerId: deli.id});
  await phone.goTo('Partners');
  await phone.tap(/^Quay Deli.*9\.00/);
  await phone.tap('Receipt');
  await totalIs('9.00');
  // What the app filled in is no reason to keep a draft.
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.goTo('Home');
  await phone.see('0 drafts');

  await editor.start('receipt');
  await editor.choosePartner('Quay Deli');
  // With no bill ticked, it is the whole balance again.
  for (const total of ['4.00', '9.00']) {
    await phone.control('checkbox', new RegExp(bill.number)).click();
    await totalIs(total);
  }
});
