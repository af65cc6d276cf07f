import { LanguageSchema, resolveLanguage } from '@portal/domain';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import * as v from 'valibot';
import { createI18n } from '../../locales/i18n';
import { LanguageContext, type LanguagePreference } from '../../locales/language-context';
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
  const [i18n] = useState(() => createI18n(language));

  useEffect(() => {
    void loadPreference(localization).then(setCurrentPreference);
  }, [localization]);

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    localization.setDocumentLanguage?.(language);
  }, [i18n, language, localization]);

  function setPreference(newPreference: LanguagePreference): void {
    setCurrentPreference(newPreference);
    setHasSaveFailed(false);
    localization.preferenceStore
      .setItem(PREFERENCE_KEY, newPreference)
      .catch(() => setHasSaveFailed(true));
  }

  return (
    <LanguageContext value={{ language, preference, setPreference, hasSaveFailed }}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext>
  );
}
