import {randomUUID} from 'node:crypto';
import {
  duplicate,
  listingKeys,
  noSuchRecord,
  revise,
  type RecordRules,
  type Revision,
  type StoredRecord,
} from '@stockslip/core/records/rules';
import type {Roles} from '@stockslip/core/roles/roles';
import {pinyinOf, sendingPinyin} from '@stockslip/server/records/pinyin';

const matches = (text: string, queryForms: string[][]) =>
  queryForms.some(words => words.every(word => text.includes(word)));

/** In the order of PostgreSQL's "C" collation. */
export const byBytes = (a: string, b: string) =>
  Buffer.compare(Buffer.from(a), Buffer.from(b));

/** One company's records of one kind, by id. */
export class RecordStore<
  Whole extends Seen,
  Seen extends StoredRecord,
  Changes,
> extends Map<string, Whole> {
  readonly rules: RecordRules<Whole, Seen, Changes>;

  constructor(rules: RecordRules<Whole, Seen, Changes>) {
    super();
    this.rules = sendingPinyin(rules);
  }

  find(id: string) {
    const record = this.get(id);
    if (!record) throw noSuchRecord();
    return record;
  }

  search(query = '') {
    const {rules} = this;
    const queryForms = rules.queryForms(query);
    return [...this.values()]
      .map(record => ({
        record,
        ...listingKeys<Seen>(rules, record, pinyinOf(rules.nameOf(record))),
      }))
      .filter(({search}) => matches(search, queryForms))
      .sort(
        (a, b) =>
          byBytes(a.sortName, b.sortName) || byBytes(a.record.id, b.record.id),
      )
      .map(({record}) => record);
  }

  /** Checks a change to a record, or a new one with that id. It stores nothing. */
  revise(
    roles: Roles,
    subject: Whole | string,
    changes: Changes,
  ): Revision<Whole> {
    const {rules} = this;
    const revision = revise(rules, roles, subject, changes);
    for (const {scope, key, field} of rules.uniqueKeys(revision.after)) {
      const holder = [...this.values()].find(
        other =>
          other.id !== revision.after.id &&
          rules
            .uniqueKeys(other)
            .some(held => held.scope === scope && held.key === key),
      );
      if (holder)
        throw duplicate(field, {id: holder.id, name: rules.nameOf(holder)});
    }
    return revision;
  }

  add(fields: Changes) {
    const {after} = this.revise(['owner'], randomUUID(), fields);
    this.set(after.id, after);
    return after.id;
  }
}
