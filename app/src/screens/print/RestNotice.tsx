import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useDraft} from '../../features/drafts/useDraft';
import {useDeleteDraft} from '../../parts/drafts/useDeleteDraft';

/** The rest of an order is kept unless it is discarded, so no question stands between Post and Print. */
export function RestNotice({draftId}: {draftId: string}) {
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
