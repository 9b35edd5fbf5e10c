import {useNavigation} from '@react-navigation/native';
import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../components/basics/Divider';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {Card} from '../../components/cards/Card';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {HeldBatches} from '../../parts/batches/HeldBatches';
import {ProductThumb} from '../../parts/products/ProductThumb';
import {joinNotes} from '../../parts/records/joinNotes';
import {PromisedStock} from '../../parts/stock/PromisedStock';
import {StockBadge} from '../../parts/stock/StockBadge';
import {StockTable} from '../../parts/stock/StockTable';
import {StockUpdated} from '../../parts/stock/StockUpdated';
import {UNKNOWN_QTY, useHeldQty} from '../../parts/stock/useHeldQty';
import {useStockText} from '../../parts/stock/useStockText';
import type {StockedProduct} from '../../sync/stockLevels';
import {StockLinks} from './StockLinks';

interface Props {
  product: StockedProduct;
  /** The warehouse whose quantity heads the card. With none, the total does. */
  warehouseId?: string;
  expanded: boolean;
  /** Null closes the card. */
  onExpand: (id: string | null) => void;
}

/** What is held of one product. Opened, it gives each warehouse's part. */
export const HoldingCard = memo(function HoldingCard({
  product,
  warehouseId,
  expanded,
  onExpand,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {packsText, unitOf} = useStockText();
  const heldQty = useHeldQty();
  const qty = heldQty(product, warehouseId);

  return (
    <Card flush label={product.name}>
      <Tap
        aria-expanded={expanded}
        onPress={() => onExpand(expanded ? null : product.id)}
      >
        <ListRow
          bare
          leading={<ProductThumb product={{photoUrl: product.photoUrl}} />}
          title={product.name}
          subtitle={joinNotes(
            product.code,
            product.spec,
            product.shelf && t('groups.onShelf', {shelf: product.shelf}),
            qty && packsText(product, qty),
          )}
          badge={<StockBadge product={product} />}
          value={qty ? format.qty(qty) : UNKNOWN_QTY}
          valueTone={qty && dec(qty).lt(ZERO) ? 'bad' : 'ink'}
          valueNote={unitOf(qty ?? '0', product.unit)}
        />
        <PromisedStock
          levels={product.stock}
          warehouseId={warehouseId}
          className="-mt-2 px-3.5 pb-3"
        />
      </Tap>
      {expanded && (
        <View className="px-3.5">
          <Divider className="mb-2.5" />
          <StockTable levels={product.stock} />
          <HeldBatches product={product} />
          <StockLinks product={product} warehouseId={warehouseId} />
          <View className="flex-row items-center gap-3">
            <StockUpdated levels={product.stock} />
            <Tap
              className="ml-auto flex-row items-center gap-0.5"
              onPress={() =>
                navigation.navigate('ProductDetail', {id: product.id})
              }
            >
              <Text variant="caption" weight="semibold" tone="accent">
                {t('stock.details')}
              </Text>
              <Icon name="chevron-forward" size={14} tone="accent" />
            </Tap>
          </View>
        </View>
      )}
    </Card>
  );
});
