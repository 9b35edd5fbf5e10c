import {unitsOf} from '@stockslip/core/records/packs';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Chip} from '../../../components/choices/Chip';
import {ChipRow} from '../../../components/choices/ChipRow';
import {useFormat} from '../../../hooks/useFormat';
import {useWide} from '../../../hooks/useLayout';
import {useStockText} from '../../../parts/stock/useStockText';
import {KeypadFields} from '../keypad/KeypadFields';
import {asTyped} from '../keypad/keys';
import {NumberPad} from '../keypad/NumberPad';
import {useLinesOf} from './draftParts';
import {typedQty} from './typedQty';
import type {Picked, Picking} from './usePicking';

interface Props {
  picked: Picked;
  picking: Picking;
  /** Enter was pressed in a wide window's field. */
  onEnter: (text: string) => void;
}

/** Sets the quantity and unit of the line that was last tapped. Each key counts at once. */
export function QtyPad({picked, picking, onEnter}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  const {packLabel} = useStockText();
  const wide = useWide();
  const {product, line} = picked;
  const lines = useLinesOf(product.id);
  const text = picked.text ?? asTyped(line.qty).replace('.', decimalSign);
  const units = unitsOf(product);
  const spare = units.find(({unit}) => !lines.some(one => one.unit === unit));

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="strong" numberOfLines={wide ? 3 : 1} className="flex-1">
          {product.name}
        </Text>
        {!wide && (
          <Text variant="heading" tone="accent">
            {text || '0'}
          </Text>
        )}
      </View>
      {wide && (
        <KeypadFields
          // A new field takes the focus, with its figure selected.
          key={`${line.id} ${line.unit} ${line.qty}`}
          fields={[
            {
              label: t('editor.fields.qty'),
              value: text,
              active: true,
              error: typedQty(text, decimalSign)
                ? undefined
                : t('quick.notAQuantity'),
              onFocus() {},
              onChangeText: picking.typeIn,
              onSubmitEditing: () => onEnter(text),
            },
          ]}
        />
      )}
      <ChipRow label={t('editor.fields.unit')}>
        {units.map(pack => (
          <Chip
            key={pack.unit}
            label={packLabel(pack)}
            selected={pack.unit === line.unit}
            onPress={() => picking.chooseUnit(pack)}
          />
        ))}
        {spare && lines.length > 0 && (
          <Chip
            label={spare.unit}
            accessibleName={t('quick.addUnit', {unit: spare.unit})}
            icon="add"
            onPress={() => picking.add([{product, pack: spare, qty: '1'}])}
          />
        )}
      </ChipRow>
      <NumberPad flat={!wide} onKey={picking.press} />
    </View>
  );
}
