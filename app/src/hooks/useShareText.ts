import {useTranslation} from 'react-i18next';
import {useToast} from '../components/feedback/useToast';
import {useDevices} from '../devices/useDevices';

/** Opens the share sheet, or says that the text was copied for want of one. */
export function useShareText() {
  const {t} = useTranslation();
  const {sharing} = useDevices();
  const toast = useToast();
  return async (text: string, title: string) => {
    if ((await sharing.shareText(text, title)) === 'copied')
      toast({message: t('common.copiedToPaste')});
  };
}
