import {hex} from '@scure/base';

/*
 * Ids are random, so deflate spends well over their 16 bytes on each, and does
 * worse on the text around them. They travel as bytes in front of that text.
 */

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
const ID_BYTES = 16;
/** The count of ids is written in one byte. Any further ids stay in the text. */
const MOST_IDS = 255;
/** Marks where an id was taken out. A tab is safe, since JSON never holds one unescaped. */
const GAP = '\t';

/** The text with a gap where each id first stood, and the ids. */
export function liftIds(json: string) {
  const lifted = new Set<string>();
  const text = json.replace(UUID, id => {
    if (lifted.has(id) || lifted.size === MOST_IDS) return id;
    lifted.add(id);
    return GAP;
  });
  const bytes = hex.decode([...lifted].join('').replace(/-/g, ''));
  return {text, head: [lifted.size, ...bytes]};
}

/** What follows the ids, and a way to put them back into its text. */
export function readIds(bytes: Uint8Array) {
  const end = 1 + (bytes[0] ?? 0) * ID_BYTES;
  const ids = (hex.encode(bytes.subarray(1, end)).match(/.{32}/g) ?? []).map(
    digits => digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  );
  return {
    rest: bytes.subarray(end),
    fill: (text: string) =>
      text
        .split(GAP)
        .map((piece, index) => piece + (ids[index] ?? ''))
        .join(''),
  };
}
