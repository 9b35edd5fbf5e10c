-- Last prices are not stored, so a sale does not pay for them. A pull works
-- them out from the documents that were posted or voided since the last one.
alter table documents
  add column changed xid8,
  add column member_card_discount numeric(4, 3);

-- What a card gave was not kept until now. What it gives today is the nearest.
update documents d set member_card_discount = c.discount
from member_cards c where c.company_id = d.company_id and c.id = d.member_card_id;

alter table documents alter column changed set default pg_current_xact_id();
create index documents_changed on documents (company_id, changed) where changed is not null;
create trigger mark_changed before update of status on documents for each row execute function mark_changed();

-- When each unit of a product last had its list price changed. "seq" is a place in posting order.
create table list_price_changes (
  company_id uuid not null,
  product_id uuid not null,
  unit text not null,
  date date not null,
  made_at timestamptz not null,
  seq bigint not null default nextval('posting_order'),
  changed xid8 not null default pg_current_xact_id(),
  primary key (company_id, product_id, unit),
  foreign key (company_id, product_id) references products on delete cascade
);
create index list_price_changes_changed on list_price_changes (company_id, changed);
