import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';

/** A return is refunded where other documents are paid. */
export const checkoutWords = (type: DocumentType) =>
  `editor.checkout.${documentTypes[type].bills === -1 ? 'refund' : 'pay'}` as const;
