import {
  type Language,
  NOTICE_ROUTING,
  NOTICE_WORDING,
  type NoticeKind,
  type NotificationPrefs,
} from '@portal/domain';
import type { LocalNotification } from './notification-center';

export interface Notice {
  kind: NoticeKind;
  id: string;
}

export interface Recipient {
  language: Language;
  prefs: NotificationPrefs;
}

/** Returns an empty list when the notice's toggle is off. */
export function buildNotifications(
  { kind, id }: Notice,
  patientId: string,
  { language, prefs }: Recipient,
): LocalNotification[] {
  const { type, category } = NOTICE_ROUTING[kind];
  if (category !== null && !prefs[category]) return [];
  const data = { type, id, patientId };
  return [{ ...NOTICE_WORDING[language][kind], data, channelId: category ?? 'urgent' }];
}
