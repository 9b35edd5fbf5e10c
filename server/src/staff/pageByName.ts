import type {listQuery, Page} from '@stockslip/core/api/paging';
import {searchWords} from '@stockslip/core/text/search';
import {z} from 'zod';
import {readCursor, toPage} from '../db/cursor';
import {keysOfName} from '../records/pinyin';

/** Searched and ordered as records are. Staff are few, so they have no stored keys. */
export function pageByName<Row extends {id: string; name: string}>(
  rows: Row[],
  {q = '', limit, cursor}: z.output<typeof listQuery>,
): Page<Row> {
  const last = readCursor(cursor, z.string()) ?? '';
  const words = searchWords(q);
  const found = rows
    .map(row => {
      const {sortName, search} = keysOfName(row.name);
      return {row, search, place: `${sortName}\u0001${row.id}`};
    })
    .filter(
      ({search, place}) =>
        place > last && words.every(word => search.includes(word)),
    )
    .sort((a, b) => (a.place < b.place ? -1 : 1));
  const {items, next} = toPage(found, limit, ({place}) => place);
  return {items: items.map(({row}) => row), next};
}
