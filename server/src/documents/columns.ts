import type {DocumentSummary} from '@stockslip/core/documents/document';
import type {DocumentLine} from '@stockslip/core/documents/lines';
import {columns} from '../db/columns';

export const documentColumns = columns<Omit<DocumentSummary, 'number'>>({
  id: 'uuid',
  type: 'text',
  date: 'date',
  status: 'text',
  partnerId: 'uuid',
  partnerName: 'text',
  warehouseId: 'uuid',
  warehouseName: 'text',
  toWarehouseId: 'uuid',
  toWarehouseName: 'text',
  accountId: 'uuid',
  accountName: 'text',
  toAccountId: 'uuid',
  toAccountName: 'text',
  salespersonId: 'uuid',
  salespersonName: 'text',
  memberCardId: 'uuid',
  memberCardNo: 'text',
  memberCardDiscount: 'numeric',
  sourceId: 'uuid',
  sourceNumber: 'text',
  replacesId: 'uuid',
  replacesNumber: 'text',
  refund: 'boolean',
  total: 'numeric',
  paid: 'numeric',
  waived: 'numeric',
  points: 'bigint',
  balanceBefore: 'numeric',
  balanceAfter: 'numeric',
  note: 'text',
  createdBy: 'uuid',
  createdByName: 'text',
  createdAt: 'timestamptz',
  waitedSince: 'timestamptz',
  voidedAt: 'timestamptz',
  voidedByName: 'text',
  voidReason: 'text',
});

export const lineColumns = columns<Omit<DocumentLine, 'cost' | 'bookQty'>>({
  productId: 'uuid',
  categoryId: 'uuid',
  accountId: 'uuid',
  code: 'text',
  name: 'text',
  spec: 'text',
  unit: 'text',
  factor: 'numeric',
  qty: 'numeric',
  price: 'numeric',
  priceFactor: 'numeric',
  discount: 'numeric',
  sourceLine: 'integer',
  baseQty: 'numeric',
  countedQty: 'numeric',
  amount: 'numeric',
});

export const storedDocumentColumns = columns({
  ...documentColumns.types,
  seq: 'bigint',
  afterSeq: 'bigint',
  fingerprint: 'text',
  marks: 'text[]',
});

export const storedLineColumns = columns({
  ...lineColumns.types,
  documentId: 'uuid',
  lineNo: 'integer',
});

/** A document with no partner has no balances, where its row has nulls. */
export const fromRow = <Row extends DocumentSummary>(row: Row): Row => ({
  ...row,
  balanceBefore: row.balanceBefore ?? undefined,
  balanceAfter: row.balanceAfter ?? undefined,
});
