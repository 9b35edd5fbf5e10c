import type {Network} from '@stockslip/app/src/devices/network';
import {routes} from '@stockslip/core/api/routes';
import type {AxiosInstance} from 'axios';
import {watched} from './watched';

export function watchNetwork(http: AxiosInstance): Network {
  const online = watched(navigator.onLine);

  addEventListener('online', () => online.set(true));
  addEventListener('offline', () => {
    online.set(false);
    http.get(routes.health.path).catch(() => {});
  });
  // A server on this very computer answers with no network at all.
  http.interceptors.response.use(response => {
    online.set(true);
    return response;
  });

  return {isOnline: online.get, subscribe: online.subscribe};
}
