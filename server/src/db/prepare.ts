import {
  sql,
  type Compilable,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
} from 'kysely';
import {camelCase, queryBuilder, type Db} from './database';
import {statement, type Statement, type Value} from './transaction';

/** Stands for a statement's values while it is being built. */
export type Params<Values> = {
  [Name in keyof Values]: Expression<Values[Name]>;
};

const unconnected = queryBuilder(() => {
  throw new Error('A prepared query is run by `run` or by a transaction.');
});

/**
 * A Kysely query that is compiled once and planned once on each connection, for
 * the few that every post runs. Call it at the top of a module.
 */
export function prepare<Values extends Record<keyof Values, Value>, Row>(
  build: (db: Db, $: Params<Values>) => Compilable<Row> | RawBuilder<Row>,
  timeoutMs?: number,
): Statement<Row, Values> {
  const names: (keyof Values)[] = [];
  const params = new Proxy({} as Params<Values>, {
    get: (_, name: keyof Values & string) =>
      sql.raw(`$${names.indexOf(name) + 1 || names.push(name)}`),
  });
  const compiled = build(unconnected, params).compile(unconnected);
  if (compiled.parameters.length > 0)
    throw new Error(`Write each fixed value with sql.lit in: ${compiled.sql}`);

  return {
    ...statement(compiled.sql, timeoutMs),
    valuesOf: values => names.map(name => values[name]),
    rowsOf: rows => rows.map(camelCase.toFields) as Row[],
  };
}

export const WANTED_ID = sql.ref<string>('wanted.id');

/** Runs a query once for each id, as `WANTED_ID`. "offset 0" keeps it so, whatever the planner believes of the table's size. */
export const forEachId = <From, Name extends keyof From, Row>(
  db: Db,
  ids: Expression<string[]>,
  query: SelectQueryBuilder<From, Name, Row>,
) =>
  db
    .selectFrom(sql`unnest(${ids}::uuid[])`.as<'wanted'>(sql`wanted(id)`))
    .crossJoinLateral(sql`${query.offset(sql.lit(0))}`.as('found'))
    .selectAll('found')
    .$castTo<Row>();
