-- 1 when posted, -1 when voided, 0 when valued again.
alter table stock_entries rename column weight to posting_sign;
alter table partner_entries rename column weight to posting_sign;
alter table account_entries rename column weight to posting_sign;
