import type {UnnumberedDocument} from '../documents/document';
import {documentTypes, sideOf} from '../documents/types';
import {
  dec,
  fixed,
  isZero,
  sum,
  ZERO,
  type DecimalSource,
} from '../numbers/decimal';
import type {BookChange} from './change';
import type {AccountEntry, LedgerEntry, PartnerEntry} from './entries';

type PostingSign = 1 | -1;

const signed = (amount: DecimalSource, sign: number) =>
  fixed(sign < 0 ? dec(amount).neg() : amount, 'amount');

export const balanceChange = ({
  billed,
  paid,
  waived,
}: Pick<PartnerEntry, 'billed' | 'paid' | 'waived'>) =>
  dec(billed).minus(paid).minus(waived);

function partnerEntries(
  document: UnnumberedDocument,
  entry: LedgerEntry,
): PartnerEntry[] {
  const side = sideOf(document);
  if (!side) return [];
  const {bills} = documentTypes[document.type];
  // A line with a category is other income: it settles nothing.
  const paid = bills
    ? document.paid
    : sum(document.lines, line => (line.categoryId ? ZERO : line.amount));
  if (!bills && isZero(paid) && isZero(document.waived)) return [];
  const sign = entry.postingSign * (bills ?? (document.refund ? -1 : 1));
  return [
    {
      partnerId: document.partnerId,
      side,
      billed: signed(bills ? document.total : ZERO, sign),
      paid: signed(paid, sign),
      waived: signed(document.waived, sign),
      billId: bills === 1 ? document.id : document.sourceId,
      agesFrom: document.date,
      ...entry,
    },
  ];
}

function accountEntries(
  document: UnnumberedDocument,
  entry: LedgerEntry,
): AccountEntry[] {
  const {money, line} = documentTypes[document.type];
  const sign = entry.postingSign * (money === 'in' ? 1 : -1);
  const flows =
    line === 'settled'
      ? document.lines
      : [
          {accountId: document.accountId, amount: document.paid},
          {accountId: document.toAccountId, amount: signed(document.paid, -1)},
        ];
  return flows.flatMap(({accountId, amount}) =>
    accountId && !isZero(amount)
      ? [{accountId, amount: signed(amount, sign), ...entry}]
      : [],
  );
}

/** What posting (1) or voiding (-1) a document does to debts, accounts and points. */
export function moneyChange(
  document: UnnumberedDocument,
  postingSign: PostingSign,
): Omit<BookChange, 'stockEntries' | 'holdings'> {
  const {id, type, date, salespersonId, memberCardId, points} = document;
  const entry = {
    documentId: id,
    type,
    date,
    postingSign,
    staffId: salespersonId,
  };
  return {
    partnerEntries: partnerEntries(document, entry),
    accountEntries: accountEntries(document, entry),
    cardPoints: memberCardId
      ? {cardId: memberCardId, points: points * postingSign}
      : undefined,
  };
}
