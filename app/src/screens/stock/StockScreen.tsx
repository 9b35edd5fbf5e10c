import {listSorts} from '@stockslip/core/lists/sorting';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useWide} from '../../hooks/useLayout';
import type {ScreenProps} from '../../navigation/types';
import {GroupFilter} from '../../parts/groups/GroupFilter';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
import {NoProducts} from '../../parts/products/NoProducts';
import {ProductSearchField} from '../../parts/products/ProductSearchField';
import {CopyAge} from '../../parts/records/CopyAge';
import {NoMatches} from '../../parts/records/NoMatches';
import {SyncProgress} from '../../parts/records/SyncProgress';
import type {StockedProduct} from '../../sync/stockLevels';
import {useWarehousesInUse} from '../../sync/useLists';
import {useRecordCounts} from '../../sync/useRecords';
import {useProductSearch} from '../../sync/useSearch';
import {HoldingCard} from './HoldingCard';
import {HoldingsTable} from './HoldingsTable';
import {ALL, LOW, StockChips} from './StockChips';
import {useBatchMenu} from './useBatchMenu';

export function StockScreen({route}: ScreenProps<'Stock'>) {
  'use memo';
  const {t} = useTranslation();
  const wide = useWide();
  const [view, change] = useView(route.params);
  const {open, opened} = useDetail(view, change, 'ProductDetail');
  const {q = '', show: chip, groupId, sort, order} = view;
  /** Null once the user has closed a card. Until they touch one, a lone result is open. */
  const [chosenId, setChosenId] = useState<string | null>();

  const batchMenu = useBatchMenu();
  const warehouses = useWarehousesInUse();
  const heldIn = warehouses.find(({id}) => id === chip)?.id;
  const low = chip === LOW;
  const filter = {
    q,
    heldIn,
    low,
    groupId,
    goodsOnly: true,
    active: low || 'orHolding',
  } as const;
  const search = useProductSearch({...filter, sort, order});
  const noProducts = useRecordCounts().data?.products === 0;

  const loneId = search.items?.length === 1 ? search.items[0]?.id : null;
  const expandedId = chosenId === undefined ? loneId : chosenId;

  function empty() {
    if (noProducts) return <NoProducts />;
    if (q.trim() || (groupId && !low)) return <NoMatches q={q} />;
    return low ? (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="good"
        title={t('stock.nothingLow')}
        message={t('stock.nothingLowHint')}
      />
    ) : (
      <EmptyState
        icon="cube-outline"
        title={t('stock.nothingHeld')}
        message={t('stock.nothingHeldHint')}
      />
    );
  }

  const card = (product: StockedProduct) => (
    <HoldingCard
      product={product}
      warehouseId={heldIn}
      expanded={product.id === expandedId}
      onExpand={setChosenId}
    />
  );

  const toolbar = (
    <>
      <ListTools
        search={
          <ProductSearchField
            value={q}
            onChangeText={typed => {
              change({q: typed});
              setChosenId(undefined);
            }}
            onFound={({id, code}) => {
              change({q: code, show: undefined, groupId: undefined, open: id});
              setChosenId(id);
            }}
          />
        }
        filters={
          !noProducts && (
            <StockChips
              warehouses={warehouses}
              value={heldIn ?? (low ? LOW : ALL)}
              onChange={to => change({show: to === ALL ? undefined : to})}
            >
              <GroupFilter
                value={groupId}
                onChange={to => change({groupId: to})}
              />
            </StockChips>
          )
        }
      />
      <SyncProgress />
      <CopyAge />
    </>
  );
  const list = {...search, keyOf: idOf, toolbar, empty: empty()};

  return (
    <Screen
      title={t('common.places.Stock')}
      menu={batchMenu}
      scroll={false}
      span="full"
    >
      {wide ? (
        <HoldingsTable
          {...list}
          {...opened}
          {...sortable(listSorts.products, view, change)}
          filter={filter}
          onOpen={({id}) => open(id)}
        />
      ) : (
        <PagedList {...list} renderItem={card} />
      )}
    </Screen>
  );
}
