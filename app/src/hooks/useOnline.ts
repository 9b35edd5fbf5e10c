import {useSyncExternalStore} from 'react';
import {useDevices} from '../devices/useDevices';
import {useAppSelector} from '../store/hooks';

/** Whether the phone has a connection and the server answered the last call. */
export function useOnline() {
  const {network} = useDevices();
  const connected = useSyncExternalStore(network.subscribe, network.isOnline);
  const reachable = useAppSelector(state => state.session.reachable);
  return connected && reachable;
}
