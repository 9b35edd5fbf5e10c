import type {Sort, Sorting} from '@stockslip/core/reports/columns';
import {
  subjectSortOf,
  type ReportDefinition,
} from '@stockslip/core/reports/definitions';
import {firstOrderOf} from '@stockslip/core/reports/request';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Tap} from '../../../components/Tap';
import {Text} from '../../../components/Text';
import {classes} from '../../../theme/classes';
import {Cells} from './Cells';
import type {TableLayout} from './layout';
import {useRowText} from './useRowText';

const ARROWS = {asc: 'arrow-up', desc: 'arrow-down'} as const;
const REVERSED = {asc: 'desc', desc: 'asc'} as const;

interface Props {
  report: ReportDefinition;
  layout: TableLayout;
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
}

export function TableHead({report, layout, sorting, onSort}: Props) {
  const {t} = useTranslation();
  const text = useRowText(report);

  function heading(sort: Sort, name: string, alignment?: string) {
    const order = sort === sorting.sort ? sorting.order : undefined;
    return (
      <Tap
        aria-label={t(order ? `reports.sorted.${order}` : 'reports.sortBy', {
          name,
        })}
        onPress={() =>
          onSort({
            sort,
            order: order ? REVERSED[order] : firstOrderOf(report, sort),
          })
        }
        className={classes('flex-row items-center gap-0.5', alignment)}
      >
        <Text
          variant="small"
          tone={order ? 'accent' : 'muted'}
          className="shrink text-right"
        >
          {name}
        </Text>
        {order && <Icon name={ARROWS[order]} size={12} tone="accent" />}
      </Tap>
    );
  }

  return (
    <View className="bg-canvas">
      <View className="rounded-t-card border border-line bg-surface px-3.5">
        <Cells
          layout={layout}
          subject={heading(subjectSortOf(report), text.heading)}
          cell={figure =>
            heading(figure, t(`reports.figures.${figure}`), 'justify-end')
          }
        />
      </View>
    </View>
  );
}
