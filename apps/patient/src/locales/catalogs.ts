import type { Language } from '@portal/domain';
import * as english from './en';
import * as spanish from './es';
import type { Translation } from './translation';

export const CATALOGS = { en: { ...english }, es: { ...spanish } } satisfies Record<
  Language,
  Translation<typeof english>
>;
