import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider, createStore } from 'jotai';
import { type ComponentType, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppLockGate } from './features/app-lock/app-lock-gate';
import { InactivityWarning } from './features/auth/inactivity-warning';
import { AccountLanguageSync } from './features/language/account-language-sync';
import { LanguageProvider } from './features/language/language-provider';
import { AppNavigation } from './navigation/app-navigation';
import type { AppServices } from './ports/app-services';
import { connectQueryManagers } from './session/connectivity';
import { ServicesContext } from './session/services-context';
import { createSessionManager } from './session/session-manager';
import { createSessionRevoker } from './session/session-revoker';
import { KeyboardLayoutContext, PLAIN_LAYOUT } from './ui/keyboard-layout';

/** Builds the root component. Every entry point, and every screen test, starts here. */
export function createApp(services: AppServices, appStore = createStore()): ComponentType {
  const sessionRevoker = createSessionRevoker(services);
  const sessionManager = createSessionManager(services, appStore, sessionRevoker);
  const contextValue = { ...services, sessionManager };
  const keyboard = services.keyboardLayout ?? PLAIN_LAYOUT;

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
            <SafeAreaProvider>
              <KeyboardLayoutContext value={keyboard}>
                <keyboard.Provider>
                  <StatusBar style="auto" />
                  <AppLockGate>
                    <AppNavigation />
                  </AppLockGate>
                  {services.inactivityTimer && (
                    <InactivityWarning timer={services.inactivityTimer} />
                  )}
                </keyboard.Provider>
              </KeyboardLayoutContext>
            </SafeAreaProvider>
          </LanguageProvider>
        </AtomProvider>
      </ServicesContext>
    );
  };
}
