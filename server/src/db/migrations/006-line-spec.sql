-- Earlier lines keep none, so that their reprints do not change.
alter table document_lines add column spec text;
