import type {
  AccountEntry,
  LedgerEntry,
  Holding,
  PartnerEntry,
  StockEntry,
} from '@stockslip/core/books/entries';
import type {Turn} from '@stockslip/core/books/turns';

export type SqlType =
  | 'jsonb'
  | 'uuid'
  | 'text'
  | 'text[]'
  | 'date'
  | 'numeric'
  | 'integer'
  | 'bigint'
  | 'boolean'
  | 'timestamptz';

export const snakeCase = (field: string) =>
  field.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

export const isoTime = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const readers: Partial<Record<SqlType, (column: string) => string>> = {
  // As a JSON number, a decimal would pass through a float.
  numeric: column => `${column}::text`,
  bigint: column => `${column}::float8`,
  timestamptz: isoTime,
};

/** The SQL that carries one of core's row types to a table and back, any number of rows at a time. */
export function columns<Row>(types: Record<keyof Row & string, SqlType>) {
  const list = (sql: (field: string, type: SqlType) => string) =>
    Object.entries<SqlType>(types)
      .map(([field, type]) => sql(field, type))
      .join(', ');
  return {
    types,
    names: list(snakeCase),
    /** The rows of a parameter that holds a JSON array, as a table named `given`. */
    given: (parameter: string) =>
      `json_to_recordset(${parameter}) as given(${list((field, type) => `"${field}" ${type}`)})`,
    /** A select list that gives the row type, with any fields in `instead` read from those expressions. */
    from: (table: string, instead: Partial<Record<string, string>> = {}) =>
      list((field, type) => {
        const column = instead[field] ?? `${table}.${snakeCase(field)}`;
        return `${readers[type]?.(column) ?? column} as "${field}"`;
      }),
  };
}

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
  billed: 'numeric',
});

export const partnerEntryColumns = columns<PartnerEntry>({
  ...entry,
  partnerId: 'uuid',
  side: 'text',
  billed: 'numeric',
  paid: 'numeric',
  waived: 'numeric',
  billId: 'uuid',
  agesFrom: 'date',
});

export const accountEntryColumns = columns<AccountEntry>({
  ...entry,
  accountId: 'uuid',
  amount: 'numeric',
});
