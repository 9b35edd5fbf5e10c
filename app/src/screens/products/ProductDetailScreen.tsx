import {useNavigation} from '@react-navigation/native';
import {canReadReport} from '@stockslip/core/reports/definitions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {SpecialPricesCard} from '../../parts/priceLists/SpecialPricesCard';
import {useLabelsAction} from '../../parts/products/useLabelsAction';
import {CopyAge} from '../../parts/records/CopyAge';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {useWriteOff} from '../../parts/stock/useWriteOff';
import {useListMovementsInfiniteQuery} from '../../services/productsApi';
import type {StockedProduct} from '../../sync/stockLevels';
import {useProduct} from '../../sync/useRecords';
import {usePull} from '../../sync/useSync';
import {MovementRow} from './MovementRow';
import {OpeningStockSheet} from './OpeningStockSheet';
import {ProductSummary} from './ProductSummary';
import {useProductActions} from './useProductActions';

/** The rest are on its stock card. */
const LATEST_MOVEMENTS = 5;

function ProductDetail({product}: {product: StockedProduct}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {roles, can} = usePermissions();
  const [isCorrecting, setCorrecting] = useState(false);
  const pull = usePull();
  const actionsFor = useProductActions();
  const labelsOf = useLabelsAction();
  const writeOff = useWriteOff(product);
  const movements = usePages(
    useListMovementsInfiniteQuery(
      {params: {id: product.id}, query: {limit: LATEST_MOVEMENTS}},
      {skip: product.service},
    ),
  );

  const menu = actionsFor(product);
  const edit = can('editProducts') && menu.shift();
  const correctOpening =
    can('setTerms') && !product.service ? () => setCorrecting(true) : undefined;
  if (correctOpening) {
    menu.unshift({
      label: t('products.opening.correct'),
      icon: 'flag-outline',
      onPress: correctOpening,
    });
  }
  if (canReadReport(roles, 'sales-detail')) {
    menu.unshift({
      label: t('products.itsSales'),
      icon: 'bar-chart-outline',
      onPress: () =>
        navigation.navigate('Report', {
          name: 'sales-detail',
          filters: {productId: product.id},
        }),
    });
  }
  menu.unshift(...labelsOf({products: [{productId: product.id}]}));
  if (writeOff) menu.unshift(writeOff);

  const summary = (
    <>
      <CopyAge />
      <ProductSummary product={product} />
      <SpecialPricesCard
        key={product.id}
        of={{kind: 'product', id: product.id}}
      />
    </>
  );

  return (
    <Screen
      title={t('products.one')}
      menu={menu}
      footer={edit && <Button {...edit} />}
      scroll={product.service}
    >
      {product.service ? (
        summary
      ) : (
        <PagedList
          {...movements}
          onEndReached={undefined}
          onRefresh={() => Promise.all([pull(), movements.onRefresh()])}
          header={
            <>
              {summary}
              <Section
                title={t('products.movements')}
                action={{
                  label: t('losses.stockCard'),
                  onPress: () =>
                    navigation.navigate('Movements', {id: product.id}),
                }}
              />
            </>
          }
          keyOf={(_, index) => String(index)}
          renderItem={movement => (
            <MovementRow movement={movement} onOpening={correctOpening} />
          )}
          empty={<Text tone="muted">{t('products.noMovements')}</Text>}
        />
      )}
      {isCorrecting && (
        <OpeningStockSheet
          product={product}
          onClose={() => setCorrecting(false)}
        />
      )}
    </Screen>
  );
}

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>) {
  const {t} = useTranslation();
  const query = useProduct(route.params.id);
  return (
    <RecordScreen title={t('products.one')} query={query}>
      {product => <ProductDetail product={product} />}
    </RecordScreen>
  );
}
