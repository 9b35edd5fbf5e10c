import {listSorts} from '@stockslip/core/lists/sorting';
import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {Chip} from '../../components/choices/Chip';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {ListRow} from '../../components/lists/ListRow';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {useFormat} from '../../hooks/useFormat';
import {useWide} from '../../hooks/useLayout';
import type {ScreenProps} from '../../navigation/types';
import {GroupFilter} from '../../parts/groups/GroupFilter';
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
import {TickedBar} from './TickedBar';
import {TickRow} from './TickRow';
import {useProductActions} from './useProductActions';
import {useTickedActions} from './useTickedActions';
import {useTicking} from './useTicking';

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
  const {q = '', show, groupId, sort, order} = view;
  const active = show !== 'inactive';
  const search = useProductSearch({q, active, groupId, sort, order});
  const noProducts = !useRecordCounts().data?.products;

  const filter = {q, active, groupId};
  const ticking = useTicking();
  const {ticked} = ticking;
  const forTicked = useTickedActions(active);

  const open = ({id}: Product) =>
    ticked ? ticking.toggle(id) : detail.open(id);
  const createWith = (barcode: string) =>
    navigation.navigate('ProductForm', {barcode});

  function stockOf(product: StockedProduct) {
    if (product.service) return t('products.service');
    const qty = heldQty(product);
    return qty && withUnit(qty, product.unit);
  }

  const row = (product: StockedProduct, onPress?: () => void) => (
    <ListRow
      bare
      leading={<ProductThumb product={product} />}
      title={product.name}
      subtitle={joinNotes(product.code, product.spec)}
      value={format.money(product.retailPrice)}
      valueNote={stockOf(product)}
      onPress={onPress}
    />
  );

  const create = add && !noProducts && !ticked && add.create;
  const select = forTicked.length > 0 &&
    !noProducts && {
      label: t(ticked ? 'common.done' : 'bulk.select'),
      icon: ticked ? ('close' as const) : ('checkbox-outline' as const),
      onPress: ticked ? ticking.stop : ticking.start,
    };
  const toolbar = (
    <>
      <ListTools
        search={
          <ProductSearchField
            value={q}
            onChangeText={typed => change({q: typed})}
            onFound={ticked ? ({id}) => ticking.add([id]) : open}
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
            >
              <GroupFilter
                offersNone
                value={groupId}
                onChange={to => change({groupId: to})}
              />
              {select && !wide && (
                <Chip {...select} selected={Boolean(ticked)} />
              )}
            </ChipChoice>
          )
        }
        create={create}
        also={select}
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
      footer={
        ticked ? (
          <TickedBar ticking={ticking} filter={filter} actions={forTicked} />
        ) : (
          create && !wide && <Button {...create} />
        )
      }
    >
      {wide ? (
        <ProductsTable
          {...list}
          {...detail.opened}
          {...sortable(listSorts.products, view, change)}
          filter={filter}
          ticked={ticked}
          onOpen={open}
        />
      ) : (
        <PagedList
          {...list}
          renderItem={product =>
            ticked ? (
              <TickRow
                label={product.name}
                ticked={ticked.has(product.id)}
                onPress={() => open(product)}
              >
                {row(product)}
              </TickRow>
            ) : (
              <SwipeRow label={product.name} actions={actionsFor(product)}>
                {row(product, () => open(product))}
              </SwipeRow>
            )
          }
        />
      )}
    </Screen>
  );
}
