import {fileURLToPath} from 'node:url';
import type {Language} from '@stockslip/core/text/languages';
import axe from 'axe-core';
import type {Browser, Frame, Locator, Page} from 'playwright-core';
import {en} from '../../app/src/locales/en';
import {es} from '../../app/src/locales/es';
import {zh} from '../../app/src/locales/zh';
import type {ApiClient} from '../../dev/apiClient';
import {SWITCH_LABELS, type SwitchName} from '../../dev/browser/switches';

export interface PhoneOptions {
  theme?: 'dark' | 'light' | 'system';
  language?: Language;
  size?: {width: number; height: number};
  /** It has a keyboard and addresses, as in a browser. Any size wider than a phone has them anyway. */
  inBrowser?: boolean;
  /** The phone's text size: 1.3 is 130%. */
  fontScale?: number;
  /** The phone's own, which need not be the company's. */
  timeZone?: string;
  /** What is in the phone's storage before its first start. */
  storage?: Record<string, string>;
  /** It is drawn only for `picture` and `screenshot`. */
  unlit?: boolean;
}

/** How long a step waits for the screen. */
export const PATIENCE_MS = 30_000;

export const TABLET = {width: 820, height: 1100};
export const DESK = {width: 1366, height: 768};

type Name = string | RegExp;

const TABS = ['Home', 'Documents', 'Stock', 'Reports'];
const LIT = 'body {opacity: 1 !important}';
export const LOCALES = {en: 'en-US', zh: 'zh-CN', es: 'es-ES'};

/** Chromium logs each refused request as an error, though the app has dealt with it. */
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection)/;

/** A slice as redux-persist stores it. */
export const persistedSlice = (fields: object, version = 1) =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries({...fields, _persist: {version, rehydrated: true}}).map(
        ([name, value]) => [name, JSON.stringify(value)],
      ),
    ),
  );

export type Phone = Awaited<ReturnType<typeof startOn>>;

type User = Pick<ApiClient, 'url' | 'tokens'>;

/** The language and the zone of a profile, which cannot be changed later. */
export const regionOf = ({
  language = 'en',
  timeZone = 'UTC',
}: PhoneOptions = {}) => ({locale: LOCALES[language], timezoneId: timeZone});

export const handsetSettings = (options?: PhoneOptions) =>
  ({...regionOf(options), reducedMotion: 'reduce'}) as const;

/** The app on a new phone that knows the client's server, and is signed in if the client is. */
export async function startPhone(
  browser: Browser,
  pageUrl: string,
  user: User,
  options?: PhoneOptions,
) {
  const context = await browser.newContext({
    ...handsetSettings(options),
    storageState: {cookies: [], origins: []},
  });
  context.setDefaultTimeout(PATIENCE_MS);
  return startOn(await context.newPage(), pageUrl, user, options);
}

/** Loads the dev page with nothing in the phone's frame. */
async function showEmptyPhone(page: Page, url: string, unlit?: boolean) {
  await page.route('**/phone.html', route => route.fulfill({body: ''}), {
    times: 1,
  });
  await page.goto(url);
  // With no graphics card, pixels that nobody looks at cost a fifth of a test. Layout and taps are the same without.
  if (unlit) await page.addStyleTag({content: 'body {opacity: 0}'});
}

/** The same on a handset that is new, or has been wiped. */
export async function startOn(
  page: Page,
  pageUrl: string,
  {url, tokens}: User,
  {
    theme = 'dark',
    language = 'en',
    size = {width: 360, height: 640},
    inBrowser,
    fontScale,
    storage,
    unlit,
  }: PhoneOptions = {},
) {
  const stored = {
    'persist:preferences': persistedSlice({theme, serverAddress: url}),
    ...(tokens && {
      credentials: JSON.stringify({
        version: 1,
        address: url,
        ...tokens,
        receivedAt: Date.now(),
        me: null,
      }),
    }),
    ...(fontScale && {fontScale: String(fontScale)}),
    ...storage,
  };
  const errors = errorsOf(page);
  const wide = size.width >= TABLET.width;
  const address = wide || inBrowser ? `${pageUrl}?as=browser` : pageUrl;

  await page.setViewportSize({
    width: size.width + 920,
    height: Math.max(size.height + 100, 800),
  });
  if (page.url() !== address) await showEmptyPhone(page, address, unlit);
  const app = page.frame('phone')!;
  await Promise.all([
    app.waitForNavigation(),
    page.evaluate(
      ({stored, width, height}) => {
        Object.assign(localStorage, stored);
        document.documentElement.style.cssText = `--phone-width: ${width}px; --phone-height: ${height}px`;
        // In place of the empty frame, so that Back has nowhere to go.
        frames[0].location.replace('phone.html');
      },
      {stored, ...size},
    ),
  ]);
  const panel = (name: string) => page.getByRole('region', {name, exact: true});

  return {
    ...(await driveApp(app, {
      errors,
      language,
      wide,
      root: `${pageUrl}phone.html#/`,
    })),
    panel,

    /** Shows a code to the open camera for one frame. */
    async scan(code: string) {
      await panel('Scanner').getByLabel('Code to show').fill(code);
      await panel('Scanner')
        .getByRole('button', {name: 'Show to camera'})
        .click();
    },

    flip: (name: SwitchName, on = true) =>
      panel('Switches').getByLabel(SWITCH_LABELS[name]).setChecked(on),

    /** A part of the screen as a PNG. */
    picture: (part: Locator) => part.screenshot({style: LIT}),

    /** Saves the screen as screenshots/<name>.png, which git ignores. */
    async screenshot(name: string) {
      await app.evaluate(() => document.fonts.ready);
      return page.locator('iframe').screenshot({
        animations: 'disabled',
        style: LIT,
        path: fileURLToPath(
          new URL(`../../screenshots/${name}.png`, import.meta.url),
        ),
      });
    },

    close: () => page.context().close(),
  };
}

