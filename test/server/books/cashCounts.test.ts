import {shiftDay} from '@stockslip/core/dates/calendar';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {createDice} from '../../support/dice';
import {checkJournal, readJournal} from '../../support/journal';
import {readPdf} from '../../support/pdf';
import {refusal} from '../../support/refusal';
import {seedsOr} from '../../support/seeds';
import {serverForFile} from '../../support/serverForFile';
import {openTill} from '../../support/till';

const server = serverForFile();
const TODAY = new Date().toISOString().slice(0, 10);
const day = days => shiftDay(TODAY, days);
const pass = seconds => server.clock.advance(seconds * 1000);

let shop;
beforeEach(async () => {
  server.clock.set(`${TODAY}T09:00:00Z`);
  shop = await openTill(server);
});
afterEach(async () => {
  expect(await audit(server.databaseUrl, shop.company.id)).toEqual([]);
  await checkJournal(shop.owner);
});

const WEEK = {from: day(-3), to: day(3)};
const cashShort = async (range = WEEK) =>
  (await shop.report('profit-and-loss', range)).totals.cashShort;

function tapOffline() {
  pass(60);
  const tapped = server.clock.now();
  pass(60);
  return () => ({waitedSeconds: (server.clock.now() - tapped) / 1000});
}

test('M5: a count fixes the balance, and books what is short', async () => {
  await shop.cashSale('312.30');
  const count = await shop.countCash('410');
  expect(count).toMatchObject({
    number: `CC${TODAY.replaceAll('-', '')}0001`,
    total: '410.00',
    paid: '0.00',
    cashCount: {opening: '100.00', expected: '412.30', difference: '-2.30'},
  });
  expect(await shop.fundsIn()).toBe('410.00');
  expect((await shop.report('profit-and-loss')).totals).toMatchObject({
    cashShort: '2.30',
    netProfit: '309.00',
  });
  expect(JSON.stringify(await readJournal(shop.owner, WEEK))).toMatch(
    /Cash short or over[^}]*2\.30/,
  );
  const pdf = await shop.owner.getDocumentPdf({params: {id: count.id}});
  expect((await readPdf(pdf)).text).toContain(
    'Sales 312.30 Should be there 412.30 Counted 410.00 Short 2.30',
  );
});

test('M6: a sale that waited goes before the count, and so does its void', async () => {
  const waited = tapOffline();
  const count = await shop.countCash('130');
  const sale = await shop.cashSale('30', waited());
  const funds = async () =>
    (await shop.report('daily-funds', {accountId: shop.till.id})).totals;
  expect([await shop.fundsIn(), await cashShort()]).toEqual(['130.00', '0.00']);
  expect(await funds()).toMatchObject({in: '30.00', out: '0.00'});

  await shop.void(sale);
  expect([await shop.fundsIn(), await cashShort()]).toEqual([
    '130.00',
    '-30.00',
  ]);
  await shop.cashSale('32', {replacesId: sale.id});
  expect(await shop.differenceOf(count)).toBe('-2.00');
  expect(await funds()).toMatchObject({
    in: '32.00',
    out: '2.00',
    closing: '130.00',
  });
});

test('an expense that is entered after a count was paid after it, until a second count says otherwise', async () => {
  await shop.countCash('88');
  await shop.spend('12');
  expect([await shop.fundsIn(), await cashShort()]).toEqual(['76.00', '12.00']);
  await shop.countCash('88');
  expect([await shop.fundsIn(), await cashShort()]).toEqual(['88.00', '0.00']);
});

test('only the first count after a change takes it up', async () => {
  const first = await shop.countCash('90', {date: day(-1)});
  const second = await shop.countCash('95');
  const differences = () => Promise.all([first, second].map(shop.differenceOf));
  expect(await differences()).toEqual(['-10.00', '5.00']);

  await shop.spend('4', {date: day(-2)});
  expect(await differences()).toEqual(['-6.00', '5.00']);
  await shop.open('94');
  expect(await differences()).toEqual(['0.00', '5.00']);
  // It comes last in its date, and so after that day's count.
  await shop.cashSale('3', {date: day(-1)});
  expect(await differences()).toEqual(['0.00', '2.00']);

  await shop.open('100');
  await shop.void(first);
  expect(await shop.differenceOf(second)).toBe('-4.00');
  expect(await cashShort({from: day(-1), to: day(-1)})).toBe('0.00');
  await shop.void(second);
  expect([await shop.fundsIn(), await cashShort()]).toEqual(['99.00', '0.00']);
});

test('a count that waited leaves later sales alone, and may be of nothing', async () => {
  const waited = tapOffline();
  await shop.cashSale('20');
  pass(86_400);
  expect(await shop.countCash('0', waited())).toMatchObject({
    date: TODAY,
    cashCount: {expected: '100.00', flows: [], difference: '-100.00'},
  });
  expect(await shop.fundsIn()).toBe('20.00');
});

