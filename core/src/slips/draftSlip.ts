import type {Day} from '../dates/calendar';
import {perRecord} from '../documents/header';
import type {Draft} from '../drafts/draft';
import {amountOn, draftFigures} from '../drafts/figures';
import {isCount} from '../drafts/lines';
import {blocksOf, gap, qr, text, type Slip} from './blocks';
import type {SlipContent, Wording} from './content';
import {documentSlip} from './documentSlip';
import {slipLabels} from './labels';

function draftContent(draft: Draft, today: Day): SlipContent {
  const {lines, total, paid, waived} = draftFigures(draft);
  return {
    type: draft.type,
    date: draft.date ?? today,
    ...perRecord('Name', record => draft[record]?.name),
    salespersonName: draft.salesperson.name,
    memberCardNo: draft.memberCard?.cardNo,
    sourceNumber: draft.source?.number,
    refund: draft.refund,
    note: draft.note.trim(),
    total,
    paid,
    waived,
    lines: [
      ...lines.map(line => ({
        ...line,
        ...(isCount(draft.type) && {countedQty: line.qty, qty: null}),
        amount: amountOn(draft, line).toString(),
      })),
      ...draft.moneyLines.map(({amount, category, account}) => ({
        name: (category ?? account ?? draft.account)?.name ?? '',
        amount,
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
): Slip {
  const labels = slipLabels[wording.language];
  const {title, blocks} = documentSlip(draftContent(draft, today), wording);
  return {
    title,
    blocks: blocksOf(
      blocks,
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
