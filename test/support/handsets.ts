import {isDeepStrictEqual} from 'node:util';
import type {Page} from 'playwright-core';
import {launchProfile} from './browserChromium';
import {
  handsetSettings,
  PATIENCE_MS,
  regionOf,
  type PhoneOptions,
} from './browserPhone';

/** What a test can do to a page that Playwright cannot undo. */
const lastingChanges = (page: Page) => [
  [page, ['addInitScript', 'exposeBinding', 'exposeFunction']],
  [page, ['routeWebSocket', 'setExtraHTTPHeaders', 'close']],
  [page.clock, ['install', 'setFixedTime', 'setSystemTime']],
  [page.context(), ['addInitScript', 'grantPermissions', 'newPage']],
  [page.context(), ['route', 'routeWebSocket', 'setOffline', 'close']],
];

/** Stops the app, and clears all that it stored and that the test set up. */
async function wipe(page: Page) {
  await page.frame('phone')!.goto('about:blank');
  await page.unrouteAll({behavior: 'ignoreErrors'});
  page.removeAllListeners();
  await page.emulateMedia({colorScheme: 'light', reducedMotion: 'reduce'});
  await page.mouse.move(0, 0);
  await page.evaluate(async () => {
    // SQLite's worker holds a lock until it has ended and let go of its files.
    const {held = []} = await navigator.locks.query();
    for (const {name} of held) await navigator.locks.request(name!, () => {});
    localStorage.clear();
    sessionStorage.clear();
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: new URL(page.url()).origin,
    storageTypes: 'all',
  });
  await devTools.send('Page.resetNavigationHistory');
  await devTools.detach();
}

/** Chromium shares a module's code among workers for as long as anything holds the module. */
const keepCompiled = (page: Page, url: string) =>
  page
    .evaluate(url => {
      globalThis.sqlite ??= WebAssembly.compileStreaming(fetch(url));
    }, url)
    .catch(() => {});

/**
 * Lends out pages, and wipes each for the next test. A new profile costs three
 * times as much, since it starts a process and compiles the app again.
 */
export function lendHandsets() {
  const free: Page[] = [];
  const unfit = new WeakSet<Page>();

  async function make(options?: PhoneOptions) {
    const context = await launchProfile(handsetSettings(options));
    context.setDefaultTimeout(PATIENCE_MS);
    const [page] = context.pages();
    context.on('response', response => {
      if (response.url().endsWith('.wasm')) keepCompiled(page, response.url());
    });
    for (const [owner, methods] of lastingChanges(page))
      for (const method of methods) {
        const change = owner[method].bind(owner);
        owner[method] = (...args) => (unfit.add(page), change(...args));
      }
    return page;
  }

  return {
    async borrow(options?: PhoneOptions) {
      if (isDeepStrictEqual(regionOf(options), regionOf()))
        return free.pop() ?? make();
      const page = await make(options);
      unfit.add(page);
      return page;
    },

    /** A test that failed may have left its page in any state. */
    async giveBack(page: Page, failed: boolean) {
      if (failed || unfit.has(page)) return page.context().close();
      await wipe(page);
      free.push(page);
    },
  };
}
