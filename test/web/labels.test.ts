import {expect, onTestFinished, test} from 'vitest';
import {codesIn} from '../support/barcodeDots';
import {launchChromium} from '../support/browserChromium';
import {renderPdf} from '../support/renderPdf';
import {openShop} from '../support/shop';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile();

test('repriced products are labelled through the print dialog, a page each', async () => {
  const shop = await openShop(server);
  await shop.addProduct('Cola', {
    barcode: '5000112637922',
    retailPrice: '1.00',
  });
  await shop.addProduct('Rice', {barcode: 'RICE-5', retailPrice: '4.00'});
  const {context, openTab} = await openComputer();
  await context.addInitScript('window.print = () => (window.asked = true)');
  const tab = await openTab();
  await tab.signIn(shop.address);
  const {bulk} = tab.words;

  await tab.goTo('Products');
  await tab.tap(bulk.select);
  for (const name of ['Cola', 'Rice'])
    await tab.control('checkbox', name).click();
  await tab.tap(bulk.kinds.prices);
  await tab.fill(bulk.figures.raise, '10');
  await tab.tap('Apply to 2 products');
  await tab.tap('Print labels');
  await tab.see(/^\$4\.40/);
  await tab.tap('Print 2 labels');
  await expect.poll(() => tab.page.evaluate('window.asked')).toBe(true);

  // No test can work the dialog. Chromium's PDF is what it would print.
  const pdf = await tab.page.pdf({preferCSSPageSize: true});
  const browser = await launchChromium();
  onTestFinished(() => browser.close());
  const pages = await Promise.all((await renderPdf(browser, pdf)).map(codesIn));
  expect(pages.map(codes => codes.map(({text}) => text))).toEqual([
    ['5000112637922'],
    ['RICE-5'],
  ]);
});
