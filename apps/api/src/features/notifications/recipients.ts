import { NOTICE_ROUTING, type NoticeKind } from '@portal/domain';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { Database } from '../../db/database';
import { sessions } from '../../db/schema/auth';
import { devices, notificationPrefs } from '../../db/schema/notifications';
import { grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';

/**
 * Selects each device that may receive a notice at `now`, once: its session is current, its grant
 * active, the practice licensed and the toggle on. `filter` may refer to `grants` and `devices`.
 * Of an account's matching grants, the oldest gives the `patientId`.
 */
export function selectRecipients(
  db: Database,
  kind: NoticeKind,
  now: Date,
  filter: SQL | undefined,
) {
  const { category } = NOTICE_ROUTING[kind];
  return db
    .selectDistinctOn([devices.sessionId], {
      sessionId: devices.sessionId,
      pushToken: devices.pushToken,
      patientId: grants.patientId,
    })
    .from(grants)
    .innerJoin(practices, eq(practices.id, grants.practiceId))
    .innerJoin(sessions, eq(sessions.accountId, grants.accountId))
    .innerJoin(devices, eq(devices.sessionId, sessions.id))
    .leftJoin(notificationPrefs, eq(notificationPrefs.accountId, grants.accountId))
    .where(
      and(
        filter,
        isGrantActive(now),
        eq(practices.subscribed, true),
        gt(sessions.expiresAt, now.toISOString()),
        category ? sql`${notificationPrefs[category]} is not false` : undefined,
      ),
    )
    .orderBy(devices.sessionId, grants.createdAt, grants.id);
}
