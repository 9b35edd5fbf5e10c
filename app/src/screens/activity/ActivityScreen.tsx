import type {ActivityEvent, ActivityQuery} from '@stockslip/core/api/activity';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {usePages} from '../../hooks/usePages';
import {useListActivityInfiniteQuery} from '../../services/activityApi';
import {useListTop} from '../../sync/useListTop';
import {ActivityFilters} from './ActivityFilters';
import {EventRow} from './EventRow';

export function ActivityScreen() {
  const {t} = useTranslation();
  const [query, setQuery] = useState<ActivityQuery>({});
  const list = usePages(
    useListActivityInfiniteQuery({query}, {refetchOnMountOrArgChange: true}),
  );
  const listRef = useListTop<ActivityEvent>(query);

  return (
    <Screen title={t('common.places.Activity')} scroll={false}>
      <PagedList
        {...list}
        ref={listRef}
        toolbar={
          <ActivityFilters
            query={query}
            onChange={change => setQuery({...query, ...change})}
          />
        }
        keyOf={event => event.id}
        renderItem={event => <EventRow event={event} />}
        empty={
          Object.values(query).some(Boolean) ? (
            <EmptyState
              icon="search-outline"
              title={t('lists.noMatches')}
              actions={[
                {label: t('activity.showAll'), onPress: () => setQuery({})},
              ]}
            />
          ) : (
            <EmptyState
              icon="pulse-outline"
              title={t('activity.none')}
              message={t('activity.noneHint')}
            />
          )
        }
      />
    </Screen>
  );
}
