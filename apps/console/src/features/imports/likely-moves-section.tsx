import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { assertSuccess, CURSOR_PAGING, readResponse } from '@portal/api-client';
import {
  createPageSchema,
  getFullName,
  type LikelyMove,
  type LikelyMoveAnswer,
  LikelyMoveSchema,
} from '@portal/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { type Column, DataTable } from '../../ui/data-table';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { APPOINTMENT_QUERY_KEY } from '../appointments/queries';
import { PatientCell } from '../patients/patient-cell';

const TITLE = 'Did these visits move?';
const EMPTY_STATE = { title: 'Every move is answered', hint: 'An import may add more.' };

const ANSWERS = [
  { answer: 'move', label: 'Move visit', variant: 'filled' },
  { answer: 'keep_both', label: 'Keep both', variant: 'outline' },
  { answer: 'dismiss', label: 'Ignore', variant: 'subtle' },
] as const;

function useLikelyMoves() {
  const { api } = useStaff();
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey: [...APPOINTMENT_QUERY_KEY, 'likelyMoves'],
    queryFn: ({ pageParam: cursor }) =>
      readResponse(
        createPageSchema(LikelyMoveSchema),
        api.GET('/staff/likely-moves', { params: { query: { cursor } } }),
      ),
  });
}

function AnswerCell({ move: { id, patient, appointment } }: { move: LikelyMove }) {
  const { api } = useStaff();
  const name = getFullName(patient);
  const answering = useAction({
    submit: (answer: LikelyMoveAnswer['answer']) =>
      assertSuccess(
        api.POST('/staff/likely-moves/{id}/answer', {
          params: { path: { id } },
          body: { answer, expectedVersion: appointment.version },
        }),
      ),
    invalidates: [APPOINTMENT_QUERY_KEY],
    successMessage: `Answer saved for ${name}`,
  });
  return (
    <Group gap={6} wrap="nowrap">
      {ANSWERS.map(({ answer, label, variant }) => (
        <Button
          key={answer}
          variant={variant}
          px="sm"
          flex="none"
          aria-label={`${label}: ${name}`}
          loading={answering.isPending && answering.variables === answer}
          onClick={ignoreRepeatClick(() => answering.mutate(answer))}
        >
          {label}
        </Button>
      ))}
    </Group>
  );
}

function LikelyMoveTable({ moves }: { moves: LikelyMove[] }) {
  const formatter = useDateFormatter();
  const renderSlot = ({ startsAt, providerName }: LikelyMove | LikelyMove['appointment']) => (
    <>
      <Text size="sm">{startsAt && formatter.formatDateTime(startsAt)}</Text>
      <Text size="sm" c="dimmed">
        {providerName}
      </Text>
    </>
  );
  const columns: Column<LikelyMove>[] = [
    {
      header: 'Patient',
      renderCell: ({ patient }) => <PatientCell patient={patient} formatter={formatter} />,
    },
    { header: 'Booked here', renderCell: ({ appointment }) => renderSlot(appointment) },
    { header: 'In the imported file', renderCell: renderSlot },
    {
      header: 'Answer',
      isHeaderHidden: true,
      width: 330,
      renderCell: (move) => <AnswerCell move={move} />,
    },
  ];
  return <DataTable label="Likely moves" columns={columns} items={moves} />;
}

/** Renders nothing unless an imported row awaits an answer, or the list fails to load. */
export function LikelyMovesSection() {
  const query = useLikelyMoves();
  const hasMoves = query.data?.pages.some(({ items }) => items.length > 0);
  if (!hasMoves && !query.isLoadingError) return null;
  return (
    <Stack component="section" aria-label={TITLE} gap="xs">
      <div>
        <Title order={2}>{TITLE}</Title>
        <Text size="sm" c="dimmed">
          An imported schedule has another time. Patients see the booked time until you answer.
        </Text>
      </div>
      <PagedContent query={query} empty={EMPTY_STATE}>
        {(moves) => <LikelyMoveTable moves={moves} />}
      </PagedContent>
    </Stack>
  );
}
