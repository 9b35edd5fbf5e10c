-- core/src/documents explains these columns, and core/src/books/entries.ts the
-- ledgers'. Nothing stored so far had tax, so each "net" starts as the whole.
alter table documents
  add column tax_included boolean not null default false,
  add column net numeric(14, 2) not null generated always as (total) stored,
  add column tax numeric(14, 2) not null default 0,
  add column taxes jsonb not null default '[]',
  add column reference text,
  add column due_date date,
  add column company_name text,
  add column company_address text,
  add column company_tax_number text,
  add column partner_address text,
  add column partner_tax_number text,
  -- The reference and note as core's searchText gives them. For earlier notes this is the nearest that SQL has.
  add column search text collate "C"
    generated always as (lower(regexp_replace(normalize(note, nfkd), '[\u0300-\u036f]', '', 'g'))) stored;
alter table documents alter column net drop expression, alter column search drop expression;

-- A search for words reads only the documents that have any.
create index documents_with_text on documents (company_id, date, seq) where search is not null;

alter table document_lines
  add column tax_rate_id uuid,
  add column net numeric(14, 2) not null generated always as (amount) stored,
  add column tax numeric(14, 2) not null default 0,
  add column service boolean not null default false;
alter table document_lines alter column net drop expression;

create table tax_entries (
  company_id uuid not null,
  id bigint generated always as identity,
  document_id uuid not null,
  tax_rate_id uuid not null,
  staff_id uuid not null,
  date date not null,
  posting_sign smallint not null,
  type text not null,
  side text not null,
  net numeric(14, 2) not null,
  tax numeric(14, 2) not null,
  primary key (company_id, date, id),
  foreign key (company_id, tax_rate_id) references tax_rates
);
create trigger append_only before update or delete on tax_entries for each statement execute function refuse_rewrite();
