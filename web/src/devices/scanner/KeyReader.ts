import type {ReaderProps} from '@stockslip/app/src/devices/scanner';
import {GS1_SEPARATOR} from '@stockslip/core/batches/gs1';
import {useEffect, useEffectEvent} from 'react';
import {isSeparator} from './separator';

/** After a longer pause, the keys were a person's, whose Enter presses a button. */
const LONGEST_GAP_MS = 500;

// Windows reports AltGr, with which some layouts type @ and #, as Ctrl and Alt.
const isShortcut = ({metaKey, ctrlKey, altKey}: KeyboardEvent) =>
  metaKey || (ctrlKey && !altKey);

export function KeyReader(props: ReaderProps) {
  const onRead = useEffectEvent(props.onRead);

  useEffect(() => {
    let typed = '';
    let lastKeyAt = 0;

    function hear(event: KeyboardEvent) {
      const {key, target, timeStamp} = event;
      if ((target as Element).matches('input, textarea, select')) return;
      if (timeStamp - lastKeyAt > LONGEST_GAP_MS || key === 'Tab') typed = '';
      lastKeyAt = timeStamp;
      if (typed && isSeparator(event)) typed += GS1_SEPARATOR;
      if (isShortcut(event) || (key.length > 1 && key !== 'Enter')) return;

      const code = typed.trim();
      typed = key === 'Enter' ? '' : typed + key;
      if (!code) return;
      // Within a code, a space must not press the focused button, nor a slash start a search.
      event.preventDefault();
      event.stopPropagation();
      if (key === 'Enter') onRead(code);
    }

    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, []);

  return null;
}
