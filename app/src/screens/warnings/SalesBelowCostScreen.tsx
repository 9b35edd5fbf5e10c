import {BELOW_COST_DAYS} from '@stockslip/core/margins/belowCost';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {ListRow} from '../../components/lists/ListRow';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {useTax} from '../../hooks/useTax';
import type {ScreenProps} from '../../navigation/types';
import {joinNotes} from '../../parts/records/joinNotes';
import {useStockText} from '../../parts/stock/useStockText';
import {useListSalesBelowCostQuery} from '../../services/bulkApi';
import {useProduct} from '../../sync/useRecords';
import {warningLooks} from './warningLooks';

export function SalesBelowCostScreen({
  route,
  navigation,
}: ScreenProps<'SalesBelowCost'>) {
  const {id} = route.params;
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const tax = useTax();
  const {withUnit} = useStockText();
  const {
    currentData: found,
    error,
    refetch,
  } = useListSalesBelowCostQuery({params: {id}});
  const {name, unit = '', items = [], total = 0} = found ?? {};
  const spec = useProduct(id).data?.spec;
  const {icon, tone} = warningLooks.below_cost;
  const hint = t('margins.belowCostHint', {days: BELOW_COST_DAYS});

  return (
    <Screen title={t('warnings.kinds.below_cost')} scroll={false}>
      <PagedList
        items={found?.items}
        error={error}
        onRefresh={refetch}
        keyOf={(_, index) => String(index)}
        header={
          name && (
            <ListRow
              chevron
              icon={icon}
              iconTone={tone}
              title={nameWithSpec({name, spec})}
              subtitle={joinNotes(
                t('margins.perUnit', {unit}),
                tax.includedNote(false),
              )}
              onPress={() => navigation.navigate('ProductDetail', {id})}
            />
          )
        }
        renderItem={({date, qty, price, cost, sale}) => (
          <ListRow
            title={joinNotes(withUnit(qty, unit), sale?.partnerName)}
            subtitle={joinNotes(
              sale?.number,
              format.date(date),
              sale?.salespersonName,
            )}
            value={format.price(price)}
            valueTone="bad"
            valueNote={t('margins.itCost', {cost: format.price(cost)})}
            onPress={
              sale &&
              (() => navigation.navigate('DocumentDetail', {id: sale.id}))
            }
          />
        )}
        footer={
          items.length > 0 && (
            <Text variant="caption" className="text-center">
              {total > items.length &&
                `${t('imports.andMore', {n: counted(total - items.length).n})}\n`}
              {hint}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title={t('margins.noSales')}
            message={hint}
          />
        }
      />
    </Screen>
  );
}
