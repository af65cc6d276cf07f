import { Badge, Button, Card, Group, Stack, Text } from '@mantine/core';
import { assertSuccess } from '@portal/api-client';
import type { AccountProfile } from '@portal/domain';
import { QueryContent } from '../../layout/query-content';
import { useStaff } from '../../session/staff-context';
import { useAction } from '../../session/use-action';
import { openDialog } from '../../ui/dialogs';
import { Page } from '../../ui/page';
import { ChangePasswordForm } from './change-password-form';
import { DevicesSection } from './devices-section';
import { ChangeEmailForm, ConfirmEmailForm } from './email-forms';
import { useAccountProfile } from './queries';

function CredentialsCard({ email, isEmailVerified }: AccountProfile) {
  const { api } = useStaff();
  const sendCode = useAction({
    submit: () => assertSuccess(api.POST('/staff/account/email/send-code')),
    onSuccess: () => openDialog('Confirm e-mail', <ConfirmEmailForm email={email} />),
  });
  return (
    <Card>
      <Stack gap="sm">
        <Group gap="sm">
          <Text fw={700}>{email}</Text>
          <Badge color={isEmailVerified ? 'green' : 'yellow'}>
            {isEmailVerified ? 'Confirmed' : 'Not confirmed'}
          </Badge>
        </Group>
        {!isEmailVerified && (
          <Text c="dimmed">
            Confirm your e-mail, so that you can reset a forgotten password yourself.
          </Text>
        )}
        <Group gap="xs">
          {!isEmailVerified && (
            <Button loading={sendCode.isPending} onClick={() => sendCode.mutate()}>
              Confirm e-mail
            </Button>
          )}
          <Button
            variant="default"
            onClick={() => openDialog('Change e-mail', <ChangeEmailForm />)}
          >
            Change e-mail
          </Button>
          <Button
            variant="default"
            onClick={() => openDialog('Change password', <ChangePasswordForm />)}
          >
            Change password
          </Button>
        </Group>
      </Stack>
    </Card>
  );
}

export function AccountPage() {
  return (
    <Page title="My account">
      <QueryContent query={useAccountProfile()}>
        {(profile) => <CredentialsCard {...profile} />}
      </QueryContent>
      <DevicesSection />
    </Page>
  );
}
