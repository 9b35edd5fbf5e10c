import {fileURLToPath} from 'node:url';
import {APP_PATH} from '@stockslip/core/api/browser';
import type {Language} from '@stockslip/core/text/languages';
import type {BrowserContext} from 'playwright-core';
import type {Mailbox} from '../../dev/mailbox';
import {driveApp, errorsOf, TABLET} from './browserPhone';

export type Tab = Awaited<ReturnType<typeof startTab>>;

/** The released app in a tab, driven like a phone but with no stand-in around it. */
export async function startTab(
  context: BrowserContext,
  url: string,
  mailbox: Pick<Mailbox, 'codeFor'>,
  language: Language = 'en',
) {
  const page = await context.newPage();
  const errors = errorsOf(page);
  await page.goto(url);
  const tab = await driveApp(page.mainFrame(), {
    errors,
    language,
    wide: page.viewportSize()!.width >= TABLET.width,
    root: new URL(APP_PATH, url).href,
  });
  const {auth, common} = tab.words;
  const atHome = () => tab.control('heading', common.places.Home).waitFor();

  return {
    ...tab,
    atHome,

    /** By a code that the server mails, and on to Home. */
    async signIn(address: string, landing = common.places.Home) {
      await tab.fill(auth.address.label, address);
      await tab.tap(auth.code.send);
      const field = tab.control('textbox', auth.code.label);
      await field.waitFor();
      await field.fill(mailbox.codeFor(address));
      await tab.control('heading', landing).waitFor();
    },

    /** Waits until the app's files are kept for a start with no network. */
    kept: () =>
      page.evaluate(() => navigator.serviceWorker.ready.then(() => {})),

    /** The server refuses the access token of this tab's next call, as it does an old one. */
    async expireToken() {
      let expired: string | undefined;
      await page.route('**', route => {
        const headers = route.request().headers();
        expired ??= headers.authorization;
        return headers.authorization && headers.authorization === expired
          ? route.fallback({
              headers: {...headers, authorization: 'Bearer expired'},
            })
          : route.fallback();
      });
    },

    /** Saves the window as screenshots/<name>.png, which git ignores. */
    screenshot: (name: string) =>
      page.screenshot({
        animations: 'disabled',
        path: fileURLToPath(
          new URL(`../../screenshots/${name}.png`, import.meta.url),
        ),
      }),
  };
}
