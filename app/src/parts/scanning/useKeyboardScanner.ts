import {useState} from 'react';
import {Keyboard} from 'react-native';
import {readKeyboardScans} from '../../devices/keyboardScans';
import {useDevices} from '../../devices/useDevices';
import type {ScanHandler} from './scanReply';
import {useHeldKeys} from './useHeldKeys';
import {useScanQueue} from './useScanQueue';

/** Props for a SearchField that also takes codes, from a scanner that types or from the return key. */
export function useKeyboardScanner(
  onScan: ScanHandler,
  value: string,
  onChange: (text: string) => void,
) {
  'use memo';
  const {clock} = useDevices();
  const scan = useScanQueue(onScan, {announce: true});
  const [keys] = useState(() => readKeyboardScans(() => clock.now().getTime()));
  const {text: shown, type, put} = useHeldKeys(value, onChange);

  async function onSubmit(text: string) {
    const entry = keys.submit(text);
    if (entry.kind === 'words') Keyboard.dismiss();
    if (entry.kind !== 'code') return;

    put('');
    const {outcome} = await scan(entry.code);
    if (outcome === 'refused' && entry.byHand) {
      keys.reset();
      put(entry.code);
    }
  }

  return {
    value: shown,
    clearable: value !== '',
    onChangeText: (text: string) => type(keys.change(text)),
    onSubmit,
    // The field keeps the focus for the next scan. Browsers know only the older prop.
    submitBehavior: 'submit',
    blurOnSubmit: false,
  } as const;
}
