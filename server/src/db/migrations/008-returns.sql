-- core/src/documents/document.ts explains these. Earlier lines keep none.
alter table document_lines
  add column source_line integer,
  add column price_factor numeric(14, 3),
  add column base_qty numeric(14, 3);

alter table companies add column backdate_days integer not null default 14;

-- Room for the largest quantity at the highest cost. Refusing a value as too
-- large would let someone who may not see costs find one by trying quantities.
alter table stock alter column value type numeric(40, 6);
alter table stock_entries
  alter column value type numeric(40, 6),
  alter column correction type numeric(40, 6),
  alter column given_value type numeric(40, 6);
