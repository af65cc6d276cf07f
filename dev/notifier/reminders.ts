import { type Appointment, type Language, listReminders } from '@portal/domain';
import { createAppointmentsQuery } from '@portal/patient/src/features/appointments/queries';
import { createNotificationPrefsQuery } from '@portal/patient/src/features/notifications/queries';
import { createPatientsQuery } from '@portal/patient/src/features/patients/queries';
import type { Account } from '@portal/patient/src/session/account';
import { POLL_INTERVAL_MS } from '@portal/patient/src/session/query-client';
import { buildNotifications, type Notice, type Recipient } from './build-notifications';
import type { ScheduledNotification } from './notification-center';

/** iOS keeps only the soonest 64 local notifications. */
const MAX_SCHEDULED_COUNT = 64;

/** Lists the reminders after `now`, soonest first. */
export function listScheduledReminders(
  appointments: Appointment[],
  recipient: Recipient,
  now: Date,
): ScheduledNotification[] {
  return appointments
    .flatMap((appointment) =>
      listReminders(appointment).map((reminder) => ({ appointment, reminder })),
    )
    .flatMap(({ appointment: { id, patientId }, reminder }) => {
      const notice: Notice = { kind: `${reminder.kind}_reminder`, id };
      const delayMs = Date.parse(reminder.sendAt) - now.getTime();
      const notifications = buildNotifications(notice, patientId, recipient);
      return notifications.map((notification) => ({ ...notification, delayMs }));
    })
    .filter(({ delayMs }) => delayMs > 0)
    .sort((first, second) => first.delayMs - second.delayMs)
    .slice(0, MAX_SCHEDULED_COUNT);
}

function listUpcomingQueries({ api, queryClient }: Account) {
  const patients = queryClient.getQueryData(createPatientsQuery(api).queryKey) ?? [];
  return patients.map(({ id }) => createAppointmentsQuery(api, id, 'upcoming'));
}

/** Reads only the app's cache, so it works offline. */
export function listCachedReminders(account: Account, language: Language): ScheduledNotification[] {
  const { api, queryClient, clock } = account;
  const prefs = queryClient.getQueryData(createNotificationPrefsQuery(api).queryKey);
  const appointments = listUpcomingQueries(account)
    .flatMap(({ queryKey }) => queryClient.getQueryData(queryKey)?.pages ?? [])
    .flatMap(({ items }) => items);
  return prefs ? listScheduledReminders(appointments, { language, prefs }, clock.now()) : [];
}

/** The app itself polls these queries only on their own screens. A failure keeps the cached data. */
export async function refreshReminderQueries(account: Account): Promise<void> {
  const { api, queryClient } = account;
  await Promise.allSettled([
    // Fetched toggles start another poll, so without `staleTime` this would loop.
    queryClient.query({ ...createNotificationPrefsQuery(api), staleTime: POLL_INTERVAL_MS }),
    ...listUpcomingQueries(account).map((query) => queryClient.infiniteQuery(query)),
  ]);
}
