// Which bills are open. Like the model, it shares no code with the product.
import {least, millionths, paidOn, sumOf} from './arithmetic';
import {cast, OWED_SINCE} from './records';

const notBelowZero = figure => (figure < 0n ? 0n : figure);

export const daysAfter = (day, days) =>
  new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

const BILLED = {
  sale: ['receivable', 1n],
  sale_return: ['receivable', -1n],
  purchase: ['payable', 1n],
  purchase_return: ['payable', -1n],
  general_expense: ['payable', 1n],
};

export const isBill = ({type}) => BILLED[type]?.[1] === 1n;

/** The side of its partner's balance that a document moves, and by how much. */
export function debtOf(document) {
  const {type, refund, lines, total, waived} = document;
  if (type in BILLED) {
    const [side, way] = BILLED[type];
    return {side, owed: way * (total - paidOn(document) - waived)};
  }
  if (type !== 'receipt' && type !== 'payment') return {owed: 0n};
  const settling = lines.filter(line => !line.categoryId && !line.memberCardId);
  const settled = sumOf(settling, 'net') + waived;
  return {
    side: (type === 'receipt') === !refund ? 'receivable' : 'payable',
    owed: refund ? settled : -settled,
  };
}

/** What a bill has left after its own payment, its returns and the receipts that name it. */
export function leftOn(bill, documents) {
  const returns = documents.filter(({sourceId}) => sourceId === bill.id);
  const names = documents
    .flatMap(({named = []}) => named)
    .filter(({documentId}) => documentId === bill.id);
  return notBelowZero(
    sumOf([bill, ...returns].map(debtOf), 'owed') - sumOf(names, 'amount'),
  );
}

/** A receipt that waited, or corrects another, is never refused for its bills. */
const namesWhatItCan = post => post.waitedSeconds || post.replacesId;

export function objectionToNames(post, standing, isPosted) {
  const {settles = []} = post;
  if (namesWhatItCan(post)) return false;
  if (settles.some(({documentId}) => !isPosted(documentId))) return 'not_found';
  const isOver = ({documentId, amount}) => {
    const bill = standing.find(({id}) => id === documentId);
    return millionths(amount) > (bill ? leftOn(bill, standing) : 0n);
  };
  return settles.some(isOver) && 'over_settled';
}

/** The ids of a bill, those that it corrects, and a partner's corrections of them, as they were posted. `bills` is by id. */
export function versionsOf(id, partnerId, bills) {
  const ids = new Set();
  for (let one = id; one; one = bills.get(one).replacesId) ids.add(one);
  for (const bill of bills.values())
    if (bill.partnerId === partnerId && ids.has(bill.replacesId))
      ids.add(bill.id);
  return [...bills.keys()].filter(one => ids.has(one));
}

/** What a post names in the end. `heirOf` gives the id of a voided bill's correction, or else its own. */
export function namedBy({settles = []}, standing, heirOf) {
  const named = [];
  for (const {documentId, amount} of settles) {
    const bill = standing.find(({id}) => id === heirOf(documentId));
    const left = bill ? leftOn(bill, [...standing, {named}]) : 0n;
    if (left > 0n && !named.some(name => name.documentId === bill.id))
      named.push({
        documentId: bill.id,
        amount: least(left, millionths(amount)),
      });
  }
  return named;
}

/** A partner's balance and open bills at the end of a day, from what stands in the order in which it happened. */
export function debtsOn(day, partnerId, side, standing) {
  const {creditDays, openingReceivable, openingPayable} =
    cast.partners[partnerId];
  const opening = millionths(
    side === 'receivable' ? openingReceivable : openingPayable,
  );
  const documents = standing
    .filter(one => one.partnerId === partnerId && one.date <= day)
    .filter(one => debtOf(one).side === side)
    .sort((a, b) => a.date.localeCompare(b.date));
  const balance = opening + sumOf(documents.map(debtOf), 'owed');
  const debts = [
    {id: null, date: OWED_SINCE[partnerId], left: notBelowZero(opening)},
    ...documents.map(one => ({...one, left: leftOn(one, documents)})),
  ];

  let unnamed = sumOf(debts, 'left') - balance;
  const open = debts.flatMap(({id, date, left}) => {
    const settled = least(left, unnamed);
    unnamed -= settled;
    if (settled === left) return [];
    const payBy = creditDays ? daysAfter(date, creditDays) : null;
    return {id, payBy, open: left - settled};
  });
  const late = open.filter(({payBy}) => payBy && payBy < day);
  return {balance, open, credit: unnamed, overdue: sumOf(late, 'open')};
}
