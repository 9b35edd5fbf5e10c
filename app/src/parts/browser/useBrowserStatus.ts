import {useSyncExternalStore} from 'react';
import {useDevices} from '../../devices/useDevices';

const NO_BROWSER = {subscribe: () => () => {}, status: () => undefined};

/** Nothing on a phone. */
export function useBrowserStatus() {
  const {subscribe, status} = useDevices().browser ?? NO_BROWSER;
  return useSyncExternalStore(subscribe, status);
}
