import type {TestProject} from 'vitest/node';
import {createDatabase} from './database';

declare module 'vitest' {
  interface ProvidedContext {
    databaseUrl: string;
  }
}

/** Global setup: one database for a project's tests, which keep apart by each making a company. */
export async function setup(project: TestProject) {
  const {url, drop} = await createDatabase();
  project.provide('databaseUrl', url);
  return drop;
}
