/** The part of AsyncStorage that the app uses. Any call may reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The Keychain or Keystore. Its contents never leave this phone. */
export type SecureStore = Omit<KeyValueStorage, 'getAllKeys'>;
