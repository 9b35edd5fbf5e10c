import {randomUUID} from 'node:crypto';
import {postedDocument} from '@stockslip/core/documents/document';
import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {expect, test} from 'vitest';
import {allPages} from '../../dev/demo/client';
import {newCompany} from '../support/company';
import {refusal} from '../support/refusal';
import {openShop} from '../support/shop';
import {sampleDocuments, tradingCompany} from '../support/tradingCompany';
import {onBothServers} from './servers';

onBothServers((server, testOnPostgres) => {
  testOnPostgres(
    'each of the editor’s types is numbered and found, and voiding them all undoes everything',
    async () => {
      const {owner, ids} = await tradingCompany(server, {settlesVan: false});
      const all = await allPages(owner.listDocuments, 4);
      expect(all.map(({number}) => number).sort()).toEqual(
        'CE FT GE PO PR PV RV SC SO SR ST WO'
          .split(' ')
          .map(prefix => `${prefix}202703150001`),
      );
      for (const type of EDITOR_TYPES) {
        expect(
          (await owner.listDocuments({query: {type}})).items,
        ).toMatchObject([{id: ids[type]}]);
        const document = await owner.getDocument({params: {id: ids[type]}});
        expect(postedDocument.parse(document)).toEqual(document);
      }

      for (const type of Object.keys(sampleDocuments(ids)).reverse())
        await owner.voidDocument({
          params: {id: ids[type]},
          body: {reason: 'Practice'},
        });
      expect(
        (await owner.listDocuments({query: {status: 'voided'}})).items,
      ).toHaveLength(EDITOR_TYPES.length);
      expect((await owner.listStock()).items).toMatchObject([
        {qty: '0.000'},
        {qty: '0.000'},
      ]);
      for (const {balance, openingBalance} of (await owner.listAccounts())
        .items)
        expect(balance).toBe(openingBalance);
      for (const partner of (await owner.listPartners()).items)
        expect(partner).toMatchObject({
          receivable: partner.openingReceivable,
          payable: partner.openingPayable,
        });
    },
  );

  test('documents are searched by date, partner, number and status, within what the role reads', async () => {
    const {owner, sales, customer, buy, sell, line} = await openShop(server);
    const purchase = await buy(line('10', '5'), {date: '2027-03-01'});
    const sale = await sell(line('4', '8'));
    const find = async (query, by = owner) =>
      (await by.listDocuments({query})).items.map(({id}) => id);
    expect(await find({status: 'posted'})).toEqual([sale.id, purchase.id]);
    expect(await find({from: '2027-03-01', to: '2027-03-01'})).toEqual([
      purchase.id,
    ]);
    expect(await find({partnerId: customer.id})).toEqual([sale.id]);
    expect(await find({number: 'po202703'})).toEqual([purchase.id]);
    expect(await find({}, sales)).toEqual([sale.id]);
  });

  test('a sale that stock cannot cover names the product and uses up no number', async () => {
    const {product, sell, line, configure, stock} = await openShop(server);
    const id = randomUUID();
    expect(await refusal(sell(line('2', '8'), {id}))).toMatchObject({
      status: 409,
      code: 'insufficient_stock',
      productIds: [product.id],
    });
    await configure('sale', {allowNegative: true});
    expect(await sell(line('2', '8'), {id})).toMatchObject({
      number: 'SO202703150001',
    });
    expect(await stock()).toMatchObject({qty: '-2.000'});
  });

  test('a repeat answers 200 with the first result, and other content under its id is refused', async () => {
    const {owner, request, customer, till, fundsIn} = await openShop(server);
    const body = request('receipt', [{amount: '5'}], {
      partnerId: customer.id,
      accountId: till.id,
    });
    const first = await owner.send('postDocument', {body});
    const repeat = await owner.send('postDocument', {body});
    expect([first.status, repeat.status]).toEqual([201, 200]);
    expect(await repeat.json()).toEqual(await first.json());
    expect(
      await refusal(
        owner.postDocument({body: {...body, lines: [{amount: '6'}]}}),
      ),
    ).toMatchObject({status: 409, code: 'id_reused'});
    expect(await fundsIn()).toBe('5.00');
  });

  test('funds move between two different accounts', async () => {
    const {owner, till, post, fundsIn} = await openShop(server);
    const bank = await owner.createAccount({
      body: {name: 'Bank', openingBalance: '100'},
    });
    const transfer = to =>
      post('fund_transfer', [{amount: '40'}], {
        accountId: bank.id,
        toAccountId: to.id,
      });
    await transfer(till);
    expect(await refusal(transfer(bank))).toMatchObject({
      status: 400,
      fields: {toAccountId: 'must_differ'},
    });
    expect([await fundsIn(bank), await fundsIn(till)]).toEqual([
      '60.00',
      '40.00',
    ]);
  });

  test('bad input names its field', async () => {
    const {buy, line, configure} = await openShop(server);
    const problems = async (...sent) => (await refusal(buy(...sent))).fields;
    expect(await problems([])).toEqual({lines: 'required'});
    expect(await problems(line('0', '-1', {discount: '1.5'}))).toEqual({
      'lines.0.qty': 'not_positive',
      'lines.0.price': 'negative',
      'lines.0.discount': 'too_large',
    });
    expect(
      await problems(line('1', '5'), {paid: '6', date: '2027-03-17'}),
    ).toEqual({paid: 'exceeds_total', date: 'future_date'});
    await configure('purchase', {requiredFields: ['note']});
    expect(await problems(line('1', '5'))).toEqual({note: 'required'});
  });

  testOnPostgres('each conflict with the books has its own code', async () => {
    const shop = await openShop(server);
    const {owner, customer, buy, sell, takeBack, count, line} = shop;
    const expectConflict = async (call, code) =>
      expect(await refusal(call)).toMatchObject({status: 409, code});
    const purchase = await buy(line('10', '5'));
    const sale = await sell(line('4', '8'));
    await takeBack(line('2', '8'), {sourceId: sale.id});
    expect(
      (await owner.listReturnable({params: {id: sale.id}})).items,
    ).toMatchObject([{qty: '2.000'}]);

    await expectConflict(
      takeBack(line('3', '8'), {sourceId: sale.id}),
      'over_return',
    );
    await expectConflict(shop.void(sale), 'has_returns');
    await expectConflict(shop.void(purchase), 'insufficient_stock');
    await expectConflict(
      count({countedQty: '9', bookQty: '10'}),
      'book_changed',
    );
    await owner.updatePartner({
      params: {id: customer.id},
      body: {creditLimit: '20'},
    });
    await expectConflict(sell(line('1', '8')), 'credit_limit');
    await owner.closeBooks({body: {closedThrough: '2027-02-28'}});
    await expectConflict(
      buy(line('1', '5'), {date: '2027-02-28'}),
      'period_locked',
    );
    expect((await owner.listClosings()).items).toMatchObject([
      {closedThrough: '2027-02-28', staffName: 'Olivia'},
    ]);
  });

  test('roles and companies keep to their own documents, and only the owner voids', async () => {
    const {sales, bookkeeper, buy, line} = await openShop(server);
    const {owner: other} = await newCompany(server);
    const params = {id: (await buy(line('10', '5'))).id};
    expect(await refusal(buy(line('1', '5'), {}, sales))).toMatchObject({
      status: 403,
    });
    expect(await refusal(sales.getDocument({params}))).toMatchObject({
      status: 403,
    });
    expect(await refusal(bookkeeper.voidDocument({params}))).toMatchObject({
      status: 403,
    });
    expect(await refusal(other.getDocument({params}))).toMatchObject({
      status: 404,
    });
    expect(await refusal(other.voidDocument({params}))).toMatchObject({
      status: 404,
    });
    expect(await refusal(buy(line('1', '5'), {}, other))).toMatchObject({
      status: 404,
    });
  });
});