test('sales that race a count fall wholly before it or after it', async () => {
  const posts = await Promise.all(
    Array.from({length: 24}, (_, at) =>
      at % 8 === 4 ? shop.countCash('500') : shop.cashSale('7'),
    ),
  );
  const {items} = await shop.owner.listDocuments();
  const salesSince = items.findIndex(({type}) => type === 'cash_count');
  expect(posts).toHaveLength(24);
  expect(await shop.fundsIn()).toBe(`${500 + 7 * salesSince}.00`);
});

test('a count takes one amount, an account and an open period, and other amounts stay above zero', async () => {
  const problems = async call => (await refusal(call)).fields;
  const twice = [{amount: '1'}, {amount: '2'}];
  expect(await problems(shop.post('cash_count', twice))).toEqual({
    accountId: 'required',
    lines: 'too_many',
  });
  expect(await problems(shop.countCash('-1'))).toEqual({
    'lines.0.amount': 'negative',
  });
  expect(await problems(shop.spend('0'))).toEqual({
    'lines.0.amount': 'not_positive',
  });
  await shop.owner.closeBooks({body: {closedThrough: day(-1)}});
  expect(await refusal(shop.countCash('1', {date: day(-1)}))).toMatchObject({
    code: 'period_locked',
  });
});

describe('closing the day', () => {
  test('says what should be there and why, banks, and starts the next day from what stayed', async () => {
    const {owner, sales, till, bank, line, customer} = shop;
    await shop.cashSale('200', {}, sales);
    await shop.void(await shop.cashSale('9'));
    await shop.sell(line('1', '47.52'), {
      payments: [
        {accountId: bank.id, amount: '27.52'},
        {accountId: till.id, amount: '20'},
      ],
    });
    await shop.sell(line('1', '60'));
    const settle = (type, amount, header) =>
      shop.post(type, [{amount}], {accountId: till.id, ...header});
    await settle('receipt', '70', {partnerId: customer.id});
    await settle('payment', '10', {partnerId: customer.id, refund: true});
    await shop.takeBack(line('1', '5'), {paid: '5'});
    await settle('payment', '40', {partnerId: shop.supplier.id});
    await shop.spend('12.70');
    await settle('fund_transfer', '25', {toAccountId: bank.id});
    await settle('fund_transfer', '50', {
      accountId: bank.id,
      toAccountId: till.id,
    });
    const expected = () => owner.getExpectedCash({params: {id: till.id}});
    const books = await expected();
    expect(books).toMatchObject({
      opening: '100.00',
      expected: '347.30',
      people: [
        {name: 'Olivia', amount: '47.30'},
        {name: 'Sam', amount: '200.00'},
      ],
    });
    expect(books.flows.map(({flow, amount}) => `${flow} ${amount}`)).toEqual([
      'sales 220.00',
      'receipts 70.00',
      'transfersIn 50.00',
      'refunds -15.00',
      'suppliers -40.00',
      'expenses -12.70',
      'transfersOut -25.00',
    ]);

    const pieces = [
      {value: '20.00', count: 17},
      {value: '5.00', count: 1},
    ];
    const count = await owner.closeDay(
      shop.closing('345', {banked: '245', pieces}),
    );
    expect(count.cashCount).toMatchObject({
      flows: books.flows,
      difference: '-2.30',
      pieces,
      banked: {accountName: 'Bank', amount: '245.00'},
    });

    await shop.cashSale('8');
    pass(2 * 86_400);
    await shop.cashSale('3');
    expect(await expected()).toMatchObject({
      previous: {number: count.number},
      opening: '100.00',
      flows: [{flow: 'sales', amount: '11.00'}],
      expected: '111.00',
    });
    expect(await shop.reread(count)).toEqual(count);
  });

  test('is done once however often it is sent, and whole or not at all', async () => {
    const {owner, bank} = shop;
    const closing = shop.closing('100', {banked: '60'});
    const sent = changes =>
      owner.closeDay({body: {...closing.body, ...changes}});
    for (const [changes, fields] of [
      [{toAccountId: crypto.randomUUID()}, {toAccountId: 'not_found'}],
      [{toAccountId: shop.till.id}, {toAccountId: 'must_differ'}],
      [{banked: '100.01'}, {banked: 'exceeds_total'}],
      [{pieces: [{value: '20', count: 4}]}, {pieces: 'invalid'}],
    ])
      expect((await refusal(sent(changes))).fields).toEqual(fields);

    const [first, again] = await Promise.all([sent({}), sent({})]);
    pass(86_400);
    expect([again, await sent({waitedSeconds: 86_400})]).toEqual([
      first,
      first,
    ]);
    expect(first.number).toMatch(/0001$/);
    for (const changes of [{banked: '0'}, {banked: '61'}, {counted: '99'}])
      expect((await refusal(sent(changes))).code).toBe('id_reused');
    expect([await shop.fundsIn(), await shop.fundsIn(bank)]).toEqual([
      '40.00',
      '7714.00',
    ]);
  });

  test.each([0, 600])(
    'a correction goes before what was banked, and keeps it (waited %i s)',
    async waitedSeconds => {
      pass(3600);
      const wrong = await shop.owner.closeDay(
        shop.closing('1000', {banked: '60', waitedSeconds}),
      );
      await shop.void(wrong);
      const right = await shop.owner.closeDay(
        shop.closing('99', {replacesId: wrong.id}),
      );
      expect(right.cashCount).toMatchObject({
        difference: '-1.00',
        banked: {amount: '60.00'},
      });
      expect(await shop.fundsIn()).toBe('39.00');
    },
  );

  test('a correction onto another account leaves what was banked behind', async () => {
    const wrong = await shop.owner.closeDay(
      shop.closing('100', {banked: '60'}),
    );
    await shop.void(wrong);
    const right = await shop.owner.closeDay(
      shop.closing('7654', {
        replacesId: wrong.id,
        accountId: shop.bank.id,
        toAccountId: undefined,
      }),
    );
    expect(right.cashCount.banked).toBeNull();
    expect(await shop.fundsIn()).toBe('40.00');
  });
});

