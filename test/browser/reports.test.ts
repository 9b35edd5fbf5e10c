import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {NORTHWIND_FOLDER, replayNorthwind} from '../../dev/demo/northwind';
import {openPhone, server} from '../support/browser';
import {withPrinter} from '../support/paper';
import {reportsOn} from '../support/reportScreen';
import {openShop} from '../support/shop';

async function afterTwoDays() {
  const shop = await openShop(server);
  const {addProduct, buy, sell, line} = shop;
  const today = dayIn('UTC', new Date());
  const yesterday = shiftDay(today, -1);
  const coffee = {productId: (await addProduct('Coffee', {code: 'C1'})).id};
  await buy([line('10', '5'), line('10', '14', coffee)], {date: yesterday});
  await sell(line('5', '8'), {date: yesterday});
  const sale = await sell([line('2', '10'), line('2', '15', coffee)], {
    paid: '35',
  });
  const phone = await openPhone(shop.bookkeeper);
  return {shop, sale, today, yesterday, phone, report: reportsOn(phone)};
}

test('the dashboard compares with the day before, follows new sales, and opens down to a document', async () => {
  const {shop, sale, phone, report} = await afterTwoDays();
  await phone.tap(/^Today’s sales \$50\.00 ▲ 25% vs yesterday/i);
  await phone.control('button', /^Sales \$50\.00 ▲ 25% was 40\.00/i).waitFor();
  expect(await phone.accessProblems()).toEqual([]);

  await shop.sell(shop.line('1', '6'));
  await phone.tap(/^Gross profit \$13\.00 23% margin was 15\.00/i);
  const coffee =
    'Coffee, C1, each, Qty 2, Amount 30.00, Cost 28.00, Profit 2.00';
  const tea = 'Tea, Tea, each, Qty 3, Amount 26.00, Cost 15.00, Profit 11.00';
  await expect.poll(report.rows).toEqual([coffee, tea]);
  expect(await phone.accessProblems()).toEqual([]);

  await phone.tap('Sort');
  await phone.control('radio', 'Profit').click();
  await expect.poll(report.rows).toEqual([tea, coffee]);

  await phone.tap(coffee);
  await expect
    .poll(report.totals)
    .toBe('TOTAL $30.00 Qty 2 Cost 28.00 Profit 2.00');
  await phone.tap(new RegExp(`^Coffee, ${sale.number}`));
  await phone.control('heading', 'Sale').waitFor();
});

test('a filtered report is exported as it is shown, and offline no other day’s figures stand in', async () => {
  const {today, phone, report} = await afterTwoDays();
  await report.open('Sales detail');
  await phone.tap('Product: All');
  await phone.tap(/^Tea Tea/);
  await expect.poll(report.totals).toContain('TOTAL $20.00');

  await phone.see(/^Product$/);
  await phone.seeNo(/^Date$/);

  await phone.tap('More actions');
  const [file] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export as CSV'),
  ]);
  expect(file.suggestedFilename()).toBe(`Sales detail ${today}.csv`);
  expect(await readFile(await file.path(), 'utf8')).toContain(
    'Total,,,,,,2,20.00,10.00,10.00',
  );

  await phone.flip('offline');
  await phone.tap('Yesterday');
  await phone.see('No connection');
  await phone.seeNo('$20.00');
});

test('a statement and the day-end slip are ready to print', async () => {
  const {sale, today, yesterday, phone, report} = await afterTwoDays();
  await report.open('Day-end slip');
  await expect
    .poll(report.slip)
    .toMatch(
      /Sales 50\.00 Collected 35\.00 Expenses 0\.00 .* In 35\.00 Closing 35\.00 .* All accounts 35\.00/,
    );
  await phone.tap('Back');

  await report.open('Receivables by age');
  await phone.tap(/^Harbour Café, Not due 55\.00/);
  await report.chooseDates(yesterday, today);
  await phone.tap('Print or share');
  await expect
    .poll(report.slip)
    .toContain(
      `Sale 40.00 Balance 40.00 ${today} ${sale.number} Sale 50.00 Settled 35.00 Balance 55.00`,
    );
});

test('the day-end slip is in English where the printer has no Chinese', async () => {
  const {bookkeeper} = await openShop(server);
  const phone = await openPhone(bookkeeper, {
    language: 'zh',
    storage: withPrinter({charset: 'cp850'}),
  });
  await phone.goTo('Reports');
  await phone.tap(new RegExp(`^${phone.words.reports.dayEnd.title}`));
  await phone.see('All accounts');
});

test('a keeper is offered only the stock reports, and scrolls on past a page', async () => {
  const {warehouse, addProduct, buy, line} = await openShop(server);
  const products = await Promise.all(
    Array.from({length: 55}, (_, index) => addProduct(`Item ${index + 1}`)),
  );
  await buy(
    products.map(({id}, index) =>
      line('1', String(index + 1), {productId: id}),
    ),
  );
  const phone = await openPhone(warehouse);
  const report = reportsOn(phone);

  await phone.goTo('Reports');
  await phone.see('Top ten purchases');
  await phone.seeNo(/Dashboard|Who owes what|Own sales/);
  await report.open('Capital occupancy');
  await phone.tap(/Qty 55, Value 1,540\.00$/);
  await phone.control('button', /^Item 55,/).hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 2000);
      return report.rows();
    })
    .toContain('Item 1, Item 1, each, Qty 1, Value 1.00');
});

test('Northwind’s sales, top three and stock show to the cent', async ({
  skip,
}) => {
  skip(!existsSync(NORTHWIND_FOLDER), 'The Northwind files are absent.');
  const owner = await replayNorthwind(
    {...server, readCode: server.mailbox.codeFor},
    NORTHWIND_FOLDER,
  );
  const phone = await openPhone(owner);
  const report = reportsOn(phone);

  await report.open('Top ten sales');
  await report.chooseDates('1996-01-01', '1998-12-31');
  await expect.poll(report.totals).toContain('$1,265,793.29');
  await expect
    .poll(async () => (await report.rows()).slice(0, 3))
    .toEqual([
      expect.stringMatching(/^Côte de Blaye, .* 141,396\.74$/),
      expect.stringMatching(/^Thüringer Rostbratwurst, .* 80,368\.69$/),
      expect.stringMatching(/^Raclette Courdavault, .* 71,155\.70$/),
    ]);
  await phone.tap('Back');

  await report.open('Capital occupancy');
  await expect.poll(report.totals).toBe('VALUE $44,430.51 Qty 3,119');
});
