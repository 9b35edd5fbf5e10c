import {
  dec,
  fixed,
  isZero,
  max,
  min,
  sum,
  ZERO,
  type Decimal,
} from '../numbers/decimal';
import {sharePayment, type HowPaid, type Tender} from '../payments/shares';
import {lineFigures, type LineFigures, type LineToPrice} from './lineFigures';
import {shareOfTax, sharesOfSource, type SourceSums} from './sourceShares';
import {taxOn, type RateTotal} from './tax';
import {countsCash, documentTypes, hasField, type DocumentType} from './types';

/** A rate that a document's lines may name. A `tax` given with it stands in place of the one worked out. */
export type RateToApply = Omit<RateTotal, 'net' | 'tax'> & {
  tax?: string | null;
};

/** What a draft, a post and a stored document have in common. */
export interface DocumentToPrice extends HowPaid {
  type: DocumentType;
  toAccountId?: string | null;
  memberCardId?: string | null;
  tendered?: string | null;
  waived: string;
  /** The part of `waived` that is cash rounding, where that is already known. */
  rounding?: string | null;
  taxIncluded?: boolean;
  taxes?: readonly RateToApply[];
  lines: readonly LineToPrice[];
}

export interface Payment {
  accountId: string | null | undefined;
  /** Below zero where it leaves the account. */
  amount: Decimal;
}

export interface PricedDocument {
  /** Worked out when first read, which an editor need not do at each scan. */
  readonly lines: LineFigures[];
  net: Decimal;
  tax: Decimal;
  /** In the order in which the lines first name each rate. */
  taxes: RateTotal[];
  total: Decimal;
  paid: Decimal;
  /** Each way in which it is paid or refunded. */
  tenders: Tender[];
  /** The part of `paid` that goes through the document's own account. */
  onAccount: Decimal;
  /** Null unless cash was tendered. */
  change: Decimal | null;
  /** `roundedOff` plus `rounding`. */
  waived: Decimal;
  roundedOff: Decimal;
  /** What cash rounding takes off: below zero where it rounds up. */
  rounding: Decimal;
  /** The parts of those two that a linked return takes over from its source. */
  waivedShare: Decimal;
  roundingShare: Decimal;
  /** What is left to pay of a bill or a return. */
  owed: Decimal;
  payments: Payment[];
  /** By card id, what it adds to each member card's balance. */
  cardMoves: ReadonlyMap<string, Decimal>;
  /** Its figures on the partner's statement, before a return or refund turns them round. */
  debt: Record<'billed' | 'paid' | 'waived' | 'owed', Decimal>;
  /** Earned, or below zero given back. */
  points: number;
}

/** Tax is worked out once for each rate, on the sum of its lines. */
function totalsByRate<Rate extends RateToApply>(
  lines: readonly LineToPrice[],
  {taxes = [], taxIncluded}: {taxes?: readonly Rate[]; taxIncluded?: boolean},
  taxOf: (rate: Rate, amount: Decimal, taxIncluded?: boolean) => Decimal,
) {
  const amounts = new Map<Rate, Decimal>();
  for (const line of lines) {
    const rate = taxes.find(({taxRateId}) => taxRateId === line.taxRateId);
    if (rate) amounts.set(rate, (amounts.get(rate) ?? ZERO).plus(line.amount));
  }
  return [...amounts].map(([rate, amount]): RateTotal => {
    const tax = isZero(amount) ? ZERO : taxOf(rate, amount, taxIncluded);
    return {
      taxRateId: rate.taxRateId,
      name: rate.name,
      percent: rate.percent,
      net: fixed(taxIncluded ? amount.minus(tax) : amount, 'amount'),
      tax: fixed(tax, 'amount'),
    };
  });
}

const ownTax = (rate: RateToApply, amount: Decimal, taxIncluded?: boolean) =>
  rate.tax ? dec(rate.tax) : taxOn(amount, rate.percent, taxIncluded);

/** How a total is settled. A type with no `paid` field is paid in full, except that counting pays nothing. */
function settle(
  document: DocumentToPrice,
  total: Decimal,
  shares?: Record<'waived' | 'rounding', Decimal> | null,
) {
  const {type, accountId} = document;
  const asked = dec(document.waived);
  const stated = document.rounding ? dec(document.rounding) : min(asked, ZERO);
  const roundedOff = max(asked.minus(stated), shares?.waived ?? ZERO);
  const known =
    document.rounding || !isZero(stated) ? stated : (shares?.rounding ?? ZERO);
  const {tenders, rounding} = hasField(type, 'paid')
    ? sharePayment(document, total.minus(roundedOff).minus(known))
    : {
        tenders: countsCash(type) ? [] : [{accountId, amount: total} as Tender],
        rounding: ZERO,
      };
  return {tenders, roundedOff, rounding: known.plus(rounding)};
}

