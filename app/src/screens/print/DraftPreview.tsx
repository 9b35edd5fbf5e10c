import {draftCodes} from '@stockslip/core/handover/codes';
import {draftSlip} from '@stockslip/core/slips/draftSlip';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useDraft} from '../../features/drafts/useDraft';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {usePartner} from '../../sync/useRecords';
import {SlipPreview} from './SlipPreview';

export function DraftPreview({draftId}: {draftId: string}) {
  const {t} = useTranslation();
  const draft = useDraft(draftId);
  const {company} = useSession();
  const {data: partner} = usePartner(draft?.partner?.id);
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
        {company, partner},
      ),
    [draft, wording, today, company, partner],
  );

  if (slip) return <SlipPreview slip={slip} />;
  return (
    <Screen title={t('common.print')}>
      <EmptyState icon="document-outline" title={t('handover.gone')} />
    </Screen>
  );
}
