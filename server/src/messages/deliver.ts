import {once} from 'node:events';

/** Less than the 10 s that a phone waits for a reply. */
const DELIVERY_TIMEOUT_MS = 8000;
/** What the other side is given however long the message took to make. */
const LEAST_TIMEOUT_MS = 5000;

export const TOO_SLOW = `no answer in ${DELIVERY_TIMEOUT_MS / 1000} s`;

/** The fields in which Nodemailer and `fetch` say what kind of failure it was. */
interface Failure extends Error {
  code?: string;
  originalCode?: string;
  command?: string;
  responseCode?: number;
  cause?: {code?: string};
}

/** The message is left out, since it quotes the other side, which may quote the address and the code. */
const kindOf = ({
  name,
  code,
  originalCode,
  cause,
  command,
  responseCode,
}: Failure) =>
  [code, originalCode, cause?.code, command, responseCode]
    .filter(Boolean)
    .join(' ') || name;

/** Sends a message, or else says why it could not, in words that are safe to log. */
export function deliver<Message>(
  send: (message: Message, signal: AbortSignal) => Promise<void>,
  message: Message,
  msSpent = 0,
) {
  const ms = Math.max(
    LEAST_TIMEOUT_MS,
    DELIVERY_TIMEOUT_MS - Math.ceil(msSpent),
  );
  const signal = AbortSignal.timeout(ms);
  return Promise.race([
    once(signal, 'abort').then(() => TOO_SLOW),
    send(message, signal).then(
      () => undefined,
      (error: Failure) => (signal.aborted ? TOO_SLOW : kindOf(error)),
    ),
  ]);
}
