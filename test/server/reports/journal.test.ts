import Papa from 'papaparse';
import readSheets from 'read-excel-file/node';
import {beforeAll, expect, test} from 'vitest';
import {checkJournal, readJournal} from '../../support/journal';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';
import {MARCH, taxedBooks} from '../../support/taxedBooks';

const server = serverForFile();
let books;
beforeAll(async () => void (books = await taxedBooks(server)));

/** Each entry on a line, with its credits below zero. */
async function entriesOf(client, dates?) {
  const entries = {};
  for (const line of await readJournal(client, dates))
    (entries[`${line.Date.slice(5)} ${line.Number.replace(/\d+/, '')}`] ??=
      []).push(`${line.Account} ${line.Debit || `-${line.Credit}`}`);
  return Object.entries(entries).map(
    ([entry, lines]) => `${entry}: ${lines.join(', ')}`,
  );
}

test('each document that stands is one entry, after the opening figures', async () => {
  expect(await entriesOf(books.bookkeeper)).toEqual([
    '02-10 Opening: Cash 100.00, Accounts receivable 15.00, Stock 4.00, Opening balances -119.00',
    '02-10 SO: Cash 12.00, Cost of sales 4.00, Sales -10.00, Stock -4.00, VAT on sales -2.00',
    '03-01 PO: Stock 60.00, VAT on purchases 12.00, Accounts payable -50.00, Cash -20.00, Rounded off -2.00',
    '03-02 SO: Cash 30.00, Cost of sales 24.00, Accounts receivable 24.00, Sales -45.00, Stock -24.00, VAT on sales -9.00',
    '03-03 SR: Sales 10.00, Stock 6.00, VAT on sales 2.00, Accounts receivable -12.00, Cost of sales -6.00',
    '03-04 SC: Stock losses 6.00, Stock -6.00',
    '03-06 CE: Power 8.00, VAT on purchases 0.40, Cash -8.40',
    '03-07 RV: Cash 15.50, Rounded off 0.50, Accounts receivable -10.00, Crates -5.00, VAT on sales -1.00',
  ]);
  expect((await readJournal(books.owner))[1]).toEqual({
    Date: '2025-02-10',
    Number: 'Opening',
    Account: 'Accounts receivable',
    Partner: 'Harbour Café',
    Debit: '15.00',
    Credit: '',
  });
  for (const to of ['2025-02-28', '2025-03-03', undefined])
    await checkJournal(books.owner, to);
});

test('month after month gives the whole journal, with the opening figures once', async () => {
  const months = [
    {to: '2025-01-31'},
    {from: '2025-02-01', to: '2025-02-28'},
    {from: '2025-03-01'},
  ];
  const parts = await Promise.all(
    months.map(dates => readJournal(books.owner, dates)),
  );
  expect(parts.flat()).toEqual(await readJournal(books.owner));
  expect(
    await refusal(readJournal(books.owner, {from: MARCH.to, to: MARCH.from})),
  ).toMatchObject({status: 400, fields: {to: 'reversed_range'}});
});

test('a sale has the cost that it was last valued at, and a last entry gathers the parts of cents', async () => {
  const {owner, buy, sell, line} = await openShop(server);
  await buy(line('2', '5'), {date: '2025-03-02'});
  await sell(line('1', '9'), {date: '2025-03-03'});
  await sell(line('1', '9'), {date: '2025-03-04'});
  await buy(line('1', '0'), {date: '2025-03-01'});

  expect((await entriesOf(owner)).slice(-2)).toEqual([
    '03-04 SO: Accounts receivable 9.00, Cost of sales 3.33, Sales -9.00, Stock -3.33',
    '03-04 Rounding: Cost of sales 0.01, Stock -0.01',
  ]);
  await checkJournal(owner);
  // Stock falls from 6.67 to 3.33 that day, at a cost of 3.33.
  expect((await entriesOf(owner, {from: '2025-03-04'})).at(-1)).toBe(
    '03-04 Rounding: Rounding differences 0.01, Stock -0.01',
  );
});

test('the owner names accounts, in every language and as text, and Activity says so', async () => {
  const {owner, till, company, buy, line} = await openShop(server);
  const name = (key, name) =>
    owner.nameJournalAccount({params: {key}, body: {name}});
  await buy(line('1', '5'), {date: '2025-03-01', paid: '2'});
  await name('stock', '=1200');
  await name(till.id, '0570');
  await name('payables', 'Creditors');
  await name('payables', ' ');

  const [{data}] = await readSheets(
    Buffer.from(await owner.exportJournal({query: {language: 'es'}})),
  );
  expect(data.map(row => row.slice(2))).toEqual([
    ['Cuenta', 'Contacto', 'Debe', 'Haber'],
    ['=1200', 'Hill Estate', 5, null],
    ['Proveedores', 'Hill Estate', null, 3],
    ['0570', 'Hill Estate', null, 2],
  ]);
  expect((await readJournal(owner))[0].Account).toBe("'=1200");
  expect((await owner.listActivity()).items[0]).toMatchObject({
    subject: 'journal_account',
    name: 'payables',
    fields: [{field: 'name', before: 'Creditors', after: null}],
  });

  expect(JSON.stringify(await owner.listJournalAccounts())).not.toMatch(/tax/i);
  expect(await refusal(name('salesTax', 'VAT'))).toMatchObject({status: 404});
  expect(await refusal(name(company.id, 'Ours'))).toMatchObject({status: 404});
  expect(await refusal(name('stock', 'x'.repeat(201)))).toMatchObject({
    fields: {name: 'too_long'},
  });
});

test('the documents export keeps to its dates, and has tax only where there are rates', async () => {
  const exported = async (client, dates) =>
    Papa.parse(
      Buffer.from(
        await client.exportDocuments({query: {format: 'csv', ...dates}}),
      ).toString(),
      {header: true, skipEmptyLines: true},
    );

  const {data} = await exported(books.bookkeeper, {
    from: '2025-03-02',
    to: '2025-03-02',
  });
  expect(data).toMatchObject([
    {
      Amount: '48.00',
      Net: '40.00',
      Rate: 'Standard',
      'VAT %': '20',
      VAT: '8.00',
      Total: '54.00',
    },
    {Amount: '6.00', Net: '5.00', VAT: '1.00', Total: ''},
  ]);

  const {owner, buy, line} = await openShop(server);
  await buy(line('1', '5'), {reference: 'INV-7'});
  const plain = await exported(owner, {});
  expect(plain.data).toMatchObject([{Reference: 'INV-7'}]);
  expect(plain.meta.fields.join()).not.toMatch(/tax|net|rate/i);
});
