import { LanguageSchema, resolveLanguage } from '@portal/domain';
import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { LanguageContext, type LanguagePreference } from '../../locales/language-context';
import { createTranslator } from '../../locales/translator';
import type { Localization } from '../../ports/localization';
import { useServices } from '../../session/services-context';

const PREFERENCE_KEY = 'language';

async function loadPreference({ preferenceStore }: Localization): Promise<LanguagePreference> {
  const storedValue = await preferenceStore.getItem(PREFERENCE_KEY).catch(() => null);
  return v.is(LanguageSchema, storedValue) ? storedValue : 'device';
}

/** The preference belongs to the device, so it holds before sign-in and offline. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const { localization } = useServices();
  const [preference, setCurrentPreference] = useState<LanguagePreference>();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const deviceLanguage = useSyncExternalStore(localization.subscribe, () =>
    resolveLanguage(localization.getLanguageTags()),
  );
  const language =
    preference === undefined || preference === 'device' ? deviceLanguage : preference;
  const t = useMemo(() => createTranslator(language), [language]);

  useEffect(() => {
    void loadPreference(localization).then(setCurrentPreference);
  }, [localization]);

  useEffect(() => {
    localization.setDocumentLanguage?.(language);
  }, [language, localization]);

  function setPreference(newPreference: LanguagePreference): void {
    setCurrentPreference(newPreference);
    setHasSaveFailed(false);
    localization.preferenceStore
      .setItem(PREFERENCE_KEY, newPreference)
      .catch(() => setHasSaveFailed(true));
  }

  return (
    <LanguageContext value={{ t, language, preference, setPreference, hasSaveFailed }}>
      {children}
    </LanguageContext>
  );
}
