import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import {
  createAccount,
  createClinic,
  sendPatientMessage,
} from '../../../apps/api/test/support/factories';
import { test as baseTest } from './fixtures';
import { startServerProcess } from './server-process';

const OTHER_USER_INTERVAL_MS = 100;

/** Sends a message at each interval and once after `signal` aborts. Returns the errors. */
async function sendUntilAborted(account, signal) {
  const errors = [];
  const sendMessage = () =>
    sendPatientMessage(account, 'Hello').catch((error) => errors.push(error));
  while (!signal.aborted) {
    await sendMessage();
    await sleep(OTHER_USER_INTERVAL_MS);
  }
  await sendMessage();
  return errors;
}

/** All tests of a file share one process. Each fails unless another user is served throughout. */
export const test = baseTest.extend({
  server: [
    async ({ environment }, provide) => {
      const server = await startServerProcess(environment);
      await provide({ ...environment.api, ...server });
      await server.killProcess();
    },
    { scope: 'file' },
  ],
  clinic: async ({ server }, provide) => provide(await createClinic(server)),
  account: async ({ clinic }, provide) => provide(await createAccount(clinic)),
  otherUser: [
    async ({ server }, provide) => {
      const otherUser = await createAccount(await createClinic(server));
      const abortController = new AbortController();
      const errors = sendUntilAborted(otherUser, abortController.signal);
      await provide(otherUser);
      abortController.abort();
      expect(await errors).toEqual([]);
    },
    { auto: true },
  ],
});
