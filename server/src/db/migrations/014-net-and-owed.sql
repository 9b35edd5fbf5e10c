-- core/src/books/entries.ts explains both.
alter table stock_entries rename column billed to net;

-- Worked out here only for the entries already stored, which cannot be updated.
alter table partner_entries add column owed numeric(14, 2) not null generated always as (billed - paid - waived) stored;
alter table partner_entries alter column owed drop expression;
