import type {StockLevel} from '@stockslip/core/api/stock';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useWarehouses} from '../../sync/useLists';
import {useSyncStatus} from '../../sync/useSync';

/** Figures are tabular, so a column's width follows from its longest text. */
const CHARACTER_WIDTH = 9;
const NARROWEST_COLUMN = 5;

/** A product's stock in each warehouse. Figures too wide to stand beside the name go under it. */
export function StockTable({levels}: {levels: StockLevel[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can} = usePermissions();
  const {fontScale} = useWindowDimensions();

  const rows = useWarehouses().flatMap(({id, name, active}) => {
    const level = levels.find(({warehouseId}) => warehouseId === id);
    if (!level || (!active && isZero(level.qty))) return [];
    const {qty, avgCost, value} = level;
    const costs =
      avgCost && value ? [format.price(avgCost), format.amount(value)] : [];
    return {id, name, cells: [format.qty(qty), ...costs]};
  });
  if (rows.length === 0) return <Text tone="muted">{t('stock.never')}</Text>;

  const head = {
    id: 'head',
    name: t('stock.warehouse'),
    cells: [
      t('stock.qty'),
      ...(can('seeCost') ? [t('stock.cost'), t('stock.value')] : []),
    ],
  };
  const widths = head.cells.map((_, column) => {
    const lengths = [head, ...rows].map(row => row.cells[column]?.length ?? 0);
    return Math.max(NARROWEST_COLUMN, ...lengths) * CHARACTER_WIDTH * fontScale;
  });

  return (
    <View role="table" aria-label={t('stock.byWarehouse')} className="gap-1.5">
      {[head, ...rows].map(row => {
        const cell =
          row === head
            ? ({role: 'columnheader', variant: 'label'} as const)
            : ({role: 'cell'} as const);
        return (
          <View
            key={row.id}
            role="row"
            className="flex-row flex-wrap gap-x-2.5"
          >
            <Text {...cell} className="shrink grow basis-24">
              {row.name}
            </Text>
            <View className="ml-auto shrink flex-row flex-wrap justify-end gap-x-2.5">
              {widths.map((minWidth, column) => (
                <Text
                  {...cell}
                  key={column}
                  className="text-right"
                  style={{minWidth}}
                >
                  {row.cells[column]}
                </Text>
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}

export function StockUpdated({levels}: {levels: StockLevel[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  // The status changes at least once a minute, which keeps "2 minutes ago" true.
  useSyncStatus();
  const latest = levels
    .map(level => level.updatedAt)
    .sort()
    .at(-1);
  if (!latest) return null;
  return (
    <Text variant="caption" className="shrink">
      {t('stock.updated', {when: format.ago(latest)})}
    </Text>
  );
}
