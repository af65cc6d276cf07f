import type { StaffAppointment } from '@portal/domain';
import { useState } from 'react';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { describeChange } from './describe-change';
import { useAppointment } from './queries';

/**
 * Holds the version that a form displays and submits. A newer version is reported as `conflict`,
 * and replaces the snapshot only when the user asks for it.
 */
export function useAppointmentSnapshot(initialAppointment: StaffAppointment) {
  const formatter = useDateFormatter();
  const [snapshot, setSnapshot] = useState(initialAppointment);
  const { data: latest = snapshot } = useAppointment(snapshot.id);
  if (latest.version <= snapshot.version) return { snapshot };

  const conflict = {
    message: describeChange(snapshot, latest, formatter),
    onRefresh: latest.status === snapshot.status ? () => setSnapshot(latest) : undefined,
  };
  return { snapshot, conflict };
}
