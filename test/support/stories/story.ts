import {shiftDay} from '@stockslip/core/dates/calendar';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import type {DocumentType} from '@stockslip/core/documents/types';
import {dec, fixed, min, type Decimal} from '@stockslip/core/numbers/decimal';
import fc from 'fast-check';
import {CENT, written} from './arithmetic';
import {billOf} from './bills';
import {createJudge} from './judge';
import {cast, isService} from './records';
import {withFigures} from './shares';
import type {Step} from './steps';
import {deliveryOf, editOf, orderFor, withBatches} from './wholesaleGoods';
import {
  atCheckout,
  bankedAfter,
  cashCount,
  MONEY_BODIES,
} from './wholesaleMoney';

export const FIRST_DAY = '2025-02-20';
const DAYS = 14;
export const LAST_DAY = shiftDay(FIRST_DAY, DAYS - 1);

export interface Story {
  allowNegative: DocumentType[];
  /** Whether the company has tax rates. */
  taxed: boolean;
  /** Whether it rounds cash and has dated opening debts. */
  wholesale?: boolean;
  /** Whether it has dated products. */
  dated?: boolean;
  steps: Step[];
}

/** Choices, read one after another from random numbers. */
function chooser(numbers: number[], taxed: boolean) {
  let next = 0;
  const below = (bound: number) => numbers[next++ % numbers.length]! % bound;
  const decimal = (most: number, places: number) =>
    dec(`${1 + below(most * 10 ** places)}e-${places}`).toFixed();
  return {
    taxed,
    below,
    decimal,
    one: <Option>(...options: Option[]) => options[below(options.length)]!,
    some: <Item>(make: () => Item) => Array.from({length: 1 + below(3)}, make),
  };
}

type Choose = ReturnType<typeof chooser>;
type Body = Omit<DocumentRequest, 'id' | 'type'>;

function goods(choose: Choose, most: number) {
  const productId = choose.one('beans', 'milk', 'cups', 'sugar');
  const hasPacks = productId === 'milk' || productId === 'cups';
  return hasPacks && choose.below(4) === 0
    ? {productId, unit: 'case', qty: choose.decimal(2, 0)}
    : {productId, qty: choose.decimal(most, choose.one(0, 0, 0, 3))};
}

const paidOf = (choose: Choose, due: Decimal, partnerId: Body['partnerId']) =>
  fixed(
    due.times(partnerId ? choose.one('0', '0', '0.4', '1') : '1'),
    'amount',
  );

/** In a taxed story, gives some lines a rate of their own, or none, and says what kind the prices are. */
function rated(choose: Choose, bill: Body): Body {
  if (!choose.taxed) return bill;
  const rates = [...Object.keys(cast.taxRates), 'none'];
  const usual = choose.one(...rates);
  return {
    ...bill,
    taxIncluded: choose.one(undefined, false, true, true),
    lines: bill.lines.map(line =>
      (line.price || line.categoryId) && choose.below(5) < 2
        ? {...line, taxRateId: choose.one(usual, usual, choose.one(...rates))}
        : line,
    ),
  };
}

/** Now and then a supplier's tax is a cent or two out, nothing, the most that is allowed, or more. */
function invoiced(choose: Choose, unrated: Body): Body {
  const bill = rated(choose, unrated);
  if (!choose.taxed || choose.below(2)) return bill;
  const taxes = Object.entries(billOf(bill, true).taxes)
    .slice(choose.one(0, 0, 1))
    .map(([taxRateId, {tax, worth}]) => {
      const near = tax + CENT * choose.one(1n, 2n, tax ? -1n : 0n);
      const far = choose.one(0n, worth, worth + CENT);
      return {taxRateId, tax: written(choose.below(4) ? near : far)};
    });
  return {...bill, taxes};
}

function settle(choose: Choose, bill: Body, mayWaive = false): Body {
  const total = dec(written(billOf(bill, choose.taxed).total));
  const waived =
    mayWaive && choose.below(3) === 0
      ? min(total, dec(choose.decimal(1, 2)))
      : dec('0');
  return {
    ...bill,
    accountId: choose.one('till', 'bank'),
    paid: paidOf(choose, total.minus(waived), bill.partnerId),
    waived: fixed(waived, 'amount'),
  };
}

