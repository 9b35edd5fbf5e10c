import {isLocked, type Draft} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useDraft} from '../../features/drafts/useDraft';
import type {ScreenProps} from '../../navigation/types';
import {Inspector} from './Inspector';

const obstacleIcons = {
  gone: 'document-outline',
  locked: 'lock-closed-outline',
  noLines: 'cube-outline',
} as const;

function obstacleOf(draft: Draft | undefined) {
  if (!draft) return 'gone';
  return isLocked(draft) ? 'locked' : 'noLines';
}

export function InspectionScreen({
  route,
  navigation,
}: ScreenProps<'Inspection'>) {
  const {t} = useTranslation();
  const {draftId} = route.params;
  const draft = useDraft(draftId);

  if (draft?.lines.length && !isLocked(draft)) {
    return <Inspector key={draftId} draft={draft} />;
  }

  const obstacle = obstacleOf(draft);
  const wayOut = draft
    ? {
        label: t('inspection.openOrder'),
        onPress: () => navigation.popTo('Editor', {draftId}),
      }
    : {label: t('common.close'), onPress: navigation.goBack};
  return (
    <Screen title={t('inspection.title')}>
      <EmptyState
        icon={obstacleIcons[obstacle]}
        title={t(`inspection.${obstacle}.title`)}
        message={t(`inspection.${obstacle}.message`)}
        actions={[wayOut]}
      />
    </Screen>
  );
}
