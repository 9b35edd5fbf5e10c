import {expect, test} from 'vitest';
import {openPhone, server} from '../../support/browser';
import {editorOn} from '../../support/editor';
import {openShop} from '../../support/shop';

test('acceptance check 9: a fund transfer of 40 leaves A 60 and B 40, and one from A to A is rejected', async () => {
  const shop = await openShop(server);
  const open = body => shop.owner.createAccount({body});
  const a = await open({name: 'Account A', openingBalance: '100'});
  const b = await open({name: 'Account B'});
  const phone = await openPhone(shop.bookkeeper);
  const editor = editorOn(phone);

  await editor.start('fund_transfer');
  await editor.choose('from', 'Account A');
  await editor.choose('to', 'Account A');
  await editor.addAmount('40');
  await phone.tap('Post');
  await phone.see('Choose two different accounts.');
  expect(await shop.fundsIn(a)).toBe('100.00');

  await editor.choose('to', 'Account B');
  await editor.post();
  expect(await shop.fundsIn(a)).toBe('60.00');
  expect(await shop.fundsIn(b)).toBe('40.00');
});
