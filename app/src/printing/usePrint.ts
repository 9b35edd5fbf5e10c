import type {Slip} from '@stockslip/core/slips/blocks';
import {pageBytes} from '@stockslip/core/slips/escpos';
import {copiesOf, layOut} from '@stockslip/core/slips/layout';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/feedback/useConfirm';
import {useToast} from '../components/feedback/useToast';
import type {Printer} from '../devices/printer';
import {useDevices} from '../devices/useDevices';
import {selectLetterhead} from '../features/printSettings/letterhead';
import {useLanguage} from '../hooks/useLanguage';
import {useSession} from '../hooks/useSession';
import {useAppNavigation} from '../navigation/types';
import {useAppStore} from '../store/hooks';
import {sendCopies} from './sendCopies';
import {pageSetupOf} from './pageSetup';
import {useBluetooth} from './useBluetooth';

/** Prints a slip, first asking for Bluetooth or a printer if either is missing, and offering a retry if it fails. */
export function usePrint() {
  const {t} = useTranslation();
  const {printer: transport, crashReports} = useDevices();
  const {company} = useSession();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const bluetoothReady = useBluetooth();
  const confirm = useConfirm();
  const toast = useToast();
  const [busy, setBusy] = useState(false);
  const printing = useRef(false);

  // Read when needed, since a job can outlast a visit to Printer settings.
  const settings = () => store.getState().printSettings;

  const visitSettings = () =>
    new Promise<void>(resolve => {
      const stop = navigation.addListener('focus', () => {
        stop();
        resolve();
      });
      navigation.navigate('PrinterSettings', {toPrint: true});
    });

  async function deliver(
    printer: Printer,
    copies: Uint8Array[],
    before = 0,
  ): Promise<number> {
    const {failure, sent} = await sendCopies(copies.slice(before), bytes =>
      transport.send(printer, bytes),
    );
    const done = before + sent;
    if (!failure) {
      toast({message: t('print.sent', {count: done, name: printer.name})});
      return done;
    }

    crashReports.record({kind: 'print_failed', reason: failure});
    const cause = t(`print.failures.${failure}`, {name: printer.name});
    const again = await confirm({
      title: t('print.failed'),
      message:
        done > 0
          ? t('print.partlySent', {cause, done, total: copies.length})
          : cause,
      confirmLabel: t('common.retry'),
    });
    return again && (await bluetoothReady())
      ? deliver(printer, copies, done)
      : done;
  }

  async function run(slip: Slip, count: number) {
    if (!(await bluetoothReady())) return 0;
    if (!settings().printer) await visitSettings();

    const {printer, cut} = settings();
    if (!printer) return 0;
    const pageSetup = pageSetupOf(
      {...settings(), ...selectLetterhead(store.getState(), company.id)},
      company,
      language,
    );
    const pages = copiesOf(layOut(slip, pageSetup), count, pageSetup);
    return deliver(
      printer,
      pages.map(page => pageBytes(page, {cut})),
    );
  }

  /** Resolves to the number of copies that were sent. */
  async function print(slip: Slip, copies: number) {
    if (printing.current) return 0;
    printing.current = true;
    setBusy(true);
    try {
      return await run(slip, copies);
    } finally {
      printing.current = false;
      setBusy(false);
    }
  }

  return {print, busy};
}
