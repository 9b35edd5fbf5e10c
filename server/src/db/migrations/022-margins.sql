alter table warnings
  drop constraint warnings_kind_check,
  add constraint warnings_kind_check check (kind in ('low_stock', 'over_stock', 'overdue', 'cost_rise', 'below_cost'));

-- A sale that makes a profit adds to neither of these.
create index stock_entries_bought on stock_entries (company_id, product_id, date, seq)
  where kind = 'buy' and posting_sign = 1;
-- A sale that comes to a loss has at least one such entry, when it is posted or when it is valued again.
create index stock_entries_losing on stock_entries (company_id, product_id, seq)
  where kind = 'sell' and posting_sign >= 0 and net + value < 0;

-- A price is squeezed by the purchases that came after it was set, so each
-- keeps its place in posting order. One that goes back to what it last was, as
-- on an undo, takes its former place again.
create table price_places (
  company_id uuid not null,
  product_id uuid not null,
  field text not null,
  -- A pack, or '' for the product's own unit.
  unit text not null,
  price numeric not null,
  set_seq bigint not null default nextval('posting_order'),
  former_price numeric,
  former_seq bigint not null default 0,
  primary key (company_id, product_id, field, unit),
  foreign key (company_id, product_id) references products on delete cascade
);

alter table special_prices
  add column set_seq bigint not null default nextval('posting_order'),
  add column former_price numeric,
  add column former_seq bigint not null default 0;

create function place_price() returns trigger language plpgsql as $$
begin
  new.set_seq := case when new.price = old.former_price then old.former_seq else nextval('posting_order') end;
  new.former_price := old.price;
  new.former_seq := old.set_seq;
  return new;
end $$;

create trigger place_price before update on price_places
  for each row when (new.price is distinct from old.price) execute function place_price();
create trigger place_price before update on special_prices
  for each row when (new.price is distinct from old.price) execute function place_price();

-- Until now it was not kept which of a unit's two prices changed.
insert into price_places (company_id, product_id, field, unit, price, set_seq)
select c.company_id, c.product_id, field, case when c.unit = p.unit then '' else c.unit end, price, c.seq
from list_price_changes c join products p on (p.company_id, p.id) = (c.company_id, c.product_id),
  lateral (
    select 'retailPrice', p.retail_price where c.unit = p.unit
    union all select 'wholesalePrice', p.wholesale_price where c.unit = p.unit
    union all select key, value::numeric from jsonb_array_elements(p.packs) packs (pack), jsonb_each_text(pack)
      where pack ->> 'unit' = c.unit and key in ('retailPrice', 'wholesalePrice') and value is not null
  ) own (field, price);

-- The last purchase whose cost was accepted with the prices left as they were.
create table kept_prices (
  company_id uuid not null,
  product_id uuid not null,
  seq bigint not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, product_id),
  foreign key (company_id, product_id) references products on delete cascade
);
create index kept_prices_changed on kept_prices (company_id, changed);
create trigger mark_changed before update on kept_prices for each row execute function mark_changed();
