import {documentTypes} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';

/** What a money document is for, which chooses its words. */
export function purposeOf({type, refund}: Draft) {
  const {line, money} = documentTypes[type];
  if (line !== 'settled') return line === 'spent' ? 'expense' : 'transfer';
  if (refund) return money === 'in' ? 'refundIn' : 'refundOut';
  return money === 'in' ? 'receipt' : 'payment';
}
