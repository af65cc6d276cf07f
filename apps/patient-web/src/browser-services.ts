import { createInactivityTimer, createPatientAuthClient } from '@portal/api-client';
import type { AppServices } from '@portal/patient/src/ports/app-services';
import { browserCalendar } from './calendar';
import { browserCryptography } from './cryptography';
import { browserDirections } from './directions';
import { browserDocumentViewer } from './document-viewer';
import { browserFileSaver } from './file-saver';
import { browserIncomingLinks } from './incoming-links';
import { browserLocalization } from './localization';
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
    localization: browserLocalization,
    networkMonitor: browserNetworkMonitor,
    documentViewer: browserDocumentViewer,
    fileSaver: browserFileSaver,
    directions: browserDirections,
    calendar: browserCalendar,
    unloadWarning: browserUnloadWarning,
    inactivityTimer: createInactivityTimer(window, 'last-activity'),
  };
}
