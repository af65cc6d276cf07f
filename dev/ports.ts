import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import * as v from 'valibot';
import { findErrorCode } from '../apps/api/src/db/errors';
import { readSetting } from '../apps/api/src/settings';
import { StartupError } from '../apps/api/src/startup-error';

// Excludes port 0, because the processes need each other's addresses before they start.
const FixedPortSchema = v.message(
  v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(1), v.maxValue(65_535)),
  'a port number from 1 to 65535',
);

export interface PortSetting {
  name: string;
  value: number;
}

export function readPortSetting(name: string, defaultValue: string): PortSetting {
  return { name, value: readSetting(name, FixedPortSchema, defaultValue) };
}

async function bindPort({ name, value }: PortSetting, host: string): Promise<Server> {
  const server = createServer().listen(value, host);
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    throw new StartupError(
      findErrorCode(error) === 'EADDRINUSE'
        ? `Port ${value} is in use: stop the program that holds it, or set ${name} to a free one.`
        : `Port ${value} cannot be opened: set ${name} to another one.`,
      { cause: error },
    );
  }
}

/** Binds all ports at the same time, which also detects two settings with one value. */
export async function assertPortsFree(ports: PortSetting[], host: string): Promise<void> {
  const servers: Server[] = [];
  try {
    for (const port of ports) servers.push(await bindPort(port, host));
  } finally {
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
  }
}
