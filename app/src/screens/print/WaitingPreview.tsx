import type {Draft} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {waitingSlip} from '@stockslip/core/slips/draftSlip';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {selectDraftEntry} from '../../features/drafts/selectors';
import {documentPrinted} from '../../features/printSettings/printSettingsReducer';
import {usePrintSettings} from '../../features/printSettings/usePrintSettings';
import {useWide} from '../../hooks/useLayout';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import {ChangeDue} from '../../parts/documents/ChangeDue';
import {useRefusalText} from '../../parts/drafts/useOutcomeText';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {usePartner} from '../../sync/useRecords';
import {SlipPreview} from './SlipPreview';
import {useNextDocument} from './useNextDocument';

interface Props {
  draft: Draft;
  justPosted?: boolean;
}

/** The slip of a document that waits for a signal, fit to hand over. */
export function WaitingPreview({draft, justPosted}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const wide = useWide();
  const today = useToday();
  const {company} = useSession();
  const {data: partner} = usePartner(draft.partner?.id);
  const wording = useWording(usePageSetup().language);
  const [{printed}] = usePrintSettings();
  const refusalText = useRefusalText();
  const next = useNextDocument()(draft.type);
  const doubt = useAppSelector(
    state => selectDraftEntry(state, draft.id)?.refused,
  );

  const reprint = printed.includes(draft.id);
  const slip = useMemo(
    () => waitingSlip(draft, wording, today, {company, partner}, {reprint}),
    [draft, wording, today, company, partner, reprint],
  );
  const {tendered, change} = useMemo(() => draftFigures(draft), [draft]);

  return (
    <SlipPreview
      slip={slip}
      toShare={() => waitingSlip(draft, wording, today, {company, partner})}
      onPrinted={() => dispatch(documentPrinted(draft.id))}
      notice={
        <>
          {justPosted && (
            <Notice
              tone="caution"
              message={t('errors.offline.title')}
              action={wide ? undefined : next}
            />
          )}
          {doubt && (
            <Notice
              tone="bad"
              message={t('waiting.doubt', {why: refusalText(doubt)})}
            />
          )}
          {justPosted && <ChangeDue tendered={tendered} change={change} />}
        </>
      }
      buttons={
        justPosted &&
        wide && <Button {...next} variant="secondary" chord="F2" />
      }
    />
  );
}
