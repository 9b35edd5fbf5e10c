import {useEffect, useRef, useState} from 'react';
import {TextInput} from 'react-native';
import {readKeyboardScans} from '../keyboardScans';
import type {ReaderProps} from '../scanner';

/** No event says that the last field has lost the focus. */
const FOCUS_CHECK_MS = 100;

/** Android gives no focus to a view without a size. */
const UNSEEN = {
  position: 'absolute',
  width: 1,
  height: 1,
  padding: 0,
  opacity: 0,
} as const;

/** A phone gives keys only to a field, so one that cannot be seen has the focus whenever no other does. */
export function KeyReader({onRead}: ReaderProps) {
  const field = useRef<TextInput>(null);
  const [keys] = useState(() => readKeyboardScans(Date.now));

  useEffect(() => {
    const check = setInterval(() => {
      // React Native goes on naming a field that was removed while it had the focus.
      if (!TextInput.State.currentlyFocusedInput()?.isConnected)
        field.current?.focus();
    }, FOCUS_CHECK_MS);
    return () => clearInterval(check);
  }, []);

  return (
    <TextInput
      ref={field}
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      submitBehavior="submit"
      style={UNSEEN}
      onChangeText={keys.change}
      onSubmitEditing={({nativeEvent: {text}}) => {
        const entry = keys.submit(text);
        field.current?.clear();
        if (entry.kind === 'code') onRead(entry.code);
      }}
    />
  );
}
