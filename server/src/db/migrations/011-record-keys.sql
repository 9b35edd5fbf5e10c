-- Barcodes, search text and sort names have new forms. "migrate.ts" knows this
-- file by the end of its name, and works them out again.
delete from record_keys where scope = 'barcode';

alter table companies add column scale_labels text not null default 'none';
