import { Box, Text } from '@mantine/core';
import { listBookedIntervals, type PreferredWindow, type StaffAppointment } from '@portal/domain';
import type { DateFormatter } from '../../../wording/use-date-formatter';

interface BookedTimesProps {
  window: PreferredWindow;
  visits: StaffAppointment[];
  formatter: DateFormatter;
}

export function BookedTimes({ window, visits, formatter: { formatTime } }: BookedTimesProps) {
  const intervals = listBookedIntervals(visits).filter(
    ({ from, to }) => from < window.to && to > window.from,
  );
  return (
    <Box w={160}>
      <Text size="sm" fw={600} c="dimmed">
        {intervals.length > 0 ? 'Booked' : 'Nothing booked'}
      </Text>
      {intervals.map(({ from, to }) => (
        <Text key={from} size="xs" c="dimmed">
          {formatTime(from)} – {formatTime(to)}
        </Text>
      ))}
    </Box>
  );
}
