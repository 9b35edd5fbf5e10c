import {useDevices} from '../devices/useDevices';
import {usePrintSettings} from '../features/printSettings/usePrintSettings';

/** A browser prints through its dialog until a printer is chosen. */
export function usePrintsByDialog() {
  const [{printer}] = usePrintSettings();
  return useDevices().printer.kind === 'browser' && !printer;
}
