import { Badge, Box, Button, Group, Stack, Text } from '@mantine/core';
import { getFullName, type StaffAppointment } from '@portal/domain';
import { type Column, DataTable } from '../../../ui/data-table';
import { type DateFormatter, useDateFormatter } from '../../../wording/use-date-formatter';
import { PatientCell } from '../../patients/patient-cell';
import {
  openCancelVisitDialog,
  openConfirmRequestDialog,
  openDeclineRequestDialog,
} from '../actions/dialogs';
import { RequestedChanges } from '../requested-changes';
import { describeWindow } from '../wording';

interface CellProps {
  request: StaffAppointment;
  formatter: DateFormatter;
}

function KindCell({ request: { status, overdue } }: Pick<CellProps, 'request'>) {
  return (
    <Stack gap={4}>
      {status === 'requested' && <Badge>New</Badge>}
      {status === 'reschedule_requested' && <Badge color="yellow">Move</Badge>}
      {status === 'cancel_requested' && <Badge color="gray">Cancel</Badge>}
      {overdue && <Badge color="red">Overdue</Badge>}
    </Stack>
  );
}

function VisitCell({ request, formatter }: CellProps) {
  const { provider, startsAt, visitType, reason } = request;
  return (
    <Box style={{ overflowWrap: 'anywhere' }}>
      <Text size="sm">
        {provider.name}
        {visitType === 'phone' && ', by phone'}
      </Text>
      {startsAt && <Text size="sm">{formatter.formatDateTime(startsAt)}</Text>}
      <Text size="sm" c="dimmed">
        {reason}
      </Text>
    </Box>
  );
}

function PreferenceCell({ request, formatter }: CellProps) {
  if (request.status === 'cancel_requested') {
    return (
      <Box style={{ overflowWrap: 'anywhere' }}>
        <Text size="sm">Cancellation</Text>
        <Text size="sm" c="dimmed">
          {request.cancelReason ?? 'No reason given'}
        </Text>
      </Box>
    );
  }
  const windows = request.preferredWindows.map((window) => describeWindow(window, formatter));
  return (
    <Box style={{ overflowWrap: 'anywhere' }}>
      {windows.length === 0 && <Text size="sm">First available time</Text>}
      {windows.map(({ day, hours }, index) => (
        <Text key={index} size="sm">
          {day}{' '}
          <Text span inherit c="dimmed" display="inline-block">
            {hours}
          </Text>
        </Text>
      ))}
      <RequestedChanges appointment={request} />
    </Box>
  );
}

function AnswerCell({ request }: Pick<CellProps, 'request'>) {
  const name = getFullName(request.patient);
  const { label, openDialog } =
    request.status === 'cancel_requested'
      ? { label: 'Accept', openDialog: openCancelVisitDialog }
      : { label: 'Schedule', openDialog: openConfirmRequestDialog };
  return (
    <Group gap={4} wrap="nowrap">
      <Button w={104} px={0} aria-label={`${label}: ${name}`} onClick={() => openDialog(request)}>
        {label}
      </Button>
      <Button
        variant="subtle"
        px="xs"
        aria-label={`Decline: ${name}`}
        onClick={() => openDeclineRequestDialog(request)}
      >
        Decline
      </Button>
    </Group>
  );
}

export function RequestTable({ requests }: { requests: StaffAppointment[] }) {
  const formatter = useDateFormatter();
  const columns: Column<StaffAppointment>[] = [
    { header: 'Request', width: 100, renderCell: (request) => <KindCell request={request} /> },
    {
      header: 'Patient',
      width: 170,
      renderCell: ({ patient }) => <PatientCell patient={patient} formatter={formatter} />,
    },
    {
      header: 'Visit',
      width: 210,
      renderCell: (request) => <VisitCell request={request} formatter={formatter} />,
    },
    {
      header: 'Asks for',
      renderCell: (request) => <PreferenceCell request={request} formatter={formatter} />,
    },
    {
      header: 'Answer',
      isHeaderHidden: true,
      width: 220,
      renderCell: (request) => <AnswerCell request={request} />,
    },
  ];
  return <DataTable label="Requests" columns={columns} items={requests} />;
}
