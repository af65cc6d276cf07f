import type { Appointment } from '@portal/domain';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { Column, SplitRow } from '../../ui/stack';
import { Text } from '../../ui/text';
import { describePreferredWindows } from './describe-windows';
import { StatusBadge } from './status-badge';

/** The day, time and status, and the preferred windows of a request. */
export function AppointmentHeading({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { status, startsAt, practice } = appointment;
  const titleWithoutTime = t(
    status === 'requested' ? 'appointments.waitingForTime' : 'appointments.neverScheduled',
  );
  return (
    <>
      <SplitRow style={styles.row}>
        <Column gap="xs" style={styles.dayAndTime}>
          <Text variant="heading">
            {startsAt ? formatter.formatDay(startsAt, practice.timeZone) : titleWithoutTime}
          </Text>
          {startsAt !== null && (
            <Text>{formatter.formatInstant('zonedTime', startsAt, practice.timeZone)}</Text>
          )}
        </Column>
        <StatusBadge status={status} />
      </SplitRow>
      {(startsAt === null || status === 'reschedule_requested') && (
        <Text>{describePreferredWindows(t, formatter, appointment)}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  dayAndTime: { flexShrink: 1 },
});
