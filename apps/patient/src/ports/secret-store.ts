/** Holds the session and the storage key. Keep a value under 2 KB: iOS may refuse larger ones. */
export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
