import type {DocumentRequest} from '@stockslip/core/documents/input';

export interface Happening {
  sent: DocumentRequest;
  moment: number;
  /** The document whose place it has: its own id, unless it is a correction. */
  firstId: string;
  stands: boolean;
}

/** Where a post goes among those before it, which are in the order in which they happened. */
export function placeAmong(
  earlier: Happening[],
  sent: DocumentRequest,
  arrivedAt: number,
) {
  const {id, date, replacesId, waitedSeconds} = sent;
  const replaced =
    replacesId &&
    earlier.find(({sent}) => sent.id === replacesId && sent.date === date);
  const {moment, firstId} = replaced || {
    moment: arrivedAt - 1000 * (waitedSeconds ?? 0),
    firstId: id,
  };
  const before = earlier.findLastIndex(other =>
    replaced
      ? other.firstId === firstId
      : !waitedSeconds || other.moment <= moment,
  );
  return {at: before + 1, happening: {sent, moment, firstId, stands: true}};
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
