import { StatusBar } from 'expo-status-bar';
import { Provider as AtomProvider, createStore } from 'jotai';
import { type ComponentType, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createI18n } from './locales/i18n';
import { AppNavigation } from './navigation/app-navigation';
import type { AppServices } from './ports/app-services';
import { connectQueryManagers } from './session/connectivity';
import { ServicesContext } from './session/services-context';
import { createSessionManager } from './session/session-manager';

/** Builds the root component. Every entry point, and every screen test, starts here. */
export function createApp(services: AppServices): ComponentType {
  const i18n = createI18n();
  const appStore = createStore();
  const sessionManager = createSessionManager(services, appStore);
  const contextValue = { ...services, sessionManager };

  return function App() {
    useEffect(() => {
      connectQueryManagers(services.networkMonitor);
      void sessionManager.restoreSession();
    }, []);

    return (
      <ServicesContext value={contextValue}>
        <AtomProvider store={appStore}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="auto" />
                <AppNavigation />
              </KeyboardProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </AtomProvider>
      </ServicesContext>
    );
  };
}
