/** The part of AsyncStorage that the app uses. Any call may reject. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Where tabs share the storage, calls back with the key of each item that another has changed or removed. */
  watch?(onChange: (key: string) => void): void;
}

/** `setItem` rejects with this, and stores nothing, if another tab has changed the item since this one read it. */
export class ChangedElsewhere extends Error {}

/** The Keychain or Keystore. Its contents never leave this phone. */
export type SecureStore = Omit<KeyValueStorage, 'getAllKeys'>;
