import { Button, Text } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import { type Chart, type ChartDetails, getFullName, type Grant } from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { type Column, DataTable } from '../../ui/data-table';
import { openDialog } from '../../ui/dialogs';
import { useDateFormatter } from '../../wording/use-date-formatter';
import { IssueInviteForm } from './invites/issue-invite-form';
import { PatientSection } from './patient-section';
import { PATIENT_QUERY_KEY, useGrants } from './queries';
import { RELATIONSHIP_LABELS } from './relationship-labels';

function RevokeButton({ chart, grant }: { chart: Chart; grant: Grant }) {
  const { api } = useStaff();
  const { id, email, relationship } = grant;
  const confirmRevocation = () =>
    openConfirmDialog('Revoke access?', {
      message: `${email} will no longer see ${getFullName(chart)} in the app. This also voids any unused invite codes issued for “${RELATIONSHIP_LABELS[relationship]}”.`,
      confirmLabel: 'Revoke access',
      submit: () => assertSuccess(api.DELETE('/staff/grants/{id}', { params: { path: { id } } })),
      invalidates: [PATIENT_QUERY_KEY],
      successMessage: 'Access revoked',
    });
  return (
    <Button variant="subtle" color="red" aria-label={`Revoke ${email}`} onClick={confirmRevocation}>
      Revoke
    </Button>
  );
}

function RevokeInvitesButton({ chart }: { chart: Chart }) {
  const { api } = useStaff();
  const confirmRevocation = () =>
    openConfirmDialog('Void unused codes?', {
      message: `Use this when a slip is lost. Every unused invite code for ${getFullName(chart)} stops working. Accounts that already have access keep it.`,
      confirmLabel: 'Void codes',
      submit: () =>
        assertSuccess(
          api.DELETE('/staff/patients/{id}/invites', { params: { path: { id: chart.id } } }),
        ),
      invalidates: [PATIENT_QUERY_KEY],
      successMessage: 'Unused codes voided',
    });
  return (
    <Button variant="subtle" onClick={confirmRevocation}>
      Void unused codes
    </Button>
  );
}

export function GrantsSection({ chart }: { chart: ChartDetails }) {
  const query = useGrants(chart.id);
  const { formatDate } = useDateFormatter();
  const openInviteDialog = () =>
    openDialog(`Invite for ${getFullName(chart)}`, <IssueInviteForm chart={chart} />, 'lg');
  const columns: Column<Grant>[] = [
    {
      header: 'Account',
      renderCell: ({ email, relationship }) => (
        <>
          <Text size="sm" fw={600} style={{ overflowWrap: 'anywhere' }}>
            {email}
          </Text>
          <Text size="sm" c="dimmed">
            {RELATIONSHIP_LABELS[relationship]}
          </Text>
        </>
      ),
    },
    {
      header: 'Access',
      width: 180,
      renderCell: ({ createdAt, endsAt }) => (
        <>
          <Text size="sm">Since {formatDate(createdAt)}</Text>
          <Text size="sm" c="dimmed">
            {endsAt ? `Ends ${formatDate(endsAt)}` : 'Until revoked'}
          </Text>
        </>
      ),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 124,
      renderCell: (grant) => <RevokeButton chart={chart} grant={grant} />,
    },
  ];
  return (
    <PatientSection
      title="App access"
      actions={
        <>
          <RevokeInvitesButton chart={chart} />
          <Button variant="outline" disabled={chart.deceased} onClick={openInviteDialog}>
            Issue an invite
          </Button>
        </>
      }
    >
      <PagedContent
        query={query}
        empty={{
          title: 'Nobody has access',
          hint: 'Issue an invite so that messages and documents reach someone.',
        }}
      >
        {(grants) => <DataTable label="Accounts with access" columns={columns} items={grants} />}
      </PagedContent>
    </PatientSection>
  );
}
