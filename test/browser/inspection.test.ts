import {randomUUID} from 'node:crypto';
import {emptyDraft} from '@stockslip/core/drafts/draft';
import {productLine} from '@stockslip/core/drafts/lines';
import {expect, test} from 'vitest';
import {writeDraft} from '../../app/src/features/drafts/draftStorage';
import {openPhone, server} from '../support/browser';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const BEANS = '4006381333931';
const CAN = '036000291452';
const CASE = '10036000291459';

const shop = await openShop(server);
const beans = await shop.addProduct('Arabica beans 1 kg', {barcode: BEANS});
const cola = await shop.addProduct('Cola 330 ml', {
  unit: 'can',
  barcode: CAN,
  packs: [{unit: 'case', factor: '24', barcode: CASE}],
});
const cups = await shop.addProduct('Paper cups 250 ml');

const ORDER = [
  {product: beans, qty: '5'},
  {product: cola, unit: 'case', qty: '2'},
  {product: cups, qty: '1'},
];

async function openInspection(phone) {
  await phone.goTo('Drafts');
  await phone.app.getByText('Harbour Café').first().click();
  await phone.tap(phone.words.common.moreActions);
  await phone.tap(phone.words.editor.inspect);
  await phone.control('button', phone.words.inspection.finish).waitFor();
}

/** A phone that holds a sales draft, with its inspection open. */
async function inspecting(
  seeds,
  {user = shop.sales, header = {}, ...options} = {},
) {
  const {staff, company} = await user.me();
  const storage = {};
  await writeDraft(
    {setItem: async (key, value) => void (storage[key] = value)},
    {
      ...emptyDraft({
        id: randomUUID(),
        type: 'sale',
        owner: {server: user.url, companyId: company.id, staffId: staff.id},
        salesperson: staff,
        savedAt: new Date().toISOString(),
      }),
      partner: shop.customer,
      warehouse: shop.store,
      lines: seeds.map((seed, at) =>
        productLine({id: `line ${at}`, price: '10', ...seed}),
      ),
      ...header,
    },
  );
  const phone = await openPhone(user, {storage, ...options});
  await openInspection(phone);
  return phone;
}

test('cases and cans are counted offline, never past the order, and outlive a restart', async () => {
  const phone = await inspecting(ORDER);
  await phone.flip('offline');

  await scan(phone.page, CASE);
  await scan(phone.page, `0${CAN}`);
  await phone.see('23 cans to go');
  await scan(phone.page, CASE);
  await phone.see('More than ordered: Cola 330 ml has only 23 cans to go');
  await scan(phone.page, '5000112637922');
  await phone.see('Not on this order');
  expect(await phone.accessProblems()).toEqual([]);

  await phone.restart();
  await openInspection(phone);
  await phone.see('25 of 54 inspected');
});

test('lines are tapped and typed to a full finish, and a changed quantity reopens it', async () => {
  const phone = await inspecting(ORDER);

  await phone.tap(/^Add one: Paper cups/);
  await phone.tap(/^Add one: Paper cups/);
  await phone.see('More than ordered: Paper cups 250 ml is complete');

  await phone.tap(/^Type the count: Cola/);
  await phone.fill('Inspected', '1');
  await phone.fill('Loose', '25');
  await phone.tap('Save');
  await phone.see(/^More than ordered$/);
  await phone.fill('Loose', '24');
  await phone.tap('Save');
  await phone.tap(/^Type the count: Arabica/);
  await phone.tap('All here');
  await phone.see('54 of 54 inspected');

  await phone.tap('Finish');
  await phone.see('Inspected in full.');
  await phone.tap(/^Increase Arabica/);
  await phone.see('Inspection is not finished.');
});

test('a partial finish warns when more is paid than is now due', async () => {
  const phone = await inspecting(ORDER, {
    header: {paid: '50', account: shop.till},
  });
  await phone.tap(/^Add one: Arabica/);
  await phone.tap('Partial');
  await phone.tap('Finish');
  await phone.see('The total is now $10.00.');
});

test('a keeper who cannot post is led to hand the order back', async () => {
  const phone = await inspecting([{product: cups}], {user: shop.warehouse});
  await phone.tap(/^Add one: Paper cups/);
  await phone.tap('Finish');
  await phone.control('heading', /^Hand (over|back)$/i).waitFor();
});

test('a scan finds its line among 1,000, few of which are drawn', async () => {
  const fillers = Array(999).fill({product: cups});
  const phone = await inspecting([...fillers, {product: beans, qty: '2'}]);

  await scan(phone.page, BEANS);
  await phone.see('1 to go');
  expect(await phone.app.getByRole('progressbar').count()).toBeLessThan(50);
});
