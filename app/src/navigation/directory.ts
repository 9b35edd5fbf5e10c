import type {Company} from '@stockslip/core/company/company';
import {deliversOrders, writesOrders} from '@stockslip/core/orders/kinds';
import {canReadReport} from '@stockslip/core/reports/definitions';
import {can, type Permission} from '@stockslip/core/roles/permissions';
import {onlyReads, type Roles} from '@stockslip/core/roles/roles';
import type {ParseKeys} from 'i18next';
import type {ScreenName, ScreenParams} from './params';
import type {Place} from './topLevel';

interface Listing<Params> {
  /** Its address in a browser. Params that the path does not name follow a `?`. */
  path: string;
  /** Where it stands in the menu. */
  place: Place;
  /** What the search finds it by. Only a screen that needs no params can have one. */
  title?: undefined extends Params ? ParseKeys : never;
  /** Who may open it, if not everyone. */
  admits?: (roles: Roles, params: Params) => boolean;
}

const holding =
  (...permissions: Permission[]) =>
  (roles: Roles) =>
    permissions.some(permission => can(roles, permission));

const owners = holding('manageCompany');
const overseers = holding('seeEverything');
const productEditors = holding('editProducts');
const partnerEditors = holding('editCustomers', 'editSuppliers');
const cardReaders = holding('seeMemberCards');
const posters = (roles: Roles) => !onlyReads(roles);
const cardUsers = holding('useMemberCards');
const priceReaders = holding('seeCustomerPrices');
const importers = {
  products: productEditors,
  partners: partnerEditors,
  cards: cardUsers,
  prices: holding('setPrices'),
};

const place = (name: Place, path: string) =>
  ({path, place: name, title: `common.places.${name}`}) as const;

const setting = (
  path: string,
  title: ParseKeys,
  admits?: (roles: Roles) => boolean,
) => ({path: `settings/${path}`, place: 'Settings', title, admits}) as const;

