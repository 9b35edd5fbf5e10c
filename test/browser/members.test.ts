import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {newCompany} from '../support/company';

test('a card is created, found by its number and by a phone number typed another way, and has its balance adjusted', async () => {
  const {owner} = await newCompany(server);
  await owner.createMemberCard({body: {cardNo: 'M-1', holder: 'Bo Chen'}});
  const phone = await openPhone(owner);
  await phone.goTo('Members');
  await phone.tap('Create a member card');
  await phone.fill('Holder', 'Ana Ruiz');
  await phone.fill('Card number', 'm-1');
  await phone.fill('Phone', '(020) 7946-0958');
  await phone.fill('Level', 'Gold');
  await phone.fill('Discount', '120');
  await phone.tap('Save');
  await phone.see('This number is too large.');
  await phone.fill('Discount', '12.5');
  await phone.tap('Save');
  await phone.see('Already used by Bo Chen.');
  await phone.fill('Card number', 'M-2');
  await phone.tap('Save');

  await phone.fill('Card, phone or name', 'M-1');
  await phone.seeNo('Ana Ruiz');
  await phone.see('Bo Chen');
  await phone.fill('Card, phone or name', '+44 20 7946 0958');
  await phone.seeNo('Bo Chen');
  await phone.tap(/^Ana Ruiz M-2 .*12\.5% off/);
  await expect
    .poll(() => phone.control('group', 'Details').innerText())
    .toMatch(/Level\s+Gold\s+Discount\s+12\.5% off/);
  expect(await phone.control('group', 'Points').innerText()).toMatch(/\s0$/);
  await phone.tap('Adjust balance');
  await phone.tap('Take off');
  await phone.fill('Amount', '50');
  await phone.fill('Reason', 'Gift voucher');
  await phone.tap('Save');
  await phone.see('The card holds only $0.00.');
  await phone.tap('Add');
  await phone.tap('Save');
  await phone.see('The balance is now $50.00.');

  expect(
    (await owner.listMemberCards({query: {q: 'ana'}})).items,
  ).toMatchObject([{cardNo: 'M-2', discount: '0.125', balance: '50.00'}]);
});
