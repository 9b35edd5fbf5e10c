import {readFile} from 'node:fs/promises';
import {
  cornerOf,
  labelSheets,
  labelsOn,
} from '@stockslip/core/productLabels/sheets';
import {barcodeKey} from '@stockslip/core/text/barcode';
import {beforeAll, expect, test} from 'vitest';
import {codesIn} from '../support/barcodeDots';
import {openPhone, server} from '../support/browser';
import {launchChromium} from '../support/browserChromium';
import {editorOn} from '../support/editor';
import {printedImages, printedSlips, withPrinter} from '../support/paper';
import {readPdf} from '../support/pdf';
import {renderPdf} from '../support/renderPdf';
import {openShop} from '../support/shop';

const DOTS_PER_MM = 300 / 25.4;

let browser;
beforeAll(async () => {
  browser = await launchChromium();
  return () => browser.close();
});

test('a purchase is labelled on the printer and on a sheet, and a new barcode then sells its product', async () => {
  const shop = await openShop(server);
  const cola = await shop.addProduct('Cola', {
    unit: 'can',
    barcode: '5000112637922',
    retailPrice: '1.00',
    packs: [{unit: 'case', factor: '24', retailPrice: '22.00'}],
  });
  const inCases = shop.line('1', '12', {productId: cola.id, unit: 'case'});
  const purchase = await shop.buy([inCases, shop.line('2.5', '5'), inCases]);
  const phone = await openPhone(shop.owner, {storage: withPrinter()});

  await phone.goTo('Documents');
  await phone.tap(new RegExp(purchase.number));
  await phone.tap('More actions');
  await phone.tap('Print labels');
  await phone.see('2 of these have no barcode.');
  await phone.tap('can');
  await phone.see('Print 49 labels');
  await phone.tap('case × 24');
  await phone.tap('Give each one');
  await phone.seeNo('No barcode');
  await phone.tap('Print 3 labels');

  const {packs} = await shop.owner.getProduct({params: {id: cola.id}});
  const tea = await shop.owner.getProduct({params: {id: shop.product.id}});
  const words = (await printedSlips(phone, 3)).map(slip =>
    slip.trim().replace(/\s+/g, ' '),
  );
  const ofCase = `Cola $22.00 case × 24 ${packs[0].barcode}`;
  expect(words).toEqual([ofCase, ofCase, `Tea each ${tea.barcode}`]);
  const [{text: scanned}] = await codesIn((await printedImages(phone))[0]);
  expect(barcodeKey(scanned)).toBe(barcodeKey(tea.barcode));

  await phone.tap('Label sheets');
  await phone.tap('Start at label: 1');
  await phone.fill('Start at label', '29');
  await phone.tap('Done');
  await phone.see('2 sheets. Print them at actual size.');
  const downloading = phone.page.waitForEvent('download');
  await phone.tap('PDF of 3 labels');
  const {pages} = await readPdf(
    await readFile(await (await downloading).path()),
  );
  expect(pages).toEqual([`${ofCase} ${ofCase}`, words[2]]);

  await phone.restart();
  await editorOn(phone).start('sale');
  await phone.tap('Scan');
  await phone.scan(scanned);
  await phone.control('group', /Tea/).first().waitFor();
});

test.each(Object.keys(labelSheets))(
  'every barcode on a drawn %s sheet is read, inside its own label',
  async name => {
    const shop = await openShop(server);
    const barcodes = [
      '5000112637922',
      '96385074',
      '15000112637929',
      'PALLET-NORTH-AISLE',
      'Xy'.repeat(32),
      'Año-茶叶-7',
    ];
    const products = await Promise.all(
      barcodes.map((barcode, index) =>
        shop.addProduct(
          `${index} Extra virgin olive oil, first cold pressing 特级初榨橄榄油`,
          {
            code: `P${index}`,
            barcode,
            unit: 'presentation bottle',
            retailPrice: index % 2 ? '123456789.00' : '7.50',
          },
        ),
      ),
    );
    const sheet = labelSheets[name];
    const start = labelsOn(sheet) - barcodes.length + 1;
    const items = products.map(({id}) => ({productId: id}));
    const pdf = await shop.owner.makeLabelsPdf({
      body: {items, sheet: name, start},
    });

    const pictures = await renderPdf(browser, new Uint8Array(pdf));
    expect(pictures).toHaveLength(1);
    const codes = await codesIn(pictures[0]);
    barcodes.forEach((barcode, index) => {
      const code = codes.find(
        ({text}) => barcodeKey(text) === barcodeKey(barcode),
      );
      expect(code, barcode).toBeDefined();
      const {x, y} = cornerOf(sheet, start - 1 + index);
      expect(Math.floor((code.x / DOTS_PER_MM - x) / sheet.width)).toBe(0);
      expect(Math.floor((code.y / DOTS_PER_MM - y) / sheet.height)).toBe(0);
    });
  },
);
