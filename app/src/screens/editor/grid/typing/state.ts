import type {Action} from '../../../../components/buttons/action';

export type Column =
  | 'qty'
  | 'unit'
  | 'price'
  | 'discount'
  | 'taxRate'
  | 'expiresOn'
  | 'lot'
  | 'amount'
  | 'category'
  | 'account'
  | 'paid'
  | 'waived';

/** The row whose cells are Paid and Round off. */
export const PAYMENT = 'payment';

export interface Cell {
  /** The id of a line, or of a row that was left out, or `PAYMENT`. */
  row: string;
  column: Column;
}

export interface Cursor extends Cell {
  /** What the line held before it was scanned again. A typed quantity is added to it. */
  had?: string;
}

/** What was typed into a cell and refused. It stays there until it is corrected. */
export interface Fault extends Cell {
  text: string;
  message: string;
}

/** What was typed, scanned or pasted, and has not become a line. */
export interface LeftOut {
  id: string;
  /** Its place among the pasted rows. */
  number?: number;
  name: string;
  /** What else its row calls the product. */
  aliases?: (string | undefined)[];
  cells: Partial<Record<Column, string>>;
  message: string;
  action?: Action;
}

export interface GridState {
  /** Null on the entry row, which adds lines. */
  cursor: Cursor | null;
  /** What has been typed since the last key that ended an entry. */
  text: string;
  /** The cursor's cell is drawn. While it is not, the entry row's field takes the keys. */
  inCell: boolean;
  /** Goes up whenever the grid asks for the focus back. */
  focusAsked: number;
  /** The offer that the arrows have reached. */
  chosen?: {query: string; index: number};
  faults: Fault[];
  leftOut: LeftOut[];
  /** The id of the left-out row for which a product is being sought. */
  correcting?: string;
  /** The id of the left-out row for which a product is being created. */
  creatingFor?: string;
}

export const sameCell = (one: Cell | null, other: Cell) =>
  one?.row === other.row && one.column === other.column;

export const leftOutAt = ({cursor, leftOut}: GridState) =>
  leftOut.find(({id}) => id === cursor?.row);

/** What the offers are for: the entry row's text, or that which was just left out. */
export const queryOf = (state: GridState, text = state.text) =>
  state.cursor ? (!text && leftOutAt(state)?.name) || '' : text.trim();

export type GridStore = ReturnType<typeof createGridStore>;

/** Kept outside React, so that a key redraws one field, and the next key finds what the last one did. */
export function createGridStore() {
  const listeners = new Set<() => void>();
  let state: GridState = {
    cursor: null,
    text: '',
    inCell: false,
    focusAsked: 0,
    faults: [],
    leftOut: [],
  };
  const store = {
    get: () => state,
    set(change: Partial<GridState>) {
      state = {...state, ...change};
      for (const listener of listeners) listener();
    },
    focus: (): void => store.set({focusAsked: state.focusAsked + 1}),
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  return store;
}
