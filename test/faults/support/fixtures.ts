import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { test as baseTest } from 'vitest';
import { startFakePushService } from '../../../apps/api/test/support/fake-push-service';
import { createMigratedDatabase } from '../../../apps/api/test/support/migrated-database';
import { startTestApi } from '../../../apps/api/test/support/test-api';
import { bundleServer } from '../../../scripts/bundle-server';

/** `environment` is what the server processes of one test file share. */
export const test = baseTest.extend({
  environment: [
    async ({}, provide) => {
      const outputDirectory = `apps/api/.cache/server-${randomUUID()}`;
      await bundleServer(outputDirectory, 'test/faults/support/server-entry.ts');
      const existingDatabase = await createMigratedDatabase({ synchronousCommit: true });
      const api = await startTestApi({ existingDatabase });
      const pushService = await startFakePushService();
      await provide({ api, pushService, entryPath: `${outputDirectory}/server-entry.js` });
      pushService.stop();
      await api.stop();
      await rm(outputDirectory, { recursive: true });
    },
    { scope: 'file' },
  ],
});
