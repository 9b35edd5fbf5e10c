import type {Control, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Switch} from '../../components/choices/Switch';
import {
  FormDecimalField,
  FormTextField,
  useField,
  type Binding,
} from '../../components/form/fields';

export function TaxNameField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...binding}
      label={t('tax.fields.taxName')}
      hint={t('tax.nameHint')}
      autoCorrect={false}
    />
  );
}

export function RateFields<Values extends FieldValues, Output>({
  control,
  name,
  percent,
}: {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  percent: Path<Values>;
}) {
  const {t} = useTranslation();
  return (
    <View className="shrink grow flex-row gap-3">
      <FormTextField
        control={control}
        name={name}
        label={t('common.name')}
        className="flex-[3]"
      />
      <FormDecimalField
        control={control}
        name={percent}
        label={t('tax.fields.percent')}
        suffix="%"
        className="flex-[2]"
      />
    </View>
  );
}

export const PRICE_SETTINGS = [
  'retailIncludesTax',
  'wholesaleIncludesTax',
] as const;

export function IncludesTaxSwitch<Values extends FieldValues, Output>(
  binding: Binding<Values, Output> & {name: (typeof PRICE_SETTINGS)[number]},
) {
  const {t} = useTranslation();
  const {value, onChange} = useField(binding);
  const setting: (typeof PRICE_SETTINGS)[number] = binding.name;
  return (
    <Switch
      label={t(`tax.fields.${setting}`)}
      note={t(value ? 'tax.priceIncludes' : 'tax.priceExcludes')}
      value={value}
      onChange={onChange}
    />
  );
}
