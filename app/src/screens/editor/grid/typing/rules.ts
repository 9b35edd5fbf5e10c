import type {Action} from '../../../../components/buttons/action';
import type {DraftEdit} from '../../../../features/drafts/draftActions';
import type {Cell, Column, Cursor} from './state';

/** Where the cursor goes after an entry, or why it was refused. */
export type Outcome =
  | {cursor: Cursor | null}
  | {
      message: string;
      action?: Action;
      /** It is no line, so no figure follows it. */
      bare?: boolean;
    };

/** Something that the entry row's text may mean. */
export interface Offer {
  key: string;
  title: string;
  note?: string;
  figure?: string;
  /** The text can mean nothing else, so Enter takes it unasked. */
  sure: boolean;
  take(): Outcome | Promise<Outcome>;
}

/** A value for a cell such as the unit's. */
export interface Choice {
  label: string;
  selected: boolean;
  edit: DraftEdit;
}

/** What differs between a grid of goods and one of money. */
export interface LineRules {
  /** The cells that can be typed in, in the order of the Tab key. */
  columns: readonly [Column, ...Column[]];
  /** Whether a line has that cell, where not every line has them all. */
  has?(cell: Cell): boolean;
  /** The cell that a line still needs, to which Enter goes in place of the entry row. */
  needed?(from: Cursor): Cursor | null;
  offers(query: string): Promise<Offer[]>;
  /** Takes the entry row's text, where no offer was chosen. */
  enter(text: string, scanned: boolean): Promise<Outcome>;
  /** None for a cell that holds a figure. */
  choices(cursor: Cursor): Promise<Choice[]>;
  /** The change that a cell's text makes, or what is wrong with it. */
  read(cursor: Cursor, text: string): Promise<DraftEdit | string>;
  remove(row: string): void;
  /** Opens the line's sheet. */
  open(row: string): void;
}
