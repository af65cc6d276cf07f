import { Badge } from '@mantine/core';
import type { StaffAppointment } from '@portal/domain';
import { ChangeCountBadge } from './change-count-badge';

export function PreregistrationBadge({ visit }: { visit: StaffAppointment }) {
  const { preregStatus, preregChangeCount: changeCount } = visit;
  if (preregStatus === 'not_started') return <Badge color="gray">Not started</Badge>;
  if (preregStatus === 'reviewed') return <Badge color="green">Reviewed</Badge>;
  return <ChangeCountBadge changeCount={changeCount} />;
}
