import type {Route} from 'playwright-core';
import {DESK, TABLET, type Phone} from '../support/browserPhone';
import {LONG} from './extremes';
import type {Scene} from './scene';

export const SIZES = {
  narrow: {width: 320, height: 640},
  small: {width: 360, height: 640},
  large: {width: 430, height: 900},
  tablet: TABLET,
  desk: DESK,
};

interface State {
  user:
    | 'nobody'
    | 'newcomer'
    | 'owner'
    | 'keeper'
    | 'taxedOwner'
    | 'accountant'
    | 'seller';
  shows(scene: Scene): boolean;
  /** The phone starts with no network, and so copies nothing before `arrange`. */
  uncopied?: boolean;
  arrange?(phone: Phone, server: string): Promise<void>;
  unanswered?: boolean;
}

const neverAnswer = () => {};
const fail = (route: Route) =>
  route.fulfill({status: 500, headers: {'access-control-allow-origin': '*'}});

/** A phone's first start, on which the server says who is signed in and no more. */
const fromTheStart = (answer: (route: Route) => unknown): State => ({
  user: 'owner',
  shows: ({fetches, needsRecords}) => Boolean(fetches && !needsRecords),
  uncopied: true,
  unanswered: answer === neverAnswer,
  async arrange(phone, server) {
    await phone.page.route(
      url => url.origin === server && url.pathname !== '/me',
      answer,
    );
    // Or after ten seconds the app would give up waiting.
    await phone.page.addInitScript('delete XMLHttpRequest.prototype.timeout');
    await phone.flip('offline', false);
    await phone.restart();
  },
});

/** The lists arrive, but nothing about one record does. */
const forOneRecord = (answer: (route: Route) => unknown): State => ({
  user: 'owner',
  shows: ({fetches, needsRecords}) => Boolean(fetches && needsRecords),
  unanswered: answer === neverAnswer,
  async arrange(phone) {
    await phone.page.route(/[\da-f]{8}-[\da-f]{4}-/, answer);
  },
});

export const STATES: Record<string, State> = {
  signedOut: {user: 'nobody', shows: () => true},
  empty: {
    user: 'newcomer',
    shows: ({name, fetches, needsRecords}) =>
      name === 'drafts' || Boolean(fetches && !needsRecords),
  },
  full: {user: 'owner', shows: () => true},
  taxed: {user: 'taxedOwner', shows: () => true},
  accountant: {user: 'accountant', shows: () => true},
  keeper: {user: 'keeper', shows: () => true},
  browser: {user: 'seller', shows: () => true},
  loading: fromTheStart(neverAnswer),
  loadingOne: forOneRecord(neverAnswer),
  failed: fromTheStart(fail),
  failedOne: forOneRecord(fail),
  offline: {
    user: 'owner',
    // These two are found only by asking the server.
    shows: ({fetches, name}) =>
      Boolean(fetches) && name !== 'document' && name !== 'member',
    async arrange(phone) {
      await phone.goTo('Partners');
      await phone.see(LONG.partner);
      await phone.flip('offline');
      await phone.restart();
    },
  },
};

/** State, language, theme, size of phone and size of text. Spanish is the longest, so it gets the least room. */
export const SETS = [
  ['full', 'en', 'dark', 'small', 100],
  ['full', 'es', 'light', 'narrow', 130],
  ['full', 'zh', 'light', 'large', 100],
  ['full', 'en', 'dark', 'desk', 100],
  ['full', 'es', 'light', 'tablet', 100],
  ['empty', 'zh', 'light', 'desk', 100],
  ['empty', 'zh', 'dark', 'small', 130],
  ['empty', 'en', 'light', 'large', 130],
  ['signedOut', 'es', 'dark', 'narrow', 130],
  ['signedOut', 'zh', 'light', 'small', 100],
  ['signedOut', 'en', 'light', 'desk', 100],
  ['signedOut', 'es', 'dark', 'tablet', 100],
  ['taxed', 'en', 'dark', 'small', 100],
  ['taxed', 'es', 'light', 'narrow', 130],
  ['taxed', 'zh', 'light', 'small', 100],
  ['taxed', 'es', 'light', 'desk', 100],
  ['taxed', 'en', 'dark', 'tablet', 100],
  ['accountant', 'en', 'light', 'small', 100],
  ['accountant', 'en', 'light', 'desk', 100],
  ['accountant', 'es', 'dark', 'tablet', 100],
  ['browser', 'es', 'dark', 'small', 100],
  ['browser', 'en', 'dark', 'desk', 100],
  ['browser', 'zh', 'dark', 'tablet', 100],
  ['keeper', 'zh', 'dark', 'tablet', 100],
  ['keeper', 'en', 'light', 'desk', 100],
  ['keeper', 'en', 'dark', 'small', 100],
  ['keeper', 'es', 'light', 'small', 130],
  ['loading', 'en', 'light', 'small', 100],
  ['loading', 'en', 'light', 'desk', 100],
  ['loadingOne', 'zh', 'dark', 'small', 100],
  ['failed', 'es', 'dark', 'small', 130],
  ['failed', 'en', 'light', 'desk', 100],
  ['failedOne', 'en', 'light', 'small', 100],
  ['offline', 'en', 'dark', 'small', 130],
  ['offline', 'es', 'light', 'large', 100],
  ['offline', 'en', 'dark', 'tablet', 100],
] as const;
