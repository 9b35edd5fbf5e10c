import {removeLine, restoreLine} from '@stockslip/core/drafts/lines';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/useToast';
import {selectDraft} from '../../features/drafts/selectors';
import {useAppStore} from '../../store/hooks';
import {useEditor} from './editorContext';

/** Removes a line at once, and offers Undo. */
export function useRemoveLine() {
  const {t} = useTranslation();
  const toast = useToast();
  const store = useAppStore();
  const {draft, edit} = useEditor();

  return useCallback(
    ({id, name}: {id: string; name: string}) => {
      const before = selectDraft(store.getState(), draft.id);
      if (!before) return;
      edit(current => removeLine(current, id));
      toast({
        message: t('editor.removed', {name}),
        action: {
          label: t('common.undo'),
          onPress: () => edit(current => restoreLine(current, before, id)),
        },
      });
    },
    [t, toast, store, draft.id, edit],
  );
}
