import {expect, test} from 'vitest';
import {DESK, TABLET} from '../support/browserPhone';
import {editorOn} from '../support/editor';
import {openShop} from '../support/shop';
import {openTaxedShop} from '../support/taxedShop';
import {releaseForFile} from '../support/web';

const {server, openComputer} = releaseForFile();

const COLA = '4006381333931';
const UNKNOWN = '5000112637922';

/** Signs in to a shop with stock. */
async function atDesk(opening = openShop, device = {}) {
  const shop = await opening(server);
  const goods = await Promise.all([
    shop.addProduct('Cola', {
      code: '00104',
      unit: 'can',
      barcode: COLA,
      retailPrice: '1.10',
      packs: [{unit: 'case', factor: '24', retailPrice: '20.00'}],
    }),
    shop.addProduct('Brown rice', {code: '5', retailPrice: '3.00'}),
    shop.addProduct('White rice', {code: 'R2', retailPrice: '2.00'}),
  ]);
  await shop.buy(
    [shop.product, ...goods].map(({id}) =>
      shop.line('5000', '0.50', {productId: id}),
    ),
  );
  const {context, openTab} = await openComputer({
    viewport: DESK,
    permissions: ['clipboard-read', 'clipboard-write'],
    ...device,
  });
  // No test can work the print dialog.
  await context.addInitScript('window.print = () => (window.printed = true)');
  const tab = await openTab();
  await tab.signIn(shop.address);
  await tab.goTo('Stock');
  await tab.see('White rice');
  await tab.goTo('Home');
  const {page, control} = tab;

  /** With no pause. A key's name stands in braces, and a new line is Enter. */
  async function type(keys: string) {
    for (const [at, part] of keys
      .replaceAll('\t', '{Tab}')
      .split(/[{}]/)
      .entries())
      await (at % 2 ? page.keyboard.press(part) : page.keyboard.type(part));
  }
  const ready = () =>
    control('textbox', /^Add a/)
      .and(page.locator(':focus'))
      .waitFor();

  return {
    shop,
    tab,
    type,
    ready,
    total: editorOn(tab).total,
    async start(kind: string) {
      await type('{Control+k}');
      await page.getByRole('dialog').locator('input:focus').waitFor();
      await type(`${kind}\n`);
      await ready();
    },
    async paste(text: string) {
      await page.evaluate(rows => navigator.clipboard.writeText(rows), text);
      await type('{Control+v}');
    },
    async posted() {
      await control('heading', 'Print').waitFor();
      const [id] = /[\da-f-]{36}/.exec(page.url())!;
      return shop.reread({id});
    },
  };
}

const linesOf = ({lines}) =>
  lines.map(({name, qty, unit, amount}) => `${name} ${+qty} ${unit} ${amount}`);

test('a whole sale is typed ahead on a slow computer, from Home to the printed slip and the next sale', async () => {
  const {tab, type, ready, start, posted} = await atDesk(openTaxedShop);
  await start('sale');
  const devtools = await tab.page.context().newCDPSession(tab.page);
  await devtools.send('Emulation.setCPUThrottlingRate', {rate: 4});

  await type(
    [
      'tea\n3\t\t10\t10\n',
      // Scans arrive in a quantity cell, and the last one turns out to be two cases.
      `brown\n${COLA}\n${COLA}\n6\n${COLA}\n2\tcase\n`,
      // Two products are rice, and its quantity is another's code.
      'rice\n5\n',
      'rice{ArrowDown}{ArrowDown}\n4\n',
      '{Control+Delete}{Control+z}{ArrowUp}1.2345\n',
      `${UNKNOWN}\n\n@harb\n{F8}{F4}20\n{Control+Enter}`,
    ].join(''),
  );
  await tab.see('Quantity: Use fewer decimal places.');
  await tab.see('Correct “1.2345” first, or drop it with Esc.');
  await tab.see(`No product has the code ${UNKNOWN}.`);
  await tab.see('rice · 5');
  await tab.screenshot('web/grid-typed');
  await devtools.send('Emulation.setCPUThrottlingRate', {rate: 1});
  expect(await tab.accessProblems()).toEqual([]);

  await type('7{Control+Enter}');
  await tab.control('button', 'Go on without it').press('Enter');
  const sale = await posted();
  expect(linesOf(sale)).toEqual([
    'Tea 3 each 27.00',
    'Brown rice 1 each 3.00',
    'Cola 6 can 6.60',
    'Cola 2 case 40.00',
    'White rice 7 each 14.00',
  ]);
  expect(sale).toMatchObject({
    partnerName: 'Harbour Café',
    tax: '4.50',
    total: '90.60',
    waived: '0.60',
    paid: '20.00',
  });

  await tab.see(sale.number);
  await type('{Control+p}');
  await expect.poll(() => tab.page.evaluate('window.printed')).toBe(true);
  await type('{F2}');
  await ready();
  await type(`${COLA}\n2{Control+Enter}`);
  expect(await posted()).toMatchObject({total: '2.20', paid: '2.20'});
});

