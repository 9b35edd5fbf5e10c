import {queryOnce} from '../support/database';

/**
 * The server keeps a place in posting order only for posts. This notes one for
 * each void and closing too, while it holds its locks.
 */
export const noteVoidsAndClosings = databaseUrl =>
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
     create trigger noted after insert on closings for each row execute function note_closing()`,
  );

/** The steps that changed a company's books, in the order in which they did. `posts` is what was sent, by id. */
export async function historyOf(databaseUrl, companyId, posts) {
  const rows = await queryOnce(
    databaseUrl,
    `select seq, created_at as arrived_at, id, null as step from documents where company_id = $1
     union all select seq, arrived_at, null, step from other_steps where company_id = $1
     order by seq`,
    [companyId],
  );
  return rows.map(({id, step, arrived_at}) => ({
    step: step ?? {post: posts.get(id)},
    arrivedAt: +new Date(arrived_at),
  }));
}
