import type {ActivityEvent, ActivityQuery} from '@stockslip/core/api/activity';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import type {ListTableProps} from '../../parts/lists/listTable';
import {useListActivityInfiniteQuery} from '../../services/activityApi';
import {EventDetails, hasDetails} from './EventDetails';
import {useEventText} from './useEventText';

type Props = ListTableProps<ActivityEvent, 'activity'> & {
  filters: ActivityQuery;
};

const detailsOf = (event: ActivityEvent) =>
  hasDetails(event) && (
    <View className="max-w-[440px] py-1 pr-4">
      <EventDetails event={event} />
    </View>
  );

export function ActivityTable({filters, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const text = useEventText();
  const totals = useListActivityInfiniteQuery(
    {query: {...filters, totals: 'true', limit: 1}},
    {refetchOnMountOrArgChange: true},
  ).currentData?.pages[0]?.totals;

  const columns: Columns<ActivityEvent> = [
    {key: 'at', title: t('activity.when'), kind: 'words', text: text.when},
    {
      key: 'what',
      title: t('activity.what'),
      kind: 'name',
      text: text.title,
      more: detailsOf,
    },
    {key: 'who', title: t('activity.who'), kind: 'words', text: text.deed},
    {key: 'total', title: t('common.total'), kind: 'figure', text: text.total},
  ];

  return (
    <PagedTable
      {...list}
      label={t('common.places.Activity')}
      columns={columns}
      filteredBy={filters}
      totals={
        totals && {
          rows: totals.count,
          label: t('tables.events', counted(totals.count)),
        }
      }
    />
  );
}
