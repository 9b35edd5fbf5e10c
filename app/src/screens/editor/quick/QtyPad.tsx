import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useWide} from '../../../hooks/useLayout';
import {useStockText} from '../../../parts/stock/useStockText';
import {KeypadFields} from '../keypad/KeypadFields';
import {asTyped} from '../keypad/keys';
import {NumberPad} from '../keypad/NumberPad';
import {typedQty} from './typedQty';
import {UnitChips} from './UnitChips';
import type {QuickList} from './useQuickList';

interface Props {
  quickList: QuickList;
  /** Enter was pressed in a wide window's field. */
  onEnter: (text: string) => void;
}

/** Sets the quantity and unit of the line that was last tapped. Each key counts at once. */
export function QtyPad({quickList, onEnter}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  const {unitOf} = useStockText();
  const wide = useWide();
  const picked = useSyncExternalStore(quickList.subscribe, quickList.picked);
  if (!picked) return wide && <Text tone="muted">{t('quick.hint')}</Text>;

  const {product, line} = picked;
  const {unit} = line;
  const text = picked.text ?? asTyped(line.qty).replace('.', decimalSign);
  const qty = typedQty(text, decimalSign);
  const chips = product.packs.length > 0 && (
    <UnitChips product={product} unit={unit} quickList={quickList} />
  );

  if (!wide)
    return (
      <View className="-mt-2">
        <View className="min-h-11 flex-row items-center gap-2">
          <Text variant="strong" numberOfLines={1} className="flex-1">
            {product.name}
          </Text>
          <Text variant="heading" tone="accent">
            {`${text || '0'} ${chips ? '' : unitOf(qty ?? '0', unit)}`}
          </Text>
          {chips}
        </View>
        <NumberPad flat onKey={quickList.press} />
      </View>
    );

  return (
    <View className="gap-3">
      <Text variant="strong" numberOfLines={3}>
        {product.name}
      </Text>
      <KeypadFields
        // A new field takes the focus, with its figure selected.
        key={picked.turn}
        fields={[
          {
            label: t('editor.fields.qty'),
            value: text,
            active: true,
            error: qty ? undefined : t('quick.notAQuantity'),
            onFocus() {},
            onChangeText: quickList.typeIn,
            onSubmitEditing: () => onEnter(text),
          },
        ]}
      />
      {chips}
      <NumberPad onKey={quickList.press} />
    </View>
  );
}
