import { createInactivityTimer, createPatientAuthClient } from '@portal/api-client';
import type { AppServices } from '@portal/patient/src/ports/app-services';
import { browserCryptography } from './cryptography';
import { browserDocumentViewer } from './document-viewer';
import { browserFileSaver } from './file-saver';
import { browserIncomingLinks } from './incoming-links';
import { browserNetworkMonitor } from './network-monitor';
import { tabStore } from './tab-store';
import { browserUnloadWarning } from './unload-warning';

export function createBrowserServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    linking: { prefixes: [], basePath: 'app' },
    incomingLinks: browserIncomingLinks,
    auth: createPatientAuthClient(apiUrl),
    secretStore: tabStore,
    keyValueStore: tabStore,
    cryptography: browserCryptography,
    networkMonitor: browserNetworkMonitor,
    documentViewer: browserDocumentViewer,
    fileSaver: browserFileSaver,
    unloadWarning: browserUnloadWarning,
    inactivityTimer: createInactivityTimer(window, 'last-activity'),
  };
}
