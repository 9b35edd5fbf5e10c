import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {usePages} from '../../hooks/usePages';
import type {ScreenProps} from '../../navigation/types';
import {useListActivityInfiniteQuery} from '../../services/activityApi';
import {EventRow} from './EventRow';

/** What was done to one record, or by one import. */
export function HistoryScreen({route}: ScreenProps<'History'>) {
  const {t} = useTranslation();
  const {id, name} = route.params;
  const list = usePages(
    useListActivityInfiniteQuery(
      {query: {subjectId: id}},
      {refetchOnMountOrArgChange: true},
    ),
  );

  return (
    <Screen title={t('activity.history')} scroll={false}>
      <PagedList
        {...list}
        toolbar={
          <Text role="heading" aria-level={2} variant="title" numberOfLines={2}>
            {name}
          </Text>
        }
        keyOf={event => event.id}
        renderItem={event => (
          <EventRow event={event} subjectShown={event.subjectId === id} />
        )}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('activity.noHistory')}
            message={t('activity.noHistoryHint')}
          />
        }
      />
    </Screen>
  );
}
