import {unitsOf} from '@stockslip/core/records/packs';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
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
  const {packLabel, unitOf} = useStockText();
  const wide = useWide();
  const {product, line} = picked;
  const lines = useLinesOf(product.id);
  const text = picked.text ?? asTyped(line.qty).replace('.', decimalSign);
  const qty = typedQty(text, decimalSign);
  const units = unitsOf(product);
  const spare = units.find(({unit}) => !lines.some(one => one.unit === unit));

  const chips = units.length > 1 && (
    <>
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
    </>
  );

  if (!wide)
    return (
      <View className="-mt-2">
        <View className="min-h-11 flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {product.name}
          </Text>
          <Text variant="heading" tone="accent">
            {chips
              ? text || '0'
              : `${text || '0'} ${unitOf(qty ?? '0', line.unit)}`}
          </Text>
          {chips && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              className="-mr-4 max-w-[66%] grow-0"
              contentContainerClassName="gap-1.5 pr-4"
            >
              {chips}
            </ScrollView>
          )}
        </View>
        <NumberPad flat onKey={picking.press} />
      </View>
    );

  return (
    <View className="gap-3">
      <Text variant="strong" numberOfLines={3}>
        {product.name}
      </Text>
      <KeypadFields
        // A new field takes the focus, with its figure selected.
        key={`${line.id} ${line.unit} ${line.qty}`}
        fields={[
          {
            label: t('editor.fields.qty'),
            value: text,
            active: true,
            error: qty ? undefined : t('quick.notAQuantity'),
            onFocus() {},
            onChangeText: picking.typeIn,
            onSubmitEditing: () => onEnter(text),
          },
        ]}
      />
      {chips && <ChipRow label={t('editor.fields.unit')}>{chips}</ChipRow>}
      <NumberPad onKey={picking.press} />
    </View>
  );
}
