import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {NoProducts} from '../../parts/products/NoProducts';
import {ProductSearchField} from '../../parts/products/ProductSearchField';
import {CopyAge} from '../../parts/records/CopyAge';
import {NoMatches} from '../../parts/records/NoMatches';
import {SyncProgress} from '../../parts/records/SyncProgress';
import {useWarehousesInUse} from '../../sync/useLists';
import {useRecordCounts} from '../../sync/useRecords';
import {useProductSearch} from '../../sync/useSearch';
import {StockCard} from './StockCard';
import {ALL, LOW, StockChips} from './StockChips';

export function StockScreen() {
  'use memo';
  const {t} = useTranslation();
  const [q, setQ] = useState('');
  const [chip, setChip] = useState(ALL);
  /** Null once the user has closed a card. Until they touch one, a lone result is open. */
  const [chosenId, setChosenId] = useState<string | null>();

  const warehouses = useWarehousesInUse();
  const heldIn = warehouses.find(({id}) => id === chip)?.id;
  const low = chip === LOW;
  const search = useProductSearch({
    q,
    heldIn,
    low,
    goodsOnly: true,
    active: low || 'orHolding',
  });
  const noProducts = useRecordCounts().data?.products === 0;

  const loneId = search.items?.length === 1 ? search.items[0]?.id : null;
  const expandedId = chosenId === undefined ? loneId : chosenId;

  function empty() {
    if (noProducts) return <NoProducts />;
    if (q.trim()) return <NoMatches q={q} />;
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

  return (
    <Screen title={t('common.places.Stock')} scroll={false}>
      <PagedList
        {...search}
        toolbar={
          <>
            <ProductSearchField
              value={q}
              onChangeText={text => {
                setQ(text);
                setChosenId(undefined);
              }}
              onFound={product => {
                setQ(product.code);
                setChip(ALL);
                setChosenId(product.id);
              }}
            />
            {!noProducts && (
              <StockChips
                warehouses={warehouses}
                value={heldIn ?? (low ? LOW : ALL)}
                onChange={setChip}
              />
            )}
            <SyncProgress />
            <CopyAge />
          </>
        }
        keyOf={product => product.id}
        renderItem={product => (
          <StockCard
            product={product}
            warehouseId={heldIn}
            expanded={product.id === expandedId}
            onExpand={setChosenId}
          />
        )}
        empty={empty()}
      />
    </Screen>
  );
}
