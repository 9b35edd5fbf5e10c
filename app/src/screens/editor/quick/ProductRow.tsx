import {lineAmount} from '@stockslip/core/documents/amounts';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {seededLine, unitsByProduct} from '@stockslip/core/drafts/lines';
import type {Portion} from '@stockslip/core/drafts/portions';
import {isPriced, type Pricing} from '@stockslip/core/drafts/prices';
import {isZero, sum} from '@stockslip/core/numbers/decimal';
import {basePack, findUnit} from '@stockslip/core/records/packs';
import {memo, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {OnTint, Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {useFormat} from '../../../hooks/useFormat';
import {InactiveBadge} from '../../../parts/records/InactiveBadge';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useStockText} from '../../../parts/stock/useStockText';
import type {StockedProduct} from '../../../sync/stockLevels';
import {classes} from '../../../theme/classes';
import {StockLeft} from '../goods/StockNote';
import {useLineTerms} from '../goods/useLineTerms';
import {usePriceOrigin} from '../goods/usePriceOrigin';
import {useLinesOf, type Terms} from './draftParts';
import {LineStepper} from './LineStepper';
import type {QuickList} from './useQuickList';

interface Props {
  product: StockedProduct;
  /** What a first tap adds: these, or else one of `unit`. */
  usual?: readonly Portion[];
  unit: string;
  terms: Terms;
  pricing: Pricing;
  quickList: QuickList;
}

export const ProductRow = memo(function ProductRow({
  product,
  usual,
  unit,
  terms,
  pricing,
  quickList,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const termsOf = useLineTerms(terms.type);
  const lines = useLinesOf(product.id);
  const picked = useSyncExternalStore(
    quickList.subscribe,
    () => quickList.picked()?.product.id === product.id,
  );
  const {name} = product;
  const [first, ...others] = lines;

  const pack = findUnit(product, unit) ?? basePack(product);
  const portions = usual ?? [{product, pack, qty: '1'}];
  const seed = {id: product.id, product, unit, qty: usual?.[0]?.qty};
  const shown = first ?? seededLine(terms, seed, pricing);
  const lineId = first?.id;
  const {origin, special} = usePriceOrigin(shown);

  const stepper = ({id, qty}: GoodsLine, label = name) => (
    <LineStepper
      label={label}
      product={product}
      lineId={id}
      qty={qty}
      quickList={quickList}
    />
  );
  const unpriced = isPriced(terms.type) && isZero(shown.price);

  return (
    <View
      role="group"
      aria-label={name}
      className={classes(
        '-mx-2 mb-1 gap-0.5 rounded-control border px-2.5 py-2',
        first || picked ? 'bg-chosen' : 'bg-canvas',
        picked ? 'border-accent' : 'border-transparent',
      )}
    >
      <OnTint value={Boolean(first) || picked}>
        <View className="flex-row items-start gap-x-3">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {joinNotes(name, product.spec)}
          </Text>
          {!product.active && <InactiveBadge record={product} />}
          {first && isPriced(terms.type) ? (
            <Text variant="strong" tone="accent">
              {format.amount(sum(lines, lineAmount))}
            </Text>
          ) : (
            <Text variant="caption" numberOfLines={1} className="max-w-[45%]">
              {usual
                ? usual.map(one => withUnit(one.qty, one.pack.unit)).join(' + ')
                : product.code}
            </Text>
          )}
        </View>
        <Tap
          aria-label={t(lineId ? 'quick.change' : 'quick.add', {name})}
          onPress={() =>
            lineId ? quickList.pick(product, lineId) : quickList.add(portions)
          }
          className="absolute inset-0 rounded-control active:bg-raised/50"
        />
        <View pointerEvents="box-none" className="flex-row items-center gap-2">
          <View pointerEvents="none" className="flex-1">
            <Text variant="caption" tone={unpriced ? 'caution' : 'ink'}>
              {joinNotes(termsOf(shown), special && origin)}
            </Text>
            <StockLeft
              type={terms.type}
              product={product}
              warehouseId={terms.warehouseId}
              units={unitsByProduct(lines).get(product.id)?.toString()}
            />
          </View>
          {first ? (
            stepper(first)
          ) : (
            <View
              pointerEvents="none"
              className="h-11 w-11 items-center justify-center rounded-control bg-raised"
            >
              <Icon name="add" tone="accent" />
            </View>
          )}
        </View>
        {others.map(line => (
          <View
            key={line.id}
            pointerEvents="box-none"
            className="flex-row items-center gap-2 pt-1"
          >
            <Text variant="caption" tone="ink" className="flex-1">
              {termsOf(line)}
            </Text>
            {stepper(line, joinNotes(name, line.unit))}
          </View>
        ))}
      </OnTint>
    </View>
  );
});
