import {isBlank, type Draft} from '@stockslip/core/drafts/draft';
import {slipReference} from '@stockslip/core/waiting/reference';
import {gaveSlip} from '@stockslip/core/waiting/withdrawals';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {deleteDraft} from '../../features/drafts/deleting';
import {isAccepted} from '../../features/drafts/postOutcome';
import {useAppDispatch} from '../../store/hooks';

/** Asks, deletes, and resolves to whether the draft is gone. */
export function useDeleteDraft() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();

  function question(draft: Draft) {
    if (gaveSlip(draft) && !draft.handedOver) {
      return {
        title: t('waiting.deleteTitle', {reference: slipReference(draft.id)}),
        message: t('waiting.deleteMessage'),
      };
    }
    return {
      title: t('drafts.delete.title'),
      message: t(
        draft.handedOver ? 'drafts.delete.handedOver' : 'drafts.delete.message',
      ),
    };
  }

  const ask = (draft: Draft) =>
    confirm({
      ...question(draft),
      confirmLabel: t('common.delete'),
      destructive: true,
    });

  return async (draft: Draft) => {
    if (!isBlank(draft) && !(await ask(draft))) return false;
    const outcome = await dispatch(deleteDraft(draft.id));
    if (outcome.kind === 'posted') {
      const {number} = outcome.document;
      toast({message: t('drafts.delete.wasPosted', {number}), tone: 'caution'});
    } else if (outcome.kind === 'ordered') {
      toast({
        message: t('orders.saved', {number: outcome.order.number}),
        tone: 'caution',
      });
    } else if (outcome.kind === 'offline') {
      toast({message: t('drafts.delete.mayBePosted'), tone: 'caution'});
    } else if (outcome.kind === 'storage_failed') {
      toast({message: t('drafts.delete.failed'), tone: 'bad'});
    }
    return outcome.kind === 'deleted' || isAccepted(outcome);
  };
}
