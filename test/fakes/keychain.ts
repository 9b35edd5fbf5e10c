// react-native-keychain. A service holds one entry, and an empty one gives `false`.
export const entries = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};

export const getGenericPassword = async ({service}) =>
  entries.get(service) ?? false;

export async function setGenericPassword(
  username,
  password,
  {service, accessible = 'AccessibleAfterFirstUnlock'},
) {
  entries.set(service, {username, password, accessible});
  return {service};
}

export const resetGenericPassword = async ({service}) =>
  entries.delete(service);
