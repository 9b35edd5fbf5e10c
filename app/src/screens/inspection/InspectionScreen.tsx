import {isLocked} from '@stockslip/core/drafts/draft';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {closeDraft} from '../../features/drafts/draftActions';
import {useDraft} from '../../features/drafts/useDraft';
import {useKeptOverReload} from '../../features/drafts/useKeptOverReload';
import type {ScreenProps} from '../../navigation/types';
import {GoneDraft} from '../../parts/drafts/GoneDraft';
import {useAppDispatch} from '../../store/hooks';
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
  const dispatch = useAppDispatch();
  const draft = useDraft(draftId);
  const isPicking = draft?.picking !== undefined;
  useKeptOverReload(draftId);

  // An order is opened here with no editor under it, and leaves no draft if nothing was counted.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isPicking) dispatch(closeDraft(draftId));
      }),
    [navigation, dispatch, draftId, isPicking],
  );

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
