import {shiftDay} from '@stockslip/core/dates/calendar';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import type {DocumentType} from '@stockslip/core/documents/types';
import {dec, fixed, min, type Decimal} from '@stockslip/core/numbers/decimal';
import {CENT, written} from './arithmetic';
import {billOf} from './bills';
import type {Choose} from './chooser';
import {LAST_DAY} from './days';
import {cast, isService} from './records';
import {withFigures} from './shares';
import {cashCount} from './wholesaleMoney';

type Body = Omit<DocumentRequest, 'id' | 'type'>;

export function goods(choose: Choose, most: number) {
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

export function settle(choose: Choose, bill: Body, mayWaive = false): Body {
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

export const sold = ['cafe', 'hotel', 'abroad'];
export const bought = ['roaster', 'hotel', 'abroad'];

/**
 * A return's cents depend on the returns that stood when it was posted. So that
 * a story can be retold from what stands, a source has either one return, or
 * several of one date that are never voided, unless its pace says so.
 */
export const isReturnedInPieces = (sourceId?: string | null) =>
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

export const bodies: Record<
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
