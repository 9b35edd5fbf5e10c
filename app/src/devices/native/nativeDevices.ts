import axios from 'axios';
import {Platform} from 'react-native';
import type {Devices} from '../devices';
import {socketLive} from '../socketLive';
import {AndroidDatePicker} from './AndroidDatePicker';
import {startCrashReports} from './crashReports';
import {files} from './files';
import {IosDatePicker} from './IosDatePicker';
import {watchNetwork} from './network';
import {permissions} from './permissions';
import {photos} from './photos';
import {createBleLink} from './printer/ble';
import {classicLink} from './printer/classic';
import {createPrinterTransport} from './printer/transport';
import {scanner} from './scanner';
import {secureStore} from './secureStore';
import {sharing} from './sharing';
import {sqlite} from './sqlite';
import {storage} from './storage';

// Babel replaces the variable with its value at build time.
declare const process: {env: {EXPO_PUBLIC_SERVER_ADDRESS?: string}};

export function createNativeDevices(): Devices {
  const android = Platform.OS === 'android';
  return {
    crashReports: startCrashReports(() =>
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import could not be caught in a build without Firebase.
      require('@react-native-firebase/crashlytics'),
    ),
    http: axios.create(),
    live: socketLive,
    defaultServerAddress: process.env.EXPO_PUBLIC_SERVER_ADDRESS ?? '',
    allowsPlainHttp: __DEV__,
    clock: {now: () => new Date()},
    network: watchNetwork(),
    storage,
    secureStore,
    sqlite,
    printer: createPrinterTransport({
      classic: android ? classicLink : undefined,
      ble: createBleLink(),
    }),
    scanner,
    permissions,
    DatePicker: android ? AndroidDatePicker : IosDatePicker,
    photos,
    files,
    sharing,
  };
}
