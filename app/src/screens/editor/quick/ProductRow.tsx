import {lineAmount} from '@stockslip/core/documents/amounts';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {seededLine, unitsByProduct} from '@stockslip/core/drafts/lines';
import type {Portion} from '@stockslip/core/drafts/portions';
import {isPriced, type Pricing} from '@stockslip/core/drafts/prices';
import {isZero, sum} from '@stockslip/core/numbers/decimal';
import {basePack, findUnit} from '@stockslip/core/records/packs';
import {createContext, memo, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OnTint, Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {Stepper} from '../../../components/inputs/Stepper';
import {useFormat} from '../../../hooks/useFormat';
import {InactiveBadge} from '../../../parts/records/InactiveBadge';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useStockText} from '../../../parts/stock/useStockText';
import type {StockedProduct} from '../../../sync/stockLevels';
import {classes} from '../../../theme/classes';
import {StockLeft} from '../goods/StockNote';
import {useLineTerms} from '../goods/useLineTerms';
import {useLinesOf, type Terms} from './draftParts';
import type {Picking} from './usePicking';

/** The id of the product that the keypad is for. */
export const PickedProduct = createContext<string | undefined>(undefined);

interface Props {
  product: StockedProduct;
  /** What a first tap adds: these, or else one of `unit`. */
  usual?: readonly Portion[];
  unit: string;
  terms: Terms;
  pricing?: Pricing;
  picking: Picking;
}

export function ProductRow(props: Props) {
  const picked = useContext(PickedProduct) === props.product.id;
  return <Row {...props} picked={picked} />;
}

const Row = memo(function Row({
  product,
  usual,
  unit,
  terms,
  pricing,
  picking,
  picked,
}: Props & {picked: boolean}) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const termsOf = useLineTerms(terms.type);
  const lines = useLinesOf(product.id);
  const {name} = product;
  const [first, ...others] = lines;

  const pack = findUnit(product, unit) ?? basePack(product);
  const portions = usual ?? [{product, pack, qty: '1'}];
  const seed = {id: product.id, product, unit, qty: portions[0]?.qty};
  const shown = first ?? (pricing && seededLine(terms, seed, pricing));
  const add = () => picking.add(portions);
  const pick = (line?: GoodsLine) =>
    line ? picking.pick(product, line.id) : add();

  const stepper = (line?: GoodsLine, label = name) => (
    <Stepper
      label={label}
      value={format.qty(line?.qty ?? '0')}
      canDecrease={Boolean(line)}
      onDecrease={() => line && picking.step(product, line.id, -1)}
      onIncrease={() => (line ? picking.step(product, line.id, 1) : add())}
      onPressValue={() => pick(line)}
    />
  );
  const unpriced = shown && isPriced(terms.type) && isZero(shown.price);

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
          aria-label={t(first ? 'quick.change' : 'quick.add', {name})}
          onPress={() => pick(first)}
          className="absolute inset-0 rounded-control active:bg-raised/50"
        />
        <View pointerEvents="box-none" className="flex-row items-center gap-2">
          <View pointerEvents="none" className="flex-1">
            <Text variant="caption" tone={unpriced ? 'caution' : 'ink'}>
              {shown ? termsOf(shown) : unit}
            </Text>
            <StockLeft
              type={terms.type}
              product={product}
              warehouseId={terms.warehouseId}
              units={unitsByProduct(lines).get(product.id)?.toString()}
            />
          </View>
          {stepper(first)}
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
