import type { KeyValueStore } from '@portal/patient/src/ports/key-value-store';

/** A browser has no keychain and may be shared, so nothing that the app stores outlives the tab. */
export const tabStore: KeyValueStore = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(key)),
  getAllKeys: () => Promise.resolve(Object.keys(sessionStorage)),
  setItem(key, value) {
    sessionStorage.setItem(key, value);
    return Promise.resolve();
  },
  removeItem(key) {
    sessionStorage.removeItem(key);
    return Promise.resolve();
  },
};
