import {randomUUID} from 'node:crypto';
import Papa from 'papaparse';
import {describe, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {checkJournal, readJournal} from '../../support/journal';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

async function counter(settings?) {
  const shop = await openShop(server, settings);
  const {owner, till} = shop;
  await shop.buy(shop.line('1000', '1'));
  const bank = await owner.createAccount({body: {name: 'Bank'}});
  const card = await owner.createMemberCard({
    body: {cardNo: 'M-1', holder: 'Ana'},
  });
  const params = {id: card.id};
  const onCard = type => (amount, by?) =>
    shop.post(
      type,
      [{amount, memberCardId: card.id}],
      {accountId: till.id},
      by,
    );
  const walkIn = (price, header = {}, by?) =>
    shop.sell(shop.line('1', price), {partnerId: null, ...header}, by);
  return {
    ...shop,
    bank,
    card,
    walkIn,
    topUp: onCard('receipt'),
    payBack: onCard('payment'),
    charge: (amount, header = {}) =>
      walkIn(amount, {payments: [{amount, memberCardId: card.id}], ...header}),
    held: async () => (await owner.getMemberCard({params})).balance,
    history: (query = {}, by = owner) => by.listCardHistory({params, query}),
    setStep: cashStep => owner.updateCompany({body: {cashStep}}),
    async check() {
      await checkJournal(owner);
      expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
    },
  };
}

const fieldsOf = async post => (await refusal(post)).fields;

describe('split payments', () => {
  test('M1: 27.52 by Bank and a 50.00 note, which a void takes back', async () => {
    const shop = await counter();
    const payments = [
      {amount: '20.00', accountId: shop.till.id},
      {amount: '27.52', accountId: shop.bank.id},
    ];
    const body = shop.request('sale', [shop.line('1', '47.52')], {
      warehouseId: shop.store.id,
      payments,
      tendered: '50.00',
    });
    const sale = await shop.sales.postDocument({body});
    expect(sale).toMatchObject({
      paid: '47.52',
      tendered: '50.00',
      change: '30.00',
      accountName: 'Cash',
      payments,
    });
    expect(await shop.reread(sale)).toMatchObject({change: '30.00', payments});
    expect((await shop.sales.postDocument({body})).number).toBe(sale.number);
    expect([await shop.fundsIn(), await shop.fundsIn(shop.bank)]).toEqual([
      '20.00',
      '27.52',
    ]);
    await shop.check();

    const file = await shop.owner.exportAll({
      params: {name: 'documents'},
      query: {format: 'csv'},
    });
    const rows = Papa.parse(Buffer.from(file).toString(), {
      header: true,
      skipEmptyLines: true,
    }).data;
    expect(rows.at(-1)).toMatchObject({Account: 'Cash 20.00 + Bank 27.52'});

    await shop.void(sale);
    expect([await shop.fundsIn(), await shop.fundsIn(shop.bank)]).toEqual([
      '0.00',
      '0.00',
    ]);
    await shop.check();
  });

  test('what they leave is owed, and bad ones name their field', async () => {
    const shop = await counter();
    const [cash, bank] = [shop.till, shop.bank].map(({id}) => amount => ({
      amount,
      accountId: id,
    }));
    await shop.sell(shop.line('1', '30'), {payments: [cash('5'), bank('10')]});
    expect((await shop.balanceOf(shop.customer)).receivable).toBe('15.00');

    const memberCardId = shop.card.id;
    for (const [header, fields] of [
      [{payments: [cash('6'), bank('5')]}, {paid: 'exceeds_total'}],
      [
        {payments: [cash('5'), cash('5')]},
        {'payments.1.accountId': 'repeated'},
      ],
      [{payments: [{amount: '10'}]}, {'payments.0.accountId': 'required'}],
      [{payments: [cash('0')]}, {'payments.0.amount': 'not_positive'}],
      [
        {payments: [{...cash('10'), memberCardId}]},
        {'payments.0.memberCardId': 'not_allowed'},
      ],
      [
        {payments: [{amount: '10', accountId: randomUUID()}]},
        {'payments.0.accountId': 'not_found'},
      ],
      [{payments: [cash('10')], paid: '4'}, {paid: 'not_allowed'}],
      [{paid: '10', tendered: '9.99'}, {tendered: 'too_small'}],
      [
        {payments: [{amount: '10', memberCardId}], tendered: '20'},
        {tendered: 'not_allowed'},
      ],
    ])
      expect(await fieldsOf(shop.walkIn('10', header))).toEqual(fields);
    expect(
      await fieldsOf(
        shop.buy(shop.line('1', '1'), {
          payments: [{amount: '1', memberCardId}],
        }),
      ),
    ).toEqual({'payments.0.memberCardId': 'not_allowed'});
  });

  test('an account holds cash if its name or its owner says so', async () => {
    const {owner, till, bookkeeper} = await counter();
    const cashOf = async body => (await owner.createAccount({body})).cash;
    const names = [
      'Till 2',
      'Caja chica',
      '备用金',
      'Cash App',
      'Caja de Ahorros',
      'Barclays',
    ];
    const found = [];
    for (const name of names) found.push(await cashOf({name}));
    expect(found).toEqual([true, true, true, false, false, false]);
    expect(await cashOf({name: 'Van', cash: true})).toBe(true);
    const params = {id: till.id};
    expect(
      (await owner.updateAccount({params, body: {name: 'Front'}})).cash,
    ).toBe(true);
    expect(
      (await refusal(bookkeeper.updateAccount({params, body: {cash: false}})))
        .code,
    ).toBe('forbidden');
  });
});

describe('cash rounding', () => {
  const down = {paid: '47.50', waived: '0.02', rounding: '0.02'};
  const NOT_ROUNDING = {rounding: 'not_cash_rounding'};

  test('goes either way, counts against no limit, and hides no rounding off', async () => {
    const shop = await counter();
    const sell = (price, header) => shop.walkIn(price, header, shop.sales);
    expect(await fieldsOf(sell('47.52', down))).toEqual(NOT_ROUNDING);
    await shop.owner.updateCompany({body: {cashStep: '0.05', waiveLimit: '0'}});

    expect(await sell('47.52', down)).toMatchObject(down);
    expect(await sell('47.54', {paid: '47.55', waived: '-0.01'})).toMatchObject(
      {rounding: '-0.01'},
    );
    expect(await shop.fundsIn()).toBe('95.05');
    expect((await shop.report('profit-and-loss')).totals.roundedOff).toBe(
      '0.01',
    );

    for (const header of [
      {...down, accountId: shop.bank.id},
      {paid: '47.45', waived: '0.07', rounding: '0.07'},
      {paid: '47.55', waived: '-0.03', rounding: '-0.03'},
      {...down, paid: '20', partnerId: shop.customer.id},
    ])
      expect(await fieldsOf(sell('47.52', header))).toEqual(NOT_ROUNDING);
    expect(
      await fieldsOf(
        sell('47.52', {paid: '47', waived: '0.52', rounding: '0.02'}),
      ),
    ).toEqual({waived: 'over_waive_limit'});
    // It cannot be more than all that is waived.
    expect(await fieldsOf(sell('47.52', {...down, waived: '0'}))).toEqual({
      waived: 'too_small',
    });
    expect(
      await fieldsOf(
        shop.post('receipt', [{amount: '5'}], {
          partnerId: shop.customer.id,
          accountId: shop.till.id,
          waived: '-1',
        }),
      ),
    ).toMatchObject({waived: 'negative'});
    await shop.check();
  });

  test('a sale that waited keeps a step that the company has had, and no other', async () => {
    const shop = await counter();
    await shop.setStep('0.05');
    await shop.setStep('0.01');
    expect(await fieldsOf(shop.walkIn('47.52', down))).toEqual(NOT_ROUNDING);
    const waited = {waitedSeconds: 60};
    expect(await shop.walkIn('47.52', {...down, ...waited})).toMatchObject(
      down,
    );
    expect(
      await fieldsOf(
        shop.walkIn('47.42', {
          paid: '47',
          waived: '0.42',
          rounding: '0.42',
          ...waited,
        }),
      ),
    ).toEqual(NOT_ROUNDING);
  });

  test('a currency with no cents starts with a step of 1', async () => {
    const shop = await counter({currency: 'JPY'});
    const sale = await shop.walkIn('99.50', {paid: '100', waived: '-0.50'});
    await shop.takeBack(
      {productId: shop.product.id, qty: '1', sourceLine: 0},
      {partnerId: null, sourceId: sale.id, paid: '100'},
    );
    expect(await shop.fundsIn()).toBe('0.00');
    await shop.check();
  });
});

describe('member cards', () => {
  test('M4: two phones each charge 30.00 of 50.00 at once', async () => {
    const shop = await counter();
    // With different goods, so that only the card's lock stands between them.
    const rice = await shop.addProduct('Rice');
    await shop.buy(shop.line('9', '1', {productId: rice.id}));
    await shop.topUp('50', shop.sales);
    const payments = [{amount: '30', memberCardId: shop.card.id}];
    const outcomes = await Promise.all(
      [shop.product, rice].map(({id}) =>
        shop
          .sell(
            shop.line('1', '30', {productId: id}),
            {partnerId: null, payments},
            shop.sales,
          )
          .then(
            sale => sale.cards[0].balance,
            error => refusal(Promise.reject(error)),
          ),
      ),
    );
    expect(outcomes).toContain('20.00');
    expect(outcomes).toContainEqual(
      expect.objectContaining({code: 'card_balance', balance: '20.00'}),
    );
    expect([await shop.held(), await shop.fundsIn()]).toEqual([
      '20.00',
      '50.00',
    ]);
    await shop.check();
  });

  test('its money is held, spent, refunded and paid back, and no void takes it below zero', async () => {
    const shop = await counter();
    const topUp = await shop.topUp('50');
    expect((await shop.report('profit-and-loss')).totals).toMatchObject({
      sales: '0.00',
      netProfit: '0.00',
    });
    const sale = await shop.charge('30');
    expect((await refusal(shop.void(topUp))).code).toBe('card_balance');
    expect((await refusal(shop.payBack('20.01'))).code).toBe('card_balance');

    const params = {id: shop.card.id};
    await shop.owner.adjustMemberCard({
      params,
      body: {id: randomUUID(), amount: '5', note: 'Birthday'},
    });
    await shop.owner.updateMemberCard({params, body: {active: false}});
    expect(await fieldsOf(shop.topUp('1'))).toEqual({
      'lines.0.memberCardId': 'inactive',
    });
    expect(await fieldsOf(shop.charge('1'))).toEqual({
      'payments.0.memberCardId': 'inactive',
    });
    const refund = await shop.takeBack(shop.line('1', '30'), {
      partnerId: null,
      sourceId: sale.id,
      payments: [{amount: '30', memberCardId: shop.card.id}],
    });
    const paidBack = await shop.payBack('55');
    expect((await refusal(shop.void(refund))).code).toBe('card_balance');
    await shop.void(paidBack);
    expect([await shop.held(), await shop.fundsIn()]).toEqual([
      '55.00',
      '50.00',
    ]);

    const first = await shop.history({limit: 4});
    const second = await shop.history({limit: 4, cursor: first.next});
    expect(
      [...first.items, ...second.items].map(
        ({type, amount, balance}) => `${type} ${amount} ${balance}`,
      ),
    ).toEqual([
      'payment 55.00 55.00',
      'payment -55.00 0.00',
      'sale_return 30.00 55.00',
      'adjustment 5.00 25.00',
      'sale -30.00 20.00',
      'receipt 50.00 50.00',
    ]);
    expect(first.items[0]).toMatchObject({
      reversal: true,
      number: paidBack.number,
    });
    expect(first.items[3].note).toBe('Birthday');
    expect(JSON.stringify(await shop.history({}, shop.sales))).not.toContain(
      'Birthday',
    );

    const lines = (await readJournal(shop.owner)).filter(line =>
      line.Account.startsWith('Member card'),
    );
    expect(
      lines.map(
        line =>
          `${line.Number.replace(/\d+/, '')} ${line.Account} ${line.Debit || `-${line.Credit}`}`,
      ),
    ).toEqual([
      'RV Member card balances -50.00',
      'SO Member card balances 30.00',
      'SR Member card balances -30.00',
      'Cards Member card adjustments 5.00',
      'Cards Member card balances -5.00',
    ]);
    await shop.check();
  });

  test('one receipt settles a debt and tops a card up', async () => {
    const shop = await counter();
    await shop.sell(shop.line('1', '30'));
    await shop.post(
      'receipt',
      [{amount: '30'}, {amount: '20', memberCardId: shop.card.id}],
      {
        partnerId: shop.customer.id,
        accountId: shop.till.id,
      },
    );
    expect([
      (await shop.balanceOf(shop.customer)).receivable,
      await shop.held(),
      await shop.fundsIn(),
    ]).toEqual(['0.00', '20.00', '50.00']);
    await shop.check();
  });
});
