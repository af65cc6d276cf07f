import type { Localization } from '@portal/patient/src/ports/localization';

export const browserLocalization: Localization = {
  getLanguageTags: () => navigator.languages,
  subscribe(listener) {
    window.addEventListener('languagechange', listener);
    return () => window.removeEventListener('languagechange', listener);
  },
  // The executors turn the exceptions of a blocked or full localStorage into rejections.
  preferenceStore: {
    getItem: (key) => new Promise((resolve) => resolve(localStorage.getItem(key))),
    setItem: (key, value) =>
      new Promise((resolve) => {
        localStorage.setItem(key, value);
        resolve();
      }),
  },
  setDocumentLanguage(language) {
    document.documentElement.lang = language;
  },
};
