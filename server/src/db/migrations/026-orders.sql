alter table companies add column uses_orders boolean not null default false;

create table orders (
  company_id uuid not null references companies,
  id uuid not null,
  kind text not null check (kind in ('customer', 'supplier')),
  number text collate "C" not null,
  date date not null,
  seq bigint generated always as identity,
  status text not null check (status in ('open', 'done', 'closed')),
  revision integer not null,
  partner_id uuid not null,
  partner_name text not null,
  partner_address text,
  partner_tax_number text,
  warehouse_id uuid not null,
  warehouse_name text not null,
  salesperson_id uuid not null,
  salesperson_name text not null,
  driver_id uuid,
  driver_name text,
  due_date date,
  reference text,
  note text,
  tax_included boolean not null,
  net numeric(14, 2) not null,
  tax numeric(14, 2) not null,
  taxes jsonb not null,
  total numeric(14, 2) not null,
  -- An order is always read and written whole. Each line holds its share of what the standing documents delivered.
  lines jsonb not null,
  -- A hash of the request that wrote it, and then of each edit, which tells a repeat from a conflict.
  fingerprints text[] not null,
  search text collate "C" not null,
  created_by_name text not null,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id),
  unique (company_id, number),
  foreign key (company_id, partner_id) references partners,
  foreign key (company_id, warehouse_id) references warehouses,
  foreign key (company_id, salesperson_id) references staff,
  foreign key (company_id, driver_id) references staff
);
create index orders_newest on orders (company_id, seq);
create index orders_open on orders (company_id, id) where status = 'open';
create index orders_by_partner on orders (company_id, partner_id, seq);
create index orders_changed on orders (company_id, changed);
create trigger mark_changed before update on orders for each row execute function mark_changed();

create table order_counters (
  company_id uuid not null references companies,
  kind text not null,
  date date not null,
  last integer not null,
  primary key (company_id, kind, date)
) with (fillfactor = 50);

-- It has no foreign key, since every sale would pay for checking one. Orders are never deleted.
alter table documents add column order_id uuid, add column order_number text;
create index documents_by_order on documents (company_id, order_id) where order_id is not null;

-- What is left on the open customer and supplier orders, kept here so that it reaches each device with the stock.
alter table stock
  add column reserved numeric(20, 3) not null default 0,
  add column incoming numeric(20, 3) not null default 0;
