import type { Language } from '@portal/domain';

/** Each name is in its own language, so that its speakers can find it on any screen. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
