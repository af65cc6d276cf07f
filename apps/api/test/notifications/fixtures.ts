import { test as baseTest } from '../support/fixtures';
import { registerDevice } from '../support/test-devices';

export const test = baseTest.extend({
  device: async ({ api, account }, provide) => provide(await registerDevice(api, account)),
});
