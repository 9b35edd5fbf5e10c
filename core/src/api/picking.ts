import {z} from 'zod';
import * as field from '../checks/fields';
import {postedDocument} from '../documents/document';
import {documentInput} from '../documents/input';
import {MOST_ORDERS_PICKED} from '../picking/list';
import {pdfOptions} from './printouts';
import {defineRoutes} from './route';

const orderIds = z.array(field.id).min(1).max(MOST_ORDERS_PICKED);

const loading = z.object({transfer: documentInput, orderIds});
export type Loading = z.output<typeof loading>;

export const pickingRoutes = defineRoutes({
  makePickingListPdf: {
    method: 'POST',
    path: '/orders/picking-list',
    summary: 'What is left of some customer orders, by shelf, as a PDF',
    access: 'staff',
    narrowedBy: 'partner kind',
    body: pdfOptions.extend({orderIds}),
    download: true,
    changesNothing: true,
  },
  loadOrders: {
    method: 'POST',
    path: '/orders/load',
    summary:
      'Post a transfer, and move customer orders along with it. A repeat answers 200',
    access: 'staff',
    narrowedBy: 'document type',
    body: loading,
    reply: postedDocument,
    status: 201,
  },
});
