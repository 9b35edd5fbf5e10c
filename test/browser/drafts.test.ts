import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn, goOffline, loseNextReply} from '../support/editor';
import {scan} from '../support/scanner';
import {openShop} from '../support/shop';

const BARCODE = '4006381333931';

async function clerkAtWork() {
  const shop = await openShop(server);
  await shop.owner.updateProduct({
    params: {id: shop.product.id},
    body: {barcode: BARCODE, retailPrice: '8'},
  });
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.sales);
  const sales = async () =>
    (await shop.owner.listDocuments({query: {type: 'sale'}})).items;
  return {shop, phone, editor: editorOn(phone), sales};
}

async function postAndLoseReply(phone, tamper?) {
  await loseNextReply(phone, tamper);
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');
  await phone.restart();
  await phone.flip('offline', false);
}

test('offline from a cold start, a sale is written, scanned, inspected and restarted; online, it posts once', async () => {
  const {phone, editor, sales} = await clerkAtWork();
  await goOffline(phone);

  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await phone.tap('Scan');
  await scan(phone.page, BARCODE);
  await editor.line('Tea').waitFor();
  await editor.fromMenu('Inspect');
  await phone.see('0 of 1 inspected');
  await scan(phone.page, BARCODE);
  await phone.tap('Finish');
  await phone.tap('Post');
  await phone.see('Offline — saved as draft');

  await phone.restart();
  await editor.start('sale');
  await editor.addProduct('Tea', {qty: '50'});
  await phone.tap('Post');
  await phone.tap('Post anyway');
  await phone.see('Offline — saved as draft');
  await phone.tap('Back');

  await phone.flip('offline', false);
  await phone.goTo('Drafts');
  await phone.tap('Post all (2 waiting)');
  await phone.see('Not enough stock of Tea.');
  await phone.see('1 of 2 posted');
  const posted = await sales();
  expect(posted).toMatchObject([{partnerName: 'Harbour Café', total: '8.00'}]);
  await phone.see(`Posted as ${posted[0].number}`);
  await editor.done();

  await phone.see('Not accepted');
  await phone.tap('Actions for Sale');
  await phone.tap('Delete');
  await phone.see(/^Delete slip/);
  await phone.tap('Delete');
  await phone.see('No drafts');
});

test('worked example 18: the reply is lost and Post is tapped again after a restart; one document, one number', async () => {
  const {phone, editor, sales} = await clerkAtWork();
  await editor.start('sale');
  await editor.addProduct('Tea');
  await postAndLoseReply(phone);
  const [{number}] = await sales();

  await phone.goTo('Drafts');
  await phone.see('No answer yet');
  await phone.tap(/^Post all/);
  await phone.see(`Posted as ${number}`);
  expect(await sales()).toMatchObject([{number}]);
});

test('a draft whose id was posted with other contents is shown beside that document', async () => {
  const {phone, editor, sales} = await clerkAtWork();
  await editor.start('sale');
  await editor.addProduct('Tea');
  await postAndLoseReply(phone, body => ({
    ...body,
    lines: [{...body.lines[0], qty: '2', price: '4'}],
  }));

  await phone.goTo('Drafts');
  await editor.openDraft('Sale');
  await phone.see('already posted with different contents');
  expect(await editor.line('Tea').innerText()).toMatch(
    /Differs\s+1 each · 8.00\s+2 each · 8.00/,
  );

  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Keep as a new draft');
  await phone.see('Make this a separate draft?');
  await phone.tap('Keep as a new draft');
  await editor.post();
  expect(await sales()).toHaveLength(2);
});
