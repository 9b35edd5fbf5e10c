import {
  PrinterFailure,
  type Printer,
  type PrinterFailureReason,
  type PrinterTransport,
} from '../../printer';
import type {PrinterLink} from './link';
import {pause, within} from './waiting';

const LIMIT_MS = {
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

interface Links {
  classic?: PrinterLink;
  ble: PrinterLink;
}

export function createPrinterTransport(links: Links): PrinterTransport {
  const radio = links.classic ?? links.ble;

  const state = () =>
    within(LIMIT_MS.answer, radio.state()).catch(() => 'unsupported' as const);

  async function requireBluetooth() {
    if ((await state()) !== 'on') throw new PrinterFailure('bluetooth_off');
  }

  async function attempt<T>(
    reason: PrinterFailureReason,
    limit: keyof typeof LIMIT_MS,
    work: Promise<T>,
  ) {
    try {
      return await within(LIMIT_MS[limit], work);
    } catch (cause) {
      if (cause instanceof PrinterFailure) throw cause;
      await requireBluetooth();
      throw new PrinterFailure(reason, cause);
    }
  }

  // Jobs take turns, so that two slips never mix. The connection stays open after
  // a success, since closing it cuts off whatever the printer has yet to receive.
  let lastJob: Promise<unknown> = Promise.resolve();
  function inTurn(
    printer: Printer,
    job: (link: PrinterLink) => Promise<unknown>,
  ) {
    const run = async () => {
      const link = links[printer.link];
      if (!link) throw new PrinterFailure('unreachable');
      await requireBluetooth();
      try {
        await job(link);
      } catch (failure) {
        // This rejects where the connection has gone already.
        await within(LIMIT_MS.answer, link.disconnect(printer.id)).catch(
          () => {},
        );
        throw failure;
      }
    };
    const turn = lastJob.then(run, run);
    lastJob = turn;
    return turn;
  }

  return {
    state,

    enable: async () =>
      (await state()) === 'on' ||
      within(LIMIT_MS.prompt, radio.enable()).catch(() => false),

    paired: () => attempt('scan_failed', 'answer', radio.paired()),

    async scan(onFound, signal) {
      await requireBluetooth();
      const seen = new Set<string>();
      const report = (printer: Printer) => {
        if (seen.has(printer.id)) return;
        seen.add(printer.id);
        onFound(printer);
      };
      // Android cannot search both ways at once. A printer that speaks both is used as Classic.
      for (const link of [links.classic, links.ble]) {
        if (!link || signal.aborted) continue;
        await attempt('scan_failed', 'search', link.scan(report, signal));
      }
    },

    pair: printer =>
      inTurn(printer, link =>
        attempt(
          'pairing_failed',
          printer.link === 'classic' ? 'prompt' : 'connect',
          link.pair(printer.id),
        ),
      ),

    send: (printer, bytes) =>
      inTurn(printer, async link => {
        const write = await attempt(
          'unreachable',
          'connect',
          link.connect(printer.id),
        );
        for (let at = 0; at < bytes.length; at += BLOCK_BYTES) {
          const block = bytes.subarray(at, at + BLOCK_BYTES);
          await attempt('send_failed', 'write', write(block));
          await pause(BLOCK_PAUSE_MS);
        }
      }),
  };
}
