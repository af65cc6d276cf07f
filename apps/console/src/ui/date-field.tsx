import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';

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

export function DateField(props: DatePickerInputProps) {
  return (
    <DatePickerInput
      valueFormat="ddd, MMM D, YYYY"
      firstDayOfWeek={0}
      weekendDays={[]}
      ariaLabels={CALENDAR_LABELS}
      {...props}
    />
  );
}
