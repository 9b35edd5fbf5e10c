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
import {setMemberCard, setPartner, setRefund, withDefaults} from './header';
import {
  changeLine,
  removeLine,
  restoreLine,
  stepLine,
  withFigures,
  withUnit,
} from './lines';
import {reprice} from './prices';
import {stockOutlook, takesEarlierPlace} from './stockOutlook';

const column = (draft, field) => draft.lines.map(line => line[field]);
const retype = (draft, index, figures) =>
  changeLine(draft, draft.lines[index].id, line =>
    withFigures(line, {...line, ...figures}),
  );
const both = withProduct(withProduct(draftOf('sale'), milk), tea);

describe('lines', () => {
  test('a product added again is one more, and its case is a line of its own', () => {
    const draft = withProduct(withProduct(both, milk), milk, {unit: 'case'});
    expect(column(draft, 'qty')).toEqual(['2', '1', '1']);
    expect(draft.lines[2]).toMatchObject({
      unit: 'case',
      baseUnit: 'carton',
      factor: '12.000',
      price: '24.0000',
    });
  });

  test('only a count steps down to 0', () => {
    const twiceDown = draft =>
      stepLine(stepLine(draft, draft.lines[0].id, -1), draft.lines[0].id, -1);
    expect(twiceDown(both).lines[0].qty).toBe('1');
    expect(twiceDown(withProduct(draftOf('count'), milk)).lines[0].qty).toBe(
      '0',
    );
  });

  test('undoing a removal puts the line back in its place, once, and keeps later changes', () => {
    const {id} = both.lines[0];
    const later = withProduct(removeLine(both, id), tea);
    const undone = restoreLine(restoreLine(later, both, id), both, id);
    expect(column(undone, 'name')).toEqual([milk.name, tea.name]);
    expect(column(undone, 'qty')).toEqual(['1', '2']);
  });

  test.each([
    ['sale', '21', {kind: 'short', qty: '20'}],
    ['sale', '16', {kind: 'low', qty: '9.000'}],
    ['sale', '15', undefined],
    ['transfer', '16', undefined],
    ['purchase', '76', {kind: 'over', qty: '101.000'}],
    ['purchase', '75', undefined],
  ])(
    'with 20 here and 25 in all, a %s of %s warns of %o',
    (type, units, outlook) => {
      expect(
        stockOutlook(type, milk, units, {here: '20', everywhere: '25'}),
      ).toEqual(outlook);
    },
  );

  test('today’s stock says nothing of a correction that keeps its date', () => {
    const sale = {...draftOf('sale'), date: '2025-03-01'};
    const correction = {...sale, replaces: {date: sale.date}};
    const redated = {...correction, date: '2025-03-02'};
    expect([sale, correction, redated].map(takesEarlierPlace)).toEqual([
      false,
      true,
      false,
    ]);
  });
});

describe('prices', () => {
  const lastOf = ({id, unit}, price) => [
    {
      partnerId: cafe.id,
      productId: id,
      unit,
      factor: '1',
      price,
      discount: '0',
    },
  ];
  const lastPrices = {
    [milk.id]: lastOf(milk, '1.5'),
    [tea.id]: lastOf(tea, '7'),
  };

  test.each([
    ['sale', {source: 'retail'}, '2.1000'],
    ['sale', {source: 'wholesale'}, '1.8000'],
    ['sale', {source: 'last'}, '2.1000'],
    ['sale_return', {source: 'last'}, '2.1000'],
    ['purchase', {source: 'last'}, '1.2000'],
    ['purchase_return', {source: 'last'}, '1.2000'],
    ['transfer', {source: 'retail'}, '0'],
  ])('a %s priced by %o starts at %s', (type, pricing, price) => {
    expect(withProduct(draftOf(type), milk, {pricing}).lines[0].price).toBe(
      price,
    );
  });

  test.each([
    ['sale', 'last', {retailPrice: '0.00'}, '1.8000'],
    ['sale', 'wholesale', {wholesalePrice: '0.00'}, '2.1000'],
    ['purchase', 'last', {costPrice: '0.0000'}, '0.0000'],
  ])(
    'a %s by the %s price of a product with %o starts at %s',
    (type, source, lacking, price) => {
      const product = {...milk, ...lacking};
      const draft = withProduct(draftOf(type), product, {pricing: {source}});
      expect(column(draft, 'price')).toEqual([price]);
    },
  );

  test('last prices come and go with the partner, but never over a typed price', () => {
    const typed = retype(both, 1, {price: '7.5'});
    const theirs = reprice(setPartner(typed, cafe), lastPrices);
    expect(column(theirs, 'price')).toEqual(['1.5000', '7.5']);
    expect(reprice(theirs, lastPrices)).toBe(theirs);
    expect(column(setPartner(theirs, null), 'price')).toEqual([
      '2.1000',
      '7.5',
    ]);
  });

  test('another unit takes its own list price, or the rate of a typed one', () => {
    const asCase = ({lines}) =>
      withUnit(
        both,
        lines[0],
        {product: milk, pack: milk.packs[0]},
        {source: 'retail'},
      );
    expect(asCase(both).price).toBe('24.0000');
    expect(asCase(retype(both, 0, {price: '1.9'})).price).toBe('22.8000');
  });
});

