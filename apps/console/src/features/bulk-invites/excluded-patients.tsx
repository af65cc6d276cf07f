import { Alert, Anchor, Button, Group, Text } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { type BulkInviteFilter, type BulkInviteSummary, getFullName } from '@portal/domain';
import { Link } from 'react-router';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { useStaff } from '../../session/staff-context';
import { formatCount } from '../../wording/format-count';
import { BULK_INVITE_QUERY_KEY } from './queries';

interface ExcludedPatientsProps {
  summary: BulkInviteSummary;
  filter: BulkInviteFilter;
}

/** Says who gets no slip from the next batch, and what to do about each group. */
export function ExcludedPatients({ summary, filter }: ExcludedPatientsProps) {
  const { api } = useStaff();
  const { invitedCount, reviewCount, reviewPatients } = summary;
  const invitedPatients = formatCount(invitedCount, 'patient');
  const openVoidDialog = () =>
    openConfirmDialog(`Void the codes of ${invitedPatients}?`, {
      message:
        'Slips that you have handed out or mailed stop working. You can then issue new ones.',
      confirmLabel: 'Void codes',
      submit: () => assertSuccess(api.DELETE('/staff/bulk-invites', { params: { query: filter } })),
      invalidates: [BULK_INVITE_QUERY_KEY],
    });

  return (
    <>
      {invitedCount > 0 && (
        <Group justify="space-between" gap="xs">
          <Text c="dimmed">Already invited: {invitedPatients} with a code that still works</Text>
          <Button variant="subtle" onClick={openVoidDialog}>
            Void lost slips
          </Button>
        </Group>
      )}
      {reviewCount > 0 && (
        <Alert
          role="note"
          color="yellow"
          title={`Invite ${formatCount(reviewCount, 'patient')} from their own page`}
        >
          You choose who gets the code for a minor past the age for child access, or after someone’s
          access was revoked.
          <Group mt="xs" style={{ rowGap: 4 }}>
            {reviewPatients.map((patient) => (
              <Anchor
                key={patient.id}
                component={Link}
                to={`/patients/${patient.id}`}
                underline="always"
              >
                {getFullName(patient)}
              </Anchor>
            ))}
          </Group>
        </Alert>
      )}
    </>
  );
}
