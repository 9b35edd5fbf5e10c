import {resolve} from 'node:path';
import type {TestProject} from 'vitest/node';
import {findChromium} from './browserChromium';
import {buildBundle} from './builtServer';

declare module 'vitest' {
  interface ProvidedContext {
    releaseFolder: string;
  }
}

/** A new build of the whole release, unless RELEASE_FOLDER names one. */
export async function findRelease() {
  const {RELEASE_FOLDER} = process.env;
  return RELEASE_FOLDER
    ? {folder: resolve(RELEASE_FOLDER), remove: undefined}
    : buildBundle({web: true});
}

/** Global setup: one release for all its tests. */
export async function setup(project: TestProject) {
  findChromium();
  const {folder, remove} = await findRelease();
  project.provide('releaseFolder', folder);
  return remove;
}
