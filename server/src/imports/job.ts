import type {ImportKind} from '@stockslip/core/imports/fields';
import type {ImportOptions} from '@stockslip/core/imports/options';
import type {Caller} from '../auth/caller';

/** What the server hands to the worker that imports. */
export interface Job {
  databaseUrl: string;
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  caller: Caller;
  now: Date;
}
