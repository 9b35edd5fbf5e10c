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

/** The SQL for one value of a row that arrived as the JSON array `cells`. */
function cellOf(at: number, type: SqlType) {
  if (type === 'jsonb') return `nullif(cells -> ${at}, 'null')`;
  if (type === 'text[]')
    return `array(select jsonb_array_elements_text(cells -> ${at}))`;
  return `(cells ->> ${at})::${type}`;
}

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
  const fields = Object.keys(types) as (keyof Row & string)[];
  const cells = fields
    .map((field, at) => `${cellOf(at, types[field])} as "${field}"`)
    .join(', ');

  return {
    types,
    names,
    /**
     * Rows as a parameter for `given` and `insertInto`. Each is an array, since
     * writing its fields' names would cost more than its values. `more` gives fields that a row lacks.
     */
    json: <Some extends {[Field in keyof Row]?: unknown}>(
      rows: readonly Some[],
      more?: (row: Some, at: number) => Partial<Row>,
    ) =>
      JSON.stringify(
        rows.map((row, at) => {
          const rest = more?.(row, at);
          return fields.map(field => row[field] ?? rest?.[field]);
        }),
      ),
    /** The rows of such a parameter, as a table named `given`. */
    given: (parameter: string) =>
      `(select ${cells} from jsonb_array_elements(${parameter}) cells) as given`,
    /** Inserts them for one company. */
    insertInto: (
      table: string,
      companyId: Expression<string>,
      rows: Expression<string>,
    ) => sql`
      insert into ${sql.raw(`${table} (company_id, ${names})`)}
      select ${companyId}, ${sql.raw(cells)} from jsonb_array_elements(${rows}) cells`,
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
