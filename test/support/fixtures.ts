import fastifyStatic from '@fastify/static';
import { test as baseTest, expect } from '@playwright/test';
import { createAccount, createClinic } from '../../apps/api/test/support/factories';
import { startTestApi } from '../../apps/api/test/support/test-api';
import { START_TIME } from '../../apps/api/test/support/test-clock';
import { createDesk, DESK_CONTEXT_OPTIONS } from './desk';
import { createPatientApp } from './patient-app';

function serveSinglePageApp(server, prefix, root) {
  return server.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root });
      scope.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
    },
    { prefix },
  );
}

async function serveWebApps(server) {
  await serveSinglePageApp(server, '/app', process.env.PATIENT_APP_DIRECTORY);
  await serveSinglePageApp(server, '/console', process.env.CONSOLE_DIRECTORY);
}

/** One real API and database per worker. Each test gets a reset clock, a clinic and an account. */
export const test = baseTest.extend({
  sharedApi: [
    async ({}, provide) => {
      const api = await startTestApi({ configureServer: serveWebApps });
      await provide(api);
      await api.stop();
    },
    { scope: 'worker' },
  ],
  api: async ({ sharedApi }, provide) => {
    sharedApi.clock.setTime(START_TIME);
    await provide(sharedApi);
  },
  clinic: async ({ api }, provide) => provide(await createClinic(api)),
  account: async ({ clinic }, provide) => provide(await createAccount(clinic)),
  app: async ({ page, api }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(createPatientApp(page, api.url));
    expect(uncaughtErrors).toEqual([]);
  },
  desk: async ({ browser, clinic }, provide) => {
    const context = await browser.newContext(DESK_CONTEXT_OPTIONS);
    const page = await context.newPage();
    await provide(createDesk(page, clinic));
    const uncaughtErrors = await page.pageErrors();
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});
