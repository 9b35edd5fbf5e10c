import type {NamedBill} from '../bills/bill';
import type {FieldProblems} from '../checks/problems';
import {invalid, Refusal, refuseProblems} from '../checks/refusal';
import type {DocumentSummary, UnnumberedDocument} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import {documentTypes, type Side} from '../documents/types';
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
import type {BillEntry, PartnerEntry} from './entries';

/** A document that a receipt or payment names. */
export interface BillFacts extends Pick<
  DocumentSummary,
  'id' | 'type' | 'refund' | 'number' | 'reference' | 'partnerId' | 'status'
> {
  side: Side | undefined;
  /** Its total, less what was paid, waived, credited by returns and named. It may be below zero. */
  unsettled: string;
  /** If it is voided, the correction that stands in its place. */
  correction?: BillFacts;
}

export interface NamingFacts {
  /** By id, the documents that the post names. */
  bills?: ReadonlyMap<string, BillFacts>;
  /** For a correction, what still stands against the bill that it replaces, or another voided version of it. */
  againstReplaced?: readonly BillEntry[];
}

/** A post that waited for a signal, or corrects another, tells of money that has changed hands already. */
export const isMoneyTaken = ({waitedSeconds, replacesId}: DocumentInput) =>
  Boolean(waitedSeconds || replacesId);

const leftOf = ({status, unsettled}: BillFacts) =>
  status === 'posted' ? max(dec(unsettled), ZERO) : ZERO;

const isBillOf = (bill: BillFacts, {partnerId, side}: PartnerEntry) =>
  bill.partnerId === partnerId &&
  bill.side === side &&
  (documentTypes[bill.type].bills === 1 || bill.refund);

type Names = NonNullable<DocumentInput['settles']>;
type Bills = NonNullable<NamingFacts['bills']>;

function refuseWrongNames(names: Names, debt: PartnerEntry, bills: Bills) {
  const problems: FieldProblems = {};
  const over = names.flatMap(({documentId, amount}, index) => {
    const path = `settles.${index}.documentId`;
    const bill = bills.get(documentId);
    if (!bill) problems[path] = 'not_found';
    else if (!isBillOf(bill, debt)) problems[path] = 'wrong_kind';
    else if (names.findIndex(one => one.documentId === documentId) < index)
      problems[path] = 'repeated';
    else if (leftOf(bill).lt(amount)) {
      const left = fixed(leftOf(bill), 'amount');
      return {documentId, number: bill.number, left};
    }
    return [];
  });
  refuseProblems(problems);
  if (over.length === 0) return;
  throw new Refusal(
    'over_settled',
    over.map(({number, left}) => `${number} has ${left} left`).join('; '),
    {bills: over},
  );
}

/**
 * The bills that a receipt or payment settles by name. Money already taken is
 * never refused: it follows a voided bill to its correction, and what a bill
 * can no longer take stays unnamed.
 */
export function namedBills(
  input: DocumentInput,
  debt: PartnerEntry | undefined,
  {bills = new Map()}: NamingFacts,
): NamedBill[] {
  const names = input.settles ?? [];
  const {type, refund} = input;
  if (documentTypes[type].line !== 'settled' || refund || !debt?.partnerId)
    throw invalid({settles: 'not_allowed'});
  let unspent = dec(debt.owed).neg();
  if (!isMoneyTaken(input)) {
    if (unspent.lt(sum(names, name => name.amount)))
      throw invalid({settles: 'exceeds_total'});
    refuseWrongNames(names, debt, bills);
  }

  const named = new Map<string, NamedBill>();
  for (const {documentId, amount} of names) {
    const asked = bills.get(documentId);
    const bill = asked?.correction ?? asked;
    if (!bill || !isBillOf(bill, debt) || named.has(bill.id)) continue;
    const taken = min(min(dec(amount), leftOf(bill)), unspent);
    if (isZero(taken)) continue;
    unspent = unspent.minus(taken);
    named.set(bill.id, {
      documentId: bill.id,
      number: bill.number,
      reference: bill.reference,
      amount: fixed(taken, 'amount'),
    });
  }
  return [...named.values()];
}

/** Whether some of what a post named was booked as unnamed. */
export const lostNames = (
  {settles}: DocumentInput,
  document: UnnumberedDocument,
) =>
  settles != null &&
  sum(settles, one => one.amount).gt(sum(document.settles, one => one.amount));

export const reversed = (entry: BillEntry): BillEntry => ({
  ...entry,
  amount: fixed(dec(entry.amount).neg(), 'amount'),
});

/**
 * What a document puts against particular bills. The correction of a bill takes
 * over the payments that named it, if it is for the same partner.
 */
export function billEntriesOf(
  {id, date, sourceId, settles}: UnnumberedDocument,
  {partnerId, side, owed}: PartnerEntry,
  {againstReplaced = []}: NamingFacts,
): BillEntry[] {
  if (!partnerId || isZero(owed)) return [];
  const against = (billId: string, amount: Decimal | string) => ({
    partnerId,
    side,
    billId,
    documentId: id,
    date,
    amount: fixed(amount, 'amount'),
  });
  if (sourceId) return [against(sourceId, dec(owed).neg())];
  return [
    ...settles.map(({documentId, amount}) => against(documentId, amount)),
    ...againstReplaced
      .filter(entry => entry.partnerId === partnerId && entry.side === side)
      .flatMap(entry => [reversed(entry), {...entry, billId: id}]),
  ];
}
