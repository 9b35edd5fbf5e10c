import {queryOnce} from '../support/database';
import {nameOf} from './verdicts';

/**
 * The server keeps a place in posting order only for posts. This notes one for
 * each void, closing and change of an order too, while it holds its locks.
 */
export const noteOtherSteps = databaseUrl =>
  queryOnce(
    databaseUrl,
    `create table other_steps (
       company_id uuid, seq bigint default nextval('posting_order'), arrived_at timestamptz, step jsonb);

     create function note_void() returns trigger language plpgsql as $$ begin
       insert into other_steps values (new.company_id, default, new.voided_at, jsonb_build_object('void', new.id));
       return null;
     end $$;
     create trigger noted after update of status on documents for each row execute function note_void();

     create function note_closing() returns trigger language plpgsql as $$ begin
       insert into other_steps
         values (new.company_id, default, new.created_at, jsonb_build_object('close', new.closed_through));
       return null;
     end $$;
     create trigger noted after insert on closings for each row execute function note_closing();

     create function note_order() returns trigger language plpgsql as $$ begin
       insert into other_steps values (new.company_id, default, clock_timestamp(), case
         when tg_op = 'INSERT' then jsonb_build_object('order', jsonb_build_object('id', new.id))
         when new.status = 'closed' then jsonb_build_object('giveUp', new.id)
         else jsonb_build_object('edit', jsonb_build_object('note', new.note)) end);
       return null;
     end $$;
     create trigger made after insert on orders for each row execute function note_order();
     create trigger changed after update on orders for each row
       when (new.revision <> old.revision or (new.status = 'closed' and old.status <> 'closed'))
       execute function note_order()`,
  );

/** The steps that changed a company's books, in the order in which they did. `sent` is what clients sent, by name. */
export async function historyOf(databaseUrl, companyId, sent) {
  const rows = await queryOnce(
    databaseUrl,
    `select seq, created_at as arrived_at, id, null as step from documents where company_id = $1
     union all select seq, arrived_at, null, step from other_steps where company_id = $1
     order by seq`,
    [companyId],
  );
  return rows.map(({id, step, arrived_at}) => ({
    step: sent.get(nameOf(step ?? {post: {id}})),
    arrivedAt: +new Date(arrived_at),
  }));
}
