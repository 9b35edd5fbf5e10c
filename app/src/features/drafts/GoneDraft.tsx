import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useAppSelector} from '../../store/hooks';
import {selectPostedNumber} from './postedOrdersSlice';

/** What a draft's screens show once the draft has left the phone. */
export function GoneDraft({title, draftId}: {title: string; draftId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const number = useAppSelector(state => selectPostedNumber(state, draftId));

  return (
    <Screen title={title}>
      <EmptyState
        icon={number ? 'checkmark-done-outline' : 'document-outline'}
        title={t('editor.gone.title')}
        message={
          number
            ? t('handover.problems.posted', {number})
            : t('editor.gone.message')
        }
        actions={[{label: t('common.close'), onPress: navigation.goBack}]}
      />
    </Screen>
  );
}
