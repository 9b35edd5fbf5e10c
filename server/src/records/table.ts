import type {ActivitySubject} from '@stockslip/core/activity/events';
import type {
  RecordRules,
  Revision,
  StoredRecord,
} from '@stockslip/core/records/rules';
import {sql} from 'kysely';
import type {Caller} from '../auth/caller';
import {columns, snakeCase, type SqlType} from '../db/columns';
import {statement, type Transaction} from '../db/transaction';
import {sendingPinyin} from './pinyin';

/** Who is editing, when, and in which transaction. */
export interface Edit {
  tx: Transaction;
  caller: Caller;
  now: Date;
}

interface Definition<Whole extends Seen, Seen extends StoredRecord, Changes> {
  name: string;
  /** What Activity calls one of them. */
  subject: ActivitySubject;
  rules: RecordRules<Whole, Seen, Changes>;
  fields: Record<Exclude<keyof Whole, keyof StoredRecord>, SqlType>;
  /** Fields that storing a record leaves alone, such as the balances that the books keep. */
  readOnly?: (keyof Whole & string)[];
  /** What else an edit must check or write, once the record is stored. */
  afterEdit?(edit: Edit, revision: Revision<Whole>): Promise<void>;
  /** What else follows from any change, an import's too. */
  afterChanges?(
    edit: Edit,
    revisions: readonly Revision<Whole>[],
  ): Promise<void>;
}

/** One kind of record, with the SQL that reads and writes it. */
export function recordTable<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
>({
  name,
  subject,
  rules,
  fields,
  readOnly = [],
  afterEdit,
  afterChanges,
}: Definition<Whole, Seen, Changes>) {
  const own: Record<string, SqlType> = {active: 'boolean', ...fields};
  const written: Record<string, SqlType> = {
    ...own,
    sortName: 'text',
    search: 'text',
  };
  for (const field of readOnly) delete written[field];

  const withId = (types: Record<string, SqlType>) =>
    columns<Record<string, unknown>>({id: 'uuid', ...types});
  const stored = withId(written);
  const select = `select ${withId(own).from('r')} from ${name} r`;
  const byIds = `${select} where company_id = $1 and id = any($2)`;
  const assignments = Object.keys(written)
    .map(snakeCase)
    .map(column => `${column} = excluded.${column}`);

  return {
    name,
    subject,
    rules: sendingPinyin(rules),
    afterEdit,
    afterChanges,
    /** Whole records from the table, which it calls `r`. */
    select: sql.raw<Whole>(select),
    find: statement<Whole>(byIds),
    lock: statement<Whole>(`${byIds} order by id for no key update`),
    upsert: statement(`
      insert into ${name} (company_id, ${stored.names})
      select $1, given.* from ${stored.given('$2')}
      on conflict (company_id, id) do update set ${assignments.join(', ')}`),
    /** Records as the second value of `upsert`. */
    json: (rows: readonly object[]) =>
      stored.json(rows as Record<string, unknown>[]),
  };
}

export type RecordTable<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
> = ReturnType<typeof recordTable<Whole, Seen, Changes>>;
