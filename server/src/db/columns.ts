import {sql, type AliasedExpression, type Expression} from 'kysely';

export type SqlType =
  | 'jsonb'
  | 'uuid'
  | 'text'
  | 'text[]'
  | 'date'
  | 'numeric'
  | 'integer'
  | 'bigint'
  | 'boolean'
  | 'timestamptz';

export const snakeCase = (field: string) =>
  field.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

export const isoTime = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** For a decimal that travels inside JSON, where a number would pass through a float. */
export const asText = <Text extends string | null>(column: Expression<Text>) =>
  sql<Text>`${column}::text`;

/** After `=`. Unlike `in`, it takes an empty list, and a long one as one parameter. */
export const anyOf = <Item>(items: readonly Item[] | Expression<Item[]>) =>
  sql<Item>`any(${items})`;

const readers: Partial<Record<SqlType, (column: string) => string>> = {
  numeric: column => `${column}::text`,
  bigint: column => `${column}::float8`,
  timestamptz: isoTime,
};

type Selection<Row> = {
  [Field in keyof Row & string]: AliasedExpression<Row[Field], Field>;
}[keyof Row & string];

/** Expressions to read some fields from, in place of their columns. */
type Instead = Partial<Record<string, string>>;

/** The SQL that carries one of core's row types to a table and back, any number of rows at a time. */
export function columns<Row>(types: Record<keyof Row & string, SqlType>) {
  const each = <Made>(make: (field: string, type: SqlType) => Made) =>
    Object.entries<SqlType>(types).map(([field, type]) => make(field, type));
  const read = (table: string, instead: Instead) =>
    each((field, type) => {
      const column = instead[field] ?? `${table}.${snakeCase(field)}`;
      return {field, value: readers[type]?.(column) ?? column};
    });
  const names = each(snakeCase).join(', ');
  const shape = each((field, type) => `"${field}" ${type}`).join(', ');

  return {
    types,
    names,
    /** The rows of a parameter that holds a JSON array, as a table named `given`. */
    given: (parameter: string) =>
      `json_to_recordset(${parameter}) as given(${shape})`,
    /** Inserts such an array's rows for one company. */
    insertInto: (
      table: string,
      companyId: Expression<string>,
      rows: Expression<string>,
    ) => sql`
      insert into ${sql.raw(`${table} (company_id, ${names})`)}
      select ${companyId}, given.* from json_to_recordset(${rows}) as given(${sql.raw(shape)})`,
    /** For Kysely's `select`, which then gives the row type. */
    of: (table: string, instead: Instead = {}) =>
      read(table, instead).map(
        ({field, value}) => sql.raw(value).as(field) as Selection<Row>,
      ),
    /** The same as text. */
    from: (table: string) =>
      read(table, {})
        .map(({field, value}) => `${value} as "${field}"`)
        .join(', '),
  };
}