const trade =
  (partners: string[], most: number, withTax = rated) =>
  (choose: Choose): Body => {
    const carriage = {productId: 'carriage', qty: choose.decimal(2, 0)};
    const items = choose.some(() => goods(choose, most));
    const carried = choose.one(
      [carriage],
      [carriage, ...items],
      [...items, carriage],
      [carriage, ...items, carriage],
    );
    const lines = (choose.below(3) ? items : carried).map(item => ({
      ...item,
      price: choose.below(12) ? choose.decimal(30, choose.one(2, 2, 4)) : '0',
      discount: choose.one('0', '0', '0.05', '0.333'),
    }));
    // Samples, which share their freight by quantity.
    if (choose.below(20) === 0)
      for (const line of lines) if (!isService(line)) line.price = '0';
    const partnerId = choose.one(undefined, ...partners);
    return {
      warehouseId: choose.one('shop', 'shop', 'van'),
      ...settle(choose, withTax(choose, {partnerId, lines}), true),
    };
  };

const card = (choose: Choose) => ({
  memberCardId: choose.one(undefined, 'gold'),
});

const sold = ['cafe', 'hotel', 'abroad'];
const bought = ['roaster', 'hotel', 'abroad'];

/**
 * A return's cents depend on the returns that stood when it was posted. So that
 * a story can be retold from what stands, a source has either one return, or
 * several of one date that are never voided, unless its pace says so.
 */
const isReturnedInPieces = (sourceId?: string | null) =>
  /[02468]$/.test(sourceId ?? '');

function returnedLine(choose: Choose, {id, lines}: DocumentRequest) {
  const sourceLine = choose.below(lines.length);
  const {price, discount, expiresOn, lot, ...line} = lines[sourceLine]!;
  const isAlone =
    lines.filter(other => other.productId === line.productId).length === 1;
  const part = dec(line.qty!).div(choose.one('3', '7')).toFixed(3, 3);
  if (isReturnedInPieces(id) && choose.below(3))
    return {...line, sourceLine, qty: part};
  return choose.one<Body['lines'][number]>(
    {...line, sourceLine},
    {...line, sourceLine, qty: dec(line.qty!).plus('0.001').toFixed()},
    {...line, sourceLine, qty: '1', unit: undefined},
    {...line, sourceLine, qty: choose.decimal(1, 3)},
    {...line, price, discount, qty: '1', ...(!isAlone && {sourceLine})},
  );
}

const returnOf =
  (type: DocumentType, partners: string[]) =>
  (choose: Choose, earlier: DocumentRequest[]): Body => {
    const returnsOf = (id: string) =>
      earlier.filter(one => one.sourceId === id);
    const sources = earlier.filter(
      one =>
        one.type === type &&
        (isReturnedInPieces(one.id) || returnsOf(one.id).length === 0),
    );
    if (sources.length === 0 || choose.below(3) === 0)
      return {
        ...trade(partners, 4)(choose),
        ...(type === 'sale' && card(choose)),
      };
    const source = choose.one(...sources);
    const {id: sourceId, partnerId} = source;
    const date = shiftDay(
      source.date!,
      isReturnedInPieces(sourceId) ? 1 : choose.below(4),
    );
    const lines = Array.from({length: choose.one(1, 1, 2)}, () =>
      returnedLine(choose, source),
    );
    const bills = [];
    for (const post of [source, ...returnsOf(sourceId), {sourceId, lines}])
      bills.push(withFigures(post, bills, choose.taxed));
    const {total, waived} = bills.at(-1);
    return {
      sourceId,
      partnerId,
      date: date > LAST_DAY ? [LAST_DAY, source.date].sort()[1] : date,
      warehouseId: choose.one('shop', 'van', undefined),
      accountId: choose.one('till', 'bank'),
      paid: paidOf(choose, dec(written(total - waived)), partnerId),
      lines,
    };
  };

const settlement =
  (partners: string[], income?: string) =>
  (choose: Choose): Body => {
    const refund = choose.below(5) === 0;
    const waived = choose.one('0', '0', '0', choose.decimal(1, 2));
    const debtor = waived === '0' ? choose.one(...partners) : 'chain';
    const body = {
      refund,
      partnerId: refund ? 'club' : debtor,
      accountId: 'till',
      waived,
      lines: choose.some(() => ({
        amount: choose.decimal(40, 2),
        accountId: choose.one(undefined, 'bank'),
        categoryId: refund
          ? undefined
          : choose.one(undefined, undefined, income),
      })),
    };
    return income ? rated(choose, body) : body;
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
    ...trade(sold, 6)(choose),
    ...card(choose),
  }),
  purchase: trade(bought, 12, invoiced),
  sale_return(choose, earlier) {
    const body = returnOf('sale', sold)(choose, earlier);
    const lines = body.lines.map(line =>
      choose.below(4) === 0 ? {...line, damaged: true} : line,
    );
    return {...body, lines};
  },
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
  write_off: choose => ({
    warehouseId: choose.one('shop', 'van'),
    reason: choose.one('damaged', 'own_use'),
    lines: choose.some(() => goods(choose, 2)),
  }),
  receipt: settlement(sold, 'interest'),
  payment: settlement(bought),
  cash_expense: choose =>
    invoiced(choose, {
      accountId: 'till',
      partnerId: choose.one(undefined, 'cafe', 'roaster'),
      lines: expenses(choose),
    }),
  general_expense: choose =>
    settle(
      choose,
      invoiced(choose, {
        partnerId: choose.one(undefined, ...bought),
        lines: expenses(choose),
      }),
    ),
  cash_count: cashCount,
  fund_transfer: choose => ({
    ...choose.one(
      {accountId: 'till', toAccountId: 'bank'},
      {accountId: 'bank', toAccountId: 'till'},
    ),
    lines: [{amount: choose.decimal(90, 2)}],
  }),
};

