import {LIMITS, MEGABYTE} from '@stockslip/core/imports/limits';
import {FILE_CAUSES} from '@stockslip/core/imports/remarks';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {Sheet} from '../../components/overlays/Sheet';
import {FileTooLarge} from '../../devices/files';
import {useErrorText} from '../../hooks/useErrorText';
import {asFailure} from '../../services/failure';
import {EncodingQuestion} from './EncodingQuestion';
import type {Attempt, Setback} from './useImport';

interface Props {
  setback: Setback;
  onRetry: (attempt: Attempt) => void;
  onClose: () => void;
}

export function SetbackSheet({
  setback: {error, attempt},
  onRetry,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const failure = asFailure(error);
  const isTooLarge =
    error instanceof FileTooLarge || failure.code === 'too_large';
  const isTheFile =
    !attempt || isTooLarge || failure.code === 'unreadable_file';
  const mayBeStored = attempt?.commit && failure.code === 'offline';

  function message() {
    if (isTooLarge)
      return t('imports.causes.too_many_bytes', {
        most: LIMITS.bytes / MEGABYTE,
      });
    if (!attempt) return t('imports.notOpened');
    if (mayBeStored) return t('imports.mayBeStored');
    if (failure.code !== 'unreadable_file') return errorText(error);
    const cause = FILE_CAUSES.find(known => known === failure.cause);
    return cause
      ? t(`imports.causes.${cause}`, {replace: failure.values})
      : errorText(error);
  }

  return (
    <Sheet
      visible
      title={t(mayBeStored ? 'errors.offlineTitle' : 'imports.failed')}
      onClose={onClose}
      footer={
        isTheFile ? (
          <Button label={t('imports.understood')} onPress={onClose} />
        ) : (
          <Button
            label={t('common.retry')}
            icon="refresh"
            onPress={() => onRetry(attempt)}
          />
        )
      }
    >
      <Notice tone={mayBeStored ? 'caution' : 'bad'} message={message()} />
      {attempt &&
        failure.code === 'unreadable_file' &&
        failure.cause === 'encoding' && (
          <EncodingQuestion
            onChange={encoding => onRetry({...attempt, choices: {encoding}})}
          />
        )}
    </Sheet>
  );
}
