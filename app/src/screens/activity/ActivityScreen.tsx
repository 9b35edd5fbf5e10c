import type {ActivityEvent} from '@stockslip/core/api/activity';
import {listSorts} from '@stockslip/core/lists/sorting';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useWide} from '../../hooks/useLayout';
import {usePages} from '../../hooks/usePages';
import type {ScreenProps} from '../../navigation/types';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
import {useListActivityInfiniteQuery} from '../../services/activityApi';
import {useListTop} from '../../sync/useListTop';
import {ActivityFilters} from './ActivityFilters';
import {ActivityTable} from './ActivityTable';
import {EventRow} from './EventRow';
import {subjectOf} from './subjectOf';
import {useEventText} from './useEventText';

const NO_FILTERS = {
  marked: undefined,
  staffId: undefined,
  about: undefined,
  to: undefined,
};

export function ActivityScreen({route}: ScreenProps<'Activity'>) {
  const {t} = useTranslation();
  const {title} = useEventText();
  const wide = useWide();
  const [view, change] = useView(route.params);
  const {open, opened} = useDetail(view, change);
  const {marked, staffId, about, to, order} = view;
  const filters = {marked, staffId, about, to};
  const pages = usePages(
    useListActivityInfiniteQuery(
      {query: {...filters, order}},
      {refetchOnMountOrArgChange: true},
    ),
  );
  const listRef = useListTop<ActivityEvent>(JSON.stringify(filters));

  const toolbar = <ActivityFilters query={filters} onChange={change} />;
  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="search-outline"
      title={t('lists.noMatches')}
      actions={[
        {label: t('activity.showAll'), onPress: () => change(NO_FILTERS)},
      ]}
    />
  ) : (
    <EmptyState
      icon="pulse-outline"
      title={t('activity.none')}
      message={t('activity.noneHint')}
    />
  );
  const list = {...pages, keyOf: idOf, toolbar, empty};

  return (
    <Screen title={t('common.places.Activity')} scroll={false} span="full">
      {wide ? (
        <ActivityTable
          {...list}
          {...opened}
          {...sortable(listSorts.activity, view, change)}
          filters={filters}
          onOpen={event => open(event.id, subjectOf(event, title(event)))}
        />
      ) : (
        <PagedList
          {...list}
          ref={listRef}
          renderItem={event => <EventRow event={event} />}
        />
      )}
    </Screen>
  );
}
