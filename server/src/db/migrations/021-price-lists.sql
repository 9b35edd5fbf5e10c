create table price_lists (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  base text not null check (base in ('retail', 'wholesale')),
  discount numeric(4, 3) not null default 0 check (discount between 0 and 1),
  active boolean not null default true,
  sort_name text collate "C" not null,
  search text collate "C" not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id)
);
create trigger mark_changed before update on price_lists for each row execute function mark_changed();

-- Retail and Wholesale have the same ids in every company.
insert into price_lists (company_id, id, name, base, sort_name, search)
select c.id, standard.id::uuid, initcap(base), base, base, base
from companies c, (values
  ('00000000-0000-4000-8000-000000000001', 'retail'),
  ('00000000-0000-4000-8000-000000000002', 'wholesale')) standard (id, base);

-- The key is checked at commit, so that the server can first refuse an unknown list by name.
alter table partners
  add column price_list_id uuid,
  add foreign key (company_id, price_list_id) references price_lists deferrable initially deferred;

-- A list's own prices, and those agreed with a customer.
create table special_prices (
  company_id uuid not null,
  price_list_id uuid,
  partner_id uuid,
  holder_id uuid not null generated always as (coalesce(price_list_id, partner_id)) stored,
  product_id uuid not null,
  unit text not null,
  -- In the product's own unit.
  from_qty numeric(14, 3) not null check (from_qty >= 0),
  -- Null once it is removed. The row stays, so that a pull can tell the phones.
  price numeric(14, 4) check (price >= 0),
  tax_included boolean not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, holder_id, product_id, unit, from_qty),
  check (num_nonnulls(price_list_id, partner_id) = 1),
  foreign key (company_id, price_list_id) references price_lists on delete cascade,
  foreign key (company_id, partner_id) references partners on delete cascade,
  foreign key (company_id, product_id) references products on delete cascade
);
create index special_prices_of_product on special_prices (company_id, product_id, holder_id);
create index special_prices_of_partner on special_prices (company_id, partner_id) where partner_id is not null;
create index special_prices_changed on special_prices (company_id, changed);
create trigger mark_changed before update on special_prices for each row execute function mark_changed();

alter table companies add column price_limit numeric(4, 3) check (price_limit between 0 and 1);

-- When a customer's agreed price for a product last changed or, with no product, when they last left a list.
-- "seq" is a place in posting order.
create table ended_terms (
  company_id uuid not null,
  partner_id uuid not null,
  product_id uuid,
  date date not null,
  made_at timestamptz not null,
  seq bigint not null default nextval('posting_order'),
  changed xid8 not null default pg_current_xact_id(),
  foreign key (company_id, partner_id) references partners on delete cascade,
  foreign key (company_id, product_id) references products on delete cascade
);
create unique index ended_terms_key on ended_terms (company_id, partner_id, coalesce(product_id, partner_id));
create index ended_terms_of_product on ended_terms (company_id, product_id);
create index ended_terms_changed on ended_terms (company_id, changed);
