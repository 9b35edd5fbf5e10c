import {isWaiting, type Draft} from '@stockslip/core/drafts/draft';
import {draftCodes} from '@stockslip/core/handover/codes';
import {draftSlip} from '@stockslip/core/slips/draftSlip';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {selectPostedNumber} from '../../features/drafts/postedDraftsSlice';
import {useDraft} from '../../features/drafts/useDraft';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {useAppSelector} from '../../store/hooks';
import {usePartner} from '../../sync/useRecords';
import {DocumentPreview} from './DocumentPreview';
import {SlipPreview} from './SlipPreview';
import {WaitingPreview} from './WaitingPreview';

interface Props {
  draftId: string;
  justPosted?: boolean;
}

export function DraftPreview({draftId, justPosted}: Props) {
  const draft = useDraft(draftId);
  const number = useAppSelector(state => selectPostedNumber(state, draftId));
  // The signal can come back while a waiting document's slip is on screen.
  if (!draft && number)
    return <DocumentPreview documentId={draftId} justPosted={justPosted} />;
  if (draft && isWaiting(draft) && !draft.ordering)
    return <WaitingPreview draft={draft} justPosted={justPosted} />;
  return <UnpostedPreview draft={draft} />;
}

function UnpostedPreview({draft}: {draft?: Draft}) {
  const {t} = useTranslation();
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
