import type {
  AccountEntry,
  CardEntry,
  LedgerEntry,
  Holding,
  PartnerEntry,
  StockEntry,
  TaxEntry,
} from '@stockslip/core/books/entries';
import type {Turn} from '@stockslip/core/books/turns';
import {columns, type SqlType} from '../db/columns';

const entry: Record<keyof LedgerEntry, SqlType> = {
  documentId: 'uuid',
  type: 'text',
  date: 'date',
  postingSign: 'integer',
  staffId: 'uuid',
};

const holding: Record<keyof Holding, SqlType> = {
  productId: 'uuid',
  warehouseId: 'uuid',
  qty: 'numeric',
  value: 'numeric',
  idleCost: 'numeric',
  lowCost: 'numeric',
  highCost: 'numeric',
};

export const holdingColumns = columns<Holding>(holding);

export const turnColumns = columns<Turn>({
  date: 'date',
  seq: 'bigint',
  afterSeq: 'bigint',
  waitedSince: 'timestamptz',
});

export const stockEntryColumns = columns<StockEntry>({
  ...entry,
  ...holding,
  ...turnColumns.types,
  lineNo: 'integer',
  kind: 'text',
  givenQty: 'numeric',
  givenValue: 'numeric',
  costPrice: 'numeric',
  sourceId: 'uuid',
  partnerId: 'uuid',
  correction: 'numeric',
  net: 'numeric',
});

export const partnerEntryColumns = columns<PartnerEntry>({
  ...entry,
  partnerId: 'uuid',
  side: 'text',
  billed: 'numeric',
  paid: 'numeric',
  waived: 'numeric',
  owed: 'numeric',
  billId: 'uuid',
  agesFrom: 'date',
});

export const accountEntryColumns = columns<AccountEntry>({
  ...entry,
  accountId: 'uuid',
  amount: 'numeric',
});

export const cardEntryColumns = columns<CardEntry & {createdAt: string}>({
  ...entry,
  cardId: 'uuid',
  amount: 'numeric',
  createdAt: 'timestamptz',
});

export const taxEntryColumns = columns<TaxEntry>({
  ...entry,
  taxRateId: 'uuid',
  side: 'text',
  net: 'numeric',
  tax: 'numeric',
});
