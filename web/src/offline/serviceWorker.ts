/// <reference lib="webworker" />
import {APP_PATH, PATHS_TO_APP} from '@stockslip/core/api/browser';
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {registerRoute} from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

const isInApp = (url: string) => new URL(url).pathname.startsWith(APP_PATH);

// Pages are answered as the server answers them. The API is left to the network.
precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  ({request}) => request.mode === 'navigate' && isInApp(request.url),
  createHandlerBoundToURL('index.html'),
);
registerRoute(
  ({url}) => PATHS_TO_APP.includes(url.pathname),
  async () => Response.redirect(APP_PATH),
);

// So that the very first visit can go offline too.
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

/** Taking over deletes the former release's files, which another tab may need in the middle of a draft. */
async function takeOverIfAlone() {
  const tabs = await self.clients.matchAll({includeUncontrolled: true});
  const isAlone = tabs.filter(({url}) => isInApp(url)).length <= 1;
  if (isAlone) void self.skipWaiting();
  return isAlone;
}

// A new release waits until every tab has closed, unless a page asks for it.
self.addEventListener('message', event =>
  event.waitUntil(
    takeOverIfAlone().then(agreed => event.ports[0]?.postMessage(agreed)),
  ),
);
