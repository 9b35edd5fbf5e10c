import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {usePermissions} from '../../hooks/usePermissions';

/** Gives the action that opens a record's history, or none for who may not see it. */
export function useHistoryAction() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {can} = usePermissions();
  return (id: string, name: string): Action[] =>
    can('seeEverything')
      ? [
          {
            label: t('activity.history'),
            icon: 'time-outline',
            menuOnly: true,
            onPress: () => navigation.navigate('History', {id, name}),
          },
        ]
      : [];
}
