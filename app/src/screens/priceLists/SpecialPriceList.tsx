import type {NamedPrice} from '@stockslip/core/api/prices';
import {specialPriceKey} from '@stockslip/core/prices/specialPrices';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '../../components/inputs/SearchField';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {EmptyState} from '../../components/states/EmptyState';
import type {Columns} from '../../components/table/columns';
import {PagedTable} from '../../components/table/PagedTable';
import {useCount} from '../../hooks/useCount';
import {useDebounced} from '../../hooks/useDebounced';
import {useWide} from '../../hooks/useLayout';
import {SpecialPriceRow} from '../../parts/priceLists/SpecialPriceRow';
import {usePriceText} from '../../parts/priceLists/usePriceText';
import {
  useSpecialPrices,
  type PricesOf,
} from '../../parts/priceLists/useSpecialPrices';
import {NoMatches} from '../../parts/records/NoMatches';

const BY_NAME = {
  sorts: {},
  sorting: {sort: 'name', order: 'asc'},
  onSort() {},
} as const;

interface Props {
  of: PricesOf;
  /** What to say while there are none. */
  about: string;
  /** Above the search. */
  heading: ReactNode;
  filters?: ReactNode;
  open?: (price: NamedPrice) => void;
}

/** All of a list's, a customer's or a product's special prices, with a search. */
export function SpecialPriceList({of, about, heading, filters, open}: Props) {
  const {t} = useTranslation();
  const counted = useCount();
  const wide = useWide();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const {hasMore, ...pages} = useSpecialPrices(of, {q});
  const textOf = usePriceText(of, pages.items);

  const tools = (
    <>
      {heading}
      <ListTools
        search={
          <SearchField
            value={typed}
            onChangeText={setTyped}
            placeholder={t('priceLists.search')}
          />
        }
        filters={filters}
      />
    </>
  );
  const list = {
    ...pages,
    keyOf: specialPriceKey,
    empty: q ? (
      <NoMatches q={q} />
    ) : (
      <EmptyState
        icon="pricetags-outline"
        title={t(`priceLists.none.${of.kind}`)}
        message={about}
      />
    ),
  };

  if (!wide)
    return (
      <PagedList
        {...list}
        header={tools}
        readOnly={!open}
        renderItem={price => (
          <SpecialPriceRow
            text={textOf(price)}
            onPress={open && (() => open(price))}
          />
        )}
      />
    );

  const columns: Columns<NamedPrice> = [
    {
      key: 'name',
      title: t(of.kind === 'product' ? 'common.name' : 'products.one'),
      kind: 'name',
      text: price => textOf(price).name,
      note: price => textOf(price).note,
    },
    {
      key: 'from',
      title: t('priceLists.fromQty'),
      kind: 'figure',
      text: price => textOf(price).from,
    },
    {
      key: 'price',
      title: t('priceLists.price'),
      kind: 'figure',
      text: price => textOf(price).price,
      note: price => textOf(price).tax,
      strong: true,
    },
    {
      key: 'unit',
      title: t('priceLists.unit'),
      kind: 'fact',
      text: price => textOf(price).perUnit,
    },
  ];
  const loaded = pages.items?.length ?? 0;
  return (
    <PagedTable<NamedPrice, string>
      {...list}
      {...BY_NAME}
      toolbar={tools}
      label={t('priceLists.prices')}
      columns={columns}
      filteredBy={{q}}
      totals={{
        rows: hasMore ? undefined : loaded,
        label: t(
          hasMore ? 'priceLists.firstPrices' : 'priceLists.priceCount',
          counted(loaded),
        ),
      }}
      onOpen={price => open?.(price)}
    />
  );
}
