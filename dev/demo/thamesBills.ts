import {fixed, sum} from '@stockslip/core/numbers/decimal';
import type {Partner} from '@stockslip/core/records/schemas';
import type {ApiClient} from '../apiClient';

const DISPUTES_A_BILL = 'Lock Keeper’s Café';

/** What a customer pays. One of them disputes their oldest bill, and so pays the others by name. */
export async function paymentBy(
  api: ApiClient,
  {id, name, receivable = '0'}: Partner,
) {
  if (name !== DISPUTES_A_BILL) return {lines: [{amount: receivable}]};
  const {items} = await api.listOpenBills({params: {id}, query: {}});
  const settles = items
    .slice(1)
    .flatMap(({documentId, open}) =>
      documentId ? {documentId, amount: open} : [],
    );
  if (settles.length === 0) return undefined;
  const amount = fixed(
    sum(settles, bill => bill.amount),
    'amount',
  );
  return {settles, lines: [{amount}]};
}
