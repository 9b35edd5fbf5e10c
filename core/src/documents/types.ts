import type {Roles} from '../roles/roles';
import type {HeaderField} from './header';

/** Which of a partner's two balances: what they owe us, or what we owe them. */
export type Side = 'receivable' | 'payable';

export type LineField =
  | 'productId'
  | 'unit'
  | 'factor'
  | 'qty'
  | 'price'
  | 'priceFactor'
  | 'discount'
  | 'sourceLine'
  | 'damaged'
  | 'countedQty'
  | 'bookQty'
  | 'amount'
  | 'accountId'
  | 'categoryId'
  | 'memberCardId'
  | 'taxRateId';

/** The fields that each kind of line must have, and those that it may have. */
export const lineKinds = {
  priced: {
    required: ['productId', 'qty', 'price'],
    optional: ['discount', 'unit', 'factor', 'priceFactor'],
  },
  moved: {required: ['productId', 'qty'], optional: ['unit', 'factor']},
  counted: {
    required: ['productId', 'countedQty'],
    optional: ['bookQty', 'unit', 'factor'],
  },
  settled: {
    required: ['amount'],
    optional: ['accountId', 'categoryId', 'memberCardId'],
  },
  spent: {required: ['categoryId', 'amount'], optional: []},
  plain: {required: ['amount'], optional: []},
} satisfies Record<string, Record<'required' | 'optional', LineField[]>>;

export type LineKind = keyof typeof lineKinds;

/**
 * How a line moves stock. `books/valuation.ts` values each. `sell`, `discard` and
 * `take_back` go by the average cost, so they also serve lines with no price.
 */
export type StockEffect =
  'buy' | 'sell' | 'send_back' | 'take_back' | 'move' | 'count' | 'discard';

export interface DocumentTypeRow<Type extends string = DocumentType> {
  prefix: string;
  /** Who posts it, besides the owner. */
  roles: Roles;
  /** Its header, beyond the date, salesperson, reference and note that every type has. */
  fields: readonly HeaderField[];
  line: LineKind;
  stock?: StockEffect;
  /** The balance that it moves, which also decides between customer and supplier. */
  side?: Side;
  /** Whether its total raises the debt (1) or lowers it (-1). Absent where nothing is billed. */
  bills?: 1 | -1;
  /** Whether what is paid comes into the account or leaves it. A `count` pays nothing, and fixes the balance. */
  money?: 'in' | 'out' | 'count';
  /** Whoever has such a place of their own also posts it, from that place. */
  own?: 'account' | 'warehouse';
  /** The kind of category that its lines may name. */
  category?: 'expense' | 'income';
  /** The type that a return may be linked to. */
  returns?: Type;
  /** Whether a member card earns (1) or gives back (-1) points. */
  points?: 1 | -1;
  /** Whether a keeper may check its draft against the goods before it is posted. */
  inspectable?: true;
}

const defineTypes = <Type extends string>(
  rows: Record<Type, DocumentTypeRow<NoInfer<Type>>>,
) => rows;

const trade = [
  'partnerId',
  'warehouseId',
  'accountId',
  'paid',
  'waived',
  'taxIncluded',
] as const;
const settlement = ['partnerId', 'accountId', 'waived', 'refund'] as const;
const expense = ['partnerId', 'accountId', 'taxIncluded', 'taxes'] as const;

