import {isLocked} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useDraft} from '../../features/drafts/useDraft';
import type {ScreenProps} from '../../navigation/types';
import {GoneDraft} from '../../parts/drafts/GoneDraft';
import {Inspector} from './Inspector';

const obstacleIcons = {
  locked: 'lock-closed-outline',
  noLines: 'cube-outline',
} as const;

export function InspectionScreen({
  route,
  navigation,
}: ScreenProps<'Inspection'>) {
  const {t} = useTranslation();
  const {draftId} = route.params;
  const draft = useDraft(draftId);

  if (!draft)
    return <GoneDraft title={t('inspection.title')} draftId={draftId} />;
  if (draft.lines.length > 0 && !isLocked(draft))
    return <Inspector key={draftId} draft={draft} />;

  const obstacle = isLocked(draft) ? 'locked' : 'noLines';
  const wayOut = {
    label: t('inspection.openOrder'),
    onPress: () => navigation.popTo('Editor', {draftId}),
  };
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
