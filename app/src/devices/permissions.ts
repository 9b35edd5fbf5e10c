export type DevicePermission = 'camera' | 'bluetooth';

/** `denied` can be asked for again; `blocked` changes only in the phone's settings. */
export type PermissionState = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  /** Never prompts. Android cannot tell `blocked` from `denied` without a request. */
  check(permission: DevicePermission): Promise<PermissionState>;
  /** Prompts if the phone still allows it. */
  request(permission: DevicePermission): Promise<PermissionState>;
  /** Opens this app's page in the phone's settings. A browser lets no page open its own. */
  openSettings?(): Promise<void>;
}
