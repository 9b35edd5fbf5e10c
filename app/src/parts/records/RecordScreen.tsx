import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {Loaded} from '../../components/states/Loaded';
import {usePull} from '../../sync/useSync';

interface Props<Item> {
  title: string;
  /** `data` is null where the phone's copy has no such record. */
  query: {data?: Item | null; error?: unknown; refetch?: () => unknown};
  children: (record: Item) => ReactNode;
}

/** Stands in for a record's screen until the record has been read. */
export function RecordScreen<Item>({title, query, children}: Props<Item>) {
  const {t} = useTranslation();
  const pull = usePull();
  if (query.data) return children(query.data);

  return (
    <Screen title={title}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="cloud-download-outline"
            title={t('lists.notHere')}
            message={t('lists.notHereHint')}
            actions={[{label: t('common.retry'), onPress: pull}]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
