import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {editorOn, goOffline} from '../../support/editor';
import {openShop} from '../../support/shop';

test('acceptance check 4: a sales order saved in airplane mode is in Drafts after a restart', async () => {
  const shop = await openShop(server);
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await goOffline(phone);

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '3', price: '8'});
  await phone.tap('Save draft');
  await phone.see('Draft saved');

  await phone.restart();
  await phone.see('1 draft');
  await phone.goTo('Drafts');
  await phone.see('Sale · 1 line');
  expect(await phone.accessProblems()).toEqual([]);
  await editor.openDraft('Harbour Café');
  expect(await editor.total()).toContain('$24.00');
});
