import { Badge, Button, Group, Text } from '@mantine/core';
import type { StaffMember } from '@portal/domain';
import { PagedContent } from '../../layout/paged-content';
import { useStaff } from '../../session/staff-context';
import { type Column, DataTable } from '../../ui/data-table';
import { openDialog } from '../../ui/dialogs';
import { TabHeader } from '../../ui/tab-header';
import { ResetTwoStepButton } from '../two-step/reset-two-step-button';
import { useStaffMembers } from './queries';
import { ROLE_LABELS } from './role-field';
import { EditMemberForm, NewMemberForm, ResetPasswordForm } from './staff-forms';

function renderIdentity({ name, email }: StaffMember) {
  return (
    <>
      <strong>{name}</strong>
      <Text size="sm" c="dimmed">
        {email}
      </Text>
    </>
  );
}

function renderStatus({ active, mustChangePassword }: StaffMember) {
  if (!active) return <Badge color="gray">Inactive</Badge>;
  if (mustChangePassword) return <Badge color="yellow">Needs a new password</Badge>;
  return <Badge color="green">Active</Badge>;
}

function TwoStepCell({ member }: { member: StaffMember }) {
  const { profile } = useStaff();
  if (!member.twoStepEnabled) return 'Off';
  return (
    <Group gap="xs" wrap="nowrap">
      On
      {member.id !== profile.id && <ResetTwoStepButton member={member} />}
    </Group>
  );
}

function MemberActions({ member }: { member: StaffMember }) {
  const { profile } = useStaff();
  return (
    <Group justify="flex-end" gap="xs" wrap="nowrap">
      {member.active && member.id !== profile.id && (
        <Button
          variant="subtle"
          aria-label={`Reset password of ${member.name}`}
          onClick={() => openDialog('Reset password', <ResetPasswordForm member={member} />)}
        >
          Reset password
        </Button>
      )}
      <Button
        variant="outline"
        aria-label={`Edit ${member.name}`}
        onClick={() => openDialog('Edit staff member', <EditMemberForm member={member} />)}
      >
        Edit
      </Button>
    </Group>
  );
}

const COLUMNS: Column<StaffMember>[] = [
  { header: 'Name', renderCell: renderIdentity },
  { header: 'Role', width: 120, renderCell: ({ role }) => ROLE_LABELS[role] },
  { header: 'Status', renderCell: renderStatus },
  { header: 'Two-step', width: 150, renderCell: (member) => <TwoStepCell member={member} /> },
  {
    header: 'Actions',
    isHeaderHidden: true,
    width: 270,
    renderCell: (member) => <MemberActions member={member} />,
  },
];

export function StaffTab() {
  const query = useStaffMembers();
  return (
    <>
      <TabHeader
        description="Give each person their own sign-in, so that the record shows who did what."
        actionLabel="Add a staff member"
        form={<NewMemberForm />}
      />
      <PagedContent
        query={query}
        empty={{ title: 'No staff yet', hint: 'Add the people who work at the desk.' }}
      >
        {(members) => <DataTable label="Staff" columns={COLUMNS} items={members} />}
      </PagedContent>
    </>
  );
}
