import {PrinterFailure, type PrinterFailureReason} from '../devices/printer';

export const reasonOf = (error: unknown): PrinterFailureReason =>
  error instanceof PrinterFailure ? error.reason : 'send_failed';

const WORTH_A_RETRY: PrinterFailureReason[] = ['unreachable', 'send_failed'];

/** Sends each copy in turn. One failure is retried, from the copy that failed; a second ends the job. */
export async function sendCopies<Copy>(
  copies: readonly Copy[],
  send: (copy: Copy) => Promise<void>,
): Promise<{sent: number; failure?: PrinterFailureReason}> {
  let sent = 0;
  let retried = false;
  try {
    for (const copy of copies) {
      await send(copy).catch(error => {
        if (retried || !WORTH_A_RETRY.includes(reasonOf(error))) throw error;
        retried = true;
        return send(copy);
      });
      sent++;
    }
    return {sent};
  } catch (error) {
    return {sent, failure: reasonOf(error)};
  }
}
