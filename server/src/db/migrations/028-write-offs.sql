-- Why a write-off's goods left.
alter table documents add column reason text;

-- Set on a line of a sales return whose goods were written off as they came back.
alter table document_lines add column damaged boolean not null default false;

-- Write-offs start from the warehouse that counts start from.
insert into entry_configs (company_id, type, default_warehouse_id, default_account_id, price_source)
select company_id, 'write_off', default_warehouse_id, default_account_id, price_source
from entry_configs where type = 'count';
