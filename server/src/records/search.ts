import {containsPattern} from '@stockslip/core/text/search';
import {sql, type RawBuilder} from 'kysely';
import {z} from 'zod';

/** A `sort_name` as it comes back in a cursor. */
export const sortNameKey = z.string().refine(text => !text.includes('\0'));

/** With the sort name, this is what one index entry can hold. Only hundreds of Korean syllables or Chinese characters come to more. */
const SEARCHED_BYTES = 2200;

export const fitToIndex = (search: string) =>
  Buffer.from(search).toString('utf8', 0, SEARCHED_BYTES);

/** Whether a `search` column holds every word of any one form of the query. */
export function matches(column: string, queryForms: string[][]) {
  if (queryForms.some(words => words.length === 0)) return sql<boolean>`true`;
  const holds = (word: string) =>
    sql`${sql.ref(column)} like ${containsPattern(word)}`;
  const each = queryForms.map(words => sql.join(words.map(holds), sql` and `));
  return sql<boolean>`(${sql.join(each, sql` or `)})`;
}

/** A word that one name in a hundred has fills a page from this many. */
const FIRST_NAMES = 5000;

/**
 * A page of what `pageOf` makes of the records that match, in the order of their names. Matches may
 * all lie far on, as a brand's do, so past the first names they are found by trigram and then sorted.
 */
export function pageOfMatches(
  records: RawBuilder<unknown>,
  queryForms: string[][],
  pageOf: (matching: RawBuilder<unknown>) => RawBuilder<unknown>,
  size: number,
) {
  const all = sql`select id, sort_name, search from ${records}`;
  const matching = matches('search', queryForms);
  const hasTrigram = (word: string) => /[\p{L}\p{N}]{3}/u.test(word);
  if (!queryForms.every(words => words.some(hasTrigram)))
    return pageOf(sql`${all} and ${matching}`);
  const first = sql`select * from (${all} order by sort_name, id limit ${sql.lit(FIRST_NAMES)}) first where ${matching}`;
  const sorted = sql`select * from (${all} and ${matching} offset 0) matches order by sort_name, id`;
  const isFull = sql`(select count(*) from near) = ${size}`;
  return sql`
    with near as (${pageOf(first)})
    select * from near where ${isFull}
    union all
    select * from (${pageOf(sorted)}) far where not ${isFull}`;
}
