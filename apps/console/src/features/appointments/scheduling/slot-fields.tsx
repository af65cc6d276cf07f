import { Group, NumberInput, Stack } from '@mantine/core';
import { TimeInput } from '@mantine/dates';
import type { FormErrors } from '@mantine/form';
import {
  addDays,
  createDayPartWindow,
  exceedsBackdatingLimit,
  findExactInstant,
  hasWindowPassed,
  type PreferredWindow,
  toWallTime,
  type WallTime,
} from '@portal/domain';
import { useState } from 'react';
import { useNow } from '../../../session/use-now';
import { useDateFormatter } from '../../../wording/use-date-formatter';
import { ProviderSelect } from '../../providers/provider-select';
import { DayStepper } from '../day-stepper';
import type { Slot } from './slot';
import { WindowPanel } from './window-panel';

export const SLOT_DIALOG_WIDTH = 980;

interface SlotFieldsProps {
  form: {
    values: Slot;
    errors: FormErrors;
    setValues: (changes: Partial<Slot>) => void;
    mutation: { isError: boolean; reset: () => void };
  };
  appointmentId?: string;
  preferredWindows?: PreferredWindow[];
  /** The day to display when there is no preferred window. */
  initialDate?: string;
}

function resolveWallTime(wallTime: WallTime, timeZone: string, now: Date) {
  if (wallTime.time === '') return { startsAt: '' };
  const startsAt = findExactInstant(wallTime, timeZone);
  if (!startsAt) return { startsAt: '', error: 'The clocks skip this time that day' };
  if (exceedsBackdatingLimit(startsAt, now)) return { startsAt: '', error: 'This time has passed' };
  return { startsAt };
}

function getFirstBookableDate(date: string | undefined, timeZone: string, now: Date): string {
  const today = toWallTime(now, timeZone).date;
  if (date && date > today) return date;
  return hasWindowPassed(createDayPartWindow(today, 'anyTime', timeZone), now)
    ? addDays(today, 1)
    : today;
}

export function SlotFields({
  form,
  appointmentId,
  preferredWindows = [],
  initialDate,
}: SlotFieldsProps) {
  const { values: slot, errors } = form;
  const { timeZone } = useDateFormatter();
  const now = useNow();
  const openWindows = preferredWindows.filter((window) => !hasWindowPassed(window, now));
  const [firstWindow] = openWindows;
  const preferredDate = firstWindow ? toWallTime(firstWindow.from, timeZone).date : initialDate;
  const [wallTime, setWallTime] = useState({
    date: getFirstBookableDate(preferredDate, timeZone, now),
    time: '',
  });
  const [hasChangedDay, setHasChangedDay] = useState(false);

  /** A refusal, and consent to an overlap, apply only to the slot that was submitted. */
  function updateSlot(changes: Partial<Slot>): void {
    form.setValues({ ...changes, allowOverlap: false });
    if (form.mutation.isError) form.mutation.reset();
  }

  function updateWallTime(next: WallTime): void {
    setWallTime(next);
    updateSlot({ startsAt: resolveWallTime(next, timeZone, now).startsAt });
  }

  function changeDay(date: string): void {
    setHasChangedDay(true);
    updateWallTime({ ...wallTime, date });
  }

  const panelProps = {
    slot,
    appointmentId,
    onSelect: (startsAt: string) => updateWallTime(toWallTime(startsAt, timeZone)),
  };
  return (
    <>
      <Group align="flex-start">
        <ProviderSelect
          label="Provider"
          requiresActive
          flex={1}
          data-path="providerId"
          value={slot.providerId}
          error={errors.providerId}
          onChange={(providerId) => updateSlot({ providerId })}
        />
        <DayStepper value={wallTime.date} onChange={changeDay} />
        <TimeInput
          label="Time"
          w={170}
          data-path="startsAt"
          value={wallTime.time}
          error={resolveWallTime(wallTime, timeZone, now).error ?? errors.startsAt}
          onChange={(event) => updateWallTime({ ...wallTime, time: event.currentTarget.value })}
        />
        <NumberInput
          label="Length (minutes)"
          w={160}
          step={5}
          hideControls
          allowDecimal={false}
          allowNegative={false}
          data-path="durationMinutes"
          value={slot.durationMinutes || ''}
          error={errors.durationMinutes}
          onChange={(value) => updateSlot({ durationMinutes: Number(value) })}
        />
      </Group>
      {slot.providerId !== '' && (
        <Stack gap="xs" mah="35vh" style={{ overflowY: 'auto' }}>
          {(hasChangedDay || !firstWindow) && (
            <WindowPanel
              window={createDayPartWindow(wallTime.date, 'anyTime', timeZone)}
              {...panelProps}
            />
          )}
          {openWindows.map((window, index) => (
            <WindowPanel key={index} window={window} isPreferred {...panelProps} />
          ))}
        </Stack>
      )}
    </>
  );
}
