import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useFormat} from '../../hooks/useFormat';
import {useOnline} from '../../hooks/useOnline';
import {useSyncStatus} from '../../sync/useSync';

/** Says how old the phone's figures are, whenever they may be behind the server's. */
export function CopyAge() {
  const {t} = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const {pulledAt, error} = useSyncStatus();
  if (!pulledAt || (online && !error)) return null;

  return (
    <Notice
      tone="caution"
      message={t(online ? 'lists.behind' : 'lists.offline', {
        when: format.ago(pulledAt),
      })}
    />
  );
}
