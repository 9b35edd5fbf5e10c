import type {Batch} from '../batches/batch';
import type {FieldProblems} from '../checks/problems';
import type {Day} from '../dates/calendar';
import type {PartnerKind} from '../records/partners';
import type {RecordRules, StoredRecord} from '../records/rules';
import type {Roles} from '../roles/roles';
import type {Language} from '../text/languages';
import type {Cells, Layout} from './cells';
import type {MentionFinder, Mentions} from './mentions';
import type {ImportOptions} from './options';
import type {Finding} from './remarks';
import type {RateMatcher} from './taxRates';

/** A figure that a record starts with. */
export interface Opening {
  field: 'stock' | 'receivable' | 'payable' | 'balance' | 'points';
  figure: string;
  /** For stock: the place as the file names it, and the warehouse that this is. */
  place?: string;
  warehouseId?: string;
  /** What the stock is worth. */
  value?: string;
  /** Set where the books have this stock already, and only its value changes. */
  valueBefore?: string;
  /** The part of the stock that has dates, and with `valueBefore` the dates that it had. */
  batches?: Batch[];
  batchesBefore?: Batch[];
  /** For a balance marked CR or DR: the side that the mark puts it on. */
  side?: 'receivable' | 'payable';
}

/** One of a record's figures that has entries already. */
export interface LedgerBalance {
  id: string;
  /** A warehouse's id for stock, or else the field. */
  of: string;
  opening: string;
  present: string;
  openingValue?: string;
  /** The present stock's. */
  batches?: Batch[] | null;
  /** Whether anything but an opening has moved the record's figures. */
  traded: boolean;
  /** Whether an open order is waiting for some of the product. */
  ordered?: boolean;
}

/** What one row says. */
export interface ReadRow<Changes> {
  row: number;
  changes: Changes;
  /** What it says only of a new record. */
  ifNew?: Changes;
  mentions?: Mentions;
  identity: Identity;
  openings: Opening[];
  notes: Finding[];
  /** Text that a spreadsheet cut short or made a date of. A stored record keeps its own, and a new one cannot be made. */
  spoiled?: Finding[];
}

/** What a row or a record is recognised by. */
export interface Identity {
  code?: string;
  barcode?: string | null;
  name?: string;
  /** A specification or phone, in the form in which it is compared. Two of one name that differ in it are two records. */
  detail: string;
  /** Also compared, but two that differ only in address may be one partner who has moved. */
  address?: string;
}

/** What holds for every row of a file. */
export interface FileFacts extends Pick<ImportOptions, 'prices'> {
  headings: string[];
  layout: Layout;
  ratesMeantBy: RateMatcher;
  /** What a new product gets where the file has no column of rates. */
  defaultTaxRateId: string | null;
  today: Day;
  language: Language;
}

export interface Defaults {
  roles: Roles;
  language: Language;
  /** Set if the user or the headings say what kind of partner the file lists. */
  partnerKind?: PartnerKind;
  newCode(): string;
}

/** All that differs between the kinds of import. */
export interface Importer<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
> {
  rules: RecordRules<Whole, Seen, Changes>;
  nameField: 'name' | 'holder';
  /** The field that holds the code, and how a made-up one begins. */
  codes?: {field: 'code' | 'cardNo'; prefix: string};
  /** Makes the function that reads a file's rows, which it is given in order, each with the heading of its section. */
  reader(facts: FileFacts): (
    cells: Cells,
    section: string,
  ) => Pick<ReadRow<Changes>, 'changes' | 'ifNew' | 'openings' | 'mentions'> & {
    problems?: FieldProblems;
  };
  identify(record: Changes | Whole): Identity;
  /** The unique keys that a row names, by their scope. */
  keys: Record<string, (changes: Changes) => string[]>;
  /** A row's changes, with what a new record needs and the row lacks. */
  forNew(changes: Changes, defaults: Defaults): Changes;
  /** A row's changes, fitted to the record that it matched. */
  forStored?(
    changes: Changes,
    stored: Whole,
    ledgerBalances: LedgerBalance[],
    defaults: Defaults,
  ): Changes;
  /** What a row's mentions change in its record, which has had the row's other changes. */
  resolve?(
    mentions: Mentions,
    record: Whole,
    find: MentionFinder,
    notes: Finding[],
  ): Changes;
  /** An opening figure, with what only the whole record can say. */
  open(opening: Opening, record: Whole, defaults: Defaults): Opening;
}
