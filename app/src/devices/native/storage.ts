import AsyncStorage from '@react-native-async-storage/async-storage';
import {utf8} from '@scure/base';
import {Platform} from 'react-native';
import type {KeyValueStorage} from '../storage';

/** Android writes a larger row, but can never read it back. */
const MOST_BYTES_ON_ANDROID = 2_000_000;

// No UTF-16 unit takes more than three bytes, so most values need no measuring.
const tooLargeForAndroid = (value: string) =>
  value.length * 3 > MOST_BYTES_ON_ANDROID &&
  utf8.decode(value).length > MOST_BYTES_ON_ANDROID;

export const storage: KeyValueStorage = {
  getItem: key => AsyncStorage.getItem(key),
  async setItem(key, value) {
    if (Platform.OS === 'android' && tooLargeForAndroid(value)) {
      throw new RangeError('The value is too large to be read back.');
    }
    await AsyncStorage.setItem(key, value);
  },
  removeItem: key => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
