import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import {useProblemText} from '../../hooks/useErrorText';
import {Select, type SelectProps} from '../choices/Select';
import {Switch, type SwitchProps} from '../choices/Switch';
import {DecimalField, type DecimalFieldProps} from '../inputs/DecimalField';
import {TextField, type TextFieldProps} from '../inputs/TextField';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

type Bound<Props, Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

interface Blankable {
  /** Stores null when left blank. */
  optional?: boolean;
}

/** One field of a form, with its problem in the user's language. */
export function useField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
) {
  const {field, fieldState} = useController(binding);
  const problemText = useProblemText();
  return {...field, error: problemText(fieldState.error?.message)};
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  ...props
}: Bound<TextFieldProps, Values, Output> & Blankable) {
  const {ref, value, error, onChange, onBlur} = useField({control, name});
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={error}
      onBlur={onBlur}
      onChangeText={text => onChange(optional && text === '' ? null : text)}
    />
  );
}

interface Numeric {
  /** Stores a whole number as a number, for counts such as days. */
  numeric?: boolean;
}

export function FormDecimalField<Values extends FieldValues, Output>({
  control,
  name,
  optional,
  numeric,
  ...props
}: Bound<DecimalFieldProps, Values, Output> & Blankable & Numeric) {
  const {ref, value, error, onChange, onBlur} = useField({control, name});
  const change = (text: string) => {
    if (optional && text === '') onChange(null);
    else onChange(numeric && /^\d{1,15}$/.test(text) ? Number(text) : text);
  };
  return (
    <DecimalField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={error}
      onBlur={onBlur}
      onChange={change}
    />
  );
}

export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SelectProps<string | number | null>, Values, Output>) {
  const {value, error, onChange} = useField({control, name});
  return <Select {...props} value={value} error={error} onChange={onChange} />;
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchProps, Values, Output>) {
  const {value, onChange} = useField({control, name});
  return <Switch {...props} value={Boolean(value)} onChange={onChange} />;
}
