-- Who changed which record, staff member or setting, from what to what.
create table changes (
  company_id uuid not null references companies,
  id bigint generated always as identity,
  subject text not null,
  subject_id uuid not null,
  name text not null,
  action text not null,
  fields jsonb,
  marks text[] not null,
  note text,
  import_id uuid,
  staff_id uuid not null,
  staff_name text not null,
  created_at timestamptz not null,
  primary key (company_id, subject_id, id)
);
create index changes_newest on changes (company_id, created_at, id) where import_id is null;
create index changes_by_import on changes (company_id, import_id, created_at, id) where import_id is not null;

create trigger append_only before update or delete on changes for each statement execute function refuse_rewrite();

-- Why a document deserves the owner's look. core/src/activity/marks.ts decides it for new ones.
alter table documents add column marks text[] not null default '{}';

with zones as materialized (
  select c.id as company_id, coalesce(known.name, 'UTC') as zone
  from companies c left join pg_timezone_names known on known.name = c.time_zone
), free_lines as (
  select distinct company_id, document_id as id from document_lines where price is not null and amount = 0
), marked as (
  select d.company_id, d.id, array_remove(array[
    case when d.date < (d.created_at at time zone zone)::date then 'back_dated' end,
    case when d.type in ('sale_return', 'purchase_return') and d.source_id is null then 'unlinked_return' end,
    case when free.id is not null and d.source_id is null then 'zero_price' end,
    case when d.salesperson_id <> d.created_by then 'other_name' end
  ], null) as marks
  from documents d join zones using (company_id)
    left join free_lines free on free.company_id = d.company_id and free.id = d.id
)
update documents d set marks = marked.marks from marked
where d.company_id = marked.company_id and d.id = marked.id and marked.marks <> '{}';

create index documents_entered on documents (company_id, created_at, seq, created_by);
create index documents_marked on documents (company_id, created_at, seq) where marks <> '{}';
create index documents_by_void on documents (company_id, voided_at, seq) where voided_at is not null;
