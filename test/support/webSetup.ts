import {resolve} from 'node:path';
import type {TestProject} from 'vitest/node';
import {findChromium} from './browserChromium';
import {buildBundle} from './builtServer';

declare module 'vitest' {
  interface ProvidedContext {
    releaseFolder: string;
  }
}

/** Global setup: one build of the whole release for all its tests, unless RELEASE_FOLDER names one. */
export async function setup(project: TestProject) {
  findChromium();
  const {RELEASE_FOLDER} = process.env;
  if (RELEASE_FOLDER)
    return project.provide('releaseFolder', resolve(RELEASE_FOLDER));
  const {folder, remove} = await buildBundle({web: true});
  project.provide('releaseFolder', folder);
  return remove;
}
