import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/feedback/useToast';
import {moveDraft} from '../../../features/drafts/countBooks';
import type {DraftEdit} from '../../../features/drafts/draftActions';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useEditorTools} from '../editorContext';

/** For an edit of the draft's warehouse or date, which a count's book quantities follow. */
export function useMoveDraft() {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const attempt = useAttempt();
  const {draftId} = useEditorTools();
  return (move: DraftEdit) =>
    attempt(async () => {
      const filledAgain = await dispatch(moveDraft(draftId, move, catalogue));
      if (filledAgain) toast({message: t('editor.count.filledAgain')});
    });
}
