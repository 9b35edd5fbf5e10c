import {useTranslation} from 'react-i18next';
import {useConfirm} from '../components/feedback/useConfirm';
import {useToast} from '../components/feedback/useToast';
import type {PhonePrinters} from '../devices/printer';
import {useDevices} from '../devices/useDevices';

/** Gives a function that gets Bluetooth allowed and switched on, and tells whether it now is. */
export function useBluetooth() {
  const {t} = useTranslation();
  const {permissions} = useDevices();
  const confirm = useConfirm();
  const toast = useToast();

  function giveUp(message: string) {
    toast({message, tone: 'caution'});
    return false;
  }

  async function allowed() {
    const permission = await permissions.request('bluetooth');
    if (permission === 'granted') return true;
    if (permission === 'unavailable') return giveUp(t('print.noBluetooth'));

    const agreed = await confirm({
      title: t('print.permission.title'),
      message: t('print.permission.message'),
      confirmLabel: t('print.permission.action'),
    });
    if (agreed) await permissions.openSettings?.();
    return false;
  }

  async function switchedOn(printers: PhonePrinters) {
    const state = await printers.state();
    if (state === 'on') return true;
    if (state === 'unsupported') return giveUp(t('print.noBluetooth'));

    const agreed = await confirm({
      title: t('print.off.title'),
      message: t('print.off.message'),
      confirmLabel: t('print.off.action'),
    });
    return (
      agreed && ((await printers.enable()) || giveUp(t('print.off.still')))
    );
  }

  return async (printers: PhonePrinters) => {
    try {
      return (await allowed()) && (await switchedOn(printers));
    } catch {
      return giveUp(t('print.bluetoothSilent'));
    }
  };
}
