import { addMilliseconds, type Appointment, MINUTE_MS } from '@portal/domain';
import { useMutation } from '@tanstack/react-query';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import type { CalendarEvent } from '../../ports/calendar';
import { useHasNetwork } from '../../session/connectivity';
import { useServices } from '../../session/services-context';
import { useNow } from '../../session/use-now';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { useSelectedPatient } from '../patients/selected-patient-context';

const BOOKED_STATUSES: readonly Appointment['status'][] = [
  'confirmed',
  'reschedule_requested',
  'cancel_requested',
];

interface ShortcutButtonsProps extends Pick<CalendarEvent, 'startsAt' | 'endsAt'> {
  appointment: Appointment;
}

function ShortcutButtons({ appointment, startsAt, endsAt }: ShortcutButtonsProps) {
  const { t } = useTranslation();
  const { calendar, directions } = useServices();
  const { formatInstant } = useDateFormatter();
  const { firstName } = useSelectedPatient();
  const hasNetwork = useHasNetwork();
  const { practice } = appointment;
  const isInPerson = appointment.visitType === 'in_person';
  const address = `${practice.address}, ${practice.city}`;

  /** Calendars are synced and shared, so the event omits the reason, provider and last name. */
  function buildEvent(): CalendarEvent {
    const time = formatInstant('zonedTime', startsAt, practice.timeZone);
    return {
      id: appointment.id,
      revision: appointment.version,
      title: t('family.calendar.title', { name: firstName, time }),
      startsAt,
      endsAt,
      timeZone: practice.timeZone,
      location: isInPerson ? address : t('appointments.phoneVisit'),
      notes: [practice.name, practice.phone, t('family.calendar.notes')].join('\n'),
    };
  }

  const addEvent = useMutation({ mutationFn: async () => calendar?.addEvent(buildEvent()) });
  const openRoute = useMutation({ mutationFn: () => directions.openRoute(address) });

  return (
    <>
      <SplitRow>
        {calendar && (
          <Button
            variant="secondary"
            icon={CalendarPlus}
            label={t('family.calendar.add')}
            isBusy={addEvent.isPending}
            onPress={addEvent.mutate}
            style={styles.button}
          />
        )}
        {isInPerson && (
          <Button
            variant="secondary"
            icon={Navigation}
            label={t('family.directions.open')}
            onPress={openRoute.mutate}
            style={styles.button}
          />
        )}
      </SplitRow>
      {isInPerson && !hasNetwork && (
        <Text color="muted">{t('family.directions.needsNetwork')}</Text>
      )}
      {addEvent.isError && (
        <Notice tone="urgent" message={t('family.calendar.failed')} isAnnounced />
      )}
      {openRoute.isError && (
        <Notice tone="urgent" message={t('family.directions.failed', { address })} isAnnounced />
      )}
    </>
  );
}

/** "Add to calendar" and "Directions", for a booked visit that has not ended. */
export function VisitShortcuts({ appointment }: { appointment: Appointment }) {
  const now = useNow(MINUTE_MS);
  const { status, startsAt, durationMinutes } = appointment;
  if (startsAt === null || !BOOKED_STATUSES.includes(status)) return null;
  const endsAt = addMilliseconds(startsAt, durationMinutes * MINUTE_MS);
  if (new Date(endsAt) < now) return null;
  return <ShortcutButtons appointment={appointment} startsAt={startsAt} endsAt={endsAt} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
