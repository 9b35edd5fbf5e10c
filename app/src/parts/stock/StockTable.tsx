import {isZero} from '@stockslip/core/numbers/decimal';
import type {StockLevel} from '@stockslip/core/records/stock';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {SmallTable} from '../../components/table/SmallTable';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useWarehouses} from '../../sync/useLists';
import {useFirstPull} from '../../sync/useSync';

/** A product's stock in each warehouse. */
export function StockTable({levels}: {levels: StockLevel[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can} = usePermissions();
  const warehouses = useWarehouses();
  const {done} = useFirstPull();

  const rows = warehouses.flatMap(({id, name, active}) => {
    const level = levels.find(({warehouseId}) => warehouseId === id);
    if (!level || (!active && isZero(level.qty))) return [];
    return {...level, id, name};
  });
  if (rows.length === 0)
    return (
      <Text tone="muted">{t(done ? 'stock.never' : 'lists.pulling')}</Text>
    );

  const qty = {
    title: t('stock.qty'),
    text: (level: StockLevel) => format.qty(level.qty),
  };
  const costs = [
    {
      title: t('stock.cost'),
      text: ({avgCost}: StockLevel) => avgCost && format.price(avgCost),
    },
    {
      title: t('stock.value'),
      text: ({value}: StockLevel) => value && format.amount(value),
    },
  ];

  return (
    <SmallTable
      label={t('stock.byWarehouse')}
      rows={rows}
      name={{title: t('stock.warehouse'), text: ({name}) => name}}
      figures={can('seeCost') ? [qty, ...costs] : [qty]}
    />
  );
}
