import {AppState} from 'react-native';
import type {Printer} from '../printer';
import type {Waiting} from './waiting';

/** The next slip of a busy counter needs no new connection. */
const IDLE_MS = 10_000;
/** Closing cuts off whatever is still on its way, which is reported to happen 1.5 s after the last write. */
const DRAIN_MS = 5000;

/**
 * Jobs take turns, so that two slips never mix. Most printers take one phone at a
 * time, so each is let go soon after its last job, and sooner if nobody is waiting to print.
 */
export function createPrintQueue(
  disconnect: (printer: Printer) => Promise<unknown>,
  {runAfter}: Waiting,
  onHolding?: (holding: boolean) => void,
) {
  const held = new Map<string, {printer: Printer; timers: (() => void)[]}>();

  let last: Promise<unknown> = Promise.resolve();
  function inTurn(step: () => Promise<void> | void) {
    const turn = last.then(step, step);
    last = turn;
    return turn;
  }

  function drop(id: string) {
    held.get(id)?.timers.forEach(cancel => cancel());
    held.delete(id);
  }

  function letGoIn(ms: number, id: string) {
    const hold = held.get(id);
    if (!hold) return;
    const letGo = async () => {
      if (held.get(id) !== hold) return;
      await disconnect(hold.printer);
      drop(id);
      if (held.size === 0) onHolding?.(false);
    };
    hold.timers.push(runAfter(ms, () => void inTurn(letGo)));
  }

  const release = () =>
    void inTurn(() => held.forEach((_, id) => letGoIn(DRAIN_MS, id)));

  AppState.addEventListener('change', state => {
    if (state === 'background') release();
  });

  const take = (printer: Printer, job: () => Promise<void>) =>
    inTurn(async () => {
      if (held.size === 0) onHolding?.(true);
      drop(printer.id);
      held.set(printer.id, {printer, timers: []});
      try {
        await job();
      } finally {
        const inUse = AppState.currentState !== 'background';
        letGoIn(inUse ? IDLE_MS : DRAIN_MS, printer.id);
      }
    });

  return {take, release};
}
