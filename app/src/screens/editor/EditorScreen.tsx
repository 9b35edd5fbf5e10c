import {isLocked} from '@stockslip/core/drafts/draft';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {closeDraft} from '../../features/drafts/draftActions';
import {selectDraftEntry} from '../../features/drafts/selectors';
import {useOnline} from '../../hooks/useOnline';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {Editor} from './Editor';
import {ConflictedDraft} from './locked/ConflictedDraft';
import {LockedDraft} from './locked/LockedDraft';
import {useSending} from './useSending';

export function EditorScreen({route}: ScreenProps<'Editor'>) {
  const {draftId} = route.params;
  return <OpenDraft key={draftId} id={draftId} />;
}

function OpenDraft({id}: {id: string}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const sending = useSending();

  // A draft is locked while it is sent and gone once it is confirmed, and neither should flash by.
  const latest = useAppSelector(state => selectDraftEntry(state, id));
  const [entry, setEntry] = useState(latest);
  if (entry !== latest && !sending.busy) setEntry(latest);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(closeDraft(id))),
    [navigation, dispatch, id],
  );

  // On opening, and whenever the connection returns.
  const online = useOnline();
  const settle = useEffectEvent(() => {
    if (latest?.draft.sendState === 'unanswered' && !sending.busy)
      void sending.settle(latest.draft);
  });
  useEffect(() => {
    if (online) settle();
  }, [online]);

  if (!entry) {
    return (
      <Screen title={t('editor.draft')}>
        <EmptyState
          icon="document-outline"
          title={t('editor.gone.title')}
          message={t('editor.gone.message')}
          actions={[{label: t('common.close'), onPress: navigation.goBack}]}
        />
      </Screen>
    );
  }
  const {draft} = entry;
  if (draft.sendState === 'conflict')
    return <ConflictedDraft draft={draft} sending={sending} />;
  if (isLocked(draft)) return <LockedDraft draft={draft} sending={sending} />;
  return <Editor entry={entry} sending={sending} />;
}
