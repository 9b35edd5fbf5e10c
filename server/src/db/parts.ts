import {
  statement,
  type Statement,
  type Transaction,
  type Value,
} from './transaction';

/** SQL that can share a statement with more, since a statement costs more to send than a look-up by key does to run. */
export interface Part<Row = never> {
  sql: Statement<Row>;
  /** From `$2` on. `$1` is the company. */
  values: Value[];
}

/** Call it at the top of a module. A part whose first value is an empty list has nothing to do, and is left out. */
export function part<Row = never>(text: string) {
  const sql = statement<Row>(text);
  return (list: readonly string[], ...rest: Value[]) =>
    list.length > 0 ? {sql, values: [list, ...rest]} : undefined;
}

/** The same, for a part that takes rows as JSON. */
export function rowsPart(text: string) {
  const sql = statement(text);
  return (rows: readonly object[], ...rest: Value[]) =>
    rows.length > 0
      ? {sql, values: [JSON.stringify(rows), ...rest]}
      : undefined;
}

/** A query run once for each id in `$2`, as `wanted.id`. "offset 0" keeps it so, whatever the planner believes of the table's size. */
export const forEachId = (query: string) =>
  `select found.* from unnest($2::uuid[]) as wanted(id), lateral (${query} offset 0) found`;

/** Numbers each part's values on from those of the part before it. */
function renumbered(parts: Part<unknown>[]) {
  let taken = 0;
  return parts.map(({sql, values}) => {
    const text = sql.text.replace(/\$(\d+)/g, (_, at) =>
      at === '1' ? '$1' : `$${Number(at) + taken}`,
    );
    taken += values.length;
    return text;
  });
}

/** Runs whichever parts are there as the statement that `join` makes of them. */
function joinedBy<Row>(join: (texts: string[]) => string) {
  const made = new Map<string, Statement<Row>>();
  return (
    tx: Transaction,
    companyId: string,
    given: (Part<unknown> | undefined)[],
  ) => {
    const parts = given.filter(one => one !== undefined);
    if (parts.length === 0) return undefined;
    const key = parts.map(({sql}) => sql.name).join();
    const joined = made.get(key) ?? statement<Row>(join(renumbered(parts)));
    made.set(key, joined);
    return tx.one(joined, [companyId, ...parts.flatMap(({values}) => values)]);
  };
}

/** Several writes, by one statement and so in no particular order. */
export const writeParts = joinedBy(
  texts => `with ${texts.map((text, at) => `part${at} as (${text})`)} select`,
);

const selectParts = joinedBy<{lists: unknown[][]}>(
  texts =>
    `select json_build_array(${texts.map(text => `array(select found from (${text}) found)`)}) as lists`,
);

type Found<Parts> = {
  [Name in keyof Parts]: NonNullable<Parts[Name]> extends Part<infer Row>
    ? Row[]
    : never;
};

/** The rows of several queries, by one statement. */
export async function readParts<
  Parts extends Record<string, Part<unknown> | undefined>,
>(tx: Transaction, companyId: string, parts: Parts) {
  const row = await selectParts(tx, companyId, Object.values(parts));
  const found: Record<string, unknown> = {};
  for (const name in parts) found[name] = parts[name] ? row?.lists.shift() : [];
  return found as Found<Parts>;
}
