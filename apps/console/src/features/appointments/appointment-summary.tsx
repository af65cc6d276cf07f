import { Text } from '@mantine/core';
import { getFullName, type StaffAppointment } from '@portal/domain';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { RequestedChanges } from './requested-changes';
import { describeStart, VISIT_TYPE_LABELS } from './wording';

export function AppointmentSummary({ appointment }: { appointment: StaffAppointment }) {
  const formatter = useDateFormatter();
  const { patient, provider, startsAt, visitType, reason, cancelReason } = appointment;
  const facts = [
    startsAt && describeStart(startsAt, formatter),
    provider.name,
    VISIT_TYPE_LABELS[visitType],
    reason,
  ];
  return (
    <div>
      <Text>
        <b>{getFullName(patient)}</b>, born {formatter.formatPlainDate(patient.dateOfBirth)}
      </Text>
      <Text size="sm" c="dimmed">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <RequestedChanges appointment={appointment} />
      {cancelReason && <Text size="sm">Reason for canceling: {cancelReason}</Text>}
    </div>
  );
}
