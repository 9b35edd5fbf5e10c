import type {Batch} from '../batches/batch';
import type {Company} from '../company/company';
import type {Day} from '../dates/calendar';
import {dueDateOf} from '../documents/dueDate';
import {perRecord} from '../documents/header';
import {namedBillsOf} from '../drafts/bills';
import type {Draft} from '../drafts/draft';
import {amountOn, draftFigures} from '../drafts/figures';
import {isCount} from '../drafts/lines';
import type {Partner} from '../records/schemas';
import {debtAdded} from '../waiting/effects';
import {slipReference} from '../waiting/reference';
import {blocksOf, gap, qr, text, type Slip} from './blocks';
import type {SlipContent, Wording} from './content';
import {documentSlip} from './documentSlip';
import {slipLabels} from './labels';
import {promiseSlip} from './orderSlip';

/** The two sides' records, which a posted document would keep the details of. */
interface Parties {
  company?: Pick<Company, 'taxNumber'>;
  partner?: Partner | null;
}

function draftContent(
  draft: Draft,
  today: Day,
  {company, partner}: Parties,
  batches?: Record<string, Batch[]>,
): SlipContent {
  const date = draft.date ?? today;
  const figures = draftFigures(draft);
  const {lines, net, taxes, total, paid, waived} = figures;
  const {payments, tendered, change, rounding} = figures;
  return {
    type: draft.type,
    date,
    dueDate: draft.ordering
      ? draft.ordering.dueDate
      : dueDateOf(draft.type, date, partner),
    companyTaxNumber: company?.taxNumber,
    partnerTaxNumber: partner?.taxNumber,
    ...perRecord('Name', record => draft[record]?.name),
    salespersonName: draft.salesperson.name,
    memberCardNo: draft.memberCard?.cardNo,
    sourceNumber: draft.source?.number,
    orderNumber: draft.delivers?.number,
    refund: draft.refund,
    reason: draft.reason,
    settles: namedBillsOf(draft),
    reference: draft.reference.trim(),
    note: draft.note.trim(),
    taxIncluded: draft.taxIncluded,
    net,
    taxes,
    total,
    paid,
    payments,
    tendered,
    change,
    waived,
    rounding,
    // Only the server knows what a card holds, so none of these slips says.
    cards: draft.moneyLines.flatMap(({card}) =>
      card ? {memberCardId: card.id, cardNo: card.name, balance: ''} : [],
    ),
    lines: [
      ...lines.map(line => ({
        ...line,
        ...(isCount(draft.type) && {countedQty: line.qty, qty: null}),
        batches: batches?.[line.id],
        amount: amountOn(draft, line).toString(),
        taxRateId: line.taxRate?.id,
      })),
      ...draft.moneyLines.map(({amount, category, account, card, taxRate}) => ({
        memberCardId: card?.id,
        categoryId: category?.id,
        name: (category ?? account ?? draft.account)?.name ?? '',
        amount,
        taxRateId: taxRate?.id,
      })),
    ],
  };
}

/** A draft's slip. With its hand-over codes, whoever holds the paper can receive the draft. */
export function draftSlip(
  draft: Draft,
  wording: Wording,
  today: Day,
  codes: string[] = [],
  parties: Parties = {},
): Slip {
  if (draft.ordering)
    return promiseSlip(draftContent(draft, today, parties), wording);
  const labels = slipLabels[wording.language];
  const slip = documentSlip(draftContent(draft, today, parties), wording);
  return {
    ...slip,
    blocks: blocksOf(
      slip.blocks,
      codes.length > 0 && [gap, text(labels.handOver, {center: true})],
      codes.flatMap((code, index) =>
        blocksOf(
          qr(code),
          codes.length > 1 &&
            text(labels.code(index + 1, codes.length), {center: true}),
        ),
      ),
    ),
  };
}

/** The slip of a draft that waits for a signal. It has happened, so only its reference tells it from a posted one. */
export function waitingSlip(
  draft: Draft,
  wording: Wording,
  today: Day,
  parties: Parties,
  options?: {reprint: boolean},
): Slip {
  const balanceBefore = draft.waited?.balanceBefore;
  const content: SlipContent = {
    ...draftContent(draft, today, parties, draft.waited?.batches),
    status: 'posted',
    number: slipLabels[wording.language].slip(slipReference(draft.id)),
    balanceBefore,
    balanceAfter:
      balanceBefore && debtAdded(draft).plus(balanceBefore).toFixed(),
  };
  return documentSlip(content, wording, options);
}
