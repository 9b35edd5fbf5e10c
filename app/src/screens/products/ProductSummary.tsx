import {packPrice} from '@stockslip/core/records/packs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/cards/Card';
import {FigureCard} from '../../components/cards/FigureCard';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {useTax} from '../../hooks/useTax';
import {HeldBatches} from '../../parts/batches/HeldBatches';
import {ProductThumb} from '../../parts/products/ProductThumb';
import {FactsCard} from '../../parts/records/FactsCard';
import {joinNotes} from '../../parts/records/joinNotes';
import {RecordHeading} from '../../parts/records/RecordHeading';
import {PromisedStock} from '../../parts/stock/PromisedStock';
import {StockBadge} from '../../parts/stock/StockBadge';
import {StockTable} from '../../parts/stock/StockTable';
import {StockUpdated} from '../../parts/stock/StockUpdated';
import {UNKNOWN_QTY, useHeldQty} from '../../parts/stock/useHeldQty';
import {useStockText} from '../../parts/stock/useStockText';
import {usePriceNote} from '../../parts/tax/usePriceNote';
import type {StockedProduct} from '../../sync/stockLevels';
import {useProductGroups} from '../../sync/useProductGroups';
import {usePartner} from '../../sync/useRecords';

export function ProductSummary({product}: {product: StockedProduct}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {packsText, unitOf, withUnit} = useStockText();
  const priceNote = usePriceNote();
  const tax = useTax();
  const heldQty = useHeldQty();
  const groups = useProductGroups();
  const supplier = usePartner(product.supplierId).data;
  const {unit, stock, costPrice, minStock, maxStock} = product;
  const total = heldQty(product);

  return (
    <>
      <RecordHeading
        picture={
          <ProductThumb
            product={product}
            size={product.photoUrl ? 'lg' : 'md'}
          />
        }
        name={product.name}
        note={joinNotes(product.code, product.spec)}
        badges={<StockBadge product={product} />}
      />
      <View className="flex-row flex-wrap gap-2.5">
        {!product.service && (
          <FigureCard
            label={t('products.inStock')}
            value={total ? format.qty(total) : UNKNOWN_QTY}
            note={joinNotes(
              unitOf(total || '0', unit),
              total && packsText(product, total),
            )}
          />
        )}
        <FigureCard
          label={t('products.retailPrice')}
          value={format.money(product.retailPrice)}
          note={joinNotes(
            t('products.perUnit', {unit}),
            priceNote('retailPrice'),
          )}
        />
      </View>
      {!product.service && stock.length > 0 && (
        <Card className="gap-2">
          <StockTable levels={stock} />
          <PromisedStock levels={stock} />
          <HeldBatches product={product} />
          <StockUpdated levels={stock} />
        </Card>
      )}
      <FactsCard
        title={t('products.details')}
        facts={[
          [
            t('products.wholesalePrice'),
            joinNotes(
              format.amount(product.wholesalePrice),
              priceNote('wholesalePrice'),
            ),
          ],
          [
            t('products.costPrice'),
            costPrice &&
              joinNotes(format.price(costPrice), priceNote('costPrice')),
          ],
          [
            t('tax.rate', {tax: tax.name}),
            tax.on && tax.labelOf(product.taxRateId),
          ],
          [t('products.barcode'), product.barcode],
          [t('groups.one'), groups.labelOf(product.groupId)],
          [t('groups.supplier'), supplier?.name],
          [t('groups.shelf'), product.shelf],
          [t('groups.saleUnit'), product.saleUnit],
          [t('groups.purchaseUnit'), product.purchaseUnit],
          [t('products.minStock'), minStock && withUnit(minStock, unit)],
          [t('products.maxStock'), maxStock && withUnit(maxStock, unit)],
        ]}
      />
      <SettingsGroup title={t('products.packs')}>
        {product.packs.map(pack => (
          <ListRow
            key={pack.unit}
            bare
            title={`${withUnit('1', pack.unit)} = ${withUnit(pack.factor, unit)}`}
            subtitle={pack.barcode}
            value={format.money(packPrice(product, pack, 'retailPrice'))}
            valueNote={t('products.atWholesale', {
              price: format.amount(packPrice(product, pack, 'wholesalePrice')),
            })}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
