import type {Browser} from 'playwright-core';
import {LOCALES, type PhoneOptions} from '../support/browserPhone';
import {startProcess} from '../support/builtServer';
import {findRelease} from '../support/webSetup';
import {startTab} from '../support/webTab';

/** Chromium trusts 127.0.0.1 as it does HTTPS, but not another name for it. */
const HOST = 'shop.test';
export const PLAIN_HTTP_ARGS = [
  `--host-resolver-rules=MAP ${HOST} 127.0.0.1`,
  '--no-proxy-server',
];

/** The built server, whose app has the browser's real devices. */
export async function serveRelease(browser: Browser, databaseUrl: string) {
  const {folder, remove} = await findRelease();
  const server = await startProcess(folder, databaseUrl);
  const origin = server.url.replace('127.0.0.1', HOST);

  return {
    async openTab(address: string, {language = 'en', size}: PhoneOptions) {
      const context = await browser.newContext({
        viewport: size,
        locale: LOCALES[language],
        reducedMotion: 'reduce',
      });
      const tab = await startTab(context, origin, server.mailbox, language);
      await tab.signIn(address);
      return {...tab, close: () => context.close()};
    },
    async stop() {
      await server.stop();
      await remove?.();
    },
  };
}
