import { Card, Table, VisuallyHidden } from '@mantine/core';
import type { StaffAppointment } from '@portal/domain';
import { memo, useDeferredValue } from 'react';
import { useNow } from '../../../session/use-now';
import cellClasses from '../../../ui/cell.module.css';
import { type DateFormatter, useDateFormatter } from '../../../wording/use-date-formatter';
import { UnreachableMark } from '../../notifications/reachability';
import { PatientCell } from '../../patients/patient-cell';
import { PreregistrationBadge } from '../../preregistration/preregistration-badge';
import { VisitActions } from '../actions/visit-actions';
import { StatusBadge } from '../status-badge';
import classes from './visit-table.module.css';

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
    <tr className={classes.row}>
      <td>
        <b>{startsAt && formatter.formatTime(startsAt)}</b>
        {visitType === 'phone' && <div className={cellClasses.detail}>Phone</div>}
      </td>
      <td>
        <PatientCell patient={patient} formatter={formatter} />
        <UnreachableMark reachability={visit.reachability} />
      </td>
      <td>
        {provider.name}
        <div className={cellClasses.truncatedDetail} title={reason}>
          {reason}
        </div>
      </td>
      <td>
        <PreregistrationBadge visit={visit} />
      </td>
      <td>
        <StatusBadge visit={visit} now={now} formatter={formatter} />
      </td>
      <td>
        <VisitActions visit={visit} now={now} formatter={formatter} />
      </td>
    </tr>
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
