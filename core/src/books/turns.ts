import type {FieldProblems} from '../checks/problems';
import {dayIn, type Day} from '../dates/calendar';
import type {DocumentSummary} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import {compareText} from '../text/compare';

/** A document's place in time. Most come last in their date, and have only `date` and `seq`. */
export interface Turn {
  date: Day;
  /** Posting order. */
  seq: number;
  /** The `seq` that it goes straight after, if it waited or is a correction. 0 is the start of the day. */
  afterSeq: number | null;
  /** When Post was first tapped, which orders those that waited behind one `afterSeq`. */
  waitedSince: string | null;
}

export const anchorOf = ({afterSeq, seq}: Turn) => afterSeq ?? seq;

/** The order in which documents happened, and so in which their movements are valued. */
export const compareTurns = (a: Turn, b: Turn) =>
  compareText(a.date, b.date) ||
  anchorOf(a) - anchorOf(b) ||
  compareText(a.waitedSince ?? '', b.waitedSince ?? '') ||
  a.seq - b.seq;

export const lastIn = (date: Day, seq: number): Turn => ({
  date,
  seq,
  afterSeq: null,
  waitedSince: null,
});

const straightAfter = (turn: Turn, seq: number): Turn => ({
  date: turn.date,
  seq,
  afterSeq: anchorOf(turn),
  waitedSince: turn.waitedSince,
});

/** The document that a correction names. */
export type Replaced = Turn &
  Pick<
    DocumentSummary,
    | 'number'
    | 'type'
    | 'status'
    | 'salespersonId'
    | 'memberCardId'
    | 'memberCardDiscount'
  >;

type When = Pick<Turn, 'date' | 'waitedSince'>;

/** The day and the moment at which a post says that it happened. */
export function whenOf(
  {date, waitedSeconds}: DocumentInput,
  {company, now}: {company: {timeZone: string}; now: Date},
  replaced?: Replaced,
): When {
  const tapped = waitedSeconds
    ? new Date(now.getTime() - Math.round(waitedSeconds * 1000))
    : undefined;
  return {
    date: date ?? replaced?.date ?? dayIn(company.timeZone, tapped ?? now),
    waitedSince: tapped?.toISOString() ?? null,
  };
}

interface Neighbours {
  /** For a post that waited, the highest anchor among the documents of its date that happened no later. */
  lastBefore?: number;
  replaced?: Turn;
  /** The document that a return is linked to. */
  source?: Turn;
}

export function turnOf(
  {date, waitedSince}: When,
  seq: number,
  {lastBefore = 0, replaced, source}: Neighbours,
): Turn {
  const turn =
    replaced?.date === date
      ? straightAfter(replaced, seq)
      : {date, seq, afterSeq: waitedSince ? lastBefore : null, waitedSince};
  // Whatever a phone's clock says, goods come back only after they went.
  return source?.date === date && compareTurns(turn, source) < 0
    ? straightAfter(source, seq)
    : turn;
}

/** A correction is credited to whoever the voided document was, unless it names another. */
export const withReplacedDefaults = (
  input: DocumentInput,
  replaced?: Replaced,
): DocumentInput =>
  replaced && !input.salespersonId
    ? {...input, salespersonId: replaced.salespersonId}
    : input;

export function replacedProblems(
  {type, replacesId}: DocumentInput,
  replaced?: Replaced,
): FieldProblems {
  if (!replacesId) return {};
  if (!replaced) return {replacesId: 'not_found'};
  return replaced.type === type && replaced.status === 'voided'
    ? {}
    : {replacesId: 'wrong_kind'};
}
