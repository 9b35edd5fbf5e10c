import {shiftDay} from '@stockslip/core/dates/calendar';
import {expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {billsShop, TODAY} from '../../support/billsShop';
import {readPdf} from '../../support/pdf';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();
const ago = days => shiftDay(TODAY, -days);
const textOf = async pdf => (await readPdf(pdf)).text;

test('M2 and M3: a receipt settles the bill that it names, until that is voided', async () => {
  const shop = await billsShop(server, 14);
  const old = await shop.bill('290.64', 40);
  const recent = await shop.bill('23.88', 10);
  expect(recent).toMatchObject({dueDate: shiftDay(TODAY, 4), open: '23.88'});

  const unnamed = await shop.receive('23.88');
  expect(await shop.overdue()).toBe('266.76');
  await shop.void(unnamed);

  const receipt = await shop.receive('23.88', [[recent, '23.88']]);
  expect(receipt.settles).toEqual([
    {
      documentId: recent.id,
      number: recent.number,
      reference: null,
      amount: '23.88',
    },
  ]);
  expect(await shop.overdue()).toBe('290.64');
  expect(await shop.openOf(old, recent)).toEqual(['290.64', '0.00']);
  const {items} = await shop.owner.listDocuments({query: {open: 'true'}});
  expect(items.map(({id}) => id)).toEqual([old.id]);

  await shop.void(recent);
  expect(await shop.overdue()).toBe('266.76');
  expect(await shop.settlers(old)).toEqual([`${receipt.number} 23.88`]);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('a bill is named only for what was not paid, waived, returned or named', async () => {
  const shop = await billsShop(server, 14);
  const bill = await shop.sell(shop.line('10', '10'), {
    paid: '20',
    waived: '0.50',
  });
  await shop.takeBack(shop.line('1', '10'), {sourceId: bill.id});
  await shop.receive('30', [[bill, '30']]);
  // The return took its share of what was waived: 100 − 20 − 0.50 − 9.95 − 30.
  expect(await refusal(shop.receive('40', [[bill, '39.56']]))).toMatchObject({
    status: 409,
    code: 'over_settled',
    bills: [{documentId: bill.id, number: bill.number, left: '39.55'}],
  });
  const both = await Promise.allSettled(
    [1, 2].map(() => shop.receive('39', [[bill, '39.55']], {waived: '0.55'})),
  );
  expect(both.map(({status}) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(await shop.openOf(bill)).toEqual(['0.00']);
});

test('names that make no sense are refused, each beside its field', async () => {
  const shop = await billsShop(server, 14);
  const bill = await shop.bill('50');
  const receipt = await shop.receive('1');
  const purchase = await shop.buy(shop.line('1', '5'));
  const fieldsOf = async call => (await refusal(call)).fields;
  const settles = [{documentId: bill.id, amount: '1'}];

  expect(await fieldsOf(shop.receive('5', [[bill, '6']]))).toEqual({
    settles: 'exceeds_total',
  });
  expect(
    await fieldsOf(
      shop.receive('9', [
        [bill, '1'],
        [bill, '1'],
        [purchase, '1'],
        [receipt, '1'],
      ]),
    ),
  ).toEqual({
    'settles.1.documentId': 'repeated',
    'settles.2.documentId': 'wrong_kind',
    'settles.3.documentId': 'wrong_kind',
  });
  expect(await fieldsOf(shop.sell(shop.line('1', '1'), {settles}))).toEqual({
    settles: 'not_allowed',
  });
  const stranger = await (await billsShop(server, 14)).bill('5');
  expect(await refusal(shop.receive('5', [[stranger, '5']]))).toMatchObject({
    status: 404,
  });
});

test('a return unnames only the excess, and voiding it names that again', async () => {
  const shop = await billsShop(server, 14);
  const old = await shop.bill('50', 40);
  const bill = await shop.sell(shop.line('10', '10'));
  const receipt = await shop.receive('80', [[bill, '80']]);
  const back = await shop.takeBack(shop.line('3', '10'), {sourceId: bill.id});
  expect(await shop.openOf(old, bill)).toEqual(['40.00', '0.00']);
  expect(await shop.settlers(bill)).toEqual([
    `${receipt.number} 70.00 named`,
    `${back.number} 30.00 named`,
  ]);
  expect(await shop.settlers(old)).toEqual([`${receipt.number} 10.00`]);
  await shop.void(back);
  expect(await shop.openOf(old, bill)).toEqual(['50.00', '20.00']);
});

test('a corrected bill keeps its payment, and a corrected receipt its bill', async () => {
  const shop = await billsShop(server, 14);
  const old = await shop.bill('50', 40);
  const wrong = await shop.bill('100', 3);
  const receipt = await shop.receive('100', [[wrong, '100']]);
  await shop.void(wrong);
  const right = await shop.sell(shop.line('1', '110'), {replacesId: wrong.id});
  expect(right.open).toBe('10.00');
  expect(await shop.openOf(old)).toEqual(['50.00']);

  await shop.void(receipt);
  expect(await shop.openOf(old, right)).toEqual(['50.00', '110.00']);
  const again = await shop.receive('90', [[wrong, '90']], {
    replacesId: receipt.id,
  });
  expect(again.settles).toMatchObject([
    {number: right.number, amount: '90.00'},
  ]);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('a bill’s money goes to the correction that stands, whichever voided version that was copied from', async () => {
  const shop = await billsShop(server, 14);
  const old = await shop.bill('50', 30);
  const first = await shop.bill('100', 3);
  await shop.receive('100', [[first, '100']]);
  const correct = async (voided, copied, header?) => {
    await shop.void(voided);
    return shop.sell(shop.line('1', '110'), {replacesId: copied.id, ...header});
  };

  const second = await correct(first, first);
  const third = await correct(second, first);
  expect(await shop.openOf(old, third)).toEqual(['50.00', '10.00']);

  const paidInError = await correct(third, third, {paid: '110'});
  const last = await correct(paidInError, paidInError);
  expect(await shop.openOf(old, last)).toEqual(['50.00', '10.00']);
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
});

test('a receipt that waited is taken whole, whatever became of its bills', async () => {
  const shop = await billsShop(server, 14);
  const [paid, voided, part] = [
    await shop.bill('10'),
    await shop.bill('20'),
    await shop.bill('30.60'),
  ];
  await shop.receive('35', [
    [paid, '10'],
    [part, '25'],
  ]);
  await shop.void(voided);
  const body = shop.receiptRequest(
    '60',
    [
      [paid, '10'],
      [voided, '20'],
      [part, '30.60'],
    ],
    {
      waived: '0.60',
      waitedSeconds: 3600,
    },
  );
  const receipt = await shop.sales.postDocument({body});
  expect(receipt).toMatchObject({
    total: '60.00',
    waived: '0.00',
    balanceAfter: '-54.40',
    settles: [{documentId: part.id, amount: '5.60'}],
  });
  expect((await shop.sales.postDocument({body})).number).toBe(receipt.number);
  const {items} = await shop.owner.listActivity();
  expect(items.filter(({marks}) => marks.includes('bill_gone'))).toHaveLength(
    1,
  );
});

test('a bill keeps its due date, and one that had none takes the present terms', async () => {
  const shop = await billsShop(server, null);
  const undated = await shop.bill('5', 20);
  expect(await shop.overdue()).toBeUndefined();
  await shop.setTerms({creditDays: 30});
  const dated = await shop.bill('70', 20);
  await shop.setTerms({creditDays: 14});
  expect(await shop.overdue()).toBe('5.00');
  expect(await shop.reread(undated)).toMatchObject({
    dueDate: null,
    payBy: ago(6),
  });
  expect(await shop.reread(dated)).toMatchObject({
    dueDate: ago(-10),
    payBy: ago(-10),
  });
});

test('an opening debt ages from its date, and is the first to be settled', async () => {
  const shop = await billsShop(server, 30);
  const bill = await shop.bill('40', 5);
  await shop.setTerms({openingReceivable: '500'});
  expect(await shop.overdue()).toBeUndefined();
  await shop.setTerms({openingDate: ago(100)});
  await shop.receive('120');
  expect(await shop.overdue()).toBe('380.00');
  expect((await shop.report('receivable-ages')).totals).toMatchObject({
    notDue: '40.00',
    days61To90: '380.00',
  });
  expect(
    await shop.owner.listOpenBills({params: {id: shop.customer.id}}),
  ).toMatchObject({
    items: [
      {
        documentId: null,
        date: ago(100),
        payBy: ago(70),
        total: '500.00',
        open: '380.00',
      },
      {documentId: bill.id, open: '40.00'},
    ],
    totals: {count: 2, open: '420.00', overdue: '380.00'},
  });
  expect((await refusal(shop.setTerms({openingDate: ago(-1)}))).fields).toEqual(
    {openingDate: 'future_date'},
  );
});

test('documents are filtered and added up by how they stand, for those who may see it', async () => {
  const shop = await billsShop(server, 14);
  const late = await shop.bill('100', 15);
  const due = await shop.bill('20', 14);
  const part = await shop.bill('30', 1, {paid: '10'});
  const paid = await shop.bill('7', 0, {paid: '7'});
  const purchase = await shop.buy(shop.line('1', '9'));
  const found = async (query, by = shop.sales) =>
    (await by.listDocuments({query})).items.map(({id}) => id);

  expect(await found({standing: 'late'})).toEqual([late.id]);
  expect(await found({standing: 'due'})).toEqual([part.id, due.id]);
  expect(await found({standing: 'part_paid'})).toEqual([part.id]);
  expect(await found({standing: 'paid'})).toEqual([paid.id]);
  expect(await found({open: 'false'})).toEqual([paid.id]);
  expect(await found({open: 'true'}, shop.warehouse)).toEqual([]);
  expect(
    await shop.warehouse.getDocument({params: {id: purchase.id}}),
  ).not.toHaveProperty('open');
  const {totals} = await shop.owner.listDocuments({
    query: {open: 'true', totals: 'true', q: 'h'},
  });
  expect(totals).toMatchObject([
    {type: 'sale', count: 3, total: '150.00', open: '140.00'},
    {type: 'purchase', count: 1, open: '9.00'},
  ]);

  const billsOf = query =>
    shop.sales.listOpenBills({params: {id: shop.customer.id}, query});
  const first = await billsOf({limit: 2});
  expect((await billsOf({cursor: first.next})).items).toMatchObject([
    {documentId: part.id},
  ]);
  expect((await billsOf({amount: '20'})).items).toHaveLength(2);
  expect((await billsOf({q: late.number.toLowerCase()})).items).toMatchObject([
    {documentId: late.id},
  ]);
  const partnerIds = `${shop.customer.id},${shop.supplier.id}`;
  expect(
    (await shop.sales.listBillsToKeep({query: {partnerIds}})).items,
  ).toMatchObject([{side: 'receivable', totals: {count: 3}}]);
});

test('a statement’s PDF begins with old unpaid bills and names a refund, and a receipt’s says what it settled', async () => {
  const shop = await billsShop(server, 14);
  const {owner, customer, till} = shop;
  await shop.receive('5', [], {date: ago(45)});
  const refund = await shop.post('payment', [{amount: '2'}], {
    refund: true,
    partnerId: customer.id,
    accountId: till.id,
  });
  await shop.void(await shop.receive('1'));
  const old = await shop.bill('290.64', 40);
  const recent = await shop.bill('23.88', 10);
  const receipt = await shop.receive('30', [[recent, '23.88']]);

  const statement = await textOf(
    await owner.getStatementPdf({
      params: {name: 'customer-statement'},
      query: {partnerId: customer.id},
    }),
  );
  expect(statement).toContain(`${old.number} Feb 17, 2027 26 290.64 279.52`);
  expect(statement).toContain(`Refund ${refund.number}`);
  expect(
    await textOf(
      await owner.getDocumentPdf({params: {id: receipt.id}, query: {}}),
    ),
  ).toContain(`${recent.number} 23.88 On account 6.12`);
});
