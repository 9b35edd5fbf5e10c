import {isExpired} from '../batches/batch';
import type {RecordLookup} from '../books/references';
import {dayIn} from '../dates/calendar';
import type {UnnumberedDocument} from '../documents/document';
import {usualRateId} from '../documents/tax';
import {documentTypes} from '../documents/types';
import {isZero} from '../numbers/decimal';
import type {DeliveryMarks} from '../orders/delivery';
import type {LoggedField, FieldChange} from './changes';

/** The reasons for which Activity flags an event for the owner to check. */
export const MARKS = [
  'voided',
  'back_dated',
  'sent_late',
  'correction',
  'unlinked_return',
  'zero_price',
  'other_rate',
  'waited_rate',
  'waited_price',
  'short_price',
  'waited_expired',
  'waited_inactive',
  'other_name',
  'bill_gone',
  'slip_withdrawn',
  'over_order',
  'off_order',
  'opening_changed',
] as const;
export type ActivityMark = (typeof MARKS)[number];

const marksWhere = (holds: Partial<Record<ActivityMark, unknown>>) =>
  MARKS.filter(mark => holds[mark]);

type Earlier = Pick<UnnumberedDocument, 'date' | 'salespersonId'>;

function hasUnusualRate(
  {partnerId, lines}: UnnumberedDocument,
  {partners, products, categories}: RecordLookup,
) {
  const partner = partners.get(partnerId ?? '');
  return lines.some(({productId, categoryId, taxRateId}) => {
    const subject =
      products.get(productId ?? '') ?? categories.get(categoryId ?? '');
    return subject && taxRateId !== usualRateId(partner, subject);
  });
}

/** A linked return keeps its source's salesperson and rates, a correction the salesperson and date, and a delivery its order's salesperson. None is marked for that. */
export function documentMarks(
  document: UnnumberedDocument,
  timeZone: string,
  {
    records,
    source,
    replaced,
    lostNames,
    belowLimit,
    namesInactive,
    order,
    delivery,
  }: {
    order?: Earlier;
    delivery?: DeliveryMarks;
    lostNames?: boolean;
    /** It goes beyond its seller's limit, which only a post that waited may. */
    belowLimit?: boolean;
    /** It names a record that was deactivated while it waited. */
    namesInactive?: boolean;
    records: RecordLookup;
    source?: Earlier;
    replaced?: Earlier;
  },
) {
  const {type, date, createdAt, waitedSince, salespersonId, lines} = document;
  const {returns, line, side} = documentTypes[type];
  const isBefore = (moment: string) => date < dayIn(timeZone, new Date(moment));
  const late = date !== replaced?.date && isBefore(createdAt);
  const backDated = late && isBefore(waitedSince ?? createdAt);
  // On a purchase or an expense the rate is the supplier's choice.
  const otherRate =
    side === 'receivable' && !source && hasUnusualRate(document, records);
  const waited = waitedSince && !replaced;
  return marksWhere({
    back_dated: backDated,
    // The server cannot verify that a post waited for a signal, so it is flagged too.
    sent_late: late && !backDated,
    correction: replaced,
    unlinked_return: returns && !source,
    zero_price:
      line === 'priced' && !source && lines.some(one => isZero(one.amount)),
    other_rate: otherRate && !waited,
    waited_rate: otherRate && waited,
    waited_price: belowLimit,
    waited_expired:
      type === 'sale' &&
      lines.some(one => one.batches?.some(batch => isExpired(batch, date))),
    waited_inactive: namesInactive,
    bill_gone: lostNames,
    over_order: delivery?.overOrder,
    off_order: delivery?.offOrder,
    other_name:
      salespersonId !== document.createdBy &&
      salespersonId !== (replaced ?? source ?? order)?.salespersonId,
  });
}

const SELLING_PRICES: LoggedField[] = ['retailPrice', 'wholesalePrice'];

/** Changing one moves a debt, cash or stock with no document. */
const OPENINGS: LoggedField[] = [
  'openingReceivable',
  'openingPayable',
  'openingBalance',
  'openingStock',
];

/** The marks for an edit of an existing record. A new record gets none. */
export const changeMarks = (fields: readonly FieldChange[]) =>
  marksWhere({
    zero_price: fields.some(
      ({field, after}) =>
        SELLING_PRICES.includes(field) && after && isZero(String(after)),
    ),
    opening_changed: fields.some(({field}) => OPENINGS.includes(field)),
  });
