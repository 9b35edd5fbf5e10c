import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Devices} from '@stockslip/app/src/devices/devices';
import {DatePicker} from '@stockslip/web/src/devices/DatePicker';
import {browserSqlite} from '@stockslip/web/src/sqlite/browserSqlite';
import {browserPrinter} from './printer/browserPrinter';
import {browserScanner} from './scanner/browserScanner';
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
  DatePicker,
  photos,
  files,
  sharing,
  crashReports,
};
