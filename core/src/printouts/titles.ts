import type {DocumentSummary} from '../documents/document';
import {slipLabels} from '../slips/labels';
import type {Language} from '../text/languages';
import {printoutWords} from './wording';

/** What a document is called on a full page, which for a customer is not what the shop calls it. */
export function printedTitle(
  {type, taxes, refund}: DocumentSummary,
  language: Language,
  deliveryNote = false,
) {
  const words = printoutWords[language];
  if (deliveryNote) return words.deliveryNote;
  if (type === 'sale')
    return taxes.length > 0 ? words.taxInvoice : words.invoice;
  if (type === 'sale_return') return words.creditNote;
  return refund ? words.refund : slipLabels[language].titles[type];
}

export const hasDeliveryNote = ({type}: DocumentSummary) => type === 'sale';
