import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {asFailure} from '../../services/failure';
import {EmptyState} from './EmptyState';

/** What a screen shows when it could not load, for want of a connection or otherwise. */
export function ErrorState({
  error,
  searched,
  onRetry,
}: {
  error: unknown;
  /** It was a search of the server, which is worded like a post that got no answer. */
  searched?: boolean;
  onRetry?: () => unknown;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const [busy, setBusy] = useState(false);
  const {code, status, tooOld} = asFailure(error);
  const offline = code === 'offline' && !tooOld;
  const cause = (status ?? 0) >= 500 ? 'serverDown' : 'noSignal';
  const noAnswer = searched
    ? {title: t('errors.offline.title'), message: t(`errors.offline.${cause}`)}
    : {title: t('errors.offlineTitle'), message: errorText(error)};

  async function retry() {
    setBusy(true);
    try {
      await onRetry?.();
    } finally {
      setBusy(false);
    }
  }

  if (code === 'not_supported')
    return (
      <EmptyState
        icon="server-outline"
        title={t('errors.notSupportedTitle')}
        message={errorText(error)}
      />
    );

  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'caution' : 'bad'}
      {...(offline
        ? noAnswer
        : {title: t('errors.loadTitle'), message: errorText(error)})}
      actions={
        onRetry && [
          {label: t('common.retry'), icon: 'refresh', busy, onPress: retry},
        ]
      }
    />
  );
}
