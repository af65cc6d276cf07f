import * as v from 'valibot';

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
export const DEFAULT_LANGUAGE = 'en' satisfies Language;

/** The US region gives a 12-hour clock and zone abbreviations such as EST in both languages. */
export const DATE_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-US' };

export const LanguageSchema = v.picklist(LANGUAGES);
export const AccountLanguageSchema = v.object({ language: LanguageSchema });

/** Returns the first supported language of `languageTags`, which are BCP 47 tags in ranked order. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const primarySubtags = languageTags.map((tag) => tag.toLowerCase().split('-')[0]);
  return primarySubtags.find((subtag) => v.is(LanguageSchema, subtag)) ?? DEFAULT_LANGUAGE;
}
