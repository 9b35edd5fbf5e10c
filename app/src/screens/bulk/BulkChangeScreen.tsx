import {skipToken} from '@reduxjs/toolkit/query';
import type {ShownProduct, WantedChange} from '@stockslip/core/api/bulk';
import {stepsShown} from '@stockslip/core/bulk/steps';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useCount} from '../../hooks/useCount';
import {useDebounced} from '../../hooks/useDebounced';
import {useWide} from '../../hooks/useLayout';
import {useTax} from '../../hooks/useTax';
import type {ScreenProps} from '../../navigation/types';
import {GroupField} from '../../parts/groups/GroupField';
import {TaxRateField} from '../../parts/tax/TaxRateField';
import {usePreviewBulkChangeQuery} from '../../services/bulkApi';
import {useSpecialKinds} from '../../sync/useSpecialKinds';
import {PreviewNotes} from './PreviewNotes';
import {PriceRuleForm} from './PriceRuleForm';
import {StepsCard} from './StepsCard';
import {useApplySteps} from './useApplySteps';
import {usePriceRule} from './usePriceRule';

const NO_PRODUCTS: never[] = [];
const keyOf = ({productId}: ShownProduct) => productId;
const cardOf = (product: ShownProduct) => <StepsCard product={product} />;

export function BulkChangeScreen({
  route,
  navigation,
}: ScreenProps<'BulkChange'>) {
  const {kind, productIds = NO_PRODUCTS} = route.params;
  const {t} = useTranslation();
  const counted = useCount();
  const asksNothing =
    kind === 'activate' || kind === 'deactivate' || kind === 'dated';
  const beside = useWide() && !asksNothing;
  const tax = useTax();
  const held = useSpecialKinds();
  const prices = usePriceRule();
  // Undefined until one is chosen, since null is a choice too.
  const [to, setTo] = useState<string | null>();

  function wanted(): WantedChange | undefined {
    if (kind === 'prices') return prices.rule && {kind, rule: prices.rule};
    if (kind === 'dated') return {kind, to: true};
    if (asksNothing) return {kind: 'active', to: kind === 'activate'};
    if (to === undefined) return undefined;
    return {kind: kind === 'group' ? 'groupId' : 'taxRateId', to};
  }
  const asked = JSON.stringify(wanted() ?? null);
  const settled = useDebounced(asked);
  const change: WantedChange | null = JSON.parse(settled);
  const query = usePreviewBulkChangeQuery(
    change && productIds.length > 0 ? {body: {productIds, change}} : skipToken,
  );
  const {apply, busy, failure} = useApplySteps(query.refetch, id =>
    navigation.replace('PastBulkChange', {id}),
  );
  const preview = change && !query.error ? query.data : undefined;
  const stale = asked !== settled || query.isFetching;
  const count = preview?.products.length ?? 0;
  const title = t(`bulk.kinds.${kind}`, {tax: tax.name});

  if (productIds.length === 0)
    return (
      <Screen title={title}>
        <EmptyState
          icon="checkbox-outline"
          title={t('bulk.noProducts')}
          message={t('bulk.noProductsHint')}
          actions={[
            {
              label: t('common.places.Products'),
              onPress: () => navigation.popTo('Products'),
            },
          ]}
        />
      </Screen>
    );

  const form = (
    <>
      <Text role="heading" aria-level={2} variant="title">
        {t('tables.products', counted(productIds.length))}
      </Text>
      {kind === 'prices' && <PriceRuleForm form={prices} held={held} />}
      {kind === 'group' && (
        <GroupField label={t('bulk.group')} value={to} onChange={setTo} />
      )}
      {kind === 'taxRate' && (
        <TaxRateField value={to === undefined ? '' : to} onChange={setTo} />
      )}
    </>
  );
  const notes = preview && (
    <PreviewNotes preview={preview} chosen={productIds.length} />
  );
  const prompt = kind === 'prices' ? 'bulk.typeFigure' : 'bulk.chooseValue';
  const result = (
    <PagedList
      readOnly
      items={change ? preview?.products : NO_PRODUCTS}
      error={query.error}
      stale={stale}
      onRetry={query.refetch}
      keyOf={keyOf}
      renderItem={cardOf}
      header={
        beside ? (
          notes
        ) : (
          <>
            {form}
            {notes}
          </>
        )
      }
      empty={
        <Text tone="muted" className="px-6 py-8 text-center">
          {t(change ? 'bulk.nothingToChange' : prompt)}
        </Text>
      }
    />
  );

  return (
    <Screen
      title={title}
      scroll={false}
      span={beside ? 'page' : 'column'}
      footer={
        <>
          {failure ? <Notice tone="bad" message={failure} /> : null}
          <Button
            label={
              count > 0 ? t('bulk.applyTo', counted(count)) : t('bulk.apply')
            }
            icon="checkmark"
            busy={busy}
            disabled={count === 0 || stale}
            onPress={() => preview && apply(stepsShown(preview.products))}
          />
        </>
      }
    >
      {beside ? (
        <View className="flex-1 flex-row">
          <View className="w-[38%]">
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="gap-4 p-4"
            >
              {form}
            </ScrollView>
          </View>
          {result}
        </View>
      ) : (
        result
      )}
    </Screen>
  );
}
