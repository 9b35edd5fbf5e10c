import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {
  PrinterFailure,
  type Printer,
  type PrinterFailureReason,
  type PrinterTransport,
} from '../../printer';
import type {Channel, PrinterLink} from './link';
import {paperStatus} from './paperStatus';
import {createTurns} from './turns';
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

/** Android refuses both calls once the app has no window, and the slip should go on. */
function withScreenAwake(work: Promise<void>) {
  activateKeepAwakeAsync('printing').catch(() => {});
  return work.finally(
    () => void deactivateKeepAwake('printing').catch(() => {}),
  );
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

  // This rejects where the connection has gone already.
  const disconnect = async ({link, id}: Printer) =>
    links[link] &&
    within(LIMIT_MS.answer, links[link].disconnect(id)).catch(() => {});

  const turns = createTurns(disconnect);

  const inTurn = (
    printer: Printer,
    job: (link: PrinterLink) => Promise<unknown>,
  ) =>
    turns.take(printer, async () => {
      const link = links[printer.link];
      if (!link) throw new PrinterFailure('unreachable');
      await requireBluetooth();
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
    const paper = await within(LIMIT_MS.answer, paperStatus(channel)).catch(
      () => 'unknown',
    );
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
      inTurn(printer, link => withScreenAwake(print(printer, link, bytes))),

    release: turns.release,
  };
}
