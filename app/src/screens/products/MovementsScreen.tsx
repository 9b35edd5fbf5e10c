import type {MovementFilters} from '@stockslip/core/losses/stockCard';
import {stockCardFileName} from '@stockslip/core/losses/stockCardFile';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useFormat} from '../../hooks/useFormat';
import {useWide} from '../../hooks/useLayout';
import {usePages} from '../../hooks/usePages';
import type {ScreenProps} from '../../navigation/types';
import {useView} from '../../parts/lists/useView';
import {ProductThumb} from '../../parts/products/ProductThumb';
import {joinNotes} from '../../parts/records/joinNotes';
import {RecordHeading} from '../../parts/records/RecordHeading';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {useSheetActions} from '../../parts/reports/useSheetActions';
import {UNKNOWN_QTY, useHeldQty} from '../../parts/stock/useHeldQty';
import {useStockText} from '../../parts/stock/useStockText';
import {request} from '../../services/api';
import {useListMovementsInfiniteQuery} from '../../services/productsApi';
import {useAppDispatch} from '../../store/hooks';
import type {StockedProduct} from '../../sync/stockLevels';
import {useProduct} from '../../sync/useRecords';
import {MovementChips} from './MovementChips';
import {MovementRow} from './MovementRow';
import {MovementsTable} from './MovementsTable';

interface Props {
  product: StockedProduct;
  filters: MovementFilters;
  onChange: (filters: MovementFilters) => void;
}

function Movements({product, filters, onChange}: Props) {
  const {t} = useTranslation();
  const wide = useWide();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const {packsText, unitOf, withUnit} = useStockText();
  const held = useHeldQty()(product, filters.warehouseId);
  const params = {id: product.id};
  const query = useListMovementsInfiniteQuery({params, query: filters});
  // Another warehouse's balances must not stand under this one's chip.
  const movements = usePages({...query, data: query.currentData});
  const exports = useSheetActions(
    options =>
      dispatch(
        request('exportMovements', {params, query: {...filters, ...options}}),
      ),
    options => stockCardFileName(product, options),
  );

  const chips = <MovementChips filters={filters} onChange={onChange} />;
  const picture = <ProductThumb product={product} />;
  const note = joinNotes(product.code, product.spec);
  const list = {
    ...movements,
    keyOf: (_: unknown, index: number) => String(index),
    empty: (
      <EmptyState
        icon="swap-vertical-outline"
        title={t('losses.card.nothing')}
        message={t(
          Object.values(filters).some(Boolean)
            ? 'losses.card.nothingHint'
            : 'products.noMovements',
        )}
      />
    ),
  };

  return (
    <Screen
      title={t('losses.stockCard')}
      menu={exports}
      scroll={false}
      span="full"
    >
      {wide ? (
        <MovementsTable
          {...list}
          filters={filters}
          totals={{
            label: t('losses.card.heldNow'),
            note: held && packsText(product, held),
            figures: {
              balance: held ? withUnit(held, product.unit) : UNKNOWN_QTY,
            },
          }}
          toolbar={
            <>
              <RecordHeading
                picture={picture}
                name={product.name}
                note={note}
              />
              {chips}
            </>
          }
        />
      ) : (
        <PagedList
          {...list}
          header={
            <>
              <ListRow
                leading={picture}
                title={product.name}
                subtitle={joinNotes(note, held && packsText(product, held))}
                value={held ? format.qty(held) : UNKNOWN_QTY}
                valueNote={t('losses.card.unitsNow', {
                  unit: unitOf(held ?? '0', product.unit),
                })}
              />
              {chips}
            </>
          }
          renderItem={movement => (
            <MovementRow
              movement={movement}
              inOneWarehouse={Boolean(filters.warehouseId)}
            />
          )}
        />
      )}
    </Screen>
  );
}

/** A product's stock card. */
export function MovementsScreen({route: {params}}: ScreenProps<'Movements'>) {
  const {t} = useTranslation();
  const [{warehouseId, from, to}, change] = useView(params);
  return (
    <RecordScreen title={t('losses.stockCard')} query={useProduct(params.id)}>
      {product => (
        <Movements
          product={product}
          filters={{warehouseId, from, to}}
          onChange={change}
        />
      )}
    </RecordScreen>
  );
}
