import {isZero} from '@stockslip/core/numbers/decimal';
import type {StockLevel} from '@stockslip/core/records/stock';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {DetailRow} from '../../components/cards/DetailRow';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useWarehouses} from '../../sync/useLists';
import {useFirstPull} from '../../sync/useSync';

/** Figures are tabular, so a column's width follows from its longest text. */
const CHARACTER_WIDTH = 9;
const COLUMN_GAP = 10;
const NARROWEST_NAME = 72;
/** The screen's gutters and the card's padding. */
const MARGINS = 62;

interface Row {
  name: string;
  cells: (string | undefined)[];
}

function TableRow({
  name,
  cells,
  widths,
  head,
}: Row & {widths: number[]; head?: boolean}) {
  const cell = head
    ? ({role: 'columnheader', variant: 'label'} as const)
    : ({role: 'cell'} as const);
  return (
    <View role="row" className="flex-row">
      <Text {...cell} numberOfLines={head ? 1 : 3} className="flex-1">
        {name}
      </Text>
      {widths.map((minWidth, column) => (
        <Text key={column} {...cell} className="text-right" style={{minWidth}}>
          {cells[column]}
        </Text>
      ))}
    </View>
  );
}

/** A product's stock in each warehouse. Figures too wide for a table are listed one under another. */
export function StockTable({levels}: {levels: StockLevel[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can} = usePermissions();
  const warehouses = useWarehouses();
  const {done} = useFirstPull();
  const {width, fontScale} = useWindowDimensions();

  const rows = warehouses.flatMap(({id, name, active}) => {
    const level = levels.find(({warehouseId}) => warehouseId === id);
    if (!level || (!active && isZero(level.qty))) return [];
    const {qty, avgCost, value} = level;
    const cells = [
      format.qty(qty),
      avgCost && format.price(avgCost),
      value && format.amount(value),
    ];
    return {id, name, cells};
  });
  if (rows.length === 0)
    return (
      <Text tone="muted">{t(done ? 'stock.never' : 'lists.pulling')}</Text>
    );

  const headings = can('seeCost')
    ? [t('stock.qty'), t('stock.cost'), t('stock.value')]
    : [t('stock.qty')];
  const widths = headings.map((heading, column) => {
    const lengths = rows.map(({cells}) => cells[column]?.length ?? 0);
    return (
      Math.max(heading.length, ...lengths) * CHARACTER_WIDTH * fontScale +
      COLUMN_GAP
    );
  });
  const needed = widths.reduce(
    (sum, each) => sum + each,
    NARROWEST_NAME * fontScale,
  );

  return needed <= width - MARGINS ? (
    <View role="table" aria-label={t('stock.byWarehouse')} className="gap-1.5">
      <TableRow
        head
        name={t('stock.warehouse')}
        cells={headings}
        widths={widths}
      />
      {rows.map(row => (
        <TableRow key={row.id} {...row} widths={widths} />
      ))}
    </View>
  ) : (
    <View className="gap-2">
      {rows.map(({id, name, cells}) => (
        <View key={id}>
          <Text variant="strong">{name}</Text>
          {headings.map((heading, column) => (
            <DetailRow
              key={heading}
              label={heading}
              value={cells[column] ?? ''}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
