import {drawsOnCard} from '@stockslip/core/drafts/checkout';
import type {Draft} from '@stockslip/core/drafts/draft';
import type {Order} from '@stockslip/core/orders/order';
import {wasAccepted} from '@stockslip/core/picking/receiving';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../components/feedback/context';
import {isAccepted, type PostOutcome} from '../../features/drafts/postOutcome';
import type {Confirmed} from '../../features/drafts/posting';
import {settleDraft} from '../../features/drafts/unanswered';
import {usePostDraft} from '../../features/drafts/usePosting';
import {usePostWaiting} from '../../features/waiting/usePostWaiting';
import {useErrorText} from '../../hooks/useErrorText';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useDeleteDraft} from '../../parts/drafts/useDeleteDraft';
import {useOutcomeText} from '../../parts/drafts/useOutcomeText';
import {useAppDispatch} from '../../store/hooks';
import {useAskAboutExpired} from './batches/useAskAboutExpired';
import {useOrderQuestions} from './orders/useOrderQuestions';

export type Sending = ReturnType<typeof useSending>;

/** The editor's dealings with the server, each with its questions and what follows it. */
export function useSending() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {confirm, toast, dismissToast} = useFeedback();
  const errorText = useErrorText();
  const outcomeText = useOutcomeText();
  const {can} = usePermissions();
  const postDraft = usePostDraft();
  const {postNeededBy} = usePostWaiting();
  const askAndDelete = useDeleteDraft();
  const {mayDeliverOffline, mayReplaceEdit} = useOrderQuestions();
  const mayReceiveExpired = useAskAboutExpired();
  const [busy, setBusy] = useState(false);

  /** An edit was begun from its order's page, which lies under the editor. */
  function showOrder({ordering}: Draft, {id, number}: Order) {
    toast({message: t('orders.saved', {number}), tone: 'good'});
    if (ordering?.edits) navigation.goBack();
    else navigation.replace('OrderDetail', {id});
  }

  function follow(draft: Draft, outcome: PostOutcome) {
    // What draws on a card stands only once the server has agreed.
    const waits =
      outcome.kind === 'offline' && !draft.ordering && !drawsOnCard(draft);
    if (waits && navigation.isFocused()) {
      dismissToast();
      navigation.replace('PrintPreview', {draftId: draft.id, justPosted: true});
      return;
    }
    if (draft.ordering && navigation.isFocused()) {
      if (outcome.kind === 'ordered') return showOrder(draft, outcome.order);
      if (outcome.kind === 'offline') {
        toast({message: t('orders.waits'), tone: 'caution'});
        return navigation.goBack();
      }
    }
    if (outcome.kind !== 'posted' || !navigation.isFocused()) {
      setBusy(false);
      const report = outcomeText(draft, outcome);
      if (report) toast(report);
      return;
    }
    // An earlier refusal, or an offer to undo an edit, no longer holds.
    dismissToast();
    navigation.replace('PrintPreview', {
      documentId: outcome.document.id,
      justPosted: true,
      restId: outcome.rest?.id,
    });
  }

  const mayPostUninspected = async ({inspection}: Draft) =>
    inspection?.state !== 'in_progress' ||
    confirm({
      title: t('editor.uninspected.title'),
      message: t('editor.uninspected.message'),
      confirmLabel: t('editor.postAnyway'),
    });

  /** Posts, and where a refusal is the user's to overrule, asks and posts again. */
  async function postAsking(
    draft: Draft,
    confirmed: Confirmed = {},
  ): Promise<PostOutcome> {
    const outcome = await postDraft(draft, confirmed);
    if (outcome.kind !== 'refused') return outcome;
    const {error} = outcome;
    const ask = async (
      answer: keyof Confirmed,
      title: string,
      message = errorText(error),
    ) =>
      !confirmed[answer] &&
      (await confirm({
        title,
        message,
        confirmLabel: t('editor.postAnyway'),
      }))
        ? postAsking(draft, {...confirmed, [answer]: true})
        : outcome;

    if (error.code === 'credit_limit' && can('exceedCreditLimit'))
      return ask('exceedCreditLimit', t('editor.overCreditLimit'));
    if (!confirmed.exceedOrder && wasAccepted(draft, error))
      return postAsking(draft, {...confirmed, exceedOrder: true});
    if (error.code === 'over_delivery')
      return ask('exceedOrder', t('orders.exceed.title'));
    if (error.code === 'order_changed' && (await mayReplaceEdit(draft, error)))
      return postAsking(draft, confirmed);
    if (error.code === 'insufficient_stock' && outcome.foreseen)
      return ask(
        'shortOfStock',
        t('waiting.short.title'),
        t('waiting.short.message', {why: errorText(error)}),
      );
    if (error.code === 'repeated_reference')
      return ask('repeatReference', t('editor.repeatedReference'));
    return outcome;
  }

  return {
    busy,

    async post(draft: Draft) {
      if (
        draft.sendState === 'unsent' &&
        !(
          (await mayPostUninspected(draft)) &&
          (await mayReceiveExpired(draft)) &&
          (await mayDeliverOffline(draft))
        )
      )
        return;
      setBusy(true);
      await postNeededBy(draft);
      follow(draft, await postAsking(draft));
    },

    /** Asks what became of a post that got no answer. */
    async settle(draft: Draft) {
      setBusy(true);
      const outcome = await dispatch(settleDraft(draft.id));
      if (isAccepted(outcome)) follow(draft, outcome);
      else setBusy(false);
    },

    async remove(draft: Draft) {
      if (await askAndDelete(draft)) navigation.goBack();
    },
  };
}
