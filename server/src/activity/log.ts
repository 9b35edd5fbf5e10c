import {
  fieldChanges,
  type FieldChange,
  type Snapshot,
} from '@stockslip/core/activity/changes';
import type {
  ActivityAction,
  ActivitySubject,
} from '@stockslip/core/activity/events';
import {changeMarks, type ActivityMark} from '@stockslip/core/activity/marks';
import type {Revision, StoredRecord} from '@stockslip/core/records/rules';
import {columns} from '../db/columns';
import {statement} from '../db/transaction';
import type {Edit} from '../records/table';

type LoggedEdit = Omit<Edit, 'caller'> & {
  caller: Pick<Edit['caller'], 'companyId' | 'staffId' | 'name'>;
};

/** Something done to a record, a staff member or a setting. */
export interface Change {
  subject: ActivitySubject;
  subjectId: string;
  /** The subject's name at the time. */
  name: string;
  action: ActivityAction;
  fields?: FieldChange[];
  note?: string;
  /** An edit also gets those that follow from its fields. */
  marks?: ActivityMark[];
  /** Activity lists an import, or a change to many products, once, and its changes only under it and under their records. */
  importId?: string;
  /** What undoing that needs to put the record back. */
  undo?: object;
}

const changeColumns = columns<Change>({
  subject: 'text',
  subjectId: 'uuid',
  name: 'text',
  action: 'text',
  fields: 'jsonb',
  marks: 'text[]',
  note: 'text',
  importId: 'uuid',
  undo: 'jsonb',
});

const append = statement(`
  insert into changes (company_id, staff_id, staff_name, created_at, ${changeColumns.names})
  select $1, $2, $3, $4, given.* from ${changeColumns.given('$5')}`);

/** Keeps who did what, in the transaction that does it. An edit that altered nothing is left out. */
export async function logChanges(
  {tx, caller, now}: LoggedEdit,
  changes: Change[],
) {
  const made = changes.flatMap(change => {
    const {action, fields = [], marks = []} = change;
    if (action !== 'changed') return {...change, marks};
    if (fields.length === 0) return [];
    return {...change, marks: [...marks, ...changeMarks(fields)]};
  });
  if (made.length === 0) return;
  const {companyId, staffId, name} = caller;
  await tx.run(append, [
    companyId,
    staffId,
    name,
    now,
    changeColumns.json(made),
  ]);
}

/** The change from `before` to `after`, or with no `before` a creation. */
export const changeOf = (
  subject: ActivitySubject,
  {id, name}: {id: string; name: string},
  before: Snapshot | undefined,
  after: Snapshot,
): Change => ({
  subject,
  subjectId: id,
  name,
  action: before ? 'changed' : 'created',
  fields: fieldChanges(before, after),
});

export const logRevisions = <Whole extends StoredRecord>(
  edit: LoggedEdit,
  table: {subject: ActivitySubject; rules: {nameOf(record: Whole): string}},
  revisions: readonly Revision<Whole>[],
  importId?: string,
) =>
  logChanges(
    edit,
    revisions.map(({before, after}) => {
      const record = {id: after.id, name: table.rules.nameOf(after)};
      return {...changeOf(table.subject, record, before, after), importId};
    }),
  );
