import type {ReaderProps, Scanner} from '@stockslip/app/src/devices/scanner';
import {useEffect} from 'react';
import {lens} from './lens';

function CameraView({onRead}: ReaderProps) {
  useEffect(() => lens.open(onRead), [onRead]);
  return null;
}

/** After a longer pause, the keys were a person's, whose Enter presses a button. */
const LONGEST_GAP_MS = 500;

function KeyReader({onRead}: ReaderProps) {
  useEffect(() => {
    let typed = '';
    let lastKeyAt = 0;
    function hear(event: KeyboardEvent) {
      if ((event.target as Element).matches('input, textarea')) return;
      if (event.timeStamp - lastKeyAt > LONGEST_GAP_MS) typed = '';
      lastKeyAt = event.timeStamp;
      if (event.key.length === 1) typed += event.key;
      if (event.key !== 'Enter' || !typed.trim()) return;
      event.preventDefault();
      event.stopPropagation();
      onRead(typed);
      typed = '';
    }
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, [onRead]);
  return null;
}

export const browserScanner: Scanner = {
  CameraView,
  KeyReader,
  feedback: lens.countFeedback,
};
