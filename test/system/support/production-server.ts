import { randomBytes } from 'node:crypto';
import { on } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';
import { startFakePushService } from '../../../apps/api/test/support/fake-push-service';
import { bundleServer } from '../../../scripts/bundle-server';
import { occupyPort } from './loopback-servers';

const BUNDLE_DIRECTORY = `apps/api/.cache/server-${randomBytes(6).toString('hex')}`;
const APP_SECRET = randomBytes(32).toString('hex');

/** For `beforeAll`. Returns the function that deletes the bundle. */
export async function buildProductionServer() {
  await bundleServer(BUNDLE_DIRECTORY);
  return () => rm(BUNDLE_DIRECTORY, { recursive: true });
}

/** Runs the bundle until the test ends. Its pushes and mail go to loopback servers of the test. */
export async function spawnProductionServer(settings, nodeOptions = []) {
  const pushService = await startFakePushService();
  const env = {
    APP_SECRET,
    PORT: '0',
    PUBLIC_URL: 'https://portal.example',
    SMTP_URL: `smtp://127.0.0.1:${await occupyPort((socket) => socket.destroy())}`,
    EXPO_BASE_URL: pushService.url,
    ...settings,
  };
  const args = [...nodeOptions, `${BUNDLE_DIRECTORY}/main.js`];
  const child = execa(process.execPath, args, {
    env,
    reject: false,
    all: true,
    forceKillAfterDelay: false,
  });
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await child;
    pushService.stop();
  });

  const logLines = createInterface(child.stdout);

  /** Returns the next log entry with `message`. */
  async function waitForLog(message) {
    for await (const [line] of on(logLines, 'line', { close: ['close'] })) {
      const entry = JSON.parse(line);
      if (entry.msg === message) return entry;
    }
    throw new Error(`The server exited without logging "${message}": ${(await child).all}`);
  }
  return { child, pushService, waitForLog };
}

export async function startProductionServer(settings, nodeOptions) {
  const server = await spawnProductionServer(settings, nodeOptions);
  return { ...server, url: (await server.waitForLog('ready')).origin };
}
