import type {DocumentType} from '@stockslip/core/documents/types';
import {useTranslation} from 'react-i18next';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {useAppNavigation} from '../../navigation/types';

/** Gives the action that leaves a slip for a new document of its type. */
export function useNextDocument() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {start} = useStartDocument();
  return (type: DocumentType) => ({
    label: t('print.next'),
    onPress() {
      navigation.goBack();
      void start({type});
    },
  });
}
