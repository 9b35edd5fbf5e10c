create table tax_rates (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  -- With no fixed scale it is read back as it was written: 20, not 20.000.
  percent numeric not null check (percent between 0 and 100),
  active boolean not null default true,
  sort_name text collate "C" not null,
  search text collate "C" not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id)
);
create trigger mark_changed before update on tax_rates for each row execute function mark_changed();

-- These keys are checked at commit, so that the server can first refuse an unknown rate by name.
alter table products
  add column tax_rate_id uuid,
  add column service boolean not null default false,
  add foreign key (company_id, tax_rate_id) references tax_rates deferrable initially deferred;
create index services on products (company_id, id) where service;

alter table categories
  add column tax_rate_id uuid,
  add foreign key (company_id, tax_rate_id) references tax_rates deferrable initially deferred;

alter table partners
  add column tax_rate_id uuid,
  add column tax_number text,
  add column email text,
  add foreign key (company_id, tax_rate_id) references tax_rates deferrable initially deferred;

alter table companies
  add column tax_name text,
  add column retail_includes_tax boolean not null default true,
  add column wholesale_includes_tax boolean not null default false,
  add column default_tax_rate_id uuid,
  add foreign key (id, default_tax_rate_id) references tax_rates;
