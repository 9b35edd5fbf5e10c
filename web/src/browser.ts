import type {Browser, BrowserStatus} from '@stockslip/app/src/devices/browser';
import {readInviteLink} from '@stockslip/app/src/features/session/inviteLink';
import {keepOffline} from './offline/keepOffline';
import {watched} from './watched';

/** Takes the code out of the address bar, and so out of bookmarks and Back. */
function takeInviteCode(link: string) {
  const invite = readInviteLink(link);
  if (invite) history.replaceState(history.state, '', location.pathname);
  return invite?.inviteCode;
}

export function startBrowser(): Browser {
  const status = watched<BrowserStatus>({
    storage: isSecureContext ? 'lasting' : 'plainHttp',
    updateReady: false,
    inviteCode: takeInviteCode(location.href),
  });
  const report = (change: Partial<BrowserStatus>) =>
    status.set({...status.get(), ...change});

  // A link opened in a tab that already shows the app loads no page.
  window.addEventListener('hashchange', ({newURL}) => {
    const inviteCode = takeInviteCode(newURL);
    if (inviteCode) report({inviteCode});
  });

  return {
    status: status.get,
    subscribe: status.subscribe,
    forgetInvite: () => report({inviteCode: undefined}),
    async askForLastingStorage() {
      if (!isSecureContext) return;
      // Firefox's question may never be answered.
      if (!(await navigator.storage.persisted()))
        report({storage: 'evictable'});
      if (await navigator.storage.persist()) report({storage: 'lasting'});
    },
    update:
      'serviceWorker' in navigator
        ? keepOffline(() => report({updateReady: true}))
        : async () => false,
  };
}
