import type {DocumentSummary} from '@stockslip/core/documents/document';
import type {DocumentLine} from '@stockslip/core/documents/lines';
import {sql} from 'kysely';
import {columns} from '../db/columns';

export const documentColumns = columns<
  Omit<DocumentSummary, 'number' | 'open' | 'payBy'>
>({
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
  partnerAddress: 'text',
  partnerTaxNumber: 'text',
  companyName: 'text',
  companyAddress: 'text',
  companyTaxNumber: 'text',
  salespersonId: 'uuid',
  salespersonName: 'text',
  memberCardId: 'uuid',
  memberCardNo: 'text',
  memberCardDiscount: 'numeric',
  sourceId: 'uuid',
  sourceNumber: 'text',
  replacesId: 'uuid',
  replacesNumber: 'text',
  orderId: 'uuid',
  orderNumber: 'text',
  refund: 'boolean',
  reason: 'text',
  taxIncluded: 'boolean',
  net: 'numeric',
  tax: 'numeric',
  taxes: 'jsonb',
  total: 'numeric',
  paid: 'numeric',
  payments: 'jsonb',
  tendered: 'numeric',
  change: 'numeric',
  waived: 'numeric',
  rounding: 'numeric',
  cards: 'jsonb',
  points: 'bigint',
  balanceBefore: 'numeric',
  balanceAfter: 'numeric',
  dueDate: 'date',
  settles: 'jsonb',
  reference: 'text',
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
  memberCardId: 'uuid',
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
  expiresOn: 'date',
  lot: 'text',
  batches: 'jsonb',
  service: 'boolean',
  damaged: 'boolean',
  taxRateId: 'uuid',
  amount: 'numeric',
  net: 'numeric',
  tax: 'numeric',
});

export const storedDocumentColumns = columns({
  ...documentColumns.types,
  seq: 'bigint',
  afterSeq: 'bigint',
  fingerprint: 'text',
  search: 'text',
  marks: 'text[]',
  billSide: 'text',
  unsettled: 'numeric',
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

/** A line with no batches has no such fields, where its row has nulls. */
export const lineFromRow = ({
  expiresOn,
  lot,
  batches,
  ...line
}: DocumentLine): DocumentLine =>
  Object.assign(line, expiresOn && {expiresOn, lot}, batches && {batches});

/** The percent of a stored line's rate, as text. It cannot have changed since. */
export const percentOf = (line: string) => sql<string | null>`(
  select percent::text from tax_rates where (company_id, id) = (${sql.raw(line)}.company_id, ${sql.raw(line)}.tax_rate_id))`;
