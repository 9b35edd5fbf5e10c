import type {AxiosInstance} from 'axios';
import type {Browser} from './browser';
import type {CrashReports} from './crashReports';
import type {DatePicker} from './datePicker';
import type {Files, Photos, Sharing} from './files';
import type {Keys} from './keys';
import type {LiveClient, Network} from './network';
import type {Page} from './page';
import type {Permissions} from './permissions';
import type {Printers} from './printer';
import type {Scanner} from './scanner';
import type {Sqlite} from './sqlite';
import type {KeyValueStorage, SecureStore} from './storage';

export interface Clock {
  now(): Date;
}

/** The world outside the app. The entry point hands it to the app's root. */
export interface Devices {
  /** A bare instance: the app sets its address, timeout and interceptors. */
  http: AxiosInstance;
  live: LiveClient;
  /** What Sign-in offers until the user types an address. May be empty. */
  defaultServerAddress: string;
  /** False in release builds, where the phone refuses plain HTTP. */
  allowsPlainHttp: boolean;
  clock: Clock;
  network: Network;
  storage: KeyValueStorage;
  secureStore: SecureStore;
  sqlite: Sqlite;
  printer: Printers;
  scanner: Scanner;
  permissions: Permissions;
  DatePicker: DatePicker;
  photos: Photos;
  files: Files;
  sharing: Sharing;
  crashReports: CrashReports;
  /** Only a browser has these three. */
  browser?: Browser;
  keys?: Keys;
  page?: Page;
}
