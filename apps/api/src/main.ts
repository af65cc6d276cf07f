import { join } from 'node:path';
import { systemClock } from './clock';
import { assertProductionDatabase } from './db/assert-production-database';
import { createBufferedOutput, createLogger } from './logger';
import { createExpoPushSender } from './outbound/expo-push-sender';
import { createSmtpMailer } from './outbound/smtp-mailer';
import { exitOnUncaughtError } from './process-exit';
import { parseProductionSettings } from './production-settings';
import { readPatientAppUrl } from './settings';
import { startServer } from './start-server';
import { runCommand } from './startup-error';

await runCommand(async () => {
  const settings = parseProductionSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL, createBufferedOutput());
  exitOnUncaughtError(logger);
  if (settings.PUBLIC_URL.startsWith('https:') && settings.TRUSTED_PROXIES.length === 0) {
    logger.warn('TRUSTED_PROXIES is unset, so all clients share the rate limits of the proxy');
  }
  await assertProductionDatabase(settings.DATABASE_URL);
  const mailFrom = settings.MAIL_FROM ?? `no-reply@${new URL(settings.PUBLIC_URL).hostname}`;
  await startServer({
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    appSecret: settings.APP_SECRET,
    role: settings.PROCESS_ROLE,
    host: settings.HOST,
    port: settings.PORT,
    metricsPort: settings.METRICS_PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    patientAppUrl: readPatientAppUrl(),
    allowedOrigins: [],
    // The build puts the web apps beside the directory of this file's bundle.
    webAppDirectories: {
      patientApp: join(import.meta.dirname, '../app'),
      console: join(import.meta.dirname, '../console'),
    },
    mailer: createSmtpMailer(settings.SMTP_URL, mailFrom, logger),
    createPushSender: (db) => createExpoPushSender(db, settings.EXPO_ACCESS_TOKEN),
    clock: systemClock,
    logger,
  });
});
