import type {Product} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/buttons/ActionButton';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../navigation/types';
import {NoProducts} from '../../parts/products/NoProducts';
import {ProductSearchField} from '../../parts/products/ProductSearchField';
import {ProductThumb} from '../../parts/products/ProductThumb';
import {useNewProductActions} from '../../parts/products/useNewProductActions';
import {CopyAge} from '../../parts/records/CopyAge';
import {joinNotes} from '../../parts/records/joinNotes';
import {NoMatches} from '../../parts/records/NoMatches';
import {SyncProgress} from '../../parts/records/SyncProgress';
import {useHeldQty} from '../../parts/stock/useHeldQty';
import {useStockText} from '../../parts/stock/useStockText';
import type {StockedProduct} from '../../sync/stockLevels';
import {useRecordCounts} from '../../sync/useRecords';
import {useProductSearch} from '../../sync/useSearch';
import {useProductActions} from './useProductActions';

export function ProductsScreen({navigation}: ScreenProps<'Products'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const heldQty = useHeldQty();
  const add = useNewProductActions();
  const actionsFor = useProductActions();
  const [q, setQ] = useState('');
  const [active, setActive] = useState(true);
  const search = useProductSearch({q, active});
  const noProducts = !useRecordCounts().data?.products;

  const open = ({id}: Product) => navigation.navigate('ProductDetail', {id});
  const createWith = (barcode: string) =>
    navigation.navigate('ProductForm', {barcode});

  function stockOf(product: StockedProduct) {
    if (product.service) return t('products.service');
    const qty = heldQty(product);
    return qty && withUnit(qty, product.unit);
  }

  return (
    <Screen
      title={t('common.places.Products')}
      scroll={false}
      menu={add && !noProducts ? [add.import, add.service] : undefined}
      floating={add && !noProducts && <ActionButton {...add.create} />}
    >
      <PagedList
        {...search}
        toolbar={
          <>
            <ProductSearchField
              value={q}
              onChangeText={setQ}
              onFound={open}
              onCreate={add ? createWith : undefined}
            />
            {!noProducts && (
              <ChipChoice
                label={t('lists.show')}
                options={[
                  {value: true, label: t('lists.active')},
                  {value: false, label: t('lists.inactive')},
                ]}
                value={active}
                onChange={setActive}
              />
            )}
            <SyncProgress />
            <CopyAge />
          </>
        }
        keyOf={product => product.id}
        renderItem={product => (
          <SwipeRow label={product.name} actions={actionsFor(product)}>
            <ListRow
              bare
              leading={<ProductThumb product={product} />}
              title={product.name}
              subtitle={joinNotes(product.code, product.spec)}
              value={format.money(product.retailPrice)}
              valueNote={stockOf(product)}
              onPress={() => open(product)}
            />
          </SwipeRow>
        )}
        empty={noProducts ? <NoProducts /> : <NoMatches q={q} />}
      />
    </Screen>
  );
}
