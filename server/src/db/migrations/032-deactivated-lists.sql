-- A deactivated customer could stay on a price list as it was deactivated, and
-- buy from it again later. They leave it, and what they last paid on it lapses.
with left_list as (
  update partners p set price_list_id = null
  from price_lists l
  where (l.company_id, l.id) = (p.company_id, p.price_list_id) and not l.active
  returning p.company_id, p.id
)
insert into ended_terms (company_id, partner_id, date, made_at)
select company_id, left_list.id, current_date, now() from left_list
on conflict (company_id, partner_id, coalesce(product_id, partner_id)) do update set
  date = excluded.date, made_at = excluded.made_at, seq = excluded.seq, changed = excluded.changed;
