-- The customer orders that went with a transfer, so that its void can take them back.
create table order_loads (
  company_id uuid not null,
  document_id uuid not null,
  order_id uuid not null,
  primary key (company_id, document_id, order_id),
  foreign key (company_id, document_id) references documents (company_id, id),
  foreign key (company_id, order_id) references orders
);
