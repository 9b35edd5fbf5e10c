import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Select, type SelectProps} from '../../components/choices/Select';
import {useField, type Binding} from '../../components/form/fields';
import {useTax} from '../../hooks/useTax';

type Props = Omit<SelectProps<string | null>, 'label' | 'options'> & {
  label?: string;
  /** What having no rate means here. */
  noneLabel?: string;
};

/** Chooses one of the company's tax rates, or none. A company without tax sees nothing. */
export function TaxRateField({label, noneLabel, ...select}: Props) {
  const {t} = useTranslation();
  const {name, rates, rateOf, labelOf} = useTax();
  const chosen = rateOf(select.value);
  const offered = chosen?.active === false ? [...rates, chosen] : rates;
  if (offered.length === 0) return null;
  return (
    <Select
      {...select}
      label={label ?? t('tax.rate', {tax: name})}
      options={[
        ...offered.map(({id}) => ({value: id, label: labelOf(id)})),
        {value: null, label: noneLabel ?? labelOf(null)},
      ]}
    />
  );
}

export function FormTaxRateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<Props, 'value' | 'onChange'>) {
  const {value, error, onChange} = useField({control, name});
  return (
    <TaxRateField {...props} value={value} error={error} onChange={onChange} />
  );
}
