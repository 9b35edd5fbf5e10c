import {routes} from '@stockslip/core/api/routes';
import {listSorts, sortingOf, type SortOf} from '@stockslip/core/lists/sorting';
import {sql} from 'kysely';
import type {BookContext} from '../context';
import {asWords, type SortKey} from '../db/keyset';
import {memberCards} from './kinds';
import {listRecords} from './list';
import {matches} from './search';

const SORT_KEYS: Record<SortOf<'cards'>, SortKey[]> = {
  holder: [],
  // So that card 9 comes before card 10.
  cardNo: [['length(card_no)', 'bigint'], asWords('card_no')],
  level: [asWords('level')],
  discount: [['discount', 'numeric']],
  points: [['points', 'bigint']],
  balance: [['balance', 'numeric']],
};

/** Cards are not in the catalogue, so the server sorts them and adds them up. */
export function serveCardList({serve, db}: BookContext) {
  async function addUp(companyId: string, q = '') {
    const {rows} = await sql<{count: number; points: string; balance: string}>`
      select count(*)::int, coalesce(sum(points), 0) as points, coalesce(sum(balance), 0.00) as balance
      from member_cards
      where company_id = ${companyId} and ${matches('search', memberCards.rules.queryForms(q))}
    `.execute(db);
    return rows[0];
  }

  serve(routes.listMemberCards, async ({query, caller}) => {
    const {sort, order} = sortingOf(listSorts.cards, query);
    const [page, totals] = await Promise.all([
      listRecords(db, memberCards, caller, query, SORT_KEYS[sort], order),
      query.totals ? addUp(caller.companyId, query.q) : undefined,
    ]);
    return {...page, totals};
  });
}