/** Where each screen is found, and by whom. */
export const directory: {[Name in ScreenName]: Listing<ScreenParams[Name]>} = {
  Home: place('Home', ''),
  NotFound: {path: 'not-found', place: 'Home'},

  Documents: place('Documents', 'documents'),
  DocumentDetail: {path: 'documents/:id', place: 'Documents'},
  PrintPreview: {path: 'print', place: 'Documents'},

  Stock: place('Stock', 'stock'),
  Recall: {path: 'stock/lots', place: 'Stock', title: 'batches.recall.title'},

  Reports: place('Reports', 'reports'),
  CloseDay: {
    path: 'close-day',
    place: 'Reports',
    title: 'cash.title',
    admits: posters,
  },
  SettleVan: {path: 'settle-van', place: 'Home', admits: posters},
  VanSettlement: {path: 'van-settlements/:id', place: 'Documents'},
  Report: {
    path: 'reports/:name',
    place: 'Reports',
    admits: (roles, {name}) => canReadReport(roles, name),
  },

  Orders: place('Orders', 'orders'),
  PickingList: {
    path: 'orders/picking-list',
    place: 'Orders',
    title: 'picking.list.title',
    admits: roles => deliversOrders(roles, 'customer'),
  },
  Reorder: {
    path: 'orders/reorder',
    place: 'Orders',
    title: 'reorder.title',
    admits: roles => writesOrders(roles, 'supplier'),
  },
  OrderDetail: {path: 'orders/:id', place: 'Orders'},

  Drafts: {...place('Drafts', 'drafts'), admits: posters},
  Editor: {path: 'drafts/:draftId', place: 'Drafts'},
  Inspection: {path: 'drafts/:draftId/inspection', place: 'Drafts'},
  HandOver: {path: 'drafts/:draftId/hand-over', place: 'Drafts'},
  ReceiveDraft: {
    path: 'drafts/receive',
    place: 'Drafts',
    title: 'home.receiveDraft',
    admits: posters,
  },

  Products: place('Products', 'products'),
  ProductDetail: {path: 'products/:id', place: 'Products'},
  Movements: {path: 'products/:id/stock-card', place: 'Products'},
  Labels: {
    path: 'products/labels',
    place: 'Products',
    title: 'labels.action',
    admits: posters,
  },
  ProductForm: {
    path: 'products/form',
    place: 'Products',
    title: 'home.newProduct',
    admits: productEditors,
  },
  BulkChange: {
    path: 'products/change/:kind',
    place: 'Products',
    admits: productEditors,
  },
  PastBulkChange: {
    path: 'products/changes/:id',
    place: 'Products',
    admits: holding('seeCost'),
  },

  Partners: place('Partners', 'partners'),
  PartnerDetail: {path: 'partners/:id', place: 'Partners'},
  Statement: {path: 'partners/:partnerId/statement', place: 'Partners'},
  PartnerForm: {
    path: 'partners/form',
    place: 'Partners',
    title: 'home.newPartner',
    admits: partnerEditors,
  },

  Members: {...place('Members', 'members'), admits: cardReaders},
  MemberDetail: {path: 'members/:id', place: 'Members', admits: cardReaders},
  MemberForm: {
    path: 'members/form',
    place: 'Members',
    title: 'home.newMember',
    admits: cardUsers,
  },

  Warnings: place('Warnings', 'warnings'),
  CostRises: {
    path: 'warnings/cost-rises',
    place: 'Warnings',
    title: 'margins.title',
    admits: holding('seeProfit'),
  },
  Expiring: {
    path: 'warnings/expiring',
    place: 'Warnings',
    title: 'batches.risk.title',
  },
  SalesBelowCost: {
    path: 'warnings/below-cost/:id',
    place: 'Warnings',
    admits: holding('seeCost'),
  },

  Activity: {...place('Activity', 'activity'), admits: overseers},
  History: {path: 'activity/:id', place: 'Activity', admits: overseers},

  Settings: place('Settings', 'settings'),
  Company: setting('company', 'settings.company.title', owners),
  BusinessProfile: setting('profile', 'invoices.profile.title', owners),
  Staff: setting('staff', 'staff.title', overseers),
  Warehouses: setting('warehouses', 'settings.warehouses', overseers),
  Accounts: setting('accounts', 'settings.accounts', holding('seeFunds')),
  Categories: setting(
    'categories',
    'settings.categories',
    holding('editCategories', 'seeEverything'),
  ),
  ProductGroups: setting(
    'product-groups',
    'groups.title',
    holding('editProducts', 'seeEverything'),
  ),
  DatedProducts: setting(
    'expiry-dates',
    'batches.title',
    holding('editProducts', 'seeEverything'),
  ),
  EntryConfig: setting('entry', 'settings.entry', owners),
  Tax: setting('tax', 'tax.title', holding('seeFunds')),
  PriceLists: setting(
    'price-lists',
    'priceLists.title',
    holding('setPrices', 'seeEverything'),
  ),
  PriceList: {
    path: 'settings/price-lists/:id',
    place: 'Settings',
    admits: priceReaders,
  },
  SpecialPrices: {
    path: 'settings/prices/:kind/:id',
    place: 'Settings',
    admits: priceReaders,
  },
  ScaleLabels: setting('scale-labels', 'scanning.scale.title', owners),
  CloseBooks: setting('close-books', 'settings.closing.title', owners),
  Import: {
    path: 'settings/import/:kind',
    place: 'Settings',
    admits: (roles, {kind}) => importers[kind](roles),
  },
  PastImport: {
    path: 'settings/imports/:id',
    place: 'Settings',
    admits: overseers,
  },
  Export: setting('export', 'settings.export', holding('readAllDocuments')),
  JournalAccounts: setting(
    'journal-accounts',
    'journal.accounts',
    holding('seeProfit'),
  ),
  PrinterSettings: setting('printer', 'settings.printer'),
  AddAddress: {path: 'settings/add-address', place: 'Settings'},
  JoinCompany: {path: 'settings/join', place: 'Settings'},
  NewCompany: {path: 'settings/new-company', place: 'Settings', admits: owners},
};

/** A screen, with whatever it is opened with. */
export interface Destination {
  name: ScreenName;
  params?: object;
}

/** Menus and the search leave out the screens of what the company does not use. */
export const isTurnedOn = ({usesOrders}: Company, name: ScreenName) =>
  usesOrders || directory[name].place !== 'Orders';

export const mayOpen = (roles: Roles, {name, params}: Destination) =>
  directory[name].admits?.(roles, params as never) ?? true;
