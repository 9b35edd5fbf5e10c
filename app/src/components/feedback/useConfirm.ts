import {useTranslation} from 'react-i18next';
import {useFeedback} from './context';

/** Asks a question in a sheet, and resolves to whether the user agreed. */
export const useConfirm = () => useFeedback().confirm;

export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    });
}
