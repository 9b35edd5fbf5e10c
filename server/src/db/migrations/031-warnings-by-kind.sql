-- Each refresh asks for the open warnings of one kind, and should not read the others.
drop index warnings_open;
create unique index warnings_open on warnings (company_id, kind, ref_id) where not resolved;
