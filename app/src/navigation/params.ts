import type {Day} from '@stockslip/core/dates/calendar';
import type {Side} from '@stockslip/core/documents/types';
import type {ImportKind} from '@stockslip/core/imports/fields';
import type {MovementFilters} from '@stockslip/core/losses/stockCard';
import type {ReportName} from '@stockslip/core/reports/definitions';
import type {Slip} from '@stockslip/core/slips/blocks';
import type {ReportView, Views} from './views';

/** Every screen, and what it is opened with. */
export type ScreenParams = {
  Activity: Views['Activity'] | undefined;
  History: {id: string; name: string};

  DatedProducts: undefined;
  Expiring: {productId?: string} | undefined;
  Recall: {lot?: string; expiresOn?: Day; productId?: string} | undefined;

  BulkChange: {
    kind: 'prices' | 'group' | 'taxRate' | 'dated' | 'deactivate' | 'activate';
    productIds?: string[];
  };
  PastBulkChange: {id: string};
  CostRises: {productId?: string; documentId?: string} | undefined;

  AddAddress: undefined;
  JoinCompany: undefined;
  NewCompany: undefined;

  Documents: Views['Documents'] | undefined;
  DocumentDetail: {id: string};

  Drafts: Views['Drafts'] | undefined;

  Editor: {draftId: string};

  HandOver: {draftId: string};
  ReceiveDraft: undefined;

  Home: undefined;
  /** With `refused`, the address is a screen's, but not one for this person's roles. */
  NotFound: {address: string; refused?: boolean};

  Import: {kind: ImportKind};
  PastImport: {id: string};
  Export: {from?: Day; to?: Day} | undefined;
  JournalAccounts: undefined;

  Inspection: {draftId: string};
  PickingList: undefined;

  Warehouses: undefined;
  Accounts: undefined;
  Categories: undefined;
  ProductGroups: undefined;
  EntryConfig: undefined;

  Members: Views['Members'] | undefined;
  MemberDetail: {id: string};
  MemberForm: {id?: string} | undefined;

  Orders: Views['Orders'] | undefined;
  OrderDetail: {id: string};

  Partners: Views['Partners'] | undefined;
  PartnerDetail: {id: string};
  PartnerForm:
    {id?: string; kind?: 'customer' | 'supplier' | 'both'} | undefined;

  PriceLists: undefined;
  PriceList: {id: string};
  SpecialPrices: {kind: 'customer' | 'product'; id: string};

  PrintPreview:
    | {documentId: string; justPosted?: boolean; restId?: string}
    | {draftId: string; justPosted?: boolean}
    /** `printsId` is the document to remember as printed. */
    | {slip: Slip; printsId?: string};
  Labels:
    | {products?: {productId: string; unit?: string}[]; documentId?: string}
    | undefined;
  /** With `toPrint`, a slip is waiting: choosing a printer goes back to it. */
  PrinterSettings: {toPrint: boolean} | undefined;

  Products: Views['Products'] | undefined;
  ProductDetail: {id: string};
  Movements: {id: string} & MovementFilters;
  ProductForm: {id?: string; barcode?: string; kind?: 'service'} | undefined;

  Reports: undefined;
  /** With `replacesId`, it corrects that voided count. */
  CloseDay: {accountId?: string; replacesId?: string} | undefined;
  /** With `replacesId`, it corrects that settlement. */
  SettleVan: {driverId?: string; replacesId?: string} | undefined;
  VanSettlement: {id: string; justPosted?: boolean};
  Report: {name: ReportName} & ReportView;
  Statement: {partnerId: string; side?: Side} & ReportView;

  Settings: undefined;
  Company: undefined;
  BusinessProfile: undefined;
  CloseBooks: undefined;
  Tax: undefined;
  ScaleLabels: undefined;

  Staff: undefined;

  Stock: Views['Stock'] | undefined;

  Warnings: Views['Warnings'] | undefined;
  Reorder: undefined;
  SalesBelowCost: {id: string};
};

export type ScreenName = keyof ScreenParams;
