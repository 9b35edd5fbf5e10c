import {isBlank, lineCount, type Draft} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/action';
import {useToast} from '../../components/useToast';
import {saveDraft} from '../../features/drafts/draftActions';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import type {Sending} from './useSending';

export type DraftCommands = ReturnType<typeof useDraftCommands>;

/** What can be done with a draft as a whole. */
export function useDraftCommands(draft: Draft, sending: Sending) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const mayPost = usePermissions().canPost(draft.type);

  const askForLines = () =>
    toast({message: t('editor.needsLines'), tone: 'caution'});

  const opening = (screen: 'PrintPreview' | 'Inspection' | 'HandOver') => () =>
    lineCount(draft) === 0
      ? askForLines()
      : navigation.navigate(screen, {draftId: draft.id});

  async function saveAndLeave() {
    if (isBlank(draft)) return askForLines();
    if (!(await dispatch(saveDraft(draft.id)))) return;
    toast({message: t('editor.saved'), tone: 'good'});
    if (navigation.isFocused()) navigation.goBack();
  }

  const save: Action = {label: t('editor.saveDraft'), onPress: saveAndLeave};
  const post: Action = {
    label: t('editor.post'),
    onPress: () =>
      lineCount(draft) === 0 ? askForLines() : sending.post(draft),
  };
  const print: Action = {
    label: t('common.print'),
    icon: 'print-outline',
    onPress: opening('PrintPreview'),
  };
  const inspect: Action = {
    label: t('editor.inspect'),
    icon: 'checkmark-done-outline',
    onPress: opening('Inspection'),
  };
  const handOver: Action = {
    label: t(mayPost ? 'editor.handOver' : 'editor.handBack'),
    icon: 'qr-code-outline',
    onPress: opening('HandOver'),
  };
  const remove: Action = {
    label: t('drafts.delete.action'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => sending.remove(draft),
  };

  const inspectable = draft.type === 'sale';
  const inspected =
    draft.inspection !== null && draft.inspection.state !== 'in_progress';
  // Whoever may not post it was handed it, to inspect it and hand it back.
  const nextForHelper = inspectable && !inspected ? inspect : handOver;

  return {
    save,
    print,
    post,
    handOver,
    remove,
    main: mayPost ? post : nextForHelper,
    menu: [...(inspectable ? [inspect] : []), handOver, remove],
  };
}
