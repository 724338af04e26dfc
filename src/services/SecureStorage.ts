/** Small secrets in the device keystore. On iOS they can outlive an uninstall. */
export interface SecureStorage {
  /** Null when the item is absent, and on Android also when the keystore cannot decrypt it. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
