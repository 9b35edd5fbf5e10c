import {expect, test} from 'vitest';
import {decode} from '../../dev/printer/decoder';
import {readCode} from '../../web/src/devices/scanner/readCode';
import {aPrinter, fakeBluetooth, fakeSerial} from '../fakes/webPrinter';
import '../support/barcodes';
import {openDocument} from '../support/documentScreens';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile([
  '--host-resolver-rules=MAP shop.test 127.0.0.1',
]);

const NAME = '<img src=x> 茶 Ñ €';

async function selling(initScript, at = server) {
  const shop = await openShop(server);
  const {id: productId} = await shop.addProduct(NAME, {
    code: 'T1',
    retailPrice: '8.00',
  });
  await shop.buy(shop.line('10', '5.00', {productId}));
  const {context, openTab} = await openComputer({at});
  await context.addInitScript(initScript);
  const tab = await openTab();
  await tab.signIn(shop.address);
  const editor = editorOn(tab);
  await editor.start('sale');
  await editor.addProduct(NAME);
  return {shop, tab, editor};
}

/** Each page's width and length, in millimetres. */
const pagesOf = (pdf: Buffer) =>
  [...pdf.toString('latin1').matchAll(/MediaBox \[0 0 (\S+) (\S+)]/g)].map(
    ([, ...sides]) => sides.map(points => Math.round((points * 25.4) / 72)),
  );

test('on plain HTTP, Print opens the dialog at once, with a page for each copy', async () => {
  // No test can work the dialog. Chromium's PDF is what it would print.
  const {tab, editor} = await selling(
    'window.print = () => (window.asked = true)',
    {...server, url: server.url.replace('127.0.0.1', 'shop.test')},
  );
  const {page} = tab;
  async function print(button) {
    await page.evaluate('window.asked = false');
    await tab.tap(button);
    await expect.poll(() => page.evaluate('asked')).toBe(true);
    return pagesOf(
      await page.pdf({
        preferCSSPageSize: true,
        path: `screenshots/web/${button}.pdf`,
      }),
    );
  }

  await tab.tap('Scan');
  await tab.see('The camera needs HTTPS');
  await editor.fromMenu('Hand over');
  await tab.tap('Print');
  await tab.see('Print dialog');
  await tab.screenshot('web/print');
  expect(await print('Print')).toEqual([[58, expect.any(Number)]]);

  await page.emulateMedia({media: 'print'});
  const paper = await page.locator('body').innerText();
  expect(paper.replaceAll('\n', '')).toContain(NAME);
  expect(paper).not.toContain('Print dialog');
  expect(
    await readCode(new Blob([await page.screenshot({fullPage: true})])),
  ).toMatch(/^STOCKSLIP:/);
  await page.emulateMedia({media: null});

  await tab.tap(/^Print dialog/);
  await tab.see('takes Chrome or Edge, and an HTTPS address');
  expect(await page.locator('.printout').count()).toBe(0);
  await tab.tap('Close');
  await editor.fromMenu('Printer settings');
  await tab.tap('80 mm');
  await tab.screenshot('web/print-settings');
  await tab.tap('Back');
  await tab.tap(/^Increase/);
  const copies = await print('Print 2 copies');
  expect(copies.map(([width]) => width)).toEqual([80, 80]);

  await tab.tap('Share');
  await tab.see(/^Copied/);
  await editor.fromMenu('Printer settings');
  const footer = tab.control('textbox', 'Footer');
  await footer.press('Control+V');
  expect(await footer.inputValue()).toContain('Harbour Wholesale');
});

test('Bluetooth and serial printers get the same bytes, and are found again after a reload', async () => {
  const {shop, tab, editor} = await selling(`
    window.printer = (${aPrinter})({granted: true});
    window.user = {activation: navigator.userActivation};
    Object.defineProperties(navigator, {
      bluetooth: {value: (${fakeBluetooth})([printer], user)},
      serial: {value: (${fakeSerial})([printer], user)},
    });`);
  const inPage = script => tab.page.evaluate(`void (${script})`);
  const received = () => tab.page.evaluate('printer.received.at(-1)');
  await editor.post();
  const [sale] = (await shop.owner.listDocuments()).items;
  async function reload() {
    await tab.page.goto(server.url);
    await tab.atHome();
    await openDocument(tab, sale);
    await tab.tap('Print');
    await tab.control('region', 'Slip preview').waitFor();
  }

  await tab.tap(/^Print dialog/);
  await inPage('user.picks = printer, printer.on = false');
  await tab.tap(/^Bluetooth LE printer/);
  await tab.see('Pocket printer does not answer');
  expect(await tab.accessProblems()).toEqual([]);
  await tab.screenshot('web/printers');
  await inPage('printer.on = true');
  await tab.tap(/^Bluetooth LE printer/);
  await tab.tap('Print');
  await tab.see('Sent to Pocket printer');

  // The browser has forgotten it, and the user first closes the chooser.
  await reload();
  await tab.tap('Print');
  await tab.see('Nothing was printed');
  await inPage('user.picks = printer, printer.dropsAfter = 300');
  await tab.tap('Print');
  await tab.see('Sent to Pocket printer');
  const byBluetooth = await received();
  const {lines} = decode(Uint8Array.from(byBluetooth), 'gb18030');
  expect(
    lines.map(({cells}) => cells.map(cell => cell.character).join('')),
  ).toContain('<img src=x> ? Ñ EUR');

  await tab.tap(/^Pocket printer/);
  await tab.tap(/^Serial printer/);
  await tab.seeNo('Choose a printer');
  await tab.screenshot('web/serial');
  await reload();
  await tab.tap('Print');
  await tab.see('Sent to Serial printer');
  expect(await received()).toEqual(byBluetooth);
});
