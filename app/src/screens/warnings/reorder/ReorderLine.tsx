import {dec, isZero, max, ZERO} from '@stockslip/core/numbers/decimal';
import type {Product} from '@stockslip/core/records/schemas';
import type {Reorder} from '@stockslip/core/warnings/reorders';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/cards/Card';
import {Stepper} from '../../../components/inputs/Stepper';
import {useFormat} from '../../../hooks/useFormat';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useStockText} from '../../../parts/stock/useStockText';
import {useReasonText} from './useReasonText';

interface Props {
  line: Reorder['lines'][number];
  product: Product;
  days: number;
  onQty: (qty: string) => void;
  onType: () => void;
}

export function ReorderLine({line, product, days, onQty, onType}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {packLabel} = useStockText();
  const reasonText = useReasonText(days);
  const {name, spec, unit} = product;
  const skipped = isZero(line.qty);
  const step = (by: string) => () =>
    onQty(max(ZERO, dec(line.qty).plus(by)).toString());

  return (
    <Card label={name} className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <View className="min-w-36 flex-1">
          <Text variant="strong" tone={skipped ? 'muted' : undefined}>
            {joinNotes(name, spec)}
          </Text>
          <Text variant="caption" tone={skipped ? 'caution' : 'accent'}>
            {skipped
              ? t('reorder.skipped')
              : joinNotes(
                  packLabel(line),
                  isZero(line.price) ? null : format.price(line.price),
                )}
          </Text>
        </View>
        <Stepper
          label={name}
          value={format.qty(line.qty)}
          canDecrease={!skipped}
          onDecrease={step('-1')}
          onIncrease={step('1')}
          onPressValue={onType}
        />
      </View>
      {line.reason && (
        <Text variant="caption">{reasonText(line.reason, unit)}</Text>
      )}
    </Card>
  );
}
