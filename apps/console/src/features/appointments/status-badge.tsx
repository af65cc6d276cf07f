import { Badge } from '@mantine/core';
import { LATE_ARRIVAL_LIMIT_MS, type StaffAppointment } from '@portal/domain';
import type { DateFormatter } from '../../wording/use-date-formatter';

interface StatusBadgeProps {
  visit: StaffAppointment;
  now: Date;
  formatter: DateFormatter;
}

export function StatusBadge({ visit, now, formatter }: StatusBadgeProps) {
  const { status, startsAt, checkedInAt, calledAt, cancelCause } = visit;
  switch (status) {
    case 'confirmed':
      return startsAt && now.getTime() - Date.parse(startsAt) > LATE_ARRIVAL_LIMIT_MS ? (
        <Badge color="yellow">Late</Badge>
      ) : (
        <Badge color="gray">Expected</Badge>
      );
    case 'checked_in':
      return calledAt ? (
        <Badge>Called {formatter.formatTime(calledAt)}</Badge>
      ) : (
        <Badge color="green">Waiting {checkedInAt && formatter.formatElapsed(checkedInAt)}</Badge>
      );
    case 'reschedule_requested':
      return <Badge color="yellow">Asked to move</Badge>;
    case 'cancel_requested':
      return <Badge color="yellow">Asked to cancel</Badge>;
    case 'completed':
      return (
        <Badge color="gray" variant="outline">
          Completed
        </Badge>
      );
    case 'cancelled':
      return (
        <Badge color="gray" variant="outline">
          {cancelCause === 'no_show' ? 'No-show' : 'Canceled'}
        </Badge>
      );
    case 'requested':
      return <Badge color="yellow">Requested</Badge>;
    case 'declined':
      return <Badge color="gray">Declined</Badge>;
  }
}
