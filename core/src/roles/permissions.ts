import {documentTypes, type DocumentType, type Side} from '../documents/types';
import {holdsAny, type Roles} from './roles';

/** Who, besides the owner, holds each permission. Document types and reports name their own roles. */
const grants = {
  editProducts: ['warehouse'],
  editCustomers: ['sales', 'bookkeeper'],
  editSuppliers: ['warehouse', 'bookkeeper'],
  editCategories: ['bookkeeper'],
  editTaxRates: ['bookkeeper'],
  seeMemberCards: ['sales', 'accountant'],
  useMemberCards: ['sales'],
  adjustMemberCards: [],
  readAllDocuments: ['bookkeeper', 'accountant'],
  seeCost: ['warehouse', 'bookkeeper', 'accountant'],
  seeProfit: ['bookkeeper', 'accountant'],
  seeReceivables: ['sales', 'bookkeeper', 'accountant'],
  /** Account balances and payables. */
  seeFunds: ['bookkeeper', 'accountant'],
  seeOpeningStock: ['bookkeeper', 'accountant'],
  /** Opening balances and stock, credit days and limits, and a partner's tax rate and price list. */
  setTerms: ['bookkeeper'],
  /** What customers pay beyond the products' own prices: lists, breaks and agreements. */
  seeCustomerPrices: ['sales', 'bookkeeper', 'accountant'],
  /** Set those, and sell at any price below them. */
  setPrices: ['bookkeeper'],
  waiveAnyAmount: ['bookkeeper'],
  dateAnyDay: ['bookkeeper'],
  /** On a return with no linked sale, take back more than the customer bought, or at a higher price. */
  takeBackAnything: ['bookkeeper'],
  /** Deactivate a partner who owes or is owed something. */
  deactivateWithBalance: ['bookkeeper'],
  exceedCreditLimit: [],
  voidDocuments: [],
  /** Activity, the staff list, past closings and imports, and whole exports. */
  seeEverything: ['accountant'],
  /** Staff, warehouses, accounts, settings, closing the books and undoing imports. */
  manageCompany: [],
} satisfies Record<string, Roles>;

export type Permission = keyof typeof grants;

export const can = (roles: Roles, permission: Permission) =>
  holdsAny(roles, grants[permission]);

export const canPost = (roles: Roles, type: DocumentType) =>
  holdsAny(roles, documentTypes[type].roles);

export const canRead = (roles: Roles, type: DocumentType) =>
  canPost(roles, type) || can(roles, 'readAllDocuments');

/** Warehouse staff are handed a sale to inspect it, though only the sales role can change or post it. */
export const canReceive = (roles: Roles, type: DocumentType) =>
  canPost(roles, type) ||
  (documentTypes[type].inspectable && holdsAny(roles, ['warehouse']));

export const canSeeBalance = (roles: Roles, side: Side) =>
  can(roles, side === 'receivable' ? 'seeReceivables' : 'seeFunds');
