import { networkInterfaces } from 'node:os';
import * as v from 'valibot';
import { AppSecretSchema, readSetting } from '../apps/api/src/settings';
import { StartupError } from '../apps/api/src/startup-error';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const DEFAULT_API_PORT = '3000';
export const DEFAULT_BROWSER_APP_PORT = '8081';

const DEFAULT_APP_SECRET = 'a public secret that only development uses';

export function getDevelopmentAppSecret(): string {
  return readSetting('APP_SECRET', AppSecretSchema, DEFAULT_APP_SECRET);
}

export function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

/** Returns the address at which phones reach this machine. */
export function getLanAddress(): string {
  const addresses = listLanAddresses();
  if (addresses.length === 0) {
    throw new StartupError('This computer is on no network: connect it, or leave out --lan.');
  }
  const schema = v.picklist(addresses, `an address of this computer (${addresses.join(', ')})`);
  return readSetting('LAN_ADDRESS', schema, addresses[0]);
}
