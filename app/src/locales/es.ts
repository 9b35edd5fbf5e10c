import {activity} from './es/activity';
import {auth} from './es/auth';
import {batches} from './es/batches';
import {bills} from './es/bills';
import {browser} from './es/browser';
import {bulk} from './es/bulk';
import {checkout} from './es/checkout';
import {cash} from './es/cash';
import {common} from './es/common';
import {desk} from './es/desk';
import {documents} from './es/documents';
import {drafts} from './es/drafts';
import {editor} from './es/editor';
import {errors} from './es/errors';
import {groups} from './es/groups';
import {handover} from './es/handover';
import {home} from './es/home';
import {imports} from './es/imports';
import {inspection} from './es/inspection';
import {invoices} from './es/invoices';
import {journal} from './es/journal';
import {labels} from './es/labels';
import {lists} from './es/lists';
import {losses} from './es/losses';
import {margins} from './es/margins';
import {members} from './es/members';
import {orders} from './es/orders';
import {partners} from './es/partners';
import {picking, reorder} from './es/picking';
import {priceLists} from './es/priceLists';
import {pricing} from './es/pricing';
import {print} from './es/print';
import {products} from './es/products';
import {quick} from './es/quick';
import {records} from './es/records';
import {reports} from './es/reports';
import {scanning} from './es/scanning';
import {settings} from './es/settings';
import {settleVan} from './es/settleVan';
import {staff} from './es/staff';
import {stock} from './es/stock';
import {tables} from './es/tables';
import {tax} from './es/tax';
import {waiting} from './es/waiting';
import {warnings} from './es/warnings';

export const es = {
  activity,
  auth,
  batches,
  bills,
  browser,
  bulk,
  checkout,
  cash,
  common,
  desk,
  documents,
  drafts,
  editor,
  errors,
  groups,
  handover,
  home,
  imports,
  inspection,
  journal,
  invoices,
  labels,
  lists,
  losses,
  margins,
  members,
  orders,
  partners,
  picking,
  reorder,
  priceLists,
  pricing,
  print,
  products,
  quick,
  records,
  reports,
  scanning,
  settings,
  settleVan,
  staff,
  stock,
  tables,
  tax,
  waiting,
  warnings,
};
