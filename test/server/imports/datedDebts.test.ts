import {expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, commit, preview, workbook} from '../../support/importing';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();

async function newOwner() {
  server.clock.set('2027-03-15T12:00:00Z');
  return (await newCompany(server)).owner;
}
const datesOf = async owner =>
  (await owner.listPartners()).items.map(({openingDate}) => openingDate);

test.each([
  ['Owed since', true],
  ['Balance date', true],
  ['Opening Balance Date', true],
  ['Invoice date', true],
  ['Fecha de la deuda', true],
  ['期初日期', true],
  ['Due date', false],
  ['Customer since', false],
  ['Date', false],
  ['Last invoice date', false],
])('whether “%s” dates a debt: %s', async (heading, dates) => {
  const {columns} = await preview(await newOwner(), 'partners', [
    `Name,Balance,${heading}`,
    'Ann,5,2026-12-25',
  ]);
  expect(columns.map(({field}) => field)).toEqual([
    'name',
    'balance',
    dates ? 'openingDate' : null,
  ]);
});

test('a date is never guessed, and a debt ages from it', async () => {
  const owner = await newOwner();
  const file = [
    'Name,Credit days,Balance,Owed since',
    'Ann,30,100,01/02/2027',
    'Bo,30,7,',
    'Cy,30,1,soon',
    'Di,30,1,2027-03-16',
  ];
  expect(causes((await preview(owner, 'partners', file)).problems)).toEqual([
    '2 unclear_date',
    '4 not_a_date',
    '5 future_date',
  ]);
  await commit(owner, 'partners', file.slice(0, 3), {dateOrder: 'dayFirst'});
  expect(await datesOf(owner)).toEqual(['2027-02-01', null]);
  expect((await owner.listWarnings()).items).toMatchObject([
    {name: 'Ann', figure: '100.00'},
  ]);
});

test('invoices that are summed age from the oldest, and the date survives an export in any language', async () => {
  const owner = await newOwner();
  const rows = [
    ['Customer', 'Balance', 'Invoice date'],
    ['Ann', 10, new Date('2027-01-20')],
    ['Ann', 5, new Date('2026-11-02')],
  ];
  await commit(owner, 'partners', await workbook({Debts: rows}), {
    repeats: 'sum',
  });
  expect(await datesOf(owner)).toEqual(['2026-11-02']);

  for (const [language, format] of [
    ['en', 'csv'],
    ['es', 'xlsx'],
    ['zh', 'csv'],
  ]) {
    const file = await owner.exportAll({
      params: {name: 'partners'},
      query: {language, format},
    });
    const other = await newOwner();
    await commit(other, 'partners', file);
    expect(await datesOf(other), language).toEqual(['2026-11-02']);
  }
});
