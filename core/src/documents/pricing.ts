import {
  dec,
  isZero,
  max,
  sum,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';
import {sharesOfSource, type SourceSums} from './sourceShares';
import {documentTypes, hasField, type DocumentType} from './types';

export interface LineToPrice {
  amount: DecimalSource;
  categoryId?: string | null;
  /** On a receipt or payment. Left out, it is the document's own. */
  accountId?: string | null;
}

/** What a draft, a post and a stored document have in common. */
export interface DocumentToPrice {
  type: DocumentType;
  accountId?: string | null;
  toAccountId?: string | null;
  memberCardId?: string | null;
  /** `full` pays whatever is not rounded off. */
  paid: string;
  waived: string;
  lines: readonly LineToPrice[];
}

/** What one line means to each of the books. */
export interface LineFigures {
  /** What the partner is charged or credited for it. */
  billed: Decimal;
  /** What it counts as in sales, purchases, income or expenses. */
  net: Decimal;
  /** What its goods cost, where they are bought or sent back. */
  stockCost: Decimal;
}

export interface Payment {
  accountId: string | null | undefined;
  /** Below zero where it leaves the account. */
  amount: Decimal;
}

export interface PricedDocument {
  lines: LineFigures[];
  net: Decimal;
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
): Payment[] {
  const {money, line} = documentTypes[type];
  const parts: readonly LineToPrice[] =
    line === 'settled' ? lines : [{amount: paid}];
  const payments = parts.map(part => ({
    accountId: part.accountId ?? accountId,
    amount: money === 'in' ? dec(part.amount) : dec(part.amount).neg(),
  }));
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
  const {bills} = documentTypes[document.type];
  const lines = document.lines.map(line => {
    const amount = dec(line.amount);
    return {billed: amount, net: amount, stockCost: amount};
  });
  const total = sum(lines, line => line.billed);

  const shares = source && sharesOfSource(source, total);
  const waivedShare = shares?.waived ?? ZERO;
  const waived = max(dec(document.waived), waivedShare);
  const paid = paidOf(document, total, waived);

  const billed = bills ? total : ZERO;
  // A receipt's line with a category is other income: it settles nothing.
  const settled = bills
    ? paid
    : sum(document.lines, line => (line.categoryId ? ZERO : line.amount));
  const owed = billed.minus(settled).minus(waived);

  return {
    lines,
    net: total,
    total,
    paid,
    waived,
    waivedShare,
    owed: bills ? owed : ZERO,
    payments: paymentsOf(document, paid),
    debt: {billed, paid: settled, waived, owed},
    points: shares ? 0 - shares.points : pointsOf(document, total),
  };
}
