import { Text } from '@mantine/core';
import type { StaffAppointment } from '@portal/domain';
import { useProviders } from '../providers/queries';
import { VISIT_TYPE_LABELS } from './wording';

/** What a request to move asks for besides a new time. */
export function RequestedChanges({ appointment }: { appointment: StaffAppointment }) {
  const { data: providers } = useProviders();
  if (!appointment.requestedChange) return null;

  const { providerId, visitType, reason } = appointment.requestedChange;
  const providerName = providers?.find(({ id }) => id === providerId)?.name ?? '…';
  const changes = [
    providerId !== appointment.providerId && `New provider: ${providerName}`,
    visitType !== appointment.visitType && `New visit type: ${VISIT_TYPE_LABELS[visitType]}`,
    reason !== appointment.reason && `New reason: ${reason}`,
  ].filter((change) => change !== false);

  return changes.map((change) => (
    <Text key={change} size="sm" fw={600} c="yellow">
      {change}
    </Text>
  ));
}
