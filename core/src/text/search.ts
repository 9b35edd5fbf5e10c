// Letters that Unicode does not split into a base and an accent.
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

// Most of a catalogue needs no more than its case changed, and Unicode's tables are slow on a phone.
const ALREADY_PLAIN = /^[!-~]+( [!-~]+)*$/;

/** Text as it is compared in a search: no letter case, accents or full-width forms. */
export const fold = (text: string) =>
  ALREADY_PLAIN.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßæœøđłıς]/g, letter => PLAIN[letter] ?? letter)
        .replace(/\s+/g, ' ')
        .trim();

/** What a record is found by. */
export const searchText = (...fields: (string | null | undefined)[]) =>
  fold(fields.filter(Boolean).join(' '));

/** A record matches when its search text holds every one of these. */
export const searchWords = (query: string) =>
  fold(query).split(' ').filter(Boolean);

/** A LIKE pattern, escaped with a backslash, that finds the word anywhere. */
export const containsPattern = (word: string) =>
  `%${word.replace(/[\\%_]/g, '\\$&')}%`;
