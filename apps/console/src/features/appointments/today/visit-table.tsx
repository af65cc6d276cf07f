import { Card, Table, Text, VisuallyHidden } from '@mantine/core';
import type { StaffAppointment } from '@portal/domain';
import { memo, useDeferredValue } from 'react';
import { useNow } from '../../../session/use-now';
import { type DateFormatter, useDateFormatter } from '../../../wording/use-date-formatter';
import { UnreachableMark } from '../../notifications/reachability';
import { PreregistrationBadge } from '../../preregistration/preregistration-badge';
import { VisitActions } from '../actions/visit-actions';
import { PatientCell } from '../patient-cell';
import { StatusBadge } from '../status-badge';

const INITIAL_ROW_COUNT = 20;

interface VisitRowProps {
  visit: StaffAppointment;
  now: Date;
  formatter: DateFormatter;
}

/** A refetch preserves the identity of unchanged visits, so a hint renders only the changed row. */
const VisitRow = memo(function VisitRow({ visit, now, formatter }: VisitRowProps) {
  const { startsAt, patient, provider, visitType, reason } = visit;
  return (
    <Table.Tr>
      <Table.Td pl="md">
        <b>{startsAt && formatter.formatTime(startsAt)}</b>
        {visitType === 'phone' && (
          <Text size="sm" c="dimmed">
            Phone
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        <PatientCell patient={patient} formatter={formatter} />
        <UnreachableMark reachability={visit.reachability} />
      </Table.Td>
      <Table.Td>
        {provider.name}
        <Text size="sm" c="dimmed" truncate title={reason}>
          {reason}
        </Text>
      </Table.Td>
      <Table.Td>
        <PreregistrationBadge visit={visit} />
      </Table.Td>
      <Table.Td>
        <StatusBadge visit={visit} now={now} formatter={formatter} />
      </Table.Td>
      <Table.Td>
        <VisitActions visit={visit} now={now} formatter={formatter} />
      </Table.Td>
    </Table.Tr>
  );
});

export function VisitTable({ visits }: { visits: StaffAppointment[] }) {
  // Deferred renders yield to input, so hundreds of rows block neither the first paint nor a click.
  const renderedVisits = useDeferredValue(visits, visits.slice(0, INITIAL_ROW_COUNT));
  const now = useDeferredValue(useNow());
  const formatter = useDeferredValue(useDateFormatter());
  return (
    <Card padding={0}>
      <Table.ScrollContainer minWidth={920} type="native">
        {/* A fixed layout keeps the buttons in place when a status changes. */}
        <Table aria-label="Visits" layout="fixed" horizontalSpacing={8}>
          <Table.Thead>
            <Table.Tr>
              <Table.Th w={108} pl="md">
                Time
              </Table.Th>
              <Table.Th>Patient</Table.Th>
              <Table.Th>Provider</Table.Th>
              <Table.Th w={148}>Preregistration</Table.Th>
              <Table.Th w={176}>Status</Table.Th>
              <Table.Th w={244}>
                <VisuallyHidden>Actions</VisuallyHidden>
              </Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {renderedVisits.map((visit) => (
              <VisitRow key={visit.id} visit={visit} now={now} formatter={formatter} />
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}
