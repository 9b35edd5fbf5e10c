import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenParams} from '../../navigation/params';
import {useAppNavigation} from '../../navigation/types';

/** Gives the action that opens the labels of some products or of a document: none, for whoever only reads. */
export function useLabelsAction() {
  const {t} = useTranslation();
  const {onlyReads} = usePermissions();
  const {navigate} = useAppNavigation();
  return (wanted: ScreenParams['Labels']): Action[] =>
    onlyReads
      ? []
      : [
          {
            label: t('labels.action'),
            icon: 'pricetag-outline',
            onPress: () => navigate('Labels', wanted),
          },
        ];
}
