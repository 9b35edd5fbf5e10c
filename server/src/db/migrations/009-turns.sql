-- A document that waited on a phone, or that corrects a voided one, goes among
-- the others of its date. core/src/books/turns.ts explains the columns. They are
-- null on any other document, so those already stored keep their order.
alter table documents
  add column after_seq bigint,
  add column waited_since timestamptz,
  add column replaces_id uuid,
  add column replaces_number text,
  add foreign key (company_id, replaces_id) references documents;

alter table stock_entries
  add column after_seq bigint,
  add column waited_since timestamptz;
