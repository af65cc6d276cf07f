import { createPatientAuthClient } from '@portal/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createURL } from 'expo-linking';
import type { AppServices } from '../src/ports/app-services';
import { phoneAppSwitcher } from './app-switcher';
import { phoneBiometrics } from './biometrics';
import { createPhoneCalendar } from './calendar';
import { phoneCryptography } from './cryptography';
import { phoneDirections } from './directions';
import { phoneDocumentViewer } from './document-viewer';
import { phoneFileSaver } from './file-saver';
import { phoneIncomingLinks } from './incoming-links';
import { phoneKeyboardLayout } from './keyboard-layout';
import { phoneLocalization } from './localization';
import { phoneNetworkMonitor } from './network-monitor';
import { keychainSecretStore } from './secret-store';

export function createPhoneServices(): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return {
    apiUrl,
    linking: { prefixes: [createURL('/')] },
    incomingLinks: phoneIncomingLinks,
    auth: createPatientAuthClient(apiUrl),
    secretStore: keychainSecretStore,
    keyValueStore: AsyncStorage,
    cryptography: phoneCryptography,
    localization: phoneLocalization,
    networkMonitor: phoneNetworkMonitor,
    documentViewer: phoneDocumentViewer,
    fileSaver: phoneFileSaver,
    directions: phoneDirections,
    keyboardLayout: phoneKeyboardLayout,
    calendar: createPhoneCalendar(),
    biometrics: phoneBiometrics,
    appSwitcher: phoneAppSwitcher,
  };
}
