import type {TestProject} from 'vitest/node';
import {createDatabase, queryOnce} from './database';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

/** Global setup: one database for a project's tests, which keep apart by each making a company. */
export async function setup(project: TestProject) {
  const {name, url, drop} = await createDatabase();
  // No test stops PostgreSQL, so none needs to wait for the disk.
  await queryOnce(url, `alter database ${name} set synchronous_commit = off`);
  project.provide('databaseUrl', url);
  return drop;
}
