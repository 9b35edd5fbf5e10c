import {shiftDay} from '@stockslip/core/dates/calendar';
import {documentTotal} from '@stockslip/core/documents/amounts';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import type {DocumentType} from '@stockslip/core/documents/types';
import {dec, fixed, min} from '@stockslip/core/numbers/decimal';
import fc from 'fast-check';

export const FIRST_DAY = '2025-02-20';
const DAYS = 14;
export const LAST_DAY = shiftDay(FIRST_DAY, DAYS - 1);

/** A story's documents name these by key. `cast.ts` makes them in a company. */
export const cast = {
  products: {
    beans: {costPrice: '11.2'},
    milk: {costPrice: '0.9333', packs: [{unit: 'case', factor: '12'}]},
    cups: {costPrice: '0', packs: [{unit: 'case', factor: '3'}]},
    sugar: {costPrice: '2.5'},
  },
  partners: {
    cafe: {kind: 'customer', creditDays: 3},
    hotel: {
      kind: 'both',
      creditDays: 7,
      openingReceivable: '120.50',
      openingPayable: '15.00',
    },
    roaster: {kind: 'supplier', creditDays: 5, openingPayable: '310.00'},
    // Deep in credit on both sides, so that a refund is allowed in any order.
    club: {
      kind: 'both',
      openingReceivable: '-900000.00',
      openingPayable: '-900000.00',
    },
  },
  warehouses: {shop: {}, van: {}},
  accounts: {till: {openingBalance: '200.00'}, bank: {}},
  categories: {
    rent: {kind: 'expense'},
    fuel: {kind: 'expense'},
    interest: {kind: 'income'},
  },
  cards: {gold: {}},
} as const;

export type Step =
  {post: DocumentRequest} | {void: string} | {close: string | null};

export interface Story {
  allowNegative: DocumentType[];
  steps: Step[];
}

/** Choices, read one after another from random numbers. */
function chooser(numbers: number[]) {
  let next = 0;
  const below = (bound: number) => numbers[next++ % numbers.length]! % bound;
  const decimal = (most: number, places: number) =>
    dec(`${1 + below(most * 10 ** places)}e-${places}`).toFixed();
  return {
    below,
    decimal,
    one: <Option>(...options: Option[]) => options[below(options.length)]!,
    some: <Item>(make: () => Item) => Array.from({length: 1 + below(3)}, make),
  };
}

type Choose = ReturnType<typeof chooser>;
type Body = Omit<DocumentRequest, 'id' | 'type'>;

function goods(choose: Choose, most: number) {
  const productId = choose.one(...Object.keys(cast.products));
  const hasPacks = productId === 'milk' || productId === 'cups';
  return hasPacks && choose.below(4) === 0
    ? {productId, unit: 'case', qty: choose.decimal(2, 0)}
    : {productId, qty: choose.decimal(most, choose.one(0, 0, 0, 3))};
}

function settle(
  choose: Choose,
  lines: Body['lines'],
  partnerId: Body['partnerId'],
  mayWaive = false,
): Body {
  const total = documentTotal(lines);
  const waived =
    mayWaive && choose.below(3) === 0
      ? min(total, dec(choose.decimal(1, 2)))
      : dec('0');
  const share = partnerId ? choose.one('0', '0', '0.4', '1') : '1';
  return {
    partnerId,
    accountId: choose.one('till', 'bank'),
    paid: fixed(total.minus(waived).times(share), 'amount'),
    waived: fixed(waived, 'amount'),
    lines,
  };
}

const trade =
  (partners: string[], most: number, mayWaive: boolean) =>
  (choose: Choose): Body => {
    const lines = choose.some(() => ({
      ...goods(choose, most),
      price: choose.below(12) ? choose.decimal(30, choose.one(2, 2, 4)) : '0',
      discount: choose.one('0', '0', '0.05', '0.333'),
    }));
    return {
      warehouseId: choose.one('shop', 'shop', 'van'),
      ...settle(choose, lines, choose.one(undefined, ...partners), mayWaive),
    };
  };

const sold = ['cafe', 'hotel'];
const bought = ['roaster', 'hotel'];

const returnOf =
  (type: DocumentType, partners: string[]) =>
  (choose: Choose, earlier: DocumentRequest[]): Body => {
    const sources = earlier.filter(document => document.type === type);
    if (sources.length === 0 || choose.below(3) === 0)
      return trade(partners, 4, false)(choose);
    const source = choose.one(...sources);
    const line = choose.one(...source.lines);
    const date = shiftDay(source.date!, choose.below(4));
    return {
      sourceId: source.id,
      date: date > LAST_DAY ? [LAST_DAY, source.date].sort()[1] : date,
      warehouseId: choose.one('shop', 'van'),
      ...settle(
        choose,
        [{...line, qty: choose.one('1', line.qty)}],
        source.partnerId,
      ),
    };
  };

