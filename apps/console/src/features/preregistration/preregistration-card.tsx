import { Anchor, Box, Button, Card, Group, Text, Title } from '@mantine/core';
import { assertSuccess, hasProblemCode } from '@portal/api-client';
import { getFullName, type Preregistration } from '@portal/domain';
import { Link } from 'react-router';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { ignoreRepeatClick } from '../../ui/ignore-repeat-click';
import { showErrorToast } from '../../ui/toasts';
import { describeError } from '../../wording/describe-error';
import type { DateFormatter } from '../../wording/use-date-formatter';
import { ChangeCountBadge } from './change-count-badge';
import { ChangeTable } from './change-table';
import { PREREGISTRATION_QUERY_KEY } from './queries';

interface PreregistrationCardProps {
  preregistration: Preregistration;
  formatter: DateFormatter;
}

function describeVisit({ preregistration: { appointment }, formatter }: PreregistrationCardProps) {
  if (!appointment?.startsAt) return 'Not for a visit';
  const label = appointment.status === 'cancelled' ? 'Canceled visit' : 'Visit';
  return `${label}: ${formatter.formatDateTime(appointment.startsAt)}`;
}

function ReviewButton({ id, patientName }: { id: string; patientName: string }) {
  const { api } = useStaff();
  const review = useAction({
    submit: () =>
      assertSuccess(api.POST('/staff/preregistrations/{id}/review', { params: { path: { id } } })),
    invalidates: [PREREGISTRATION_QUERY_KEY],
    successMessage: `${patientName}’s details marked reviewed`,
    onError: (error) =>
      showErrorToast(
        hasProblemCode(error, 'version_conflict')
          ? `${patientName}’s details have already been reviewed.`
          : describeError(error),
      ),
  });

  return (
    <Button loading={review.isPending} onClick={ignoreRepeatClick(() => review.mutate())}>
      Mark reviewed
    </Button>
  );
}

export function PreregistrationCard(props: PreregistrationCardProps) {
  const { id, patient, changes, submittedAt } = props.preregistration;
  const { formatDateTime, formatPlainDate } = props.formatter;
  const patientName = getFullName(patient);
  return (
    <Card component="article" aria-label={patientName} padding={0}>
      <Group p="md">
        <Box flex="1 1 12rem" miw={0}>
          <Title order={2} size="h3">
            <Anchor component={Link} to={`/patients/${patient.id}`} inherit>
              {patientName}
            </Anchor>
          </Title>
          <Text size="sm" c="dimmed">
            Born {formatPlainDate(patient.dateOfBirth)}
          </Text>
        </Box>
        <Box flex="1 1 16rem">
          <Text fw={600}>{describeVisit(props)}</Text>
          <Text size="sm" c="dimmed">
            Sent: {formatDateTime(submittedAt)}
          </Text>
        </Box>
        <Box miw={120}>
          <ChangeCountBadge changeCount={changes.length} />
        </Box>
        <ReviewButton id={id} patientName={patientName} />
      </Group>
      {changes.length > 0 && <ChangeTable changes={changes} />}
    </Card>
  );
}
