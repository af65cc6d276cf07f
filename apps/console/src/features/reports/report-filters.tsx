import { Group, Select } from '@mantine/core';
import { addDays, isReportRangeTooLong, MAX_REPORT_DAYS, type ReportQuery } from '@portal/domain';
import { DateField } from '../../ui/date-field';
import { useDateFormatter } from '../../wording/use-date-formatter';

const INTERVAL_OPTIONS: { value: ReportQuery['interval']; label: string }[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

interface ReportFiltersProps {
  query: ReportQuery;
  onChange: (query: ReportQuery) => void;
}

/** A date that would make the range too long moves the other date with it. */
export function ReportFilters({ query, onChange }: ReportFiltersProps) {
  const { today } = useDateFormatter();

  function changeFrom(from: string | null) {
    if (!from) return;
    const next = { ...query, from };
    onChange(
      isReportRangeTooLong(next) ? { ...next, to: addDays(from, MAX_REPORT_DAYS - 1) } : next,
    );
  }

  function changeTo(to: string | null) {
    if (!to) return;
    const next = { ...query, to };
    onChange(
      isReportRangeTooLong(next) ? { ...next, from: addDays(to, 1 - MAX_REPORT_DAYS) } : next,
    );
  }

  return (
    <Group gap="sm">
      <DateField label="From" w={180} maxDate={query.to} value={query.from} onChange={changeFrom} />
      <DateField
        label="To"
        w={180}
        minDate={query.from}
        maxDate={today}
        value={query.to}
        onChange={changeTo}
      />
      <Select
        label="Group by"
        w={120}
        allowDeselect={false}
        data={INTERVAL_OPTIONS}
        value={query.interval}
        onChange={(interval) => interval && onChange({ ...query, interval })}
      />
    </Group>
  );
}
