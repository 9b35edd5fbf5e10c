import type {Devices} from '@stockslip/app/src/devices/devices';
import {socketLive} from '@stockslip/app/src/devices/socketLive';
import {APP_PATH, COOKIE_SESSION_HEADER} from '@stockslip/core/api/browser';
import axios from 'axios';
import {startBrowser} from './browser';
import {listenToKeys} from './desk/keys';
import {pageAt} from './desk/page';
import {peripherals} from './devices/peripherals';
import {watchNetwork} from './network';
import {browserSqlite} from './sqlite/browserSqlite';
import {storage} from './storage';

export function createWebDevices(): Devices {
  const http = axios.create({headers: {[COOKIE_SESSION_HEADER]: '1'}});
  return {
    ...peripherals,
    browser: startBrowser(),
    keys: listenToKeys(),
    page: pageAt(APP_PATH),
    http,
    live: socketLive,
    defaultServerAddress: location.origin,
    allowsPlainHttp: true,
    clock: {now: () => new Date()},
    network: watchNetwork(http),
    storage,
    // The server keeps the refresh token in a cookie, so only its stub comes here.
    secureStore: storage,
    sqlite: browserSqlite,
    // No report leaves the browser.
    crashReports: {record: incident => console.warn(incident)},
  };
}
