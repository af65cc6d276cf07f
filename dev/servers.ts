import { EXPO_ENVIRONMENT } from '../scripts/expo-environment';
import { type PortSetting, readPortSetting } from './ports';
import { DEFAULT_API_PORT, DEFAULT_BROWSER_APP_PORT, LOOPBACK_ADDRESS } from './settings';

/** One child process of `npm run dev`. */
export interface DevServer {
  name: string;
  port: PortSetting;
  command: [file: string, ...args: string[]];
  environment: Record<string, string>;
  /** The server is ready when this path answers 200. */
  readinessPath: string;
  /** Addresses for the summary, by label. */
  links: Record<string, string>;
}

export interface Network {
  bindAddress: string;
  /** Undefined unless the servers listen on the local network. */
  lanAddress?: string;
}

function defineApi(
  { bindAddress }: Network,
  port: PortSetting,
  apiUrl: string,
  appOrigin: string,
): DevServer {
  return {
    name: 'API',
    port,
    command: [process.execPath, '--import', 'tsx', 'dev/api.ts'],
    environment: { HOST: bindAddress, PORT: String(port.value), PUBLIC_URL: appOrigin },
    readinessPath: '/health',
    links: { 'API reference': `${apiUrl}/docs` },
  };
}

function defineBrowserApp(
  { lanAddress }: Network,
  port: PortSetting,
  apiUrl: string,
  appOrigin: string,
): DevServer {
  const hostFlag = lanAddress ? '--lan' : '--localhost';
  return {
    name: 'browser app',
    port,
    command: ['expo', 'start', 'dev/browser', '--web', hostFlag, '--port', String(port.value)],
    environment: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    readinessPath: '/app/',
    links: { 'Patient app': `${appOrigin}/app/` },
  };
}

function defineConsole({ bindAddress, lanAddress }: Network, apiUrl: string): DevServer {
  const port = readPortSetting('CONSOLE_PORT', '8083');
  return {
    name: 'staff console',
    port,
    command: ['vite', 'apps/console', '--host', bindAddress, '--port', String(port.value)],
    environment: { VITE_API_URL: apiUrl },
    readinessPath: '/console/',
    links: { 'Staff console': `http://${lanAddress ?? LOOPBACK_ADDRESS}:${port.value}/console/` },
  };
}

function definePhoneApp(lanAddress: string, apiUrl: string): DevServer {
  const port = readPortSetting('PHONE_APP_PORT', '8082');
  return {
    name: 'phone app',
    port,
    command: ['expo', 'start', 'dev/phone', '--lan', '--port', String(port.value)],
    environment: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    },
    readinessPath: '/status',
    links: {
      'Expo Go': `exp://${lanAddress}:${port.value}`,
      'Development build': `http://${lanAddress}:${port.value}`,
    },
  };
}

export function listDevServers(network: Network): DevServer[] {
  const { lanAddress } = network;
  const apiPort = readPortSetting('PORT', DEFAULT_API_PORT);
  const apiUrl = `http://${lanAddress ?? LOOPBACK_ADDRESS}:${apiPort.value}`;
  const appPort = readPortSetting('BROWSER_APP_PORT', DEFAULT_BROWSER_APP_PORT);
  const appOrigin = `http://${lanAddress ?? 'localhost'}:${appPort.value}`;
  return [
    defineBrowserApp(network, appPort, apiUrl, appOrigin),
    ...(lanAddress ? [definePhoneApp(lanAddress, apiUrl)] : []),
    defineConsole(network, apiUrl),
    defineApi(network, apiPort, apiUrl, appOrigin),
  ];
}
