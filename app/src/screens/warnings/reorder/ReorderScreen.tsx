import {useIsFocused} from '@react-navigation/native';
import {COVER_DAYS, type Reorder} from '@stockslip/core/warnings/reorders';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {ChipChoice} from '../../../components/choices/ChipChoice';
import {Notice} from '../../../components/feedback/Notice';
import {PagedList} from '../../../components/lists/PagedList';
import {Screen} from '../../../components/screen/Screen';
import {EmptyState} from '../../../components/states/EmptyState';
import type {ScreenProps} from '../../../navigation/types';
import {PartnerPicker} from '../../../parts/partners/PartnerPicker';
import {useProducts} from '../../../sync/useRecords';
import {LineSheet} from './LineSheet';
import {ReorderLine} from './ReorderLine';
import {SupplierHeading} from './SupplierHeading';
import {useOrdering} from './useOrdering';
import {usePlan} from './usePlan';

type Line = Reorder['lines'][number];

export function ReorderScreen({navigation}: ScreenProps<'Reorder'>) {
  const {t} = useTranslation();
  const [days, setDays] = useState(COVER_DAYS.usual);
  const [typing, setTyping] = useState<Line>();
  const [moving, setMoving] = useState<Line>();
  const [busy, setBusy] = useState(false);
  const covered = !useIsFocused();
  const {plan, error, refetch, change} = usePlan(days, busy || covered);
  const reorders = plan?.reorders ?? [];
  const ordering = useOrdering(reorders, setBusy);
  const products = useProducts(
    reorders.flatMap(({lines}) => lines.map(line => line.productId)).sort(),
  ).data;
  const rows =
    plan && products
      ? reorders.flatMap(reorder => [
          reorder,
          ...reorder.lines.filter(line => products[line.productId]),
        ])
      : undefined;

  const notices = plan && (plan.drafted > 0 || plan.leftOut > 0) && (
    <View className="gap-2">
      {plan.drafted > 0 && (
        <Notice
          message={t('reorder.drafted', {count: plan.drafted})}
          action={{
            label: t('common.places.Drafts'),
            onPress: () => navigation.navigate('Drafts'),
          }}
        />
      )}
      {plan.leftOut > 0 && (
        <Notice message={t('reorder.leftOut', {count: plan.leftOut})} />
      )}
    </View>
  );

  return (
    <Screen
      title={t('reorder.title')}
      scroll={false}
      unsaved={plan?.isChanged && ordering.count > 0}
      footer={
        ordering.count > 0 && (
          <Button
            label={t('reorder.write', {count: ordering.count})}
            onPress={ordering.orderAll}
          />
        )
      }
    >
      <PagedList<Reorder | Line>
        items={rows}
        error={error}
        onRefresh={refetch}
        keyOf={row => ('lines' in row ? `by ${row.partnerId}` : row.productId)}
        getItemType={row => ('lines' in row ? 'supplier' : 'line')}
        toolbar={
          <ChipChoice
            label={t('reorder.cover')}
            options={COVER_DAYS.choices.map(value => ({
              value,
              label: t(value === days ? 'reorder.forDays' : 'reorder.days', {
                days: value,
              }),
            }))}
            value={days}
            onChange={setDays}
          />
        }
        header={notices}
        renderItem={row =>
          'lines' in row ? (
            <SupplierHeading reorder={row} onOpen={() => ordering.open(row)} />
          ) : (
            <ReorderLine
              line={row}
              product={products![row.productId]!}
              days={days}
              onQty={qty => change(row.productId, {qty})}
              onType={() => setTyping(row)}
            />
          )
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title={t('reorder.none')}
            message={t('reorder.noneHint', {days})}
          />
        }
      />
      {typing && (
        <LineSheet
          name={products?.[typing.productId]?.name ?? ''}
          line={typing}
          onQty={qty => change(typing.productId, {qty})}
          onSupplier={() => {
            setMoving(typing);
            setTyping(undefined);
          }}
          onClose={() => setTyping(undefined)}
        />
      )}
      <PartnerPicker
        visible={moving !== undefined}
        kind="supplier"
        onPick={({id}) => moving && change(moving.productId, {partnerId: id})}
        onClose={() => setMoving(undefined)}
      />
    </Screen>
  );
}
