import {useLayoutEffect, useRef} from 'react';
import type {TextInput, TextInputProps} from 'react-native';
import {useKeys} from '../../../../components/keys/useKeys';
import {useColors} from '../../../../theme/useColors';
import {useGrid, useGridState} from '../typing/gridContext';

/** What the entry row's field and a cell's have in common: they hold the same text, and answer the same keys. */
export function useGridInput(place: 'cell' | 'entry') {
  const grid = useGrid();
  const colors = useColors();
  const field = useRef<TextInput>(null);
  const {get, set} = grid.store;

  const inCell = useGridState(state => state.inCell);
  const focusAsked = useGridState(state => state.focusAsked);
  // When the screen opens, a tablet's keyboard stays down.
  const begun = useRef(false);
  useLayoutEffect(() => {
    if (inCell || focusAsked > 0) begun.current = true;
    // A cell that is drawn in this very commit has told only the store.
    if (place === 'cell' || (begun.current && !get().inCell))
      field.current?.focus();
  }, [place, inCell, focusAsked, get]);

  const whileFocused = (handler: () => unknown) => () =>
    Boolean(field.current?.isFocused()) && handler();
  // From an empty entry row, Tab leaves the grid.
  const tab = (by: 1 | -1) =>
    whileFocused(
      () =>
        Boolean(get().cursor || get().text || !grid.isIdle()) && grid.tab(by),
    );
  const sideways = (by: 1 | -1) =>
    whileFocused(() => Boolean(get().cursor && !get().text) && grid.tab(by));

  useKeys({
    Tab: tab(1),
    'Shift+Tab': tab(-1),
    ArrowRight: sideways(1),
    ArrowLeft: sideways(-1),
    ArrowDown: whileFocused(() => grid.step(1)),
    ArrowUp: whileFocused(() => grid.step(-1)),
  });

  const input = {
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'enter',
    cursorColor: colors.accent,
    // The field keeps the focus. Browsers know only the older prop.
    submitBehavior: 'submit',
    blurOnSubmit: false,
    onKeyPress: event => grid.noteKey(event.nativeEvent.key, event.timeStamp),
    onChangeText: text => set({text}),
    onSubmitEditing: grid.enter,
  } satisfies TextInputProps;
  return {field, input};
}
