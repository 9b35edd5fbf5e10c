import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {fonts} from '../../theme/fonts';
import {useColors} from '../../theme/useColors';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import type {ChoiceProps} from '../buttons/action';
import {Button} from '../buttons/Button';
import {Field, fieldBox, type FieldProps} from '../inputs/Field';
import {PickerField} from '../inputs/PickerField';
import {Sheet} from '../overlays/Sheet';

export type SelectProps<Value> = FieldProps & ChoiceProps<Value>;

/** The platform's picker: a wheel in a sheet on iOS, and elsewhere a menu that drops from the field. */
export function Select<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>) {
  const {t} = useTranslation();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const wheel = Platform.OS === 'ios';
  const chosen = options.find(option => option.value === (value ?? null));

  const picker = (
    <Picker
      accessibilityLabel={field.label}
      mode="dropdown"
      selectedValue={chosen ? String(chosen.value) : ''}
      onValueChange={picked => {
        const option = options.find(each => String(each.value) === picked);
        if (option) onChange(option.value);
      }}
      itemStyle={{color: colors.ink, fontFamily: fonts.regular}}
      style={
        !wheel && [
          styles.overField,
          {color: colors.ink, backgroundColor: colors.surface},
        ]
      }
    >
      {!chosen && <Picker.Item label={t('common.choose')} value="" />}
      {options.map(option => (
        <Picker.Item
          key={String(option.value)}
          label={option.label}
          value={String(option.value)}
        />
      ))}
    </Picker>
  );

  if (wheel) {
    const close = () => setOpen(false);
    return (
      <>
        <PickerField
          {...field}
          value={chosen?.label}
          placeholder={t('common.choose')}
          onPress={() => setOpen(true)}
        />
        <Sheet
          visible={open}
          title={field.label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          {picker}
        </Sheet>
      </>
    );
  }

  return (
    <Field {...field}>
      <View className={fieldBox(field.error)}>
        <Text
          aria-hidden
          tone={chosen ? 'ink' : 'muted'}
          className="flex-1 py-3"
        >
          {chosen?.label ?? t('common.choose')}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
        {picker}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The closed picker cannot take our font, so it lies unseen over a field that does.
  overField: {
    position: 'absolute',
    left: 0,
    top: 0,
    width: '100%',
    height: '100%',
    opacity: 0,
  },
});
