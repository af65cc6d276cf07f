import * as v from 'valibot';
import { systemClock } from '../apps/api/src/clock';
import { createLogger } from '../apps/api/src/logger';
import { PortSchema, readPatientAppUrl, readSetting } from '../apps/api/src/settings';
import { startServer } from '../apps/api/src/start-server';
import { runCommand } from '../apps/api/src/startup-error';
import { getDevelopmentDatabaseUrl, prepareDevelopmentDatabase } from './database';
import { createLocalMailer, printMail } from './mailer';
import { terminateOnParentExit } from './parent-exit';
import { createLocalPushSender } from './push-sender';
import {
  DEFAULT_API_PORT,
  DEFAULT_BROWSER_APP_PORT,
  getDevelopmentAppSecret,
  listLanAddresses,
  LOOPBACK_ADDRESS,
} from './settings';

/** Matches pages that this machine serves, on any port. */
function createLocalOriginPattern(): RegExp {
  const hosts = ['localhost', LOOPBACK_ADDRESS, ...listLanAddresses()];
  return new RegExp(`^http://(${hosts.join('|').replaceAll('.', '\\.')}):\\d+$`);
}

terminateOnParentExit();
await runCommand(async () => {
  const settings = {
    databaseUrl: getDevelopmentDatabaseUrl(),
    appSecret: getDevelopmentAppSecret(),
    host: readSetting('HOST', v.string(), LOOPBACK_ADDRESS),
    port: readSetting('PORT', PortSchema, DEFAULT_API_PORT),
  };
  await prepareDevelopmentDatabase(settings.databaseUrl);
  const origin = await startServer({
    ...settings,
    patientAppUrl: readPatientAppUrl(`http://localhost:${DEFAULT_BROWSER_APP_PORT}`),
    allowedOrigins: [createLocalOriginPattern()],
    mailer: createLocalMailer(printMail),
    createPushSender: () =>
      createLocalPushSender(({ title }) => process.stdout.write(`Push (not sent): ${title}\n`)),
    clock: systemClock,
    logger: createLogger('warn'),
  });
  process.stdout.write(`The API is listening at ${String(origin)}\n`);
});
