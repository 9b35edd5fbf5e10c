import type {Draft} from '@stockslip/core/drafts/draft';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/useConfirm';
import {useToast} from '../../components/useToast';
import {putDraft} from '../../features/drafts/draftActions';
import {
  deleteDraft,
  settleDraft,
  type Outcome,
} from '../../features/drafts/posting';
import {usePostDraft} from '../../features/drafts/usePosting';
import {useErrorText} from '../../hooks/useErrorText';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {useDeleteDraft} from '../drafts/useDeleteDraft';
import {useOutcomeText} from '../drafts/useOutcomeText';

export type Sending = ReturnType<typeof useSending>;

/** The editor's dealings with the server, each with its questions and what follows it. */
export function useSending() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const errorText = useErrorText();
  const outcomeText = useOutcomeText();
  const {can} = usePermissions();
  const postDraft = usePostDraft();
  const askAndDelete = useDeleteDraft();
  const [busy, setBusy] = useState(false);

  /** The rest is stored before it is offered, so that a crash meanwhile cannot lose it. */
  async function offerRest(rest: Draft) {
    const keep = await confirm({
      title: t('editor.rest.title'),
      message: t('editor.rest.message', {count: rest.lines.length}),
      confirmLabel: t('editor.rest.keep'),
      cancelLabel: t('editor.rest.discard'),
    });
    if (keep) return;
    await dispatch(deleteDraft(rest.id));
    toast({
      message: t('editor.rest.discarded'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(putDraft(rest)),
      },
    });
  }

  async function follow(outcome: Outcome) {
    if (outcome.kind !== 'posted' || !navigation.isFocused()) {
      setBusy(false);
      const report = outcomeText(outcome);
      if (report) toast(report);
      return;
    }
    navigation.replace('PrintPreview', {
      documentId: outcome.document.id,
      justPosted: true,
    });
    if (outcome.rest) await offerRest(outcome.rest);
  }

  const mayPostUninspected = async ({inspection}: Draft) =>
    inspection?.state !== 'in_progress' ||
    confirm({
      title: t('editor.uninspected.title'),
      message: t('editor.uninspected.message'),
      confirmLabel: t('editor.postAnyway'),
    });

  const mayExceedCredit = async (outcome: Outcome) =>
    outcome.kind === 'refused' &&
    outcome.error.code === 'credit_limit' &&
    can('exceedCreditLimit') &&
    confirm({
      title: t('editor.overCreditLimit'),
      message: errorText(outcome.error),
      confirmLabel: t('editor.postAnyway'),
    });

  return {
    busy,

    async post(draft: Draft) {
      if (draft.sendState === 'unsent' && !(await mayPostUninspected(draft)))
        return;
      setBusy(true);
      const outcome = await postDraft(draft);
      await follow(
        (await mayExceedCredit(outcome))
          ? await postDraft(draft, true)
          : outcome,
      );
    },

    /** Asks what became of a post that got no answer. */
    async settle(draft: Draft) {
      setBusy(true);
      const outcome = await dispatch(settleDraft(draft.id));
      if (outcome.kind === 'posted') await follow(outcome);
      else setBusy(false);
    },

    async remove(draft: Draft) {
      if (await askAndDelete(draft)) navigation.goBack();
    },
  };
}
