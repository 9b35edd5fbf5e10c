import {
  listingKeys,
  sortName,
  type RecordRules,
  type StoredRecord,
} from '@stockslip/core/records/rules';
import {CHINESE_RUN} from '@stockslip/core/text/pinyin';
import {fold, searchText} from '@stockslip/core/text/search';
import {customPinyin, pinyin} from 'pinyin-pro';

// In a shop's books 曾 is the surname "zeng", and not the adverb "ceng".
customPinyin({曾: 'zēng'});

/** Read word by word, so that 乐 is "le" in 可乐 and "yue" in 音乐. ü is "v", as on a keyboard. */
export const pinyinOf = (name: string) =>
  fold(name)
    .match(CHINESE_RUN)
    ?.map(run => pinyin(run, {toneType: 'none', v: true}))
    .join(' ');

/** The `sort_name` of a record with this name. */
export const sortNameOf = (name: string) => sortName(name, pinyinOf(name));

/** What something that is only a name is ordered and found by. */
export const keysOfName = (name: string) =>
  listingKeys(
    {nameOf: () => name, searchText: () => searchText(name)},
    {pinyin: pinyinOf(name)},
  );

/** A record as it is sent out, so that a device can search and sort it. */
export function withPinyin<Seen extends object>(
  record: Seen,
  name: string,
): Seen {
  const spelt = pinyinOf(name);
  return spelt ? {...record, pinyin: spelt} : record;
}

/** The same rules, with pinyin on each record that is sent out. */
export const sendingPinyin = <
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  rules: RecordRules<Whole, Seen, Changes>,
): RecordRules<Whole, Seen, Changes> => ({
  ...rules,
  seenBy: (roles, record, own) =>
    withPinyin(rules.seenBy(roles, record, own), rules.nameOf(record)),
});
