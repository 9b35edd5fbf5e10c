import type {
  AccountEntry,
  CardEntry,
  Holding,
  PartnerEntry,
  StockEntry,
  TaxEntry,
} from '@stockslip/core/books/entries';
import type {Pieces} from '@stockslip/core/cash/cashCount';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import type {DocumentLine} from '@stockslip/core/documents/lines';
import type {Generated, GeneratedAlways} from 'kysely';

/** A row of core's, with the columns that the table adds or that pg gives in another form. */
type Stored<Row, Own> = Omit<Row, keyof Own> & Own & {companyId: string};

/** The books are written only by `books/store.ts` and `documents/`. */
export interface BooksTables {
  stock: Stored<Holding, {updatedAt: Date; changed: string}>;
  stockEntries: Stored<
    StockEntry,
    {id: string; seq: string; afterSeq: string | null; waitedSince: Date | null}
  >;
  partnerEntries: Stored<PartnerEntry, {id: string}>;
  accountEntries: Stored<AccountEntry, {id: string}>;
  taxEntries: Stored<TaxEntry, {id: string}>;
  /** The owner's adjustments and imported balances are written here too. */
  cardEntries: Stored<
    CardEntry,
    {
      id: Generated<string>;
      seq: Generated<string>;
      type: CardEntry['type'] | 'adjustment';
      note: string | null;
      createdAt: Date;
    }
  >;
  documents: Stored<
    Omit<DocumentSummary, 'open' | 'payBy'>,
    {
      seq: string;
      afterSeq: string | null;
      points: string;
      fingerprint: string;
      voidedBy: string | null;
      balanceBefore: string | null;
      balanceAfter: string | null;
      createdAt: Date;
      waitedSince: Date | null;
      voidedAt: Date | null;
    }
  >;
  documentLines: Stored<
    Omit<DocumentLine, 'cost' | 'bookQty'>,
    {documentId: string; lineNo: number}
  >;
  /** Its other columns are those of `orders/columns.ts`. */
  orders: {companyId: string; id: string; fingerprints: string[]};
  vanSettlements: {
    companyId: string;
    countId: string;
    warehouseId: string;
    transferId: string | null;
    cashCountId: string | null;
    settledAt: Date;
    fingerprint: string;
  };
  orderLoads: {companyId: string; documentId: string; orderId: string};
  dayClosings: {
    companyId: string;
    countId: string;
    transferId: string | null;
    pieces: Pieces[];
  };
  closings: {
    companyId: string;
    id: GeneratedAlways<string>;
    closedThrough: string | null;
    staffId: string;
    createdAt: Date;
  };
}
