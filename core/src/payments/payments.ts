import {z} from 'zod';
import * as field from '../checks/fields';
import {documentTypes, type DocumentType} from '../documents/types';
import {isZero} from '../numbers/decimal';

export const MOST_PAYMENTS = 10;

/** One of the ways in which a document is paid. It names an account or a member card. */
export const paymentInput = z.object({
  amount: field.positiveAmount,
  accountId: field.id.nullish(),
  memberCardId: field.id.nullish(),
});

export const postedPayment = z.object({
  amount: z.string(),
  accountId: z.string().nullable(),
  memberCardId: z.string().nullable(),
  /** The account's name or the card's number, when it was posted. */
  name: z.string(),
});
export type PostedPayment = z.output<typeof postedPayment>;

interface Paid {
  paid: string;
  accountId?: string | null;
  accountName?: string | null;
  payments?: readonly PostedPayment[];
}

/** Each way in which a document was paid, though it has only the short form. */
export function paymentsOn({
  paid,
  accountId = null,
  accountName,
  payments,
}: Paid): readonly PostedPayment[] {
  if (payments?.length) return payments;
  return isZero(paid)
    ? []
    : [{amount: paid, accountId, memberCardId: null, name: accountName ?? ''}];
}

/** What a document left on a member card that it topped up or drew on. */
export const cardAfter = z.object({
  memberCardId: z.string(),
  cardNo: z.string(),
  balance: z.string(),
});
export type CardAfter = z.output<typeof cardAfter>;

/** The number of the card that a line tops up or pays out. */
export const cardNoOf = (
  line: {memberCardId?: string | null},
  {cards}: {cards?: readonly Omit<CardAfter, 'balance'>[]},
) => cards?.find(card => card.memberCardId === line.memberCardId)?.cardNo;

/** Only a sale is paid with a note that is too large. */
export const givesChange = (type: DocumentType) =>
  documentTypes[type].bills === 1 && documentTypes[type].money === 'in';

/** The types whose cash is rounded: sales, purchases and their returns. */
export const roundsCash = (type: DocumentType) =>
  documentTypes[type].line === 'priced';
