import type {DraftOwner} from '@stockslip/core/drafts/draft';
import {
  joinParts,
  readCode,
  withPart,
  type CodePart,
} from '@stockslip/core/handover/codes';
import type {DraftPayload} from '@stockslip/core/handover/payload';
import {receivePayload} from '@stockslip/core/handover/receive';
import {problemIn} from '@stockslip/core/handover/refusal';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {useDevices} from '../../devices/useDevices';
import {putDraft} from '../../features/drafts/draftActions';
import {selectPostedNumber} from '../../features/drafts/postedDraftsSlice';
import {selectDraft, selectDraftOwner} from '../../features/drafts/selectors';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {ACCEPTED, type ScanReply} from '../../parts/scanning/scanReply';
import {useAppDispatch, useAppStore} from '../../store/hooks';

/** Gathers a draft's codes in any order, then keeps the draft and opens it. */
export function useReceiveDraft() {
  const {t} = useTranslation();
  const {clock} = useDevices();
  const {canPost} = usePermissions();
  const {staff} = useSession();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const {getState} = useAppStore();
  const [parts, setParts] = useState<CodePart[]>([]);
  // Two codes on a slip can be read between one render and the next.
  const gathered = useRef(parts);

  function gather(next: CodePart[]) {
    gathered.current = next;
    setParts(next);
  }

  const mayReplace = () =>
    confirm({
      title: t('handover.replaceTitle'),
      message: t('handover.replaceMessage'),
      confirmLabel: t('handover.replace'),
      cancelLabel: t('handover.keepMine'),
      destructive: true,
    });

  async function open(payload: DraftPayload, owner: DraftOwner) {
    const draftId = payload.id;
    const {draft, kept, losesWork} = receivePayload(payload, {
      owner,
      ...staff,
      existing: selectDraft(getState(), draftId),
      now: clock.now(),
    });
    if (!losesWork || (await mayReplace())) {
      const stored = await dispatch(putDraft(draft));
      toast(
        stored
          ? {message: t(kept ? `handover.kept.${kept}` : 'handover.received')}
          : {message: t('handover.notStored'), tone: 'bad'},
      );
    }
    navigation.popTo(canPost(draft.type) ? 'Editor' : 'Inspection', {draftId});
  }

  async function onScan(code: string): Promise<ScanReply> {
    const owner = selectDraftOwner(getState());
    if (!owner) throw new Error('Only a signed-in user can receive a draft.');
    try {
      gather(withPart(gathered.current, readCode(code, owner.companyId)));
      const payload = joinParts(gathered.current);
      if (!payload) return ACCEPTED;

      gather([]);
      const number = selectPostedNumber(getState(), payload.id);
      if (number)
        return {
          outcome: 'refused',
          message: t('handover.problems.posted', {number}),
        };
      await open(payload, owner);
      return ACCEPTED;
    } catch (error) {
      return {
        outcome: 'refused',
        message: t(`handover.problems.${problemIn(error)}`),
      };
    }
  }

  return {parts, onScan};
}
