import {expect, test} from 'vitest';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile();

async function twoTabs() {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const computer = await openComputer();
  // A tab in the background may hear late what the others have stored.
  await computer.context.addInitScript(() => {
    const listen = BroadcastChannel.prototype.addEventListener;
    BroadcastChannel.prototype.addEventListener = function (type, listener) {
      listen.call(this, type, event => window.isAsleep || listener(event));
    };
  });
  const first = await computer.openTab();
  await first.signIn(shop.address);
  return {shop, ...computer, first, second: await computer.openTab()};
}

/** All that the page's scripts can read of what the browser keeps. */
const keptBy = ({page}) =>
  page.evaluate(async () => {
    const answer = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const db = await answer(indexedDB.open('stockslip'));
    const items = await answer(
      db.transaction('items').objectStore('items').getAll(),
    );
    const root = await navigator.storage.getDirectory();
    return {
      text: JSON.stringify([
        items,
        localStorage,
        sessionStorage,
        document.cookie,
      ]),
      files: await Array.fromAsync(root.keys()),
    };
  });

test('two tabs take turns at one draft, share settings, and post it once between them', async () => {
  const {shop, first, second} = await twoTabs();
  await shop.addProduct('Rice');
  const [one, two] = [editorOn(first), editorOn(second)];
  await one.start('sale');
  await one.choosePartner('Harbour Café');
  await one.addProduct('Tea', {qty: '3', price: '8'});

  await second.goTo('Stock');
  await second.see('Rice');
  await second.goTo('Drafts');
  await two.openDraft('Harbour Café');
  await two.editLine('Tea', {qty: '5'});
  await expect.poll(one.total).toContain('$40.00');

  // Unaware of the next edit, the first tab tries to store a new name in its own copy.
  await first.page.evaluate('window.isAsleep = true');
  await two.editLine('Tea', {qty: '4'});
  expect(await one.total()).toContain('$40.00');
  await shop.owner.updateProduct({
    params: {id: shop.product.id},
    body: {name: 'Green tea'},
  });
  await expect.poll(one.total).toContain('$32.00');
  await two.line('Green tea').waitFor();
  expect(await two.total()).toContain('$32.00');
  await first.page.evaluate('window.isAsleep = false');

  const buttons = await Promise.all(
    [first, second].map(async tab => {
      await tab.expireToken();
      return tab.control('button', 'Post').elementHandle();
    }),
  );
  await Promise.all(buttons.map(button => button.dispatchEvent('click')));
  for (const tab of [first, second])
    await tab.see(new RegExp(`SO\\d{12}|${tab.words.editor.gone.title}`));
  const {items} = await shop.owner.listDocuments({query: {type: 'sale'}});
  expect(items).toMatchObject([{total: '32.00'}]);

  for (const tab of [first, second]) {
    await tab.page.goto(server.url);
    await tab.see('0 drafts');
  }
  await first.goTo('Settings');
  await first.tap(/^Language/);
  await first.control('radio', 'Español').click();
  await second.see('0 borradores');
});

test('with no network a new tab has the catalogue, as fresh as the last tab to stay open left it', async () => {
  const {shop, context, openTab, first, second} = await twoTabs();
  await second.goTo('Stock');
  await second.see('Tea');
  await first.kept();
  await first.page.close();
  await shop.addProduct('Rice');
  await second.see('Rice');

  await context.setOffline(true);
  const third = await openTab('/app/stock');
  await third.see('Rice');

  await third.page.close();
  await second.page.close();
  // As when a browser restores its tabs.
  const restored = await Promise.all([1, 2].map(() => openTab('/app/stock')));
  for (const tab of restored) await tab.see('Rice');
});

test('tabs change company and sign out together, which leaves no catalogue or token, and every draft', async () => {
  const {shop, context, first, second} = await twoTabs();
  await editorOn(second).start('sale');
  await editorOn(second).addProduct('Tea', {qty: '3', price: '8'});
  await first.see('1 draft');
  const [cookie] = await context.cookies();
  const before = await keptBy(first);
  expect(before.files).toContain('catalogue');
  expect(before.text).toContain('refreshToken');
  expect(before.text).not.toContain(cookie.value.split('.')[1]);

  await shop.owner.createCompany({
    body: {
      name: 'Hill Stores',
      currency: 'USD',
      timeZone: 'UTC',
      ownerName: 'Olivia',
    },
  });
  await first.openAt('settings');
  await first.tap(/^Switch company/);
  await first.control('radio', 'Hill Stores').click();
  await second.see('0 drafts');

  await second.goTo('Settings');
  await second.tap(/^Sign out/);
  await second.see('Your drafts stay');
  await second.tap('Sign out');
  await first.control('heading', 'Sign in').waitFor();
  await expect
    .poll(async () => (await keptBy(first)).files)
    .not.toContain('catalogue');
  await expect.poll(() => context.cookies()).toEqual([]);
  expect((await keptBy(first)).text).not.toMatch(/Token|Harbour/);

  await second.openAt('');
  await second.signIn(shop.address);
  await first.seeNo('Send me a code');
  await first.openAt('settings');
  await first.tap(/^Switch company/);
  await first.control('radio', 'Harbour Wholesale').click();
  await second.see('1 draft');
});
