import type {DocumentRequest} from '@stockslip/core/documents/input';

export interface Arrival {
  sent: DocumentRequest;
  arrivedAt: string | Date;
  stands: boolean;
}

/**
 * Takes all that was posted, in posting order. Gives what stands in the order in
 * which it happened, as it would have been sent with no wait and no mistake.
 */
export function asTheyHappened(arrivals: Iterable<Arrival>) {
  const line: (Arrival & {moment: number; firstId: string})[] = [];
  for (const arrival of arrivals) {
    const {id, date, replacesId, waitedSeconds} = arrival.sent;
    const replaced =
      replacesId &&
      line.find(({sent}) => sent.id === replacesId && sent.date === date);
    const {moment, firstId} = replaced || {
      moment: +new Date(arrival.arrivedAt) - 1000 * (waitedSeconds ?? 0),
      firstId: id,
    };
    const before = line.findLastIndex(other =>
      replaced
        ? other.firstId === firstId
        : !waitedSeconds || other.moment <= moment,
    );
    line.splice(before + 1, 0, {...arrival, moment, firstId});
  }
  return line
    .filter(({stands}) => stands)
    .map(({sent: {waitedSeconds, replacesId, ...atOnce}}) => atOnce);
}
