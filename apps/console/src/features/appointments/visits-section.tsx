import { Text } from '@mantine/core';
import type { Chart, StaffAppointment } from '@portal/domain';
import { PagedContent } from '../../layout/paged-content';
import { useNow } from '../../session/use-now';
import { type Column, DataTable } from '../../ui/data-table';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { PatientSection } from '../patients/patient-section';
import { VisitActions } from './actions/visit-actions';
import { usePatientVisits } from './queries';
import { StatusBadge } from './status-badge';

export function VisitsSection({ chart }: { chart: Chart }) {
  const query = usePatientVisits(chart.id);
  const now = useNow();
  const formatter = useDateFormatter();
  const columns: Column<StaffAppointment>[] = [
    {
      header: 'Visit',
      renderCell: ({ startsAt, provider, reason }) => (
        <>
          <Text size="sm" fw={600}>
            {startsAt ? formatter.formatDateTime(startsAt) : 'No time set'}
          </Text>
          <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
            {reason ? `${provider.name} · ${reason}` : provider.name}
          </Text>
        </>
      ),
    },
    {
      header: 'Status',
      width: 120,
      renderCell: (visit) => <StatusBadge visit={visit} now={now} formatter={formatter} />,
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 260,
      renderCell: (visit) => <VisitActions visit={visit} now={now} formatter={formatter} />,
    },
  ];
  return (
    <PatientSection title="Visits">
      <PagedContent
        query={query}
        empty={{ title: 'No visits yet', hint: 'Booked and requested visits appear here.' }}
      >
        {(visits) => <DataTable label="Visits, latest first" columns={columns} items={visits} />}
      </PagedContent>
    </PatientSection>
  );
}
