import {containsPattern} from '@stockslip/core/text/search';
import {sql} from 'kysely';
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