test('pasted rows become lines in one step, and those in doubt are kept with their cause', async () => {
  const {tab, type, start, paste, total, posted} = await atDesk();
  await start('sale');
  expect(await tab.page.getByRole('columnheader').allTextContents()).toEqual([
    'Product',
    'In stock',
    'Qty',
    'Unit',
    'Price',
    'Off',
    'Amount',
  ]);

  await paste('R2\t1\r\n'.repeat(5001));
  await tab.see(/^A document holds up to 5,000 lines/);
  await paste('R2\t1\r\n'.repeat(1000));
  await type('brown\n2\n');
  await expect.poll(total).toContain('$2,006.00');
  await tab.control('row', 'Brown rice').waitFor();
  expect(await tab.page.getByRole('row').count()).toBeLessThan(40);
  await type('{Control+z}'.repeat(3));
  await expect.poll(total).toContain('$0.00');

  await paste(
    [
      'Código\tCantidad\tUnidad\tPrecio',
      '104\t2\tcases\t19,50 €',
      'tea\t1,5\t\t4',
      'Wite rice\t6\t\t1,75',
      'R2\tsome\t\t',
    ].join('\r\n'),
  );
  await tab.see('2 rows were not added');
  await tab.see('Row 4 · Wite rice · 6 · 1.75');
  await tab.see('Quantity: Enter a number.');
  await tab.screenshot('web/grid-pasted');
  const inRow = (name, button) =>
    tab.control('group', name).getByRole('button', {name: button});
  await inRow('Wite rice', 'Correct').press('Enter');
  await type('{Control+a}white\n');
  await inRow('R2', 'Remove').press('Enter');
  await type('{Control+Enter}');
  expect(linesOf(await posted())).toEqual([
    'Cola 2 case 39.00',
    'Tea 1.5 each 6.00',
    'White rice 6 each 10.50',
  ]);
});

test('a count, a receipt and an expense are typed too', async () => {
  const {shop, type, start, posted} = await atDesk();
  await shop.sell(shop.line('1', '50.40'));

  await start('count');
  await type('cola\n5\ncola\n2\tcase\ncola\n1\ntea\n0{Control+Enter}');
  await posted();
  const {items} = await shop.owner.listStock({query: {}});
  expect(items.map(({qty}) => +qty)).toContain(54);

  await start('receipt');
  await type('@harb\n\n\n{F8}{Control+Enter}');
  expect(await posted()).toMatchObject({total: '50.00', waived: '0.40'});

  await start('cash expense');
  await type('rent\n300\n12.5\nrent{Control+Enter}');
  expect((await posted()).lines).toMatchObject([
    {name: 'Rent', amount: '300.00'},
    {name: 'Rent', amount: '12.50'},
  ]);
});

test('on a tablet, cells are tapped, and Post takes in the one being typed in', async () => {
  const {tab, type, posted} = await atDesk(openTaxedShop, {
    viewport: TABLET,
    hasTouch: true,
    isMobile: true,
  });
  const touch = name => tab.control('button', name).tap();
  await touch('Purchase');
  await tab.control('textbox', 'Add a product').tap();
  await type('Mint\n8\n');
  await touch('Create product');
  await touch('Save');
  await tab.control('button', 'Quantity: 8').waitFor();

  await tab.control('textbox', 'Add a product').tap();
  await type('co');
  // The matches for "c" show first, and Cola moves up when it becomes the only one.
  await tab.page.getByRole('option', {name: /^Cola/, selected: true}).tap();
  await tab.control('textbox', 'Quantity: 1').fill('3');
  await touch('Unit: can');
  await touch('case × 24');
  await touch(/^Tax rate/);
  await touch('Standard 20%');
  await touch(/^Price:/);
  await type('10');
  await tab.screenshot('web/grid-tablet');
  await touch('Post');
  const purchase = await posted();
  expect(linesOf(purchase).at(-1)).toBe('Cola 3 case 30.00');
  expect(purchase.tax).toBe('6.00');
});
