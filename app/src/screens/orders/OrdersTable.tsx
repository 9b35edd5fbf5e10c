import type {SortOf} from '@stockslip/core/lists/sorting';
import {dec, sum} from '@stockslip/core/numbers/decimal';
import {isPartDelivered} from '@stockslip/core/orders/due';
import type {Order} from '@stockslip/core/orders/order';
import {present} from '@stockslip/core/printouts/printout';
import {useTranslation} from 'react-i18next';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import type {ListTableProps} from '../../parts/lists/listTable';
import {
  sortedRows,
  wordOrderIn,
  type Comparison,
} from '../../parts/lists/sortedRows';
import {useOrderText} from '../../parts/orders/useOrderText';
import type {OrderActions} from './useOrderActions';
import type {Shown} from './useShownOrders';

type Props = ListTableProps<Order, 'orders'> & {
  shown: Shown;
  actionsOf: OrderActions;
};
const NO_SORTS = {} as Props['sorts'];

/** The open orders are all on the device, so they are sorted and added up here. Finished ones come newest first. */
export function OrdersTable({items, shown, actionsOf, ...list}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const {standingOf} = useOrderText();
  const finished = shown === 'finished';

  const byWords = wordOrderIn<Order>(language);
  const comparisons: Record<SortOf<'orders'>, Comparison<Order>> = {
    due: byWords(({dueDate}) => dueDate ?? '9999'),
    number: byWords(({number}) => number),
    partner: byWords(({partnerName}) => partnerName),
    driver: byWords(({driverName}) => driverName ?? ''),
    total: (a, b) => dec(a.total).cmp(b.total),
  };

  const columns: Columns<Order> = [
    {
      key: finished ? 'status' : 'due',
      title: t(finished ? 'documents.filters.status' : 'orders.dueDate'),
      kind: 'fact',
      text: order => standingOf(order).label,
      tone: order => standingOf(order).tone,
      note: order => isPartDelivered(order) && t('orders.inPart'),
    },
    {
      key: 'number',
      title: t('orders.one'),
      kind: 'fact',
      text: ({number}) => number,
      tone: () => 'muted',
      spare: 1,
    },
    {
      key: 'partner',
      title: t('partners.one'),
      kind: 'name',
      text: ({partnerName}) => partnerName,
      note: ({reference}) => reference,
    },
    shown !== 'supplier' && {
      key: 'driver',
      title: t('orders.driver.label'),
      kind: 'words',
      text: ({driverName}) => driverName,
      spare: 2,
    },
    {
      key: 'warehouse',
      title: t('editor.fields.warehouse'),
      kind: 'words',
      text: ({warehouseName}) => warehouseName,
      tone: () => 'muted',
      spare: 4,
    },
    {
      key: 'lines',
      title: t('tables.lines'),
      kind: 'figure',
      text: ({lines}) => String(lines.length),
      spare: 3,
    },
    {
      key: 'total',
      title: t('common.total'),
      kind: 'figure',
      strong: true,
      text: ({total}) => format.amount(total),
    },
  ];

  return (
    <PagedTable
      {...list}
      sorts={finished ? NO_SORTS : list.sorts}
      items={finished ? items : sortedRows(items, comparisons, list.sorting)}
      label={t('orders.title')}
      columns={columns}
      filteredBy={{shown}}
      actionsOf={order => present(...Object.values(actionsOf(order)))}
      totals={
        finished
          ? {label: t('orders.shown.finished')}
          : items && {
              rows: items.length,
              label: t('orders.count', {count: items.length}),
              figures: {total: format.amount(sum(items, one => one.total))},
            }
      }
    />
  );
}
