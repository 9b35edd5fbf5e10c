import type {Transaction} from '../db/transaction';

/** Lines, movements or records: about as many as the server can work through without holding up a sale. */
const MOST_LIGHT_ROWS = 500;

/** What a row weighs that is only read and shown. */
export const ONLY_SHOWN = 0.25;

/** The request is not for the server's own process. `serve` passes it to the books' worker, which begins it again. */
export class TooHeavy extends Error {}

const weights = new WeakMap<Transaction, number>();
let most = MOST_LIGHT_ROWS;

/** For a worker's process, where no sale waits. */
export function allowAnyWeight() {
  most = Infinity;
}

/** Call it ahead of work that grows with the data, and before the request has committed anything. Only in `BOOK_AREAS`. */
export function weigh(tx: Transaction, rows: number) {
  const weight = (weights.get(tx) ?? 0) + rows;
  if (weight > most) throw new TooHeavy();
  weights.set(tx, weight);
}
