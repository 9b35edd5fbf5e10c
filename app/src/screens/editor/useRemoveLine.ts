import {removeLine, restoreLine} from '@stockslip/core/drafts/lines';
import {inspectionAfterUndo} from '@stockslip/core/inspection/reopen';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {useDraftReader} from '../../features/drafts/useDraft';
import {useEditorTools} from './editorContext';
import {useFollowRates} from './usePricing';

/** Removes a line at once, and offers Undo. */
export function useRemoveLine() {
  const {t} = useTranslation();
  const toast = useToast();
  const {draftId, edit} = useEditorTools();
  const readDraft = useDraftReader(draftId);
  const followRates = useFollowRates(draftId);

  return useCallback(
    ({id, name}: {id: string; name: string}) => {
      const before = readDraft();
      if (!before) return;
      edit(current => removeLine(current, id));
      toast({
        message: t('editor.removed', {name}),
        action: {
          label: t('common.undo'),
          onPress() {
            edit(current => {
              const restored = restoreLine(current, before, id);
              const inspection = inspectionAfterUndo(restored, before, id);
              return {...restored, inspection};
            });
            // The partner may have changed while the line was away.
            followRates();
          },
        },
      });
    },
    [t, toast, readDraft, edit, followRates],
  );
}
