import {useTranslation} from 'react-i18next';
import {useErrorText} from '../../hooks/useErrorText';
import {Notice} from '../feedback/Notice';

interface Props {
  error: unknown;
  onRetry?: () => unknown;
}

/** Says why a part of a screen could not be fetched, if there is an error. */
export function RetryNotice({error, onRetry}: Props) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return error ? (
    <Notice
      tone="caution"
      message={errorText(error)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  ) : null;
}
