import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useAppNavigation} from '../../navigation/types';
import {useHasDated} from '../../sync/useHasDated';

/** Stock has a menu only in a company with dated products. */
export function useBatchMenu(): Action[] | undefined {
  'use memo';
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  if (!useHasDated()) return undefined;
  return [
    {
      label: t('batches.risk.title'),
      icon: 'hourglass-outline',
      onPress: () => navigate('Expiring'),
    },
    {
      label: t('batches.recall.title'),
      icon: 'git-network-outline',
      onPress: () => navigate('Recall'),
    },
  ];
}
