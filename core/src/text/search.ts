import {plainDigits, ungrouped} from './digits';

// Letters that Unicode does not split into a base and an accent, and Arabic ones that are written for each other.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla, as alef
  '\u0629': '\u0647', // teh marbuta, as heh
  '\u0649': '\u064a', // alef maksura, as yeh
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
};
const HAS_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

/** Accents, Arabic's vowels, hamza and stretching line, and the marks of direction and joining. */
const LEFT_OUT =
  /[\u0300-\u036f\u064b-\u065f\u0670\u0640\u061c\u200b-\u200f\u202a-\u202e]/g;

// Most of a catalogue needs no more than its case changed, and Unicode's tables are slow on a phone.
const ALREADY_PLAIN = /^[!-~]+( [!-~]+)*$/;

/** Text as it is compared in a search: no letter case, accents or full-width forms, and one kind of digit. */
export const fold = (text: string) =>
  ALREADY_PLAIN.test(text)
    ? text.toLowerCase()
    : plainDigits(text.normalize('NFKD'))
        .toLowerCase()
        .replace(LEFT_OUT, '')
        .replace(HAS_PLAIN, letter => PLAIN[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim();

/** What a record is found by. A number written in groups is found without them too. */
export function searchText(...fields: (string | null | undefined)[]) {
  const folded = fields.flatMap(field => (field ? fold(field) : []));
  const numbers = folded
    .flatMap(
      field => (/\d[ -]\d/.test(field) && field.match(/\d+([ -]\d+)+/g)) || [],
    )
    .map(ungrouped)
    .filter(number => /^\d+$/.test(number));
  return [...folded, ...numbers].join(' ');
}

/** A record matches when its search text holds every one of these. */
export const searchWords = (query: string) =>
  fold(query).split(' ').filter(Boolean);

/** A LIKE pattern, escaped with a backslash, that finds the word anywhere. */
export const containsPattern = (word: string) =>
  `%${word.replace(/[\\%_]/g, '\\$&')}%`;
