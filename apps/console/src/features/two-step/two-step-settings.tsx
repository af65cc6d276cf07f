import { Button, Group, Stack, Text } from '@mantine/core';
import { assertSuccess, readResponse } from '@portal/api-client';
import { type RecoveryCodes, RecoveryCodesSchema } from '@portal/domain';
import { useState } from 'react';
import { useStaff } from '../../session/staff-context';
import { closeDialog } from '../../ui/dialogs';
import { showSuccessToast } from '../../ui/toasts';
import { Enrollment } from './enrollment';
import { PasswordConfirmationForm } from './password-confirmation-form';
import { RecoveryCodeList } from './recovery-code-list';

function handleDisabled(): void {
  closeDialog();
  showSuccessToast('Two-step sign-in is off');
}

export function TwoStepSettings() {
  const { api, profile } = useStaff();
  const { enabled, required, recoveryCodeCount } = profile.twoStep;
  const [codes, setCodes] = useState<RecoveryCodes>();
  const [action, setAction] = useState<'replaceCodes' | 'disable'>();
  // Where two-step is required, turning it off leads straight to a new enrollment.
  const disableLabel = required ? 'Move to a new phone' : 'Turn off';

  if (codes) return <RecoveryCodeList {...codes} onDone={closeDialog} />;
  if (action === 'disable') {
    return (
      <PasswordConfirmationForm
        submitLabel={disableLabel}
        isDestructive
        submit={(body) => assertSuccess(api.POST('/staff/two-step/disable', { body }))}
        onSuccess={handleDisabled}
        onCancel={closeDialog}
      >
        Your authenticator and recovery codes will stop working, and you will be signed out
        everywhere else.
      </PasswordConfirmationForm>
    );
  }
  if (action === 'replaceCodes') {
    return (
      <PasswordConfirmationForm
        submitLabel="Get new recovery codes"
        submit={(body) =>
          readResponse(RecoveryCodesSchema, api.POST('/staff/two-step/recovery-codes', { body }))
        }
        onSuccess={setCodes}
        onCancel={closeDialog}
      >
        Your old recovery codes will stop working.
      </PasswordConfirmationForm>
    );
  }
  if (!enabled) return <Enrollment onEnabled={setCodes} onCancel={closeDialog} />;
  return (
    <Stack>
      <Text>Two-step sign-in is on. Recovery codes left: {recoveryCodeCount}.</Text>
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={() => setAction('disable')}>
          {disableLabel}
        </Button>
        <Button onClick={() => setAction('replaceCodes')}>Get new recovery codes</Button>
      </Group>
    </Stack>
  );
}
