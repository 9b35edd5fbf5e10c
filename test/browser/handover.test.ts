import {draftCodes} from '@stockslip/core/handover/codes';
import {beforeAll, expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {printedImages, printedSlips, withPrinter} from '../support/paper';
import {sampleDraft} from '../support/sampleSlips';
import {scan, showQrImage} from '../support/scanner';
import {openShop} from '../support/shop';

let shop;

beforeAll(async () => {
  shop = await openShop(server);
  await shop.buy(shop.line('10', '5.00'));
});

async function openReceiver(phone) {
  await phone.goTo('Drafts');
  await phone.tap('Receive a draft');
}

test('a clerk’s draft reaches the keeper on its slip, comes back inspected on screen, and posts once', async () => {
  const clerk = await openPhone(shop.sales, {storage: withPrinter()});
  const keeper = await openPhone(shop.warehouse);
  const editor = editorOn(clerk);
  await keeper.flip('offline');

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '2', price: '8'});
  await editor.fromMenu('Hand over');
  await clerk.see('Your copy is locked');
  expect(await clerk.accessProblems()).toEqual([]);
  await clerk.tap('Print');
  await clerk.see('DRAFT - NOT POSTED');
  await clerk.tap('Print');
  await printedSlips(clerk);
  const [onPaper] = await printedImages(clerk);
  await clerk.tap('Back');
  await clerk.tap('Back');
  await clerk.see('This draft is on another phone');
  expect(await clerk.control('button', 'Post').count()).toBe(0);

  await openReceiver(keeper);
  await showQrImage(keeper.page, onPaper);
  await keeper.tap(/^Add one: Tea/);
  await keeper.tap(/^Add one: Tea/);
  await keeper.tap('Finish');
  const onScreen = await keeper.control('img', 'Hand-over code').screenshot();

  await clerk.tap('Get it back');
  await clerk.tap('Scan it back');
  await showQrImage(clerk.page, onScreen);
  await clerk.see('Inspected in full.');
  const number = await editor.post();

  // The slip is still lying about, and is scanned again.
  await clerk.tap('Back');
  await openReceiver(clerk);
  await showQrImage(clerk.page, onPaper);
  expect(await editor.post()).toBe(number);

  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(items).toMatchObject([
    {number, total: '16.00', salespersonName: 'Sam'},
  ]);
});

test('a long draft is gathered in any order, wrong codes are explained, and a draft can be taken back', async () => {
  const phone = await openPhone(shop.owner);
  const [first, second, third] = draftCodes(
    sampleDraft(20, {owner: {companyId: shop.company.id}}),
  );
  await openReceiver(phone);

  await scan(phone.page, third);
  await phone.see('Still to scan: 1, 2');
  for (const [code, reason] of [
    ['https://example.com', 'This code is not a Stockslip draft.'],
    [first.slice(0, -12), 'This code is damaged.'],
    [draftCodes(sampleDraft(1))[0], 'This draft belongs to another company.'],
  ]) {
    await scan(phone.page, code);
    await phone.see(reason);
  }
  await scan(phone.page, first);
  await phone.see('2 of 3 codes read');
  await scan(phone.page, second);
  await phone.see('20 lines');

  await editorOn(phone).fromMenu('Hand over');
  await phone.see('Code 2 of 3');
  await phone.tap('Take back');
  await phone.see('Take this draft back?');
  await phone.tap('Take back');
  await phone.control('button', 'Post').waitFor();
});

test('a draft that is scanned again replaces a changed copy only when told to', async () => {
  const phone = await openPhone(shop.owner);
  const draft = sampleDraft(1, {owner: {companyId: shop.company.id}});
  const [code] = draftCodes(draft);
  const editor = editorOn(phone);
  async function receive(answer?) {
    await phone.tap('Receive a draft');
    await scan(phone.page, code);
    if (answer) await phone.tap(answer);
    const total = await editor.total();
    await phone.tap(/^Increase/);
    await expect.poll(editor.total).not.toBe(total);
    const changed = await editor.total();
    await phone.tap('Back');
    return {total, changed};
  }

  await phone.goTo('Drafts');
  const first = await receive();
  expect((await receive('Keep my copy')).total).toBe(first.changed);
  expect((await receive('Replace my copy')).total).toBe(first.total);
});
