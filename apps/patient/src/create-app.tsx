import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider, createStore } from 'jotai';
import { type ComponentType, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLockGate } from './features/app-lock/app-lock-gate';
import { InactivityWarning } from './features/auth/inactivity-warning';
import { createI18n } from './locales/i18n';
import { AppNavigation } from './navigation/app-navigation';
import type { AppServices } from './ports/app-services';
import { connectQueryManagers } from './session/connectivity';
import { ServicesContext } from './session/services-context';
import { createSessionManager } from './session/session-manager';
import { createSessionRevoker } from './session/session-revoker';

/** Builds the root component. Every entry point, and every screen test, starts here. */
export function createApp(services: AppServices, appStore = createStore()): ComponentType {
  const i18n = createI18n();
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
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <AppLockGate>
                  <AppNavigation />
                </AppLockGate>
                {services.inactivityTimer && <InactivityWarning timer={services.inactivityTimer} />}
              </KeyboardProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </AtomProvider>
      </ServicesContext>
    );
  };
}
