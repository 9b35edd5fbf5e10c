import {
  MOST_LABELS,
  type ProductLabel,
} from '@stockslip/core/productLabels/label';
import {unitsOf} from '@stockslip/core/records/packs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/basics/Badge';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {Card} from '../../../components/cards/Card';
import {Chip} from '../../../components/choices/Chip';
import {Stepper} from '../../../components/inputs/Stepper';
import {useStockText} from '../../../parts/stock/useStockText';
import type {LabelRow, Wanted} from './useLabelRows';

interface Props {
  row: LabelRow;
  label: ProductLabel;
  onChange: (changes: Partial<Wanted>) => void;
  onTypeCopies: () => void;
  onPreview: () => void;
}

export function LabelCard({
  row: {product, pack, copies},
  label,
  onChange,
  onTypeCopies,
  onPreview,
}: Props) {
  const {t} = useTranslation();
  const {packLabel} = useStockText();
  const units = unitsOf(product);
  return (
    <Card label={label.name} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
        <Tap onPress={onPreview} className="grow basis-36 justify-center">
          <Text
            variant="strong"
            tone={copies > 0 ? 'ink' : 'muted'}
            numberOfLines={2}
          >
            {label.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
            {label.price ? (
              <Text variant="caption" tone="ink">
                {label.price}
              </Text>
            ) : null}
            {label.barcode ? (
              <Text variant="caption" numberOfLines={1} className="shrink">
                {label.barcode}
              </Text>
            ) : (
              <Badge tone="caution" label={t('labels.noBarcode')} />
            )}
          </View>
        </Tap>
        <Stepper
          label={t('labels.copiesOf', {name: label.name})}
          value={String(copies)}
          canDecrease={copies > 0}
          canIncrease={copies < MOST_LABELS}
          onDecrease={() => onChange({copies: copies - 1})}
          onIncrease={() => onChange({copies: copies + 1})}
          onPressValue={onTypeCopies}
        />
      </View>
      {units.length > 1 && (
        <View className="-mb-1.5 flex-row flex-wrap gap-x-2">
          {units.map(each => (
            <Chip
              key={each.unit}
              label={packLabel(each)}
              selected={each.unit === pack.unit}
              onPress={() => onChange({unit: each.unit})}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
