import {
  addMilliseconds,
  DAY_MS,
  getGrantNoticeCutoff,
  HOUR_MS,
  LATE_ARRIVAL_LIMIT_MS,
  listReminders,
  NOTICE_ROUTING,
} from '@portal/domain';
import { and, eq, getTableColumns, isNull, lte } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { appointments } from '../../db/schema/appointments';
import { documents } from '../../db/schema/documents';
import { messages } from '../../db/schema/messages';
import { grants } from '../../db/schema/patients';
import { practices } from '../../db/schema/practices';
import { getOnlyRow } from '../../db/statements';
import { findDelayNoticeExpiry } from '../queue/delay-notice-expiry';
import { findOpenOfferExpiry } from '../earlier-times/queries';
import type { ChartNotice } from './chart-notice-schema';

const DEFAULT_TTL_MS = 3 * DAY_MS;
const YOUR_TURN_TTL_MS = HOUR_MS;

type AppointmentNotice = Exclude<ChartNotice, { kind: 'message' | 'document' | 'grant_ending' }>;

/** For a notice whose item has no deadline of its own. */
export function getDefaultExpiry(now: Date): string {
  return addMilliseconds(now, DEFAULT_TTL_MS);
}

async function findAppointmentNoticeExpiry(db: Database, notice: AppointmentNotice, now: Date) {
  const appointment = getOnlyRow(
    await db
      .select({
        ...getTableColumns(appointments),
        practice: { checkinWindowMinutes: practices.checkinWindowMinutes },
      })
      .from(appointments)
      .innerJoin(practices, eq(practices.id, appointments.practiceId))
      .where(eq(appointments.id, notice.id)),
  );
  const { status, startsAt, calledAt, refusedChange } = appointment;
  const bookingExpiry =
    status === 'confirmed' && startsAt
      ? addMilliseconds(startsAt, LATE_ARRIVAL_LIMIT_MS)
      : undefined;

  switch (notice.kind) {
    case 'appointment_reminder':
    case 'preregistration_reminder':
    case 'checkin_reminder':
      return listReminders(appointment).find(
        ({ kind, sendAt }) => kind === NOTICE_ROUTING[notice.kind].type && sendAt === notice.sendAt,
      )?.expiresAt;
    case 'appointment_confirmed':
    case 'appointment_moved':
      return bookingExpiry;
    case 'appointment_change_refused':
      return refusedChange ? bookingExpiry : undefined;
    case 'appointment_declined':
      return getDefaultExpiry(now);
    case 'appointment_cancelled':
      // Staff may have undone a no-show since the notice was enqueued.
      return status === 'cancelled' ? getDefaultExpiry(now) : undefined;
    case 'delay_announced':
    case 'delay_cleared':
      return findDelayNoticeExpiry(db, notice.kind, notice.id);
    case 'earlier_offer':
      return findOpenOfferExpiry(db, notice, now);
    case 'your_turn':
      return status === 'checked_in' && calledAt
        ? addMilliseconds(calledAt, YOUR_TURN_TTL_MS)
        : undefined;
  }
}

/** Reloads the notice's item. Returns undefined when the notice no longer describes it. */
export async function findNoticeExpiry(
  db: Database,
  notice: ChartNotice,
  now: Date,
): Promise<string | undefined> {
  if (notice.kind === 'message') {
    const isMessage = and(eq(messages.threadId, notice.id), eq(messages.id, notice.messageId));
    const rowCount = await db.$count(messages, and(isMessage, isNull(messages.retractedAt)));
    return rowCount > 0 ? getDefaultExpiry(now) : undefined;
  }
  if (notice.kind === 'document') {
    const isDocument = eq(documents.id, notice.id);
    const rowCount = await db.$count(documents, and(isDocument, isNull(documents.retractedAt)));
    return rowCount > 0 ? getDefaultExpiry(now) : undefined;
  }
  if (notice.kind === 'grant_ending') {
    const isEnding = lte(grants.endsAt, getGrantNoticeCutoff(now));
    const rowCount = await db.$count(grants, and(eq(grants.id, notice.id), isEnding));
    return rowCount > 0 ? getDefaultExpiry(now) : undefined;
  }
  return findAppointmentNoticeExpiry(db, notice, now);
}
