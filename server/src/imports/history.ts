import {fieldChanges} from '@stockslip/core/activity/changes';
import type {PastImport} from '@stockslip/core/api/imports';
import type {ImportKind} from '@stockslip/core/imports/fields';
import type {Opening} from '@stockslip/core/imports/importer';
import type {RowPlan} from '@stockslip/core/imports/plan';
import {openingStockChanges} from '@stockslip/core/records/openingStock';
import type {StoredRecord} from '@stockslip/core/records/rules';
import {logChanges} from '../activity/log';
import {isoTime} from '../db/columns';
import {statement} from '../db/transaction';
import type {Edit, RecordTable} from '../records/table';

/** A commit, with what its entries in Activity need. */
export interface ImportEdit extends Edit {
  importId: string;
  warehouseNames: Map<string | undefined, string>;
}

/** What puts a changed record back: the fields as they were, and the opening figures to set. */
export interface Undo<Whole> {
  fields: Partial<Whole>;
  openings: Opening[];
}

function undoOf<Whole extends object>(
  before: Whole,
  after: Whole,
  openings: Opening[],
): Undo<Whole> {
  const fields: Partial<Whole> = {};
  for (const field in before)
    if (JSON.stringify(before[field]) !== JSON.stringify(after[field]))
      fields[field] = before[field];
  return {
    fields,
    openings: openings.map(
      ({field, warehouseId, figure, valueBefore, batchesBefore}) => ({
        field,
        warehouseId,
        figure: valueBefore ? figure : '0',
        value: valueBefore ?? '0',
        batches: batchesBefore,
      }),
    ),
  };
}

const LOGGED_AS = {
  receivable: 'openingReceivable',
  payable: 'openingPayable',
  balance: 'balance',
  points: 'points',
} as const;

export function logSteps<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>(
  edit: ImportEdit,
  {subject, rules}: RecordTable<Whole, Seen, Changes>,
  rowPlans: RowPlan<Whole, Changes>[],
) {
  const opened = ({
    field,
    figure,
    value = '0',
    valueBefore,
    warehouseId,
    batches,
    batchesBefore,
  }: Opening) =>
    field === 'stock'
      ? openingStockChanges(
          edit.warehouseNames.get(warehouseId),
          valueBefore
            ? {qty: figure, value: valueBefore, batches: batchesBefore}
            : undefined,
          {qty: figure, value, batches},
        )
      : [{field: LOGGED_AS[field], before: null, after: figure}];

  return logChanges(
    edit,
    rowPlans.map(({before, after, openings}) => ({
      subject,
      subjectId: after.id,
      name: rules.nameOf(after),
      action: before ? 'changed' : 'created',
      // Copying each new record would slow a large import, and any later change keeps what it had.
      fields: (before ? fieldChanges(before, after) : []).concat(
        openings.flatMap(opened),
      ),
      importId: edit.importId,
      undo: before && undoOf(before, after, openings),
    })),
  );
}

interface Counts {
  created: number;
  changed: number;
}

const logWhole = (
  edit: Edit,
  action: 'imported' | 'undone',
  {id, kind, fileName}: Pick<PastImport, 'id' | 'kind' | 'fileName'>,
  {created, changed}: Counts,
) =>
  logChanges(edit, [
    {
      subject: 'import',
      subjectId: id,
      name: kind,
      action,
      note: fileName ?? undefined,
      fields: fieldChanges(undefined, {
        recordsCreated: created,
        recordsChanged: changed,
      }),
    },
  ]);

export const logImport = (
  edit: Omit<ImportEdit, 'warehouseNames'>,
  kind: ImportKind,
  fileName: string | undefined,
  counts: Counts,
) =>
  logWhole(
    edit,
    'imported',
    {id: edit.importId, kind, fileName: fileName ?? null},
    counts,
  );

export const logUndoing = (edit: Edit, past: PastImport, counts: Counts) =>
  logWhole(edit, 'undone', past, counts);

/** Of the records that an undo would keep. */
export const MOST_KEPT_SHOWN = 100;

const counted = (field: string) =>
  `coalesce(jsonb_path_query_first(fields, '$[*] ? (@.field == "${field}").after')::integer, 0)`;

const imports = `
  select subject_id as id, name as kind, note as "fileName", staff_name as "staffName", ${isoTime('created_at')} as "createdAt",
    ${counted('recordsCreated')} as created, ${counted('recordsChanged')} as changed, c.id::float8 as serial,
    exists(select from changes later where (later.company_id, later.subject_id, later.action) = ($1, c.subject_id, 'undone')) as undone
  from changes c where company_id = $1 and subject = 'import' and action = 'imported'`;

type Listed = PastImport & {serial: number};

export const findImport = statement<Listed>(`${imports} and subject_id = $2`);

export const findImportsBefore = statement<Listed>(
  `${imports} and ($2::bigint is null or c.id < $2) and name = coalesce($4, name) order by c.id desc limit $3`,
);
