import {activity} from './en/activity';
import {auth} from './en/auth';
import {batches} from './en/batches';
import {bills} from './en/bills';
import {browser} from './en/browser';
import {bulk} from './en/bulk';
import {checkout} from './en/checkout';
import {cash} from './en/cash';
import {common} from './en/common';
import {desk} from './en/desk';
import {documents} from './en/documents';
import {drafts} from './en/drafts';
import {editor} from './en/editor';
import {errors} from './en/errors';
import {groups} from './en/groups';
import {handover} from './en/handover';
import {home} from './en/home';
import {imports} from './en/imports';
import {inspection} from './en/inspection';
import {invoices} from './en/invoices';
import {journal} from './en/journal';
import {labels} from './en/labels';
import {lists} from './en/lists';
import {losses} from './en/losses';
import {margins} from './en/margins';
import {members} from './en/members';
import {orders} from './en/orders';
import {partners} from './en/partners';
import {picking, reorder} from './en/picking';
import {priceLists} from './en/priceLists';
import {pricing} from './en/pricing';
import {print} from './en/print';
import {products} from './en/products';
import {quick} from './en/quick';
import {records} from './en/records';
import {reports} from './en/reports';
import {scanning} from './en/scanning';
import {settings} from './en/settings';
import {settleVan} from './en/settleVan';
import {staff} from './en/staff';
import {stock} from './en/stock';
import {tables} from './en/tables';
import {tax} from './en/tax';
import {waiting} from './en/waiting';
import {warnings} from './en/warnings';

export const en = {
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
