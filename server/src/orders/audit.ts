const lines = 'orders o, jsonb_array_elements(o.lines) line';
const figure = (name: string) => `(line ->> '${name}')::numeric`;

const promised = (column: string, kind: string): [string, string] => [
  `select company_id, product_id || ' in ' || warehouse_id, ${column} from stock`,
  `select company_id, (line ->> 'productId') || ' in ' || warehouse_id, ${figure('leftUnits')}
   from ${lines} where kind = '${kind}' and not (line -> 'service')::boolean`,
];

/** For `books/audit.ts`: each stored figure of the orders, and what it must be the sum of. */
export const orderFigures: Record<string, [stored: string, rebuilt: string]> = {
  'delivered of an order': [
    `select company_id, id || ' of ' || (line ->> 'productId'), ${figure('deliveredUnits')} from ${lines}`,
    `select o.company_id, o.id || ' of ' || l.product_id, round(l.qty * l.factor, 3)
     from orders o join documents d on (d.company_id, d.order_id) = (o.company_id, o.id)
       join document_lines l on (l.company_id, l.document_id) = (d.company_id, d.id)
     where d.status = 'posted' and o.lines @> jsonb_build_array(jsonb_build_object('productId', l.product_id))`,
  ],
  'left of an order': [
    `select company_id, id || ' of ' || (line ->> 'productId'), ${figure('leftUnits')} from ${lines}`,
    `select company_id, id || ' of ' || (line ->> 'productId'),
       greatest(0, round(${figure('qty')} * ${figure('factor')}, 3) - ${figure('deliveredUnits')})
     from ${lines} where status <> 'closed'`,
  ],
  'open orders': [
    `select company_id, id, 1 from orders where status = 'open'`,
    `select distinct company_id, id, 1 from ${lines} where ${figure('leftUnits')} > 0`,
  ],
  'order total': [
    'select company_id, id, total from orders',
    `select company_id, id, ${figure('net')} + ${figure('tax')} from ${lines}`,
  ],
  'deliveries with their order’s partner': [
    'select company_id, id, 1 from documents where order_id is not null',
    `select d.company_id, d.id, 1 from documents d
     join orders o on (o.company_id, o.id, o.partner_id) = (d.company_id, d.order_id, d.partner_id)`,
  ],
  'stock reserved': promised('reserved', 'customer'),
  'stock incoming': promised('incoming', 'supplier'),
  'orders numbered': [
    `select company_id, kind || ' on ' || date, last from order_counters`,
    `select company_id, kind || ' on ' || date, 1 from orders`,
  ],
};
