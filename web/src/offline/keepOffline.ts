import {APP_PATH} from '@stockslip/core/api/browser';
import {messageSW, Workbox} from 'workbox-window';

/** A counter's tab stays open for days. */
const LOOK_FOR_UPDATE_MS = 3_600_000;

/** Has the app's files kept for a start with no network. Returns the way to take an update that is ready. */
export function keepOffline(onUpdateReady: () => void) {
  const workbox = new Workbox(`${APP_PATH}serviceWorker.js`, {scope: '/'});
  workbox.addEventListener('waiting', onUpdateReady);
  // These fail with no network, and the files already kept go on serving.
  const registered = workbox.register().catch(() => undefined);
  const look = () => workbox.update().catch(() => {});
  setInterval(look, LOOK_FOR_UPDATE_MS);
  addEventListener('focus', look);

  return async function update() {
    const waiting = (await registered)?.waiting;
    if (waiting) {
      const replaced = new Promise(resolve =>
        navigator.serviceWorker.addEventListener('controllerchange', resolve),
      );
      if (!(await messageSW(waiting, {}))) return false;
      await replaced;
    }
    location.reload();
    return true;
  };
}