const TYPES = [
  ...Object.keys(bodies).filter(type => type !== 'cash_count'),
  'purchase',
  'purchase',
  'purchase',
  'sale',
  'sale',
  'sale',
  'sale_return',
  'purchase_return',
] as DocumentType[];

interface Pace {
  types: DocumentType[];
  /** One of a source's several returns may be voided, so the story cannot be retold. */
  voidsPieces?: boolean;
  /** How many days after the first a step is dated. */
  dayOf(choose: Choose, index: number): number;
}

const inNoOrder: Pace = {types: TYPES, dayOf: choose => choose.below(DAYS)};

/** Five steps a day, a quarter of them back-dated, so that replays stay short however long the story. */
export const dayByDay: Pace = {
  types: TYPES,
  voidsPieces: true,
  dayOf: (choose, index) =>
    Math.floor(index / 5) - (choose.below(4) ? 0 : 1 + choose.below(5)),
};

/** Mostly sales of one date, which queue for one account and one counter. */
export const inARush: Pace = {
  types: ['purchase', 'sale', 'sale', 'sale'],
  dayOf: (_, index) => Math.floor(index / 100),
};

/** Few bills, each returned bit by bit. */
export const backAndForth: Pace = {
  types: ['sale', 'purchase'].flatMap(type => [
    type,
    ...Array(6).fill(`${type}_return`),
  ]),
  voidsPieces: true,
  dayOf: choose => 3 + choose.below(3),
};

/** Where a clock is moved on by this much at each step, what waited lands between the others. */
export const SECONDS_A_STEP = 600;

const idOf = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

const ORDERED = {sale: 'customer', purchase: 'supplier'};

/** Now and then a wholesaler writes, edits or closes an order. */
function orderStep(choose: Choose, index: number, {orders}): Step | undefined {
  const order = choose.one(...orders.all().slice(-4));
  const roll = choose.below(100);
  if (roll < 6 || !order) {
    const type = choose.one('sale', 'purchase');
    const partnerId = choose.one(...(type === 'sale' ? sold : bought));
    const bill = {...bodies[type](choose, []), type, partnerId};
    return {order: orderFor(choose, idOf(index), bill)};
  }
  if (roll < 11) return {edit: editOf(choose, order, `Edit ${index}`)};
  if (roll < 13) return {giveUp: order.id};
}

/** What a wholesaler may post in place of a plain document: one about bills, cards or cash, or a delivery. */
function wholesaleBody(choose: Choose, type, replaced, judge) {
  if (replaced?.settles) {
    const {partnerId, accountId, settles, lines} = replaced;
    return {partnerId, accountId, settles, lines};
  }
  if (!replaced && choose.below(4) === 0)
    return choose.one(...MONEY_BODIES)(choose, judge);
  const order = choose.one(
    ...judge.orders
      .all()
      .filter(({kind}) => kind === ORDERED[type])
      .slice(-2),
  );
  if (order && choose.below(3) === 0)
    return settle(choose, deliveryOf(choose, order, judge.orders), true);
  // The same bill again, so that the money that named it has somewhere to go.
  if (replaced?.partnerId && type in ORDERED && choose.below(2)) {
    const {partnerId, warehouseId, taxIncluded, lines} = replaced;
    const plain = lines.map(({expiresOn, lot, ...line}) => line);
    return settle(choose, {partnerId, warehouseId, taxIncluded, lines: plain});
  }
}

/** A post with its batches, and as it is really paid. */
function wholesaleStep(choose: Choose, plain: DocumentRequest, judge): Step {
  const post = atCheckout(choose, withBatches(choose, plain, judge), judge);
  // Or a correction would deliver the order of the document that it replaces.
  if (post.replacesId && post.type in ORDERED) post.orderId ??= null;
  const atOrderPrices = Boolean(post.orderId) && choose.below(2) === 0;
  return {post, banked: bankedAfter(choose, post), atOrderPrices};
}

