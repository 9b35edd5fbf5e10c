import {addPortions, notOn} from '@stockslip/core/drafts/portions';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/feedback/useToast';
import {newLineId} from '../../../features/drafts/newLineId';
import {pricingFor} from '../../../features/drafts/repricing';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {useAttempt} from '../../../hooks/useAttempt';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useEditorTools} from '../editorContext';
import {useFullText} from '../useFullText';
import type {UsualPortions} from './useUsual';

/** Gives the function that adds all of a usual that the draft lacks, and offers Undo. */
export function useTakeUsual() {
  'use memo';
  const {t} = useTranslation();
  const full = useFullText();
  const toast = useToast();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const {draftId, edit} = useEditorTools();
  const readDraft = useDraftReader(draftId);

  async function take(usual: UsualPortions) {
    const asked = readDraft();
    if (!asked) return;
    const productIds = usual.map(({product}) => product.id);
    const pricing = await dispatch(pricingFor(asked, productIds, catalogue));
    const wanted = notOn(readDraft() ?? asked, usual).map(portion => ({
      ...portion,
      lineId: newLineId(),
    }));
    if (wanted.length === 0) return toast({message: t('quick.usual.allOn')});
    edit(draft => addPortions(draft, wanted, pricing));

    const ids = new Set(wanted.map(({lineId}) => lineId));
    const count = readDraft()?.lines.filter(({id}) => ids.has(id)).length ?? 0;
    const undo = () =>
      edit(draft => ({
        ...draft,
        lines: draft.lines.filter(({id}) => !ids.has(id)),
      }));
    toast({
      ...(count < wanted.length
        ? {
            message: full,
            tone: 'bad',
          }
        : {message: t('quick.usual.added', {count})}),
      action: {label: t('common.undo'), onPress: undo},
    });
  }

  return (usual: UsualPortions) => attempt(() => take(usual));
}
