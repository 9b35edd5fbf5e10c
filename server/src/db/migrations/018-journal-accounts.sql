-- The names that the owner has given to accounts in the journal. A key is one of
-- core's BOOK_ACCOUNTS, or the id of a money account or a category.
create table journal_accounts (
  company_id uuid not null references companies,
  key text not null,
  name text not null,
  primary key (company_id, key)
);
