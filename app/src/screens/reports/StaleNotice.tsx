import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useErrorText} from '../../hooks/useErrorText';

/** Stands above figures that could not be fetched again. */
export function StaleNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return error ? (
    <Notice
      tone="caution"
      message={errorText(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  ) : null;
}
