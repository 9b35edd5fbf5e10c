import {use} from 'react';
import {Presence} from '../../../../components/overlays/presence';
import {useDevices} from '../../../../devices/useDevices';

/** Hears what is scanned or typed, up to its Enter, while no field has the focus. */
export function StrayKeys({onText}: {onText: (text: string) => void}) {
  const {KeyReader} = useDevices().scanner;
  return use(Presence) === 'inFront' && <KeyReader onRead={onText} />;
}
