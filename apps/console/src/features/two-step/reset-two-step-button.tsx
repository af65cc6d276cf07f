import { Button } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import type { StaffMember } from '@portal/domain';
import { openConfirmDialog } from '../../forms/confirm-dialog';
import { useStaff } from '../../session/staff-context';
import { STAFF_MEMBER_QUERY_KEY } from '../practices/queries';

export function ResetTwoStepButton({ member: { id, name, version } }: { member: StaffMember }) {
  const { api } = useStaff();

  function confirmReset(): void {
    const request = { params: { path: { id } }, body: { expectedVersion: version } };
    openConfirmDialog('Reset two-step sign-in', {
      message: `${name} will be signed out everywhere, and their password alone will let them set it up again. First make sure that the request really comes from them.`,
      confirmLabel: 'Reset two-step',
      submit: () => assertSuccess(api.POST('/staff/members/{id}/reset-two-step', request)),
      invalidates: [STAFF_MEMBER_QUERY_KEY],
      successMessage: 'Two-step sign-in reset',
    });
  }

  return (
    <Button variant="subtle" aria-label={`Reset two-step of ${name}`} onClick={confirmReset}>
      Reset
    </Button>
  );
}
