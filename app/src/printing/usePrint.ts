import type {Slip} from '@stockslip/core/slips/blocks';
import {pageBytes} from '@stockslip/core/slips/escpos';
import {copiesOf, layOut, type PageSetup} from '@stockslip/core/slips/layout';
import type {SlipPage} from '@stockslip/core/slips/paper';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/feedback/useConfirm';
import {useToast} from '../components/feedback/useToast';
import type {Printer} from '../devices/printer';
import {useDevices} from '../devices/useDevices';
import {selectLetterhead} from '../features/printSettings/letterhead';
import {useLanguage} from '../hooks/useLanguage';
import {useSession} from '../hooks/useSession';
import {useAppStore} from '../store/hooks';
import {pageSetupOf} from './pageSetup';
import {sendCopies} from './sendCopies';
import {useReadyPrinter} from './useReadyPrinter';

type Pages = (pageSetup: PageSetup) => SlipPage[];

/** Prints a slip or labels, first asking for Bluetooth or a printer if either is missing, and offering a retry if it fails. */
export function usePrint(words: 'print' | 'labels' = 'print') {
  const {t} = useTranslation();
  const {printer: printers, crashReports} = useDevices();
  const {company} = useSession();
  const language = useLanguage();
  const store = useAppStore();
  const readyPrinter = useReadyPrinter();
  const confirm = useConfirm();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const printing = useRef(false);

  // Read when needed, since a job can outlast a visit to Printer settings.
  const settings = () => store.getState().printSettings;

  async function deliver(
    printer: Printer,
    copies: Uint8Array[],
    before = 0,
  ): Promise<number> {
    const {failure, sent} = await sendCopies(copies.slice(before), bytes =>
      printers.send(printer, bytes),
    );
    const done = before + sent;
    if (!failure) {
      toast({message: t(`${words}.sent`, {count: done, name: printer.name})});
      return done;
    }

    crashReports.record({kind: 'print_failed', reason: failure});
    const cause = t(`print.failures.${failure}`, {name: printer.name});
    const again = await confirm({
      title: t('print.failed'),
      message:
        done > 0
          ? t(`${words}.partlySent`, {cause, done, total: copies.length})
          : cause,
      confirmLabel: t('common.retry'),
    });
    const ready = again && (await readyPrinter());
    return ready ? deliver(ready, copies, done) : done;
  }

  const pageSetup = ({byDialog = false} = {}) =>
    pageSetupOf(
      {
        ...settings(),
        ...selectLetterhead(store.getState(), company.id),
        byDialog,
      },
      company,
      language,
    );

  /** A page that is repeated is encoded once. */
  function bytesOf(pages: SlipPage[]) {
    const encoded = new Map<SlipPage, Uint8Array>();
    return pages.map(page => {
      const bytes = encoded.get(page) ?? pageBytes(page, settings());
      encoded.set(page, bytes);
      return bytes;
    });
  }

  async function run(pagesFor: Pages) {
    if (printers.kind === 'browser' && !settings().printer) {
      try {
        const pages = pagesFor(pageSetup({byDialog: true}));
        await printers.printInDialog(pages);
        return pages.length;
      } catch {
        toast({message: t('print.dialogFailed'), tone: 'bad'});
        return 0;
      }
    }

    const printer = await readyPrinter();
    if (!printer) return 0;
    return deliver(printer, bytesOf(pagesFor(pageSetup())));
  }

  /** Resolves to the number of pages that were sent. */
  async function printPages(pagesFor: Pages) {
    if (printing.current) return 0;
    printing.current = true;
    setBusy(true);
    try {
      return await run(pagesFor);
    } finally {
      printing.current = false;
      setBusy(false);
    }
  }

  const print = (slip: Slip, copies: number) =>
    printPages(setup => copiesOf(layOut(slip, setup), copies, setup));

  return {print, printPages, busy};
}
