import {listSorts} from '@stockslip/core/lists/sorting';
import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/buttons/ActionButton';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ListRow} from '../../components/lists/ListRow';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {useFormat} from '../../hooks/useFormat';
import {useWide} from '../../hooks/useLayout';
import type {ScreenProps} from '../../navigation/types';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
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
import {ProductsTable} from './ProductsTable';
import {useProductActions} from './useProductActions';

export function ProductsScreen({route, navigation}: ScreenProps<'Products'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const heldQty = useHeldQty();
  const add = useNewProductActions();
  const actionsFor = useProductActions();
  const wide = useWide();
  const [view, change] = useView(route.params);
  const detail = useDetail(view, change, 'ProductDetail');
  const {q = '', show, sort, order} = view;
  const active = show !== 'inactive';
  const search = useProductSearch({q, active, sort, order});
  const noProducts = !useRecordCounts().data?.products;

  const open = ({id}: Product) => detail.open(id);
  const createWith = (barcode: string) =>
    navigation.navigate('ProductForm', {barcode});

  function stockOf(product: StockedProduct) {
    if (product.service) return t('products.service');
    const qty = heldQty(product);
    return qty && withUnit(qty, product.unit);
  }

  const create = add && !noProducts && add.create;
  const toolbar = (
    <>
      <ListTools
        search={
          <ProductSearchField
            value={q}
            onChangeText={typed => change({q: typed})}
            onFound={open}
            onCreate={add ? createWith : undefined}
          />
        }
        filters={
          !noProducts && (
            <ChipChoice
              label={t('lists.show')}
              options={[
                {value: true, label: t('lists.active')},
                {value: false, label: t('lists.inactive')},
              ]}
              value={active}
              onChange={on => change({show: on ? undefined : 'inactive'})}
            />
          )
        }
        create={create}
      />
      <SyncProgress />
      <CopyAge />
    </>
  );
  const empty = noProducts ? <NoProducts /> : <NoMatches q={q} />;
  const list = {...search, keyOf: idOf, toolbar, empty};

  return (
    <Screen
      title={t('common.places.Products')}
      scroll={false}
      span="full"
      menu={add && !noProducts ? [add.import, add.service] : undefined}
      floating={create && !wide && <ActionButton {...create} />}
    >
      {wide ? (
        <ProductsTable
          {...list}
          {...detail.opened}
          {...sortable(listSorts.products, view, change)}
          filter={{q, active}}
          onOpen={open}
        />
      ) : (
        <PagedList
          {...list}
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
        />
      )}
    </Screen>
  );
}