export function errorsOf(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
      errors.push(message.text());
  });
  return errors;
}

interface Surroundings {
  errors: string[];
  language: Language;
  wide: boolean;
  /** What each of the app's addresses begins with. */
  root: string;
}

/** Waits for the app to start in a frame, and gives the ways to use it. */
export async function driveApp(
  app: Frame,
  {errors, language, wide, root}: Surroundings,
) {
  const page = app.page();
  const words = {en, zh, es}[language];
  const started = () => app.getByRole('heading').first().waitFor();
  await started();

  // A sheet's controls come last in the page, and cover any of the same name.
  const control = (role: Parameters<Frame['getByRole']>[0], name: Name) =>
    app.getByRole(role, {name, exact: true}).last();
  const text = (words: Name) => app.getByText(words).filter({visible: true});
  const tap = (name: Name) => control('button', name).click();

  /** Opens a tab or a place in the drawer, from a screen that has the menu button. */
  async function goTo(place: keyof typeof en.common.places) {
    const {menu, places} = words.common;
    if (wide)
      return control('navigation', menu)
        .getByRole('button', {name: places[place]})
        .click();
    const isTab = TABS.includes(place);
    if (!isTab || !(await app.getByRole('tablist').isVisible())) {
      await tap(menu);
      await control('navigation', menu)
        .getByRole('button', {name: places[isTab ? 'Home' : place]})
        .click();
    }
    if (isTab) await control('tab', places[place]).click();
  }

  return {
    /** The phone's screen. */
    app,
    /** The page around it, with the panels. */
    page,
    /** Uncaught and logged errors so far. */
    errors,
    words,
    wide,
    control,
    tap,
    fill: (label: Name, value: string) => control('textbox', label).fill(value),
    see: (words: Name) => text(words).first().waitFor(),
    seeNo: (words: Name) => text(words).first().waitFor({state: 'detached'}),

    goTo,

    /** Backs out of every screen, for a fraction of what `restart` costs. Not for a wide screen, which has no menu button. */
    async goHome() {
      const {back, menu} = words.common;
      const corner = control('button', back).or(control('button', menu));
      while ((await corner.last().getAttribute('aria-label')) === back)
        await tap(back);
      await goTo('Home');
    },

    /** Drags a row to the left, which uncovers its actions. */
    async swipe(row: Locator) {
      await row.hover();
      const {x, y, height} = (await row.boundingBox())!;
      await page.mouse.down();
      await page.mouse.move(x, y + height / 2, {steps: 12});
      await page.mouse.up();
    },

    /** Answers the date picker that is open. */
    async pickDate(day: string) {
      const input = app.locator('input[type=date]');
      await input.fill(day);
      await tap(words.common.done);
    },

    /** Kills the app and starts it again. Its storage and the switches stay. */
    async restart() {
      await app.goto(app.url().split('#')[0]);
      await started();
    },

    /** The screen's address, from the app's root. */
    address: () => app.url().split(root)[1],

    /** Loads the app at an address, as a bookmark does. */
    async openAt(address: string) {
      await app.goto('about:blank');
      await app.goto(root + address);
      await started();
    },

    async reload() {
      await Promise.all([
        app.waitForNavigation(),
        app.evaluate('location.reload()'),
      ]);
      await started();
    },

    /** What axe finds against WCAG 2.1 AA on the screen as it stands. */
    async accessProblems() {
      if (await app.evaluate('!window.axe')) await app.evaluate(axe.source);
      const {violations} = await app.evaluate<axe.AxeResults>(
        `axe.run({runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'], resultTypes: ['violations']})`,
      );
      return violations.flatMap(({id, nodes}) =>
        nodes.map(({html}) => `${id}: ${html}`),
      );
    },
  };
}
