import type { RecoveryCodes } from '@portal/domain';
import { type ReactNode, useState } from 'react';
import { useStaff } from '../../session/staff-context';
import { CenteredPage } from '../../ui/centered-page';
import { Enrollment } from './enrollment';
import { RecoveryCodeList } from './recovery-code-list';

/** Replaces `children` while the API would refuse their requests with `two_step_required`. */
export function EnrollmentGate({ children }: { children: ReactNode }) {
  const { profile, signOut } = useStaff();
  const [codes, setCodes] = useState<RecoveryCodes>();

  if (codes) {
    return (
      <CenteredPage title="Save your recovery codes">
        <RecoveryCodeList {...codes} onDone={() => setCodes(undefined)} />
      </CenteredPage>
    );
  }
  if (profile.twoStep.enabled || !profile.twoStep.required) return children;
  return (
    <CenteredPage title="Set up two-step sign-in">
      <Enrollment onEnabled={setCodes} cancelLabel="Sign out" onCancel={signOut} />
    </CenteredPage>
  );
}
