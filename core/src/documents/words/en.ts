import type {DocumentType} from '../types';

/** Each type's name: in full as a title, and short for tiles and rows. */
export type TypeNames = Record<'full' | 'short', Record<DocumentType, string>>;

export const typeNames: TypeNames = {
  full: {
    sale: 'Sale',
    purchase: 'Purchase',
    transfer: 'Stock transfer',
    sale_return: 'Sales return',
    purchase_return: 'Purchase return',
    count: 'Stock count',
    write_off: 'Write-off',
    receipt: 'Receipt',
    payment: 'Payment',
    fund_transfer: 'Fund transfer',
    cash_expense: 'Cash expense',
    general_expense: 'General expense',
    cash_count: 'Cash count',
  },
  short: {
    sale: 'Sale',
    purchase: 'Purchase',
    transfer: 'Transfer',
    sale_return: 'Sales return',
    purchase_return: 'Purchase return',
    count: 'Stock count',
    write_off: 'Write-off',
    receipt: 'Receipt',
    payment: 'Payment',
    fund_transfer: 'Fund transfer',
    cash_expense: 'Cash expense',
    general_expense: 'General expense',
    cash_count: 'Cash count',
  },
};
