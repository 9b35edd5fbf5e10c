import type {BatchChange} from '../batches/entries';
import type {Company} from '../company/company';
import type {Roles} from '../roles/roles';
import type {
  AccountEntry,
  BillEntry,
  CardEntry,
  PartnerEntry,
  TaxEntry,
} from './entries';
import type {StockChange} from './replay';

/** Who is changing which company's books, and when. */
export interface WhoAndWhen {
  company: Pick<
    Company,
    | 'id'
    | 'name'
    | 'address'
    | 'taxNumber'
    | 'timeZone'
    | 'waiveLimit'
    | 'currency'
    | 'cashStep'
    | 'backdateDays'
    | 'closedThrough'
  >;
  staff: {id: string; name: string; roles: Roles};
  now: Date;
}

/** Everything that one post, void or opening adds to the books. It is stored whole or not at all. */
export interface BookChange extends StockChange {
  partnerEntries: PartnerEntry[];
  accountEntries: AccountEntry[];
  taxEntries: TaxEntry[];
  billEntries?: BillEntry[];
  /** Only where a dated product moves. */
  batches?: BatchChange;
  cardEntries: CardEntry[];
  cardPoints?: {cardId: string; points: number};
}

export const NO_CHANGE: BookChange = {
  stockEntries: [],
  holdings: [],
  partnerEntries: [],
  accountEntries: [],
  taxEntries: [],
  cardEntries: [],
};
