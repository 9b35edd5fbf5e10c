import type {PrinterFailureReason} from './printer';

/** No member takes free text, so that no name, token or document can be reported by mistake. */
export type Incident =
  /** `status` is the HTTP status, or null when no answer came. */
  | {kind: 'post_failed'; status: number | null}
  | {kind: 'print_failed'; reason: PrinterFailureReason}
  /** Only the error's class and stack frames leave the phone, never its message. */
  | {kind: 'render_failed' | 'storage_failed' | 'sync_failed'; error: unknown};

export interface CrashReports {
  /** Records a failure that the app survived. It never throws. */
  record(incident: Incident): void;
}
