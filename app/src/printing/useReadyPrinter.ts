import {useTranslation} from 'react-i18next';
import {useToast} from '../components/feedback/useToast';
import type {BrowserPrinters, PhonePrinters} from '../devices/printer';
import {useDevices} from '../devices/useDevices';
import {useAppNavigation} from '../navigation/types';
import {useAppStore} from '../store/hooks';
import {useBluetooth} from './useBluetooth';
import {useChooser} from './useChooser';

/** Gives a function that leads the user to a printer that can be sent to. It gives none if they give up. */
export function useReadyPrinter() {
  const {t} = useTranslation();
  const {printer: printers} = useDevices();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const bluetoothReady = useBluetooth();
  const choose = useChooser();
  const toast = useToast();

  const current = () => store.getState().printSettings.printer;

  const visitSettings = () =>
    new Promise<void>(resolve => {
      const stop = navigation.addListener('focus', () => {
        stop();
        resolve();
      });
      navigation.navigate('PrinterSettings', {toPrint: true});
    });

  async function onPhone(phone: PhonePrinters) {
    if (!(await bluetoothReady(phone))) return null;
    if (!current()) await visitSettings();
    return current();
  }

  async function inBrowser(browser: BrowserPrinters) {
    const last = current();
    if (!last || (await browser.remembers(last))) return last;

    const {printer, problem} = await choose(browser, last.link);
    if (printer) return printer;
    toast({
      message: problem ?? t('print.chooseAgain', {name: last.name}),
      tone: 'caution',
    });
    return null;
  }

  return () =>
    printers.kind === 'phone' ? onPhone(printers) : inBrowser(printers);
}
