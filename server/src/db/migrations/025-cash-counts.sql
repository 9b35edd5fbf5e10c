-- The date of its latest cash count, even a voided one. A post that is later
-- than this has no count to work out again, and need not look for one.
alter table accounts add column counted_on date;

create index account_entries_of_counts on account_entries (company_id, date, document_id) where type = 'cash_count';

-- What closing the day adds to its cash count.
create table day_closings (
  company_id uuid not null,
  count_id uuid not null,
  -- The fund transfer of what was banked.
  transfer_id uuid,
  -- How many there were of each note and coin.
  pieces jsonb not null,
  primary key (company_id, count_id),
  foreign key (company_id, count_id) references documents,
  foreign key (company_id, transfer_id) references documents
);

alter table staff
  add column own_account_id uuid,
  add column own_warehouse_id uuid,
  add foreign key (company_id, own_account_id) references accounts,
  add foreign key (company_id, own_warehouse_id) references warehouses;
