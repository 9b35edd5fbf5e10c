import type {Draft} from '@stockslip/core/drafts/draft';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {useConfirm} from '../../../components/feedback/useConfirm';
import {useToast} from '../../../components/feedback/useToast';
import {Screen} from '../../../components/screen/Screen';
import {reissueDraft} from '../../../features/drafts/unanswered';
import {useAppNavigation} from '../../../navigation/types';
import {useAppDispatch} from '../../../store/hooks';
import type {Sending} from '../useSending';
import {Comparison} from './Comparison';

interface Props {
  draft: Draft;
  sending: Sending;
}

/** A draft whose id was posted with other contents, beside the document that was. */
export function ConflictedDraft({draft, sending}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();

  async function keepAsNew() {
    const agreed = await confirm({
      title: t('editor.conflict.keepTitle'),
      message: t('editor.conflict.keepMessage'),
      confirmLabel: t('editor.conflict.keep'),
    });
    if (!agreed) return;
    const draftId = await dispatch(reissueDraft(draft));
    if (draftId) navigation.replace('Editor', {draftId});
    else toast({message: t('drafts.outcomes.storageFailed'), tone: 'bad'});
  }

  return (
    <Screen
      title={t(`common.documentTypes.${draft.type}`)}
      scroll={false}
      footer={
        <>
          <Button
            label={t('editor.conflict.keep')}
            variant="secondary"
            onPress={keepAsNew}
          />
          <Button
            label={t('drafts.delete.action')}
            variant="danger"
            onPress={() => sending.remove(draft)}
          />
        </>
      }
    >
      <Comparison draft={draft} />
    </Screen>
  );
}
