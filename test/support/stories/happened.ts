import type {DocumentRequest} from '@stockslip/core/documents/input';

export interface Happening {
  id: string;
  date: string;
  sent: DocumentRequest;
  moment: number;
  /** The document whose place it has: its own id, unless it is a correction. */
  firstId: string;
  stands: boolean;
}

/** Where a post goes among those before it, of which each date's are in the order in which they happened. */
export function placeAmong(
  earlier: Happening[],
  sent: DocumentRequest,
  arrivedAt: number,
) {
  const {id, date, replacesId, waitedSeconds} = sent;
  const replaced =
    replacesId &&
    earlier.find(one => one.id === replacesId && one.date === date);
  const {moment, firstId} = replaced || {
    moment: arrivedAt - Math.round(1000 * (waitedSeconds ?? 0)),
    firstId: id,
  };
  const before = earlier.findLastIndex(other =>
    replaced
      ? other.firstId === firstId
      : !waitedSeconds || (other.date === date && other.moment <= moment),
  );
  return {
    at: before + 1,
    happening: {id, date, sent, moment, firstId, stands: true},
  };
}

/** A document as it would have been sent with no wait, no mistake and no look at the books. */
export const asIfAtOnce = ({
  waitedSeconds,
  replacesId,
  lines,
  ...document
}: DocumentRequest) => ({
  ...document,
  lines: lines.map(({bookQty, ...line}) => line),
});
