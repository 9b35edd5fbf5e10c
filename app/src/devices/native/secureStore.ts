import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStore} from '../storage';

const entry = (key: string) => ({service: `stockslip.${key}`});

export const secureStore: SecureStore = {
  async getItem(key) {
    const found = await getGenericPassword(entry(key));
    return found ? found.password : null;
  },
  async setItem(key, value) {
    const stored = await setGenericPassword(key, value, {
      ...entry(key),
      // By default the tokens would be copied to another phone with a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) throw new Error('The keychain refused the entry.');
  },
  async removeItem(key) {
    await resetGenericPassword(entry(key));
  },
};
