import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {selectPostedNumber} from '../../features/drafts/postedDraftsSlice';
import {selectDraftsLoad} from '../../features/drafts/selectors';
import {useAppSelector} from '../../store/hooks';

/** What a draft's screens show once the draft has left the phone. */
export function GoneDraft({title, draftId}: {title: string; draftId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const number = useAppSelector(state => selectPostedNumber(state, draftId));
  // A browser can open on a draft before the stored ones have been read.
  const loading = useAppSelector(selectDraftsLoad) === 'loading';
  const reason = number
    ? ({
        icon: 'checkmark-done-outline',
        title: t('drafts.outcomes.posted', {number}),
        message: t('handover.gone'),
      } as const)
    : ({
        icon: 'document-outline',
        title: t('editor.gone.title'),
        message: t('editor.gone.message'),
      } as const);

  return (
    <Screen title={title}>
      {loading ? (
        <ListSkeleton />
      ) : (
        <EmptyState
          {...reason}
          actions={[{label: t('common.close'), onPress: navigation.goBack}]}
        />
      )}
    </Screen>
  );
}
