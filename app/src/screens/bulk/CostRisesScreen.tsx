import type {Squeeze, SqueezedPrice} from '@stockslip/core/margins/squeeze';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Notice} from '../../components/feedback/Notice';
import {useConfirm} from '../../components/feedback/useConfirm';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useAttempt} from '../../hooks/useAttempt';
import {useCount} from '../../hooks/useCount';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {
  useKeepPricesMutation,
  useListCostRisesQuery,
} from '../../services/bulkApi';
import {NewPriceSheet} from './NewPriceSheet';
import {RoundingChoice, useRounding} from './RoundingChoice';
import {SqueezeCard} from './SqueezeCard';
import {useApplySteps} from './useApplySteps';
import {useNewPrices} from './useNewPrices';

/** The prices that dearer purchases squeeze: all of them, or one product's or one purchase's. */
export function CostRisesScreen({route, navigation}: ScreenProps<'CostRises'>) {
  const {productId, documentId} = route.params ?? {};
  const {t} = useTranslation();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const counted = useCount();
  const {can} = usePermissions();
  const rounding = useRounding();
  const newPrices = useNewPrices(rounding.rounding);
  const [typing, setTyping] = useState<{
    squeeze: Squeeze;
    line: SqueezedPrice;
  }>();
  const {
    currentData: rises,
    error,
    refetch,
  } = useListCostRisesQuery({query: {productId, documentId}});
  const [keepPrices] = useKeepPricesMutation();
  const {apply, busy, failure} = useApplySteps(refetch, id =>
    navigation.navigate('PastBulkChange', {id}),
  );

  const {items = [], customers = [], total = 0} = rises ?? {};
  const steps = newPrices.stepsFor(items);
  const decides = can('setPrices') && items.length > 0;

  async function keep(squeezes: Squeeze[]) {
    const agreed = await confirm({
      title: t('margins.keepQuestion', counted(squeezes.length)),
      message: t('margins.keepMessage'),
      confirmLabel: t('margins.keep'),
    });
    const kept = squeezes.map(({productId, purchase}) => ({
      productId,
      documentId: purchase.documentId,
    }));
    if (agreed)
      await attempt(() => keepPrices({body: {products: kept}}).unwrap());
  }

  return (
    <Screen
      title={t('margins.title')}
      scroll={false}
      footer={
        decides && (
          <>
            {failure ? <Notice tone="bad" message={failure} /> : null}
            <ButtonRow>
              <Button
                variant="secondary"
                label={t(items.length > 1 ? 'margins.keepAll' : 'margins.keep')}
                onPress={() => keep(items)}
              />
              <Button
                label={t('margins.reprice', counted(steps.length))}
                busy={busy}
                disabled={steps.length === 0}
                onPress={() => apply(steps)}
              />
            </ButtonRow>
          </>
        )
      }
    >
      <PagedList
        readOnly={!decides}
        items={rises?.items}
        error={error}
        onRefresh={refetch}
        keyOf={squeeze => squeeze.productId}
        toolbar={
          decides && can('editProducts') && <RoundingChoice {...rounding} />
        }
        renderItem={squeeze => (
          <SqueezeCard
            squeeze={squeeze}
            customers={customers}
            newPrices={newPrices}
            onType={line => setTyping({squeeze, line})}
            onKeep={
              decides && items.length > 1 ? () => keep([squeeze]) : undefined
            }
          />
        )}
        footer={
          total > items.length && (
            <Text variant="caption" className="text-center">
              {t('margins.more', {n: counted(total - items.length).n})}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="good"
            title={t('margins.none')}
            message={t('margins.noneHint')}
          />
        }
      />
      {typing && (
        <NewPriceSheet
          {...typing}
          newPrices={newPrices}
          onClose={() => setTyping(undefined)}
        />
      )}
    </Screen>
  );
}
