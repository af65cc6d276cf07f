import type { Language } from '@portal/domain';
import { createContext, use } from 'react';

export type LanguagePreference = Language | 'device';

interface LanguageState {
  /** The language on screen. */
  language: Language;
  /** Undefined until the stored preference has loaded. */
  preference: LanguagePreference | undefined;
  setPreference: (preference: LanguagePreference) => void;
  hasSaveFailed: boolean;
}

export const LanguageContext = createContext<LanguageState | undefined>(undefined);

export function useLanguage(): LanguageState {
  const state = use(LanguageContext);
  if (!state) throw new Error('useLanguage was called outside LanguageProvider');
  return state;
}
