import { test as baseTest } from 'vitest';
import { createAccount, createClinic } from './factories';
import { createMigratedDatabase } from './migrated-database';
import { startTestApi } from './test-api';
import { START_TIME } from './test-clock';

/** One API and database per file. Each test gets a reset clock, a new clinic and a new account. */
export const test = baseTest.extend({
  sharedApi: [
    async ({}, provide) => {
      const api = await startTestApi({ existingDatabase: await createMigratedDatabase() });
      await provide(api);
      await api.stop();
    },
    { scope: 'file' },
  ],
  secondInstance: [
    async ({ sharedApi }, provide) => provide(await sharedApi.startSecondInstance()),
    { scope: 'file' },
  ],
  api: async ({ sharedApi }, provide) => {
    sharedApi.clock.setTime(START_TIME);
    sharedApi.sentPushes.length = 0;
    sharedApi.sentMails.length = 0;
    await provide(sharedApi);
  },
  clinic: async ({ api }, provide) => provide(await createClinic(api)),
  account: async ({ clinic }, provide) => provide(await createAccount(clinic)),
});
