import {containsPattern} from '@stockslip/core/text/search';
import {sql} from 'kysely';
import {z} from 'zod';

/** A `sort_name` as it comes back in a cursor. */
export const sortNameKey = z.string().refine(text => !text.includes('\0'));

// What else pg_trgm takes for a letter depends on the database's locale.
const HAS_TRIGRAM = /[a-z\d]{3}/;

/** Whether a `search` column holds every word of any one reading. */
export function matches(column: string, readings: string[][]) {
  if (readings.some(words => words.length === 0)) return sql<boolean>`true`;
  const search = sql.ref(column);
  const holds = (word: string) =>
    HAS_TRIGRAM.test(word)
      ? sql`${search} like ${containsPattern(word)}`
      : sql`strpos(${search}, ${word}) > 0 and string_to_array(${search}, null) @> ${[...word]}`;
  const each = readings.map(words => sql.join(words.map(holds), sql` and `));
  return sql<boolean>`(${sql.join(each, sql` or `)})`;
}
