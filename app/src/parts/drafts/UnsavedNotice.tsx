import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../components/feedback/Notice';
import {saveDraft} from '../../features/drafts/draftActions';
import {selectDraftEntry} from '../../features/drafts/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export function UnsavedNotice({draftId}: {draftId: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const failed = useAppSelector(
    state => selectDraftEntry(state, draftId)?.save === 'failed',
  );
  if (!failed) return null;

  return (
    <View className="px-4 pt-4">
      <Notice
        tone="bad"
        message={t('editor.notSaved')}
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(saveDraft(draftId)),
        }}
      />
    </View>
  );
}
