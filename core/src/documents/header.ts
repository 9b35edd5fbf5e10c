/**
 * The records that a header may name, and the list that each is from. A draft
 * holds `partner`, a post `partnerId`, and a document also `partnerName`.
 */
export const headerRecords = {
  partner: 'partners',
  warehouse: 'warehouses',
  toWarehouse: 'warehouses',
  account: 'accounts',
  toAccount: 'accounts',
} as const;

type HeaderRecord = keyof typeof headerRecords;

const HEADER_RECORDS = Object.keys(headerRecords) as HeaderRecord[];

/** The fields that only some types have. Every type has a date, a salesperson, a reference and a note. */
export const HEADER_FIELDS = [
  ...HEADER_RECORDS.map(record => `${record}Id` as const),
  'memberCardId',
  'sourceId',
  'paid',
  'waived',
  'refund',
  'reason',
  'taxIncluded',
  'taxes',
] as const;

export type HeaderField = (typeof HEADER_FIELDS)[number];

/** One field for each of those records: with the ending `Id`, `{partnerId, warehouseId, …}`. */
export const perRecord = <Ending extends '' | 'Id' | 'Name', Value>(
  ending: Ending,
  valueOf: (record: HeaderRecord) => Value,
) =>
  Object.fromEntries(
    HEADER_RECORDS.map(record => [record + ending, valueOf(record)]),
  ) as Record<`${HeaderRecord}${Ending}`, Value>;
