import type {Draft} from '@stockslip/core/drafts/draft';
import {
  canUndo,
  changesLines,
  undoStep,
  type Step,
} from '@stockslip/core/drafts/undoing';
import type {DraftEdit} from '../../../../features/drafts/draftActions';
import {createEntries, type EntryTools} from './entries';
import type {Outcome} from './rules';
import {
  leftOutAt,
  PAYMENT,
  queryOf,
  sameCell,
  type Cell,
  type Column,
  type Cursor,
  type GridStore,
  type LeftOut,
} from './state';
import {createTypeAhead, type Job, type Typed} from './typeAhead';

export interface GridTools extends EntryTools {
  paymentColumns: readonly Column[];
  readDraft(): Draft | undefined;
  /** Tells the user of an error. */
  attempt(work: () => Promise<unknown>): Promise<unknown>;
}

interface Undoable extends Step {
  /** The rows that a paste left out, which go with it. */
  leftOut: Set<LeftOut>;
}

const MOST_STEPS = 100;

export type Grid = ReturnType<typeof createGrid>;

const rowsOf = (draft?: Draft) =>
  draft ? [...draft.lines, ...draft.moneyLines].map(({id}) => id) : [];

/** The grid's commands. Each waits for those before it, and first confirms what was typed. */
export function createGrid(store: GridStore, tools: () => GridTools) {
  const {get, set} = store;
  const {endCell, endEntry, follow, clearFault} = createEntries(store, tools);
  const {queue, giveBack, noteKey, isIdle} = createTypeAhead(store, perform);
  const rows = () => rowsOf(tools().readDraft());
  let steps: Undoable[] = [];
  let undid = false;

  function forgetGoneRows() {
    const {cursor, faults, leftOut} = get();
    const here = new Set([PAYMENT, ...rows(), ...leftOut.map(({id}) => id)]);
    if (cursor && !here.has(cursor.row)) set({cursor: null});
    if (faults.some(({row}) => !here.has(row)))
      set({faults: faults.filter(({row}) => here.has(row))});
  }

  async function perform(job: Job, typed: Typed) {
    const {readDraft, attempt} = tools();
    const before = readDraft();
    // It was posted while these keys waited.
    if (!before) return void (typed.text && tools().signal('refused'));
    const earlier = new Set(get().leftOut);
    undid = false;
    forgetGoneRows();
    await attempt(async () => job(typed));
    forgetGoneRows();
    const after = readDraft();
    if (undid || !after || !changesLines({before, after})) return;
    const pasted = get().leftOut.filter(one => one.number && !earlier.has(one));
    steps.push({before, after, leftOut: new Set(pasted)});
    steps = steps.slice(-MOST_STEPS);
  }

  /** Confirms the cursor's cell. The entry row's text is no value yet, so it stays. */
  function settle(typed: Typed) {
    const {cursor} = get();
    return cursor ? endCell(cursor, typed) : giveBack(typed);
  }

  const after = (then: () => unknown) =>
    queue(async typed => {
      // With no wait, a tap still counts as the cause of the focus, and a tablet raises its keyboard.
      if (typed.text) await settle(typed);
      await then();
    });

  function columnsOf(row: string) {
    const {columns, has} = tools().rules;
    return columns.filter(column => has?.({row, column}) ?? true);
  }

  function beside(cursor: Cursor, by: number): Cursor | null {
    const {rules, paymentColumns} = tools();
    const columns =
      cursor.row === PAYMENT ? paymentColumns : columnsOf(cursor.row);
    const column = columns[columns.indexOf(cursor.column) + by];
    if (column) return {...cursor, column};
    const edge = rules.columns.at(by > 0 ? 0 : -1)!;
    return rows().includes(cursor.row)
      ? below({...cursor, column: edge}, by)
      : null;
  }

  function below(cursor: Cursor | null, by: number): Cursor | null {
    const all = rows();
    const at = cursor ? all.indexOf(cursor.row) : -1;
    const row = all[Math.max((at < 0 ? all.length : at) + by, 0)];
    const column = at < 0 ? tools().rules.columns[0] : cursor!.column;
    if (!row) return null;
    const columns = columnsOf(row);
    return {row, column: columns.includes(column) ? column : columns.at(-1)!};
  }

  /** Ends what was typed, and from a cell goes where `next` says. */
  const finish = (next: (cursor: Cursor) => Cursor | null) =>
    queue(async typed => {
      const {cursor, chosen} = get();
      if (!cursor || chosen?.query === queryOf(get(), typed.text))
        await endEntry(typed);
      else if (!(await endCell(cursor, typed))) set({cursor: next(cursor)});
    });

  function correct({id, name}: LeftOut) {
    set({cursor: null, correcting: id});
    giveBack({text: name, burst: ''});
    store.focus();
  }

  return {
    store,
    noteKey,
    isIdle,
    after,
    enter: () => finish(cursor => tools().rules.needed?.(cursor) ?? null),
    tab: (by: 1 | -1) => finish(cursor => beside(cursor, by)),
    moveTo: (cursor: Cursor | null) =>
      after(() => set({cursor, correcting: undefined})),

    /** Through the offers while there are any, and otherwise through the lines. */
    step: (by: number) =>
      queue(async typed => {
        const query = queryOf(get(), typed.text);
        if (!query) {
          if (!(await settle(typed))) set({cursor: below(get().cursor, by)});
          return;
        }
        giveBack(typed);
        const offers = await tools().rules.offers(query);
        const {chosen} = get();
        const from =
          chosen?.query === query
            ? chosen.index
            : offers.findIndex(({sure}) => sure);
        const index = Math.min(Math.max(from + by, 0), offers.length - 1);
        if (index >= 0) set({chosen: {query, index}});
      }),

    /** Adds what was tapped, in place of the entry row's text. */
    take: (name: string, take: () => Outcome | Promise<Outcome>) =>
      queue(async () => {
        set({correcting: leftOutAt(get())?.id ?? get().correcting});
        await follow(name, await take());
      }),

    takeCreated: (name: string, take: () => Promise<Outcome>) =>
      queue(async () => {
        set({correcting: get().creatingFor});
        await follow(name, await take());
      }),

    /** Takes the way out that a left-out row offers, such as reactivating its product. */
    remedy: ({id, name, action}: LeftOut) =>
      after(async () => {
        const count = rows().length;
        set({cursor: null, creatingFor: id});
        await action?.onPress();
        const row = rows()[count];
        if (!row) return;
        set({correcting: id});
        await follow(name, {cursor: {row, column: 'qty'}});
      }),

    /** For keys that came while no field had the focus. */
    enterText: (text: string) =>
      after(() => {
        set({cursor: null});
        return endEntry({text, burst: text});
      }),

    /** Gives a cell a value that was tapped. */
    choose: (cell: Cell, change: DraftEdit) =>
      after(() => {
        clearFault(cell);
        tools().edit(change);
        if (sameCell(get().cursor, cell)) store.focus();
      }),

    /** Drops what was typed, or else the cell's refused text, or else leaves the cell. */
    escape: () =>
      queue(({text}) => {
        const {cursor, faults} = get();
        const parked = leftOutAt(get());
        set({chosen: undefined, correcting: undefined});
        store.focus();
        if (text || !cursor) return;
        if (parked) {
          set({leftOut: get().leftOut.filter(one => one !== parked)});
          correct(parked);
        } else if (faults.some(one => sameCell(one, cursor)))
          clearFault(cursor);
        else set({cursor: null});
      }),

    /** Acts on the cursor's line, or from the entry row on the last one. */
    onLine: (command: 'remove' | 'open', line?: string) =>
      after(() => {
        const {cursor, faults} = get();
        const row = line ?? cursor?.row ?? rows().at(-1);
        if (command === 'remove')
          set({leftOut: get().leftOut.filter(({id}) => id !== row)});
        if (!row || !rows().includes(row)) return;
        set({faults: faults.filter(fault => fault.row !== row)});
        if (command === 'remove' && cursor?.row === row)
          set({cursor: below(cursor, 1)});
        tools().rules[command](row);
      }),

    correct: (row: LeftOut) => queue(() => correct(row)),
    dismiss: (gone: readonly LeftOut[]) =>
      after(() => {
        const ids = new Set(gone.map(({id}) => id));
        set({leftOut: get().leftOut.filter(({id}) => !ids.has(id))});
        store.focus();
      }),

    /** Takes back the last change to the lines, or the one that ended in those. */
    undo: (lines?: Draft['lines']) =>
      after(() => {
        const step = lines
          ? steps.find(one => one.after.lines === lines)
          : steps.at(-1);
        const draft = tools().readDraft();
        if (!step || !draft || !canUndo(draft, step)) return;
        undid = true;
        steps = steps.filter(one => one !== step);
        tools().edit(now => undoStep(now, step));
        set({leftOut: get().leftOut.filter(one => !step.leftOut.has(one))});
      }),
  };
}
