import {expect, test} from 'vitest';
import {DESK} from '../support/browserPhone';
import {openShop} from '../support/shop';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile();

test('a bookmark opens its screen after sign-in and after a reload, and a bad address says so', async () => {
  const shop = await openShop(server);
  const {openTab} = await openComputer({viewport: DESK});
  const bookmark = `/app/products/form?id=${shop.product.id}`;
  const tab = await openTab(bookmark);
  const {page} = tab;
  const expectAt = (title, path) =>
    expect
      .poll(async () => [await page.title(), page.url()], {timeout: 10_000})
      .toEqual([`${title} · Stockslip`, new URL(path, page.url()).href]);

  await expectAt('Sign in', bookmark);
  await tab.signIn(shop.address, 'Edit product');
  await expectAt('Edit product', bookmark);
  await tab.reload();
  await expectAt('Edit product', bookmark);
  await tab.tap('Back');
  await tab.goTo('Settings');
  await page.goBack();
  await expectAt('Products', '/app/products');

  await tab.openAt('products/tea');
  await expectAt('Not found', '/app/products/tea');
  expect(await tab.accessProblems()).toEqual([]);
  await tab.tap('Go to Home');
  await expectAt('Home', '/app/');
});
