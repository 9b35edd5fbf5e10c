import {isZero} from '@stockslip/core/numbers/decimal';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {staysOf, type SheetProduct} from '@stockslip/core/vans/sheet';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {Card} from '../../../components/cards/Card';
import {DetailRow} from '../../../components/cards/DetailRow';
import {useLanguage} from '../../../hooks/useLanguage';
import {useProductText} from './useProductText';

interface Props {
  product: SheetProduct;
  onOpen: (product: SheetProduct) => void;
  /** Counts it as expected. */
  onTick?: (product: SheetProduct) => void;
}

export function GoodsCard({product, onOpen, onTick}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {words, qtyText, movementsText, difference} =
    useProductText(useLanguage());
  const {name, unit, expected, counted} = product;
  const differs = difference(product);
  const stays = staysOf(product);
  const movements = movementsText(product);

  return (
    <Card flush className="flex-row items-center">
      <Tap onPress={() => onOpen(product)} className="flex-1 p-3.5">
        <View className="flex-row items-baseline justify-between gap-2">
          <Text variant="strong" numberOfLines={2} className="flex-1">
            {nameWithSpec(product)}
          </Text>
          <Text variant="caption">{unit}</Text>
        </View>
        {movements ? <Text variant="caption">{movements}</Text> : null}
        <DetailRow label={words.expected} value={qtyText(product, expected)} />
        {counted ? (
          <DetailRow
            strong
            label={words.counted}
            value={qtyText(product, counted)}
          />
        ) : null}
        {stays && !isZero(stays) ? (
          <DetailRow label={words.stays} value={qtyText(product, stays)} />
        ) : null}
        {differs && (
          <Text variant="strong" tone={differs.tone} className="text-right">
            {differs.text}
          </Text>
        )}
      </Tap>
      {onTick && (
        <Tap
          aria-label={t(
            counted ? 'settleVan.recount' : 'settleVan.asExpected',
            {name},
          )}
          onPress={() => (counted ? onOpen : onTick)(product)}
          className="w-14 items-center justify-center self-stretch border-l border-line"
        >
          <Icon
            size={28}
            name={
              differs
                ? 'alert-circle'
                : counted
                  ? 'checkmark-circle'
                  : 'checkmark-circle-outline'
            }
            tone={differs?.tone ?? (counted ? 'good' : 'muted')}
          />
        </Tap>
      )}
    </Card>
  );
}