test('check-books finds a count that no longer holds', async () => {
  const {id} = await shop.countCash('90');
  const restate = total =>
    server.sql('update documents set total = $2 where id = $1', [id, total]);
  await restate(91);
  expect(await audit(server.databaseUrl, shop.company.id)).toContainEqual(
    expect.objectContaining({what: 'cash counted', rebuilt: '90.00'}),
  );
  await restate(90);
});

test.each(seedsOr(1, 2, 3))(
  'the books do not depend on the order of sending (seed %i)',
  async seed => {
    const dice = createDice(seed);
    const {till, bank, owner} = shop;
    const accounts = [till.id, bank.id];
    const start = server.clock.now().getTime();
    const events = Array.from({length: 40}, (_, at) => {
      const accountId = dice.one([till.id, ...accounts]);
      return {
        moment: start + (at + 1) * 90 * 60_000,
        kind: dice.one(['sale', 'sale', 'expense', 'move', 'count', 'close']),
        accountId,
        toAccountId: accounts.find(id => id !== accountId),
        amount: 2 * (1 + dice.below(200)),
        fate: dice.one(['stands', 'stands', 'stands', 'voided', 'corrected']),
        waits: dice.chance(0.6),
        posted: undefined,
      };
    });

    function post({kind, amount, accountId, toAccountId}, when) {
      const header = {accountId, ...when};
      const sum = String(amount);
      if (kind === 'sale') return shop.cashSale(sum, header);
      if (kind === 'expense') return shop.spend(sum, header);
      if (kind === 'count') return shop.countCash(sum, header);
      if (kind === 'move')
        return shop.post('fund_transfer', [{amount: sum}], {
          ...header,
          toAccountId,
        });
      const banked = when.replacesId ? '0' : String(amount / 2);
      return owner.closeDay(
        shop.closing(sum, {...header, toAccountId, banked}),
      );
    }
    async function send(event, when) {
      event.posted = await post(event, when);
      if (event.fate === 'stands') return;
      await shop.void(event.posted);
      if (event.fate === 'corrected')
        event.posted = await post(
          {...event, amount: event.amount + 1},
          {replacesId: event.posted.id},
        );
    }

    for (const event of events.filter(({waits}) => !waits)) {
      server.clock.set(new Date(event.moment).toISOString());
      await send(event, {});
    }
    const end = events.at(-1)!.moment + 60_000;
    server.clock.set(new Date(end).toISOString());
    const late = events.filter(({waits}) => waits);
    await Promise.all(
      [1, 2, 3].map(async () => {
        while (late.length > 0) {
          const [event] = late.splice(dice.below(late.length), 1);
          const waitedSeconds = (server.clock.now() - event.moment) / 1000;
          await send(event, {waitedSeconds});
        }
      }),
    );
    await shop.open('150');

    // The same events, simply taken in the order in which they happened.
    const held = {[till.id]: 150, [bank.id]: 7654};
    let short = 0;
    for (const {kind, accountId, toAccountId, fate, ...event} of events) {
      const amount = event.amount + Number(fate === 'corrected');
      const move = sum => {
        held[accountId] -= sum;
        held[toAccountId] += sum;
      };
      if (fate !== 'voided') {
        if (kind === 'sale') held[accountId] += amount;
        else if (kind === 'expense') held[accountId] -= amount;
        else if (kind === 'move') move(amount);
        else {
          const difference = amount - held[accountId];
          expect(await shop.differenceOf(event.posted)).toBe(
            `${difference}.00`,
          );
          short -= difference;
          held[accountId] = amount;
        }
      }
      if (kind === 'close') move(event.amount / 2);
    }
    expect(
      [
        await shop.fundsIn(till),
        await shop.fundsIn(bank),
        await cashShort(),
      ].map(Number),
    ).toEqual([held[till.id], held[bank.id], short]);
  },
);
