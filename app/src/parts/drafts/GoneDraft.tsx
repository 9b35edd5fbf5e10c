import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {selectPostedNumber} from '../../features/drafts/postedOrdersSlice';
import {useAppSelector} from '../../store/hooks';

/** What a draft's screens show once the draft has left the phone. */
export function GoneDraft({title, draftId}: {title: string; draftId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const number = useAppSelector(state => selectPostedNumber(state, draftId));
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
      <EmptyState
        {...reason}
        actions={[{label: t('common.close'), onPress: navigation.goBack}]}
      />
    </Screen>
  );
}
