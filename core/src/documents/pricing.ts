import {
  dec,
  fixed,
  isZero,
  max,
  sum,
  ZERO,
  type Decimal,
} from '../numbers/decimal';
import {lineFigures, type LineFigures, type LineToPrice} from './lineFigures';
import {shareOfTax, sharesOfSource, type SourceSums} from './sourceShares';
import {taxOn, type RateTotal} from './tax';
import {documentTypes, hasField, type DocumentType} from './types';

/** A rate that a document's lines may name. A `tax` given with it stands in place of the one worked out. */
export type RateToApply = Omit<RateTotal, 'net' | 'tax'> & {
  tax?: string | null;
};

/** What a draft, a post and a stored document have in common. */
export interface DocumentToPrice {
  type: DocumentType;
  accountId?: string | null;
  toAccountId?: string | null;
  memberCardId?: string | null;
  /** `full` pays whatever is not rounded off. */
  paid: string;
  waived: string;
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
  waived: Decimal;
  /** The part of `waived` that a linked return takes over from its source. */
  waivedShare: Decimal;
  /** What is left to pay of a bill or a return. */
  owed: Decimal;
  payments: Payment[];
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

/** A type with no `paid` field is paid in full. */
function paidOf(
  {type, paid}: DocumentToPrice,
  total: Decimal,
  waived: Decimal,
) {
  if (!hasField(type, 'paid')) return total;
  return paid === 'full' ? max(total.minus(waived), ZERO) : dec(paid);
}

function paymentsOf(
  {type, accountId, toAccountId, lines}: DocumentToPrice,
  paid: Decimal,
  figures: () => LineFigures[],
): Payment[] {
  const {money, line} = documentTypes[type];
  const parts =
    line === 'settled'
      ? figures().map(({billed}, at) => ({
          accountId: lines[at]!.accountId ?? accountId,
          amount: billed,
        }))
      : [{accountId, amount: paid}];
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
  const waivedShare = shares?.waived ?? ZERO;
  const waived = max(dec(document.waived), waivedShare);
  const paid = paidOf(document, total, waived);

  const billed = bills ? total : ZERO;
  // A receipt's line with a category is other income: it settles nothing.
  const settled = bills
    ? paid
    : sum(lines, line => (line.categoryId ? ZERO : line.amount));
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
    waived,
    waivedShare,
    owed: bills ? owed : ZERO,
    payments: paymentsOf(document, paid, figures),
    debt: {billed, paid: settled, waived, owed},
    points: shares ? 0 - shares.points : pointsOf(document, total),
  };
}
