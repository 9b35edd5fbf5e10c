import type {
  MovementFilters,
  StockMovement,
} from '@stockslip/core/losses/stockCard';
import {ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import type {ListProps} from '../../components/lists/ListFrame';
import type {Columns, Totals} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useAppNavigation} from '../../navigation/types';
import {useMovementText} from './useMovementText';

type Props = ListProps<StockMovement> & {
  filters: MovementFilters;
  totals: Totals;
};

export function MovementsTable({filters, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormat();
  const {can} = usePermissions();
  const text = useMovementText();

  const columns: Columns<StockMovement> = [
    {
      key: 'date',
      title: t('reports.subjects.date'),
      kind: 'fact',
      text: text.date,
    },
    {
      key: 'what',
      title: t('losses.movement'),
      kind: 'name',
      text: text.what,
      note: row => row.note,
      strong: true,
    },
    {
      key: 'number',
      title: t('reports.subjects.document'),
      kind: 'fact',
      text: row => row.number,
    },
    {key: 'party', title: t('losses.party'), kind: 'words', text: text.party},
    text.severalWarehouses &&
      !filters.warehouseId && {
        key: 'warehouse',
        title: t('reports.subjects.warehouse'),
        kind: 'words',
        text: text.warehouse,
      },
    {
      key: 'staff',
      title: t('losses.postedBy'),
      kind: 'words',
      text: row => row.staffName,
      spare: 1,
    },
    can('seeCost') && {
      key: 'value',
      title: t('reports.figures.value'),
      kind: 'figure',
      text: ({value}) => value && format.amount(value),
      tone: () => 'muted',
      spare: 2,
    },
    {
      key: 'qty',
      title: t('reports.figures.qty'),
      kind: 'figure',
      text: text.qty,
      tone: text.tone,
    },
    {
      key: 'balance',
      title: t('losses.balance'),
      kind: 'figure',
      text: text.balance,
      tone: ({balance}) => (ZERO.gt(balance) ? 'bad' : undefined),
      strong: true,
    },
  ];

  return (
    <PagedTable
      {...list}
      label={t('losses.stockCard')}
      columns={columns}
      filteredBy={filters}
      sorts={{}}
      sorting={{sort: 'date', order: 'desc'}}
      onOpen={({documentId: id}) =>
        id && navigation.push('DocumentDetail', {id})
      }
    />
  );
}
