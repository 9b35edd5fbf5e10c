import {codeKey} from '../records/rules';

/** The form in which names are compared, whatever their spacing. */
export const wordsKey = (words?: string | null) =>
  codeKey(words ?? '').replace(/\s+/g, ' ');