/** The documents whose void reaches furthest: deliveries, receipts that name bills, and those bills. */
function tiedAmong(documents: DocumentRequest[], judge) {
  const named = documents.flatMap(({settles}) => settles ?? []);
  return documents
    .filter(({id}) => judge.standingBill(id))
    .filter(
      ({id, orderId, settles}) =>
        orderId || settles || named.some(({documentId}) => documentId === id),
    );
}

function toSteps(
  choices: number[][],
  {types, dayOf, voidsPieces}: Pace,
  story: Omit<Story, 'steps'>,
) {
  const documents: DocumentRequest[] = [];
  const voided: DocumentRequest[] = [];
  const judge = createJudge(story);

  function nextStep(choose: Choose, index: number): Step {
    const roll = choose.below(100);
    const voidable = documents
      .slice(-100)
      .filter(({sourceId}) => voidsPieces || !isReturnedInPieces(sourceId));
    if (roll < 14 && voidable.length > 0) {
      const tied =
        story.wholesale && choose.below(3) === 0 && tiedAmong(voidable, judge);
      voided.unshift(choose.one(...(tied?.length ? tied : voidable)));
      return {void: voided[0]!.id};
    }
    if (roll >= 96)
      return {close: choose.one(null, shiftDay(FIRST_DAY, choose.below(3)))};
    const aboutOrder = story.wholesale && orderStep(choose, index, judge);
    if (aboutOrder) return aboutOrder;

    const replaced =
      roll < 22 ? choose.one(undefined, ...voided.slice(0, 4)) : undefined;
    const type = replaced?.type ?? choose.one(...types);
    const post: DocumentRequest = {
      id: idOf(index),
      type,
      date: shiftDay(FIRST_DAY, dayOf(choose, index)),
      ...((story.wholesale && wholesaleBody(choose, type, replaced, judge)) ||
        bodies[type](choose, documents.slice(-40))),
    };
    if (replaced && !post.sourceId) {
      post.replacesId = replaced.id;
      if (choose.below(5)) post.date = replaced.date;
    }
    if (roll % 4 === 0 && !post.sourceId)
      post.waitedSeconds = (choose.below(60) + 0.5) * SECONDS_A_STEP;
    return story.wholesale ? wholesaleStep(choose, post, judge) : {post};
  }

  return choices.map((numbers, index) => {
    const step = nextStep(chooser(numbers, story.taxed), index);
    if ('post' in step) documents.push(step.post);
    const now = index * SECONDS_A_STEP * 1000;
    if (story.wholesale && judge.accepts(step, now)) judge.accept(step, now);
    return step;
  });
}

/** How far a count's book quantity is out, in millionths. */
const STALENESS = [0n, 0n, 0n, 0n, 0n, 0n, 1000n, -3_000_000n];

/** Gives most counts the book quantities that they meet when the steps are taken in turn, or stale ones. */
function withBookQuantities(story: Story, choose: Choose) {
  const judge = createJudge(story);
  story.steps.forEach((step, index) => {
    const now = index * SECONDS_A_STEP * 1000;
    if ('post' in step && step.post.type === 'count' && choose.below(5)) {
      for (const line of step.post.lines)
        line.bookQty = written(
          judge.bookQty(step.post, line.productId, now) +
            choose.one(...STALENESS),
        );
    }
    if (judge.accepts(step, now)) judge.accept(step, now);
  });
  return story;
}

const exactly = <Item>(count: number, item: fc.Arbitrary<Item>) =>
  fc.array(item, {minLength: count, maxLength: count});

/** Documents, with waits, voids, corrections and closings. Some steps will be refused. Every third seed has no tax. */
export function storyOf(
  seed: number,
  length: number,
  pace = inNoOrder,
  more = {},
): Story {
  const taxed = seed % 3 !== 0;
  const numbers = exactly(83, fc.noBias(fc.nat(999_999_999)));
  const stories = fc.record({
    allowNegative: fc.subarray<DocumentType>([
      'sale',
      'purchase',
      'transfer',
      'purchase_return',
    ]),
    steps: exactly(length, numbers),
  });
  const [{allowNegative, steps}, forCounts] = fc.sample(
    fc.tuple(stories, numbers),
    {
      seed,
      numRuns: 1,
    },
  )[0]!;
  const story = {allowNegative, taxed, ...more};
  return withBookQuantities(
    {...story, steps: toSteps(steps, pace, story)},
    chooser(forCounts, taxed),
  );
}

/** The same, with split payments, cards, named bills, cash counts, orders and dated products. */
export const wholesaleStoryOf = (seed: number, length: number, pace?: Pace) =>
  storyOf(seed, length, pace, {wholesale: true, dated: true});
