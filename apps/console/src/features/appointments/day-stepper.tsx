import { ActionIcon, Group } from '@mantine/core';
import { addDays } from '@portal/domain';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { DateField } from '../../ui/date-field';

interface DayStepperProps {
  /** YYYY-MM-DD */
  value: string;
  onChange: (date: string) => void;
  isLabelHidden?: boolean;
}

export function DayStepper({ value, onChange, isLabelHidden }: DayStepperProps) {
  return (
    <Group gap={4} align="flex-end" wrap="nowrap">
      <DateField
        {...(isLabelHidden ? { 'aria-label': 'Day' } : { label: 'Day' })}
        w={170}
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
