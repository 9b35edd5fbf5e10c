import {useTranslation} from 'react-i18next';
import {Text} from '../basics/Text';
import {Tap} from '../buttons/Tap';
import {withoutPercentSign} from './decimalText';
import {TextField, type TextFieldProps} from './TextField';
import {useTypedFigures} from './useTypedFigures';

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
  /** An amount of two decimals, so that 5,000 can only be five thousand. */
  money?: boolean;
  suffix?: string;
}

export function DecimalField({
  value,
  onChange,
  signed,
  whole,
  money,
  error,
  suffix,
  ...field
}: DecimalFieldProps) {
  const {t} = useTranslation();
  const inputFor = useTypedFigures(whole ?? money);
  const input = inputFor(field.label, {
    value,
    onChange,
    error,
    inMoney: Boolean(money) || !(whole || suffix),
  });
  const {value: shown, onChangeText: change} = input;

  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...field}
      {...input}
      onChangeText={
        suffix === '%' ? text => change(withoutPercentSign(text)) : change
      }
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
