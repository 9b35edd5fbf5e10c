import {useTranslation} from 'react-i18next';
import type {Column, Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useTax} from '../../hooks/useTax';
import type {ListTableProps} from '../../parts/lists/listTable';
import {useProductColumns} from '../../parts/products/useProductColumns';
import type {ProductFilter} from '../../sync/search';
import type {StockedProduct} from '../../sync/stockLevels';
import {useProductGroups} from '../../sync/useProductGroups';
import {useProductActions} from './useProductActions';
import {useProductCount} from './useProductCount';

type Props = ListTableProps<StockedProduct, 'products'> & {
  filter: ProductFilter;
  ticked?: ReadonlySet<string>;
};

export function ProductsTable({filter, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const tax = useTax();
  const groups = useProductGroups();
  const seesCost = usePermissions().can('seeCost');
  const actionsOf = useProductActions();
  const {code, name, unit, qtyIn} = useProductColumns();
  const count = useProductCount(filter);

  const price = (
    key: 'costPrice' | 'wholesalePrice' | 'retailPrice',
  ): Column<StockedProduct> => ({
    key,
    title: t(`products.${key}`),
    kind: 'figure',
    text: product => product[key] && format.price(product[key]),
  });

  const columns: Columns<StockedProduct> = [
    code,
    name,
    groups.top.length > 0 && {
      key: 'group',
      title: t('groups.one'),
      kind: 'words',
      text: ({groupId}) => groups.pathOf(groupId).pop()?.name,
      tone: () => 'muted',
      spare: 4,
    },
    {
      key: 'barcode',
      title: t('products.barcode'),
      kind: 'fact',
      text: ({barcode}) => barcode,
      tone: () => 'muted',
      spare: 5,
    },
    qtyIn(),
    unit,
    tax.on && {
      key: 'taxRate',
      title: tax.name,
      kind: 'fact',
      text: ({taxRateId}) => tax.labelOf(taxRateId),
      tone: () => 'muted',
      spare: 3,
    },
    seesCost && {...price('costPrice'), spare: 4},
    {...price('wholesalePrice'), spare: 3},
    {...price('retailPrice'), strong: true},
  ];

  return (
    <PagedTable
      {...list}
      label={t('common.places.Products')}
      columns={columns}
      filteredBy={filter}
      actionsOf={list.ticked ? undefined : actionsOf}
      totals={
        count === undefined
          ? undefined
          : {rows: count, label: t('tables.products', counted(count))}
      }
    />
  );
}
