import {readFile} from 'node:fs/promises';
import {expect, test} from 'vitest';
import {openPhone, server} from '../support/browser';
import {addStaff} from '../support/company';
import {reportsOn} from '../support/reportScreen';
import {openShop} from '../support/shop';
import {MARCH, taxedBooks} from '../support/taxedBooks';

async function download(phone, button) {
  const started = phone.page.waitForEvent('download');
  await phone.tap(button);
  const file = await started;
  return {
    name: file.suggestedFilename(),
    text: await readFile(await file.path(), 'utf8'),
  };
}

test('an accountant reads the profit beside the month before, follows tax down to a sale, and takes the journal', async () => {
  const {owner, sale} = await taxedBooks(server);
  const phone = await openPhone(await addStaff(owner, 'Ada', ['accountant']));
  const report = reportsOn(phone);

  await report.open('Profit and loss');
  await report.chooseDates(MARCH.from, MARCH.to);
  await phone.control('group', 'Net profit 9.50, was 6.00').waitFor();
  await phone.seeNo('Cash short');
  expect(await phone.accessProblems()).toEqual([]);
  await phone.tap('Power -8.00, was 0.00');
  await expect.poll(report.totals).toMatch(/\$8\.00/);
  await phone.tap('Back');
  await phone.tap('Back');

  await phone.tap(/^VAT by rate/);
  await report.chooseDates(MARCH.from, MARCH.to);
  await expect
    .poll(report.totals)
    .toMatch(/^Due \$4\.40 credit Net sales 40\.00 Charged 8\.00/i);
  await phone.tap(/^Standard 20%/);
  await phone.tap(new RegExp(`^${sale.number}.*Charged 9.00`));
  await phone.see('Carriage');
  for (let screens = 3; screens > 0; screens--) await phone.tap('Back');

  await phone.goTo('Settings');
  await phone.tap(/^Export/);
  await phone.tap('CSV');
  await phone.tap('This month');
  await report.chooseDates('2025-03-02', '2025-03-03');
  const journal = await download(phone, /^Journal Debits/);
  expect(journal.name).toBe('Journal 2025-03-02 2025-03-03.csv');
  expect(journal.text).toContain(
    `${sale.number},VAT on sales,Harbour Café,,9.00`,
  );
  const documents = await download(phone, /^Documents Every/);
  expect(documents.text.match(/^[A-Z]{2}(?=\d)/gm)).toEqual(['SO', 'SO', 'SR']);
});

test('a shop with no rates sees nothing of tax, and its owner names an account for the bookkeeper’s journal', async () => {
  const {owner, bookkeeper, buy, line} = await openShop(server);
  await buy(line('2', '5'));
  const phone = await openPhone(owner);
  await phone.goTo('Reports');
  await phone.see('Profit and loss');
  await phone.seeNo(/\btax/i);

  await phone.goTo('Settings');
  await phone.tap(/^Export/);
  await phone.tap(/^Journal accounts/);
  await phone.tap('Stock');
  await phone.seeNo(/^Tax on/);
  await phone.fill('Name in the journal', '1200 Inventory');
  await phone.tap('Save');
  await phone.control('button', '1200 Inventory Stock').waitFor();
  expect(await phone.accessProblems()).toEqual([]);

  const desk = await openPhone(bookkeeper);
  await desk.goTo('Settings');
  await desk.tap(/^Export/);
  await desk.tap('CSV');
  await desk.seeNo('With points and balances');
  expect((await download(desk, /^Journal Debits/)).text).toContain(
    '1200 Inventory,Hill Estate,10.00,',
  );
});
