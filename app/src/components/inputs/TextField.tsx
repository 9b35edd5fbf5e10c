import {Field, type FieldProps} from './Field';
import {InputBox, type InputBoxProps} from './InputBox';

export type TextFieldProps = FieldProps & InputBoxProps;

export function TextField({
  label,
  error,
  hint,
  className,
  ...input
}: TextFieldProps) {
  return (
    <Field label={label} error={error} hint={hint} className={className}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        {...input}
      />
    </Field>
  );
}
