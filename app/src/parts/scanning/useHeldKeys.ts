import {useEffect, useRef, useState} from 'react';
import {SCANNER_GAP_MS} from '../../devices/keyboardScans';
import {useStableHandler} from '../../hooks/useStableHandler';

/**
 * Stands between a field and its screen. A person's keys reach the screen at once.
 * A scanner's stay in the field until they pause, so that the screen is not drawn for each.
 */
export function useHeldKeys(value: string, onChange: (text: string) => void) {
  const [held, setHeld] = useState<string>();
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  const put = useStableHandler((text: string) => {
    clearTimeout(pause.current);
    pause.current = undefined;
    setHeld(undefined);
    onChange(text);
  });

  const type = useStableHandler((text: string) => {
    if (text === '') return put(text);
    // Most barcodes begin with a digit, and few searches do.
    const holds = pause.current !== undefined || /^\d$/.test(text);
    if (holds) setHeld(text);
    else put(text);
    clearTimeout(pause.current);
    pause.current = setTimeout(() => {
      pause.current = undefined;
      if (holds) put(text);
    }, SCANNER_GAP_MS);
  });

  return {text: held ?? value, type, put};
}
