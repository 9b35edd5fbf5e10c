alter table companies
  add column address text,
  add column phone text,
  add column email text,
  add column tax_number text,
  add column payment_details text,
  -- Null is the size that is usual where the company's currency is used.
  add column paper_size text check (paper_size in ('a4', 'letter')),
  add column logo_url text;

create table company_logos (
  company_id uuid primary key references companies,
  jpeg bytea not null
);
