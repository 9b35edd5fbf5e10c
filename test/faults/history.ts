import {queryOnce} from '../support/database';
import {nameOf} from './verdicts';

/**
 * The server keeps a place in posting order only for posts. This notes one for
 * each void, closing, and change of an order or a price too, while it holds its locks.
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
       when (new.note is distinct from old.note or (new.status = 'closed' and old.status <> 'closed'))
       execute function note_order();

     create function note_price() returns trigger language plpgsql as $$ begin
       insert into other_steps values (new.company_id, default, clock_timestamp(),
         jsonb_build_object('setPrice', jsonb_build_object('price', new.price::text)));
       return null;
     end $$;
     create trigger noted after insert or update on special_prices for each row execute function note_price();

     create function note_repricing() returns trigger language plpgsql as $$ begin
       insert into other_steps values (new.company_id, default, new.created_at, case new.action
         when 'applied' then jsonb_build_object('reprice', jsonb_build_object('id', new.subject_id))
         else jsonb_build_object('undo', new.subject_id) end);
       return null;
     end $$;
     create trigger noted after insert on changes for each row
       when (new.subject = 'bulk_change') execute function note_repricing()`,
  );

/** The documents that a company's settlements have besides their counts, each with the id of its count. */
export async function partsOfSettlements(databaseUrl, companyId) {
  const rows = await queryOnce(
    databaseUrl,
    `select part, v.count_id from van_settlements v
       left join day_closings c on (c.company_id, c.count_id) = (v.company_id, v.cash_count_id),
       unnest(array[v.transfer_id, v.cash_count_id, c.transfer_id]) part
     where v.company_id = $1 and part is not null`,
    [companyId],
  );
  return new Map(rows.map(row => [row.part, row.count_id]));
}

/**
 * The steps that changed a company's books, in the order in which they did. `sent` is what clients sent, by name.
 * A settlement has the books alone, so its count stands for its `parts`, and for the voids of a correction.
 */
export async function historyOf(databaseUrl, companyId, sent, parts) {
  const rows = await queryOnce(
    databaseUrl,
    `select seq, created_at as arrived_at, id, null as step from documents where company_id = $1
     union all select seq, arrived_at, null, step from other_steps where company_id = $1
     order by seq`,
    [companyId],
  );
  const corrected = rows
    .map(({id}) => sent.get(nameOf({post: {id}})))
    .flatMap(step => (step?.van && step.post.replacesId) || []);
  return rows
    .filter(
      ({id, step}) =>
        !parts.has(id ?? step.void) && !corrected.includes(step?.void),
    )
    .map(({id, step, arrived_at}) => {
      const name = nameOf(step ?? {post: {id}});
      return {name, step: sent.get(name), arrivedAt: +new Date(arrived_at)};
    });
}
