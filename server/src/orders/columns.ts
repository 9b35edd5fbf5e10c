import type {OrderRecord} from '@stockslip/core/orders/order';
import {columns} from '../db/columns';

export const orderColumns = columns<OrderRecord>({
  id: 'uuid',
  kind: 'text',
  number: 'text',
  date: 'date',
  status: 'text',
  revision: 'integer',
  partnerId: 'uuid',
  partnerName: 'text',
  partnerAddress: 'text',
  partnerTaxNumber: 'text',
  warehouseId: 'uuid',
  warehouseName: 'text',
  salespersonId: 'uuid',
  salespersonName: 'text',
  driverId: 'uuid',
  driverName: 'text',
  dueDate: 'date',
  reference: 'text',
  note: 'text',
  taxIncluded: 'boolean',
  net: 'numeric',
  tax: 'numeric',
  taxes: 'jsonb',
  total: 'numeric',
  lines: 'jsonb',
  createdByName: 'text',
  createdAt: 'timestamptz',
});

/** The columns of `orders o` that make an `Order`. */
export const wholeOrder = `${orderColumns.from('o')}, (
  select coalesce(json_agg(json_build_object(
    'id', d.id, 'number', d.number, 'date', d.date, 'status', d.status, 'total', d.total::text) order by d.seq), '[]')
  from documents d where d.company_id = o.company_id and d.order_id = o.id) as deliveries`;
