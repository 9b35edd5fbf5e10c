import {serveBulkChanges} from './bulk/routes';
import {serveCash} from './cash/routes';
import {serveDocuments} from './documents/routes';
import {serveImports} from './imports/routes';
import {serveBarcodes} from './labels/routes';
import {serveOrders} from './orders/routes';
import {servePicking} from './picking/routes';
import {servePrices} from './prices/routes';
import {serveRecords} from './records/routes';
import {serveStock} from './stock/routes';
import {serveVans} from './vans/routes';

/** The areas whose requests may be heavy. The books' worker serves them too, so they can use only the database and the clock. */
export const BOOK_AREAS = [
  serveRecords,
  servePrices,
  serveStock,
  serveBulkChanges,
  serveBarcodes,
  serveDocuments,
  serveOrders,
  servePicking,
  serveCash,
  serveVans,
  serveImports,
];
