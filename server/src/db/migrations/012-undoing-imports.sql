-- For a record that an import changed: what puts it back. See server/src/imports/undo.ts.
alter table changes add column undo jsonb;
create index changes_imports on changes (company_id, action, id) where subject = 'import';

-- Undoing an import removes the unused records that it made, and their opening
-- entries go with them. In no other way can an entry leave a ledger.
alter table stock_entries
  drop constraint stock_entries_company_id_product_id_warehouse_id_fkey,
  add foreign key (company_id, product_id, warehouse_id) references stock on delete cascade;
alter table partner_entries
  drop constraint partner_entries_company_id_partner_id_fkey,
  add foreign key (company_id, partner_id) references partners on delete cascade;

create or replace trigger append_only before update or delete on stock_entries
  for each statement when (pg_trigger_depth() = 0) execute function refuse_rewrite();
create or replace trigger append_only before update or delete on partner_entries
  for each statement when (pg_trigger_depth() = 0) execute function refuse_rewrite();
create trigger keep_documents before delete on stock_entries
  for each row when (old.document_id is not null) execute function refuse_rewrite();
create trigger keep_documents before delete on partner_entries
  for each row when (old.document_id is not null) execute function refuse_rewrite();

-- Removing a record looks for the rows that refer to it. An index of lines by
-- product would slow every sale, and a line's stock entry holds its product already.
alter table document_lines drop constraint document_lines_company_id_product_id_fkey;
create index documents_by_card on documents (company_id, member_card_id) where member_card_id is not null;
create index card_adjustments_by_card on card_adjustments (company_id, card_id);
