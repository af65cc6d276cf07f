import type { Language } from '@portal/domain';
import { createInstance, type TFunction } from 'i18next';
import { CATALOGS } from './catalogs';
import { formatSpanishDay, formatSpanishTime } from './spanish-articles';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof CATALOGS.en };
  }
}

export function createTranslator(language: Language): TFunction {
  const instance = createInstance();
  void instance.init({
    // Hermes has no Intl.PluralRules. i18next then uses its one/other rule, which fits both languages.
    lng: language,
    resources: { [language]: { translation: CATALOGS[language] } },
    initAsync: false,
    // React escapes text itself.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.add('spanishDay', formatSpanishDay);
  instance.services.formatter?.add('spanishTime', formatSpanishTime);
  return instance.getFixedT(language);
}
