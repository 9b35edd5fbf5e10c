import {useTranslation} from 'react-i18next';
import {useErrorText} from '../hooks/useErrorText';
import {isOffline} from '../services/failure';
import {EmptyState} from './EmptyState';

/** What a screen shows when it could not load, for want of a connection or otherwise. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const offline = isOffline(error);
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'caution' : 'bad'}
      title={t(offline ? 'errors.offlineTitle' : 'errors.loadTitle')}
      message={offline ? t('errors.offlineMessage') : errorText(error)}
      actions={
        onRetry && [
          {label: t('common.retry'), icon: 'refresh', onPress: onRetry},
        ]
      }
    />
  );
}
