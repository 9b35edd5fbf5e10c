import type {UnnumberedDocument} from '../documents/document';
import type {PricedDocument} from '../documents/pricing';
import {debtSign, documentTypes, sideOf} from '../documents/types';
import {dec, fixed, isZero, type DecimalSource} from '../numbers/decimal';
import type {BookChange} from './change';
import type {
  AccountEntry,
  LedgerEntry,
  PartnerEntry,
  TaxEntry,
} from './entries';

type PostingSign = 1 | -1;

const signed = (amount: DecimalSource, sign: number) =>
  fixed(sign < 0 ? dec(amount).neg() : amount, 'amount');

function partnerEntries(
  document: UnnumberedDocument,
  {debt}: PricedDocument,
  entry: LedgerEntry,
): PartnerEntry[] {
  const side = sideOf(document);
  const {bills} = documentTypes[document.type];
  if (!side || (!bills && isZero(debt.owed))) return [];
  const sign = entry.postingSign * debtSign(document);
  return [
    {
      partnerId: document.partnerId,
      side,
      billed: signed(debt.billed, sign),
      paid: signed(debt.paid, sign),
      waived: signed(debt.waived, sign),
      owed: signed(debt.owed, sign),
      billId: bills === 1 ? document.id : document.sourceId,
      agesFrom: document.date,
      ...entry,
    },
  ];
}

const accountEntries = (
  {payments}: PricedDocument,
  entry: LedgerEntry,
): AccountEntry[] =>
  payments.flatMap(({accountId, amount}) =>
    accountId
      ? [{accountId, amount: signed(amount, entry.postingSign), ...entry}]
      : [],
  );

function taxEntries(
  {type, taxes}: UnnumberedDocument,
  entry: LedgerEntry,
): TaxEntry[] {
  const {side, bills = 1} = documentTypes[type];
  const sign = entry.postingSign * bills;
  return taxes.map(({taxRateId, net, tax}) => ({
    taxRateId,
    side: side === 'receivable' ? 'sales' : 'purchases',
    net: signed(net, sign),
    tax: signed(tax, sign),
    ...entry,
  }));
}

/** What posting (1) or voiding (-1) a document does to debts, accounts, tax, cards and points. */
export function moneyChange(
  document: UnnumberedDocument,
  pricing: PricedDocument,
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
    partnerEntries: partnerEntries(document, pricing, entry),
    accountEntries: accountEntries(pricing, entry),
    taxEntries: taxEntries(document, entry),
    cardEntries: Array.from(pricing.cardMoves, ([cardId, amount]) => ({
      cardId,
      amount: signed(amount, postingSign),
      ...entry,
    })),
    cardPoints: memberCardId
      ? {cardId: memberCardId, points: points * postingSign}
      : undefined,
  };
}
