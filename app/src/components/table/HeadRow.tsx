import type {Sorting} from '@stockslip/core/lists/sorting';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';
import {boxOf} from './Cell';
import type {SizedColumn} from './columns';
import {ARROWS, pressed, type Sorts} from './sorting';

const SPOKEN = {asc: 'ascending', desc: 'descending'} as const;

export interface SortProps<Sort extends string> {
  /** By the keys of their columns. */
  sorts: Sorts<Sort>;
  sorting: Sorting<Sort>;
  /** Left out where the rows have only one order. */
  onSort?: (sorting: Sorting<Sort>) => void;
}

interface Props<Row, Sort extends string> extends SortProps<Sort> {
  columns: SizedColumn<Row>[];
  withMenu: boolean;
  withTicks: boolean;
}

export function HeadRow<Row, Sort extends string>({
  columns,
  withMenu,
  withTicks,
  sorts,
  sorting,
  onSort,
}: Props<Row, Sort>) {
  const {t} = useTranslation();

  function heading(column: SizedColumn<Row>) {
    const sort = column.key as Sort;
    const firstOrder = sorts[sort];
    const order = sort === sorting.sort ? sorting.order : undefined;
    const atRight = column.kind === 'figure';
    const tone = order ? 'accent' : 'muted';
    const arrow = order && <Icon name={ARROWS[order]} size={11} tone={tone} />;
    const box = 'min-h-11 justify-center rounded-lg px-2';
    const title = (
      <Text
        variant="label"
        tone={tone}
        className={atRight ? 'text-right' : undefined}
      >
        {atRight && arrow}
        {column.title}
        {!atRight && arrow}
      </Text>
    );

    return (
      <View
        key={sort}
        role="columnheader"
        aria-sort={order && SPOKEN[order]}
        style={boxOf(column)}
      >
        {firstOrder && onSort ? (
          <Tap
            className={box}
            onPress={() => onSort(pressed(sorting, sort, firstOrder))}
          >
            {title}
          </Tap>
        ) : (
          <View className={box}>{title}</View>
        )}
      </View>
    );
  }

  return (
    <View role="row" aria-rowindex={1} className="flex-row items-center px-2">
      {withTicks && (
        <View
          role="columnheader"
          aria-label={t('common.choose')}
          className="w-11"
        />
      )}
      {columns.map(heading)}
      {withMenu && (
        <View
          role="columnheader"
          aria-label={t('common.moreActions')}
          className="w-11"
        />
      )}
    </View>
  );
}
