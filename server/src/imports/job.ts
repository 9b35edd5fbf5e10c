import type {ApiError} from '@stockslip/core/checks/refusal';
import type {ImportKind} from '@stockslip/core/imports/fields';
import type {ImportOptions} from '@stockslip/core/imports/options';
import type {
  ImportPreview,
  ImportProgress,
} from '@stockslip/core/imports/preview';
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
export type ThreadMessage =
  {progress: ImportProgress} | {preview: ImportPreview} | {refusal: ApiError};
