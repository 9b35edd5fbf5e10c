import {useTranslation} from 'react-i18next';
import type {WaitingClosing} from '../../features/closings/closingsSlice';
import {useAppNavigation} from '../../navigation/types';

/** How a closing that waits is named, and the screen on which it is sent or discarded. */
export function useWaitingClosing() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  return {
    describe: (closing: WaitingClosing) =>
      closing.van
        ? {
            title: t('settleVan.title'),
            waits: t('settleVan.waits'),
            name: closing.van.name,
            counted: closing.input.cash?.counted,
          }
        : {
            title: t('cash.title'),
            waits: t('cash.waits'),
            name: closing.accountName,
            counted: closing.input.counted,
          },
    open: (closing: WaitingClosing) =>
      closing.van
        ? navigate('SettleVan', {
            driverId: closing.input.salespersonId ?? undefined,
          })
        : navigate('CloseDay', {accountId: closing.input.accountId}),
  };
}

export const screenOf = ({van}: WaitingClosing) =>
  van ? 'SettleVan' : 'CloseDay';
