import type { InactivityTimer } from '@portal/api-client';
import type { AppSwitcher } from './app-switcher';
import type { Auth } from './auth';
import type { Biometrics } from './biometrics';
import type { Calendar } from './calendar';
import type { Cryptography } from './cryptography';
import type { Directions } from './directions';
import type { DocumentViewer } from './document-viewer';
import type { FileSaver } from './file-saver';
import type { IncomingLinks } from './incoming-links';
import type { KeyValueStore } from './key-value-store';
import type { KeyboardLayout } from './keyboard-layout';
import type { Localization } from './localization';
import type { NetworkMonitor } from './network-monitor';
import type { Notifier } from './notifier';
import type { SecretStore } from './secret-store';
import type { UnloadWarning } from './unload-warning';

/** Everything that an entry point hands to `createApp`. A service that a platform lacks is absent. */
export interface AppServices {
  apiUrl: string;
  linking: {
    /** What precedes the path of a deep link on a phone, such as `patientportal://`. */
    prefixes: string[];
    /** The path segment under which a browser serves the app. */
    basePath?: string;
  };
  incomingLinks: IncomingLinks;
  auth: Auth;
  secretStore: SecretStore;
  keyValueStore: KeyValueStore;
  cryptography: Cryptography;
  localization: Localization;
  networkMonitor: NetworkMonitor;
  documentViewer: DocumentViewer;
  fileSaver: FileSaver;
  directions: Directions;
  keyboardLayout?: KeyboardLayout;
  calendar?: Calendar;
  biometrics?: Biometrics;
  appSwitcher?: AppSwitcher;
  unloadWarning?: UnloadWarning;
  inactivityTimer?: InactivityTimer;
  notifier?: Notifier;
}
