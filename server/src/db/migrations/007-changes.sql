-- Who changed which record, staff member or setting, from what to what.
create table changes (
  company_id uuid not null references companies,
  id bigint generated always as identity,
  subject text not null,
  subject_id uuid not null,
  name text not null,
  action text not null,
  fields jsonb,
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
