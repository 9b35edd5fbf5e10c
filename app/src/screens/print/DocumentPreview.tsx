import {documentSlip} from '@stockslip/core/slips/documentSlip';
import {isReprint} from '@stockslip/core/slips/reprint';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/screen/Screen';
import {ErrorState} from '../../components/states/ErrorState';
import {Skeleton} from '../../components/states/Skeleton';
import {useDevices} from '../../devices/useDevices';
import {useDraft} from '../../features/drafts/useDraft';
import {documentPrinted} from '../../features/printSettings/printSettingsReducer';
import {usePrintSettings} from '../../features/printSettings/usePrintSettings';
import {useWide} from '../../hooks/useLayout';
import {useSession} from '../../hooks/useSession';
import {ChangeDue} from '../../parts/documents/ChangeDue';
import {CostRiseNotice} from '../../parts/documents/CostRiseNotice';
import {useDeleteDraft} from '../../parts/drafts/useDeleteDraft';
import {DocumentPdfButton} from '../../parts/pdf/PdfButton';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import {useGetDocumentQuery} from '../../services/documentsApi';
import {useAppDispatch} from '../../store/hooks';
import {SlipPreview} from './SlipPreview';
import {useNextDocument} from './useNextDocument';

/** The rest of an order is kept unless it is discarded, so no question stands between Post and Print. */
function RestNotice({draftId}: {draftId: string}) {
  const {t} = useTranslation();
  const rest = useDraft(draftId);
  const askAndDelete = useDeleteDraft();
  if (!rest) return null;

  return (
    <Notice
      message={t('print.restKept')}
      action={{label: t('common.discard'), onPress: () => askAndDelete(rest)}}
    />
  );
}

interface Props {
  documentId: string;
  justPosted?: boolean;
  /** The draft of what a partial inspection left undelivered. */
  restId?: string;
}

export function DocumentPreview({documentId, justPosted, restId}: Props) {
  const {t} = useTranslation();
  const {clock} = useDevices();
  const {staff} = useSession();
  const wide = useWide();
  const nextOf = useNextDocument();
  const dispatch = useAppDispatch();
  const [{printed}] = usePrintSettings();
  const wording = useWording(usePageSetup().language);
  const {
    data: document,
    error,
    refetch,
  } = useGetDocumentQuery({params: {id: documentId}});

  const reprint =
    document &&
    isReprint(document, {staffId: staff.id, printed, now: clock.now()});
  const slip = useMemo(
    () => document && documentSlip(document, wording, {reprint}),
    [document, wording, reprint],
  );

  if (!document || !slip) {
    return (
      <Screen title={t('common.print')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton className="h-96 w-72 self-center" />
        )}
      </Screen>
    );
  }

  const next = nextOf(document.type);

  return (
    <SlipPreview
      slip={slip}
      // A shared slip is never marked as a reprint, since a message can be forwarded anyway.
      toShare={() => documentSlip(document, wording)}
      onPrinted={() => dispatch(documentPrinted(document.id))}
      notice={
        <>
          {justPosted && (
            <Notice
              tone="good"
              message={t('print.posted', {number: document.number})}
              action={wide ? undefined : next}
            />
          )}
          {justPosted && (
            <ChangeDue tendered={document.tendered} change={document.change} />
          )}
          {justPosted && restId ? <RestNotice draftId={restId} /> : null}
          {justPosted && <CostRiseNotice document={document} />}
        </>
      }
      buttons={
        <>
          {justPosted && wide && (
            <Button {...next} variant="secondary" chord="F2" />
          )}
          {document.partnerId ? (
            <DocumentPdfButton named document={document} />
          ) : null}
        </>
      }
    />
  );
}
