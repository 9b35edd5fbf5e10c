import {randomBytes} from 'node:crypto';
import {v7} from 'uuid';

const ID_BYTES = 16;
const IDS_PER_DRAW = 1000;

/**
 * Makes ids in order, since the end of an index is quicker to add to than
 * anywhere in it. Their random parts are drawn many at a time.
 */
export function idMaker() {
  let made = 0;
  let drawn: Buffer;
  return () => {
    const start = (made % IDS_PER_DRAW) * ID_BYTES;
    if (start === 0) drawn = randomBytes(IDS_PER_DRAW * ID_BYTES);
    return v7({seq: made++, random: drawn.subarray(start, start + ID_BYTES)});
  };
}
