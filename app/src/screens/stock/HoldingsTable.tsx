import {isZero, sum, ZERO} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import type {ListTableProps} from '../../parts/lists/listTable';
import {useProductColumns} from '../../parts/products/useProductColumns';
import {UNKNOWN_QTY, useHeldQty} from '../../parts/stock/useHeldQty';
import {useStockStatus} from '../../parts/stock/useStockStatus';
import {useStockText} from '../../parts/stock/useStockText';
import type {Catalogue} from '../../sync/catalogue';
import type {ProductFilter} from '../../sync/search';
import {
  levelsIn,
  PROMISES,
  promisedIn,
  type StockedProduct,
} from '../../sync/stockLevels';
import {useWarehousesInUse} from '../../sync/useLists';
import {PRODUCTS} from '../../sync/useSearch';
import {useTotals} from '../../sync/useTotals';

type Props = ListTableProps<StockedProduct, 'products'> & {
  filter: ProductFilter;
};

const countOnly = async (
  catalogue: Catalogue,
  filter: ProductFilter,
): Promise<{count: number; value?: string}> => ({
  count: await catalogue.countProducts(filter),
});

const withValue: typeof countOnly = async (catalogue, filter) => ({
  ...(await countOnly(catalogue, filter)),
  value: await catalogue.stockValue(filter),
});

/** Each product's stock, with a column for every warehouse where all of those fit. */
export function HoldingsTable({filter, ...list}: Props) {
  'use memo';
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const seesCost = usePermissions().can('seeCost');
  const warehouses = useWarehousesInUse();
  const heldQty = useHeldQty();
  const statusOf = useStockStatus();
  const {packsText} = useStockText();
  const {code, name, unit, qtyIn} = useProductColumns();
  const totals = useTotals(PRODUCTS, filter, seesCost ? withValue : countOnly);
  const {heldIn} = filter;
  const apart = heldIn || warehouses.length < 2 ? [] : warehouses;

  const columns: Columns<StockedProduct> = [
    code,
    name,
    Boolean(list.items?.some(({shelf}) => shelf)) && {
      key: 'shelf',
      title: t('groups.shelf'),
      kind: 'fact',
      text: ({shelf}) => shelf,
      tone: () => 'muted',
      spare: 4,
    },
    {
      key: 'status',
      title: t('documents.filters.status'),
      kind: 'fact',
      text: product => statusOf(product)?.label,
      tone: product => statusOf(product)?.tone,
    },
    {
      key: 'minStock',
      title: t('products.minStock'),
      kind: 'figure',
      text: ({minStock}) => minStock && format.qty(minStock),
      tone: () => 'muted',
      spare: 4,
    },
    ...apart.map(warehouse => ({
      ...qtyIn(warehouse.id),
      key: warehouse.id,
      title: warehouse.name,
      spare: 3,
    })),
    {
      ...qtyIn(heldIn),
      strong: true,
      note: product => {
        const qty = heldQty(product, heldIn);
        return qty && packsText(product, qty);
      },
    },
    ...PROMISES.map((key): Columns<StockedProduct>[number] => {
      const qtyOf = ({stock}: StockedProduct) =>
        promisedIn(levelsIn(stock, heldIn), key);
      return (
        Boolean(list.items?.some(product => !isZero(qtyOf(product)))) && {
          key,
          title: t(`orders.columns.${key}`),
          kind: 'figure',
          text: product =>
            !isZero(qtyOf(product)) && format.qty(qtyOf(product)),
          tone: () => 'accent',
          spare: 1,
        }
      );
    }),
    unit,
    seesCost && {
      key: 'value',
      title: t('stock.value'),
      kind: 'figure',
      text: product =>
        heldQty(product)
          ? format.amount(
              sum(levelsIn(product.stock, heldIn), ({value}) => value ?? ZERO),
            )
          : UNKNOWN_QTY,
    },
  ];

  return (
    <PagedTable
      {...list}
      label={t('common.places.Stock')}
      columns={columns}
      filteredBy={filter}
      totals={
        totals && {
          rows: totals.count,
          label: t('tables.products', counted(totals.count)),
          // Quantities are in different units, and so have no sum.
          figures: {value: totals.value && format.amount(totals.value)},
        }
      }
    />
  );
}
