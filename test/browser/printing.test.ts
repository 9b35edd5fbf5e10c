import {beforeAll, expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {openDocument} from '../support/documentScreens';
import {editorOn} from '../support/editor';
import {printedSlips, withPrinter} from '../support/paper';
import {openShop} from '../support/shop';

let shop, sale;

beforeAll(async () => {
  shop = await openShop(server);
  const {id: productId} = await shop.addProduct('茉莉花茶');
  await shop.buy(shop.line('10', '5.00', {productId}));
  sale = await shop.sell(shop.line('4', '8.00', {productId}));
});

async function openPreview(options, document = sale) {
  const phone = await openPhone(shop.owner, options);
  await openDocument(phone, document);
  await phone.tap('Print');
  await phone.control('region', 'Slip preview').waitFor();
  return phone;
}

const sentFromPhone = phone => phone.panel('Sent from the phone').textContent();

test('a product’s spec follows it from the editor to the paper', async () => {
  const own = await openShop(server);
  const {id: productId} = await own.addProduct('Pencil', {
    spec: '2B',
    retailPrice: '0.80',
  });
  await own.buy(own.line('10', '0.30', {productId}));
  const phone = await openPhone(own.owner, {storage: withPrinter()});
  const editor = editorOn(phone);

  await editor.start('sale');
  await editor.addProduct('Pencil');
  expect(await editor.line('Pencil').innerText()).toContain('2B');
  await editor.post();
  await phone.tap('Print');

  const [slip] = await printedSlips(phone, 1);
  expect(slip).toContain('Pencil (2B)\n 1 each x 0.80');
});

test('each obstacle has its way out, and none touches the document', async () => {
  const phone = await openPreview();

  await phone.flip('permissionDenied');
  await phone.tap('Print');
  await phone.see('Allow Bluetooth to print');
  await phone.tap('Open settings');
  await expect
    .poll(() => sentFromPhone(phone))
    .toContain('Opened the phone’s settings');
  await phone.flip('permissionDenied', false);

  await phone.flip('noPrinter');
  await phone.tap('Print');
  await phone.see('No printer found');
  await phone.tap('Close');
  await phone.tap('Back');
  await phone.tap('Print');
  await phone.see('No printer found');
  await phone.flip('noPrinter', false);
  await phone.tap('Search again');

  await phone.flip('sendFailure');
  await phone.tap(/^Pocket printer/);
  await phone.see('The slip did not get through to Pocket printer.');
  expect(
    await phone.panel('Printer').getByLabel('Failed sends').textContent(),
  ).toBe('Failed sends: 2');
  expect(await sentFromPhone(phone)).toContain(
    'print_failed{"reason":"send_failed"}',
  );

  await phone.flip('sendFailure', false);
  await phone.flip('noPrinter');
  await phone.tap('Retry');
  await phone.see('Pocket printer does not answer.');
  await phone.flip('noPrinter', false);
  await phone.flip('paperOut');
  await phone.tap('Retry');
  await phone.see('Pocket printer is out of paper.');
  await phone.flip('paperOut', false);
  await phone.tap('Retry');
  await phone.see('Sent to Pocket printer');

  expect(await printedSlips(phone)).toEqual([
    expect.stringContaining(sale.number),
  ]);
  expect(await shop.reread(sale)).toEqual(sale);
});

test('a test print leads to the right character set; a reprint says so on paper; shared text loses nothing', async () => {
  const phone = await openPreview({storage: withPrinter()});
  await phone.see('This character set prints some characters as “?”.');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Share');
  await expect
    .poll(() => sentFromPhone(phone))
    .toMatch(/茉莉花茶\n 4 each x 8\.00 +32\.00/);

  await phone.tap('Change');
  await phone.tap('80 mm');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Test print');
  expect((await printedSlips(phone))[0]).toContain('5. GBK\n中文打印');
  await phone.control('radio', '5. GBK').click();
  await phone.tap('Back');

  await phone.tap('Print');
  await phone.see('** REPRINT **');
  await phone.tap('Print');
  const [, original, reprint] = await printedSlips(phone, 3);
  expect(original).toContain(`${'-'.repeat(48)}\n茉莉花茶`);
  expect(original).not.toContain('REPRINT');
  expect(reprint.replace(/ +\*\* REPRINT \*\*\n/, '')).toBe(original);

  await phone.tap('Share');
  await expect.poll(() => sentFromPhone(phone)).toContain('-'.repeat(48));
  expect(await sentFromPhone(phone)).not.toContain('REPRINT');
});

test('a header and footer print only for their own company, also those stored for the whole phone', async () => {
  const {owner} = await openShop(server);
  const phone = await openPhone(owner, {
    storage: withPrinter({header: '12 Quay St', footer: 'Bank 12-3456'}),
  });
  async function printDraft(nth) {
    await editorOn(phone).start('fund_transfer');
    await editorOn(phone).addAmount('5');
    await phone.tap('Print');
    await phone.control('region', 'Slip preview').waitFor();
    await phone.tap('Print');
    const slips = await printedSlips(phone, nth);
    await phone.tap('Back');
    await phone.tap('Back');
    return slips.at(-1);
  }

  await phone.goTo('Settings');
  await phone.tap(/^Create another company/);
  await phone.fill('Company name', 'East Depot');
  await phone.fill('Your name', 'Olivia');
  await phone.tap('Create company');
  expect(await printDraft(1)).not.toMatch(/Quay|Bank/);

  await phone.goTo('Settings');
  await phone.tap(/^Printer/);
  await phone.fill('Header', '3 Hill Rd');
  await phone.tap('Back');
  await phone.restart();
  expect(await printDraft(1)).toMatch(/East Depot\s+3 Hill Rd/);

  await phone.goTo('Settings');
  await phone.tap(/^Switch company/);
  await phone.control('radio', 'Harbour Wholesale').click();
  const slip = await printDraft(2);
  expect(slip).toMatch(/Harbour Wholesale\s+12 Quay St.*Bank 12-3456/s);
  expect(slip).not.toContain('Hill Rd');
});

test('of 1,000 lines the preview draws only those in view, and the printer gets them all', async () => {
  const purchase = await shop.buy(
    Array.from({length: 1000}, () => shop.line('1', '5.00')),
  );
  const phone = await openPreview({storage: withPrinter()}, purchase);
  const drawn = phone
    .control('region', 'Slip preview')
    .getByText('1 each x 5.00');
  await drawn.first().waitFor();
  expect(await drawn.count()).toBeLessThan(100);

  await phone.tap('Print');
  const [slip] = await printedSlips(phone);
  expect(slip.match(/1 each x 5\.00/g)).toHaveLength(1000);
});
