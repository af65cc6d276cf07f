import { Box, Chip, Group, Text } from '@mantine/core';
import { clampWindowToDay, listFreeTimes, type PreferredWindow, toWallTime } from '@portal/domain';
import { useId } from 'react';
import { QueryContent } from '../../../layout/query-content';
import { useNow } from '../../../session/use-now';
import { useDateFormatter } from '../../../wording/use-date-formatter';
import { useDayVisits } from '../queries';
import { describeWindow } from '../wording';
import { BookedTimes } from './booked-times';
import type { Slot } from './slot';
import classes from './window-panel.module.css';

interface WindowPanelProps {
  window: PreferredWindow;
  isPreferred?: boolean;
  slot: Slot;
  /** The visit that is being moved does not block its own new time. */
  appointmentId: string | undefined;
  onSelect: (startsAt: string) => void;
}

/** One window of time, with the provider's free and booked times side by side. */
export function WindowPanel({
  window,
  isPreferred,
  slot,
  appointmentId,
  onSelect,
}: WindowPanelProps) {
  const headingId = useId();
  const now = useNow();
  const formatter = useDateFormatter();
  const dayWindow = clampWindowToDay(window, formatter.timeZone, now);
  const query = useDayVisits(toWallTime(dayWindow.from, formatter.timeZone).date, slot.providerId);
  const { day, hours } = describeWindow(window, formatter);

  return (
    <Group align="flex-start" wrap="nowrap" p="sm" bg="var(--console-page)" bdrs="md">
      <Box id={headingId} w={220}>
        <Text size="sm" fw={700}>
          {day}
        </Text>
        <Text size="sm" c="dimmed">
          {hours}
        </Text>
        {isPreferred && (
          <Text size="sm" fw={600} c="teal">
            Patient’s preference
          </Text>
        )}
      </Box>
      <Box flex={1}>
        <QueryContent query={query}>
          {(visits) => {
            const otherVisits = visits.filter(({ id }) => id !== appointmentId);
            const freeTimes = listFreeTimes(dayWindow, otherVisits, slot.durationMinutes, now);
            return (
              <Group align="flex-start" wrap="nowrap">
                <Group role="radiogroup" aria-labelledby={headingId} gap={6} flex={1}>
                  {freeTimes.map((startsAt) => (
                    <Chip
                      key={startsAt}
                      type="radio"
                      name={headingId}
                      variant="outline"
                      size="xs"
                      radius="md"
                      classNames={{ label: classes.freeTime }}
                      checked={startsAt === slot.startsAt}
                      onChange={() => onSelect(startsAt)}
                    >
                      {formatter.formatTime(startsAt)}
                    </Chip>
                  ))}
                  {freeTimes.length === 0 && (
                    <Text size="sm">No free time. Try another day, provider or length.</Text>
                  )}
                </Group>
                <BookedTimes window={dayWindow} visits={otherVisits} formatter={formatter} />
              </Group>
            );
          }}
        </QueryContent>
      </Box>
    </Group>
  );
}
