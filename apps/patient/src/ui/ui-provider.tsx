import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { KeyboardLayout } from '../ports/keyboard-layout';
import { KeyboardLayoutContext, PLAIN_LAYOUT } from './keyboard-layout';
import { ThemeProvider } from './theme-provider';

interface UiProviderProps {
  keyboard?: KeyboardLayout;
  children: ReactNode;
}

/** Provides the contexts that the components in this directory read. */
export function UiProvider({ keyboard = PLAIN_LAYOUT, children }: UiProviderProps) {
  return (
    <ThemeProvider>
      <StatusBar style="auto" />
      <SafeAreaProvider>
        <KeyboardLayoutContext value={keyboard}>
          <keyboard.Provider>{children}</keyboard.Provider>
        </KeyboardLayoutContext>
      </SafeAreaProvider>
    </ThemeProvider>
  );
}
