import {namesRefused} from '@stockslip/core/drafts/deactivated';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {Refused} from '@stockslip/core/drafts/inlineErrors';
import {linesToPost} from '@stockslip/core/drafts/partialDelivery';
import {useTranslation} from 'react-i18next';
import type {PostOutcome} from '../../features/drafts/postOutcome';
import {someNames} from '../../hooks/someNames';
import {useErrorText} from '../../hooks/useErrorText';
import {useProblemAt} from './useProblemAt';

export interface OutcomeText {
  message: string;
  tone: 'good' | 'bad' | 'caution';
}

function undatedNames({draft, error}: Refused) {
  const undated = linesToPost(draft).filter(
    (_, at) => error.fields?.[`lines.${at}.expiresOn`] === 'required',
  );
  return [...new Set(undated.map(({name}) => name))];
}

/** Words a draft's refusal for where its fields are not in view. */
export function useRefusalText() {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const problemAt = useProblemAt();
  return (refused: Refused) => {
    const names = someNames(namesRefused(refused, 'inactive'));
    if (names) return t('drafts.outcomes.deactivated', {names});
    const gone = someNames(namesRefused(refused, 'not_found'));
    if (gone) return t('drafts.outcomes.gone', {names: gone});
    const undated = someNames(undatedNames(refused));
    if (undated) return t('batches.datesOf', {names: undated});
    const [first] = Object.entries(refused.error.fields ?? {});
    if (refused.error.code !== 'invalid' || !first)
      return errorText(refused.error);
    const [path, problem] = first;
    return problemAt(path.slice(path.lastIndexOf('.') + 1), problem);
  };
}

/** Words what became of a draft, or of a closing, which has none, where there is anything to say. */
export function useOutcomeText() {
  const {t} = useTranslation();
  const refusalText = useRefusalText();
  const errorText = useErrorText();

  return (
    draft: Draft | undefined,
    outcome: PostOutcome,
  ): OutcomeText | undefined => {
    switch (outcome.kind) {
      case 'posted': {
        const {number} = outcome.document;
        const words = outcome.rest ? 'postedWithRest' : 'posted';
        return {message: t(`drafts.outcomes.${words}`, {number}), tone: 'good'};
      }
      case 'ordered':
        return {
          message: t('orders.saved', {number: outcome.order.number}),
          tone: 'good',
        };
      case 'refused':
        return {
          message: draft
            ? refusalText({draft, error: outcome.error})
            : errorText(outcome.error),
          tone: 'bad',
        };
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
