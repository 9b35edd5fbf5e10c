import {
  PrinterFailure,
  type Printer,
  type PrinterFailureReason,
  type PrinterTransport,
} from '../printer';
import type {Channel, PrinterLink} from './link';
import {paperStatus} from './paperStatus';
import {createPrintQueue} from './printQueue';
import type {Waiting} from './waiting';

export const LIMIT_MS = {
  answer: 5000,
  connect: 15_000,
  write: 10_000,
  search: 20_000,
  /** A system dialog that the user must answer. */
  prompt: 60_000,
};

// A cheap printer has a small buffer, and drops what overflows it without a word.
const BLOCK_BYTES = 256;
const BLOCK_PAUSE_MS = 100;

/** What a phone has to see to around a job, and a browser does not. */
interface Care {
  /** Rejects with a PrinterFailure if no printer can be reached, which then explains any other failure. */
  requireLinkOn?(): Promise<void>;
  whileSending?(work: Promise<void>): Promise<void>;
  /** Told when the first printer is taken, and when the last is let go. */
  onHolding?(holding: boolean): void;
}

/** Takes slips to printers over any link: in turn, paced, and with a look at the paper. */
export function createSender(
  links: Partial<Record<Printer['link'], PrinterLink>>,
  waiting: Waiting,
  {requireLinkOn, whileSending = work => work, onHolding}: Care = {},
) {
  const {pause, withTimeout} = waiting;

  async function attempt<T>(
    reason: PrinterFailureReason,
    limit: keyof typeof LIMIT_MS,
    work: Promise<T>,
  ) {
    try {
      return await withTimeout(LIMIT_MS[limit], work);
    } catch (cause) {
      if (cause instanceof PrinterFailure) throw cause;
      await requireLinkOn?.();
      throw new PrinterFailure(reason, cause);
    }
  }

  // This rejects where the connection has gone already.
  const disconnect = async ({link, id}: Printer) =>
    links[link] &&
    withTimeout(LIMIT_MS.answer, links[link].disconnect(id)).catch(() => {});

  const queue = createPrintQueue(disconnect, waiting, onHolding);

  const inTurn = (
    printer: Printer,
    job: (link: PrinterLink) => Promise<unknown>,
  ) =>
    queue.take(printer, async () => {
      const link = links[printer.link];
      if (!link) throw new PrinterFailure('unreachable');
      await requireLinkOn?.();
      try {
        await job(link);
      } catch (failure) {
        await disconnect(printer);
        throw failure;
      }
    });

  /** Printers that left the last request unanswered. Their slips do not wait for another. */
  const silent = new Set<string>();

  async function requirePaper({id}: Printer, channel: Channel) {
    // A request that fails after the last byte must not have the whole slip sent again.
    const paper = await withTimeout(
      LIMIT_MS.answer,
      paperStatus(channel, waiting),
    ).catch(() => 'unknown');
    if (paper === 'unknown') silent.add(id);
    else silent.delete(id);
    if (paper === 'out') throw new PrinterFailure('paper_out');
  }

  async function print(printer: Printer, link: PrinterLink, bytes: Uint8Array) {
    const channel = await attempt(
      'unreachable',
      'connect',
      link.connect(printer.id),
    );
    if (!silent.has(printer.id)) await requirePaper(printer, channel);
    for (let at = 0; at < bytes.length; at += BLOCK_BYTES) {
      const block = bytes.subarray(at, at + BLOCK_BYTES);
      await attempt('send_failed', 'write', channel.write(block));
      await pause(BLOCK_PAUSE_MS);
    }
    await requirePaper(printer, channel);
  }

  const transport: PrinterTransport = {
    pair: printer =>
      inTurn(printer, link =>
        attempt(
          'pairing_failed',
          printer.link === 'classic' ? 'prompt' : 'connect',
          link.pair(printer.id),
        ),
      ),

    send: (printer, bytes) =>
      inTurn(printer, link => whileSending(print(printer, link, bytes))),

    release: queue.release,
  };

  return {transport, attempt};
}
