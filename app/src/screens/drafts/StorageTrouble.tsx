import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {useConfirm} from '../../components/feedback/useConfirm';
import {erase, loadDrafts} from '../../features/drafts/draftActions';
import {
  selectDraftsLoad,
  selectUnreadableKeys,
} from '../../features/drafts/selectors';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

/** Tells of stored drafts that could not be read. They stay until the user deletes them. */
export function StorageTrouble() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const failed = useAppSelector(selectDraftsLoad) === 'failed';
  const keys = useAppSelector(selectUnreadableKeys);
  const count = keys.length;
  if (!failed && count === 0) return null;

  async function eraseUnreadable() {
    const agreed = await confirm({
      title: t('drafts.unreadable.delete', {count}),
      message: t('drafts.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) await Promise.all(keys.map(key => dispatch(erase(key))));
  }

  return (
    <View className="px-4 pt-4">
      <Notice
        tone="bad"
        message={
          failed
            ? t('drafts.unreadable.all')
            : t('drafts.unreadable.some', {count})
        }
        action={{
          label: t('common.retry'),
          onPress: () => dispatch(loadDrafts()),
        }}
      />
      {!failed && (
        <Button
          label={t('drafts.unreadable.delete', {count})}
          variant="ghost"
          onPress={eraseUnreadable}
          className="-mb-4"
        />
      )}
    </View>
  );
}
