import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  DevicePermission,
  Permissions,
  PermissionState,
} from '../permissions';

function systemPermissions(permission: DevicePermission): Permission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return [permission === 'camera' ? IOS.CAMERA : IOS.BLUETOOTH];
  }
  if (permission === 'camera') return [ANDROID.CAMERA];
  return Platform.Version >= 31
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

const WORST_FIRST = ['unavailable', 'blocked', 'denied'] as const;

const worstOf = (statuses: Record<string, PermissionStatus>): PermissionState =>
  WORST_FIRST.find(state => Object.values(statuses).includes(state)) ??
  'granted';

export const permissions: Permissions = {
  check: async permission =>
    worstOf(await checkMultiple(systemPermissions(permission))),

  async request(permission) {
    const state = worstOf(await requestMultiple(systemPermissions(permission)));
    // While Bluetooth is switched off, iOS answers a request with "unavailable" and a check with the truth.
    return state === 'unavailable' ? permissions.check(permission) : state;
  },

  openSettings: () => openSettings('application'),
};
