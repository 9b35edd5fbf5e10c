import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useOnline} from '../../hooks/useOnline';
import {useSyncStatus} from '../../sync/useSync';
import {useAgo} from './useAgo';

/** Says how old the phone's figures are, whenever they may be behind the server's. */
export function CopyAge() {
  const {t} = useTranslation();
  const online = useOnline();
  const {pulledAt, error} = useSyncStatus();
  const when = useAgo(pulledAt);
  if (!when || (online && !error)) return null;

  return (
    <Notice
      tone="caution"
      message={t(online ? 'lists.behind' : 'lists.offline', {when})}
    />
  );
}
