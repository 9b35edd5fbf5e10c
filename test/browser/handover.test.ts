import {namedOf} from '@stockslip/core/drafts/draft';
import {productLine} from '@stockslip/core/drafts/lines';
import {draftCodes} from '@stockslip/core/handover/codes';
import {beforeAll, expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn, goOffline} from '../support/editor';
import {printedImages, printedSlips, withPrinter} from '../support/paper';
import {draftOf} from '../support/sampleDrafts';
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
  await clerk.see('This draft is on another device');
  expect(await clerk.control('button', 'Post').count()).toBe(0);

  await openReceiver(keeper);
  await showQrImage(keeper.page, onPaper);
  await keeper.see('Harbour Café');
  await keeper.see(/^Sold by Sam · /);
  await keeper.tap(/^Add one: Tea/);
  await keeper.tap(/^Add one: Tea/);
  await keeper.tap('Finish');
  await keeper.tap('Done');

  // The slip is still on the box, and is scanned again.
  await keeper.restart();
  await openReceiver(keeper);
  await showQrImage(keeper.page, onPaper);
  await keeper.see('Your inspection is kept.');
  await keeper.see('2 of 2 inspected');
  await keeper.tap('Back');
  await editorOn(keeper).openDraft('Harbour Café');
  await keeper.see('Only sales staff can change or post it.');
  expect(
    await keeper.control('button', /^(Increase|Post|Checkout)/).count(),
  ).toBe(0);
  expect(await keeper.app.getByRole('textbox').count()).toBe(0);
  await keeper.tap('Hand back');
  const onScreen = await keeper.picture(
    keeper.control('img', 'Hand-over code'),
  );

  await clerk.tap('Get it back');
  await clerk.tap('Scan it back');
  await showQrImage(clerk.page, onScreen);
  await clerk.see('Inspected in full.');
  await editor.swipeAway('Tea');
  await clerk.seeNo('Inspected in full.');
  await clerk.tap('Undo');
  await clerk.see('Inspected in full.');
  const number = await editor.post();

  await keeper.flip('offline', false);
  await keeper.see(`Posted as ${number}`);
  for (const phone of [clerk, keeper]) {
    await phone.flip('offline');
    await phone.restart();
    await phone.goTo('Drafts');
    await phone.see('No drafts');
    await phone.tap('Receive a draft');
    await showQrImage(phone.page, onPaper);
    await phone.see(`This draft has already been posted, as ${number}.`);
  }

  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(items).toMatchObject([
    {number, total: '16.00', salespersonName: 'Sam'},
  ]);
});

test('an old code on a third phone brings back neither the order nor its delivered rest', async () => {
  const depot = await openShop(server);
  await depot.buy(depot.line('10', '5.00'));
  const order = draftOf('sale', {
    id: crypto.randomUUID(),
    owner: {companyId: depot.company.id},
    salesperson: {id: depot.sales.staffId, name: 'Sam'},
    partner: namedOf(depot.customer),
    warehouse: namedOf(depot.store),
    account: namedOf(depot.till),
    lines: [
      productLine({id: 'a', product: depot.product, qty: '5', price: '8'}),
    ],
    inspection: {mode: 'partial', state: 'partial', inspected: {a: '3'}},
  });
  const [code] = draftCodes(order);
  const [clerk, owner] = [
    await openPhone(depot.sales),
    await openPhone(depot.owner),
  ];
  await goOffline(owner);

  await openReceiver(clerk);
  await scan(clerk.page, code);
  const number = await editorOn(clerk).post();
  await clerk.tap('Back');
  await editorOn(clerk).openDraft('Harbour Café');
  await editorOn(clerk).post();

  await openReceiver(owner);
  await scan(owner.page, code);
  await owner.tap('Post');
  await owner.see('Offline — saved as draft');
  await owner.restart();
  await owner.flip('offline', false);
  await owner.goTo('Drafts');
  await owner.tap(/^Post all/);
  await owner.see(new RegExp(`^Posted as ${number}$`));
  await owner.restart();
  await owner.goTo('Drafts');
  await owner.see('No drafts');

  // A phone that has signal, but has never met the order, learns it at once.
  const keeper = await openPhone(depot.warehouse);
  await openReceiver(keeper);
  await scan(keeper.page, code);
  await keeper.see(`Posted as ${number}`);

  const {items} = await depot.owner.listDocuments({query: {type: 'sale'}});
  expect(items.map(({total}) => total)).toEqual(['16.00', '24.00']);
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
