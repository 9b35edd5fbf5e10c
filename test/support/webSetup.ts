import {mkdir, rm, writeFile} from 'node:fs/promises';
import {join, resolve} from 'node:path';
import type {TestProject} from 'vitest/node';
import {findChromium} from './browserChromium';
import {buildBundle, newFolder} from './builtServer';

declare module 'vitest' {
  interface ProvidedContext {
    releaseFolder: string;
    /** A file that appears when the build ends, and holds `built` or its error. */
    releaseOutcome: string;
  }
}

const RELEASE_FOLDER = process.env.RELEASE_FOLDER || undefined;

/** A new build of the whole release, unless RELEASE_FOLDER names one. */
export async function findRelease(into?: string) {
  return RELEASE_FOLDER
    ? {folder: resolve(RELEASE_FOLDER), remove: undefined}
    : buildBundle({web: true, into});
}

/** Global setup: one release for all its tests, built while the other projects run. */
export async function setup(project: TestProject) {
  findChromium();
  const scratch = await newFolder();
  const [folder, outcome] = [join(scratch, 'dist'), join(scratch, 'outcome')];
  await mkdir(folder);
  const ended = findRelease(folder).then(
    () => writeFile(outcome, 'built'),
    (error: Error) => writeFile(outcome, error.message),
  );
  project.provide('releaseFolder', resolve(RELEASE_FOLDER ?? folder));
  project.provide('releaseOutcome', outcome);
  return () => ended.then(() => rm(scratch, {recursive: true}));
}
