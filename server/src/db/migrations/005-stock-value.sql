-- A company's stock is worth the sum of its rows here, which saves the dashboard
-- adding up every product. A change moves whichever row is free, or adds one,
-- so that no sale waits for another or for an import.
create table stock_value_shares (
  company_id uuid not null references companies,
  id uuid not null,
  value numeric not null,
  primary key (company_id, id)
) with (fillfactor = 50);

insert into stock_value_shares
select company_id, gen_random_uuid(), sum(value) from stock group by company_id;
