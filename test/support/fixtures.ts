import { test as baseTest, expect } from '@playwright/test';
import { registerWebApps } from '../../apps/api/src/http/web-apps';
import { createAccount, createClinic } from '../../apps/api/test/support/factories';
import { startTestApi } from '../../apps/api/test/support/test-api';
import { START_TIME } from '../../apps/api/test/support/test-clock';
import { recordPolicyViolations } from './content-policy';
import { createDesk, DESK_CONTEXT_OPTIONS } from './desk';
import { createPatientApp } from './patient-app';

function serveWebApps(server) {
  registerWebApps(server, {
    patientApp: process.env.PATIENT_APP_DIRECTORY,
    console: process.env.CONSOLE_DIRECTORY,
  });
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
  context: async ({ context }, provide) => {
    const policyViolations = await recordPolicyViolations(context);
    await provide(context);
    expect(policyViolations).toEqual([]);
  },
  app: async ({ page, api }, provide) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(createPatientApp(page, api.url));
    expect(uncaughtErrors).toEqual([]);
  },
  desk: async ({ browser, clinic }, provide) => {
    const context = await browser.newContext(DESK_CONTEXT_OPTIONS);
    const policyViolations = await recordPolicyViolations(context);
    const page = await context.newPage();
    await provide(createDesk(page, clinic));
    const uncaughtErrors = await page.pageErrors();
    await context.close();
    expect(policyViolations).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },
});
