-- Ties together the documents that settling a van posts.
create table van_settlements (
  company_id uuid not null,
  -- Its stock count, whose id it goes by.
  count_id uuid not null,
  warehouse_id uuid not null,
  transfer_id uuid,
  -- day_closings has what was handed in after it.
  cash_count_id uuid,
  -- When it was confirmed on the device. A correction keeps the first one's.
  settled_at timestamptz not null,
  fingerprint text not null,
  primary key (company_id, count_id),
  foreign key (company_id, count_id) references documents,
  foreign key (company_id, warehouse_id) references warehouses,
  foreign key (company_id, transfer_id) references documents,
  foreign key (company_id, cash_count_id) references documents
);
create index van_settlements_by_van on van_settlements (company_id, warehouse_id, settled_at);
