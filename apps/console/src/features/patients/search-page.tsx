import { Anchor, Button, Loader, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { type Chart, getFullName, MAX_NAME_LENGTH } from '@portal/domain';
import { Search } from 'lucide-react';
import { Link } from 'react-router';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { type Column, DataTable } from '../../ui/data-table';
import { openDialog } from '../../ui/dialogs';
import { Page } from '../../ui/page';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { AddChartForm } from './add-chart-form';
import { describeSearchDateError } from './birth-date-wording';
import { SEARCH_DEBOUNCE_MS, useChartSearch } from './queries';

const NO_PATIENTS = {
  title: 'No patients yet',
  hint: 'Add a patient, then invite them to the app.',
};
const NO_MATCHES = {
  title: 'No patient matches',
  hint: 'Try part of the last name, or the birth date alone.',
};

function ChartTable({ charts }: { charts: Chart[] }) {
  const { formatPlainDate } = useDateFormatter();
  const columns: Column<Chart>[] = [
    {
      header: 'Patient',
      renderCell: (chart) => (
        <Anchor
          component={Link}
          to={`/patients/${chart.id}`}
          fw={600}
          display="block"
          style={{ overflowWrap: 'anywhere' }}
        >
          {getFullName(chart)}
        </Anchor>
      ),
    },
    {
      header: 'Born',
      width: 220,
      renderCell: ({ dateOfBirth, deceased }) =>
        `${formatPlainDate(dateOfBirth)}${deceased ? ' · Deceased' : ''}`,
    },
    { header: 'Record number', width: 260, renderCell: ({ recordNumber }) => recordNumber },
  ];
  return <DataTable label="Patients" columns={columns} items={charts} />;
}

interface SearchPageProps {
  searchText: string;
  onSearch: (searchText: string) => void;
}

export function SearchPage({ searchText, onSearch }: SearchPageProps) {
  const { country } = useStaff().profile.practice;
  const [debouncedText] = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const search = useChartSearch(debouncedText);
  const dateError = describeSearchDateError(search.error, country);
  const openAddDialog = () => openDialog('Add a patient', <AddChartForm />);

  return (
    <Page title="Patients" actions={<Button onClick={openAddDialog}>Add a patient</Button>}>
      <TextInput
        autoFocus
        type="search"
        size="md"
        autoComplete="off"
        spellCheck={false}
        aria-label="Search patients"
        placeholder="Name, birth date or record number"
        maxLength={MAX_NAME_LENGTH}
        leftSection={search.isPlaceholderData ? <Loader size={18} /> : <Search size={18} />}
        value={searchText}
        error={dateError}
        errorProps={{ role: 'alert' }}
        onChange={(event) => onSearch(event.currentTarget.value)}
      />
      {!dateError && (
        <PagedContent query={search} empty={debouncedText ? NO_MATCHES : NO_PATIENTS}>
          {(charts) => <ChartTable charts={charts} />}
        </PagedContent>
      )}
    </Page>
  );
}
