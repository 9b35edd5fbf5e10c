import type {ApiError} from '@stockslip/core/api/errors';
import type {
  ImportOptions,
  ImportPreview,
  ImportProgress,
} from '@stockslip/core/api/imports';
import type {ImportKind} from '@stockslip/core/imports/fields';
import type {Caller} from '../auth/caller';

/** What the server hands to the import thread. */
export interface Job {
  kind: ImportKind;
  bytes: Uint8Array;
  options: ImportOptions;
  caller: Caller;
  now: Date;
}

/** What the thread sends back: progress any number of times, and then one of the others. */
export type Report =
  {progress: ImportProgress} | {preview: ImportPreview} | {refusal: ApiError};
