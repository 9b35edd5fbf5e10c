import crc32 from 'crc-32';
import type {Draft} from '../drafts/draft';
import {requestOf} from '../drafts/request';
import {unstamped} from '../drafts/stamp';
import {inspectedUnits} from '../inspection/inspection';

// Two phones share no clock, and a printed code can be scanned at any time. So
// a phone tells an old code from a new one by whether it has met its contents.

const MOST_MARKS = 100;

const markOf = (contents: unknown) => crc32.str(JSON.stringify(contents));

/** Stands for all that was ordered: from whom, what and at which prices. */
export const orderMark = (draft: Draft) =>
  markOf(requestOf({...unstamped(draft), inspection: null}));

export const inspectionMark = ({id, lines, inspection}: Draft) =>
  markOf([
    id,
    inspection?.state,
    lines.map(line => [line.productId, `${inspectedUnits(inspection, line)}`]),
  ]);

/** The draft, knowing that a code of `shown` has been on this phone's screen or before its camera. */
export function afterExchange(draft: Draft, shown = draft): Draft {
  const marks = [orderMark(shown), inspectionMark(shown), ...draft.exchanged];
  return {...draft, exchanged: [...new Set(marks)].slice(0, MOST_MARKS)};
}

/** Another phone may hold it too, and post it. */
export const isShared = ({handedOver, exchanged}: Draft) =>
  handedOver || exchanged.length > 0;

/** This phone has neither changed the order nor tried to post it since its code was last shown or scanned. */
export const isAsExchanged = (draft: Draft) =>
  draft.handedOver ||
  (draft.sendState === 'unsent' && draft.exchanged.includes(orderMark(draft)));
