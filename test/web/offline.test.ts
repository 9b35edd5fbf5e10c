import {cp, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, inject, onTestFinished, test} from 'vitest';
import {startProcess} from '../support/builtServer';
import {newCompany} from '../support/company';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile([
  '--host-resolver-rules=MAP shop.test 127.0.0.1',
  '--no-proxy-server',
]);

const salesOf = async owner =>
  (await owner.listDocuments({query: {type: 'sale'}})).items;

test('an owner signs in by mail, imports, sells with no network over a reload, and posts once', async () => {
  const {address, owner} = await newCompany(server);
  const {context, openTab} = await openComputer();
  const tab = await openTab();
  const editor = editorOn(tab);
  await tab.seeNo('Server address');
  expect(await tab.accessProblems()).toEqual([]);
  await tab.signIn(address);

  await tab.tap(/Add or import your products/);
  await tab.tap('Import a file');
  const chooser = tab.page.waitForEvent('filechooser');
  await tab.tap(tab.words.imports.choose);
  await (
    await chooser
  ).setFiles({
    name: 'products.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(
      'Name,Cost,Price,Qty\nJasmine rice,5,8.5,40\nSea salt,0.4,1,25',
    ),
  });
  await tab.tap('Import 2 products');
  await tab.tap('Done');
  await tab.see('Sea salt');
  await tab.kept();

  await context.setOffline(true);
  // As when the server's bare address is typed.
  await tab.page.goto(server.url);
  await editor.start('sale');
  await editor.addProduct('Jasmine rice', {qty: '2'});
  await tab.tap('Post');
  await tab.see('Offline — saved as draft');

  await tab.page.goto(server.url);
  await tab.see('This browser may clear drafts');
  await tab.goTo('Drafts');
  expect(await salesOf(owner)).toEqual([]);
  await context.setOffline(false);
  await tab.tap(/^Post all/);
  await tab.see(/SO\d{12}/);
  expect(await salesOf(owner)).toMatchObject([{total: '17.00'}]);
});

/** The same release with a mark in its page, which makes it another to a browser. */
async function nextRelease() {
  const folder = await mkdtemp(join(tmpdir(), 'stockslip-next-'));
  onTestFinished(() => rm(folder, {recursive: true}));
  await cp(inject('releaseFolder'), folder, {
    recursive: true,
    filter: path => !/\.(br|gz)$/.test(path),
  });
  const change = async (name, from, to) => {
    const path = join(folder, 'web', name);
    await writeFile(path, (await readFile(path, 'utf8')).replace(from, to));
  };
  await change('index.html', '<body', '<body data-release="next"');
  await change('serviceWorker.js', /"revision":"/g, '$&next');
  return folder;
}

test('a new release waits through a draft, and for other tabs, until it is asked for', async () => {
  const former = await startProcess(
    inject('releaseFolder'),
    inject('databaseUrl'),
  );
  onTestFinished(() => former.stop());
  const shop = await openShop(former);
  const {openTab} = await openComputer({at: former});
  const counter = await openTab();
  await counter.signIn(shop.address);
  await counter.kept();
  const editor = editorOn(counter);
  await editor.start('sale');
  await editor.addProduct('Tea', {qty: '3', price: '8'});

  await former.stop();
  const next = await startProcess(await nextRelease(), inject('databaseUrl'), {
    PORT: new URL(former.url).port,
  });
  onTestFinished(() => next.stop());
  const office = await openTab();
  const release = () =>
    office.page.locator('body').getAttribute('data-release');
  await office.tap('Update');
  await office.see('Close Stockslip’s other tabs first.');
  expect(await release()).toBe(null);

  await editor.editLine('Tea', {qty: '4'});
  await counter.seeNo('A new version');
  await counter.tap('Save draft');
  await counter.see('Draft saved');
  await counter.page.close();

  await office.tap('Update');
  await expect.poll(release).toBe('next');
  await office.goTo('Drafts');
  await office.see('32.00');
});

test('on plain HTTP an invite link joins and sells, two tabs share drafts, and Home says what HTTPS would add', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('10', '5'));
  const {inviteCode} = await shop.owner.createStaff({
    body: {name: 'Noor', roles: ['sales']},
  });
  const url = server.url.replace('127.0.0.1', 'shop.test');
  const {openTab} = await openComputer({at: {...server, url}});
  const tab = await openTab(`/app/#invite=${inviteCode}`);
  expect(await tab.page.evaluate(() => isSecureContext)).toBe(false);
  expect(tab.page.url()).toBe(`${url}/app/`);
  await tab.tap('Join the company');
  await tab.see('HTTPS would also add starting offline');
  expect(await tab.accessProblems()).toEqual([]);

  const other = await openTab();
  await other.tap('Close');
  await tab.seeNo('HTTPS would also add');

  const editor = editorOn(tab);
  await editor.start('sale');
  await editor.addProduct('Tea', {qty: '3', price: '8'});
  await other.see('1 draft');
  await tab.expireToken();
  await editor.post();
  await other.see('0 drafts');
  expect(await salesOf(shop.owner)).toMatchObject([{total: '24.00'}]);
  expect(server.output()).toMatch(/"\/auth\/refresh","status":200/);
  expect(server.output()).not.toContain(inviteCode);

  await other.page.goto(`${url}/app/#invite=${inviteCode}`);
  await other.see('You opened an invite while already signed in.');
});
