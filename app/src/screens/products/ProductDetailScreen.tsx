import {useTranslation} from 'react-i18next';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {usePages} from '../../hooks/usePages';
import type {ScreenProps} from '../../navigation/types';
import {useListMovementsInfiniteQuery} from '../../services/productsApi';
import {useProduct} from '../../sync/useRecords';
import {usePull} from '../../sync/useSync';
import {ActionButton} from '../../components/ActionButton';
import {CopyAge} from '../records/CopyAge';
import {RecordScreen} from '../records/RecordScreen';
import {MovementRow} from './MovementRow';
import {ProductSummary} from './ProductSummary';
import {useProductActions} from './useProductActions';
import type {StockedProduct} from '../../sync/stockLevels';

function ProductDetail({product}: {product: StockedProduct}) {
  const {t} = useTranslation();
  const pull = usePull();
  const [edit, ...menu] = useProductActions()(product);
  const movements = usePages(
    useListMovementsInfiniteQuery({params: {id: product.id}, query: {}}),
  );

  return (
    <Screen
      title={t('products.one')}
      menu={edit && menu}
      floating={edit && <ActionButton {...edit} />}
      scroll={false}
    >
      <PagedList
        {...movements}
        onRefresh={() => Promise.all([pull(), movements.onRefresh()])}
        header={
          <>
            <CopyAge />
            <ProductSummary product={product} />
            <Section title={t('products.movements')} />
          </>
        }
        keyOf={(_, index) => String(index)}
        renderItem={movement => <MovementRow movement={movement} />}
        empty={<Text tone="muted">{t('products.noMovements')}</Text>}
      />
    </Screen>
  );
}

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>) {
  const {t} = useTranslation();
  return (
    <RecordScreen title={t('products.one')} query={useProduct(route.params.id)}>
      {product => <ProductDetail product={product} />}
    </RecordScreen>
  );
}
