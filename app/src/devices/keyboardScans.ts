/** A scanner's keys come closer together than this, and no run of a typist's does. */
export const SCANNER_GAP_MS = 40;

/** Over a whole code, scanners type faster than this and thumbs slower. */
const MS_PER_KEY = 80;

type TypedInput =
  {kind: 'nothing' | 'words'} | {kind: 'code'; code: string; byHand: boolean};

export const looksLikeACode = (text: string) => /^\S*\d\S*$/.test(text);

/**
 * Picks the codes out of a text field that a scanner types into. A phone
 * ignores the order to empty a field when more keys have arrived since, so the
 * last code may still stand in front of the next one.
 */
export function readKeyboardScans(now: () => number) {
  let submitted = '';
  let startedAt: number | undefined;

  return {
    /** What the field should hold, given what it reports. */
    change(fieldText: string) {
      const stillThere =
        fieldText.length > submitted.length && fieldText.startsWith(submitted);
      if (!stillThere) submitted = '';
      startedAt = fieldText ? (startedAt ?? now()) : undefined;
      return fieldText.slice(submitted.length);
    },

    /** What the return key has just ended. */
    submit(fieldText: string): TypedInput {
      const from = fieldText.startsWith(submitted) ? submitted.length : 0;
      const code = fieldText.slice(from).trim();
      const byHand =
        now() - (startedAt ?? -Infinity) > code.length * MS_PER_KEY;
      if (!code) return {kind: 'nothing'};
      if (byHand && !looksLikeACode(code)) return {kind: 'words'};

      submitted = fieldText;
      startedAt = undefined;
      return {kind: 'code', code, byHand};
    },

    /** The app has put text in the field itself. */
    reset() {
      submitted = '';
    },
  };
}
