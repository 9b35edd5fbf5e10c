import {z} from 'zod';
import * as field from '../checks/fields';
import {newOrder, orderChanges} from '../orders/input';
import {ORDER_KINDS} from '../orders/kinds';
import {order, ORDER_STATUSES} from '../orders/order';
import {byId, listQuery, pageOf} from './paging';
import {pdfOptions} from './printouts';
import {defineRoutes} from './route';
import {datedSheetQuery} from './sheetQuery';

const search = listQuery.extend(
  z
    .object({
      kind: z.enum(ORDER_KINDS),
      status: z.enum(ORDER_STATUSES),
      finished: z.stringbool().describe('Those that are done or closed'),
      partnerId: field.id,
      warehouseId: field.id,
      driverId: field.id,
      dueBy: field.day.describe('Those due on this day or before it'),
    })
    .partial().shape,
);
export type OrderSearch = z.output<typeof search>;

const byKind = {access: 'staff', narrowedBy: 'partner kind'} as const;
const one = {...byKind, params: byId, reply: order} as const;

export const ordersRoutes = defineRoutes({
  createOrder: {
    ...byKind,
    method: 'POST',
    path: '/orders',
    summary: 'Write a customer or supplier order. A repeat answers 200',
    body: newOrder,
    reply: order,
    status: 201,
  },
  listOrders: {
    ...byKind,
    method: 'GET',
    path: '/orders',
    summary: 'Search orders, newest first',
    query: search,
    reply: pageOf(order),
  },
  getOrder: {
    ...one,
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order, with what is left of it and its documents',
  },
  updateOrder: {
    ...one,
    method: 'PATCH',
    path: '/orders/:id',
    summary: 'Edit an order, or give it to a driver',
    body: orderChanges,
  },
  closeOrder: {
    ...one,
    method: 'POST',
    path: '/orders/:id/close',
    summary: 'Give up what is left of an order',
    body: z.object({reason: field.note}).nullish(),
  },
  getOrderPdf: {
    ...byKind,
    method: 'GET',
    path: '/orders/:id/pdf',
    summary: 'An order as a PDF',
    params: byId,
    query: pdfOptions,
    download: true,
  },
  mailOrder: {
    ...one,
    method: 'POST',
    path: '/orders/:id/mail',
    summary: 'Mail an order’s PDF to its partner',
    slow: true,
    mails: true,
    body: pdfOptions,
    reply: z.object({sentTo: z.string()}),
  },
  exportOrders: {
    method: 'GET',
    path: '/exports/orders',
    summary:
      'Every line of the orders written on some dates, or of all, as a spreadsheet',
    access: 'readAllDocuments',
    query: datedSheetQuery,
    download: true,
  },
});
