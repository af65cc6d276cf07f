import type { DeviceRegistration } from '@portal/domain';
import { and, eq, ne } from 'drizzle-orm';
import { createUnauthenticatedError } from '../../access/credentials';
import type { AccountScope } from '../../access/scopes';
import type { Database } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { devices } from '../../db/schema/notifications';

/** Replaces the session's token, and takes `pushToken` from any other session or account. */
export function registerDevice(
  db: Database,
  { sessionId, now }: AccountScope,
  { pushToken, platform }: DeviceRegistration,
): Promise<void> {
  const device = { sessionId, platform: platform ?? null, registeredAt: now.toISOString() };
  return db.transaction(async (transaction) => {
    // The row lock serializes a session's registrations with each other and with its sign-out.
    const [session] = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .for('no key update');
    if (!session) throw createUnauthenticatedError();

    await transaction
      .delete(devices)
      .where(and(eq(devices.sessionId, sessionId), ne(devices.pushToken, pushToken)));
    await transaction
      .insert(devices)
      .values({ pushToken, ...device })
      .onConflictDoUpdate({ target: devices.pushToken, set: device });
  });
}
