import { AppShell, Stack } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications, notifications } from '@mantine/notifications';
import { useEffect } from 'react';
import { Outlet } from 'react-router';
import { EmergencyBanner } from '../features/messages/emergency-banner';
import { IsConnectedContext } from '../session/connection-context';
import { useLiveUpdates } from '../session/use-live-updates';
import { ConnectionBanner } from './connection-banner';
import classes from './shell.module.css';
import { Sidebar } from './sidebar';
import { useFocusRecovery } from './use-focus-recovery';

export function Shell() {
  const { isConnected } = useLiveUpdates();
  useFocusRecovery();
  // A toast can name a patient, and Mantine's store would keep it for the next sign-in.
  useEffect(() => () => notifications.clean(), []);

  return (
    <IsConnectedContext value={isConnected}>
      <ModalsProvider>
        <AppShell navbar={{ width: 264, breakpoint: 0 }} padding={24}>
          <Sidebar />
          <AppShell.Main>
            <Stack gap="xs" className={classes.banners}>
              {!isConnected && <ConnectionBanner />}
              <EmergencyBanner />
            </Stack>
            <Outlet />
            <Notifications withinPortal={false} />
          </AppShell.Main>
        </AppShell>
      </ModalsProvider>
    </IsConnectedContext>
  );
}
