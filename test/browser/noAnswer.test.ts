import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';

const OFFLINE = 'Offline — saved as draft';

const forDocumentsAndCards = url =>
  url.origin === server.url &&
  ['/documents', '/members/cards'].includes(url.pathname);

async function saleReadyToPost() {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const phone = await openPhone(shop.sales);
  const editor = editorOn(phone);
  await editor.start('sale');
  await editor.choosePartner('Harbour Café');
  await editor.addProduct('Tea', {qty: '3', price: '8'});
  return {phone, editor};
}

test('on a 5xx, a post and a search both say that the draft is saved, and the crash report has none of it', async () => {
  const {phone, editor} = await saleReadyToPost();
  await phone.page.route(forDocumentsAndCards, route =>
    route.fulfill({status: 503, headers: {'access-control-allow-origin': '*'}}),
  );

  await phone.tap('Post');
  await phone.see(OFFLINE);
  const sent = await phone.panel('Sent from the phone').textContent();
  expect(sent).toContain('post_failed{"status":503}');
  expect(sent).not.toMatch(/Tea|Harbour/);

  await phone.restart();
  for (const place of ['Documents', 'Members']) {
    await phone.goTo(place);
    await phone.control('heading', OFFLINE).waitFor();
    await phone.see('The server is not available');
  }
  await phone.goTo('Drafts');
  await editor.openDraft('Harbour Café');
  await phone.see(/which the customer may hold/);
  await phone.see('$24.00');
});

test('a post that the server never answers is given up, and its draft stays', async () => {
  const {phone} = await saleReadyToPost();
  await phone.page.route(forDocumentsAndCards, () => {});

  await phone.tap('Post');
  await phone.see(OFFLINE);
  await phone.see(/TOTAL USD +24.00/);
});

test('an app too old for its server says to update, and what it kept is posted afterwards', async () => {
  const {phone} = await saleReadyToPost();
  const toServer = url => url.origin === server.url;
  await phone.page.route(toServer, route =>
    route.continue({
      headers: {...route.request().headers(), 'stockslip-app': '1.3.0'},
    }),
  );

  await phone.tap('Post');
  await phone.see(/TOTAL USD +24.00/);
  await phone.restart();
  await phone.see(/^This app is too old for your server/);

  await phone.page.unroute(toServer);
  await phone.restart();
  await phone.tap('Post now');
  await phone.see(/1 of 1/);
  await phone.seeNo(/^This app is too old/);
});
