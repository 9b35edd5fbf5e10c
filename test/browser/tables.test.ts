import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {DESK, TABLET} from '../support/browserPhone';
import {openShop} from '../support/shop';

const POLL = {timeout: 15_000};

/** The table's rows as text, from its headings to its totals. */
const rowsOf = async (desk, name) =>
  (await desk.control('table', name).getByRole('row').allInnerTexts()).map(
    text => text.replace(/[\s\p{Co}]+/gu, ' ').trim(),
  );

const expectRow = (desk, table, index, words) =>
  expect
    .poll(async () => (await rowsOf(desk, table)).at(index) ?? '', POLL)
    .toMatch(words);

const expectAddress = (desk, params) =>
  expect
    .poll(
      () =>
        Object.fromEntries(new URLSearchParams(desk.address().split('?')[1])),
      POLL,
    )
    .toEqual(params);

const focusedOn = ({app}) => app.evaluate('document.activeElement.innerText');

const sortBy = (desk, name) =>
  desk.control('columnheader', name).getByRole('button').click();

test('documents are sorted, added up and opened beside the table, and the address keeps all of it', async () => {
  const shop = await openShop(server);
  await shop.buy(shop.line('50', '1'));
  const largest = await shop.sell(shop.line('1', '123456789.01'));
  const voided = await shop.sell(shop.line('1', '9'));
  const smallest = await shop.sell(shop.line('1', '0.20'));
  const desk = await openPhone(shop.owner, {size: DESK, theme: 'light'});
  const {keyboard} = desk.page;
  const pane = desk.app.getByRole('complementary');

  await desk.goTo('Documents');
  await expectRow(
    desk,
    'Documents',
    -1,
    /^4 documents Sale 123,456,798.21 · Purchase 50.00$/,
  );
  await desk.fill(desk.words.documents.search, 'harbour');
  await sortBy(desk, 'Total');
  await expectRow(desk, 'Documents', -1, /^3 documents 0.00 123,456,798.21$/);
  await expectRow(desk, 'Documents', 1, largest.number);
  await expectRow(desk, 'Documents', 3, smallest.number);
  expect(
    await desk.control('columnheader', 'Total').getAttribute('aria-sort'),
  ).toBe('descending');

  await keyboard.press('ArrowDown');
  await keyboard.press('Enter');
  await pane.getByText(largest.number).waitFor();
  await keyboard.press('ArrowDown');
  await pane.getByText(voided.number).waitFor();
  await desk.tap('Void');
  await desk.fill('Reason', 'Entered twice');
  await desk.tap('Void document');
  await expectRow(
    desk,
    'Documents',
    -1,
    /^2 documents 1 voided is left out 123,456,789.21$/,
  );

  const view = {q: 'harbour', sort: 'total', order: 'desc'};
  await expectAddress(desk, {...view, open: voided.id});
  await desk.reload();
  await pane.getByText(voided.number).waitFor();
  await expectRow(desk, 'Documents', 1, largest.number);
  expect(await desk.accessProblems()).toEqual([]);
  await desk.goTo('Partners');
  await expectRow(desk, 'Partners', -1, /^2 partners 123,456,789.21 50.00$/);
  await desk.app.evaluate('history.back()');
  await pane.getByText(voided.number).waitFor();
  await keyboard.press('Escape');
  await expectAddress(desk, view);
  expect(await focusedOn(desk)).toContain(voided.number);

  await desk.goTo('Activity');
  await desk.control('cell', /^Voided by/).click();
  await expectAddress(desk, {
    open: expect.any(String),
    at: `documents/${voided.id}`,
  });
  await desk.reload();
  await pane.getByText(voided.number).waitFor();

  await desk.openAt('documents?from=2020-02-01&to=2020-02-29');
  await desk.tap('Export');
  await desk.see('For the accountant');
  await desk.see(/Feb 1.*29, 2020/);

  await desk.openAt('reports/sales-detail');
  await desk.tap('This year');
  await sortBy(desk, 'Profit');
  await sortBy(desk, 'Profit');
  await expectAddress(desk, {preset: 'thisYear', sort: 'profit', order: 'asc'});
  await desk.reload();
  await expectRow(
    desk,
    'Sales detail',
    0,
    'PRODUCT DATE DOCUMENT CUSTOMER UNIT PRICE QTY AMOUNT COST PROFIT',
  );
  await expectRow(
    desk,
    'Sales detail',
    1,
    `${smallest.number} Harbour Café 0.20 1 0.20 1.00 -0.80`,
  );
  await expectRow(
    desk,
    'Sales detail',
    -1,
    'Total 2 123,456,789.21 2.00 123,456,787.21',
  );
  await keyboard.press('Escape');
  await expect.poll(desk.address, POLL).toBe('reports');
});

test('a tablet pages through the catalogue and sorts all of it, and shows each role its own columns and actions', async () => {
  const shop = await openShop(server);
  await Promise.all(
    Array.from({length: 99}, (_, at) =>
      shop.addProduct(`Item ${at + 1}`, {retailPrice: String(at + 1)}),
    ),
  );
  const tablet = await openPhone(shop.owner, {size: TABLET});
  const {keyboard} = tablet.page;

  await tablet.goTo('Products');
  await expectRow(tablet, 'Products', -1, '100 products');
  await expect
    .poll(() => keyboard.press('ArrowDown').then(() => focusedOn(tablet)), {
      timeout: 60_000,
      interval: 1,
    })
    .toMatch(/^Tea/);
  expect((await rowsOf(tablet, 'Products')).length).toBeLessThan(100);

  await keyboard.press('Tab');
  await keyboard.press('Enter');
  await tablet.tap('Deactivate');
  await tablet.see('Deactivate Tea?');
  await tablet.tap('Deactivate');
  await expectRow(tablet, 'Products', -1, '99 products');
  await sortBy(tablet, 'Retail price');
  await expectRow(tablet, 'Products', 1, 'Item 99');
  await tablet.control('cell', 'Item 99').click();
  await expect.poll(tablet.address, POLL).toMatch(/^products\/[\da-f-]+$/);

  const counter = await openPhone(shop.sales, {size: DESK});
  await counter.goTo('Products');
  await expectRow(counter, 'Products', 0, /UNIT WHOLESALE PRICE RETAIL PRICE$/);
  await counter.goTo('Stock');
  await expectRow(counter, 'Stock', 0, /IN STOCK UNIT$/);
  await counter.goTo('Partners');
  await expectRow(counter, 'Partners', 0, /RECEIVABLE$/);
});
