import { Anchor, type ComboboxItem, Text } from '@mantine/core';
import type { ActorKind, AuditEvent } from '@portal/domain';
import { type Column, DataTable } from '../../ui/data-table';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { PatientCell } from '../patients/patient-cell';

const ACTOR_KIND_LABELS: Record<ActorKind, string> = {
  patient: 'Patient or guardian',
  staff: 'Staff',
  key: 'Key',
  operator: 'The portal’s operator',
  system: 'The portal, automatically',
};

interface AuditTableProps {
  events: AuditEvent[];
  onSelectActor: (actor: ComboboxItem) => void;
}

export function AuditTable({ events, onSelectActor }: AuditTableProps) {
  const formatter = useDateFormatter();

  function renderActor({ actorId, actorKind, actorName }: AuditEvent) {
    const label = actorName ?? ACTOR_KIND_LABELS[actorKind];
    return (
      <>
        <Anchor
          component="button"
          inherit
          ta="left"
          aria-label={`Show only ${label}`}
          style={{ overflowWrap: 'anywhere' }}
          onClick={() => onSelectActor({ value: actorId, label })}
        >
          {label}
        </Anchor>
        {actorName !== null && (
          <Text size="sm" c="dimmed">
            {ACTOR_KIND_LABELS[actorKind]}
          </Text>
        )}
      </>
    );
  }

  const columns: Column<AuditEvent>[] = [
    {
      header: 'When',
      width: 210,
      renderCell: (event) => formatter.formatDateTime(event.occurredAt),
    },
    { header: 'Who', width: 250, renderCell: renderActor },
    { header: 'What', renderCell: (event) => event.description },
    {
      header: 'Patient',
      width: 200,
      renderCell: ({ patient }) =>
        patient && <PatientCell patient={patient} formatter={formatter} />,
    },
  ];
  return <DataTable label="Audit events" columns={columns} items={events} />;
}
