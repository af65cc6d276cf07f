import type { Language } from '@portal/domain';
import type { KeyValueStore } from './key-value-store';

export interface Localization {
  /** The device's BCP 47 tags, most preferred first. */
  getLanguageTags: () => readonly string[];
  /** Calls `listener` when the tags may have changed. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
  /** Holds the user's language preference. It outlives a sign-out and a browser tab. */
  preferenceStore: Pick<KeyValueStore, 'getItem' | 'setItem'>;
  /** Declares the language to screen readers. Only a browser has this. */
  setDocumentLanguage?: (language: Language) => void;
}
