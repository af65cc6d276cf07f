import type { Language } from '@portal/domain';
import type { TFunction } from 'i18next';
import { createContext, use } from 'react';

export type LanguagePreference = Language | 'device';

interface LanguageState {
  t: TFunction;
  /** The language on screen. */
  language: Language;
  /** Undefined until the stored preference has loaded. */
  preference: LanguagePreference | undefined;
  setPreference: (preference: LanguagePreference) => void;
  hasSaveFailed: boolean;
}

export const LanguageContext = createContext<LanguageState | undefined>(undefined);

/** react-i18next's hook would copy the i18next instance for every component that mounts. */
export function useTranslation(): LanguageState {
  const state = use(LanguageContext);
  if (!state) throw new Error('useTranslation was called outside LanguageProvider');
  return state;
}
