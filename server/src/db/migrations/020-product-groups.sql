create table product_groups (
  company_id uuid not null references companies,
  id uuid not null default gen_random_uuid(),
  name text not null,
  parent_id uuid,
  active boolean not null default true,
  sort_name text collate "C" not null,
  search text collate "C" not null,
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, id),
  foreign key (company_id, parent_id) references product_groups deferrable initially deferred
);
create trigger mark_changed before update on product_groups for each row execute function mark_changed();

-- These keys are checked at commit, so that the server can first refuse an unknown record by name.
alter table products
  add column group_id uuid,
  add column supplier_id uuid,
  add column shelf text,
  add column sale_unit text,
  add column purchase_unit text,
  add foreign key (company_id, group_id) references product_groups deferrable initially deferred,
  add foreign key (company_id, supplier_id) references partners deferrable initially deferred;
create index products_by_group on products (company_id, group_id) include (id) where group_id is not null;
create index products_by_supplier on products (company_id, supplier_id) where supplier_id is not null;
