import {shiftDay} from '@stockslip/core/dates/calendar';
import {beforeEach, expect, test} from 'vitest';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();
let shop;
beforeEach(async () => {
  shop = await openShop(server);
});

const buy = header => shop.buy(shop.line('5', '1'), header);

test('a search finds a document by its reference or its note', async () => {
  const invoice = await buy({reference: 'FAC/2291'});
  const noted = await buy({note: 'Left with José, 100% checked 易碎'});
  await buy({});
  const found = async (q, by = shop.owner) =>
    (await by.listDocuments({query: {q}})).items.map(({id}) => id);
  expect([await found('fac/22'), await found('2291')]).toEqual([
    [invoice.id],
    [invoice.id],
  ]);
  for (const q of ['jose left', '%', '易碎'])
    expect(await found(q)).toEqual([noted.id]);
  expect(await found('2291', shop.sales)).toEqual([]);
});

test('a supplier’s invoice entered twice is refused, if the post asks for that', async () => {
  const checked = {reference: 'INV-17', checkReference: true};
  const tries = await Promise.allSettled([buy(checked), buy(checked)]);
  const posted = tries.flatMap(one =>
    one.status === 'fulfilled' ? [one.value] : [],
  );
  expect(posted).toHaveLength(1);
  const [{id, number, date}] = posted;

  expect((await buy({...checked, id})).number).toBe(number);
  const [rent] = (await shop.owner.listCategories()).items.filter(
    ({kind}) => kind === 'expense',
  );
  const asExpense = shop.post(
    'general_expense',
    [{categoryId: rent.id, amount: '5'}],
    {...checked, reference: 'inv 17', partnerId: shop.supplier.id},
  );
  expect(await refusal(asExpense)).toMatchObject({
    code: 'repeated_reference',
    documentId: id,
    number,
    date,
  });

  const another = await shop.owner.createPartner({
    body: {name: 'Dale Farm', kind: 'supplier'},
  });
  await buy({...checked, partnerId: another.id});
  const confirmed = await buy({reference: 'INV-17'});
  for (const each of [{id}, confirmed]) await shop.void(each);
  expect((await buy({...checked, replacesId: id})).reference).toBe('INV-17');
});

test('a document keeps both parties and its due date as they were', async () => {
  const describeAs = async (word, creditDays) => {
    const details = whose => ({
      name: `${word} ${whose}`,
      address: `${word} Street, ${whose}`,
      taxNumber: `${word}-${whose}`,
    });
    await shop.owner.updateCompany({body: details('us')});
    await shop.owner.updatePartner({
      params: {id: shop.customer.id},
      body: {...details('them'), creditDays},
    });
  };
  await describeAs('Old', 14);
  const purchase = await buy({});
  const sale = await shop.sell(shop.line('2', '3'));
  await describeAs('New', 30);
  expect(await shop.reread(sale)).toMatchObject({
    companyName: 'Old us',
    companyAddress: 'Old Street, us',
    companyTaxNumber: 'Old-us',
    partnerName: 'Old them',
    partnerAddress: 'Old Street, them',
    partnerTaxNumber: 'Old-them',
    dueDate: shiftDay(sale.date, 14),
  });
  const back = await shop.takeBack(shop.line('1', '3'));
  expect([purchase.dueDate, back.dueDate]).toEqual([null, null]);
});
