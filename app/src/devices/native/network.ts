import NetInfo from '@react-native-community/netinfo';
import type {Network} from '../network';

export function watchNetwork(): Network {
  // The server may be on the shop's own network, so reaching the internet proves nothing.
  NetInfo.configure({reachabilityShouldRun: () => false});

  const listeners = new Set<(online: boolean) => void>();
  let online = true;
  NetInfo.addEventListener(({isConnected}) => {
    // Null means not known yet, and then a request is worth trying.
    if (online === (isConnected !== false)) return;
    online = !online;
    listeners.forEach(listener => listener(online));
  });

  return {
    isOnline: () => online,
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}
