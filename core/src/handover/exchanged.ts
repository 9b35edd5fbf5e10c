import crc32 from 'crc-32';
import {NO_TAX_RATE} from '../documents/tax';
import type {Draft} from '../drafts/draft';
import {inspectedUnits} from '../drafts/inspection';
import {requestOf} from '../drafts/request';
import {unstamped} from '../drafts/stamp';

// Two phones share no clock, and a printed code can be scanned at any time. So
// a phone tells an old code from a new one by keeping a fingerprint of each
// code that it has shown or scanned.

const MOST_FINGERPRINTS = 100;

/** A line with no rate keeps the fingerprint that releases without tax gave it. */
const unlessNoRate = (name: string, value: unknown) =>
  name === 'taxRateId' && value === NO_TAX_RATE ? undefined : value;

const fingerprintOf = (contents: unknown) =>
  crc32.str(JSON.stringify(contents, unlessNoRate));

/** Stands for all that was ordered: from whom, what and at which prices. */
export const orderFingerprint = (draft: Draft) =>
  fingerprintOf(requestOf({...unstamped(draft), inspection: null}));

export const inspectionFingerprint = ({id, lines, inspection}: Draft) =>
  fingerprintOf([
    id,
    inspection?.state,
    lines.map(line => [line.productId, `${inspectedUnits(inspection, line)}`]),
  ]);

/** Records in the draft that this phone has shown or scanned a QR code of `shown`. */
export function afterExchange(draft: Draft, shown = draft): Draft {
  const fingerprints = [
    orderFingerprint(shown),
    inspectionFingerprint(shown),
    ...draft.exchanged,
  ];
  return {
    ...draft,
    exchanged: [...new Set(fingerprints)].slice(0, MOST_FINGERPRINTS),
  };
}

/** Another phone may hold it too, and post it. */
export const isShared = ({handedOver, exchanged}: Draft) =>
  handedOver || exchanged.length > 0;

/** This phone has neither changed the order nor tried to post it since its code was last shown or scanned. */
export const isAsExchanged = (draft: Draft) =>
  draft.handedOver ||
  (draft.sendState === 'unsent' &&
    draft.exchanged.includes(orderFingerprint(draft)));
