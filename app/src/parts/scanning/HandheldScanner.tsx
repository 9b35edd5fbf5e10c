import {useContext} from 'react';
import {Presence} from '../../components/overlays/presence';
import {useDevices} from '../../devices/useDevices';
import type {ScanHandler} from './scanReply';
import {useScanQueue} from './useScanQueue';

/** Hears a scanner that types while no field has been tapped, as long as its screen or sheet is in front. */
export function HandheldScanner({onScan}: {onScan: ScanHandler}) {
  'use memo';
  const {KeyReader} = useDevices().scanner;
  const scan = useScanQueue(onScan, {announce: true});
  return useContext(Presence) === 'inFront' && <KeyReader onRead={scan} />;
}
