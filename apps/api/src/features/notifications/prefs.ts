import type { NotificationPrefs, NotificationPrefsChange } from '@portal/domain';
import { eq } from 'drizzle-orm';
import type { AccountScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { notificationPrefs } from '../../db/schema/notifications';
import { bind, defineStatement, getOnlyRow } from '../../db/statements';

const DEFAULT_PREFS: NotificationPrefs = {
  appointments: true,
  preregistration: true,
  checkin: true,
  messages: true,
  alerts: true,
  documents: true,
};

const selectPrefs = defineStatement((db) =>
  db
    .select()
    .from(notificationPrefs)
    .where(eq(notificationPrefs.accountId, bind('accountId')))
    .prepare('select_notification_prefs'),
);

export async function getPrefs(db: Database, { actor }: AccountScope): Promise<NotificationPrefs> {
  const [prefs] = await selectPrefs(db).execute({ accountId: actor.id });
  return prefs ?? DEFAULT_PREFS;
}

export async function updatePrefs(
  db: Database,
  { actor }: AccountScope,
  change: NotificationPrefsChange,
): Promise<NotificationPrefs> {
  const values = { ...change, accountId: actor.id };
  return getOnlyRow(
    await db
      .insert(notificationPrefs)
      .values(values)
      .onConflictDoUpdate({ target: notificationPrefs.accountId, set: values })
      .returning(),
  );
}
