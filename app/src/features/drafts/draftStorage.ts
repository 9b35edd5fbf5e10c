import {
  draftSchema,
  type Draft,
  type DraftOwner,
  type GoodsLine,
} from '@stockslip/core/drafts/draft';
import {shallowEqual} from 'react-redux';
import {
  createPersistoid,
  createTransform,
  getStoredState,
  KEY_PREFIX,
  purgeStoredState,
} from 'redux-persist';
import type {KeyValueStorage} from '../../devices/storage';

// Each draft has a key of its own, and is written only when it is changed.
// `persistReducer` is not used, because it answers a read that is slow, fails,
// or finds damaged or unknown data by writing an empty state over it.

const DRAFT_PREFIX = 'draft ';

export const ownerPrefix = ({server, companyId, staffId}: DraftOwner) =>
  `${DRAFT_PREFIX}${server} ${companyId} ${staffId} `;

/** Two users of one phone may hold the same draft, once one has handed it to the other. */
export const draftKey = ({owner, id}: Pick<Draft, 'owner' | 'id'>) =>
  ownerPrefix(owner) + id;

type Row = Record<string, unknown>;

interface Table {
  /** The fields in which all rows agree. */
  shared?: Row;
  fields: string[];
  /** For a field with few values, each of them once. A row holds its value's place here. */
  choices?: Record<string, unknown[]>;
  /** The fields that some rows lack. JSON has no undefined, so in these null stands for it. */
  optional?: string[];
  rows: unknown[][];
}

const FEW_VALUES = [
  'taxRate',
  'taxRateId',
  'followsRate',
  'priceTyped',
  'service',
  'listedAs',
  'listName',
];

function placeAmong(values: unknown[], value: unknown) {
  const at = values.findIndex(known => shallowEqual(known, value));
  return at < 0 ? values.push(value) - 1 : at;
}

/** Names each field once, which keeps 5,000 lines under the 2 MB that Android can read back. */
function toTable(lines: Row[]): Table {
  const shared: Row = {};
  const fields: string[] = [];
  const choices: Table['choices'] = {};
  const optional: string[] = [];
  const all = new Set<string>();
  for (const line of lines) for (const field in line) all.add(field);
  for (const field of all) {
    const value = lines[0]?.[field];
    if (lines.every(line => line[field] === value)) shared[field] = value;
    else {
      fields.push(field);
      if (lines.some(line => line[field] === undefined)) optional.push(field);
      if (FEW_VALUES.includes(field)) choices[field] = [];
    }
  }
  const cell = (line: Row, field: string) =>
    choices[field] ? placeAmong(choices[field], line[field]) : line[field];
  return {
    shared,
    fields,
    choices,
    optional,
    rows: lines.map(line => fields.map(field => cell(line, field))),
  };
}

function fromTable(table: Table): Row[] {
  const {shared, fields, choices = {}, optional = [], rows} = table;
  function valueOf(field: string, cell: unknown) {
    const value = choices[field] ? choices[field][cell as number] : cell;
    return value === null && optional.includes(field) ? undefined : value;
  }
  return rows.map(row => ({
    ...shared,
    ...Object.fromEntries(
      fields.map((field, index) => [field, valueOf(field, row[index])]),
    ),
  }));
}

type Offered = NonNullable<GoodsLine['offered']>;

/** Every line may have these, so they too go without field names. */
const packOffered = ({at, steps}: Offered) => [
  at,
  ...steps.map(step => [step.price, step.discount, step.source, step.fromQty]),
];

const unpackOffered = ([at, ...steps]: [number, ...string[][]]) => ({
  at,
  steps: steps.map(([price, discount, source, fromQty]) => ({
    price,
    discount,
    source,
    fromQty,
  })),
});

const withOffered = <From>(lines: Row[], change: (offered: From) => unknown) =>
  lines.map(line =>
    line.offered ? {...line, offered: change(line.offered as From)} : line,
  );

const linesAsTable = createTransform<Row[], Table>(
  lines => toTable(withOffered(lines, packOffered)),
  table => withOffered(fromTable(table), unpackOffered),
  {whitelist: ['lines']},
);

const tallyAsTables = createTransform<
  {lines: Row[]} | null,
  {lines: Table; returnedLines: Table} | null
>(
  tally =>
    tally && {
      ...tally,
      lines: toTable(
        tally.lines.map(({returned, ...sold}) => ({taxRateId: null, ...sold})),
      ),
      returnedLines: toTable(tally.lines.map(sold => sold.returned as Row)),
    },
  stored => {
    if (!stored) return null;
    const returned = fromTable(stored.returnedLines);
    const lines = fromTable(stored.lines).map((sold, at) => ({
      ...sold,
      taxRateId: sold.taxRateId ?? undefined,
      returned: returned[at],
    }));
    return {...stored, lines};
  },
  {whitelist: ['sourceTally']},
);

const configOf = (storage: KeyValueStorage, key: string) => ({
  key,
  storage,
  transforms: [linesAsTable, tallyAsTables],
});

export async function writeDraft(storage: KeyValueStorage, draft: Draft) {
  // `flush` resolves after a failed write too.
  const failures: Error[] = [];
  const persistoid = createPersistoid({
    ...configOf(storage, draftKey(draft)),
    writeFailHandler: error => failures.push(error),
  });
  persistoid.update(draft);
  await persistoid.flush();
  if (failures.length > 0) throw failures[0];
}

export async function eraseDraft(storage: KeyValueStorage, key: string) {
  await purgeStoredState(configOf(storage, key));
}

/** A draft that 1.1.0 sent with no answer keeps 1.1.0's rounding, so that the server knows it as a repeat. */
function asDraft(state: object): Draft {
  const draft = draftSchema.parse(state);
  const {inspection, sendState} = draft;
  const isOld = !('sourceTally' in state);
  return isOld && sendState === 'unanswered' && inspection
    ? {...draft, inspection: {...inspection, roundsPrices: true}}
    : draft;
}

/** Nothing if no draft is stored under the key. It rejects if one is that cannot be read. */
export async function readDraft(storage: KeyValueStorage, key: string) {
  const state = await getStoredState(configOf(storage, key));
  return state && asDraft(state);
}

/** The key of the draft that an item of the storage holds, if it holds one. */
export const draftKeyIn = (item: string) =>
  item.startsWith(KEY_PREFIX + DRAFT_PREFIX)
    ? item.slice(KEY_PREFIX.length)
    : undefined;

export interface StoredDrafts {
  drafts: Draft[];
  /** These stay in storage as they are, for another try or a later release. */
  unreadableKeys: string[];
}

export async function readDrafts(
  storage: KeyValueStorage,
  isWanted: (key: string) => boolean = () => true,
): Promise<StoredDrafts> {
  const keys = (await storage.getAllKeys())
    .flatMap(item => draftKeyIn(item) ?? [])
    .filter(isWanted);

  const stored: StoredDrafts = {drafts: [], unreadableKeys: []};
  await Promise.all(
    keys.map(async key => {
      const draft = await readDraft(storage, key).catch(() => undefined);
      if (draft) stored.drafts.push(draft);
      else stored.unreadableKeys.push(key);
    }),
  );
  return stored;
}

const queues = new WeakMap<KeyValueStorage, Promise<unknown>>();

/** Runs one task at a time, so that a slow write cannot land on top of a later one. */
export function queued<Result>(
  storage: KeyValueStorage,
  task: () => Promise<Result>,
) {
  const result = (queues.get(storage) ?? Promise.resolve()).then(task, task);
  queues.set(storage, result);
  return result;
}
