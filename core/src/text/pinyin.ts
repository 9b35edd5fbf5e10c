import {fold} from './search';

/*
 * The dictionary is too large and slow for a phone, so the server sends a record's
 * `pinyin`: one syllable for each Chinese character of its name, such as "ke le".
 */

export const CHINESE_RUN = /[\u3400-\u9fff]+/g;

function spell(
  folded: string,
  pinyin: string,
  write: (syllable: string, character: string) => string,
) {
  const syllables = pinyin.split(' ');
  return folded.replace(CHINESE_RUN, run =>
    [...run].map(each => write(syllables.shift() ?? '', each)).join(''),
  );
}

/** The name in full and by its initials: "kele kl" for 可乐. */
export function searchedPinyin(name: string, pinyin: string) {
  const folded = fold(name);
  const full = spell(folded, pinyin, syllable => syllable);
  return `${full} ${spell(folded, pinyin, syllable => syllable.charAt(0))}`;
}

/** Sorts as a dictionary does: "xi an" before "xian", and a character's words together. */
export const sortedPinyin = (name: string, pinyin: string) =>
  spell(
    fold(name),
    pinyin,
    (syllable, character) => `${syllable} ${character}`,
  );
