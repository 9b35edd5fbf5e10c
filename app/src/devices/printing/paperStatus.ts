import type {Channel} from './link';
import type {Waiting} from './waiting';

/** DLE EOT 4. A printer answers it on receipt, even with no paper; one that lacks it ignores it. */
const REQUEST = Uint8Array.of(0x10, 0x04, 0x04);

const POLL_MS = 25;
const MOST_POLLS = 16;

// The other four bits of an answer never change, which tells it from flow control and noise.
const isAnswer = (byte: number) => (byte & 0b1001_0011) === 0b0001_0010;
const PAPER_OUT = 0b0110_0000;

export async function paperStatus({write, read}: Channel, {pause}: Waiting) {
  // A late answer to the last request may be from before the roll was changed.
  await read();
  await write(REQUEST);
  for (let poll = 0; poll < MOST_POLLS; poll++) {
    await pause(POLL_MS);
    const answer = (await read()).find(isAnswer);
    if (answer) return (answer & PAPER_OUT) === PAPER_OUT ? 'out' : 'loaded';
  }
  return 'unknown';
}