const settlement =
  (partners: string[], income?: string) =>
  (choose: Choose): Body => {
    const refund = choose.below(5) === 0;
    return {
      refund,
      partnerId: refund ? 'club' : choose.one(...partners),
      accountId: 'till',
      waived: choose.one('0', '0', choose.decimal(1, 2)),
      lines: choose.some(() => ({
        amount: choose.decimal(40, 2),
        accountId: choose.one(undefined, 'bank'),
        categoryId: refund
          ? undefined
          : choose.one(undefined, undefined, income),
      })),
    };
  };

const expenses = (choose: Choose) =>
  choose.some(() => ({
    categoryId: choose.one('rent', 'fuel'),
    amount: choose.decimal(60, 2),
  }));

const bodies: Record<
  DocumentType,
  (choose: Choose, earlier: DocumentRequest[]) => Body
> = {
  sale: choose => ({
    ...trade(sold, 6, true)(choose),
    memberCardId: choose.one(undefined, 'gold'),
  }),
  purchase: trade(bought, 12, true),
  sale_return: returnOf('sale', sold),
  purchase_return: returnOf('purchase', bought),
  transfer: choose => ({
    ...choose.one(
      {warehouseId: 'shop', toWarehouseId: 'van'},
      {warehouseId: 'van', toWarehouseId: 'shop'},
    ),
    lines: choose.some(() => goods(choose, 4)),
  }),
  count: choose => ({
    warehouseId: choose.one('shop', 'van'),
    lines: choose.some(() => {
      const {qty, ...line} = goods(choose, 12);
      return {...line, countedQty: choose.one('0', qty, qty)};
    }),
  }),
  receipt: settlement(sold, 'interest'),
  payment: settlement(bought),
  cash_expense: choose => ({
    accountId: 'till',
    partnerId: choose.one(undefined, 'cafe', 'roaster'),
    lines: expenses(choose),
  }),
  general_expense: choose =>
    settle(choose, expenses(choose), choose.one(undefined, ...bought)),
  fund_transfer: choose => ({
    ...choose.one(
      {accountId: 'till', toAccountId: 'bank'},
      {accountId: 'bank', toAccountId: 'till'},
    ),
    lines: [{amount: choose.decimal(90, 2)}],
  }),
};

const TYPES = [
  ...Object.keys(bodies),
  'purchase',
  'purchase',
  'purchase',
  'sale',
  'sale',
  'sale',
  'sale_return',
] as DocumentType[];

interface Pace {
  types: DocumentType[];
  /** How many days after the first a step is dated. */
  dayOf(choose: Choose, index: number): number;
}

const inNoOrder: Pace = {types: TYPES, dayOf: choose => choose.below(DAYS)};

/** Five steps a day, a quarter of them back-dated, so that replays stay short however long the story. */
export const dayByDay: Pace = {
  types: TYPES,
  dayOf: (choose, index) =>
    Math.floor(index / 5) - (choose.below(4) ? 0 : 1 + choose.below(5)),
};

/** Mostly sales of one date, which a server posts in groups. */
export const inARush: Pace = {
  types: ['purchase', 'sale', 'sale', 'sale'],
  dayOf: (_, index) => Math.floor(index / 100),
};

function toSteps(choices: number[][], {types, dayOf}: Pace) {
  const documents: DocumentRequest[] = [];
  return choices.map(chooser).map((choose, index): Step => {
    const roll = choose.below(100);
    if (roll < 14 && documents.length > 0)
      return {void: choose.one(...documents.slice(-100)).id};
    if (roll >= 96)
      return {close: choose.one(null, shiftDay(FIRST_DAY, choose.below(3)))};
    const type = choose.one(...types);
    const post = {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      type,
      date: shiftDay(FIRST_DAY, dayOf(choose, index)),
      ...bodies[type](choose, documents.slice(-40)),
    };
    documents.push(post);
    return {post};
  });
}

const exactly = <Item>(count: number, item: fc.Arbitrary<Item>) =>
  fc.array(item, {minLength: count, maxLength: count});

/** Documents, with voids and closings. Some steps will be refused. */
export function storyOf(seed: number, length: number, pace = inNoOrder): Story {
  const stories = fc.record({
    allowNegative: fc.subarray<DocumentType>([
      'sale',
      'purchase',
      'transfer',
      'purchase_return',
    ]),
    steps: exactly(length, exactly(41, fc.noBias(fc.nat(999_999_999)))).map(
      choices => toSteps(choices, pace),
    ),
  });
  return fc.sample(stories, {seed, numRuns: 1})[0]!;
}
