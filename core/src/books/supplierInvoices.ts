import {Refusal} from '../checks/refusal';
import type {DocumentInput} from '../documents/input';
import {DOCUMENT_TYPES, hasField} from '../documents/types';
import type {BookRefusals} from './refusals';

/** Purchases and expenses, which are entered from the other side's invoice. */
export const SUPPLIER_INVOICE_TYPES = DOCUMENT_TYPES.filter(type =>
  hasField(type, 'taxes'),
);

export const checksReference = ({
  type,
  partnerId,
  reference,
  checkReference,
}: DocumentInput) =>
  checkReference &&
  Boolean(partnerId && reference) &&
  SUPPLIER_INVOICE_TYPES.includes(type);

export type SameReference = BookRefusals['repeated_reference'];

export const repeatedReference = (earlier: SameReference) =>
  new Refusal(
    'repeated_reference',
    `${earlier.number} of ${earlier.date} has the same supplier and reference`,
    earlier,
  );
