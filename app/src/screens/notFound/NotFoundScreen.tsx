import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';

export function NotFoundScreen({route, navigation}: ScreenProps<'NotFound'>) {
  const {t} = useTranslation();
  const reason = route.params.refused ? 'refused' : 'unknown';
  return (
    <Screen title={t(`desk.${reason}.screen`)}>
      <EmptyState
        icon={reason === 'refused' ? 'lock-closed-outline' : 'compass-outline'}
        title={t(`desk.${reason}.title`)}
        message={t(`desk.${reason}.message`)}
        actions={[{label: t('desk.goHome'), onPress: navigation.goBack}]}
      />
    </Screen>
  );
}
