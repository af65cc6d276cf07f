import { MantineProvider } from '@mantine/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { DataRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { ForgotPasswordButton } from './features/account/forgot-password-button';
import { InactivityWarning } from './features/auth/inactivity-warning';
import { SignInPage } from './features/auth/sign-in-page';
import { StaffProvider } from './features/auth/staff-provider';
import type { SessionManager } from './session/session-manager';
import { resolveCssVariables, THEME } from './ui/theme';

interface AppProps {
  sessionManager: SessionManager;
  router: DataRouter;
}

export function App({ sessionManager, router }: AppProps) {
  const state = useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
  return (
    <MantineProvider
      theme={THEME}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <QueryClientProvider client={state.queryClient}>
        {state.status === 'signedIn' ? (
          <StaffProvider session={state.session}>
            <RouterProvider router={router} />
          </StaffProvider>
        ) : (
          <SignInPage status={state.status} signIn={sessionManager.signIn}>
            <ForgotPasswordButton client={sessionManager.passwordResetClient} />
          </SignInPage>
        )}
      </QueryClientProvider>
      {state.status === 'signedIn' && <InactivityWarning timer={sessionManager.inactivityTimer} />}
    </MantineProvider>
  );
}
