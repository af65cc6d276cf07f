import { fork } from 'node:child_process';
import { once } from 'node:events';
import { TEST_APP_SECRET } from '../../../apps/api/test/support/test-api';
import { createHttpClient } from './http-client';

export const SHORT_JOB_TIMINGS = {
  lockTimeoutSeconds: 3,
  maxRetryDelaySeconds: 1,
  repeatDelayMs: 250,
};

/** Starts the bundled server entry under a 256 MB heap, on the database and clock of `api`. */
export async function startServerProcess({ api, pushService, entryPath }, options = {}) {
  const { applicationName = 'server', ...overrides } = options;
  const serverOptions = {
    databaseUrl: api.databaseUrl,
    appSecret: TEST_APP_SECRET,
    startTime: api.clock.getInstant(),
    // Two processes must fit in one Vitest worker's share of PostgreSQL's connections.
    databasePoolSize: 4,
    workerConnectionCount: 5,
    jobTimings: SHORT_JOB_TIMINGS,
    ...overrides,
  };
  const child = fork(entryPath, {
    execArgv: ['--max-old-space-size=256'],
    silent: true,
    env: {
      ...process.env,
      EXPO_BASE_URL: pushService.url,
      PGAPPNAME: applicationName,
      SERVER_OPTIONS: JSON.stringify(serverOptions),
    },
  });
  const closed = once(child, 'close');
  const sentMails = [];
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  const url = await new Promise((resolve, reject) => {
    child.on('message', (message) => {
      if (message.mail) sentMails.push(message.mail);
      else resolve(message.url);
    });
    child.once('close', () => reject(new Error(`The server exited at startup: ${output}`)));
  });

  return {
    url,
    applicationName,
    sentMails,
    getOutput: () => output,
    isRunning: () => !child.killed && child.connected,
    createClient: (caller) => createHttpClient(url, caller),
    synchronizeClock: () => child.send({ time: api.clock.getInstant() }),
    async killProcess() {
      child.kill('SIGKILL');
      await closed;
    },
  };
}
