import { NOTICE_ROUTING, type NoticeKind } from '@portal/domain';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { isGrantActive } from '../../access/active-grant';
import type { Database } from '../../db/database';
import { accounts, sessions } from '../../db/schema/auth';
import { devices, notificationPrefs, pushTickets } from '../../db/schema/notifications';
import { charts, grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { hasPushDevice, hasVerifiedEmail } from './reachability';

/** The grant is active, its patient alive, its practice licensed and the account's toggle on. */
function isNoticeAllowed(kind: NoticeKind, now: SQL | Date) {
  const { category } = NOTICE_ROUTING[kind];
  return and(
    isGrantActive(now),
    sql`not exists (select from ${charts} where ${charts.id} = ${grants.chartId} and ${charts.deceased})`,
    eq(practices.subscribed, true),
    category ? sql`${notificationPrefs[category]} is not false` : undefined,
  );
}

/**
 * Selects each device with a current session that may receive a notice at `now`, once. `filter` may
 * refer to `grants` and `devices`. Of an account's matching grants, the oldest gives `patientId`.
 */
export function selectPushRecipients(
  db: Database,
  kind: NoticeKind,
  now: SQL | Date,
  filter: SQL | undefined,
) {
  return db
    .selectDistinctOn([devices.sessionId], {
      sessionId: devices.sessionId,
      pushToken: devices.pushToken,
      patientId: grants.patientId,
      language: accounts.language,
    })
    .from(grants)
    .innerJoin(practices, eq(practices.id, grants.practiceId))
    .innerJoin(accounts, eq(accounts.id, grants.accountId))
    .innerJoin(sessions, eq(sessions.accountId, grants.accountId))
    .innerJoin(devices, eq(devices.sessionId, sessions.id))
    .leftJoin(notificationPrefs, eq(notificationPrefs.accountId, grants.accountId))
    .where(and(filter, isNoticeAllowed(kind, now), sql`${sessions.expiresAt} > ${now}`))
    .orderBy(devices.sessionId, grants.createdAt, grants.id);
}

/** A condition on `devices`, so that a retry of the job skips the devices that it has served. */
export function hasNoTicket(jobId: SQL | string): SQL {
  return sql`not exists (
    select from ${pushTickets}
    where ${pushTickets.jobId} = ${jobId} and ${pushTickets.pushToken} = ${devices.pushToken})`;
}

/** Selects accounts with a verified address. `filter` may refer to `grants` and `accounts`. */
export function selectMailRecipients(
  db: Database,
  kind: NoticeKind,
  now: SQL | Date,
  filter: SQL | undefined,
) {
  return db
    .selectDistinct({
      accountId: grants.accountId,
      email: accounts.email,
      language: accounts.language,
    })
    .from(grants)
    .innerJoin(practices, eq(practices.id, grants.practiceId))
    .innerJoin(accounts, eq(accounts.id, grants.accountId))
    .leftJoin(notificationPrefs, eq(notificationPrefs.accountId, grants.accountId))
    .where(and(filter, isNoticeAllowed(kind, now), hasVerifiedEmail));
}

/** Selects the accounts that receive mail in place of a push. */
export function selectMailOnlyRecipients(
  db: Database,
  kind: NoticeKind,
  now: SQL | Date,
  filter: SQL | undefined,
) {
  return selectMailRecipients(db, kind, now, and(filter, not(hasPushDevice(now))));
}
