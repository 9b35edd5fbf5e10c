import {sum} from '@stockslip/core/numbers/decimal';
import type {ApiClient} from '../../dev/apiClient';

/** All that a small company holds, as its owner reads it. */
export async function readWholeBooks(owner: ApiClient) {
  const lists = [
    'listStaff',
    'listProducts',
    'listPartners',
    'listWarehouses',
    'listAccounts',
    'listCategories',
    'listTaxRates',
    'listProductGroups',
    'listPriceLists',
    'listOrders',
    'listBatches',
    'listJournalAccounts',
    'listMemberCards',
    'listStock',
    'listClosings',
  ] as const;
  const books: Record<string, unknown> = {
    me: await owner.me(),
    saleConfig: await owner.getEntryConfig({params: {type: 'sale'}}),
  };
  for (const list of lists) books[list] = (await owner[list]()).items;
  for (const {id, code, photoUrl} of (await owner.listProducts()).items) {
    const params = {id};
    books[`prices ${code}`] = (await owner.listProductPrices({params})).items;
    if (photoUrl)
      books[`photo ${code}`] = [...(await owner.getProductPhoto({params}))];
  }
  if ((await owner.me()).company?.logoUrl)
    books.logo = [...(await owner.getLogo())];
  for (const {id, number} of (await owner.listDocuments()).items)
    books[number] = await owner.getDocument({params: {id}});
  const query = {from: '2000-01-01', to: '2099-12-31'};
  for (const name of [
    'dashboard',
    'receivables-ledger',
    'daily-payables',
    'daily-funds',
    'profit-and-loss',
  ])
    books[name] = (await owner.getReport({params: {name}, query})).totals;
  // Releases before 1.5.0 recorded the tax report without its lines that have no rate.
  const {rows, totals} = await owner.getReport({params: {name: 'tax'}, query});
  const rated = rows.filter(row => row.taxRateId);
  books.tax = Object.fromEntries(
    Object.keys(totals).map(figure => [
      figure,
      sum<object>(rated, row => row[figure]).toFixed(2),
    ]),
  );
  return books;
}
