import type {ScanOutcome} from '../../../../devices/scanner';
import type {DraftEdit} from '../../../../features/drafts/draftActions';
import {newLineId} from '../../../../features/drafts/newLineId';
import type {LineRules, Outcome} from './rules';
import {isScanned, splitScan} from './scanInCell';
import {
  leftOutAt,
  queryOf,
  sameCell,
  type Cell,
  type Cursor,
  type GridStore,
} from './state';
import type {Typed} from './typeAhead';

export interface EntryTools {
  rules: LineRules;
  edit(change: DraftEdit): void;
  isKnownCode(code: string): Promise<boolean>;
  /** A sound, for whoever is not looking at the screen. */
  signal(outcome: ScanOutcome): void;
}

/** Typed in place of a quantity, it is the next product, or the partner. */
const WORDS = /^[\p{L}@＠].{2}/u;

/** What finished text does: it adds a line or changes a cell, or else it is kept in view with the cause. */
export function createEntries({get, set}: GridStore, tools: () => EntryTools) {
  const clearFault = (cell: Cell) =>
    set({faults: get().faults.filter(fault => !sameCell(fault, cell))});

  async function fill(cursor: Cursor, text: string) {
    const {row, column} = cursor;
    const {leftOut} = get();
    if (leftOut.some(({id}) => id === row))
      return set({
        leftOut: leftOut.map(one =>
          one.id === row
            ? {...one, cells: {...one.cells, [column]: text}}
            : one,
        ),
      });

    const change = await tools().rules.read(cursor, text);
    clearFault(cursor);
    if (typeof change !== 'string') return tools().edit(change);
    set({faults: [...get().faults, {...cursor, text, message: change}]});
    tools().signal('refused');
  }

  /** Moves on from an entry. A row that it corrects hands its cells to the new line. */
  async function follow(name: string, outcome: Outcome) {
    const {correcting, leftOut} = get();
    const old = leftOut.find(({id}) => id === correcting);
    const others = leftOut.filter(one => one !== old);
    const cells = old?.cells ?? {};
    const {columns} = tools().rules;
    const filled = columns.filter(column => cells[column]);
    set({correcting: undefined, creatingFor: undefined, chosen: undefined});

    if ('message' in outcome) {
      const {message, action, bare} = outcome;
      const id = newLineId();
      tools().signal('refused');
      // Its quantity may be on its way, and must not be taken for a product's code.
      return set({
        leftOut: [{...old, id, name, cells, message, action}, ...others],
        cursor: bare || filled[0] ? null : {row: id, column: columns[0]},
      });
    }
    const {cursor} = outcome;
    // No line has come of it yet, so the row keeps its figures.
    if (!cursor && filled[0]) return set({cursor, creatingFor: correcting});
    if (old) set({leftOut: others});
    for (const column of filled)
      await fill({...cursor!, column}, cells[column]!);
    set({cursor: filled[0] === columns[0] ? null : cursor});
  }

  async function add(text: string, scanned: boolean) {
    const {rules, signal} = tools();
    const {chosen} = get();
    const offer =
      chosen?.query === text && (await rules.offers(text))[chosen.index];
    const outcome = await (offer ? offer.take() : rules.enter(text, scanned));
    if ('cursor' in outcome && scanned) signal('accepted');
    await follow(text, outcome);
  }

  return {
    clearFault,
    follow,

    /** Ends the cursor's cell. Resolves to whether a product came in it, which has moved the cursor. */
    async endCell(cursor: Cursor, typed: Typed) {
      const {own, code} =
        cursor.column === 'qty' && WORDS.test(typed.text)
          ? {own: '', code: typed.text}
          : await splitScan(typed, cursor.column, tools().isKnownCode);
      if (own.trim()) await fill(cursor, own.trim());
      if (!code) return false;

      await add(code.trim(), code === typed.burst);
      // After three scans of one product, a typed 10 means ten in all.
      const now = get().cursor;
      if (!own && sameCell(now, cursor)) set({cursor});
      return true;
    },

    /** Ends the entry row's text, or takes the offer that was chosen for a row just left out. */
    async endEntry(typed: Typed) {
      const query = queryOf(get(), typed.text);
      const parked = leftOutAt(get());
      if (parked) set({correcting: parked.id});
      if (!query) set({correcting: undefined});
      await add(query, isScanned(typed));
    },
  };
}
