import type {Batch, BatchName} from '../batches/batch';
import type {ScannedBatch} from '../batches/gs1';
import {linesLeavingBy} from '../batches/leaving';
import type {FieldProblems} from '../checks/problems';
import type {Day} from '../dates/calendar';
import {baseQty} from '../documents/amounts';
import {documentTypes, type DocumentType} from '../documents/types';
import {codeKey} from '../records/rules';
import type {Draft, GoodsLine} from './draft';
import {linesToPost} from './partialDelivery';

type Kind = Pick<Draft, 'type' | 'ordering'>;

/** Whether it buys goods, and so must say when they expire. An order does not know yet. */
export const receives = ({type, ordering}: Kind) =>
  documentTypes[type].stock === 'buy' && !ordering;

/** Whether its goods come out of the batches that its warehouse holds. */
export const drawsOnBatches = ({type, ordering}: Kind) =>
  !ordering &&
  ['sell', 'send_back', 'move', 'discard'].includes(
    documentTypes[type].stock ?? '',
  );

export const passesOverExpired = (type: DocumentType) =>
  documentTypes[type].stock === 'sell';

export const lacksDate = (draft: Kind, {dated, expiresOn}: GoodsLine) =>
  Boolean(dated) && !expiresOn && receives(draft);

/** With no batch, the line names none. */
export const withBatch = (
  {expiresOn, lot, takenExpired, ...line}: GoodsLine,
  batch?: Partial<BatchName>,
): GoodsLine => ({
  ...line,
  ...(batch?.expiresOn && {expiresOn: batch.expiresOn}),
  ...(batch?.lot && {lot: batch.lot}),
});

/** A code that holds only a lot means that lot, whatever its date. */
export const isOfBatch = (one: Partial<BatchName>, scanned: ScannedBatch) =>
  (!scanned.expiresOn || one.expiresOn === scanned.expiresOn) &&
  codeKey(one.lot ?? '') === codeKey(scanned.lot ?? '');

/** Which of these a pack's code means. A batch that was entered with no lot is known by its date. */
export const batchMeant = (batches: readonly Batch[], scanned: ScannedBatch) =>
  batches.find(one => isOfBatch(one, scanned)) ??
  batches.find(
    ({expiresOn, lot}) =>
      expiresOn === scanned.expiresOn && !(lot && scanned.lot),
  );

export const batchRequest = ({expiresOn, lot}: GoodsLine) =>
  expiresOn ? {expiresOn, lot} : undefined;

/** A purchase that waited, or corrects another, may be from before its product was dated. */
export function datesLacking(draft: Draft) {
  const problems: FieldProblems = {};
  if (!receives(draft) || draft.waitingSince || draft.replaces) return problems;
  linesToPost(draft).forEach((line, index) => {
    if (lacksDate(draft, line))
      problems[`lines.${index}.expiresOn`] = 'required';
  });
  return problems;
}

/** The batches by which a line would leave, beside the draft's other lines of its product. */
export function batchOutlook(
  draft: Draft,
  line: GoodsLine,
  held: readonly Batch[],
  today: Day,
) {
  const lines = draft.lines.filter(one => one.productId === line.productId);
  return linesLeavingBy(
    held,
    lines.map(one => ({...one, qty: baseQty(one.qty, one.factor)})),
    passesOverExpired(draft.type) ? (draft.date ?? today) : undefined,
  )[lines.findIndex(({id}) => id === line.id)];
}
