import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {classes} from '../../theme/classes';
import {useColors} from '../../theme/useColors';
import {Presence} from '../overlays/presence';
import {fieldBox} from './Field';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function InputBox({
  ref,
  autoFocus,
  leading,
  trailing,
  invalid,
  className,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps & {invalid?: boolean}) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current!, []);

  // Android raises no keyboard for a field whose window is still opening.
  const wantsFocus = autoFocus && use(Presence) !== 'offScreen';
  useEffect(() => {
    if (wantsFocus) field.current?.focus();
  }, [wantsFocus]);

  return (
    <View className={classes(fieldBox(invalid, focused), className)}>
      {leading}
      <TextInput
        {...input}
        ref={field}
        autoFocus={wantsFocus}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        // iOS keeps a multiline field above the keyboard only if it does not scroll itself.
        scrollEnabled={false}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={classes(
          'min-w-0 flex-1 self-stretch px-0 py-3 font-regular text-[16px] web:outline-none',
          input.editable === false ? 'text-muted' : 'text-ink',
          input.multiline && 'min-h-20',
        )}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
