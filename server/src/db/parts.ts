import {
  statement,
  type Statement,
  type Transaction,
  type Value,
} from './transaction';

/** SQL that can share a statement with others, each of which costs more to send than a look-up by key does to run. */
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

const joined = new Map<string, Statement<unknown>>();

function runJoined<Row>(
  tx: Transaction,
  companyId: string,
  parts: Part<unknown>[],
  join: (texts: string[]) => string,
) {
  const key = parts.map(({sql}) => sql.name).join();
  if (!joined.has(key)) {
    let taken = 0;
    const texts = parts.map(({sql, values}) => {
      const text = sql.text.replace(/\$(\d+)/g, (_, at) =>
        at === '1' ? '$1' : `$${Number(at) + taken}`,
      );
      taken += values.length;
      return text;
    });
    joined.set(key, statement(join(texts)));
  }
  const values = [companyId, ...parts.flatMap(({values}) => values)];
  return tx.one(joined.get(key) as Statement<Row>, values);
}

type Found<Parts> = {
  [Name in keyof Parts]: NonNullable<Parts[Name]> extends Part<infer Row>
    ? Row[]
    : never;
};

/** The rows of several queries, by one statement. */
export async function readParts<
  const Parts extends readonly (Part<unknown> | undefined)[],
>(tx: Transaction, companyId: string, parts: Parts) {
  const {found} = await runJoined<{found: unknown[][]}>(
    tx,
    companyId,
    parts.filter(one => one !== undefined),
    texts =>
      `select json_build_array(${texts.map(text => `array(select found from (${text}) found)`)}) as found`,
  );
  return parts.map(one => (one ? found.shift() : [])) as Found<Parts>;
}

/** Several writes, by one statement and so in no particular order. */
export function writeParts(
  tx: Transaction,
  companyId: string,
  parts: (Part | undefined)[],
) {
  const writes = parts.filter(one => one !== undefined);
  if (writes.length === 0) return undefined;
  return runJoined(
    tx,
    companyId,
    writes,
    texts => `with ${texts.map((text, at) => `part${at} as (${text})`)} select`,
  );
}
