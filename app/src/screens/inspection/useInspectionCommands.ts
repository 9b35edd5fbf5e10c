import type {
  Draft,
  Inspection,
  InspectionMode,
} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {finishInspection, withMode} from '@stockslip/core/inspection/progress';
import {ZERO} from '@stockslip/core/numbers/decimal';
import {jobOf, NEW_PICKING} from '@stockslip/core/picking/drafts';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {editDraft, saveDraft} from '../../features/drafts/draftActions';
import {deleteDraft} from '../../features/drafts/deleting';
import {useDraftReader} from '../../features/drafts/useDraft';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';

export function useInspectionCommands(shown: Draft) {
  'use memo';
  const {id: draftId, inspection} = shown;
  const job = jobOf(shown);
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const format = useFormat();
  const mayPost = usePermissions().mayPostDraft(shown);
  const readDraft = useDraftReader(draftId);
  const started = inspection !== null;

  const write = (next: Inspection | null) =>
    dispatch(editDraft(draftId, current => ({...current, inspection: next})));

  const handBack: Action = {
    label: t('inspection.handBack'),
    icon: 'qr-code-outline',
    onPress: () => navigation.replace('HandOver', {draftId}),
  };

  const restart: Action = {
    label: t('inspection.restart.label'),
    icon: 'refresh-outline',
    destructive: true,
    async onPress() {
      const sure = await confirm({
        title: t('inspection.restart.title'),
        message: t('inspection.restart.message'),
        confirmLabel: t('inspection.restart.label'),
        destructive: true,
      });
      if (sure) write(job === 'inspect' ? null : NEW_PICKING);
    },
  };

  /** Orders that were picked for no van move nothing, so only the ticks are cleared away. */
  async function putListAway() {
    const sure = await confirm({
      title: t('picking.noVan.title'),
      message: t('picking.noVan.message'),
      confirmLabel: t('inspection.finish'),
    });
    if (!sure) return;
    navigation.goBack();
    await dispatch(deleteDraft(draftId));
  }

  async function finish() {
    const draft = readDraft();
    const finished = draft && finishInspection(draft);
    if (!finished) return;
    if (job === 'load' && !draft.toWarehouse) return putListAway();
    write(finished);
    // The screen stays to show a failed save, with its Retry.
    if (!(await dispatch(saveDraft(draftId)))) return;

    const {owed, total} = draftFigures({...draft, inspection: finished});
    toast(
      mayPost && ZERO.gt(owed)
        ? {
            message: t('inspection.overpaid', {total: format.money(total)}),
            tone: 'caution',
          }
        : {
            message: t(
              job === 'inspect'
                ? 'inspection.finished'
                : `picking.jobs.${job}.finished`,
            ),
            tone: 'good',
          },
    );
    if (mayPost) navigation.popTo('Editor', {draftId});
    else handBack.onPress();
  }

  return {
    setMode: (mode: InspectionMode) =>
      write(withMode(readDraft()?.inspection ?? null, mode)),
    finish,
    menu: [...(mayPost ? [] : [handBack]), ...(started ? [restart] : [])],
  };
}