const NO_CARDS: PricedDocument['cardMoves'] = new Map();

/** A card gains what a receipt tops it up by or a return refunds to it, and loses what it pays. */
function cardMovesOf({type, lines}: DocumentToPrice, tenders: Tender[]) {
  const {money, line} = documentTypes[type];
  const byLines = line === 'settled';
  const moves = (byLines ? lines : tenders).filter(one => one.memberCardId);
  if (moves.length === 0) return NO_CARDS;
  const gains = byLines === (money === 'in');
  const sums = new Map<string, Decimal>();
  for (const {memberCardId, amount} of moves) {
    const before = sums.get(memberCardId!) ?? ZERO;
    sums.set(memberCardId!, gains ? before.plus(amount) : before.minus(amount));
  }
  return sums;
}

function paymentsOf(
  {type, accountId, toAccountId, lines}: DocumentToPrice,
  paid: Decimal,
  tenders: Tender[],
  figures: () => LineFigures[],
): Payment[] {
  const {money, line} = documentTypes[type];
  const parts =
    line === 'settled'
      ? figures().map(({billed}, at) => ({
          accountId: lines[at]!.accountId ?? accountId,
          amount: billed,
        }))
      : tenders.flatMap(({accountId, memberCardId, amount}) =>
          memberCardId ? [] : {accountId, amount},
        );
  const payments = parts.map(part =>
    money === 'in' ? part : {...part, amount: part.amount.neg()},
  );
  if (toAccountId) payments.push({accountId: toAccountId, amount: paid});
  return payments.filter(({amount}) => !isZero(amount));
}

function pointsOf({type, memberCardId}: DocumentToPrice, total: Decimal) {
  const wholeUnits = Number(total.toFixed(0, 0));
  return memberCardId && wholeUnits
    ? wholeUnits * (documentTypes[type].points ?? 0)
    : 0;
}

/**
 * What a document comes to, and how that is settled. The editor, the slip and
 * the books all ask here. `source` is what a linked return is taken from.
 */
export function priceDocument(
  document: DocumentToPrice,
  source?: SourceSums | null,
): PricedDocument {
  const {type, lines} = document;
  const {bills} = documentTypes[type];
  const {taxIncluded} = source ?? document;
  const taxes = source
    ? totalsByRate(lines, source, shareOfTax)
    : totalsByRate(lines, document, ownTax);
  const tax = sum(taxes, rate => rate.tax);
  const untaxed = lines.filter(line =>
    taxes.every(({taxRateId}) => taxRateId !== line.taxRateId),
  );
  const net = sum(taxes, rate => rate.net).plus(
    sum(untaxed, line => line.amount),
  );
  const total = net.plus(tax);

  let known: LineFigures[] | undefined;
  const figures = () =>
    (known ??= lineFigures(type, lines, taxes, taxIncluded));

  const shares = source && sharesOfSource(source, total);
  const {tenders, roundedOff, rounding} = settle(document, total, shares);
  const waived = roundedOff.plus(rounding);
  const paid = sum(tenders, way => way.amount);
  const onAccount =
    tenders.find(
      way => !way.memberCardId && way.accountId === document.accountId,
    )?.amount ?? ZERO;

  const billed = bills ? total : ZERO;
  // A receipt's line with a category is other income, and one with a card is money held. Neither settles anything.
  const settled = bills
    ? paid
    : sum(lines, line =>
        line.categoryId || line.memberCardId ? ZERO : line.amount,
      );
  const owed = billed.minus(settled).minus(waived);

  return {
    get lines() {
      return figures();
    },
    net,
    tax,
    taxes,
    total,
    paid,
    tenders,
    onAccount,
    change: document.tendered ? dec(document.tendered).minus(onAccount) : null,
    waived,
    roundedOff,
    rounding,
    waivedShare: shares?.waived ?? ZERO,
    roundingShare: shares?.rounding ?? ZERO,
    owed: bills ? owed : ZERO,
    payments: paymentsOf(document, paid, tenders, figures),
    cardMoves: cardMovesOf(document, tenders),
    debt: {billed, paid: settled, waived, owed},
    points: shares ? 0 - shares.points : pointsOf(document, total),
  };
}
