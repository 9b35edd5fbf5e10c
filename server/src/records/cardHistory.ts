import {routes} from '@stockslip/core/api/routes';
import type {CardChange} from '@stockslip/core/payments/cardHistory';
import {can} from '@stockslip/core/roles/permissions';
import {sql} from 'kysely';
import type {BookContext} from '../context';
import {isoTime} from '../db/columns';
import {keyset} from '../db/keyset';
import {found} from './store';

export function serveCardHistory({serve, db}: BookContext) {
  serve(routes.listCardHistory, async ({params: {id}, query, caller}) => {
    const {companyId, roles} = caller;
    const card = db
      .selectFrom('memberCards')
      .select('balance')
      .where('companyId', '=', companyId)
      .where('id', '=', id);
    found(await card.execute());

    const ofCard = sql`card_entries where company_id = ${companyId} and card_id = ${id}`;
    const page = keyset([['seq', 'bigint']], 'desc', query);
    // Balances are worked back from today's, so a page reads nothing older than itself.
    const {rows} = await sql<CardChange>`
      select e.id, e.type, ${sql.raw(isoTime('e.created_at'))} as created_at, e.amount, e.document_id, e.note, e.key0,
        e.posting_sign < 0 as reversal,
        (select number from documents where company_id = ${companyId} and id = e.document_id) as number,
        ${card} - (select coalesce(sum(amount), 0) from ${ofCard} and not (${page.rest}))
          - sum(e.amount) over (order by e.key0 desc) + e.amount as balance
      from (select *, ${page.columns} from ${ofCard} and ${page.rest} ${page.inOrder}) e
      order by e.key0 desc`.execute(db);
    return page.toPage(
      can(roles, 'seeEverything') ? rows : rows.map(({note, ...row}) => row),
    );
  });
}
