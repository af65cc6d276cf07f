import { Provider as AtomProvider, createStore } from 'jotai';
import { type ComponentType, useEffect } from 'react';
import { AppLockGate } from './features/app-lock/app-lock-gate';
import { InactivityWarning } from './features/auth/inactivity-warning';
import { AccountLanguageSync } from './features/languages/account-language-sync';
import { LanguageProvider } from './features/languages/language-provider';
import { AppNavigation } from './navigation/app-navigation';
import type { AppServices } from './ports/app-services';
import { connectQueryManagers } from './session/connectivity';
import { ServicesContext } from './session/services-context';
import { createSessionManager } from './session/session-manager';
import { createSessionRevoker } from './session/session-revoker';
import { UiProvider } from './ui/ui-provider';

/** Builds the root component. Every entry point, and every screen test, starts here. */
export function createApp(services: AppServices, appStore = createStore()): ComponentType {
  const sessionRevoker = createSessionRevoker(services);
  const sessionManager = createSessionManager(services, appStore, sessionRevoker);
  const contextValue = { ...services, sessionManager };

  return function App() {
    useEffect(() => {
      connectQueryManagers(services.networkMonitor);
      services.fileSaver.removeTemporaryFiles?.();
      void sessionManager.restoreSession();
      return sessionRevoker.start();
    }, []);

    return (
      <ServicesContext value={contextValue}>
        <AtomProvider store={appStore}>
          <LanguageProvider>
            <AccountLanguageSync />
            <UiProvider keyboard={services.keyboardLayout}>
              <AppLockGate>
                <AppNavigation />
              </AppLockGate>
              {services.inactivityTimer && <InactivityWarning timer={services.inactivityTimer} />}
            </UiProvider>
          </LanguageProvider>
        </AtomProvider>
      </ServicesContext>
    );
  };
}
