import {priceDocument} from '../documents/pricing';
import {documentTypes} from '../documents/types';
import {dec, ZERO} from '../numbers/decimal';
import type {SlipContent, TotalRow, Wording} from './content';
import {slipLabels} from './labels';
import {changeAndCardRows, paidRows, waivedRows} from './paymentRows';

/** Transfers and counts move goods and no money. */
export const hasTotal = ({type}: Pick<SlipContent, 'type'>) =>
  documentTypes[type].money !== undefined;

/** A bill that is not voided, and was not paid in full when it was written. */
export const asksForPayment = (content: SlipContent) =>
  documentTypes[content.type].bills === 1 &&
  content.status !== 'voided' &&
  priceDocument(content).owed.gt(ZERO);

/** How the total was settled and where that leaves the partner: the rows under it, on paper and on screen. */
export function settlementOf(
  content: SlipContent,
  {language}: Pick<Wording, 'language'>,
): TotalRow[] {
  const labels = slipLabels[language];
  const {balanceBefore, balanceAfter} = content;
  const {bills, line} = documentTypes[content.type];
  const figures = [
    ...waivedRows(content, labels),
    // Receipts, payments and fund transfers have already named their accounts.
    ...(bills || line === 'spent' ? paidRows(content, labels) : []),
    ...changeAndCardRows(content, labels),
  ];

  const balanceRow = (balance: string, owed: string, credit: string) => ({
    label: dec(balance).lt(ZERO) ? credit : owed,
    amount: dec(balance).abs().toString(),
  });
  const unpaid = priceDocument(content).owed;

  if (
    content.status === 'posted' &&
    balanceBefore &&
    balanceAfter &&
    !dec(balanceBefore).eq(balanceAfter)
  ) {
    figures.push(
      balanceRow(balanceBefore, labels.owedBefore, labels.creditBefore),
      balanceRow(balanceAfter, labels.owedNow, labels.creditNow),
    );
  } else if (bills && unpaid.gt(ZERO)) {
    figures.push({
      label: bills === 1 ? labels.onCredit : labels.credited,
      amount: unpaid.toString(),
    });
  }
  return figures;
}
