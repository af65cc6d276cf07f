import { Badge, Button, Stack, Text, Title } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import type { FreedSlot } from '@portal/domain';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { type Column, DataTable } from '../../ui/data-table';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { showSuccessToast } from '../../ui/toasts';
import { formatCount } from '../../wording/format-count';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { APPOINTMENT_QUERY_KEY } from '../appointments/queries';
import { useFreedSlots } from './queries';

const TITLE = 'Freed times';
const EMPTY_STATE = { title: 'No time to offer', hint: 'A cancellation or a move may free one.' };

const COMMANDS = {
  offer: { label: 'Offer time', variant: 'filled', successMessage: 'Offer sent' },
  withdraw: { label: 'Withdraw offer', variant: 'outline', successMessage: 'Offer withdrawn' },
};

function SlotButton({ slot }: { slot: FreedSlot }) {
  const { api } = useStaff();
  const { formatDateTime } = useDateFormatter();
  const command = slot.offerExpiresAt === null ? 'offer' : 'withdraw';
  const { label, variant, successMessage } = COMMANDS[command];
  const params = { path: { id: slot.id } };
  const action = useAction({
    // A live hint can change `command` before the response arrives, so the result names the message.
    async submit() {
      await assertSuccess(api.POST(`/staff/freed-slots/{id}/${command}`, { params }));
      return successMessage;
    },
    invalidates: [APPOINTMENT_QUERY_KEY],
    onSuccess: (message) => showSuccessToast(message),
  });
  return (
    <Button
      variant={variant}
      fullWidth
      aria-label={`${label}: ${formatDateTime(slot.startsAt)}, ${slot.providerName}`}
      loading={action.isPending}
      onClick={ignoreRepeatClick(() => action.mutate())}
    >
      {label}
    </Button>
  );
}

function FreedSlotTable({ slots }: { slots: FreedSlot[] }) {
  const { formatDateTime, formatTime } = useDateFormatter();
  const columns: Column<FreedSlot>[] = [
    { header: 'Time', renderCell: ({ startsAt }) => formatDateTime(startsAt) },
    { header: 'Length', renderCell: ({ durationMinutes }) => `${durationMinutes} min` },
    { header: 'Provider', renderCell: ({ providerName }) => providerName },
    { header: 'Waiting', renderCell: ({ waitingCount }) => formatCount(waitingCount, 'patient') },
    {
      header: 'Offer',
      renderCell: ({ offerExpiresAt }) =>
        offerExpiresAt === null ? (
          <Badge color="gray">No open offer</Badge>
        ) : (
          <Badge color="yellow">Open until {formatTime(offerExpiresAt)}</Badge>
        ),
    },
    {
      header: 'Action',
      isHeaderHidden: true,
      width: 180,
      renderCell: (slot) => <SlotButton slot={slot} />,
    },
  ];
  return <DataTable label={TITLE} columns={columns} items={slots} />;
}

/** Renders nothing unless someone waits for a freed slot, or the list fails to load. */
export function FreedSlotsSection() {
  const query = useFreedSlots();
  const hasSlots = query.data?.pages.some(({ items }) => items.length > 0);
  if (!hasSlots && !query.isLoadingError) return null;
  return (
    <Stack component="section" aria-label={TITLE} gap="xs">
      <div>
        <Title order={2}>{TITLE}</Title>
        <Text size="sm" c="dimmed">
          Patients asked to come sooner. The first to accept is moved, and the others keep their
          times.
        </Text>
      </div>
      <PagedContent query={query} empty={EMPTY_STATE}>
        {(slots) => <FreedSlotTable slots={slots} />}
      </PagedContent>
    </Stack>
  );
}
