import {describe, expect, test} from 'vitest';
import {
  bank,
  cafe,
  draftOf,
  idOf,
  milk,
  store,
  tea,
  till,
  withProduct,
} from '../../../test/support/sampleDrafts';
import {invalid} from '../checks/refusal';
import {fillCount, keepCount, keepDifference} from './count';
import {restDraft} from './derived';
import {creditLeft, draftFigures, outgoings} from './figures';
import {removeLine, stepLine} from './lines';
import {inlineErrorsOf} from './inlineErrors';
import {draftProblems, requestOf} from './request';

const ANY = {requiredFields: [], waiveLimit: null};
const sale = [milk, tea, tea].reduce(
  (draft, product) => withProduct(draft, product),
  draftOf('sale', {warehouse: store, account: till}),
);
const [milkLine, teaLine] = sale.lines;
const amount = (figure, account = null) => ({
  id: figure,
  amount: figure,
  category: null,
  account,
});

describe('figures', () => {
  test.each([
    ['a walk-in pays in full', {}, '18.10', '0.00'],
    ['less what is rounded off', {waived: '0.10'}, '18.00', '0.00'],
    ['a customer starts on credit', {partner: cafe}, '0.00', '18.10'],
    ['or pays in full', {partner: cafe, paid: 'full'}, '18.10', '0.00'],
    [
      'or in part',
      {partner: cafe, paid: '10', waived: '0.10'},
      '10.00',
      '8.00',
    ],
  ])('%s', (_, header, paid, owed) => {
    const draft = {...sale, ...header};
    expect(draftFigures(draft)).toMatchObject({total: '18.10', paid, owed});
    expect(draftProblems(draft, ANY)).toEqual({});
  });

  test('credit left counts what this sale would add', () => {
    const draft = {...sale, partner: cafe};
    expect(
      creditLeft(draft, draftFigures(draft), {
        creditLimit: '100',
        receivable: '90',
      }).toString(),
    ).toBe('-8.1');
  });

  test('a payment draws on each line’s account', () => {
    const payment = draftOf('payment', {
      account: till,
      moneyLines: [amount('1'), amount('2', bank), amount('4')],
    });
    expect([...outgoings(payment, '7')].map(String)).toEqual([
      `${till.id},5`,
      `${bank.id},2`,
    ]);
    expect(outgoings(sale, '18.10').size).toBe(0);
  });
});

describe('problems found without the server', () => {
  test.each([
    [{lines: []}, ANY, {lines: 'required'}],
    [{paid: '5'}, ANY, {partnerId: 'required_on_credit'}],
    [{paid: '19'}, ANY, {paid: 'exceeds_total'}],
    [
      {waived: '1.10'},
      {...ANY, waiveLimit: '1.00'},
      {waived: 'over_waive_limit'},
    ],
    [{note: ' '}, {...ANY, requiredFields: ['note']}, {note: 'required'}],
  ])('%o', (change, rules, problems) => {
    expect(draftProblems({...sale, ...change}, rules)).toEqual(problems);
  });
});

describe('a partial inspection', () => {
  const inspection = {
    mode: 'partial',
    state: 'partial',
    inspected: {[teaLine.id]: '1'},
  };
  const draft = {
    ...sale,
    partner: cafe,
    paid: '10',
    date: '2027-01-07',
    inspection,
  };

  test('posts what was inspected, and holds the payment against the new total', () => {
    expect(requestOf(draft).lines).toMatchObject([
      {productId: tea.id, qty: '1'},
    ]);
    expect(draftProblems(draft, ANY)).toEqual({paid: 'exceeds_total'});
  });

  test('leaves the rest as an unpaid, undated and uninspected order', () => {
    expect(restDraft(draft, idOf(7))).toMatchObject({
      id: idOf(7),
      partner: cafe,
      paid: null,
      date: null,
      inspection: null,
      lines: [
        {name: milk.name, qty: '1'},
        {name: tea.name, qty: '1'},
      ],
    });
    expect(restDraft(sale, idOf(7))).toBeUndefined();
  });

  test('does not shift an error onto a line that was left out', () => {
    const {error} = invalid({'lines.0.productId': 'inactive'}).body;
    expect([...inlineErrorsOf(draft, {draft, error}).lines.keys()]).toEqual([
      teaLine.id,
    ]);
  });
});

describe('inline errors', () => {
  test('each stays until its own field or line is changed', () => {
    const {error} = invalid({
      note: 'required',
      date: 'future_date',
      'lines.1.price': 'too_large',
    }).body;
    const edited = removeLine({...sale, note: 'Back door'}, milkLine.id);
    const {fields, lines} = inlineErrorsOf(edited, {draft: sale, error});
    expect(fields).toEqual({date: 'future_date'});
    expect(lines.get(teaLine.id)).toMatchObject({
      field: 'price',
      problem: 'too_large',
    });
  });

  test('a shortage stays until the quantity fits', () => {
    const refused = {
      draft: sale,
      error: {
        code: 'insufficient_stock',
        products: [{productId: tea.id, available: '1'}],
      },
    };
    expect([
      ...inlineErrorsOf(stepLine(sale, teaLine.id, 1), refused).lines.keys(),
    ]).toEqual([teaLine.id]);
    expect(
      inlineErrorsOf(stepLine(sale, teaLine.id, -1), refused).lines.size,
    ).toBe(0);
  });

  test('one that fits no field or line is still shown', () => {
    const error = {code: 'forbidden'};
    expect(inlineErrorsOf(sale, {draft: sale, error}).whole).toBe(error);
  });
});

describe('a count', () => {
  const count = withProduct(
    withProduct(draftOf('count', {warehouse: store}), milk, {
      unit: 'case',
      onHand: '14',
    }),
    milk,
    {onHand: '99'},
  );
  const refused = {
    draft: count,
    error: {
      code: 'book_changed',
      products: [{productId: milk.id, bookQty: '11'}],
    },
  };

  test('holds all of a product’s lines against the quantity first shown', () => {
    expect(requestOf(count).lines).toMatchObject([
      {countedQty: '1', bookQty: '14'},
      {countedQty: '1', bookQty: '14'},
    ]);
  });

  test.each([
    [
      keepCount,
      [
        {unit: 'case', countedQty: '1', bookQty: '11'},
        {unit: 'carton', countedQty: '1', bookQty: '11'},
      ],
    ],
    [keepDifference, [{unit: 'carton', countedQty: '10', bookQty: '11'}]],
  ])('of 13 against 14 answers a sale of 3 with %o', (keep, lines) => {
    const answered = keep(count, milk.id, '11');
    expect(requestOf(answered).lines).toMatchObject(lines);
    expect(inlineErrorsOf(count, refused).lines.size).toBe(2);
    expect(inlineErrorsOf(answered, refused).lines.size).toBe(0);
  });

  test('is filled around what is counted already, and never below zero', () => {
    const holdings = [
      {lineId: 'a', product: milk, onHand: '14'},
      {lineId: 'b', product: tea, onHand: '-2'},
    ];
    expect(fillCount(count, holdings, 'books').lines).toMatchObject([
      ...count.lines,
      {qty: '0', bookQty: '-2'},
    ]);
    expect(fillCount(draftOf('count'), holdings, 'books').lines[0].qty).toBe(
      '14',
    );
    expect(fillCount(draftOf('count'), holdings, 'zero').lines[0].qty).toBe(
      '0',
    );
  });
});
