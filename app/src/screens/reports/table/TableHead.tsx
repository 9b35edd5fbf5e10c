import type {SortOrder} from '@stockslip/core/lists/sorting';
import type {Sort, Sorting} from '@stockslip/core/reports/columns';
import {
  subjectSortOf,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {ARROWS} from '../../../components/table/sorting';
import {withoutColumn, type TableColumn} from './columns';
import {useRowText} from './useRowText';

const LEAST_WIDTH = 44;

interface HeadingProps {
  name: string;
  label: string;
  order?: SortOrder;
  icon?: IconName;
  /** Given for a column of figures, which stand at its right. */
  width?: number;
  onPress: () => void;
}

function Heading({
  name,
  label,
  order,
  icon = order && ARROWS[order],
  width,
  onPress,
}: HeadingProps) {
  const tone = order ? 'accent' : 'muted';
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      className="flex-row items-center gap-0.5"
      style={width ? {minWidth: width, justifyContent: 'flex-end'} : undefined}
    >
      <Text variant="small" tone={tone}>
        {name}
      </Text>
      {icon && <Icon name={icon} size={12} tone={tone} />}
    </Tap>
  );
}

interface Props {
  report: ReportDefinition;
  columns: TableColumn[];
  /** Stuck to the top of the list, the head is outside the list's gutters and must keep its own width. */
  tableWidth: number;
  /** False where every row has the same date. */
  dated: boolean;
  sorting: Sorting;
  onSort: (sort: Sort) => void;
  /** Offers the figures that have no column. */
  onMoreSorts: () => void;
}

export function TableHead({
  report,
  columns,
  tableWidth,
  dated,
  sorting,
  onSort,
  onMoreSorts,
}: Props) {
  const {t} = useTranslation();
  const text = useRowText(report);
  const others = withoutColumn(report, columns);
  const sortedOther = others.find(figure => figure === sorting.sort);

  function sortedBy(sort: Sort, name: string): HeadingProps {
    const order = sort === sorting.sort ? sorting.order : undefined;
    const label = t(order ? `reports.sorted.${order}` : 'reports.sortBy', {
      name,
    });
    return {name, label, order, onPress: () => onSort(sort)};
  }

  function subjectHeading() {
    const subject = text.heading(report.subjects[0]);
    if (subjectSortOf(report) === 'name')
      return <Heading {...sortedBy('name', subject)} />;
    const byDate = dated && (
      <Heading {...sortedBy('date', text.heading('date'))} />
    );
    if (byDate && report.subjects[0] === 'date') return byDate;
    return (
      <>
        <Text variant="small" tone="muted" className="self-center py-3.5">
          {subject}
        </Text>
        {byDate}
      </>
    );
  }

  const more = sortedOther
    ? sortedBy(sortedOther, t(`reports.figures.${sortedOther}`))
    : ({
        name: t('reports.sort'),
        label: t('reports.sort'),
        icon: 'swap-vertical',
      } as const);

  return (
    <View className="self-center bg-canvas" style={{width: tableWidth}}>
      <View className="flex-row rounded-t-card border border-line bg-surface px-3.5">
        <View className="flex-1 flex-row flex-wrap gap-x-4">
          {subjectHeading()}
          {others.length > 0 && <Heading {...more} onPress={onMoreSorts} />}
        </View>
        {columns.map(({figure, width}) => (
          <Heading
            key={figure}
            {...sortedBy(figure, t(`reports.figures.${figure}`))}
            width={others.length > 0 ? LEAST_WIDTH : width}
          />
        ))}
      </View>
    </View>
  );
}
