import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../hooks/useFormat';
import {typedToDecimal} from './decimalText';
import {Tap} from './Tap';
import {Text} from './Text';
import {TextField, type TextFieldProps} from './TextField';

export interface DecimalFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  /** With a point, whatever the user sees; empty when blank. */
  value: string;
  onChange: (value: string) => void;
  /** Adds a key for the minus sign, which decimal keypads lack. */
  signed?: boolean;
  whole?: boolean;
  suffix?: string;
}

export function DecimalField({
  value,
  onChange,
  signed,
  whole,
  suffix,
  ...field
}: DecimalFieldProps) {
  const {t} = useTranslation();
  const {decimalSign} = useFormat();
  // Kept as typed, so that "12," is not tidied away before the 5 follows.
  const [typed, setTyped] = useState('');
  const shown =
    typedToDecimal(typed) === value ? typed : value.replace('.', decimalSign);

  const change = (text: string) => {
    setTyped(text);
    onChange(typedToDecimal(text));
  };

  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...field}
      value={shown}
      onChangeText={change}
      trailing={
        <>
          {suffix ? <Text tone="muted">{suffix}</Text> : null}
          {signed && (
            <Tap
              aria-label={t('common.changeSign')}
              onPress={() =>
                change(shown.startsWith('-') ? shown.slice(1) : `-${shown}`)
              }
              className="-mr-3 items-center justify-center"
            >
              <Text variant="heading" tone="accent">
                ±
              </Text>
            </Tap>
          )}
        </>
      }
    />
  );
}
