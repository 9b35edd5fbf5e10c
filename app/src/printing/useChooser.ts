import {useTranslation} from 'react-i18next';
import type {BrowserPrinters, Printer} from '../devices/printer';
import {usePrintSettings} from '../features/printSettings/usePrintSettings';
import {reasonOf} from './sendCopies';

/** Gives a function that opens the browser's chooser, and keeps the printer if it answers. A cancelled chooser gives neither printer nor problem. */
export function useChooser() {
  const {t} = useTranslation();
  const [, change] = usePrintSettings();

  return async (
    printers: BrowserPrinters,
    link: Printer['link'],
  ): Promise<{printer?: Printer; problem?: string}> => {
    let name: string = t('print.printerOn', {link: t(`print.links.${link}`)});
    try {
      const chosen = await printers.choose(link);
      if (!chosen) return {};
      name = chosen.name || name;
      const printer = {...chosen, name};
      await printers.pair(printer);
      change({printer});
      return {printer};
    } catch (error) {
      // A browser only connects, so advice about a PIN would mislead.
      const reason = reasonOf(error);
      const told = reason === 'pairing_failed' ? 'unreachable' : reason;
      return {problem: t(`print.failures.${told}`, {name})};
    }
  };
}
