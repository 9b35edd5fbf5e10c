import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {EmptyState} from '../../components/states/EmptyState';

export function NoMatches({q, actions}: {q: string; actions?: Action[]}) {
  const {t} = useTranslation();
  const words = q.trim();
  return (
    <EmptyState
      icon="search-outline"
      title={t('lists.noMatches')}
      message={words ? t('lists.noMatchesFor', {words}) : t('lists.noneHere')}
      actions={actions}
    />
  );
}
