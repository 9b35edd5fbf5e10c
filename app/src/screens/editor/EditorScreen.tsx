import {useIsFocused} from '@react-navigation/native';
import {isLocked} from '@stockslip/core/drafts/draft';
import {hasSlipOut} from '@stockslip/core/waiting/withdrawals';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {closeDraft} from '../../features/drafts/draftActions';
import {selectDraftEntry} from '../../features/drafts/selectors';
import {useDraftReader} from '../../features/drafts/useDraft';
import {useKeptOverReload} from '../../features/drafts/useKeptOverReload';
import {useOnline} from '../../hooks/useOnline';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {GoneDraft} from '../../parts/drafts/GoneDraft';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {Editor} from './Editor';
import {ConflictedDraft} from './locked/ConflictedDraft';
import {LockedDraft} from './locked/LockedDraft';
import {useSending, type Sending} from './useSending';

export function EditorScreen({route, navigation}: ScreenProps<'Editor'>) {
  const {draftId} = route.params;
  const dispatch = useAppDispatch();
  const readDraft = useDraftReader(draftId);
  const sending = useSending();
  const online = useOnline();
  useKeptOverReload(draftId);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dispatch(closeDraft(draftId)),
      ),
    [navigation, dispatch, draftId],
  );

  const settleIfUnanswered = useEffectEvent(() => {
    const draft = readDraft();
    if (draft?.sendState === 'unanswered' && !sending.busy)
      void sending.settle(draft);
  });
  useEffect(() => {
    if (online) settleIfUnanswered();
  }, [online, draftId]);

  return <OpenDraft key={draftId} id={draftId} sending={sending} />;
}

function OpenDraft({id, sending}: {id: string; sending: Sending}) {
  const {t} = useTranslation();
  const {mayPostDraft} = usePermissions();
  const [changing, setChanging] = useState(false);

  // The screen does not redraw while it is covered, nor during a post, in
  // which the draft is first locked and then gone.
  const still = !useIsFocused() || sending.busy;
  const {draft, refused} = useAppSelector(
    state => {
      const entry = selectDraftEntry(state, id);
      return {draft: entry?.draft, refused: entry?.refused};
    },
    (shown, latest) => still || shallowEqual(shown, latest),
  );

  if (!draft) return <GoneDraft title={t('editor.draft')} draftId={id} />;
  if (draft.sendState === 'conflict')
    return <ConflictedDraft draft={draft} sending={sending} />;
  if (isLocked(draft) || !mayPostDraft(draft))
    return <LockedDraft draft={draft} sending={sending} />;
  if (hasSlipOut(draft) && !changing) {
    const onChange = () => setChanging(true);
    return <LockedDraft draft={draft} sending={sending} onChange={onChange} />;
  }
  return <Editor draft={draft} refused={refused} sending={sending} />;
}
