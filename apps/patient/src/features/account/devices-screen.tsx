import { assertSuccess } from '@portal/api-client';
import type { SignedInDevice } from '@portal/domain';
import { useState } from 'react';
import { AccountScreen } from '../../layout/account-screen';
import { PagedList } from '../../layout/paged-list';
import { useTranslation } from '../../locales/language-context';
import { useDateFormatter } from '../../locales/use-date-formatter';
import { useAccount } from '../../session/account-context';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { Column, SplitRow } from '../../ui/stack';
import { Heading, Text } from '../../ui/text';
import { ConfirmPasswordForm } from './confirm-password-form';
import { DEVICES_QUERY_KEY, useSignedInDevices } from './queries';

interface SignOutTarget {
  title: string;
  /** Absent for all other devices. */
  sessionId?: string;
}

function SignOutDialog({ title, sessionId, onClose }: SignOutTarget & { onClose: () => void }) {
  const { t } = useTranslation();
  const { api, queryClient } = useAccount();

  async function endSessions(currentPassword: string): Promise<void> {
    const body = { currentPassword, sessionId };
    await assertSuccess(api.POST('/account/sessions/end', { body }));
    await queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
    onClose();
  }

  return (
    <Dialog title={title} onDismiss={onClose}>
      <ConfirmPasswordForm
        isDestructive
        confirmLabel={t('account.devices.confirm')}
        onConfirm={endSessions}
      />
      <Button variant="plain" label={t('account.cancel')} onPress={onClose} />
    </Dialog>
  );
}

interface DeviceCardProps {
  device: SignedInDevice;
  onSignOut: (target: SignOutTarget) => void;
}

function DeviceCard({ device, onSignOut }: DeviceCardProps) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDateFormatter();
  // A session belongs to no practice, so its times show in the device's zone.
  const [{ timeZone }] = useState(() => new Intl.DateTimeFormat().resolvedOptions());
  const name = device.name ?? t('account.devices.unknown');
  const title = t('account.devices.signOutDevice', { name });
  return (
    <Card>
      <SplitRow>
        <Heading>{name}</Heading>
        {device.isCurrent && <Badge tone="primary" label={t('account.devices.current')} />}
      </SplitRow>
      <Text color="muted">
        {t('account.devices.signedIn', { time: formatDayAndTime(device.signedInAt, timeZone) })}
      </Text>
      {!device.isCurrent && (
        <>
          <Text color="muted">
            {t('account.devices.lastUsed', { time: formatDayAndTime(device.lastUsedAt, timeZone) })}
          </Text>
          <Button
            variant="secondary"
            label={t('account.devices.signOut')}
            spokenLabel={title}
            onPress={() => onSignOut({ title, sessionId: device.id })}
          />
        </>
      )}
    </Card>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useSignedInDevices();
  const [target, setTarget] = useState<SignOutTarget>();
  const hasOtherDevices = query.data?.pages[0]?.items.some((device) => !device.isCurrent);
  const title = t('account.devices.signOutOthers');
  const header = (
    <Column>
      <Text color="muted">{t('account.devices.advice')}</Text>
      <Button variant="dangerSecondary" label={title} onPress={() => setTarget({ title })} />
    </Column>
  );
  return (
    <AccountScreen title={t('account.devices.title')}>
      <PagedList
        query={query}
        header={hasOtherDevices ? header : undefined}
        renderItem={(device) => <DeviceCard device={device} onSignOut={setTarget} />}
        // The list always holds this device.
        emptyState={<Column />}
      />
      {target && <SignOutDialog {...target} onClose={() => setTarget(undefined)} />}
    </AccountScreen>
  );
}
