import * as v from 'valibot';
import { systemClock } from './clock';
import { createLogger } from './logger';
import { createExpoPushSender } from './outbound/expo-push-sender';
import {
  AppSecretSchema,
  DatabaseUrlSchema,
  PortSchema,
  readPatientAppUrl,
  readSetting,
} from './settings';
import { startServer } from './start-server';
import { runCommand } from './startup-error';

await runCommand(() =>
  startServer({
    databaseUrl: readSetting('DATABASE_URL', DatabaseUrlSchema),
    appSecret: readSetting('APP_SECRET', AppSecretSchema),
    host: readSetting('HOST', v.string(), '127.0.0.1'),
    port: readSetting('PORT', PortSchema, '3000'),
    patientAppUrl: readPatientAppUrl(),
    allowedOrigins: [],
    createPushSender: (db) =>
      createExpoPushSender(db, readSetting('EXPO_ACCESS_TOKEN', v.optional(v.string()))),
    clock: systemClock,
    logger: createLogger('info'),
  }),
);
