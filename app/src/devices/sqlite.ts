export type SqlValue = string | number | null;

export interface SqlStatement {
  /** One statement, with `?` for each parameter. */
  sql: string;
  params?: readonly SqlValue[];
}

export interface SqliteDatabase {
  /** Runs one statement and returns its rows, keyed by column name. */
  query<Row = Record<string, SqlValue>>(
    sql: string,
    params?: readonly SqlValue[],
  ): Promise<Row[]>;
  /** Runs the statements in one transaction: all of them, or none. */
  batch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens the database with this file name, creating it if need be. */
  open(name: string): Promise<SqliteDatabase>;
  /** Deletes every file, once all are closed. A browser needs it, as a tab may be closed before it has emptied its copy. */
  deleteAll?(): Promise<void>;
}
