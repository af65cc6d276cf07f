import { Anchor, Badge, Button } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import type { StaffBroadcast } from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { useStaff } from '../../session/staff-context';
import { useNow } from '../../session/use-now';
import { type Column, DataTable } from '../../ui/data-table';
import { openDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { BroadcastCard } from './broadcast-card';
import { BROADCAST_QUERY_KEY } from './queries';
import { SeverityBadge } from './severity';

function TitleButton({ broadcast }: { broadcast: StaffBroadcast }) {
  const showBroadcast = () =>
    openDialog('Broadcast', <BroadcastCard broadcast={broadcast} />, 'lg');
  return (
    <Anchor
      component="button"
      fw={600}
      ta="left"
      style={{ overflowWrap: 'anywhere' }}
      onClick={showBroadcast}
    >
      {broadcast.title}
    </Anchor>
  );
}

function StatusBadge({ broadcast, now }: { broadcast: StaffBroadcast; now: Date }) {
  const { retractedAt, expiresAt } = broadcast;
  if (retractedAt) return <Badge color="gray">Retracted</Badge>;
  if (expiresAt && new Date(expiresAt) <= now) return <Badge color="gray">Ended</Badge>;
  return <Badge color="green">Showing</Badge>;
}

function RetractButton({ broadcast: { id, title } }: { broadcast: StaffBroadcast }) {
  const { api } = useStaff();
  const confirmRetraction = () =>
    openConfirmDialog('Retract this broadcast?', {
      message: `“${title}” will leave every patient’s app. People may have read it already.`,
      confirmLabel: 'Retract broadcast',
      submit: () =>
        assertSuccess(api.POST('/staff/broadcasts/{id}/retract', { params: { path: { id } } })),
      invalidates: [BROADCAST_QUERY_KEY],
      successMessage: 'Broadcast retracted',
    });
  return (
    <Button
      variant="outline"
      color="red"
      aria-label={`Retract ${title}`}
      onClick={confirmRetraction}
    >
      Retract
    </Button>
  );
}

export function BroadcastTable({ broadcasts }: { broadcasts: StaffBroadcast[] }) {
  const { formatDateTime } = useDateFormatter();
  const now = useNow();
  const columns: Column<StaffBroadcast>[] = [
    { header: 'Title', renderCell: (broadcast) => <TitleButton broadcast={broadcast} /> },
    { header: 'Severity', renderCell: ({ severity }) => <SeverityBadge severity={severity} /> },
    { header: 'Sent', width: 200, renderCell: ({ publishedAt }) => formatDateTime(publishedAt) },
    {
      header: 'Read by',
      width: 110,
      renderCell: ({ readCount }) => readCount.toLocaleString('en-US'),
    },
    {
      header: 'Status',
      renderCell: (broadcast) => <StatusBadge broadcast={broadcast} now={now} />,
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 130,
      renderCell: (broadcast) => !broadcast.retractedAt && <RetractButton broadcast={broadcast} />,
    },
  ];
  return <DataTable label="Broadcasts" columns={columns} items={broadcasts} />;
}
