import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {newCompany} from '../support/company';
import {refusal} from '../support/refusal';
import {openShop} from '../support/shop';
import {onBothServers} from './servers';

onBothServers((server, testOnPostgres) => {
  test('changing an opening balance moves the balance by the difference', async () => {
    const {bookkeeper, customer, till, post} = await openShop(server);
    const openCustomer = body =>
      bookkeeper.updatePartner({params: {id: customer.id}, body});
    await openCustomer({openingReceivable: '100', openingPayable: '-5'});
    await post('receipt', [{amount: '30'}], {
      partnerId: customer.id,
      accountId: till.id,
    });
    expect(await openCustomer({openingReceivable: '80'})).toMatchObject({
      openingReceivable: '80.00',
      receivable: '50.00',
      payable: '-5.00',
    });
    expect(
      await bookkeeper.updateAccount({
        params: {id: till.id},
        body: {openingBalance: '10'},
      }),
    ).toMatchObject({openingBalance: '10.00', balance: '40.00'});
  });

  testOnPostgres(
    'in closed books a record can be edited, but no opening figure',
    async () => {
      const {owner, customer} = await openShop(server);
      const params = {id: customer.id};
      await owner.closeBooks({body: {closedThrough: '2027-02-28'}});
      const locked = {status: 409, code: 'period_locked'};
      expect(
        await refusal(
          owner.updatePartner({
            params,
            body: {name: 'X', openingReceivable: '1'},
          }),
        ),
      ).toMatchObject(locked);
      expect(
        await refusal(
          owner.createAccount({body: {name: 'Bank', openingBalance: '1'}}),
        ),
      ).toMatchObject(locked);
      expect((await owner.listAccounts()).items).toHaveLength(1);
      expect(
        await owner.updatePartner({
          params,
          body: {phone: '1', openingReceivable: '0'},
        }),
      ).toEqual({...customer, phone: '1'});
    },
  );

  test('each role edits its own kind of partner, and only the bookkeeper sets terms', async () => {
    const {owner, sales, warehouse, bookkeeper, customer, supplier} =
      await openShop(server);
    const both = await owner.createPartner({
      body: {name: 'Mill', kind: 'both'},
    });
    const edits = [
      [sales, customer, {phone: '1'}, 200],
      [sales, both, {phone: '1', kind: 'both'}, 200],
      [sales, both, {kind: 'customer'}, 403],
      [sales, supplier, {phone: '1'}, 403],
      [sales, supplier, {kind: 'customer'}, 403],
      [sales, customer, {creditLimit: null}, 403],
      [sales, customer, {openingPayable: '0'}, 403],
      [warehouse, supplier, {phone: '1'}, 200],
      [warehouse, customer, {phone: '1'}, 403],
      [warehouse, supplier, {creditDays: 5}, 403],
      [bookkeeper, supplier, {creditDays: 5, kind: 'both'}, 200],
    ];
    for (const [by, {id}, body, status] of edits)
      expect(
        (await by.send('updatePartner', {params: {id}, body})).status,
        JSON.stringify(body),
      ).toBe(status);

    const creates = async body =>
      (
        await sales.send('createPartner', {
          body: {name: 'New', kind: 'customer', ...body},
        })
      ).status;
    expect(await creates({creditDays: null, openingReceivable: '0'})).toBe(201);
    expect(await creates({openingReceivable: '1'})).toBe(403);
    expect(await creates({kind: 'both'})).toBe(403);
  });

  test('balances are absent for roles that may not see them', async () => {
    const {sales, warehouse, bookkeeper, customer, till} =
      await openShop(server);
    const figures = async by =>
      Object.keys({
        ...(await by.getPartner({params: {id: customer.id}})),
        ...(await by.getAccount({params: {id: till.id}})),
      })
        .filter(key => /receivable|payable|balance|limit/i.test(key))
        .sort();
    expect(await figures(warehouse)).toEqual([]);
    expect(await figures(sales)).toEqual([
      'creditLimit',
      'openingReceivable',
      'receivable',
    ]);
    expect(await figures(bookkeeper)).toHaveLength(7);
  });

  test('only the owner adds or renames an account', async () => {
    const {owner, bookkeeper, till} = await openShop(server);
    const renaming = {params: {id: till.id}, body: {name: 'Till'}};
    expect(
      await refusal(bookkeeper.createAccount({body: {name: 'Bank'}})),
    ).toMatchObject({status: 403});
    expect(await refusal(bookkeeper.updateAccount(renaming))).toMatchObject({
      status: 403,
    });
    expect(await owner.updateAccount(renaming)).toEqual({
      ...till,
      name: 'Till',
    });
  });

  test('a category keeps its kind once a document names it', async () => {
    const {bookkeeper, till, post} = await openShop(server);
    const {id} = await bookkeeper.createCategory({
      body: {name: 'Ice', kind: 'income'},
    });
    const makeIt = kind =>
      bookkeeper.updateCategory({params: {id}, body: {kind}});
    await makeIt('expense');
    await post('cash_expense', [{categoryId: id, amount: '2'}], {
      accountId: till.id,
    });
    expect(await refusal(makeIt('income'))).toMatchObject({
      fields: {kind: 'in_use'},
    });
  });

  test('a member is found by card number, or by phone number however it is typed', async () => {
    const {sales} = await newCompany(server);
    await sales.createMemberCard({
      body: {
        cardNo: 'M-0012',
        holder: 'Ana',
        phone: '+44 20 7946 0958',
        discount: '0.05',
      },
    });
    await sales.createMemberCard({
      body: {cardNo: 'M-0120', holder: '陈静', phone: '138 0013 8000'},
    });
    const expected = {
      'm-0012': 'Ana',
      '(020) 7946-0958': 'Ana',
      '00442079460958': 'Ana',
      '0958': 'Ana',
      '+86 13800138000': '陈静',
      '138-0013': '陈静',
      陈: '陈静',
    };
    for (const [q, holder] of Object.entries(expected))
      expect(
        (await sales.listMemberCards({query: {q}})).items,
        q,
      ).toMatchObject([{holder, points: 0, balance: '0.00'}]);
    expect(
      await refusal(
        sales.createMemberCard({body: {cardNo: 'm-0012', holder: 'Bo'}}),
      ),
    ).toMatchObject({code: 'duplicate', field: 'cardNo', name: 'Ana'});
  });

  testOnPostgres(
    'the owner adjusts a card’s balance, once for each id and never below zero',
    async () => {
      const {owner, sales} = await newCompany(server);
      const card = await sales.createMemberCard({
        body: {cardNo: '1', holder: 'Ana'},
      });
      const adjust = (id, amount, by = owner) =>
        by.adjustMemberCard({
          params: {id: card.id},
          body: {id, amount, note: 'Top-up'},
        });
      const [first, second] = [randomUUID(), randomUUID()];
      await adjust(first, '20');
      expect(await adjust(first, '20')).toMatchObject({balance: '20.00'});
      expect(await refusal(adjust(first, '21'))).toMatchObject({
        code: 'id_reused',
      });
      expect(await refusal(adjust(second, '-20.01'))).toMatchObject({
        fields: {amount: 'too_large'},
      });
      expect(await refusal(adjust(second, '1', sales))).toMatchObject({
        status: 403,
      });
      expect(await adjust(second, '-20')).toEqual(card);
    },
  );

  test('a record sent again with its id is created once', async () => {
    const {owner} = await newCompany(server);
    const bodies = {
      createProduct: {
        code: 'T',
        name: 'Tea',
        unit: 'box',
        packs: [{unit: 'case', factor: '24'}],
      },
      createPartner: {name: 'Café', kind: 'customer', openingReceivable: '50'},
      createWarehouse: {name: 'Van'},
      createAccount: {name: 'Bank', openingBalance: '70'},
      createCategory: {name: 'Ice', kind: 'expense'},
      createMemberCard: {cardNo: '1', holder: 'Ana', discount: '0.1'},
    };
    for (const [route, fields] of Object.entries(bodies)) {
      const body = {id: randomUUID(), ...fields};
      const replies = await Promise.all(
        [1, 2, 3].map(() => owner.send(route, {body})),
      );
      expect(replies.map(({status}) => status).sort(), route).toEqual([
        200, 200, 201,
      ]);
      for (const reply of replies)
        expect((await reply.json()).id).toBe(body.id);
      expect(
        await refusal(
          owner[route]({
            body: {...body, ['name' in body ? 'name' : 'holder']: 'Other'},
          }),
        ),
      ).toMatchObject({status: 409, code: 'id_reused'});
    }
    const totalsOf = async name =>
      (await owner.getReport({params: {name}})).totals;
    expect(await totalsOf('partner-balances')).toMatchObject({
      receivable: '50.00',
    });
    expect(await totalsOf('daily-funds')).toMatchObject({closing: '70.00'});
  });

  test('a repeat tells nothing about a figure that the caller may not see', async () => {
    const {owner, sales} = await newCompany(server);
    const body = {id: randomUUID(), name: 'Café', kind: 'customer'};
    await owner.createPartner({body: {...body, openingPayable: '9'}});
    const repeat = await sales.createPartner({
      body: {...body, openingPayable: '0'},
    });
    expect(repeat).toEqual(await sales.getPartner({params: {id: body.id}}));
  });

  test('the first warehouse and account stay the defaults when others are added', async () => {
    const {owner, store, till} = await openShop(server);
    await owner.createWarehouse({body: {name: 'Annex'}});
    await owner.createAccount({body: {name: 'Bank'}});
    const expected = {
      sale: [store.id, till.id],
      count: [store.id, null],
      receipt: [null, till.id],
    };
    for (const [type, [defaultWarehouseId, defaultAccountId]] of Object.entries(
      expected,
    ))
      expect(await owner.getEntryConfig({params: {type}})).toMatchObject({
        defaultWarehouseId,
        defaultAccountId,
      });
  });

  test('entry settings change one at a time, and name only the company’s active records', async () => {
    const {owner, sales, store, till, configure} = await openShop(server);
    await configure('sale', {
      defaultWarehouseId: store.id,
      requiredFields: ['note'],
    });
    await configure('sale', {priceSource: 'retail'});
    await configure('sale', {});
    expect(await sales.getEntryConfig({params: {type: 'sale'}})).toEqual({
      type: 'sale',
      defaultWarehouseId: store.id,
      defaultAccountId: till.id,
      priceSource: 'retail',
      allowNegative: false,
      requiredFields: ['note'],
    });
    expect(
      await refusal(configure('sale', {defaultAccountId: randomUUID()})),
    ).toMatchObject({status: 404, fields: {defaultAccountId: 'not_found'}});
    await owner.createWarehouse({body: {name: 'Van'}});
    await owner.updateWarehouse({
      params: {id: store.id},
      body: {active: false},
    });
    expect(
      await refusal(configure('count', {defaultWarehouseId: store.id})),
    ).toMatchObject({fields: {defaultWarehouseId: 'inactive'}});
  });
});
