import type {Draft, GoodsLine, Inspection} from '../drafts/draft';
import {inspectedUnits} from '../drafts/inspection';
import {progressOf} from '../inspection/progress';
import {inspectionOnCopy} from '../inspection/reopen';
import {
  afterExchange,
  inspectionFingerprint,
  isAsExchanged,
  orderFingerprint,
} from './exchanged';

export interface ReceivedDraft {
  draft: Draft;
  /** The part of the phone's own copy that was kept, because the scanned one is older. */
  kept?: 'order' | 'inspection';
  /** Taking `draft` would undo something done on this phone, so the user is asked first. */
  losesWork: boolean;
}

const countsAtLeast = (
  lines: readonly GoodsLine[],
  more: Inspection | null,
  less: Inspection | null,
) =>
  lines.every(line =>
    inspectedUnits(more, line).gte(inspectedUnits(less, line)),
  );

interface TwoCopies {
  own: Draft;
  scanned: Draft;
  mayPost: boolean;
  /** The code has an inspection that this phone has never shown or scanned. */
  newlyInspected: boolean;
}

function mergeOrder({own, scanned, mayPost, newlyInspected}: TwoCopies) {
  const fingerprint = orderFingerprint(scanned);
  // A draft that is waiting for a signal must keep the time at which Post was tapped.
  if (fingerprint === orderFingerprint(own))
    return {draft: own.waitingSince ? own : scanned};
  if (!own.exchanged.includes(fingerprint))
    return {draft: scanned, loses: mayPost && !isAsExchanged(own)};
  // The order is an earlier one: it was changed here while the other phone had it.
  return newlyInspected
    ? {draft: own, kept: 'order' as const}
    : {draft: scanned, loses: true};
}

function mergeInspection(
  {own, scanned, mayPost, newlyInspected}: TwoCopies,
  lines: GoodsLine[],
) {
  const mine = inspectionOnCopy(own, lines);
  const theirs = inspectionOnCopy(scanned, lines);
  // Whoever sent an order to be inspected takes the result, even if it counts less than their own.
  if (!mine || (newlyInspected && mayPost && own.handedOver))
    return {inspection: theirs};

  const theirsAdds = !countsAtLeast(lines, mine, theirs);
  const theirsLacks = !countsAtLeast(lines, theirs, mine);
  if (newlyInspected) {
    const same = !theirsAdds && !theirsLacks;
    const inspection = same && mine.state !== 'in_progress' ? mine : theirs;
    return {inspection, loses: theirsLacks};
  }
  if (theirsAdds) return {inspection: theirs, loses: true};
  return {
    inspection: mine,
    kept: theirsLacks ? ('inspection' as const) : undefined,
    // An order that lacks goods which were counted here may be an earlier slip.
    loses: progressOf({lines, inspection: mine}).inspected.lt(
      progressOf(own).inspected,
    ),
  };
}

/**
 * A scanned draft joined with the copy that the phone already has. The order
 * and its inspection change on different phones, so each is merged by itself.
 */
export function merged(
  own: Draft,
  scanned: Draft,
  mayPost: boolean,
): ReceivedDraft {
  const newlyInspected =
    scanned.inspection !== null &&
    !own.exchanged.includes(inspectionFingerprint(scanned));
  const copies = {own, scanned, mayPost, newlyInspected};
  const order = mergeOrder(copies);
  const counts = mergeInspection(copies, order.draft.lines);

  const draft: Draft = {
    ...order.draft,
    inspection: counts.inspection,
    // A new inspection may change the total, which is to be seen before it is posted.
    sendState: newlyInspected ? 'unsent' : order.draft.sendState,
    handedOver: false,
    exchanged: own.exchanged,
  };
  return {
    draft: afterExchange(draft, scanned),
    kept: order.kept ?? counts.kept,
    losesWork: Boolean(order.loses || counts.loses),
  };
}
