import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Devices} from '@stockslip/app/src/devices/devices';
import {browserPrinter} from './printer/browserPrinter';
import {browserScanner} from './scanner/browserScanner';
import {browserSqlite} from '@stockslip/web/src/sqlite/browserSqlite';
import {BrowserDatePicker} from './standIns/BrowserDatePicker';
import {crashReports} from './standIns/crashReports';
import {files, photos, sharing} from './standIns/files';
import {http, live, network} from './standIns/network';
import {permissions} from './standIns/permissions';

export const browserDevices: Devices = {
  http,
  live,
  network,
  defaultServerAddress: import.meta.env.VITE_API_URL ?? '',
  allowsPlainHttp: true,
  clock: {now: () => new Date()},
  storage: AsyncStorage,
  secureStore: AsyncStorage,
  sqlite: browserSqlite,
  printer: browserPrinter,
  scanner: browserScanner,
  permissions,
  DatePicker: BrowserDatePicker,
  photos,
  files,
  sharing,
  crashReports,
};
