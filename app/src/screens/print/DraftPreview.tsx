import {draftCodes} from '@stockslip/core/handover/codes';
import {draftSlip} from '@stockslip/core/slips/draftSlip';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useDraft} from '../../features/drafts/useDraft';
import {useToday} from '../../hooks/useToday';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {SlipPreview} from './SlipPreview';

export function DraftPreview({draftId}: {draftId: string}) {
  const {t} = useTranslation();
  const draft = useDraft(draftId);
  const today = useToday();
  const wording = useWording(usePageSetup().language);

  // Only a locked draft carries its codes, or two phones could go on changing it.
  const slip = useMemo(
    () =>
      draft &&
      draftSlip(
        draft,
        wording,
        today,
        draft.handedOver ? draftCodes(draft) : [],
      ),
    [draft, wording, today],
  );

  if (slip) return <SlipPreview slip={slip} />;
  return (
    <Screen title={t('common.print')}>
      <EmptyState icon="document-outline" title={t('handover.gone')} />
    </Screen>
  );
}