/** The editor, validation, posting, reports and slips all read this table. */
export const documentTypes = defineTypes({
  sale: {
    prefix: 'SO',
    roles: ['sales'],
    fields: [...trade, 'memberCardId'],
    line: 'priced',
    stock: 'sell',
    side: 'receivable',
    bills: 1,
    money: 'in',
    points: 1,
    inspectable: true,
  },
  purchase: {
    prefix: 'PO',
    roles: ['warehouse'],
    fields: [...trade, 'taxes'],
    line: 'priced',
    stock: 'buy',
    side: 'payable',
    bills: 1,
    money: 'out',
  },
  transfer: {
    prefix: 'ST',
    roles: ['warehouse'],
    fields: ['warehouseId', 'toWarehouseId'],
    line: 'moved',
    stock: 'move',
    own: 'warehouse',
  },
  sale_return: {
    prefix: 'SR',
    roles: ['sales'],
    fields: [...trade, 'sourceId', 'memberCardId'],
    line: 'priced',
    stock: 'take_back',
    side: 'receivable',
    bills: -1,
    money: 'out',
    returns: 'sale',
    points: -1,
  },
  purchase_return: {
    prefix: 'PR',
    roles: ['warehouse'],
    fields: [...trade, 'sourceId'],
    line: 'priced',
    stock: 'send_back',
    side: 'payable',
    bills: -1,
    money: 'in',
    returns: 'purchase',
  },
  count: {
    prefix: 'SC',
    roles: ['warehouse'],
    fields: ['warehouseId'],
    line: 'counted',
    stock: 'count',
    own: 'warehouse',
  },
  write_off: {
    prefix: 'WO',
    roles: ['warehouse'],
    fields: ['warehouseId', 'reason'],
    line: 'moved',
    stock: 'discard',
  },
  receipt: {
    prefix: 'RV',
    roles: ['sales', 'bookkeeper'],
    fields: [...settlement, 'taxIncluded'],
    line: 'settled',
    side: 'receivable',
    money: 'in',
    category: 'income',
  },
  payment: {
    prefix: 'PV',
    roles: ['bookkeeper'],
    fields: settlement,
    line: 'settled',
    side: 'payable',
    money: 'out',
  },
  fund_transfer: {
    prefix: 'FT',
    roles: ['bookkeeper'],
    fields: ['accountId', 'toAccountId'],
    line: 'plain',
    money: 'out',
    own: 'account',
  },
  cash_expense: {
    prefix: 'CE',
    roles: ['bookkeeper'],
    fields: expense,
    line: 'spent',
    money: 'out',
    category: 'expense',
  },
  general_expense: {
    prefix: 'GE',
    roles: ['bookkeeper'],
    fields: [...expense, 'paid'],
    line: 'spent',
    side: 'payable',
    bills: 1,
    money: 'out',
    category: 'expense',
  },
  cash_count: {
    prefix: 'CC',
    roles: ['bookkeeper'],
    fields: ['accountId'],
    line: 'plain',
    money: 'count',
    own: 'account',
  },
});

export type DocumentType = keyof typeof documentTypes;

export const DOCUMENT_TYPES = Object.keys(documentTypes) as DocumentType[];

export const countsCash = (type: DocumentType) =>
  documentTypes[type].money === 'count';

export const writesOff = (type: DocumentType) =>
  documentTypes[type].stock === 'discard';

/** Whether its lines may be marked damaged, which writes their goods off as they come back. */
export const takesDamaged = (type: DocumentType) =>
  documentTypes[type].stock === 'take_back';

/** Those that are written in the editor, and so have drafts and entry settings. Cash is counted by closing the day. */
export const EDITOR_TYPES = DOCUMENT_TYPES.filter(type => !countsCash(type));

export const hasField = (type: DocumentType, field: HeaderField) =>
  documentTypes[type].fields.includes(field);

/** A refund goes to the partner on the other side: a payment to a customer, a receipt from a supplier. */
export function sideOf({
  type,
  refund,
}: {
  type: DocumentType;
  refund?: boolean;
}): Side | undefined {
  const {side} = documentTypes[type];
  if (!side || !refund) return side;
  return side === 'receivable' ? 'payable' : 'receivable';
}

/** Whether what a document leaves unpaid is added to the debt (1) or taken off it (-1). */
export const debtSign = ({
  type,
  refund,
}: {
  type: DocumentType;
  refund?: boolean;
}) => documentTypes[type].bills ?? (refund ? -1 : 1);

/** The kind of partner that a document takes. An expense may be owed to anyone. */
export function partnerKindOf(document: {
  type: DocumentType;
  refund?: boolean;
}) {
  if (documentTypes[document.type].line === 'spent') return undefined;
  const side = sideOf(document);
  return side && (side === 'receivable' ? 'customer' : 'supplier');
}
