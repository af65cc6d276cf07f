import { NOTIFICATION_CATEGORIES } from '@portal/domain';

export const DEFAULT_PREFS = Object.fromEntries(
  NOTIFICATION_CATEGORIES.map((category) => [category, true]),
);
