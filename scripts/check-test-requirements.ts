import { runCommand } from '../apps/api/src/startup-error';
import { createTestDatabase } from '../apps/api/test/support/test-database';
import { findChromium } from '../test/support/chromium';

// Reports a missing requirement once, before every test would fail on it.
await runCommand(async () => {
  const database = await createTestDatabase();
  await database.drop();
  findChromium();
});
