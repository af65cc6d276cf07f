import { ActionIcon, Group } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import { addDays } from '@portal/domain';
import { ChevronLeft, ChevronRight } from 'lucide-react';

const CALENDAR_LABELS = {
  monthLevelControl: 'Choose a month',
  yearLevelControl: 'Choose a year',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  previousDecade: 'Previous decade',
  nextDecade: 'Next decade',
};

interface DayStepperProps {
  /** YYYY-MM-DD */
  value: string;
  onChange: (date: string) => void;
  isLabelHidden?: boolean;
}

export function DayStepper({ value, onChange, isLabelHidden }: DayStepperProps) {
  return (
    <Group gap={4} align="flex-end" wrap="nowrap">
      <DatePickerInput
        {...(isLabelHidden ? { 'aria-label': 'Day' } : { label: 'Day' })}
        w={170}
        valueFormat="ddd, MMM D, YYYY"
        firstDayOfWeek={0}
        weekendDays={[]}
        ariaLabels={CALENDAR_LABELS}
        value={value}
        onChange={(date) => onChange(date ?? value)}
      />
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label="Previous day"
        onClick={() => onChange(addDays(value, -1))}
      >
        <ChevronLeft size={18} />
      </ActionIcon>
      <ActionIcon
        variant="default"
        size="input-sm"
        aria-label="Next day"
        onClick={() => onChange(addDays(value, 1))}
      >
        <ChevronRight size={18} />
      </ActionIcon>
    </Group>
  );
}
