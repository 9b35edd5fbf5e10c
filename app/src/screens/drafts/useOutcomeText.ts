import {useTranslation} from 'react-i18next';
import type {Outcome} from '../../features/drafts/posting';
import {useErrorText} from '../../hooks/useErrorText';

export interface OutcomeText {
  message: string;
  tone: 'good' | 'bad' | 'caution';
}

/** Words what became of a draft, where there is anything to say. */
export function useOutcomeText() {
  const {t} = useTranslation();
  const errorText = useErrorText();

  return (outcome: Outcome): OutcomeText | undefined => {
    switch (outcome.kind) {
      case 'posted': {
        const {number} = outcome.document;
        const words = outcome.rest ? 'postedWithRest' : 'posted';
        return {message: t(`drafts.outcomes.${words}`, {number}), tone: 'good'};
      }
      case 'refused':
        return {message: errorText(outcome.error), tone: 'bad'};
      case 'conflict':
        return {message: t('errors.codes.id_reused'), tone: 'bad'};
      case 'offline':
        return {message: t('errors.offline.title'), tone: 'caution'};
      case 'storage_failed':
        return {message: t('drafts.outcomes.storageFailed'), tone: 'bad'};
      default:
        return undefined;
    }
  };
}
