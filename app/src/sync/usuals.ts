import type {UsualsPage} from '@stockslip/core/api/usuals';
import type {Usual} from '@stockslip/core/usuals/usual';
import type {SqlStatement} from '../devices/sqlite';
import {
  AMONG,
  readMemo,
  readRecords,
  STOCKED_RECORD,
  type Reader,
} from './reads';
import type {StockedProduct} from './stockLevels';

export type UsualWanted = Pick<Usual, 'type' | 'partnerId'>;

const CURSOR = 'usuals cursor';
const keyOf = ({type, partnerId}: UsualWanted) => `usual ${type} ${partnerId}`;

/** A partner's usual, with its products as they are now. */
export async function readUsual(db: Reader, wanted: UsualWanted) {
  const usual = await readMemo<Usual>(db, keyOf(wanted));
  if (!usual) return null;
  const products = await readRecords<StockedProduct>(
    db,
    `select ${STOCKED_RECORD} from products where id ${AMONG}`,
    [JSON.stringify(usual.lines.map(line => line.productId))],
  );
  return {...usual, products};
}

export const readUsualsCursor = async (db: Reader) =>
  (await readMemo<{cursor: string}>(db, CURSOR))?.cursor;

/** They are memos, which are erased with the rest of the copy. */
export const writeUsuals = ({items, cursor}: UsualsPage): SqlStatement[] => [
  {
    sql: `delete from memos where key ${AMONG}`,
    params: [JSON.stringify(items.map(keyOf))],
  },
  {
    sql: 'insert or replace into memos select value ->> 0, value ->> 1 from json_each(?)',
    params: [
      JSON.stringify([
        ...items
          .filter(({lines}) => lines.length > 0)
          .map(usual => [keyOf(usual), usual]),
        [CURSOR, {cursor}],
      ]),
    ],
  },
];
