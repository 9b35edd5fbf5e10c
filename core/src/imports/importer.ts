import type {PartnerKind} from '../records/partners';
import type {RecordRules, StoredRecord} from '../records/rules';
import type {Roles} from '../roles/roles';
import type {Language} from '../text/languages';
import type {Cells} from './cells';
import type {Finding} from './remarks';

/** A figure that a record starts with. */
export interface Opening {
  field: 'stock' | 'receivable' | 'payable' | 'balance' | 'points';
  figure: string;
  /** For stock: the place as the file names it, and the warehouse that this is. */
  place?: string;
  warehouseId?: string;
  /** What the stock is worth. */
  value?: string;
}

/** One of a record's figures that has entries already. */
export interface Standing {
  id: string;
  /** A warehouse's id for stock, or else the field. */
  of: string;
  opening: string;
  present: string;
  /** Whether a document has moved this stock. */
  traded?: boolean;
}

/** What one row says. */
export interface Entry<Changes> {
  row: number;
  changes: Changes;
  openings: Opening[];
  notes: Finding[];
}

/** What a row or a record is recognised by. */
export interface Identity {
  code?: string;
  barcode?: string | null;
  name?: string;
  /** Tells apart two of one name. */
  detail?: string | null;
}

/** What holds for every row of a file. */
export interface Source {
  headings: string[];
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
  /** Makes the function that reads a file's rows, which it is given in order. */
  reader(
    source: Source,
  ): (cells: Cells) => Pick<Entry<Changes>, 'changes' | 'openings'>;
  identify(record: Changes | Whole): Identity;
  /** The unique keys that a row names, by their scope. */
  keys: Record<string, (changes: Changes) => string[]>;
  /** A row's changes, with what a new record needs and the row lacks. */
  forNew(changes: Changes, defaults: Defaults): Changes;
  /** A row's changes, fitted to the record that it matched. */
  forStored?(
    changes: Changes,
    stored: Whole,
    facts: Defaults & {standings: Standing[]},
  ): Changes;
  /** An opening figure, with what only the whole record can say. */
  open(opening: Opening, record: Whole, defaults: Defaults): Opening;
}

/** The openings among these figures that the row has. */
export const openingsOf = (
  figures: [Opening['field'], string | undefined][],
): Opening[] =>
  figures.flatMap(([field, figure]) => (figure ? {field, figure} : []));