describe('the header', () => {
  test('a card discounts every line not discounted by hand, later ones too', () => {
    const card = {id: idOf(5), cardNo: 'M1', holder: 'Mia', discount: '0.05'};
    const carded = setMemberCard(retype(both, 1, {discount: '0.2'}), card);
    const draft = withProduct(carded, milk, {unit: 'case'});
    expect(column(draft, 'discount')).toEqual(['0.05', '0.2', '0.05']);
    expect(column(setMemberCard(draft, null), 'discount')).toEqual([
      '0',
      '0.2',
      '0',
    ]);
  });

  test('defaults fill only the fields that the type has, with active records', () => {
    const config = {defaultWarehouseId: store.id, defaultAccountId: till.id};
    const lists = tillIsActive => ({
      warehouses: [{...store, active: true}],
      accounts: [
        {...bank, active: true},
        {...till, active: tillIsActive},
      ],
    });
    expect(withDefaults(draftOf('sale'), config, lists(true))).toMatchObject({
      warehouse: store,
      account: till,
    });
    expect(
      withDefaults(draftOf('receipt'), config, lists(false)),
    ).toMatchObject({warehouse: null, account: bank});
    expect(
      withDefaults(draftOf('count'), config, lists(true)).account,
    ).toBeNull();
  });

  test('no default picks no account, and nor does a deactivated one with several to choose from', () => {
    const accountOf = (defaultAccountId, ...accounts) =>
      withDefaults(
        draftOf('sale'),
        {defaultWarehouseId: null, defaultAccountId},
        {
          warehouses: [],
          accounts: accounts.map(account => ({active: true, ...account})),
        },
      ).account;
    expect(accountOf(null, till)).toBeNull();
    expect(accountOf(null, bank, till)).toBeNull();
    const safe = {id: idOf(9), name: 'Safe', active: false};
    expect(accountOf(safe.id, bank, safe, till)).toBeNull();
  });

  test('a transfer goes to the other account, where there is just one', () => {
    const config = {defaultWarehouseId: null, defaultAccountId: till.id};
    const destination = (...accounts) =>
      withDefaults(draftOf('fund_transfer'), config, {
        warehouses: [],
        accounts: accounts.map(account => ({...account, active: true})),
      }).toAccount;
    expect(destination(bank, till)).toEqual(bank);
    expect(destination(till)).toBeNull();
    expect(destination(bank, till, {id: idOf(9), name: 'Safe'})).toBeNull();
  });

  test('marking a receipt a refund drops its customer and categories, and keeps its amounts', () => {
    const line = {
      id: 'a',
      amount: '5.00',
      category: {id: idOf(6), name: 'Interest'},
      account: null,
    };
    expect(
      setRefund(draftOf('receipt', {partner: cafe, moneyLines: [line]}), true),
    ).toMatchObject({
      partner: null,
      moneyLines: [{amount: '5.00', category: null}],
    });
  });
});
