import { Select } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { type Chart, getFullName, MAX_NAME_LENGTH } from '@portal/domain';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStaff } from '../../session/staff-context';
import { describeError } from '../../wording/describe-error';
import { describeSearchDateError } from './birth-date-wording';
import { SEARCH_DEBOUNCE_MS, useChartSearch } from './queries';
import { useDescribeChart } from './use-describe-chart';

interface PatientSelectProps {
  value: Chart | null;
  onChange: (chart: Chart | null) => void;
  label: string;
  error?: ReactNode;
}

export function PatientSelect({ value, onChange, label, error }: PatientSelectProps) {
  const { country } = useStaff().profile.practice;
  const describeChart = useDescribeChart();
  const getOptionLabel = (chart: Chart) => `${getFullName(chart)} · ${describeChart(chart)}`;
  const [searchText, setSearchText] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  const search = useChartSearch(searchText);
  const matches = search.data?.pages[0]?.items ?? [];
  const isMatch = (chartId: string) => matches.some(({ id }) => id === chartId);
  // `Select` finds the label of its value among the options.
  const charts = value && !isMatch(value.id) ? [value, ...matches] : matches;

  function describeEmptyList(): string {
    if (!search.error) return search.isFetching ? 'Searching…' : 'No patient matches';
    return describeSearchDateError(search.error, country) ?? describeError(search.error);
  }

  return (
    <Select
      searchable
      allowDeselect={false}
      label={label}
      error={error}
      placeholder="Name, birth date or record number"
      maxLength={MAX_NAME_LENGTH}
      leftSection={<Search size={18} />}
      data={charts.map((chart) => ({ value: chart.id, label: getOptionLabel(chart) }))}
      filter={({ options }) =>
        options.filter((option) => 'value' in option && isMatch(option.value))
      }
      nothingFoundMessage={describeEmptyList()}
      value={value?.id ?? null}
      onChange={(chartId) => onChange(charts.find(({ id }) => id === chartId) ?? null)}
      onSearchChange={(text) => {
        const isOptionLabel = charts.some((chart) => getOptionLabel(chart) === text);
        if (!isOptionLabel) setSearchText(text);
      }}
    />
  );
}
