import {activity} from './zh/activity';
import {auth} from './zh/auth';
import {batches} from './zh/batches';
import {bills} from './zh/bills';
import {browser} from './zh/browser';
import {bulk} from './zh/bulk';
import {checkout} from './zh/checkout';
import {cash} from './zh/cash';
import {common} from './zh/common';
import {desk} from './zh/desk';
import {documents} from './zh/documents';
import {drafts} from './zh/drafts';
import {editor} from './zh/editor';
import {errors} from './zh/errors';
import {groups} from './zh/groups';
import {handover} from './zh/handover';
import {home} from './zh/home';
import {imports} from './zh/imports';
import {inspection} from './zh/inspection';
import {invoices} from './zh/invoices';
import {journal} from './zh/journal';
import {labels} from './zh/labels';
import {lists} from './zh/lists';
import {losses} from './zh/losses';
import {margins} from './zh/margins';
import {members} from './zh/members';
import {orders} from './zh/orders';
import {partners} from './zh/partners';
import {picking, reorder} from './zh/picking';
import {priceLists} from './zh/priceLists';
import {pricing} from './zh/pricing';
import {print} from './zh/print';
import {products} from './zh/products';
import {quick} from './zh/quick';
import {records} from './zh/records';
import {reports} from './zh/reports';
import {scanning} from './zh/scanning';
import {settings} from './zh/settings';
import {settleVan} from './zh/settleVan';
import {staff} from './zh/staff';
import {stock} from './zh/stock';
import {tables} from './zh/tables';
import {tax} from './zh/tax';
import {waiting} from './zh/waiting';
import {warnings} from './zh/warnings';

export const zh = {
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
